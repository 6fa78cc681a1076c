// The steps of a shipment, with what follows from each.
import {
  shipmentSteps,
  type NotificationType,
  type Role,
  type ShipmentStep,
  type Text,
} from '@freight-match/core';
import type { Updateable } from 'kysely';
import type { Database } from '../../db';
import { Refusal } from '../../http';
import type { Tx } from '../../services';
import { aboutLoad, loadOf, releaseLoad } from '../loads';
import { notify } from '../notifications';
import { tellParties } from './access';
import {
  shipmentCancelled,
  shipmentDelivered,
  shipmentLoaded,
  shipmentStarted,
  type ShipmentChange,
} from './events';
import { shareRunSaving } from './savings';

export const movedOn = (): Refusal =>
  new Refusal(409, 'shipment_moved_on', {
    tr: 'Taşımanın şu anki durumunda bu işlem yapılamaz.',
    en: "This cannot be done in the shipment's present state.",
  });

async function takeStep(
  tx: Tx,
  id: string,
  step: ShipmentStep,
  facts: Updateable<Database['shipments']>,
): Promise<ShipmentChange> {
  const { from, to } = shipmentSteps[step];
  const shipment = await tx.db
    .updateTable('shipments')
    .set({ ...facts, status: to })
    .where('id', '=', id)
    .where('status', 'in', from)
    .returningAll()
    .executeTakeFirstOrThrow(movedOn);
  tellParties(tx, shipment, 'shipments', 'vehicles', 'tracking');
  return { shipment, load: await loadOf(tx.db, shipment) };
}

/** Tells the other side what `by` did. */
export function tellOtherSide(
  tx: Tx,
  { shipment, load }: ShipmentChange,
  by: Role,
  type: NotificationType,
  text: Text,
): Promise<void> {
  const to = by === 'carrier' ? { companyId: shipment.companyId } : { userId: shipment.carrierId };
  return notify(tx, to, {
    type,
    shipmentId: shipment.id,
    loadId: load.id,
    text: aboutLoad(load, text),
  });
}

export async function markLoaded(tx: Tx, id: string): Promise<void> {
  const change = await takeStep(tx, id, 'load', { loadedAt: tx.now });
  await tellOtherSide(tx, change, 'carrier', 'shipment_loaded', {
    tr: 'şoför yükleme kodunu girdi.',
    en: 'the driver entered the loading code.',
  });
  await tx.emit(shipmentLoaded, change);
}

export async function startTrip(tx: Tx, id: string): Promise<void> {
  const change = await takeStep(tx, id, 'start', { startedAt: tx.now });
  await tellOtherSide(tx, change, 'carrier', 'shipment_started', {
    tr: 'araç yola çıktı.',
    en: 'the vehicle is on its way.',
  });
  await tx.emit(shipmentStarted, change);
}

const deliveryWords: Record<Role, Text> = {
  carrier: { tr: 'teslim kodu doğrulandı.', en: 'the delivery code was confirmed.' },
  cargo: {
    tr: 'yük sahibi teslimi kodsuz onayladı.',
    en: 'the cargo owner confirmed the delivery without a code.',
  },
};

export async function markDelivered(tx: Tx, id: string, by: Role): Promise<void> {
  const change = await takeStep(tx, id, by === 'carrier' ? 'deliver' : 'confirm', {
    deliveredAt: tx.now,
    deliveredWithoutCode: by === 'cargo',
    etaAt: null,
  });
  await tx.db
    .updateTable('users')
    .set((eb) => ({ completedTrips: eb('completedTrips', '+', 1) }))
    .where('id', '=', change.shipment.carrierId)
    .execute();
  await tellOtherSide(tx, change, by, 'shipment_delivered', deliveryWords[by]);
  await tx.emit(shipmentDelivered, change);
}

/** By what becomes of the load. */
const cancellationWords = {
  cancelled: { tr: 'yük sahibi taşımayı iptal etti.', en: 'the cargo owner cancelled.' },
  open: {
    tr: 'araç sahibi vazgeçti. İlanınız yeniden açıldı.',
    en: 'the carrier cancelled. Your load is open again.',
  },
  expired: {
    tr: 'araç sahibi vazgeçti ve yükleme aralığı geçti. İlanı yeniden verebilirsiniz.',
    en: 'the carrier cancelled after the pickup window. You can post the load again.',
  },
} satisfies Record<string, Text>;

export async function cancelShipment(tx: Tx, id: string, by: Role): Promise<void> {
  const { shipment, load } = await takeStep(tx, id, 'cancel', {
    cancelledAt: tx.now,
    cancelledBy: by,
    co2SavedKg: 0,
  });
  const withoutCarrier = load.pickupTo > tx.now ? 'open' : 'expired';
  const outcome = by === 'cargo' ? 'cancelled' : withoutCarrier;
  const change = { shipment, load: await releaseLoad(tx, load.id, outcome) };
  await shareRunSaving(tx, shipment.runId);
  await tellOtherSide(tx, change, by, 'shipment_cancelled', cancellationWords[outcome]);
  tx.changed({ userId: shipment.carrierId }, 'loads');
  await tx.emit(shipmentCancelled, change);
}
