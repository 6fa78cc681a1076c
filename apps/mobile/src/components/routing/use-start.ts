import type { Place, Point } from '@freight-match/core';
import { useCallback, useEffect, useState } from 'react';
import { currentPosition } from '../../platform/location';

export interface Start {
  point: Point | null;
  /** Null while the start is the device's own position. */
  place: Place | null;
  isLocating: boolean;
  /** The user asked for their position, and none came. */
  hasFailed: boolean;
  choose: (place: Place) => void;
  locate: () => Promise<void>;
}

/** Where a route starts: the device's position if it is allowed already, or a chosen place. */
export function useStart(): Start {
  const [place, choose] = useState<Place | null>(null);
  const [here, setHere] = useState<Point | null>(null);
  const [search, setSearch] = useState<'running' | 'ended' | 'failed'>('running');

  useEffect(() => {
    void currentPosition().then((found) => {
      setHere(found);
      setSearch('ended');
    });
  }, []);

  const locate = useCallback(async () => {
    setSearch('running');
    const found = await currentPosition({ ask: true });
    setSearch(found ? 'ended' : 'failed');
    if (!found) return;
    setHere(found);
    choose(null);
  }, []);

  return {
    point: place ?? here,
    place,
    isLocating: search === 'running',
    hasFailed: search === 'failed',
    choose: (chosen) => {
      choose(chosen);
      setSearch('ended');
    },
    locate,
  };
}
