import { HOUR_MS, MINUTE_MS } from '@freight-match/core';
import { createGeo, type Geo } from '@freight-match/geo';
import type { FastifyInstance } from 'fastify';
import { fileURLToPath } from 'node:url';
import type { Logger } from 'pino';
import { connectRedis } from './cluster/redis';
import { shareSessionChanges } from './cluster/session-changes';
import type { Config } from './config';
import { keepUp } from './db/embedded/upkeep';
import type { Store } from './db/open';
import { serveBrowserApp } from './http/browser-app';
import { createIdempotency } from './http/idempotency';
import { createLimiter } from './http/limits';
import { serveMonitoring } from './http/monitoring';
import { routeServer } from './http/routes';
import { createHttpServer } from './http/server';
import { createSessions } from './http/sessions';
import { createJobs, type Jobs } from './jobs';
import { createLog } from './log';
import { modules } from './modules';
import { serveSockets } from './realtime';
import type { Host, Module, Services } from './services';
import { createTransactions } from './transactions';

const SHARE_LIMITS_MS = 250;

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
  host: Host;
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
  const redis = config.redisUrl ? await connectRedis(config.redisUrl, log) : undefined;
  const peers = config.databaseUrl ? shareSessionChanges(config.databaseUrl) : undefined;

  const http = await createHttpServer(base);
  const sessions = createSessions(base, peers?.announce);
  const sockets = serveSockets(http, sessions, base, redis);
  const limits = createLimiter(base, redis?.countTogether);
  const idempotency = createIdempotency(base);
  const transactions = createTransactions({ ...base, realtime: sockets });
  const jobs = createJobs(log);
  const readiness: Parameters<Host['beforeReady']>[0][] = [];
  const closers: Parameters<Host['onClose']>[0][] = [];

  const services: Services = {
    ...base,
    geo,
    sessions,
    limits,
    realtime: sockets,
    publicUrl: () => config.publicUrl ?? http.listeningOrigin,
    transact: idempotency.recording(transactions.transact),
  };
  const host: Host = {
    handle: routeServer(http, { sessions, limits, idempotency }),
    on: transactions.on,
    every: jobs.every,
    beforeReady: (wait) => readiness.push(wait),
    onSocket: sockets.onSocket,
    onClose: (action) => closers.unshift(action),
  };

  serveMonitoring(http, { ...base, jobs, sockets, redis, readiness });
  await serveBrowserApp(http, browserAppFolder);
  for (const module of [...modules, ...extraModules]) await module(services, host);

  jobs.every('forget-idempotency-keys', HOUR_MS, idempotency.forgetOld);
  jobs.every('free-memory', MINUTE_MS, () => {
    sessions.forget('stale');
    limits.forgetEnded();
    return Promise.resolve();
  });
  if (engine) jobs.every('database-upkeep', MINUTE_MS, () => keepUp(db));
  if (redis) jobs.every('share-limits', SHARE_LIMITS_MS, limits.share);

  return {
    services,
    host,
    http,
    jobs,
    listen: async () => {
      await peers?.listen({
        heard: sessions.apply,
        missed: () => {
          sessions.forget('all');
          sockets.dropAll();
        },
      });
      await http.listen({ host: config.host, port: config.port });
      return http.listeningOrigin;
    },
    close: async () => {
      await Promise.all([http.close(), jobs.stop()]);
      for (const close of closers) await close();
      await peers?.close();
      redis?.close();
    },
  };
}
