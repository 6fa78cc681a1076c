import { SECOND_MS } from '@freight-match/core';
import type { App } from './app';
import { OperatorError, readSettings, type Config } from './config';
import { openForService, type Store } from './db/open';
import { loadSecret } from './secret';

const DRAIN_LIMIT_MS = 20 * SECOND_MS;

/** Opens the configured database, up to date, for as long as `work` takes. */
export async function withStore<T>(work: (store: Store, config: Config) => Promise<T>): Promise<T> {
  const settings = readSettings();
  const store = await openForService(settings);
  try {
    return await work(store, { ...settings, secret: await loadSecret(settings) });
  } finally {
    await store.close();
  }
}

/** Settles at Ctrl-C or SIGTERM. Whatever is still running 20 s later is cut off. */
export function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    // Not `once`: npm passes on a Ctrl-C that the terminal has already delivered.
    for (const signal of ['SIGINT', 'SIGTERM'])
      process.on(signal, () => {
        setTimeout(() => process.exit(1), DRAIN_LIMIT_MS).unref();
        resolve();
      });
  });
}

/** Listens, runs the jobs, and drains at the stop signal. */
export async function serveUntilStopped(
  app: App,
  onListening: (url: string) => void | Promise<void>,
): Promise<void> {
  const stopped = stopSignal();
  try {
    const url = await app.listen().catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(`Cannot listen (${error.message}). Check HOST and PORT.`);
    });
    app.jobs.start();
    await onListening(url);
    await stopped;
  } finally {
    await app.close();
  }
}
