// The matching rules, stated again as plainly as possible. Only distances come from the product.
import { greatCircleKm, type Place, type Point, type Vehicle } from '@freight-match/core';
import type { Geo } from '@freight-match/geo';

export interface Posted {
  id: string;
  vehicle: Vehicle;
  centre: Point;
  radiusKm: number;
  days: string[];
  takes: string;
  kg: number;
  m3: number | undefined;
  destinations: number[];
  at: number;
}

export interface Booked {
  vehicleId: string;
  loadType: string;
  kg: number;
  m3: number;
  at: number;
  from: number;
  until: number;
  drop: Point;
}

export interface Asked {
  pickup: Point;
  drop?: Place;
  days: string[];
  /** A load's own span. Without one, the search is by day. */
  span?: [number, number];
  loadType: string;
  weightKg?: number;
  volumeM3?: number;
  vehicleType?: string;
  bodies: string[];
  maxDistanceKm?: number;
}

export interface World {
  geo: Geo;
  now: number;
  posts: Posted[];
  bookings: Booked[];
}

export interface Expected {
  id: string;
  freeCapacityKg: number;
  freeVolumeM3: number | null;
  canTake: string[];
}

function peak(holds: Booked[], [from, until]: [number, number], unit: 'kg' | 'm3'): number {
  const moments = [from, ...holds.map((hold) => hold.from)].filter(
    (at) => at >= from && at < until,
  );
  const aboardAt = (at: number) => holds.filter((hold) => hold.from <= at && at < hold.until);
  return Math.max(...moments.map((at) => aboardAt(at).reduce((sum, hold) => sum + hold[unit], 0)));
}

function onTheWay({ geo }: World, post: Posted, pickup: Point, drop: Point): boolean {
  const km = (a: Point, b: Point) => geo.roadKm(a, b, post.vehicle.type)!;
  return post.destinations.some((code) => {
    const seat = geo.provinceSeat(code);
    const added = km(pickup, drop) + km(drop, seat) - km(pickup, seat);
    return km(drop, seat) < km(pickup, seat) && added <= Math.max(50, 0.15 * km(pickup, seat));
  });
}

function judge(world: World, post: Posted, asked: Asked): Expected | undefined {
  const { vehicle } = post;
  const { drop, weightKg = 0, volumeM3 = 0 } = asked;
  const distance = greatCircleKm(asked.pickup, post.centre);
  if (distance > post.radiusKm || distance > (asked.maxDistanceKm ?? Infinity)) return;
  if (!post.days.some((day) => asked.days.includes(day))) return;
  if (asked.vehicleType && asked.vehicleType !== vehicle.type) return;
  if (asked.bodies.length > 0 && !asked.bodies.includes(vehicle.body ?? '')) return;

  const midnight = Date.parse(`${asked.days[0]}T00:00:00+03:00`);
  const span = asked.span ?? [midnight, midnight + 24 * 3_600_000];
  const holds = world.bookings
    .filter((hold) => hold.vehicleId === vehicle.id)
    .map((hold) => (hold.until <= world.now ? { ...hold, until: Infinity } : hold))
    .filter((hold) => hold.from < span[1] && hold.until > span[0])
    .filter((hold) => asked.span || !(hold.at < post.at && hold.until <= span[1]));
  const since = holds.filter((hold) => hold.at > post.at);
  const freeKg = Math.min(
    vehicle.capacityKg - peak(holds, span, 'kg'),
    post.kg - peak(since, span, 'kg'),
  );
  const freeM3 = Math.min(
    (vehicle.volumeM3 ?? Infinity) - peak(holds, span, 'm3'),
    (post.m3 ?? Infinity) - peak(since, span, 'm3'),
  );
  if (freeKg <= 0 || freeKg < weightKg || Math.max(freeM3, 0) < volumeM3) return;

  const goesThere =
    !drop || post.destinations.length === 0 || post.destinations.includes(drop.provinceCode);
  const full =
    post.takes !== 'partial' && asked.loadType !== 'partial' && holds.length === 0 && goesThere;
  const partial =
    post.takes !== 'full' &&
    asked.loadType !== 'full' &&
    weightKg < vehicle.capacityKg &&
    holds.every((hold) => hold.loadType === 'partial') &&
    (goesThere || onTheWay(world, post, asked.pickup, drop));
  const canTake = [...(full ? ['full'] : []), ...(partial ? ['partial'] : [])];
  if (canTake.length === 0) return;
  const freeVolumeM3 = freeM3 === Infinity ? null : Math.max(freeM3, 0);
  return { id: post.id, freeCapacityKg: freeKg, freeVolumeM3, canTake };
}

export const endsAtDelivery = (post: Posted, delivered: Booked): boolean =>
  post.vehicle.id === delivered.vehicleId &&
  post.at < delivered.at &&
  greatCircleKm(post.centre, delivered.drop) > post.radiusKm;

/** For each vehicle, its earliest post that matches. */
export function bruteForce(world: World, asked: Asked): Expected[] {
  const found = new Map<string, Expected>();
  for (const post of world.posts.toSorted((a, b) => a.days[0]!.localeCompare(b.days[0]!))) {
    const match = judge(world, post, asked);
    if (match && !found.has(post.vehicle.id)) found.set(post.vehicle.id, match);
  }
  return [...found.values()];
}
