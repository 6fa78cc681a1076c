import type { Text } from '../text';
import { epochMs, MINUTE_MS, type Moment } from '../time';

export const FRESH_FOR_MS = 2 * MINUTE_MS;
export const SILENT_AFTER_MS = 10 * MINUTE_MS;

export type Freshness = 'fresh' | 'ageing' | 'silent';

export const freshnessNames: Record<Freshness, Text> = {
  fresh: { tr: 'Canlı', en: 'Live' },
  ageing: { tr: 'Gecikmeli', en: 'Delayed' },
  silent: { tr: 'Son görülme', en: 'Last seen' },
};

export function freshnessOf(fixedAt: Moment, now: Moment): Freshness {
  const age = epochMs(now) - epochMs(fixedAt);
  if (age <= FRESH_FOR_MS) return 'fresh';
  return age <= SILENT_AFTER_MS ? 'ageing' : 'silent';
}
