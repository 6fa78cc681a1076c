// What becomes of a user's shipments when they leave their company, their role or the service.
import { aboardStatuses, unusedCodes } from '@freight-match/core';
import { Refusal } from '../../http';
import type { Tx } from '../../services';
import type { Departure } from '../accounts';
import { successorOf, type Leaver } from '../loads';
import { isActiveShipment } from '../vehicles';
import { tellParties, type ShipmentRow } from './access';
import { issueCodes } from './codes';
import { cancelShipment } from './steps';

/** The active shipments of a carrier, or of a cargo owner's whole company. */
function lockActive(tx: Tx, { userId, companyId }: Leaver): Promise<ShipmentRow[]> {
  return tx.db
    .selectFrom('shipments')
    .selectAll()
    .where(isActiveShipment)
    .where(companyId ? 'companyId' : 'carrierId', '=', companyId ?? userId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Those that the leaver answers for: all of them, unless colleagues stay. */
async function lockOwn(tx: Tx, leaver: Departure): Promise<ShipmentRow[]> {
  const active = await lockActive(tx, leaver);
  if (leaver.role === 'carrier' || leaver.lastMember) return active;
  return active.filter(({ cargoOwnerId }) => cargoOwnerId === leaver.userId);
}

/** The leaver knew the company's codes, so they are replaced, and carriers get a new contact. */
export async function handOverShipments(tx: Tx, leaver: Leaver): Promise<void> {
  const successor = await successorOf(tx, leaver);
  if (!successor) return;
  for (const shipment of await lockActive(tx, leaver)) {
    await issueCodes(tx, shipment.id, unusedCodes(shipment.status));
    tellParties(tx, shipment, 'shipments');
    if (shipment.cargoOwnerId !== leaver.userId) continue;
    await tx.db
      .updateTable('shipments')
      .set({ cargoOwnerId: successor })
      .where('id', '=', shipment.id)
      .execute();
    await tx.db
      .updateTable('loads')
      .set({ ownerId: successor })
      .where('id', '=', shipment.loadId)
      .execute();
  }
}

export async function beforeRoleChange(tx: Tx, leaver: Departure): Promise<void> {
  if ((await lockOwn(tx, leaver)).length > 0)
    throw new Refusal(409, 'active_shipment', {
      tr: 'Süren bir taşımanız varken bu değişikliği yapamazsınız.',
      en: 'You cannot make this change while you have an active shipment.',
    });
  await handOverShipments(tx, leaver);
}

export async function beforeDeletion(tx: Tx, leaver: Departure): Promise<void> {
  const own = await lockOwn(tx, leaver);
  if (own.some(({ status }) => aboardStatuses.includes(status)))
    throw new Refusal(409, 'goods_aboard', {
      tr: 'Yükünüz araçtayken hesabınızı silemezsiniz. Teslimden sonra yeniden deneyin.',
      en: 'You cannot delete your account while goods are aboard. Try again after the delivery.',
    });
  if (leaver.role === 'cargo' && !leaver.lastMember) return handOverShipments(tx, leaver);
  for (const { id } of own) await cancelShipment(tx, id, leaver.role);
}

/** The plate goes, and so does the line to a cargo owner's door once the load has lost its address. */
export async function eraseShipments(
  tx: Tx,
  { userId, companyId, lastMember }: Departure,
): Promise<void> {
  await tx.db.updateTable('shipments').set({ plate: '' }).where('carrierId', '=', userId).execute();
  if (!companyId || !lastMember) return;
  await tx.db
    .updateTable('shipments')
    .from('loads')
    .set((eb) => ({ routePolyline: eb.ref('loads.routePolyline') }))
    .whereRef('loads.id', '=', 'shipments.loadId')
    .where('shipments.companyId', '=', companyId)
    .execute();
}
