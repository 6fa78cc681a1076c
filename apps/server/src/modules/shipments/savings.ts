import { avoidedEmptyKm, shareSaving, type Point, type Vehicle } from '@freight-match/core';
import type { Geo } from '@freight-match/geo';
import type { Tx } from '../../services';
import type { LoadRow } from '../loads';

/** Null without a start, a home base or a road. It uses the points that the carrier was shown. */
export function emptyKmAvoidedBy(
  geo: Geo,
  load: LoadRow,
  { homeBase, type }: Vehicle,
  start: Point | null,
): number | null {
  if (!start || !homeBase) return null;
  const toPickupKm = geo.roadKm(start, { lat: load.originLat, lng: load.originLng }, type);
  const toHomeKm = geo.roadKm(
    { lat: load.destinationLat, lng: load.destinationLng },
    homeBase,
    type,
  );
  const directKm = geo.roadKm(start, homeBase, type);
  if (toPickupKm === null || toHomeKm === null || directKm === null) return null;
  return avoidedEmptyKm({ toPickupKm, toHomeKm, directKm });
}

/** Divides a run's saving again, after a load has joined or left it. */
export async function shareRunSaving(tx: Tx, runId: string): Promise<void> {
  const run = await tx.db
    .selectFrom('shipments')
    .innerJoin('loads', 'loads.id', 'shipments.loadId')
    .select(['shipments.id', 'avoidedEmptyKm', 'weightKg'])
    .where('runId', '=', runId)
    .where('shipments.status', '<>', 'cancelled')
    .where('avoidedEmptyKm', 'is not', null)
    .$narrowType<{ avoidedEmptyKm: number }>()
    .execute();
  for (const { id, co2SavedKg } of shareSaving(run))
    await tx.db.updateTable('shipments').set({ co2SavedKg }).where('id', '=', id).execute();
}
