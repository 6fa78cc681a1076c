import { DAY_MS } from '@freight-match/core';
import { AsyncLocalStorage } from 'node:async_hooks';
import { createHmac } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Db } from '../db';
import { deriveKey, seal, unseal } from '../keys';
import type { Services } from '../services';
import { Refusal } from './refusal';

const KEY_LIFE_MS = DAY_MS;
const REPLY_WAIT_MS = 50;
const REPLY_WAITS = 40;

export interface Attempt {
  /** Who sent which key to which address. */
  key: string;
  /** All that was sent with it. */
  input: string | Buffer;
  run: () => unknown;
  /** The reply for a result. Throws when the value is not a result of this route. */
  serialize: (result: unknown) => string;
}

interface Claim extends Pick<Attempt, 'serialize'> {
  id: Buffer;
  fingerprint: Buffer;
  state: 'open' | 'committed' | 'answered';
}

export interface Idempotency {
  /** Gives the reply of the first attempt with this key, running it only if this is the first. */
  once: (attempt: Attempt) => Promise<string>;
  /** Makes the first transaction of such an attempt record its key, so both commit or neither. */
  recording: (transact: Services['transact']) => Services['transact'];
  forgetOld: () => Promise<unknown>;
}

const keyReused = (): Refusal =>
  new Refusal(422, 'idempotency_key_reused', {
    tr: 'Bu istek daha önce başka bilgilerle kaydedildi. Listenizi yenileyin.',
    en: 'This request was already saved with other details. Refresh your list.',
  });

const alreadyDone = (): Refusal =>
  new Refusal(409, 'already_done', {
    tr: 'Bu işlem zaten yapıldı. Listenizi yenileyin.',
    en: 'This has already been done. Refresh your list.',
  });

export function createIdempotency({
  config,
  db,
  clock,
}: Pick<Services, 'config' | 'db' | 'clock'>): Idempotency {
  const nameKey = deriveKey(config.secret, 'idempotency names');
  const replyKey = deriveKey(config.secret, 'idempotency replies');
  const digest = (data: string | Buffer): Buffer =>
    createHmac('sha256', nameKey).update(data).digest();
  const claims = new AsyncLocalStorage<Claim>();
  let running = 0;

  async function earlierReply({ id, fingerprint }: Claim): Promise<string | null> {
    for (let waits = 0; waits < REPLY_WAITS; waits++) {
      const row = await db
        .selectFrom('idempotencyKeys')
        .select(['fingerprint', 'reply'])
        .where('id', '=', id)
        .executeTakeFirst();
      if (!row) return null;
      if (!row.fingerprint.equals(fingerprint)) throw keyReused();
      if (row.reply) return unseal(replyKey, row.reply);
      await sleep(REPLY_WAIT_MS);
    }
    // Its process died between the commit and the reply.
    throw alreadyDone();
  }

  async function storeReply(on: Db, { id }: Claim, reply: string): Promise<void> {
    await on
      .updateTable('idempotencyKeys')
      .set({ reply: seal(replyKey, reply) })
      .where('id', '=', id)
      .execute();
  }

  /** A twin that is still running holds this insert until it commits or rolls back. */
  async function record(on: Db, { id, fingerprint }: Claim): Promise<void> {
    await on
      .insertInto('idempotencyKeys')
      .values({ id, fingerprint, createdAt: clock() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(alreadyDone);
  }

  function replyIn(claim: Claim, result: unknown): string | null {
    try {
      return claim.serialize(result);
    } catch {
      return null;
    }
  }

  async function runClaimed(claim: Claim, run: () => unknown): Promise<string> {
    running++;
    try {
      const reply = claim.serialize(await claims.run(claim, run));
      if (claim.state === 'committed') await storeReply(db, claim, reply);
      return reply;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (claim.state !== 'open')
        await db.deleteFrom('idempotencyKeys').where('id', '=', claim.id).execute();
      // The refusal may only mean that a twin got there first.
      const twins = await earlierReply(claim);
      if (twins === null) throw error;
      return twins;
    } finally {
      claim.state = 'answered';
      // While enabled, the storage taxes every promise in the process.
      if (--running === 0) claims.disable();
    }
  }

  return {
    once: async ({ key, input, run, serialize }) => {
      const claim: Claim = {
        id: digest(key),
        fingerprint: digest(input),
        serialize,
        state: 'open',
      };
      return (await earlierReply(claim)) ?? runClaimed(claim, run);
    },
    recording: (transact) => (work) => {
      const claim = claims.getStore();
      if (claim?.state !== 'open') return transact(work);
      return transact(async (tx) => {
        let reply: string | null = null;
        tx.afterCommit(() => (claim.state = reply === null ? 'committed' : 'answered'));
        await record(tx.db, claim);
        const result = await work(tx);
        reply = replyIn(claim, result);
        if (reply !== null) await storeReply(tx.db, claim, reply);
        return result;
      });
    },
    forgetOld: () =>
      db
        .deleteFrom('idempotencyKeys')
        .where('createdAt', '<', new Date(clock().getTime() - KEY_LIFE_MS))
        .execute(),
  };
}
