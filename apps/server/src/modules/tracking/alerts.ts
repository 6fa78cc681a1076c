import { MINUTE_MS, SILENT_AFTER_MS, type NotificationType, type Text } from '@freight-match/core';
import { sql } from 'kysely';
import type { Tx } from '../../services';
import { aboutLoad, loadOf } from '../loads';
import { notify } from '../notifications';

export const ALERT_BATCH = 50;

export async function tellOwner(
  tx: Tx,
  shipmentId: string,
  type: NotificationType,
  text: Text,
): Promise<void> {
  const shipment = await tx.db
    .selectFrom('shipments')
    .select('loadId')
    .where('id', '=', shipmentId)
    .executeTakeFirstOrThrow();
  const load = await loadOf(tx.db, shipment);
  const message = { type, shipmentId, loadId: load.id, text: aboutLoad(load, text) };
  await notify(tx, { companyId: load.companyId }, message);
}

/** Tells of each silence once: only a truck seen again after the telling can begin another. */
export async function tellOfSilence(tx: Tx): Promise<number> {
  const newlySilent = tx.db
    .selectFrom('tracks')
    .select('shipmentId')
    .where('endedAt', 'is', null)
    .where('lastSeenAt', '<', new Date(tx.now.getTime() - SILENT_AFTER_MS))
    .where((eb) => eb('silenceToldAt', 'is', null).or('silenceToldAt', '<=', eb.ref('lastSeenAt')))
    .limit(ALERT_BATCH)
    .forNoKeyUpdate()
    .skipLocked();
  const told = await tx.db
    .updateTable('tracks')
    .set({ silenceToldAt: tx.now })
    .where(sql<boolean>`shipment_id = any(array${newlySilent})`)
    .returning('shipmentId')
    .execute();

  const minutes = SILENT_AFTER_MS / MINUTE_MS;
  for (const { shipmentId } of told)
    await tellOwner(tx, shipmentId, 'truck_silent', {
      tr: `araçtan ${minutes} dakikadır konum gelmiyor.`,
      en: `no position has come from the vehicle for ${minutes} minutes.`,
    });
  return told.length;
}
