import type { Topic } from '@freight-match/core';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database, Db } from '../../db';
import { notFound } from '../../http';
import type { Caller, Tx } from '../../services';

export type ShipmentRow = Selectable<Database['shipments']>;

/** Who may see a shipment: its carrier, and the members of its company. HTTP and sockets ask here. */
export function isPartyTo(caller: Caller): RawBuilder<boolean> {
  return caller.role === 'carrier'
    ? sql`shipments.carrier_id = ${caller.id}`
    : sql`shipments.company_id = ${caller.companyId}`;
}

/** A cancellation makes its parties strangers again. */
export const isStanding = sql<boolean>`shipments.status <> 'cancelled'`;

const ownShipment = (
  db: Db,
  caller: Caller,
  id: string,
): SelectQueryBuilder<Database, 'shipments', ShipmentRow> =>
  db.selectFrom('shipments').selectAll().where('id', '=', id).where(isPartyTo(caller));

/** Undefined when it is absent or the caller is no party to it. */
export const findShipment = (
  db: Db,
  caller: Caller,
  id: string,
): Promise<ShipmentRow | undefined> => ownShipment(db, caller, id).executeTakeFirst();

export const lockShipment = (tx: Tx, caller: Caller, id: string): Promise<ShipmentRow> =>
  ownShipment(tx.db, caller, id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound);

export function tellParties(
  tx: Tx,
  { companyId, carrierId }: Pick<ShipmentRow, 'companyId' | 'carrierId'>,
  ...topics: Topic[]
): void {
  tx.changed({ companyId }, ...topics);
  tx.changed({ userId: carrierId }, ...topics);
}
