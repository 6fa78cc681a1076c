import { activeStatuses, type SharedTrip, type ShareLink } from '@freight-match/core';
import { randomBytes } from 'node:crypto';
import type { Db } from '../../db';
import { Refusal } from '../../http';
import type { Tx } from '../../services';
import type { ShipmentRow } from '../shipments';
import { readLivePosition } from './track';

const TOKEN_BYTES = 24;

const linkEnded = (): Refusal =>
  new Refusal(404, 'link_ended', {
    tr: 'Bu bağlantı artık geçerli değil. Yük teslim edilmiş ya da bağlantı kapatılmış olabilir.',
    en: 'This link no longer works. The goods may have been delivered, or the link revoked.',
  });

/** The caller holds the shipment's lock, so no link can be made just as a delivery ends them. */
export async function createLink(
  tx: Tx,
  { id: shipmentId, companyId, status }: ShipmentRow,
  withCode: boolean,
): Promise<ShareLink> {
  if (!activeStatuses.includes(status))
    throw new Refusal(409, 'shipment_over', {
      tr: 'Bu taşıma bitti; artık paylaşılamaz.',
      en: 'This shipment is over and can no longer be shared.',
    });
  const link = {
    token: randomBytes(TOKEN_BYTES).toString('base64url'),
    withCode,
    createdAt: tx.now,
  };
  await tx.db
    .insertInto('shareLinks')
    .values({ shipmentId, ...link })
    .onConflict((conflict) => conflict.column('shipmentId').doUpdateSet(link))
    .execute();
  tx.changed({ companyId }, 'tracking');
  return { ...link, createdAt: tx.now.toISOString() };
}

export async function findLink(db: Db, shipmentId: string): Promise<ShareLink | null> {
  const link = await db
    .selectFrom('shareLinks')
    .selectAll()
    .where('shipmentId', '=', shipmentId)
    .executeTakeFirst();
  return link ? { ...link, createdAt: link.createdAt.toISOString() } : null;
}

export async function revokeLink(tx: Tx, { id, companyId }: ShipmentRow): Promise<void> {
  await tx.db.deleteFrom('shareLinks').where('shipmentId', '=', id).execute();
  tx.changed({ companyId }, 'tracking');
}

/** A member who leaves has seen every link, and one may show the code that replaces theirs. */
export async function revokeCompanyLinks(tx: Tx, companyId: string | null): Promise<void> {
  if (!companyId) return;
  await tx.db
    .deleteFrom('shareLinks')
    .using('shipments')
    .whereRef('shipments.id', '=', 'shareLinks.shipmentId')
    .where('shipments.companyId', '=', companyId)
    .execute();
  tx.changed({ companyId }, 'tracking');
}

export async function openLink(db: Db, token: string): Promise<SharedTrip> {
  const trip = await db
    .selectFrom('shareLinks')
    .innerJoin('shipments', 'shipments.id', 'shareLinks.shipmentId')
    .innerJoin('loads', 'loads.id', 'shipments.loadId')
    .leftJoin('handoverCodes', (join) =>
      join
        .onRef('handoverCodes.shipmentId', '=', 'shipments.id')
        .on('kind', '=', 'delivery')
        .on('withCode', '=', true),
    )
    .select(['shareLinks.shipmentId', 'shipments.status', 'plate', 'vehicleType', 'etaAt'])
    .select(['origin', 'destination', 'shipments.routePolyline', 'code as deliveryCode'])
    .where('token', '=', token)
    .where('shipments.status', 'in', activeStatuses)
    .$narrowType<{ status: SharedTrip['status'] }>()
    .executeTakeFirstOrThrow(linkEnded);
  const position = await readLivePosition(db, trip.shipmentId);
  return { ...trip, position, etaAt: position?.etaAt ?? trip.etaAt?.toISOString() ?? null };
}
