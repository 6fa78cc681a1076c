import { MINUTE_MS, SECOND_MS } from '@freight-match/core';
import { createHmac } from 'node:crypto';
import { deriveKey } from '../keys';
import type { Limit, Limits, Services } from '../services';
import { Refusal } from './refusal';

export const CALLS_PER_USER: Limit = { max: 1200, windowMs: MINUTE_MS };
/** Counts only calls with no valid token, since thousands of phones may share one address. */
export const CALLS_PER_ADDRESS: Limit = { max: 6000, windowMs: MINUTE_MS };

interface Tally {
  key: string;
  windowMs: number;
  until: number;
  /** All the uses in this window that this process knows of. */
  count: number;
}

/** Adds uses to the counts of all processes and gives the totals, or zeros when it cannot. */
export type CountTogether = (
  uses: { key: string; count: number; windowMs: number }[],
) => Promise<{ count: number; leftMs: number }[]>;

export interface Limiter extends Limits {
  /** As `take`, but decided from memory. Other processes learn of the use at the next `share`. */
  takeNow: (key: string, limit: Limit) => Refusal | undefined;
  share: () => Promise<void>;
  forgetEnded: () => void;
}

function tooFast(retryAfterMs: number): Refusal {
  const seconds = Math.ceil(retryAfterMs / SECOND_MS);
  const minutes = Math.ceil(retryAfterMs / MINUTE_MS);
  const [tr, en] =
    minutes > 1 ? [`${minutes} dakika`, `${minutes} min`] : [`${seconds} saniye`, `${seconds} s`];
  return new Refusal(
    429,
    'too_many_requests',
    {
      tr: `Çok sık denediniz. ${tr} sonra yeniden deneyin.`,
      en: `Too many tries. Try again in ${en}.`,
    },
    { retryAfterMs },
  );
}

/** Fixed windows in memory, so that the general limit costs a position no round trip to Redis. */
export function createLimiter(
  { config, clock }: Pick<Services, 'config' | 'clock'>,
  countTogether?: CountTogether,
): Limiter {
  const nameKey = deriveKey(config.secret, 'rate limits');
  const tallies = new Map<string, Tally>();
  const unshared = new Map<Tally, number>();
  const scaled = (quota: number): number => Math.ceil(quota * config.rateLimitScale);

  function count(key: string, { windowMs }: Limit, now: number): Tally {
    let tally = tallies.get(key);
    if (!tally || tally.until <= now) {
      tally = { key, windowMs, until: now + windowMs, count: 0 };
      tallies.set(key, tally);
    }
    tally.count++;
    return tally;
  }

  const beyond = ({ max }: Limit, used: number, leftMs: number): Refusal | undefined =>
    used > scaled(max) ? tooFast(leftMs) : undefined;

  return {
    scaled,
    takeNow: (key, limit) => {
      const now = clock().getTime();
      const tally = count(key, limit, now);
      if (countTogether) unshared.set(tally, (unshared.get(tally) ?? 0) + 1);
      return beyond(limit, tally.count, tally.until - now);
    },
    take: async (name, limit) => {
      // A name may hold an email, which Redis has no need to keep.
      const key = createHmac('sha256', nameKey).update(name).digest('base64url');
      const now = clock().getTime();
      const { count: usedHere, until, windowMs } = count(key, limit, now);
      const [all] = (await countTogether?.([{ key, count: 1, windowMs }])) ?? [];
      const refusal = all?.count
        ? beyond(limit, all.count, all.leftMs)
        : beyond(limit, usedHere, until - now);
      if (refusal) throw refusal;
    },
    share: async () => {
      const batch = [...unshared];
      unshared.clear();
      if (batch.length === 0) return;
      const totals = await countTogether?.(batch.map(([tally, count]) => ({ ...tally, count })));
      const now = clock().getTime();
      for (const [index, [tally]] of batch.entries()) {
        const all = totals?.[index];
        if (!all?.count) continue;
        tally.count = all.count + (unshared.get(tally) ?? 0);
        tally.until = now + all.leftMs;
      }
    },
    forgetEnded: () => {
      const now = clock().getTime();
      for (const [key, { until }] of tallies) if (until <= now) tallies.delete(key);
    },
  };
}
