import {
  healthRoute,
  SECOND_MS,
  session as sessionReply,
  user as userReply,
  type Session,
  type User,
} from '@freight-match/core';
import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { toast } from '../ui/toast';
import { client } from '../api/client';
import { failureOf } from '../api/failure';
import { i18n } from '../i18n/language';
import { tokenStore } from '../platform/token-store';
import { connection, connectionDoubted } from './connection';
import { deviceCopy } from './device-copy';
import { saved } from './saved';
import { EVERYTHING, server } from './server';
import { session, tokenRefused } from './session';
import { endSession } from './session-tasks';
import type { Dispatch, State } from './state';

const PROBE_EVERY_MS = 3 * SECOND_MS;
const PROBE_PATIENCE_MS = 5 * SECOND_MS;
const SAVE_AFTER_MS = 300;

/** What the store does by itself, whichever screen is open. */
export const listeners = createListenerMiddleware<State, Dispatch>();
const { startListening } = listeners;

const serverAnswers = (): Promise<boolean> =>
  client.call(healthRoute, {}).then(
    () => true,
    (error: unknown) => failureOf(error).kind === 'refused',
  );

// Only this probe decides, so one failing route cannot flip the app on and off line.
startListening({
  actionCreator: connectionDoubted,
  effect: async (_, listener) => {
    const { cancelActiveListeners, dispatch } = listener;
    cancelActiveListeners();
    listener.fork(async (task) => {
      await task.delay(PROBE_PATIENCE_MS);
      dispatch(connection.actions.probed(false));
    });
    while (!(await listener.pause(serverAnswers()))) {
      dispatch(connection.actions.probed(false));
      await listener.delay(PROBE_EVERY_MS);
    }
    dispatch(connection.actions.probed(true));
  },
});

startListening({
  predicate: (_, now, before) => now.connection.online && !before.connection.online,
  effect: (_, { dispatch }) => void dispatch(server.util.invalidateTags([EVERYTHING])),
});

startListening({
  actionCreator: tokenRefused,
  effect: async ({ payload: refused }, listener) => {
    const { dispatch } = listener;
    // A password change kills the old token a moment before its reply brings the new one.
    await Promise.all(dispatch(server.util.getRunningMutationsThunk()));
    const isCurrent = refused === (await tokenStore.read().catch(() => undefined));
    if (!isCurrent || listener.getState().session.stage === 'signedOut') return;
    await dispatch(endSession());
    toast.info(i18n.t('common.sessionEnded'));
  },
});

const isAnswer = isAnyOf(server.endpoints.read.matchFulfilled, server.endpoints.act.matchFulfilled);

startListening({
  predicate: isAnswer,
  effect: ({ meta, payload }, listener) => {
    const { dispatch } = listener;
    const { response } = meta.arg.originalArgs.route;
    if (response === sessionReply) dispatch(session.actions.opened((payload as Session).user));
    else if (response === userReply && listener.getState().session.stage !== 'signedOut')
      dispatch(session.actions.opened(payload as User));
  },
});

// A copy saved by an earlier version of the app names no team.
const changedTeam = (before: User | null, now: User | null): boolean =>
  Boolean(before?.companyId && now?.companyId && before.companyId !== now.companyId);

// No answer may outlive the user, the role or the team that it was given to.
startListening({
  predicate: (_, { session: { user: now } }, { session: { user: before } }) =>
    before !== null &&
    (now?.id !== before.id || now.role !== before.role || changedTeam(before, now)),
  effect: (_, listener) => {
    const { dispatch } = listener;
    if (changedTeam(listener.getOriginalState().session.user, listener.getState().session.user))
      toast.info(i18n.t('accounts.company.changed'), {
        text: i18n.t('accounts.company.changedText'),
      });
    dispatch(saved.actions.restored({}));
    dispatch(server.util.resetApiState());
  },
});

startListening({
  predicate: (_, now, before) => now.saved !== before.saved || now.session !== before.session,
  effect: async (_, listener) => {
    listener.cancelActiveListeners();
    await listener.delay(SAVE_AFTER_MS);
    const { session: current, saved: answers } = listener.getState();
    if (current.user) await deviceCopy.write({ user: current.user, answers });
  },
});
