// An invite's record: who may read it, and how its state moves.
import {
  inviteSteps,
  MAX_PAGE_SIZE,
  type Invite,
  type InviteStep,
  type Page,
  type PageQuery,
} from '@freight-match/core';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Database, Db } from '../../db';
import { mapPage, newestFirst, notFound } from '../../http';
import type { Caller, Tx } from '../../services';
import { findLoad } from '../loads';
import { forStrangers, providerFields, type Provider } from './supply';

type InviteRow = Selectable<Database['invites']> & Provider;

export const selectInvites = (
  db: Db,
  loadId: string,
): SelectQueryBuilder<Database, 'invites' | 'vehicles' | 'users', InviteRow> =>
  db
    .selectFrom('invites')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .innerJoin('users', 'users.id', 'carrierId')
    .selectAll('invites')
    .select(providerFields)
    .where('loadId', '=', loadId);

export const toInvite = (row: InviteRow): Invite => ({
  ...row,
  ...forStrangers(row),
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

export async function listInvites(
  db: Db,
  caller: Caller,
  loadId: string,
  query: PageQuery,
): Promise<Page<Invite>> {
  let invites = selectInvites(db, loadId);
  if (caller.role === 'carrier') invites = invites.where('carrierId', '=', caller.id);
  else if ((await findLoad(db, loadId))?.companyId !== caller.companyId) throw notFound();
  return mapPage(await newestFirst(invites, 'invites.id', query), toInvite);
}

/** Moves the invites that can take the step, and leaves the others as they are. */
export async function stepInvites(
  tx: Tx,
  step: InviteStep,
  which: Partial<Pick<InviteRow, 'loadId' | 'carrierId' | 'vehicleId'>>,
): Promise<void> {
  const { from, to } = inviteSteps[step];
  const moved = await tx.db
    .updateTable('invites')
    .set({ status: to, updatedAt: tx.now })
    .where((eb) => eb.and(which))
    .where('status', 'in', from)
    .returning(['companyId', 'carrierId'])
    .execute();
  for (const { companyId, carrierId } of moved) {
    tx.changed({ companyId }, 'invites');
    tx.changed({ userId: carrierId }, 'invites');
  }
}

export async function answerInvites(
  tx: Tx,
  caller: Caller,
  loadId: string,
  step: 'see' | 'decline',
): Promise<Page<Invite>> {
  await stepInvites(tx, step, { loadId, carrierId: caller.id });
  const page = await listInvites(tx.db, caller, loadId, { limit: MAX_PAGE_SIZE });
  if (page.items.length === 0) throw notFound();
  return page;
}
