// An invite's record: who may read it, and how its state moves.
import {
  inviteSteps,
  MAX_PAGE_SIZE,
  misfits,
  type Invite,
  type InviteStep,
  type Page,
  type PageQuery,
} from '@freight-match/core';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database, Db } from '../../db';
import { mapPage, newestFirst, notFound } from '../../http';
import type { Caller, Tx } from '../../services';
import { findLoad } from '../loads';
import { holdsColumn, toHolds } from '../vehicles';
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

type WhichInvites = Partial<
  Pick<InviteRow, 'loadId' | 'carrierId' | 'vehicleId' | 'availabilityId'>
>;

/** Moves the invites that can take the step, and leaves the others as they are. */
export async function stepInvites(
  tx: Tx,
  step: InviteStep,
  which: WhichInvites | Pick<InviteRow, 'id'>,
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

/** An owner should not wait for a vehicle that was booked or edited so that it cannot offer. */
export async function expireUnfitInvites(tx: Tx, which: WhichInvites): Promise<void> {
  const unanswered = await tx.db
    .selectFrom('invites')
    .innerJoin('loads', 'loads.id', 'loadId')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .select(['invites.id', 'type', 'body', 'capacityKg', 'vehicles.volumeM3 as capacityM3'])
    .select(['loadType', 'weightKg', 'loads.volumeM3', 'vehicleType', 'bodies'])
    .select(['pickupTo', 'durationMin', holdsColumn('vehicles.id')])
    .where((eb) => eb.and(which))
    // Written out, so that the planner can use the partial index that states the same.
    .where(sql<boolean>`invites.status in ('sent', 'seen')`)
    // Two acceptances may each want the other's invites, and must not wait for one another.
    .forNoKeyUpdate('invites')
    .skipLocked()
    .execute();
  for (const { id, type, body, capacityKg, capacityM3, holds, ...load } of unanswered) {
    const vehicle = { type, body, capacityKg, volumeM3: capacityM3, holds: toHolds(holds, tx.now) };
    if (misfits(vehicle, load).length > 0) await stepInvites(tx, 'expire', { id });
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
