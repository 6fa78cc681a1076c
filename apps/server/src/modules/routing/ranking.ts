// Finds the cheapest loads by road without routing them all. A load's cost is its two empty legs,
// with its own length too when the order is by detour. No road is shorter than a straight line, so
// a load is dropped as soon as its legs, routed or still straight, cost more than the last of the best.
import {
  misfits,
  RANKED_LOADS,
  type Point,
  type RouteOrder,
  type Vehicle,
} from '@freight-match/core';
import type { Geo } from '@freight-match/geo';
import type { LoadSet, OpenLoad } from '../loads';

/** What a vehicle is to do: get from its start to its home base. */
export interface Journey {
  vehicle: Vehicle;
  from: Point;
  home: Point;
  order: RouteOrder;
  now: number;
}

export interface Ranked {
  loadId: string;
  toPickupKm: number;
  toHomeKm: number;
  /** In whole metres, because sums of tenths drift and equal costs must tie. */
  cost: number;
}

const METRES_PER_KM = 1000;
const toMetres = (km: number): number => Math.round(km * METRES_PER_KM);

const bestFirst = (a: Ranked, b: Ranked): number =>
  a.cost - b.cost || (a.loadId < b.loadId ? -1 : 1);

/** The best loads that fit the vehicle, cheapest first, and the oldest first among equals. */
export function rankLoads(geo: Geo, journey: Journey, loads: LoadSet): Ranked[] {
  const { vehicle, from, home, order, now } = journey;
  const kmFromStart = geo.roadKmAround(from, vehicle.type);
  const kmToHome = geo.roadKmAround(home, vehicle.type);
  const routeShare = order === 'detour' ? 1 : 0;
  const best: Ranked[] = [];
  let worst = Number.MAX_VALUE;

  function weigh(load: OpenLoad, straightToHomeKm: number): void {
    if (load.pickupTo <= now || misfits(vehicle, load).length > 0) return;
    const toPickupKm = kmFromStart(load.origin) ?? Infinity;
    const beforeHomeKm = toPickupKm + routeShare * load.routeKm;
    if (toMetres(beforeHomeKm + straightToHomeKm) > worst) return;
    const toHomeKm = kmToHome(load.destination) ?? Infinity;
    const cost = toMetres(beforeHomeKm + toHomeKm);
    if (cost > worst) return;

    best.push({ loadId: load.id, toPickupKm, toHomeKm, cost });
    best.sort(bestFirst).splice(RANKED_LOADS);
    worst = best[RANKED_LOADS - 1]?.cost ?? worst;
  }

  loads.scan({ from, to: home, routeShare }, (load, straightToHomeKm) => {
    weigh(load, straightToHomeKm);
    // A metre more, so that a load that ties with the last is still weighed.
    return (worst + 1) / METRES_PER_KM;
  });
  return best;
}
