import type { newUser, Role, User } from '@freight-match/core';
import type * as z from 'zod';
import { newId, type Db } from '../../db';
import { notFound, Refusal } from '../../http';
import type { Tx } from '../../services';

/** Null until Role Setup. */
export async function findUser(db: Db, id: string): Promise<User | null> {
  const row = await db
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'users.id')
    .selectAll('users')
    .select('accounts.email')
    .where('users.id', '=', id)
    .executeTakeFirst();
  return row ? { ...row, createdAt: row.createdAt.toISOString() } : null;
}

export async function getUser(db: Db, id: string): Promise<User> {
  const user = await findUser(db, id);
  if (!user) throw notFound();
  return user;
}

/** Where a user stands. Unlike a caller's, it cannot change before the transaction ends. */
export interface Standing {
  userId: string;
  role: Role;
  companyId: string | null;
}

export async function lockUser({ db }: Tx, id: string): Promise<Standing> {
  const standing = await db
    .selectFrom('users')
    .select(['id as userId', 'role', 'companyId'])
    .where('id', '=', id)
    .where('deletionRequestedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  await db
    .selectFrom('companies')
    .select('id')
    .where('id', '=', standing.companyId)
    .forNoKeyUpdate()
    .execute();
  return standing;
}

export async function foundCompany({ db, now }: Tx): Promise<string> {
  const id = newId();
  await db.insertInto('companies').values({ id, createdAt: now }).execute();
  return id;
}

export async function createUser(
  tx: Tx,
  id: string,
  details: z.output<typeof newUser>,
): Promise<void> {
  const companyId = details.role === 'cargo' ? await foundCompany(tx) : null;
  const created = await tx.db
    .insertInto('users')
    .values({
      ...details,
      id,
      companyName: details.companyName || null,
      companyId,
      joinedCompanyAt: companyId ? tx.now : null,
      createdAt: tx.now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created)
    throw new Refusal(409, 'role_already_set', {
      tr: 'Bu hesabın rolü zaten seçilmiş.',
      en: 'This account already has a role.',
    });
}
