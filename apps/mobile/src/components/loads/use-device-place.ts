import { placeRoutes, pointText, roundPoint, type Place, type Point } from '@freight-match/core';
import { useEffect, useState } from 'react';
import { currentPosition } from '../../platform/location';
import { skipToken, useQuery } from '../../store';

export interface DevicePlace {
  /** Undefined while the device is being asked, and null when it may not or cannot say. */
  point: Point | null | undefined;
  /** Missing abroad, and until the server has named the point. */
  place: Place | undefined;
  /** Asks for permission if need be, and says whether a position came. */
  locate: () => Promise<boolean>;
}

/** Where the device is, to about 1 km. Only `locate` ever prompts. */
export function useDevicePlace(): DevicePlace {
  const [exact, setExact] = useState<Point | null>();
  useEffect(() => void currentPosition().then(setExact), []);
  // Rounded, so that a parked phone repeats its search and finds the copy saved for offline use.
  const point = exact && roundPoint(exact);
  const named = useQuery(
    placeRoutes.at,
    point ? { query: { point: pointText(point) } } : skipToken,
  );

  async function locate(): Promise<boolean> {
    const found = await currentPosition({ ask: true });
    setExact(found);
    return found !== null;
  }

  return { point, place: named.data, locate };
}
