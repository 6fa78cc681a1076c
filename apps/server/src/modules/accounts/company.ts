import {
  COMPANY_CODE_ALPHABET,
  COMPANY_CODE_LENGTH,
  COMPANY_CODE_LIFE_MS,
  MAX_COMPANY_MEMBERS,
  type Company,
} from '@freight-match/core';
import { randomInt } from 'node:crypto';
import { notFound, Refusal } from '../../http';
import type { Db } from '../../db';
import type { Sessions, Tx } from '../../services';
import { companyOfOne, depart, moveUser, NO_INVITATION } from './departures';
import { memberRemoved, roleChanging } from './events';
import { membersOf, selectMembers } from './members';
import { lockUser } from './users';

interface Member {
  userId: string;
  companyId: string;
}

const notFounder = (): Refusal =>
  new Refusal(403, 'not_founder', {
    tr: 'Bunu yalnızca ekibin kurucusu yapabilir.',
    en: 'Only the founder of the team can do this.',
  });

const unknownCode = (): Refusal =>
  new Refusal(
    422,
    'invitation_unknown',
    {
      tr: 'Bu kod yanlış, kullanılmış ya da süresi dolmuş. Kurucudan yenisini isteyin.',
      en: 'This code is wrong, used or expired. Ask the founder for a new one.',
    },
    { field: 'code' },
  );

const ownCode = (): Refusal =>
  new Refusal(409, 'already_member', {
    tr: 'Bu kod zaten içinde olduğunuz ekibin.',
    en: 'This code is for the team that you are already in.',
  });

const hasColleagues = (): Refusal =>
  new Refusal(409, 'has_colleagues', {
    tr: 'Başka bir ekibe katılmadan önce ekibinizden ayrılın.',
    en: 'Leave your team before you join another.',
  });

const companyFull = (): Refusal =>
  new Refusal(409, 'company_full', {
    tr: `Bir ekipte en çok ${MAX_COMPANY_MEMBERS} kişi olabilir.`,
    en: `A team can have at most ${MAX_COMPANY_MEMBERS} members.`,
  });

const alone = (): Refusal =>
  new Refusal(409, 'no_colleagues', {
    tr: 'Ekibinizde sizden başka kimse yok.',
    en: 'There is nobody else in your team.',
  });

export async function showCompany(
  db: Db,
  now: Date,
  { userId, companyId }: Member,
): Promise<Company> {
  const members = await selectMembers(db, companyId)
    .select(['name', 'joinedCompanyAt', 'createdAt'])
    .execute();
  const { invitationCode: code, invitationExpiresAt: expiresAt } = await db
    .selectFrom('companies')
    .select(['invitationCode', 'invitationExpiresAt'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  const isShown =
    members[0]?.id === userId && code !== null && expiresAt !== null && expiresAt > now;
  return {
    members: members.map(({ id, name, joinedCompanyAt, createdAt }, at) => ({
      id,
      name,
      isFounder: at === 0,
      joinedAt: (joinedCompanyAt ?? createdAt).toISOString(),
    })),
    invitation: isShown ? { code, expiresAt: expiresAt.toISOString() } : null,
  };
}

async function lockMember(tx: Tx, userId: string): Promise<Member & { members: string[] }> {
  const { companyId } = await lockUser(tx, userId);
  if (!companyId) throw notFound();
  return { userId, companyId, members: await membersOf(tx.db, companyId) };
}

async function lockFounder(tx: Tx, userId: string): ReturnType<typeof lockMember> {
  const member = await lockMember(tx, userId);
  if (member.members[0] !== userId) throw notFounder();
  return member;
}

async function setInvitation(
  tx: Tx,
  companyId: string,
  invitation: { invitationCode: string | null; invitationExpiresAt: Date | null },
): Promise<void> {
  await tx.db.updateTable('companies').set(invitation).where('id', '=', companyId).execute();
  tx.changed({ companyId }, 'company');
}

const newCode = (): string =>
  Array.from({ length: COMPANY_CODE_LENGTH }, () =>
    COMPANY_CODE_ALPHABET.charAt(randomInt(COMPANY_CODE_ALPHABET.length)),
  ).join('');

export async function invite(tx: Tx, userId: string): Promise<Company> {
  const founder = await lockFounder(tx, userId);
  // A code admits one person and a company has one at a time, so this check bounds its size.
  if (founder.members.length >= MAX_COMPANY_MEMBERS) throw companyFull();
  await setInvitation(tx, founder.companyId, {
    invitationCode: newCode(),
    invitationExpiresAt: new Date(tx.now.getTime() + COMPANY_CODE_LIFE_MS),
  });
  return showCompany(tx.db, tx.now, founder);
}

export async function revokeInvitation(tx: Tx, userId: string): Promise<void> {
  await setInvitation(tx, (await lockFounder(tx, userId)).companyId, NO_INVITATION);
}

/** Nothing of the joiner's comes along, or a founder could take it by inviting and removing them. */
export async function join(
  tx: Tx,
  sessions: Sessions,
  userId: string,
  code: string,
): Promise<Company> {
  const joiner = await lockMember(tx, userId);
  const { id: companyId } = await tx.db
    .updateTable('companies')
    .set(NO_INVITATION)
    .where('invitationCode', '=', code)
    .where('invitationExpiresAt', '>', tx.now)
    .returning('id')
    .executeTakeFirstOrThrow(unknownCode);
  if (companyId === joiner.companyId) throw ownCode();
  if (joiner.members.length > 1) throw hasColleagues();

  await tx.emit(
    roleChanging,
    await depart(tx, { userId, role: 'cargo', companyId: joiner.companyId }),
  );
  await moveUser(tx, sessions, userId, { role: 'cargo', companyId });
  tx.changed({ companyId }, 'company');
  return showCompany(tx.db, tx.now, { userId, companyId });
}

async function release(tx: Tx, sessions: Sessions, { userId, companyId }: Member): Promise<void> {
  await depart(tx, { userId, role: 'cargo', companyId });
  await moveUser(tx, sessions, userId, {
    role: 'cargo',
    companyId: await companyOfOne(tx, userId),
  });
  await tx.emit(memberRemoved, { userId, companyId });
}

export async function leave(tx: Tx, sessions: Sessions, userId: string): Promise<void> {
  const member = await lockMember(tx, userId);
  if (member.members.length === 1) throw alone();
  await release(tx, sessions, member);
}

export async function removeMember(
  tx: Tx,
  sessions: Sessions,
  founderId: string,
  userId: string,
): Promise<void> {
  const { companyId, members } = await lockFounder(tx, founderId);
  if (userId === founderId || !members.includes(userId)) throw notFound();
  await release(tx, sessions, { userId, companyId });
}
