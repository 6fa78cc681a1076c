// What becomes of a report after an attempt. Nothing here has a side effect.
import { MINUTE_MS, REPORT_RETRY_WAITS_MS, type ReportAttempt } from '@freight-match/core';
import type { Setback } from '@freight-match/uetds';
import type { LoadError, MinistryRecord } from '../../db/tables/etds';
import type { Message } from '../notifications';
import { asItCame, noAnswer, reportTrouble, sentAfterAll, type Trouble } from './messages';
import { idOf, mayGainCopies } from './ministry-record';
import type { ReportRow } from './rows';

/**
 * When to look for late copies, counted from a report's last attempt. Most arrive within moments,
 * and by the last look a request that timed out has been carried out or dropped.
 */
export const SWEEP_TIMES_MS = [1, 2, 5, 15, 60].map((minutes) => minutes * MINUTE_MS);
// With each wait longer than the last, they span the five days in which a trip can be cancelled.
const SWEEP_RETRY_STEP_MS = 15 * MINUTE_MS;
const SWEEP_TRIES = 32;
const TIMELINE_LENGTH = 50;

export interface Attempt {
  /** The report as the worker took it. */
  report: ReportRow;
  startedAt: Date;
  record: MinistryRecord;
  setback: Setback | undefined;
  loadErrors: LoadError[];
  /** Whether the ministry holds the trip and every load as they are wanted. */
  isFiled: boolean;
  /** Its worker died, which is no reason to wait before the next try. */
  wasAbandoned: boolean;
}

export interface Settlement {
  next: ReportRow;
  message?: Message;
}

const after = (now: Date, waitMs: number): Date => new Date(now.getTime() + waitMs);

function retryTime({ report, wasAbandoned }: Attempt, now: Date): Date | null {
  const waitMs = REPORT_RETRY_WAITS_MS[report.setbacks];
  return waitMs === undefined ? null : after(now, wasAbandoned ? 0 : waitMs);
}

function purposeOf({ cancellation, reference }: ReportRow): ReportAttempt['purpose'] {
  if (cancellation) return 'cancel';
  return reference ? 'correct' : 'file';
}

const nextSweep = ({ updatedAt }: ReportRow, now: Date): Date | null =>
  SWEEP_TIMES_MS.map((waitMs) => after(updatedAt, waitMs)).find((time) => time > now) ?? null;

/** A sweep changes nothing that the carrier sees. */
function afterSweep(current: ReportRow, attempt: Attempt, now: Date): ReportRow {
  const { record, setback } = attempt;
  if (setback?.outcome === 'account') return current;
  if (setback) {
    const setbacks = current.setbacks + 1;
    return {
      ...current,
      setbacks,
      dueAt: setbacks < SWEEP_TRIES ? after(now, setbacks * SWEEP_RETRY_STEP_MS) : null,
    };
  }
  // Counted from the look's start, since a copy may have arrived while it was under way.
  const dueAt = nextSweep(current, attempt.startedAt);
  if (dueAt) return { ...current, dueAt };
  const ministry = { ...record, unansweredTrips: [], unansweredLoads: false };
  return { ...current, ministry, dueAt: null };
}

/** A trip that still lacks a load has an id too, but showing it would look like compliance. */
function referenceAfter({ report, record, isFiled }: Attempt): string | null {
  const tripId = idOf(record, report.id);
  if (isFiled) return tripId;
  const stillStands = report.reference === tripId || report.cancellation !== null;
  return stillStands ? report.reference : null;
}

function withAttemptNoted(current: ReportRow, attempt: Attempt, now: Date): ReportRow {
  const { report, setback } = attempt;
  const entry: ReportAttempt = {
    at: now.toISOString(),
    purpose: purposeOf(report),
    ...(setback ?? { outcome: 'accepted', code: null, message: null }),
  };
  return {
    ...current,
    reference: referenceAfter(attempt),
    test: attempt.isFiled ? attempt.record.test : current.test,
    attempts: current.attempts + (setback?.outcome === 'account' ? 0 : 1),
    timeline: [...current.timeline, entry].slice(-TIMELINE_LENGTH),
    updatedAt: now,
  };
}

function afterTry(current: ReportRow, attempt: Attempt, now: Date): Settlement {
  const { report, record, setback, loadErrors } = attempt;
  const sweepAt = mayGainCopies(record) ? nextSweep(current, now) : null;
  const finished = { ...current, loadErrors, setbacks: 0, dueAt: sweepAt };
  const about = (trouble: Trouble): Message =>
    reportTrouble(purposeOf(report), trouble, report.payload);
  if (!setback)
    return {
      next: { ...finished, status: report.cancellation ? 'cancelled' : 'accepted', error: null },
      message:
        report.setbacks > 0 && !report.cancellation
          ? sentAfterAll(report.payload, record.test)
          : undefined,
    };

  const words = asItCame(setback.message ?? `U-ETDS ${setback.code ?? ''}`.trim());
  if (setback.outcome === 'account')
    return { next: { ...current, status: 'queued', error: words } };
  if (setback.outcome === 'rejected') {
    // A whole filing that cannot be cancelled is still the trip's report. Any other keeps its
    // cancellation, or a resend would file what the carrier has withdrawn or filed by hand.
    const stillCounts = attempt.isFiled && report.cancellation?.filedByHand === false;
    return {
      next: stillCounts
        ? { ...finished, status: 'accepted', cancellation: null, error: words }
        : { ...finished, status: 'rejected', error: words },
      message: about('rejected'),
    };
  }

  const error = noAnswer(setback.message);
  const dueAt = retryTime(attempt, now);
  if (!dueAt) return { next: { ...finished, status: 'failed', error }, message: about('failed') };
  return {
    next: { ...current, status: 'queued', dueAt, error, loadErrors, setbacks: report.setbacks + 1 },
    message: report.setbacks === 0 ? about('delayed') : undefined,
  };
}

/** `latest` is the report as it is now: the carrier may have changed it during the attempt. */
export function settle(latest: ReportRow, attempt: Attempt, now: Date): Settlement {
  const isSweep = attempt.report.status !== 'sending';
  const released = { ...latest, ministry: attempt.record, leaseId: null, dueAt: now };
  const current = isSweep ? released : withAttemptNoted(released, attempt, now);
  if (latest.revision !== attempt.report.revision)
    return { next: { ...current, status: 'queued' } };
  return isSweep ? { next: afterSweep(current, attempt, now) } : afterTry(current, attempt, now);
}
