import * as z from 'zod';
import { DAY_MS, daySpan } from '../time';
import { remainder } from '../vehicles';
import { matchOf, type Demand, type Match, type Supply } from './matching';

/** Near misses are shown when fewer vehicles than this fit. */
export const FEW_MATCHES = 5;
export const MAX_NEAR_MISSES = 5;

export const NEAR_MISS_DAYS = 2;
export const NEAR_MISS_KM = 30;
export const NEAR_MISS_WEIGHT_SHARE = 0.2;

/** The one thing that keeps a post from matching, and by how many days, kg or km. */
export const shortfall = z.object({
  reason: z.enum(['later', 'earlier', 'short', 'outside', 'far']),
  by: z.number(),
});
export type Shortfall = z.output<typeof shortfall>;

export interface NearMiss extends Match {
  shortfall: Shortfall;
}

export const nearMissWeight = (weightKg: number): number => weightKg * (1 - NEAR_MISS_WEIGHT_SHARE);

const daysBetween = (from: string, to: string): number =>
  (daySpan(to).from - daySpan(from).from) / DAY_MS;

function onAnotherDay(supply: Supply, demand: Demand, today: string): NearMiss | null {
  const later = supply.date > demand.dateTo;
  const date = later ? supply.date : supply.dateTo;
  const by = later ? daysBetween(demand.dateTo, date) : daysBetween(date, demand.date);
  if (by < 1 || by > NEAR_MISS_DAYS || date < today) return null;
  const match = matchOf(supply, { ...demand, date, dateTo: date, trip: undefined });
  return match && { ...match, shortfall: { reason: later ? 'later' : 'earlier', by } };
}

function withLessWeight(supply: Supply, demand: Demand): NearMiss | null {
  const { weightKg = 0 } = demand;
  const match = matchOf(supply, { ...demand, weightKg: nearMissWeight(weightKg) });
  if (!match || match.freeKg >= weightKg) return null;
  return { ...match, shortfall: { reason: 'short', by: remainder(weightKg, match.freeKg) } };
}

function aLittleFarther(supply: Supply, demand: Demand): NearMiss | null {
  const { maxDistanceKm = Infinity } = demand;
  const match = matchOf(
    { ...supply, radiusKm: supply.radiusKm + NEAR_MISS_KM },
    { ...demand, maxDistanceKm: maxDistanceKm + NEAR_MISS_KM },
  );
  if (!match) return null;
  const outside = match.distanceKm > supply.radiusKm;
  const by = Math.ceil(match.distanceKm - (outside ? supply.radiusKm : maxDistanceKm));
  return { ...match, shortfall: { reason: outside ? 'outside' : 'far', by } };
}

/** How a post that does not match would, if one thing gave a little. */
export function nearMissOf(supply: Supply, demand: Demand, today: string): NearMiss | null {
  if (matchOf(supply, demand)) return null;
  return (
    onAnotherDay(supply, demand, today) ??
    withLessWeight(supply, demand) ??
    aLittleFarther(supply, demand)
  );
}
