import { epochMs, type Language, type Moment, type Role } from '@freight-match/core';
import { createGeo } from '@freight-match/geo';
import { onTestFinished, TestRunner } from 'vitest';
import { createApp, type App, type AppOptions } from '../src/app';
import { readSettings, type Config } from '../src/config';
import type { Db } from '../src/db';
import { createLog } from '../src/log';
import type { Services } from '../src/services';
import { signUpAt, visit, type Person, type PersonDetails, type Visitor } from './person';
import { borrowStore, returnStore } from './stores';

/** Monday 1 March 2027, 09:00 in Istanbul. */
export const START = '2027-03-01T06:00:00.000Z';

/** It stands still until it is moved. */
export interface TestClock {
  now: () => Date;
  set: (moment: Moment) => void;
  advance: (ms: number) => void;
  /** The time `ms` from now, in ISO 8601. */
  in: (ms: number) => string;
}

export interface ServerOptions extends Pick<
  AppOptions,
  'extraModules' | 'browserAppFolder' | 'geo'
> {
  config?: Partial<Config>;
  now?: Moment;
  beforeListening?: (app: App) => void;
}

export interface TestServer {
  url: string;
  db: Db;
  clock: TestClock;
  readonly app: App;
  readonly services: Services;
  /** Every line logged so far. */
  logs: string[];
  /** Calls with no token. */
  stranger: Visitor;
  as: (token: string, language?: Language) => Visitor;
  signUp: (role: Role, details?: PersonDetails) => Promise<Person>;
  /** Jobs run only when told to, all of them or the named one. `wake()` does nothing. */
  runJobs: (name?: string) => Promise<void>;
  /** Starts afresh on the same database and port, with these settings changed. */
  restart: (config?: Partial<Config>) => Promise<void>;
  close: () => Promise<void>;
}

const open = new Set<TestServer>();
let sharedGeo: AppOptions['geo'];

function createClock(start: Moment): TestClock {
  let time = epochMs(start);
  return {
    now: () => new Date(time),
    set: (moment) => (time = epochMs(moment)),
    advance: (ms) => (time += ms),
    in: (ms) => new Date(time + ms).toISOString(),
  };
}

/**
 * The whole server on an empty database and a free port. It closes with the test that started it,
 * or with the file when `beforeAll` did.
 */
export async function startServer({
  config: given,
  now = START,
  beforeListening,
  ...options
}: ServerOptions = {}): Promise<TestServer> {
  const store = await borrowStore();
  const clock = createClock(now);
  const logs: string[] = [];
  const config: Config = {
    ...readSettings({ PORT: '0', DATABASE_URL: store.url }),
    secret: 'a secret that only the tests ever use',
    ...given,
  };
  const log = createLog(config.logLevel, {
    write: (line) => {
      logs.push(line);
      if (line.includes('"msg":"request failed"')) console.error(line);
    },
  });

  async function launch(): Promise<App> {
    const geo = config.valhallaUrl ? undefined : (sharedGeo ??= createGeo({}));
    const launched = await createApp({
      config: { ...config },
      store,
      log,
      geo,
      clock: clock.now,
      ...options,
    });
    beforeListening?.(launched);
    config.port = Number(new URL(await launched.listen()).port);
    return launched;
  }

  let app = await launch();
  const url = app.http.listeningOrigin;
  const server: TestServer = {
    url,
    db: store.db,
    clock,
    logs,
    get app() {
      return app;
    },
    get services() {
      return app.services;
    },
    stranger: visit(url),
    as: (token, language) => visit(url, token, language),
    signUp: (role, details) => signUpAt(url, role, details),
    runJobs: (name) => app.jobs.run(name),
    restart: async (changes) => {
      await app.close();
      Object.assign(config, changes);
      app = await launch();
    },
    close: async () => {
      if (!open.delete(server)) return;
      await app.close();
      returnStore(store);
    },
  };
  open.add(server);
  if (TestRunner.getCurrentTest()) onTestFinished(server.close);
  return server;
}

export async function closeServers(): Promise<void> {
  for (const server of open) await server.close();
}
