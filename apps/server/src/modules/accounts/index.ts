import {
  companyRoutes,
  HOUR_MS,
  MINUTE_MS,
  passwordRoutes,
  profileRoutes,
  sessionRoutes,
} from '@freight-match/core';
import type { Host, Limit, Module, Services } from '../../services';
import { invite, join, leave, removeMember, revokeInvitation, showCompany } from './company';
import { closeAccount, purgeDue } from './deletion';
import { changePassword, resetPassword } from './password-changes';
import { updateUser } from './profile';
import { createResetMail } from './reset-mail';
import { createUser, getUser } from './users';

export * from './events';
export { membersOf } from './members';
export { accountIdOf, setPassword } from './password-changes';
export { hashPassword, passwordMatches } from './passwords';
export { findUser } from './users';

const GUESSES_PER_USER: Limit = { max: 10, windowMs: 10 * MINUTE_MS };
const RESETS_PER_ADDRESS: Limit = { max: 60, windowMs: 10 * MINUTE_MS };
const MAILS_PER_EMAIL: Limit = { max: 3, windowMs: HOUR_MS };

const done = () => ({ ok: true as const });

function serveProfile({ db, sessions, transact }: Services, host: Host): void {
  host.handle(sessionRoutes.setUpRole, ({ caller, body }) =>
    transact(async (tx) => {
      await createUser(tx, caller.id, body);
      await sessions.refresh(tx, caller.id);
      return getUser(tx.db, caller.id);
    }),
  );
  host.handle(sessionRoutes.me, ({ caller }) => getUser(db, caller.id));
  host.handle(profileRoutes.update, ({ caller, body }) =>
    transact((tx) => updateUser(tx, sessions, caller.id, body)),
  );
  host.handle(profileRoutes.requestDeletion, ({ caller }) =>
    transact((tx) => closeAccount(tx, sessions, caller.id)),
  );
}

function servePasswords(services: Services, host: Host): void {
  const mail = createResetMail(services);
  host.onClose(mail.finishSending);
  host.handle(
    passwordRoutes.change,
    ({ caller, body }) => changePassword(services, caller.id, body),
    { limit: GUESSES_PER_USER },
  );
  host.handle(
    passwordRoutes.requestReset,
    async ({ body, language }) => {
      await services.limits.take(`reset mail ${body.email}`, MAILS_PER_EMAIL);
      mail.send(body.email, language);
      return done();
    },
    { limit: RESETS_PER_ADDRESS },
  );
  host.handle(passwordRoutes.reset, ({ body }) => resetPassword(services, body), {
    limit: RESETS_PER_ADDRESS,
  });
}

function serveCompany({ db, clock, sessions, transact }: Services, host: Host): void {
  host.handle(companyRoutes.get, ({ caller }) =>
    showCompany(db, clock(), { userId: caller.id, companyId: caller.companyId }),
  );
  host.handle(companyRoutes.invite, ({ caller }) => transact((tx) => invite(tx, caller.id)));
  host.handle(companyRoutes.revokeInvitation, ({ caller }) =>
    transact((tx) => revokeInvitation(tx, caller.id)).then(done),
  );
  host.handle(
    companyRoutes.join,
    ({ caller, body }) => transact((tx) => join(tx, sessions, caller.id, body.code)),
    { limit: GUESSES_PER_USER },
  );
  host.handle(companyRoutes.leave, ({ caller }) =>
    transact((tx) => leave(tx, sessions, caller.id)).then(done),
  );
  host.handle(companyRoutes.removeMember, ({ caller, params }) =>
    transact((tx) => removeMember(tx, sessions, caller.id, params.id)).then(done),
  );
}

export const accountsModule: Module = (services, host) => {
  serveProfile(services, host);
  servePasswords(services, host);
  serveCompany(services, host);
  host.every('purge-accounts', HOUR_MS, () => purgeDue(services));
};
