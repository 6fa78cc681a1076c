import { activeStatuses, holdTimes, type Hold } from '@freight-match/core';
import { sql } from 'kysely';
import type { Tx } from '../../services';
import type { Db } from '../../db';

/** Where and when something is read. A transaction is one. */
export type Reading = Pick<Tx, 'now'> & { db: Db };

/** Written out, so that the planner can use the partial index that states the same. */
export const isActiveShipment = sql<boolean>`shipments.status in (${sql.join(
  activeStatuses.map((status) => sql.lit(status)),
)})`;

/** The holds of each vehicle that has any. */
export async function holdsOf(
  { db, now }: Reading,
  vehicleIds: readonly string[],
): Promise<Map<string, Hold[]>> {
  const holds = new Map<string, Hold[]>();
  if (vehicleIds.length === 0) return holds;
  const rows = await db
    .selectFrom('shipments')
    .innerJoin('loads', 'loads.id', 'shipments.loadId')
    .select(['shipments.id', 'vehicleId', 'shipments.createdAt', 'loadedAt'])
    .select(['loadType', 'weightKg', 'volumeM3', 'pickupTo', 'loads.durationMin'])
    .where(sql<boolean>`vehicle_id = any(${vehicleIds})`)
    .where(isActiveShipment)
    .execute();
  for (const row of rows) {
    const hold: Hold = {
      shipmentId: row.id,
      loadType: row.loadType,
      weightKg: row.weightKg,
      volumeM3: row.volumeM3,
      acceptedAt: row.createdAt.toISOString(),
      aboard: row.loadedAt !== null,
      ...holdTimes(row, now),
    };
    holds.set(row.vehicleId, [...(holds.get(row.vehicleId) ?? []), hold]);
  }
  return holds;
}
