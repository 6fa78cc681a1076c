import { activeStatuses, holdTimes, type Hold } from '@freight-match/core';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { Tx } from '../../services';
import type { Db } from '../../db';

/** Where and when something is read. A transaction is one. */
export type Reading = Pick<Tx, 'now'> & { db: Db };

/** Written out, so that the planner can use the partial index that states the same. */
export const isActiveShipment = sql<boolean>`shipments.status in (${sql.join(
  activeStatuses.map((status) => sql.lit(status)),
)})`;

export interface HoldRow extends Omit<Hold, 'from' | 'until' | 'aboard'> {
  loadedAt: string | null;
  pickupTo: string;
  durationMin: number;
}

/** Reads a vehicle's holds in the query that reads the vehicle. `toHolds` finishes them. */
export const holdsColumn = (vehicleIdColumn: string): AliasedRawBuilder<HoldRow[], 'holds'> =>
  sql<HoldRow[]>`(
  select coalesce(json_agg(hold), '[]') from (
    select shipments.id as shipment_id, shipments.created_at as accepted_at, loaded_at,
      loads.load_type, weight_kg, loads.volume_m3, pickup_to, loads.duration_min
    from shipments join loads on loads.id = load_id
    where shipments.vehicle_id = ${sql.ref(vehicleIdColumn)} and ${isActiveShipment}
  ) hold
)`.as('holds');

export const toHolds = (rows: readonly HoldRow[], now: Date): Hold[] =>
  rows.map(({ loadedAt, pickupTo, durationMin, acceptedAt, ...hold }) => ({
    ...hold,
    ...holdTimes({ loadedAt, pickupTo, durationMin }, now),
    acceptedAt: new Date(acceptedAt).toISOString(),
    aboard: loadedAt !== null,
  }));

export async function holdsOf(
  { db, now }: Reading,
  vehicleIds: readonly string[],
): Promise<Map<string, Hold[]>> {
  const { rows } = await sql<{ id: string; holds: HoldRow[] }>`
    select id, ${holdsColumn('asked.id')} from unnest(${vehicleIds}::uuid[]) asked (id)`.execute(
    db,
  );
  return new Map(rows.map(({ id, holds }) => [id, toHolds(holds, now)]));
}
