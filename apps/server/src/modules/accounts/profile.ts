import type { Role, User, UserChanges } from '@freight-match/core';
import type { Sessions, Tx } from '../../services';
import { companyOfOne, depart, moveUser } from './departures';
import { roleChanging } from './events';
import { getUser, lockUser, type Standing } from './users';

async function changeRole(
  tx: Tx,
  sessions: Sessions,
  standing: Standing,
  role: Role,
): Promise<void> {
  const { userId } = standing;
  await tx.emit(roleChanging, await depart(tx, standing));
  const companyId = role === 'cargo' ? await companyOfOne(tx, userId) : null;
  await moveUser(tx, sessions, userId, { role, companyId });
}

export async function updateUser(
  tx: Tx,
  sessions: Sessions,
  userId: string,
  { role, ...details }: UserChanges,
): Promise<User> {
  const standing = await lockUser(tx, userId);
  if (role && role !== standing.role) await changeRole(tx, sessions, standing, role);
  if (details.companyName === '') details.companyName = null;
  if (Object.keys(details).length > 0)
    await tx.db.updateTable('users').set(details).where('id', '=', userId).execute();

  tx.changed({ userId }, 'me');
  if (standing.companyId && details.name) tx.changed({ companyId: standing.companyId }, 'company');
  return getUser(tx.db, userId);
}
