// Open posts, read with all that the matching rules and a stranger's card need.
import {
  dayOf,
  maskPlate,
  type FoundVehicle,
  type Match,
  type Supply,
  type VehicleBody,
  type VehicleType,
} from '@freight-match/core';
import { sql, type AliasedRawBuilder, type Selectable } from 'kysely';
import type { Database } from '../../db';
import { holdsColumn, toHolds, type Reading } from '../vehicles';

/** Written out, so that the planner can use the partial indexes that state the same. */
export const isOpenPost = sql<boolean>`availability.status = 'open'`;

const postFields = [
  'id',
  'vehicleId',
  'ownerId',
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
  'statedAt',
] as const;

export interface Provider {
  vehicle: {
    type: VehicleType;
    body: VehicleBody | null;
    capacityKg: number;
    volumeM3: number | null;
    plate: string;
  };
  carrier: FoundVehicle['carrier'];
}

type SupplyRow = Provider & Pick<Selectable<Database['availability']>, (typeof postFields)[number]>;

export type OpenPost = SupplyRow & Supply;

export const vehicleColumn = sql<Provider['vehicle']>`(
  select json_build_object(
    'type', type, 'body', body, 'capacityKg', capacity_kg, 'volumeM3', volume_m3, 'plate', plate)
  from vehicles where vehicles.id = vehicle_id
)`.as('vehicle');

export const carrierColumn = (
  userIdColumn: string,
): AliasedRawBuilder<Provider['carrier'], 'carrier'> =>
  sql<Provider['carrier']>`(
  select json_build_object(
    'name', name, 'companyName', company_name, 'completedTrips', completed_trips)
  from users where users.id = ${sql.ref(userIdColumn)}
)`.as('carrier');

async function openPostsBy(
  { db, now }: Reading,
  column: 'id' | 'vehicleId',
  ids: readonly string[],
): Promise<OpenPost[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('availability')
    .select(postFields)
    .select([vehicleColumn, carrierColumn('ownerId'), holdsColumn('availability.vehicleId')])
    .where(sql<boolean>`${sql.ref(column)} = any(${ids})`)
    .where(isOpenPost)
    .where('dateTo', '>=', dayOf(now))
    .execute();
  return rows.map(({ holds, ...row }) => ({
    ...row,
    areaCenter: { lat: row.lat, lng: row.lng },
    vehicle: { ...row.vehicle, holds: toHolds(holds, now) },
  }));
}

export const openPosts = (reading: Reading, ids: readonly string[]): Promise<OpenPost[]> =>
  openPostsBy(reading, 'id', ids);

export const openPostsOf = (reading: Reading, vehicleIds: readonly string[]): Promise<OpenPost[]> =>
  openPostsBy(reading, 'vehicleId', vehicleIds);

export const forStrangers = ({
  vehicle,
  carrier,
}: Provider): Pick<FoundVehicle, 'vehicle' | 'carrier'> => ({
  vehicle: { ...vehicle, plate: maskPlate(vehicle.plate) },
  carrier,
});

export const toFoundVehicle = (post: OpenPost, match: Match): FoundVehicle => ({
  ...post,
  ...forStrangers(post),
  destinationProvinceCodes: [...post.destinationProvinceCodes],
  postedAt: new Date(post.postedAt).toISOString(),
  freeCapacityKg: match.freeKg,
  freeVolumeM3: match.freeM3,
  distanceKm: Math.round(match.distanceKm * 100) / 100,
  canTake: match.canTake,
});
