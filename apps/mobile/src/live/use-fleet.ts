import {
  POSITION_POLL_MS,
  SECOND_MS,
  trackingRoutes,
  type LivePosition,
  type TrackedVehicle,
} from '@freight-match/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useQuery, useSocketEvent, type Query } from '../store';
import { hear, movedOn, type Heard } from './fleet';
import { useRoom } from './use-room';

/** Positions are gathered for this long, so that a large fleet redraws no more often than a small one. */
const REDRAW_MS = SECOND_MS;

/** The company's vehicles in transit, each at its newest position. */
export function useFleet(): Query<TrackedVehicle[]> {
  const isInView = useIsFocused();
  const isPushed = useRoom('fleet', () => fleet.refetch());
  const fleet = useQuery(
    trackingRoutes.fleet,
    {},
    { pollMs: isInView && !isPushed ? POSITION_POLL_MS : undefined },
  );

  const [heard, setHeard] = useState<Heard>(new Map());
  const arrived = useRef<LivePosition[]>([]);
  useSocketEvent('position', (position: LivePosition) => arrived.current.push(position));
  useEffect(() => {
    const timer = setInterval(() => {
      const positions = arrived.current.splice(0);
      if (positions.length > 0) setHeard((before) => hear(before, positions));
    }, REDRAW_MS);
    return () => clearInterval(timer);
  }, []);

  const fetched = fleet.data?.vehicles;
  const [shown, setShown] = useState({ fetched, heard, vehicles: fetched });
  if (shown.fetched !== fetched || shown.heard !== heard) {
    // Moving on from what is shown keeps an unmoved vehicle the same object, so its card is not redrawn.
    const before = shown.fetched === fetched ? shown.vehicles : fetched;
    setShown({ fetched, heard, vehicles: before?.map((vehicle) => movedOn(vehicle, heard)) });
  }
  return { ...fleet, data: shown.vehicles };
}
