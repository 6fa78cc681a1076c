import { greatCircleKm } from '../places';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { Fix, FixRefusal } from './position';

export const CLOCK_LEEWAY_MS = 2 * MINUTE_MS;
export const SPIKE_SPEED_KMH = 200;
export const SPIKE_DISTANCE_KM = 1;
export const FIXES_TO_OVERRULE = 3;

/**
 * How far ahead to take a phone's clock to be. The offset in use stands while it roughly holds:
 * each upload spends a different time on its way, and a repeat must get the same times again.
 */
export function clockOffsetMs(skewMs: number, offsetInUseMs: number): number {
  if (Math.abs(skewMs - offsetInUseMs) <= CLOCK_LEEWAY_MS) return offsetInUseMs;
  return Math.abs(skewMs) > CLOCK_LEEWAY_MS ? skewMs : 0;
}

/** From Start trip to delivery, in epoch milliseconds. */
export interface TripTimes {
  startedAt: number;
  endedAt: number | null;
}

/** Why a fix cannot belong to a trip, whatever the trip's other fixes are. */
export function faultOf(fix: Fix, trip: TripTimes, now: number): FixRefusal | null {
  // Receivers report 0,0 before they have found a satellite.
  if (fix.lat === 0 && fix.lng === 0) return 'no_signal';
  if (fix.at > now + CLOCK_LEEWAY_MS) return 'in_future';
  if (fix.at < trip.startedAt - CLOCK_LEEWAY_MS) return 'before_trip';
  if (trip.endedAt !== null && fix.at > trip.endedAt) return 'after_trip';
  return null;
}

/** Whether one vehicle could have been at both fixes. */
export function agree(a: Fix, b: Fix): boolean {
  const km = greatCircleKm(a, b);
  return km <= SPIKE_DISTANCE_KM || km <= (SPIKE_SPEED_KMH * Math.abs(a.at - b.at)) / HOUR_MS;
}

/** What the spike filter remembers of a trip. */
export interface Belief {
  latest: Fix | null;
  /** Fixes after `latest` that disagree with it and agree with each other, oldest first. */
  doubted: Fix[];
}

export interface Screening extends Belief {
  /** None for a spike, the fix itself if it agrees, and all the doubted ones when they overrule. */
  believed: Fix[];
}

export function screenSpike({ latest, doubted }: Belief, fix: Fix): Screening {
  const isNewest = !latest || fix.at > latest.at;
  if (!latest || agree(latest, fix)) {
    return isNewest
      ? { latest: fix, doubted: [], believed: [fix] }
      : { latest, doubted, believed: [fix] };
  }
  if (!isNewest) return { latest, doubted, believed: [] };

  const witnesses = [...doubted.filter((other) => other.at !== fix.at && agree(other, fix)), fix];
  witnesses.sort((a, b) => a.at - b.at);
  return witnesses.length < FIXES_TO_OVERRULE
    ? { latest, doubted: witnesses, believed: [] }
    : { latest: witnesses.at(-1) ?? fix, doubted: [], believed: witnesses };
}

const backwards = (fix: Fix): Fix => ({ ...fix, at: -fix.at });

/**
 * The times of the spikes among fixes, oldest first, that come late or come again. Given hours, any
 * place agrees with the latest, so the way is retraced from there and screened as it was driven.
 */
export function lateSpikes(latest: Fix | null, fixes: Fix[]): Set<number> {
  const spikes = new Set<number>();
  if (!latest) return spikes;
  let belief: Belief = { latest: backwards(latest), doubted: [] };
  for (const fix of fixes.filter(({ at }) => at < latest.at).reverse()) {
    const screening = screenSpike(belief, backwards(fix));
    spikes.add(fix.at);
    for (const { at } of screening.believed) spikes.delete(-at);
    if (belief.latest && screening.believed.length > 1) spikes.add(-belief.latest.at);
    belief = screening;
  }
  // Only newer fixes can overrule the latest.
  spikes.delete(latest.at);
  return spikes;
}
