// The steps that a fix passes through, on a copy of its track that is saved afterwards.
import {
  clockOffsetMs,
  dutyAfter,
  faultOf,
  freshnessOf,
  HISTORY_SLOT_MS,
  historySlot,
  lateSpikes,
  MINUTE_MS,
  nearDropKm,
  screenSpike,
  type Fix,
  type FixRefusal,
} from '@freight-match/core';
import type { Progress } from '../../db/tables/tracking';
import { kmLeft, type Track } from './track';

const REVIEW_EVERY_MS = 5 * MINUTE_MS;

/** The fixes of one upload that are for one shipment, oldest first, by the phone's clock. */
export interface Report {
  shipmentId: string;
  carrierId: string;
  fixes: Fix[];
  receivedAt: number;
  /** How far the phone's clock was ahead of ours, if the upload said. */
  skewMs: number | null;
}

export interface Draft {
  readonly track: Track;
  progress: Progress;
  /** By slot, the earliest fix that the stored history may lack. */
  readonly history: Map<number, Fix>;
  /** Stored history from this time on has been overruled. */
  overruledSince: number | null;
  reviewDue: boolean;
  /** The time of the latest fix, unless it came too late to end a silence. */
  seenAt: number | null;
}

export const draftOf = (track: Track): Draft => ({
  track,
  progress: track.progress,
  history: new Map(),
  overruledSince: null,
  reviewDue: false,
  seenAt: null,
});

/** Gives each fix's refusal, or null where it was accepted. */
export function takeReport(draft: Draft, report: Report): (FixRefusal | null)[] {
  const offsetMs = settleClock(draft, report.skewMs);
  const { startedAt, endedAt } = draft.track;
  const trip = { startedAt: startedAt.getTime(), endedAt: endedAt?.getTime() ?? null };
  const fixes = report.fixes.map((fix) =>
    offsetMs === 0 ? fix : { ...fix, at: fix.at - offsetMs },
  );
  const fault = (fix: Fix): FixRefusal | null => faultOf(fix, trip, report.receivedAt);
  const sound = fixes.filter((fix) => !fault(fix));
  const spikes = lateSpikes(draft.progress.latest, sound);
  const refusals = fixes.map(
    (fix) => fault(fix) ?? (spikes.has(fix.at) ? 'spike' : takeFix(draft, fix)),
  );
  const { latest } = draft.progress;
  if (latest && freshnessOf(latest.at, report.receivedAt) !== 'silent') draft.seenAt = latest.at;
  return refusals;
}

function settleClock(draft: Draft, skewMs: number | null): number {
  if (skewMs === null) return 0;
  const offsetMs = clockOffsetMs(skewMs, draft.progress.clockOffsetMs);
  draft.progress = { ...draft.progress, clockOffsetMs: offsetMs };
  return offsetMs;
}

function takeFix(draft: Draft, fix: Fix): 'spike' | null {
  const before = draft.progress.latest;
  const { latest, doubted, believed } = screenSpike(draft.progress, fix);
  const isOverruling = before !== null && believed.length > 1;
  // An overruled fix is no place to count the driver's hours or the history from.
  const previous = isOverruling ? null : before;

  draft.progress = { ...draft.progress, latest, doubted };
  if (isOverruling) dropHistory(draft, before.at - HISTORY_SLOT_MS);
  for (const each of believed) addToHistory(draft, each, previous);
  if (latest && latest !== before) moveOn(draft, previous, latest);
  return believed.length > 0 ? null : 'spike';
}

function dropHistory(draft: Draft, since: number): void {
  draft.overruledSince = Math.min(since, draft.overruledSince ?? since);
  for (const [slot, { at }] of draft.history) if (at >= since) draft.history.delete(slot);
}

function addToHistory({ history }: Draft, fix: Fix, previous: Fix | null): void {
  const slot = historySlot(fix.at);
  const precedes = (other: Fix | null | undefined): boolean =>
    other != null && other.at <= fix.at && historySlot(other.at) === slot;
  if (!precedes(previous) && !precedes(history.get(slot))) history.set(slot, fix);
}

function moveOn(draft: Draft, from: Fix | null, to: Fix): void {
  const { track, progress } = draft;
  const nearKm = nearDropKm(track.plan.distanceKm);
  const callsForReview =
    !from ||
    to.at - progress.reviewedAt >= REVIEW_EVERY_MS ||
    (kmLeft(track, to) <= nearKm && kmLeft(track, from) > nearKm);

  draft.reviewDue ||= callsForReview;
  draft.progress = {
    ...progress,
    duty: from ? dutyAfter(progress.duty, from, to) : progress.duty,
    reviewedAt: callsForReview ? to.at : progress.reviewedAt,
  };
}
