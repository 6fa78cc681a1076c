// Finds the cheapest loads by road without routing them all. A load's cost is its two empty legs,
// with its own length too when the order is by detour. No road is shorter than a straight line, so
// the cheapest load so far has one more leg routed, until it is still the cheapest with both.
import {
  greatCircleKm,
  misfits,
  RANKED_LOADS,
  type Point,
  type RouteOrder,
  type Vehicle,
} from '@freight-match/core';
import type { Geo } from '@freight-match/geo';
import FlatQueue from 'flatqueue';
import type { LoadSet, OpenLoad } from './load-set';

/** What a vehicle is to do: get from its start to its home base. */
export interface Journey {
  vehicle: Vehicle;
  from: Point;
  home: Point;
  order: RouteOrder;
  now: number;
}

/** Each empty leg is a straight line until it has been routed, and endless if no road leads there. */
export interface Candidate {
  load: OpenLoad;
  toPickupKm: number;
  toHomeKm: number;
  routed: 'neither' | 'toPickup' | 'toHome' | 'both';
}

/** The longer leg goes first, as it is the likelier to rule the load out. */
function routeOneLeg(geo: Geo, { vehicle, from, home }: Journey, candidate: Candidate): void {
  const { load, routed, toPickupKm, toHomeKm } = candidate;
  const isPickupNext = routed === 'neither' ? toPickupKm > toHomeKm : routed === 'toHome';
  if (isPickupNext) candidate.toPickupKm = geo.roadKm(from, load.origin, vehicle.type) ?? Infinity;
  else candidate.toHomeKm = geo.roadKm(load.destination, home, vehicle.type) ?? Infinity;
  const leg = isPickupNext ? 'toPickup' : 'toHome';
  candidate.routed = routed === 'neither' ? leg : 'both';
}

/** The best loads that fit the vehicle, cheapest first, and the oldest first among equals. */
export function rankLoads(geo: Geo, journey: Journey, loads: LoadSet): Candidate[] {
  const { vehicle, from, home, order, now } = journey;
  // In whole metres, because sums of tenths drift and equal costs must tie.
  const cost = (emptyKm: number, routeKm: number): number =>
    Math.round(1000 * (order === 'detour' ? emptyKm + routeKm : emptyKm));
  const costOf = ({ load, toPickupKm, toHomeKm }: Candidate): number =>
    cost(toPickupKm + toHomeKm, load.routeKm);

  function admit(load: OpenLoad): Candidate | null {
    if (load.pickupTo <= now || misfits(vehicle, load).length > 0) return null;
    const toPickupKm = greatCircleKm(from, load.origin);
    return { load, toPickupKm, toHomeKm: greatCircleKm(load.destination, home), routed: 'neither' };
  }

  const queue = new FlatQueue<OpenLoad | Candidate>();
  loads.forEach(from, home, (load, straightKm, routeKm) =>
    queue.push(load, cost(straightKm, routeKm)),
  );

  const best: Candidate[] = [];
  // Loads that tie with the last of the best are taken too, so that age can decide between them.
  for (let worst = Number.MAX_VALUE; (queue.peekValue() ?? Infinity) <= worst;) {
    const next = queue.pop();
    const candidate = next && ('routed' in next ? next : admit(next));
    if (!candidate) continue;
    if (candidate.routed !== 'both') {
      routeOneLeg(geo, journey, candidate);
      queue.push(candidate, costOf(candidate));
    } else if (best.push(candidate) === RANKED_LOADS) worst = costOf(candidate);
  }
  return best
    .sort((a, b) => costOf(a) - costOf(b) || (a.load.id < b.load.id ? -1 : 1))
    .slice(0, RANKED_LOADS);
}
