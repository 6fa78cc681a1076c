import type { Page, PageQuery, Vehicle } from '@freight-match/core';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Database, Db } from '../../db';
import { mapPage, newestFirst } from '../../http';
import type { Tx } from '../../services';
import { holdsOf, type Reading } from './holds';

type VehicleRow = Selectable<Database['vehicles']>;
type VehicleQuery = SelectQueryBuilder<Database, 'vehicles', VehicleRow>;

const fleetOf = (db: Db, ownerId: string): VehicleQuery =>
  db.selectFrom('vehicles').selectAll().where('ownerId', '=', ownerId).where('active', '=', true);

async function withHolds(reading: Reading, query: VehicleQuery): Promise<Vehicle | undefined> {
  const row = await query.executeTakeFirst();
  return row && { ...row, holds: (await holdsOf(reading, [row.id])).get(row.id) ?? [] };
}

/** The owner's active vehicle. */
export function findVehicle(
  reading: Reading,
  ownerId: string,
  id: string,
): Promise<Vehicle | undefined> {
  return withHolds(reading, fleetOf(reading.db, ownerId).where('id', '=', id));
}

/**
 * The same, locked. Whatever adds a hold or relies on the holds takes this lock first, before that
 * of any load, offer or shipment, so that racing bookings see each other.
 */
export function lockVehicle(tx: Tx, ownerId: string, id: string): Promise<Vehicle | undefined> {
  return withHolds(tx, fleetOf(tx.db, ownerId).where('id', '=', id).forNoKeyUpdate());
}

export async function lockFleet(tx: Tx, ownerId: string): Promise<void> {
  await fleetOf(tx.db, ownerId).orderBy('id').forNoKeyUpdate().execute();
}

export async function listVehicles(
  reading: Reading,
  ownerId: string,
  query: PageQuery,
): Promise<Page<Vehicle>> {
  const page = await newestFirst(fleetOf(reading.db, ownerId), 'vehicles.id', query);
  const holds = await holdsOf(
    reading,
    page.items.map(({ id }) => id),
  );
  return mapPage(page, (row) => ({ ...row, holds: holds.get(row.id) ?? [] }));
}
