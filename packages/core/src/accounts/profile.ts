import * as z from 'zod';
import { done, freeText, route } from '../api';
import { email } from '../identifiers';
import { DAY_MS, HOUR_MS } from '../time';
import { givenPassword, newPassword, session } from './session';
import { newUser, notificationGroup, role, user } from './user';

export const RESET_LINK_LIFE_MS = HOUR_MS;

/** The promise made to users. */
export const ERASED_WITHIN_DAYS = 30;

/** Two days short of the promise, so that a server that was down can still keep it. */
export const PURGE_AFTER_MS = (ERASED_WITHIN_DAYS - 2) * DAY_MS;

export const userDetails = newUser.omit({ role: true });

export const userChanges = userDetails
  .extend({
    role,
    pushToken: freeText(500).nullable(),
    mutedNotifications: z
      .array(notificationGroup)
      .max(20)
      .transform((groups) => [...new Set(groups)]),
  })
  .partial();
export type UserChanges = z.output<typeof userChanges>;

export const profileRoutes = {
  update: route({
    method: 'PATCH',
    path: '/me',
    summary: 'Change details or settings. A change of role is refused during an active shipment',
    access: 'user',
    topics: ['me', 'company'],
    body: userChanges,
    response: user,
  }),
  requestDeletion: route({
    method: 'POST',
    path: '/me/deletion',
    summary: 'Close the account now and have it erased. Refused while goods are aboard',
    access: 'user',
    topics: [],
    response: user.extend({ deletionRequestedAt: z.string() }),
  }),
};

/** The path, inside the app, of the screen that a reset link opens. */
export const RESET_PASSWORD_PATH = 'reset-password';

export const passwordRoutes = {
  change: route({
    method: 'POST',
    path: '/me/password',
    summary: 'Change the password. Every token dies, and the reply has a new one',
    access: 'user',
    topics: [],
    body: z.object({ currentPassword: givenPassword, newPassword }),
    response: session,
  }),
  requestReset: route({
    method: 'POST',
    path: '/auth/password-reset',
    summary: 'Mail a reset link. The answer is the same whether or not the account exists',
    access: 'public',
    topics: [],
    body: z.object({ email }),
    response: done,
  }),
  reset: route({
    method: 'POST',
    path: '/auth/password-reset/confirm',
    summary: 'Set a new password with the token of a reset link, and sign in',
    access: 'public',
    topics: [],
    body: z.object({ token: z.string().min(1).max(200), newPassword }),
    response: session,
  }),
};
