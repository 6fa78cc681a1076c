// Everything is shown, filtered and expired in Europe/Istanbul, whatever the device's zone.
import dayjs from 'dayjs';
import 'dayjs/locale/tr.js';
import relativeTime from 'dayjs/plugin/relativeTime.js';
import utc from 'dayjs/plugin/utc.js';
import type { Language } from './text';

dayjs.extend(utc);
dayjs.extend(relativeTime);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Türkiye has kept UTC+3 all year since 2016, and a fixed offset needs no Intl on the phone.
const ISTANBUL_OFFSET = '+03:00';
const ISTANBUL_OFFSET_MS = 3 * HOUR_MS;

/** A date, epoch milliseconds or ISO 8601 text. */
export type Moment = Date | number | string;

/** From `from` up to but not including `until`, in epoch milliseconds. */
export interface Span {
  from: number;
  until: number;
}

export const epochMs = (moment: Moment): number => new Date(moment).getTime();

export const overlaps = (a: Span, b: Span): boolean => a.from < b.until && b.from < a.until;

/** Writes a moment as a clock in Istanbul shows it, with a dayjs pattern. */
export function formatInIstanbul(moment: Moment, pattern: string, language?: Language): string {
  return dayjs
    .utc(epochMs(moment) + ISTANBUL_OFFSET_MS)
    .locale(language ?? 'en')
    .format(pattern);
}

/** The `YYYY-MM-DD` day on which a moment falls. */
export const dayOf = (moment: Moment): string => formatInIstanbul(moment, 'YYYY-MM-DD');

/** The moment at which clocks in Istanbul show `HH:mm` on that day. */
export function istanbulTime(day: string, time = '00:00'): Date {
  return new Date(`${day}T${time}:00${ISTANBUL_OFFSET}`);
}

export function daySpan(day: string): Span {
  const from = istanbulTime(day).getTime();
  return { from, until: from + DAY_MS };
}

export const addDays = (day: string, days: number): string =>
  dayOf(daySpan(day).from + days * DAY_MS);

/** "7 Oca Per 14:30" */
export const formatMoment = (moment: Moment, language: Language): string =>
  formatInIstanbul(moment, 'D MMM ddd HH:mm', language);

/** "7 Oca Per" */
export const formatDay = (day: string, language: Language): string =>
  formatInIstanbul(istanbulTime(day), 'D MMM ddd', language);

export const formatClock = (moment: Moment): string => formatInIstanbul(moment, 'HH:mm');

/** "7 Oca Per 08:00–17:00", naming the second day only when it differs. */
export function formatWindow(from: Moment, to: Moment, language: Language): string {
  const end =
    dayOf(from) === dayOf(to) ? `–${formatClock(to)}` : ` – ${formatMoment(to, language)}`;
  return formatMoment(from, language) + end;
}

/** "5 dakika önce", or "2 saat sonra" for a moment still to come. */
export const formatAgo = (moment: Moment, now: Moment, language: Language): string =>
  dayjs(moment).locale(language).from(now);
