import * as z from 'zod';
import { id, timestamp } from '../api';
import type { Language, Text } from '../text';
import { MINUTE_MS } from '../time';

/** The waits before the five retries. */
export const REPORT_RETRY_WAITS_MS: readonly number[] = [1, 5, 15, 60, 240].map(
  (minutes) => minutes * MINUTE_MS,
);

export const reportStatus = z.enum([
  'queued',
  'sending',
  'accepted',
  'rejected',
  'failed',
  'cancelled',
]);
export type ReportStatus = z.output<typeof reportStatus>;

/** How a call to the ministry ended. After `unknown`, it may or may not have taken effect. */
export const filingOutcome = z.enum(['accepted', 'rejected', 'account', 'not_filed', 'unknown']);
export type FilingOutcome = z.output<typeof filingOutcome>;

/** Why a carrier's queue is not moving. */
export const queueBlock = z.enum(['not_connected', 'no_account', 'account_held']);
export type QueueBlock = z.output<typeof queueBlock>;

export const reportAttempt = z.object({
  at: timestamp,
  purpose: z.enum(['file', 'correct', 'cancel']),
  outcome: filingOutcome,
  /** The ministry's own words and result code, where it gave any. */
  message: z.string().nullable(),
  code: z.string().nullable(),
});
export type ReportAttempt = z.output<typeof reportAttempt>;

/** A number that came from the other party of a shipment is masked. */
const shownParty = z.object({ name: z.string(), taxOrIdNo: z.string() });
export const shownEnd = z.object({ provinceCode: z.int(), district: z.string() });

export const shownLoad = z.object({
  id,
  shipmentId: id.nullable(),
  sender: shownParty,
  receiver: shownParty,
  origin: shownEnd,
  destination: shownEnd,
  goodsKindId: z.string().nullable(),
  goodsKindName: z.string().nullable(),
  goodsNote: z.string().nullable(),
  perishableKindId: z.string().nullable(),
  dangerous: z
    .object({ unId: z.string(), carriageMode: z.string(), exemption: z.string().nullable() })
    .nullable(),
  weightKg: z.number(),
  loadsAt: timestamp.nullable(),
  unloadsAt: timestamp.nullable(),
  /** Whether the ministry is known to hold this load. */
  filed: z.boolean(),
  /** The ministry's words for refusing it. */
  error: z.string().nullable(),
});
export type ShownLoad = z.output<typeof shownLoad>;

export const shownCrew = z.object({
  driverIdNo: z.string(),
  driverName: z.string().nullable(),
  secondDriverIdNo: z.string().nullable(),
  secondDriverName: z.string().nullable(),
  trailerPlate: z.string().nullable(),
});
export type ShownCrew = z.output<typeof shownCrew>;

export const etdsReport = z.object({
  id,
  carrierId: id,
  /** The first shipment that its loads name. */
  shipmentId: id.nullable(),
  /** Valid as the body of an edit, just as it is. */
  payload: shownCrew.extend({
    vehicleId: id,
    plate: z.string(),
    startsAt: timestamp,
    endsAt: timestamp,
    loads: z.array(shownLoad),
  }),
  /** Rises with each change of the trip, whoever makes it. An edit sends it back. */
  revision: z.int(),
  source: z.enum(['manual', 'shipment', 'import']),
  status: reportStatus,
  /** Set when the report is first accepted, and kept while a correction is on its way. */
  reference: z.string().nullable(),
  /** The reference did not come from the ministry's production service, and proves nothing. */
  test: z.boolean(),
  /** On an accepted report, the ministry's words for refusing to cancel it. */
  error: z.string().nullable(),
  attempts: z.int(),
  /** Oldest first. */
  timeline: z.array(reportAttempt),
  /** Null unless the report is queued and nothing blocks the queue. */
  nextTryAt: timestamp.nullable(),
  blockedBy: queueBlock.nullable(),
  /**
   * Set from the request on. The status is `cancelled` once the ministry holds no copy of ours,
   * and `rejected` if it refuses to remove one.
   */
  cancellation: z.object({ reason: z.string(), filedByHand: z.boolean() }).nullable(),
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type EtdsReport = z.output<typeof etdsReport>;

/** The statuses from which a carrier may do each thing. */
export const reportActions = {
  edit: ['queued', 'sending', 'accepted', 'rejected', 'failed'],
  resend: ['queued', 'sending', 'rejected', 'failed'],
  cancel: ['queued', 'sending', 'accepted', 'rejected', 'failed'],
  // A retry may be accepted while the carrier is typing on e-Devlet.
  fileByHand: ['queued', 'sending', 'accepted', 'rejected', 'failed'],
} as const satisfies Record<string, readonly ReportStatus[]>;
export type ReportAction = keyof typeof reportActions;

/** Once a cancellation has been asked for, all that is left is to send it again. */
export function reportAllows(
  report: { status: ReportStatus; cancellation: object | null },
  action: ReportAction,
): boolean {
  const from: readonly ReportStatus[] = reportActions[action];
  return from.includes(report.status) && (action === 'resend' || !report.cancellation);
}

export const isReportUnderWay = ({ status }: Pick<EtdsReport, 'status'>): boolean =>
  status === 'queued' || status === 'sending';

export const testMark: Text = {
  tr: '(TEST, resmî bildirim değil)',
  en: '(TEST, not an official filing)',
};

/** A reference is never shown without its mark, so that a test cannot pass for a filing. */
export function referenceLabel(
  { reference, test }: Pick<EtdsReport, 'reference' | 'test'>,
  language: Language,
): string | null {
  return reference && test ? `${reference} ${testMark[language]}` : reference;
}

export const reportPdfName = ({
  reference,
  test,
}: Pick<EtdsReport, 'reference' | 'test'>): string =>
  `${test ? 'TEST-' : ''}u-etds-${reference}.pdf`;
