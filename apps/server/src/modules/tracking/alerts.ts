import {
  formatPlate,
  MINUTE_MS,
  pointText,
  roundPoint,
  SILENT_AFTER_MS,
  type Text,
} from '@freight-match/core';
import { sql } from 'kysely';
import type { Tx } from '../../services';
import { aboutLoad, loadOf } from '../loads';
import { notify } from '../notifications';
import type { ShipmentRow } from '../shipments';
import type { Track } from './track';

export const ALERT_BATCH = 50;

type Aboard = Pick<
  Track,
  'shipmentId' | 'companyId' | 'plan' | 'lastSeenAt' | 'nearTold' | 'silenceToldAt'
> &
  Pick<ShipmentRow, 'vehicleId' | 'loadId' | 'plate'>;

/** Whether what was told of another load on the vehicle is also the news of this one. */
const covers = {
  truck_silent: (other: Aboard, { lastSeenAt }: Aboard): boolean =>
    other.silenceToldAt !== null && other.silenceToldAt > lastSeenAt,
  truck_near: (other: Aboard, { plan }: Aboard): boolean =>
    other.nearTold && pointText(roundPoint(other.plan.drop)) === pointText(roundPoint(plan.drop)),
};

/** All that is under way on the vehicles of these shipments. */
const aboardWith = ({ db }: Tx, shipmentIds: string[]): Promise<Aboard[]> =>
  db
    .selectFrom('shipments')
    .innerJoin('tracks', 'tracks.shipmentId', 'shipments.id')
    .select(['shipmentId', 'tracks.companyId', 'plan', 'lastSeenAt', 'nearTold', 'silenceToldAt'])
    .select(['vehicleId', 'loadId', 'plate'])
    .where(
      'vehicleId',
      'in',
      db
        .selectFrom('shipments')
        .select('vehicleId')
        .where(sql<boolean>`id = any(${shipmentIds})`),
    )
    // Written out, so that the planner can use the partial index of shipments that hold a vehicle.
    .where(sql<boolean>`status = 'in_transit'`)
    .execute();

interface Alert {
  shipmentId: string;
  textOf: (plate: string) => Text;
}

/** Tells a company once for all its loads on a vehicle. The tracks must already be marked as told. */
export async function tellOwners(
  tx: Tx,
  type: keyof typeof covers,
  alerts: Alert[],
): Promise<void> {
  if (alerts.length === 0) return;
  // Two processes may each hold one load of a vehicle, and the second must see what the first told.
  await sql`select pg_advisory_xact_lock(hashtext(${type}))`.execute(tx.db);
  const untold = new Set(alerts.map(({ shipmentId }) => shipmentId));
  const aboard = await aboardWith(tx, [...untold]);
  const isKnown = (own: Aboard): boolean =>
    aboard.some(
      (other) =>
        !untold.has(other.shipmentId) &&
        other.vehicleId === own.vehicleId &&
        other.companyId === own.companyId &&
        covers[type](other, own),
    );

  for (const { shipmentId, textOf } of alerts) {
    const own = aboard.find((each) => each.shipmentId === shipmentId);
    if (own && !isKnown(own)) {
      const load = await loadOf(tx.db, own);
      const text = aboutLoad(load, textOf(formatPlate(own.plate)));
      await notify(tx, { companyId: own.companyId }, { type, shipmentId, loadId: load.id, text });
    }
    untold.delete(shipmentId);
  }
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
  const textOf = (plate: string): Text => ({
    tr: `${plate} plakalı araçtan ${minutes} dakikadır konum gelmiyor.`,
    en: `no position has come from ${plate} for ${minutes} minutes.`,
  });
  const alerts = told.map(({ shipmentId }) => ({ shipmentId, textOf }));
  await tellOwners(tx, 'truck_silent', alerts);
  return told.length;
}
