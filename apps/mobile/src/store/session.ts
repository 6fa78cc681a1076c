import type { User } from '@freight-match/core';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createContext, use } from 'react';

export type SessionState =
  | { stage: 'starting' | 'unreachable' | 'signedOut' | 'roleSetup'; user: null }
  | { stage: 'signedIn'; user: User };

/** The server no longer accepts this token. */
export const tokenRefused = createAction<string | null>('session/tokenRefused');

export const session = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ stage: 'starting', user: null }),
  reducers: {
    starting: () => ({ stage: 'starting' as const, user: null }),
    unreachable: () => ({ stage: 'unreachable' as const, user: null }),
    ended: () => ({ stage: 'signedOut' as const, user: null }),
    opened: (_, { payload: user }: PayloadAction<User | null>) =>
      user ? { stage: 'signedIn' as const, user } : { stage: 'roleSetup' as const, user },
  },
});

// A context and not a selector, so that signed-in screens unmount before they can see no user.
export const UserContext = createContext<User | null>(null);

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser was called outside the signed-in screens.');
  return user;
}
