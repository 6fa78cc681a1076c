import { MINUTE_MS, SECOND_MS } from '@freight-match/core';
import type { Limit, Limits, Services } from '../services';
import { Refusal } from './refusal';

export const CALLS_PER_USER: Limit = { max: 1200, windowMs: MINUTE_MS };
/** Counts only calls with no valid token, since thousands of phones may share one address. */
export const CALLS_PER_ADDRESS: Limit = { max: 6000, windowMs: MINUTE_MS };

export interface Tally {
  key: string;
  /** All the uses in this window that this process knows of. */
  count: number;
  /** Those of them that the other processes have not been told of. */
  unshared: number;
  until: number;
}

/** Adds this process's uses to everyone's, and raises each tally to the total. Never fails. */
export type ShareTallies = (tallies: Tally[], now: number) => Promise<void>;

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
  shareTallies?: ShareTallies,
): Limiter {
  const tallies = new Map<string, Tally>();
  const unshared = new Set<Tally>();
  const scaled = (quota: number): number => Math.ceil(quota * config.rateLimitScale);

  function count(key: string, { windowMs }: Limit, now: number): Tally {
    let tally = tallies.get(key);
    if (!tally || tally.until <= now) {
      tally = { key, count: 0, unshared: 0, until: now + windowMs };
      tallies.set(key, tally);
    }
    tally.count++;
    tally.unshared++;
    return tally;
  }

  return {
    scaled,
    takeNow: (key, limit) => {
      const now = clock().getTime();
      const tally = count(key, limit, now);
      if (shareTallies) unshared.add(tally);
      return tally.count > scaled(limit.max) ? tooFast(tally.until - now) : undefined;
    },
    take: async (key, limit) => {
      const now = clock().getTime();
      const tally = count(key, limit, now);
      const own = { ...tally, unshared: 1 };
      await shareTallies?.([own], now);
      if (own.count > scaled(limit.max)) throw tooFast(own.until - now);
    },
    share: async () => {
      const batch = [...unshared];
      unshared.clear();
      if (batch.length > 0) await shareTallies?.(batch, clock().getTime());
    },
    forgetEnded: () => {
      const now = clock().getTime();
      for (const [key, { until }] of tallies) if (until <= now) tallies.delete(key);
    },
  };
}
