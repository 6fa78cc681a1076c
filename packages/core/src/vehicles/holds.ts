import * as z from 'zod';
import { id, timestamp } from '../api';
import { epochMs, MINUTE_MS, overlaps, type Moment, type Span } from '../time';
import { loadType } from './kinds';

/** What a shipment that is not yet delivered takes of its vehicle, and when. */
export const hold = z.object({
  shipmentId: id,
  loadType,
  weightKg: z.number(),
  volumeM3: z.number().nullable(),
  acceptedAt: timestamp,
  from: timestamp,
  /** Null when the shipment is overdue: it then holds the vehicle until it ends. */
  until: timestamp.nullable(),
  aboard: z.boolean(),
});
export type Hold = z.output<typeof hold>;

interface Timing {
  pickupTo: Moment;
  durationMin: number;
  loadedAt?: Moment | null;
}

/** From the end of the pickup window, or from loading once loaded, for the route's duration. */
export function spanOfLoad({ pickupTo, durationMin, loadedAt }: Timing): Span {
  const from = epochMs(loadedAt ?? pickupTo);
  // An empty span would overlap nothing, and so a job around the corner would book nothing.
  return { from, until: from + Math.max(durationMin, 1) * MINUTE_MS };
}

export function holdTimes(timing: Timing, now: Moment): Pick<Hold, 'from' | 'until'> {
  const { from, until } = spanOfLoad(timing);
  return {
    from: new Date(from).toISOString(),
    until: until > epochMs(now) ? new Date(until).toISOString() : null,
  };
}

export function spanOfHold({ from, until }: Hold): Span {
  return { from: epochMs(from), until: until === null ? Infinity : epochMs(until) };
}

export const holdsDuring = (holds: readonly Hold[], span: Span): Hold[] =>
  holds.filter((each) => overlaps(spanOfHold(each), span));

export interface Usage {
  kg: number;
  m3: number;
}

// Sums of decimals drift, and a vehicle filled to the gram must not look overfull.
const exact = (amount: number): number => Math.round(amount * 1e6) / 1e6;

export function totalUsage(holds: readonly Pick<Hold, 'weightKg' | 'volumeM3'>[]): Usage {
  return {
    kg: exact(holds.reduce((kg, each) => kg + each.weightKg, 0)),
    m3: exact(holds.reduce((m3, each) => m3 + (each.volumeM3 ?? 0), 0)),
  };
}

/** What is left of an amount, never below zero. */
export const remainder = (amount: number, used: number): number =>
  Math.max(0, exact(amount - used));

/** The most that the holds take at any one moment of the span. */
export function peakUsage(holds: readonly Hold[], span: Span): Usage {
  const during = holdsDuring(holds, span);
  const peak: Usage = { kg: 0, m3: 0 };
  for (const starting of during) {
    const at = Math.max(spanOfHold(starting).from, span.from);
    const { kg, m3 } = totalUsage(holdsDuring(during, { from: at, until: at + 1 }));
    peak.kg = Math.max(peak.kg, kg);
    peak.m3 = Math.max(peak.m3, m3);
  }
  return peak;
}
