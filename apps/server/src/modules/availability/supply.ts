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
import { sql, type AliasedRawBuilder, type Selectable, type RawBuilder } from 'kysely';
import type { Database } from '../../db';
import { holdsOf, type Reading } from '../vehicles';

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

export const postColumns = sql.join(postFields.map((field) => sql.ref(field)));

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

// Subqueries, not joins: they leave the planner nothing to weigh, and a search is planned each time.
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

/** Gives the rows of `availability` that a query finds, with their vehicles, holds and carriers. */
export async function readSupply<Extra = object>(
  reading: Reading,
  query: RawBuilder<unknown>,
  extra: (keyof Extra & string)[] = [],
): Promise<(OpenPost & Extra)[]> {
  const columns = [
    postColumns,
    vehicleColumn,
    carrierColumn('ownerId'),
    ...extra.map((name) => sql.ref(name)),
  ];
  const { rows } = await sql<SupplyRow & Extra>`
    select ${sql.join(columns)} from (${query}) post`.execute(reading.db);
  const holds = await holdsOf(
    reading,
    rows.map(({ vehicleId }) => vehicleId),
  );
  return rows.map((row) => ({
    ...row,
    areaCenter: { lat: row.lat, lng: row.lng },
    vehicle: { ...row.vehicle, holds: holds.get(row.vehicleId) ?? [] },
  }));
}

async function openPostsBy(
  reading: Reading,
  column: 'id' | 'vehicleId',
  ids: readonly string[],
): Promise<OpenPost[]> {
  const posts = await readSupply(
    reading,
    sql`select * from availability where ${sql.ref(column)} = any(${ids}) and ${isOpenPost}`,
  );
  const today = dayOf(reading.now);
  return posts.filter((post) => post.dateTo >= today);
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
