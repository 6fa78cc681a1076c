import * as z from 'zod';
import { timestamp } from '../api';
import { point, type Point } from '../places';
import { epochMs, MINUTE_MS } from '../time';

/** History keeps the earliest fix of each slot, which no order of arrival can change. */
export const HISTORY_SLOT_MS = 5 * MINUTE_MS;

export const historySlot = (at: number): number => Math.floor(at / HISTORY_SLOT_MS);

export const trailPoint = point.extend({ at: timestamp });
export type TrailPoint = z.output<typeof trailPoint>;

export interface TrailLeg {
  line: Point[];
  /** Nothing was heard for a whole slot or more, so the line is a guess. */
  gap: boolean;
}

/** Cuts a trail, oldest first, into stretches that were followed and gaps between them. */
export function trailLegs(trail: TrailPoint[]): TrailLeg[] {
  const legs: TrailLeg[] = [];
  trail.forEach((to, index) => {
    const from = trail[index - 1];
    if (!from) return;
    const gap = historySlot(epochMs(to.at)) - historySlot(epochMs(from.at)) > 1;
    const leg = legs.at(-1);
    if (leg?.gap === gap) leg.line.push(to);
    else legs.push({ line: [from, to], gap });
  });
  return legs;
}
