// How a user stops being a member of a company, and where they go next.
import type { Role } from '@freight-match/core';
import type { Sessions, Tx } from '../../services';
import type { Departure } from './events';
import { membersOf } from './members';
import { foundCompany, type Standing } from './users';

export const NO_INVITATION = { invitationCode: null, invitationExpiresAt: null };

/** Readies a locked user's company for their going, and says what other modules must know of it. */
export async function depart(tx: Tx, standing: Standing): Promise<Departure> {
  const { userId, companyId } = standing;
  if (!companyId) return { ...standing, lastMember: false };

  const members = await membersOf(tx.db, companyId);
  const lastMember = members.length === 1;
  // The founder knows the unused code, and could come back in with it.
  if (members[0] === userId)
    await tx.db
      .updateTable('companies')
      .set({ ...NO_INVITATION, ...(lastMember && { lastMemberId: userId, emptiedAt: tx.now }) })
      .where('id', '=', companyId)
      .execute();
  tx.changed({ companyId }, 'company');
  return { ...standing, lastMember };
}

/** The company that this user last left empty, with their history in it, or else a new one. */
export async function companyOfOne(tx: Tx, userId: string): Promise<string> {
  const own = await tx.db
    .updateTable('companies')
    .set({ lastMemberId: null, emptiedAt: null })
    .where('id', '=', (eb) =>
      eb
        .selectFrom('companies')
        .select('id')
        .where('lastMemberId', '=', userId)
        .orderBy('emptiedAt', (order) => order.desc().nullsLast())
        .orderBy('id', 'desc')
        .limit(1),
    )
    .returning('id')
    .executeTakeFirst();
  return own?.id ?? foundCompany(tx);
}

export async function moveUser(
  tx: Tx,
  sessions: Sessions,
  userId: string,
  to: { role: Role; companyId: string | null },
): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ ...to, joinedCompanyAt: to.companyId ? await placeInLine(tx, to.companyId) : null })
    .where('id', '=', userId)
    .execute();
  await sessions.refresh(tx, userId);
}

/** Strictly after every member, so that no clock can make a newcomer the founder. */
async function placeInLine({ db, now }: Tx, companyId: string): Promise<Date> {
  const { newest } = await db
    .selectFrom('users')
    .select((eb) => eb.fn.max('joinedCompanyAt').as('newest'))
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  return newest && newest >= now ? new Date(newest.getTime() + 1) : now;
}
