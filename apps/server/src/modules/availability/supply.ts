// Open posts, read with all that the matching rules and a stranger's card need.
import {
  dayOf,
  fullDaysOf,
  maskPlate,
  type FoundVehicle,
  type Match,
  type Supply,
} from '@freight-match/core';
import { sql, type Selection } from 'kysely';
import type { Database } from '../../db';
import { holdsColumn, toHolds, type Reading } from '../vehicles';

/** Written out, so that the planner can use the partial indexes that state the same. */
export const isOpenPost = sql<boolean>`availability.status = 'open'`;

const postFields = [
  'availability.id',
  'vehicleId',
  'availability.ownerId',
  'lat',
  'lng',
  'provinceCode',
  'district',
  'radiusKm',
  'date',
  'dateTo',
  'loadType',
  'freeCapacityKg',
  'freeVolumeM3',
  'destinationProvinceCodes',
  'postedAt',
  'repostedAt',
  'statedAt',
] as const;

/** What strangers are told of a vehicle and its carrier, from `vehicles` and `users`. */
export const providerFields = [
  'vehicles.type',
  'vehicles.body',
  'vehicles.capacityKg',
  'vehicles.volumeM3',
  'vehicles.plate',
  'users.name',
  'users.companyName',
  'users.completedTrips',
] as const;

export type Provider = Selection<Database, 'vehicles' | 'users', (typeof providerFields)[number]>;

export type OpenPost = Selection<Database, 'availability', (typeof postFields)[number]> &
  Provider &
  Supply;

async function openPostsBy(
  { db, now }: Reading,
  column: 'id' | 'vehicleId',
  ids: readonly string[],
): Promise<OpenPost[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('availability')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .innerJoin('users', 'users.id', 'availability.ownerId')
    .select([...postFields, ...providerFields, holdsColumn('vehicles.id')])
    .where(sql<boolean>`${sql.ref(`availability.${column}`)} = any(${ids})`)
    .where(isOpenPost)
    .where('dateTo', '>=', dayOf(now))
    .execute();
  return rows.map((row) => {
    const { lat, lng, type, body, capacityKg, volumeM3 } = row;
    const vehicle = { type, body, capacityKg, volumeM3, holds: toHolds(row.holds, now) };
    return Object.assign(row, { areaCenter: { lat, lng }, vehicle });
  });
}

export const openPosts = (reading: Reading, ids: readonly string[]): Promise<OpenPost[]> =>
  openPostsBy(reading, 'id', ids);

export const openPostsOf = (reading: Reading, vehicleIds: readonly string[]): Promise<OpenPost[]> =>
  openPostsBy(reading, 'vehicleId', vehicleIds);

export function forStrangers(provider: Provider): Pick<FoundVehicle, 'vehicle' | 'carrier'> {
  const { type, body, capacityKg, plate, name, companyName, completedTrips } = provider;
  return {
    vehicle: { type, body, capacityKg, plate: maskPlate(plate) },
    carrier: { name, companyName, completedTrips },
  };
}

export const toFoundVehicle = (post: OpenPost, match: Match): FoundVehicle => ({
  id: post.id,
  vehicleId: post.vehicleId,
  ownerId: post.ownerId,
  areaCenter: post.areaCenter,
  provinceCode: post.provinceCode,
  district: post.district,
  radiusKm: post.radiusKm,
  date: post.date,
  dateTo: post.dateTo,
  loadType: post.loadType,
  destinationProvinceCodes: post.destinationProvinceCodes,
  postedAt: post.postedAt.toISOString(),
  freeCapacityKg: match.freeKg,
  freeVolumeM3: match.freeM3,
  distanceKm: Math.round(match.distanceKm * 100) / 100,
  canTake: match.canTake,
  fullDays: fullDaysOf(post),
  ...forStrangers(post),
});
