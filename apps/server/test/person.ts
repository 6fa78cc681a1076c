import {
  createClient,
  RefusedError,
  sessionRoutes,
  type CallOptions,
  type ErrorDetail,
  type Language,
  type newUser,
  type Role,
  type Route,
  type RouteInput,
  type RouteResult,
  type User,
} from '@freight-match/core';
import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';
import type * as z from 'zod';

export const PASSWORD = 'uzun-yol-2027';

type Arguments<R extends Route> =
  object extends RouteInput<R>
    ? [input?: RouteInput<R>, options?: CallOptions]
    : [input: RouteInput<R>, options?: CallOptions];

export type Refused = ErrorDetail & { status: number };

/** Someone who calls the server over HTTP, with a token or without. */
export interface Visitor {
  call: <R extends Route>(route: R, ...rest: Arguments<R>) => Promise<RouteResult<R>>;
  /** Makes a call that must be refused, and gives the refusal with its status. */
  refused: <R extends Route>(route: R, ...rest: Arguments<R>) => Promise<Refused>;
  /** For what the typed client cannot send. A `json` value becomes the body. */
  fetch: (path: string, init?: RequestInit & { json?: unknown }) => Promise<Response>;
  /** A connected socket. It does not reconnect. */
  socket: () => Promise<Socket>;
}

export interface Person extends Visitor {
  id: string;
  token: string;
  email: string;
  password: string;
  user: User;
}

export type PersonDetails = Partial<z.input<typeof newUser>> & {
  email?: string;
  password?: string;
  /** English unless given. */
  language?: Language;
};

export function visit(url: string, token?: string, language: Language = 'en'): Visitor {
  const client = createClient({
    baseUrl: url,
    token: () => token ?? null,
    language: () => language,
  });
  const call: Visitor['call'] = (route, ...[input, options]) =>
    client.call(route, input ?? ({} as never), { timeoutMs: 60_000, ...options });

  return {
    call,
    refused: (route, ...rest) =>
      call(route, ...rest).then(
        () => Promise.reject(new Error(`${route.method} ${route.path} was not refused`)),
        (error: unknown) => {
          if (error instanceof RefusedError) return { status: error.status, ...error.detail };
          throw error;
        },
      ),
    fetch: (path, { json, headers, ...init } = {}) =>
      fetch(url + path, {
        ...(json !== undefined && { method: 'POST', body: JSON.stringify(json) }),
        ...init,
        headers: {
          'accept-language': language,
          ...(token && { authorization: `Bearer ${token}` }),
          ...(json !== undefined && { 'content-type': 'application/json' }),
          ...headers,
        },
      }),
    socket: () =>
      new Promise((resolve, reject) => {
        const socket = io(url, {
          auth: { token },
          transports: ['websocket'],
          reconnection: false,
          forceNew: true,
        });
        socket.once('connect', () => resolve(socket));
        socket.once('connect_error', (error) => {
          socket.close();
          reject(error);
        });
      }),
  };
}

/** Signs up and finishes Role Setup, as the app does. */
export async function signUpAt(
  url: string,
  role: Role,
  {
    email = `${randomUUID()}@example.com`,
    password = PASSWORD,
    language,
    ...details
  }: PersonDetails = {},
): Promise<Person> {
  const { token } = await visit(url).call(sessionRoutes.signUp, { body: { email, password } });
  const visitor = visit(url, token, language);
  const usual =
    role === 'cargo'
      ? { name: 'Ayşe Yılmaz', phone: '0532 111 22 33' }
      : { name: 'Mehmet Işık', phone: '0533 444 55 66' };
  const user = await visitor.call(sessionRoutes.setUpRole, {
    body: { role, ...usual, taxOrIdNo: '10000000146', ...details },
  });
  return { ...visitor, id: user.id, token, email, password, user };
}

/** The payload of the next such event. Ask before doing what causes it. */
export function nextEvent<Payload = unknown>(socket: Socket, event: string): Promise<Payload> {
  return new Promise((resolve) => socket.once(event, resolve));
}

/** A list that fills with the payloads of such events. */
export function collect<Payload = unknown>(socket: Socket, event: string): Payload[] {
  const payloads: Payload[] = [];
  socket.on(event, (payload: Payload) => payloads.push(payload));
  return payloads;
}
