import { HOUR_MS, MINUTE_MS } from '@freight-match/core';
import { createGeo, type Geo } from '@freight-match/geo';
import type { FastifyInstance } from 'fastify';
import { fileURLToPath } from 'node:url';
import type { Logger } from 'pino';
import type { Config } from './config';
import { keepUp } from './db/embedded/upkeep';
import type { Store } from './db/open';
import { serveBrowserApp } from './http/browser-app';
import { createIdempotency } from './http/idempotency';
import { createLimiter } from './http/limits';
import { routeServer } from './http/routes';
import { createHttpServer } from './http/server';
import { createSessions } from './http/sessions';
import { createJobs, type Jobs } from './jobs';
import { createLog } from './log';
import { modules } from './modules';
import { admitSockets, createSocketServer, realtimeOver } from './realtime';
import type { Host, Module, Services } from './services';
import { createTransactions } from './transactions';

export interface AppOptions {
  config: Config;
  /** Already migrated. It stays open when the app closes. */
  store: Store;
  clock?: () => Date;
  log?: Logger;
  geo?: Geo;
  /** Registered after the product's own. */
  extraModules?: readonly Module[];
  browserAppFolder?: string;
}

export interface App {
  services: Services;
  http: FastifyInstance;
  jobs: Jobs;
  /** Gives the address that it listens on. Jobs wait for `jobs.start()`. */
  listen: () => Promise<string>;
  /** Lets requests and jobs that have begun finish. */
  close: () => Promise<void>;
}

export async function createApp({
  config,
  store: { db, engine },
  clock = () => new Date(),
  log = createLog(config.logLevel),
  geo = createGeo({
    valhallaUrl: config.valhallaUrl,
    onFallback: (err) => log.warn({ err }, 'Valhalla failed, so the route is an estimate'),
  }),
  extraModules = [],
  browserAppFolder = fileURLToPath(new URL('app', import.meta.url)),
}: AppOptions): Promise<App> {
  const base = { config, db, clock, log };
  const http = await createHttpServer(base);
  const io = createSocketServer();
  const realtime = realtimeOver(io);
  const sessions = createSessions(base, () => Promise.resolve());
  const limits = createLimiter(base);
  const idempotency = createIdempotency(base);
  const transactions = createTransactions({ ...base, realtime });
  const jobs = createJobs(log);
  const closers: Parameters<Host['onClose']>[0][] = [];

  const services: Services = {
    ...base,
    geo,
    realtime,
    sessions,
    limits,
    publicUrl: () => config.publicUrl ?? http.listeningOrigin,
    transact: idempotency.recording(transactions.transact),
  };
  const host: Host = {
    handle: routeServer(http, { sessions, limits, idempotency }),
    on: transactions.on,
    every: jobs.every,
    onSocket: admitSockets(io, sessions, base),
    onClose: (action) => closers.unshift(action),
  };

  http.get('/health', (_, reply) => reply.send({ ok: true }));
  await serveBrowserApp(http, browserAppFolder);
  for (const module of [...modules, ...extraModules]) await module(services, host);

  jobs.every('forget-idempotency-keys', HOUR_MS, idempotency.forgetOld);
  jobs.every('free-memory', MINUTE_MS, () => {
    sessions.forget('stale');
    limits.forgetEnded();
    return Promise.resolve();
  });
  if (engine) jobs.every('database-upkeep', MINUTE_MS, () => keepUp(db));

  io.attach(http.server);
  // Dropping the connection, unlike a disconnect, makes each client come back by itself.
  http.addHook('preClose', (done) => {
    io.engine.close();
    done();
  });

  return {
    services,
    http,
    jobs,
    listen: async () => {
      await http.listen({ host: config.host, port: config.port });
      return http.listeningOrigin;
    },
    close: async () => {
      await Promise.all([http.close(), jobs.stop()]);
      for (const close of closers) await close();
    },
  };
}
