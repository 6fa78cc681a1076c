// What a module is given, and what it may register.
import type { Role, Route, Topic } from '@freight-match/core';
import type { Geo } from '@freight-match/geo';
import type { Transaction } from 'kysely';
import type { Logger } from 'pino';
import type { Socket } from 'socket.io';
import type { Config } from './config';
import type { Database, Db } from './db';
import type { DomainEvent } from './events';
import type { Handler, HandlerOptions } from './http/handler';

export { defineEvent, type DomainEvent } from './events';

export type Audience = { userId: string } | { companyId: string };

/** The holder of a valid token. The role is null until Role Setup. */
export interface AccountCaller {
  id: string;
  role: Role | null;
  companyId: string | null;
  sessionId: string;
}

export interface Caller extends AccountCaller {
  role: Role;
}

export interface CargoCaller extends Caller {
  role: 'cargo';
  companyId: string;
}

export interface CarrierCaller extends Caller {
  role: 'carrier';
  companyId: null;
}

/** One transaction. Inside it, make no network call and never use `services.db`. */
export interface Tx {
  db: Transaction<Database>;
  now: Date;
  /** Runs the event's listeners now, one by one. Any of them may refuse. */
  emit: <Payload>(event: DomainEvent<Payload>, payload: NoInfer<Payload>) => Promise<void>;
  /** After the commit, tells these people's apps to fetch the topics again. */
  changed: (to: Audience, ...topics: Topic[]) => void;
  afterCommit: (action: () => void) => void;
}

export interface Realtime {
  /** Reaches sockets on every process. A socket enters a module's room with `socket.join(room)`. */
  send: (to: Audience | { room: string | string[] }, event: string, payload: unknown) => void;
  /** Takes every socket out of a room. */
  emptyRoom: (room: string) => void;
}

export interface Sessions {
  /** Starts a session and gives its token. */
  open: (tx: Tx, accountId: string) => Promise<string>;
  /** Ends one session or all of a user's. Their tokens and sockets die at the commit. */
  end: (tx: Tx, which: { sessionId: string } | { userId: string }) => Promise<void>;
  /**
   * Call when a user's role or company changes. At the commit their tokens take on the change, and
   * their sockets are dropped, so that they reconnect into the rooms that are now theirs.
   */
  refresh: (tx: Tx, userId: string) => Promise<void>;
}

/** At most `max` times RATE_LIMIT_SCALE in each window. */
export interface Limit {
  max: number;
  windowMs: number;
}

export interface Limits {
  /** Counts one use of `key` across all processes, and refuses with 429 beyond the limit. */
  take: (key: string, limit: Limit) => Promise<void>;
  /** A quota that a module counts itself, times RATE_LIMIT_SCALE. */
  scaled: (quota: number) => number;
}

export interface Services {
  config: Config;
  log: Logger;
  db: Db;
  clock: () => Date;
  geo: Geo;
  realtime: Realtime;
  sessions: Sessions;
  limits: Limits;
  /** Where users reach this server, with no final slash. The browser app is under `/app/`. */
  publicUrl: () => string;
  /** After a deadlock `work` runs again, so it must have no effect outside `tx`. */
  transact: <T>(work: (tx: Tx) => Promise<T>) => Promise<T>;
}

export interface Job {
  /** Runs the job now, or once more when it is already running. */
  wake: () => void;
}

export interface Host {
  handle: <R extends Route>(route: R, handler: Handler<R>, options?: HandlerOptions) => void;
  on: <Payload>(
    event: DomainEvent<Payload>,
    listener: (payload: Payload, tx: Tx) => Promise<unknown> | undefined,
  ) => void;
  /** A job never overlaps itself in one process, but every process runs it. */
  every: (name: string, intervalMs: number, run: () => Promise<unknown>) => Job;
  /** `/ready` waits for this too. It is asked each time. */
  beforeReady: (wait: () => Promise<unknown>) => void;
  onSocket: (listener: (socket: Socket, caller: Caller) => void) => void;
  /** Runs after the last request and job, while the database is still open. */
  onClose: (action: () => Promise<unknown> | undefined) => void;
}

export type Module = (services: Services, host: Host) => void | Promise<void>;
