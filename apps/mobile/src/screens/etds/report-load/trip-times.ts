import { epochMs, MINUTE_MS, type Moment } from '@freight-match/core';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
/** Time to fill the form and be answered, since the report is due before the start. */
const LEAD_MS = 10 * MINUTE_MS;

/** ISO 8601 text, or empty where nothing is chosen. */
export interface TripTimes {
  startsAt: string;
  endsAt: string;
}

export const later = (moment: Moment, ms: number): string =>
  new Date(epochMs(moment) + ms).toISOString();

/** The first quarter hour that a report made now can precede. */
export const soonAfter = (now: number): string =>
  new Date(Math.ceil((now + LEAD_MS) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS).toISOString();

/** NaN until both times are chosen. */
export const lengthOf = ({ startsAt, endsAt }: TripTimes): number =>
  epochMs(endsAt) - epochMs(startsAt);

/** A trip whose start moves keeps its length. */
export function startingAt(times: TripTimes, startsAt: string): TripTimes {
  const length = lengthOf(times);
  return { startsAt, endsAt: startsAt && length > 0 ? later(startsAt, length) : times.endsAt };
}
