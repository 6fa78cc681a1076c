import * as z from 'zod';
import { id, timestamp } from '../api';
import { point, type Point } from '../places';

export const MAX_FIXES_PER_UPLOAD = 500;
const MAX_SPEED_KMH = 400;

/** Where a phone was at one moment, with `at` in epoch milliseconds. */
export interface Fix extends Point {
  speedKmh: number | null;
  heading: number | null;
  at: number;
}

/** A reading that a phone may lack or garble, which is no reason to lose the fix. */
const reading = (most: number) => z.number().min(0).max(most).nullish().catch(null);

// Any year passes here, since a phone's wrong clock is corrected before a time is judged.
const phoneTime = z.iso.datetime({ offset: true });

const sentPosition = point.extend({
  shipmentId: id,
  speedKmh: reading(MAX_SPEED_KMH),
  heading: reading(360),
  at: phoneTime,
});
export type SentPosition = z.output<typeof sentPosition>;

export const upload = z.object({
  /** A malformed position becomes null, so that it is refused alone and blocks no other. */
  positions: z.array(sentPosition.nullable().catch(null)).max(MAX_FIXES_PER_UPLOAD),
  /** The phone's clock as it sent the upload. */
  sentAt: phoneTime.nullish(),
});
export type Upload = z.output<typeof upload>;

const fixRefusal = z.enum([
  'invalid',
  'no_trip',
  'no_signal',
  'in_future',
  'before_trip',
  'after_trip',
  'spike',
]);
export type FixRefusal = z.output<typeof fixRefusal>;

export const fixResult = z.object({
  status: z.enum(['accepted', 'refused']),
  reason: fixRefusal.optional(),
});
export type FixResult = z.output<typeof fixResult>;

export const position = point.extend({
  shipmentId: id,
  speedKmh: z.number().nullable(),
  heading: z.number().nullable(),
  at: timestamp,
});
export type Position = z.output<typeof position>;

/** The latest position, with the road still to drive and the arrival that follows from it. */
export const livePosition = position.extend({ kmLeft: z.number(), etaAt: timestamp });
export type LivePosition = z.output<typeof livePosition>;

/** The later of two positions, so that a slow poll or a late event never moves a marker back. */
export function newerOf<P extends { at: string }>(shown: P | null, heard: P | null): P | null {
  if (!shown || !heard) return shown ?? heard;
  return Date.parse(heard.at) >= Date.parse(shown.at) ? heard : shown;
}
