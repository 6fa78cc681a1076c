import {
  describeMisfits,
  loadingMisfits,
  unusedCodes,
  shipmentSteps,
  type CodeKind,
  type Text,
  type Vehicle,
} from '@freight-match/core';
import { notFound, Refusal } from '../../http';
import type { Caller, Tx } from '../../services';
import { loadOf } from '../loads';
import { lockVehicle } from '../vehicles';
import { findShipment, lockShipment, tellParties, type ShipmentRow } from './access';
import { codeRefusal, issueCodes, readCode, spendTry, type StoredCode } from './codes';
import { markDelivered, markLoaded, movedOn, tellOtherSide } from './steps';

interface Handover {
  step: 'load' | 'deliver';
  doneAt: 'loadedAt' | 'deliveredAt';
  complete: (tx: Tx, shipmentId: string) => Promise<void>;
  lockWords: Text;
}

const handovers: Record<CodeKind, Handover> = {
  loading: {
    step: 'load',
    doneAt: 'loadedAt',
    complete: markLoaded,
    lockWords: {
      tr: 'yükleme kodu üst üste yanlış girildi. Yeni bir kod verebilirsiniz.',
      en: 'the loading code was entered wrongly too often. You can issue a new one.',
    },
  },
  delivery: {
    step: 'deliver',
    doneAt: 'deliveredAt',
    complete: (tx, id) => markDelivered(tx, id, 'carrier'),
    lockWords: {
      tr: 'teslim kodu üst üste yanlış girildi. Yeni bir kod verebilirsiniz.',
      en: 'the delivery code was entered wrongly too often. You can issue a new one.',
    },
  },
};

async function checkRoom(tx: Tx, shipment: ShipmentRow, vehicle: Vehicle): Promise<void> {
  const found = loadingMisfits(vehicle, await loadOf(tx.db, shipment));
  if (found.length === 0) return;
  const { tr, en } = describeMisfits(found);
  throw new Refusal(422, 'no_room_aboard', {
    tr: `Önce araçtaki yükü teslim edin. ${tr}`,
    en: `Deliver the goods aboard first. ${en}`,
  });
}

async function countWrongTry(tx: Tx, shipment: ShipmentRow, stored: StoredCode): Promise<Refusal> {
  const after = await spendTry(tx, stored);
  if (after.lockedUntil) {
    const change = { shipment, load: await loadOf(tx.db, shipment) };
    await tellOtherSide(tx, change, 'carrier', 'code_locked', handovers[stored.kind].lockWords);
  }
  tellParties(tx, shipment, 'shipments');
  return codeRefusal(after);
}

/** A wrong code's refusal is returned, not thrown, so that the spent try is committed. */
export async function enterCode(
  tx: Tx,
  carrier: Caller,
  id: string,
  entry: { kind: CodeKind; code: string },
): Promise<Refusal | undefined> {
  const { step, doneAt, complete } = handovers[entry.kind];
  const unlocked = await findShipment(tx.db, carrier, id);
  if (!unlocked) throw notFound();
  const vehicle = await lockVehicle(tx, carrier.id, unlocked.vehicleId);
  const shipment = await lockShipment(tx, carrier, id);
  const stored = await readCode(tx, id, entry.kind);
  const isRight = stored.code === entry.code;

  // The right code again, after a lost reply.
  if (shipment[doneAt] && isRight) return undefined;
  if (!vehicle || !shipmentSteps[step].from.includes(shipment.status)) throw movedOn();
  if (stored.lockedUntil) throw codeRefusal(stored);
  if (step === 'load') await checkRoom(tx, shipment, vehicle);
  if (!isRight) return countWrongTry(tx, shipment, stored);
  await complete(tx, id);
  return undefined;
}

export async function renewCode(tx: Tx, shipment: ShipmentRow, kind: CodeKind): Promise<void> {
  if (!unusedCodes(shipment.status).includes(kind)) throw movedOn();
  await issueCodes(tx, shipment.id, [kind]);
  tellParties(tx, shipment, 'shipments');
}
