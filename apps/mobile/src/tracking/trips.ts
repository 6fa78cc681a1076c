// Whom this phone reports for. It is stored, since a task may run with no screen and no Redux.
import type { Fix } from '@freight-match/core';
import { readStored, store } from './stored';

export interface Trips {
  /** The shipments in transit that this user started on this phone. */
  shipmentIds: string[];
  lastKept: Fix | null;
}

const DRIVER_KEY = 'tracking/driver';
const tripsKey = (userId: string): string => `tracking/trips/${userId}`;

/** The user who last signed in here. */
export const readDriver = (): Promise<string | null> => readStored<string>(DRIVER_KEY);

export const writeDriver = (userId: string): Promise<void> => store(DRIVER_KEY, userId);

export async function readTrips(userId: string): Promise<Trips> {
  return (await readStored<Trips>(tripsKey(userId))) ?? { shipmentIds: [], lastKept: null };
}

export const writeTrips = (userId: string, trips: Trips): Promise<void> =>
  store(tripsKey(userId), trips.shipmentIds.length > 0 ? trips : null);
