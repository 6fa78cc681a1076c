import type { Topic } from '@freight-match/core';
import { setTimeout as sleep } from 'node:timers/promises';
import { isWorthRetrying } from './db/errors';
import { roomOf } from './realtime';
import type { Host, Services, Tx } from './services';

const MAX_TRIES = 4;
const RETRY_PAUSE_MS = 20;

type Listener = (payload: never, tx: Tx) => unknown;

export interface Transactions {
  transact: Services['transact'];
  on: Host['on'];
}

export function createTransactions({
  db,
  clock,
  log,
  realtime,
}: Pick<Services, 'db' | 'clock' | 'log' | 'realtime'>): Transactions {
  const listeners = new Map<object, Listener[]>();

  async function attempt<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
    const changes = new Map<string, Topic[]>();
    const actions: (() => void)[] = [];

    const result = await db.transaction().execute((transaction) => {
      const tx: Tx = {
        db: transaction,
        now: clock(),
        emit: async (event, payload) => {
          for (const listener of listeners.get(event) ?? []) await listener(payload as never, tx);
        },
        changed: (to, ...topics) => {
          const room = roomOf(to);
          changes.set(room, [...new Set([...(changes.get(room) ?? []), ...topics])]);
        },
        afterCommit: (action) => actions.push(action),
      };
      return work(tx);
    });

    for (const [room, topics] of changes) realtime.send({ room }, 'changed', { topics });
    for (const action of actions) {
      try {
        action();
      } catch (err) {
        // The work is committed, so the caller must still hear that it succeeded.
        log.error({ err }, 'an action after commit failed');
      }
    }
    return result;
  }

  return {
    on: (event, listener) => listeners.set(event, [...(listeners.get(event) ?? []), listener]),
    transact: async (work) => {
      for (let tries = 1; ; tries++) {
        try {
          return await attempt(work);
        } catch (error) {
          if (!isWorthRetrying(error) || tries === MAX_TRIES) throw error;
          await sleep(Math.random() * RETRY_PAUSE_MS * tries);
        }
      }
    },
  };
}
