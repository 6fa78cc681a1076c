import { HOUR_MS, MINUTE_MS, sessionRoutes } from '@freight-match/core';
import type { Limit, Module } from '../../services';
import { signIn, signUp } from './credentials';

// Thousands of phones share one address on a mobile network.
const SIGN_UPS_PER_ADDRESS: Limit = { max: 300, windowMs: 10 * MINUTE_MS };
const SIGN_INS_PER_ADDRESS: Limit = { max: 600, windowMs: 10 * MINUTE_MS };
// The tight limit includes the address, so that a stranger cannot cheaply lock the owner out.
const GUESSES_PER_ADDRESS: Limit = { max: 10, windowMs: 10 * MINUTE_MS };
const GUESSES_PER_EMAIL: Limit = { max: 100, windowMs: HOUR_MS };

export const sessionsModule: Module = (services, host) => {
  const { db, clock, limits, sessions, transact } = services;

  host.handle(sessionRoutes.signUp, ({ body }) => signUp(services, body), {
    limit: SIGN_UPS_PER_ADDRESS,
  });

  host.handle(
    sessionRoutes.signIn,
    async ({ body, address }) => {
      await limits.take(`sign-in ${body.email} ${address}`, GUESSES_PER_ADDRESS);
      await limits.take(`sign-in ${body.email}`, GUESSES_PER_EMAIL);
      return signIn(services, body);
    },
    { limit: SIGN_INS_PER_ADDRESS },
  );

  host.handle(sessionRoutes.signOut, async ({ caller: { sessionId } }) => {
    await transact((tx) => sessions.end(tx, { sessionId }));
    return { ok: true as const };
  });

  host.every('forget-expired-sessions', HOUR_MS, () =>
    db.deleteFrom('sessions').where('expiresAt', '<=', clock()).execute(),
  );
};
