import * as z from 'zod';
import { done, route } from '../api';
import { email } from '../identifiers';
import { DAY_MS } from '../time';
import { newUser, user } from './user';

export const TOKEN_LIFE_MS = 30 * DAY_MS;

const MAX_PASSWORD_LENGTH = 200;
export const newPassword = z.string().min(8).max(MAX_PASSWORD_LENGTH);
export const givenPassword = z.string().min(1).max(MAX_PASSWORD_LENGTH);

/** `user` is null until Role Setup. */
export const session = z.object({ token: z.string(), user: user.nullable() });
export type Session = z.output<typeof session>;

export const sessionRoutes = {
  signUp: route({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account',
    access: 'public',
    topics: [],
    body: z.object({ email, password: newPassword }),
    response: session,
    creates: true,
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/signin',
    summary: 'Sign in',
    access: 'public',
    topics: [],
    body: z.object({ email, password: givenPassword }),
    response: session,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/signout',
    summary: 'End this token and its sockets',
    access: 'account',
    topics: [],
    response: done,
  }),
  setUpRole: route({
    method: 'POST',
    path: '/users',
    summary: 'Finish Role Setup',
    access: 'account',
    topics: ['me'],
    body: newUser,
    response: user,
    creates: true,
  }),
  me: route({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    access: 'user',
    topics: ['me'],
    response: user,
  }),
};
