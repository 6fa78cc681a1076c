import { RESET_LINK_LIFE_MS, type Session } from '@freight-match/core';
import { createHash, randomBytes } from 'node:crypto';
import type { Db } from '../../db';
import { Refusal } from '../../http';
import type { Services, Sessions, Tx } from '../../services';
import { hashPassword, passwordMatches } from './passwords';
import { findUser } from './users';

const wrongPassword = (): Refusal =>
  new Refusal(
    422,
    'wrong_password',
    { tr: 'Şu anki şifreniz bu değil.', en: 'This is not your current password.' },
    { field: 'currentPassword' },
  );

const deadLink = (): Refusal =>
  new Refusal(422, 'reset_link_dead', {
    tr: 'Bu bağlantı kullanılmış ya da süresi dolmuş. Yenisini isteyin.',
    en: 'This link has been used or has expired. Ask for a new one.',
  });

const digest = (token: string): Buffer => createHash('sha256').update(token).digest();

export async function accountIdOf(db: Db, email: string): Promise<string | undefined> {
  return (
    await db.selectFrom('accounts').select('id').where('email', '=', email).executeTakeFirst()
  )?.id;
}

/** Ends every token and reset link that the old password stood behind. */
export async function setPassword(
  tx: Tx,
  sessions: Sessions,
  accountId: string,
  passwordHash: string,
): Promise<void> {
  await tx.db.updateTable('accounts').set({ passwordHash }).where('id', '=', accountId).execute();
  await tx.db.deleteFrom('passwordResets').where('accountId', '=', accountId).execute();
  await sessions.end(tx, { userId: accountId });
}

/** `prove` names the account, or refuses. */
async function signInWithNewPassword(
  { sessions, transact }: Services,
  password: string,
  prove: (tx: Tx) => Promise<{ accountId: string }>,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return transact(async (tx) => {
    const { accountId } = await prove(tx);
    await setPassword(tx, sessions, accountId, passwordHash);
    return { token: await sessions.open(tx, accountId), user: await findUser(tx.db, accountId) };
  });
}

export async function changePassword(
  services: Services,
  accountId: string,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<Session> {
  const account = await services.db
    .selectFrom('accounts')
    .select('passwordHash')
    .where('id', '=', accountId)
    .executeTakeFirst();
  if (!account || !(await passwordMatches(account.passwordHash, currentPassword)))
    throw wrongPassword();

  // It may have been changed elsewhere during the slow check.
  return signInWithNewPassword(services, newPassword, ({ db }) =>
    db
      .selectFrom('accounts')
      .select('id as accountId')
      .where('id', '=', accountId)
      .where('passwordHash', '=', account.passwordHash)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(wrongPassword),
  );
}

/** Replaces any earlier token. Undefined when no account has this email. */
export async function issueResetToken(
  { db, clock }: Services,
  email: string,
): Promise<string | undefined> {
  const accountId = await accountIdOf(db, email);
  if (!accountId) return undefined;
  const token = randomBytes(32).toString('base64url');
  const reset = {
    tokenHash: digest(token),
    expiresAt: new Date(clock().getTime() + RESET_LINK_LIFE_MS),
  };
  await db
    .insertInto('passwordResets')
    .values({ accountId, ...reset })
    .onConflict((conflict) => conflict.column('accountId').doUpdateSet(reset))
    .execute();
  return token;
}

export function resetPassword(
  services: Services,
  { token, newPassword }: { token: string; newPassword: string },
): Promise<Session> {
  return signInWithNewPassword(services, newPassword, ({ db, now }) =>
    db
      .deleteFrom('passwordResets')
      .where('tokenHash', '=', digest(token))
      .where('expiresAt', '>', now)
      .returning('accountId')
      .executeTakeFirstOrThrow(deadLink),
  );
}
