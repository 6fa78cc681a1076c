import { SECOND_MS, sessionRoutes } from '@freight-match/core';
import { client } from '../api/client';
import { failureOf } from '../api/failure';
import { drafts } from '../platform/drafts';
import { tokenStore } from '../platform/token-store';
import { deviceCopy } from './device-copy';
import { saved } from './saved';
import { session } from './session';
import type { Task } from './state';

const SIGN_OUT_TIMEOUT_MS = 3 * SECOND_MS;

/** Forgets the user on this device. */
export const endSession = (): Task => async (dispatch) => {
  // First, because location sharing stops when it finds the screens gone and no token.
  await tokenStore.clear().catch(() => undefined);
  dispatch(session.actions.ended());
  await Promise.all([deviceCopy.clear(), drafts.clear()]);
};

/** Works offline too: the token is then erased here and left to expire on the server. */
export const signOut = (): Task => async (dispatch) => {
  await client
    .call(sessionRoutes.signOut, {}, { timeoutMs: SIGN_OUT_TIMEOUT_MS })
    .catch(() => null);
  await dispatch(endSession());
};

/** Opens the app for whoever last used it, without waiting for the server if it knows them. */
export const resumeSession = (): Task => async (dispatch) => {
  dispatch(session.actions.starting());
  try {
    if (!(await tokenStore.read())) return await dispatch(endSession());
    const copy = await deviceCopy.read();
    if (copy) dispatch(saved.actions.restored(copy.answers));
    dispatch(session.actions.opened(copy?.user ?? (await client.call(sessionRoutes.me, {}))));
  } catch (error) {
    const { status } = failureOf(error);
    if (status === 401) await dispatch(endSession());
    else if (status === 403) dispatch(session.actions.opened(null));
    else dispatch(session.actions.unreachable());
  }
};
