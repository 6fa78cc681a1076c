import { laneLabel, type Text } from '@freight-match/core';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database, Db } from '../../db';

/** It can be handed to `misfits` as it is. */
export type LoadRow = Omit<
  Selectable<Database['loads']>,
  'routePolyline' | 'routeEstimated' | 'searchText'
>;

export const loadColumns = [
  'loads.id',
  'loads.companyId',
  'loads.ownerId',
  'loads.status',
  'loads.origin',
  'loads.destination',
  'loads.originLat',
  'loads.originLng',
  'loads.destinationLat',
  'loads.destinationLng',
  'loads.pickupFrom',
  'loads.pickupTo',
  'loads.loadType',
  'loads.weightKg',
  'loads.volumeM3',
  'loads.description',
  'loads.vehicleType',
  'loads.bodies',
  'loads.photoUrls',
  'loads.targetPriceKurus',
  'loads.recipient',
  'loads.goodsKindId',
  'loads.routeKm',
  'loads.durationMin',
  'loads.createdAt',
] as const;

/** Written out, so that the planner can use the partial indexes that state the same. */
export const isOpenLoad = sql<boolean>`loads.status = 'open'`;

export const selectLoads = (db: Db): SelectQueryBuilder<Database, 'loads', LoadRow> =>
  db.selectFrom('loads').select(loadColumns);

export const selectLoad = (db: Db, id: string): SelectQueryBuilder<Database, 'loads', LoadRow> =>
  selectLoads(db).where('id', '=', id);

export const findLoad = (db: Db, id: string): Promise<LoadRow | undefined> =>
  selectLoad(db, id).executeTakeFirst();

/** The load of an offer or a shipment, which a foreign key keeps in being. */
export const loadOf = (db: Db, { loadId }: { loadId: string }): Promise<LoadRow> =>
  selectLoad(db, loadId).executeTakeFirstOrThrow();

/** A load is closed from the moment its window ends, before the job that expires it has run. */
export const takesOffers = (load: LoadRow, now: Date): boolean =>
  load.status === 'open' && load.pickupTo > now;

/** The words of a notification, after the load's lane: "Kocaeli → Ankara: …". */
export function aboutLoad({ origin, destination }: LoadRow, { tr, en }: Text): Text {
  const lane = laneLabel(origin, destination);
  return { tr: `${lane}: ${tr}`, en: `${lane}: ${en}` };
}
