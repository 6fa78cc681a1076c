import type { Session } from '@freight-match/core';
import { newId } from '../../db';
import { Refusal } from '../../http';
import type { Services } from '../../services';
import { findUser, hashPassword, passwordMatches } from '../accounts';

interface Credentials {
  email: string;
  password: string;
}

const emailTaken = (): Refusal =>
  new Refusal(
    409,
    'email_taken',
    {
      tr: 'Bu e-postayla bir hesap var. Giriş yapın.',
      en: 'An account with this email exists. Sign in instead.',
    },
    { field: 'email' },
  );

const wrongCredentials = (): Refusal =>
  new Refusal(401, 'wrong_credentials', {
    tr: 'E-posta ya da şifre yanlış.',
    en: 'The email or the password is wrong.',
  });

export async function signUp(
  { sessions, transact }: Services,
  { email, password }: Credentials,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return transact(async (tx) => {
    const account = await tx.db
      .insertInto('accounts')
      .values({ id: newId(), email, passwordHash, createdAt: tx.now })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!account) throw emailTaken();
    return { token: await sessions.open(tx, account.id), user: null };
  });
}

export async function signIn(
  { db, sessions, transact }: Services,
  { email, password }: Credentials,
): Promise<Session> {
  const account = await db
    .selectFrom('accounts')
    .leftJoin('users', 'users.id', 'accounts.id')
    .select(['accounts.id', 'passwordHash'])
    .where('email', '=', email)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  const matches = await passwordMatches(account?.passwordHash, password);
  if (!account || !matches) throw wrongCredentials();

  return transact(async (tx) => {
    // A change of password during the slow check must not leave this session standing.
    await tx.db
      .selectFrom('accounts')
      .select('id')
      .where('id', '=', account.id)
      .where('passwordHash', '=', account.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(wrongCredentials);
    return { token: await sessions.open(tx, account.id), user: await findUser(tx.db, account.id) };
  });
}
