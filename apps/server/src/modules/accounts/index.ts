import { sessionRoutes, type User } from '@freight-match/core';
import type { Db } from '../../db';
import { notFound } from '../../http';
import type { Module } from '../../services';
import { createUser, findUser } from './users';

export * from './events';
export { membersOf } from './members';
export { hashPassword, passwordMatches } from './passwords';
export { findUser } from './users';

async function getUser(db: Db, id: string): Promise<User> {
  const user = await findUser(db, id);
  if (!user) throw notFound();
  return user;
}

export const accountsModule: Module = ({ db, sessions, transact }, host) => {
  host.handle(sessionRoutes.setUpRole, ({ caller, body }) =>
    transact(async (tx) => {
      await createUser(tx, caller.id, body);
      await sessions.refresh(tx, caller.id);
      return getUser(tx.db, caller.id);
    }),
  );

  host.handle(sessionRoutes.me, ({ caller }) => getUser(db, caller.id));
};
