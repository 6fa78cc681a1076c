import { PURGE_AFTER_MS, type User } from '@freight-match/core';
import type { Services, Sessions, Tx } from '../../services';
import { depart } from './departures';
import { accountClosed, accountPurged } from './events';
import { getUser, lockUser } from './users';

export async function closeAccount(
  tx: Tx,
  sessions: Sessions,
  userId: string,
): Promise<User & { deletionRequestedAt: string }> {
  const departure = await depart(tx, await lockUser(tx, userId));
  const user = await getUser(tx.db, userId);
  await tx.emit(accountClosed, departure);
  await tx.db
    .updateTable('users')
    .set({ deletionRequestedAt: tx.now, pushToken: null })
    .where('id', '=', userId)
    .execute();
  // The email and password go now, so that the address can open a new account.
  await tx.db.deleteFrom('accounts').where('id', '=', userId).execute();
  await sessions.end(tx, { userId });
  return { ...user, deletionRequestedAt: tx.now.toISOString() };
}

/** The row stays, blank, because the other party's history points to it. */
async function purge(tx: Tx, userId: string): Promise<void> {
  const user = await tx.db
    .updateTable('users')
    .set({
      name: '',
      phone: '',
      taxOrIdNo: '',
      companyName: null,
      mutedNotifications: [],
      purgedAt: tx.now,
    })
    .where('id', '=', userId)
    .where('purgedAt', 'is', null)
    .returning(['role', 'companyId'])
    .executeTakeFirst();
  if (!user) return;

  await tx.emit(accountPurged, { userId, ...user, lastMember: false });
  const emptied = await tx.db
    .selectFrom('companies')
    .select('id')
    .where('lastMemberId', '=', userId)
    .execute();
  for (const { id: companyId } of emptied)
    await tx.emit(accountPurged, { userId, role: 'cargo', companyId, lastMember: true });
}

export async function purgeDue({ db, clock, log, transact }: Services): Promise<void> {
  const due = await db
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', '<=', new Date(clock().getTime() - PURGE_AFTER_MS))
    .where('purgedAt', 'is', null)
    .execute();
  // One that fails is tried again at the next run, and does not hold up the others.
  for (const { id } of due)
    await transact((tx) => purge(tx, id)).catch((err: unknown) =>
      log.error({ err, userId: id }, 'An account could not be purged'),
    );
}
