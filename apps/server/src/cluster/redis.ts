import { SECOND_MS } from '@freight-match/core';
import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import { once } from 'node:events';
import type { Logger } from 'pino';
import type { CountTogether } from '../http/limits';

const RETRY_MS = SECOND_MS / 2;
const COMMAND_TIMEOUT_MS = SECOND_MS;
const KEEP_ALIVE_MS = 5 * SECOND_MS;

/** What several processes share through Redis. While it is down, each carries on alone. */
export interface RedisLink {
  adapter: ReturnType<typeof createAdapter>;
  countTogether: CountTogether;
  isUp: () => boolean;
  onLost: (listener: () => void) => void;
  close: () => void;
}

/** The adapter drops the promises of these commands, so a failed one would end the process. */
function forgiving(client: Redis, ...commands: ('publish' | 'subscribe' | 'psubscribe')[]): Redis {
  for (const command of commands) {
    const send = client[command].bind(client) as (...args: unknown[]) => Promise<unknown>;
    Object.assign(client, { [command]: (...args: unknown[]) => send(...args).catch(() => 0) });
  }
  return client;
}

export async function connectRedis(url: string, log: Logger): Promise<RedisLink> {
  const options = { retryStrategy: () => RETRY_MS, keepAlive: KEEP_ALIVE_MS };
  // An event that arrives late is worse than none, since the apps have refetched by then.
  const sender = new Redis(url, {
    ...options,
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
    commandTimeout: COMMAND_TIMEOUT_MS,
  });
  const listener = new Redis(url, { ...options, maxRetriesPerRequest: null });
  const clients = [sender, listener];
  const isUp = (): boolean => clients.every(({ status }) => status === 'ready');
  const lostListeners: (() => void)[] = [];
  let isKnownLost = false;

  function lose(err?: unknown): void {
    if (isKnownLost) return;
    isKnownLost = true;
    log.error({ err }, 'Redis is lost, so apps poll and limits count per process');
    for (const notify of lostListeners) notify();
  }

  for (const client of clients)
    client
      .on('error', lose)
      .on('reconnecting', () => lose())
      .on('ready', () => {
        if (!isKnownLost || !isUp()) return;
        isKnownLost = false;
        log.info('Redis is back');
      });
  await Promise.allSettled(clients.map((client) => once(client, 'ready')));

  return {
    isUp,
    adapter: createAdapter(
      forgiving(sender, 'publish'),
      forgiving(listener, 'subscribe', 'psubscribe'),
    ),
    onLost: (notify) => lostListeners.push(notify),
    close: () => clients.forEach((client) => client.disconnect()),
    countTogether: async (uses) => {
      const batch = sender.multi();
      for (const { key, count, windowMs } of uses)
        batch
          .set(`limit:${key}`, 0, 'PX', windowMs, 'NX')
          .incrby(`limit:${key}`, count)
          .pttl(`limit:${key}`);
      const replies = (isUp() && (await batch.exec().catch(() => null))) || [];
      const numberAt = (index: number): number => Number(replies[index]?.[1] ?? 0);
      return uses.map((_, index) => ({
        count: numberAt(3 * index + 1),
        leftMs: numberAt(3 * index + 2),
      }));
    },
  };
}
