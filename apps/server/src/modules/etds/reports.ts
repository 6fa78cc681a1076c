// What a carrier does to reports. Each change only states what is wanted; the queue does the rest.
import { reportAllows, type ReportAction, type ReportEdit } from '@freight-match/core';
import { sql, type Updateable } from 'kysely';
import type { Config } from '../../config';
import { newId, type Database } from '../../db';
import type { Cancellation, StoredTrip } from '../../db/tables/etds';
import { notFound, Refusal } from '../../http';
import type { Services, Tx } from '../../services';
import { notify } from '../notifications';
import { retryHeldAccount } from './account';
import { findAccount, isTest, queueBlockOf } from './connection';
import { announce } from './events';
import { queueIsBlocked } from './messages';
import { blankRecord, isUntouched } from './ministry-record';
import { tripColumns, type ReportRow } from './rows';

// PostgreSQL takes 65,535 values in one statement.
const INSERT_BATCH = 1000;

export interface NewReport {
  prepared: StoredTrip;
  /** Given for an imported trip. A carrier's second report with the same one is not saved. */
  fingerprint?: string;
  source?: ReportRow['source'];
}

const shipmentTaken = (): Refusal =>
  new Refusal(409, 'shipment_reported', {
    tr: 'Bu taşımanın bildirimi zaten var. Onu düzenleyin ya da iptal edin.',
    en: 'This shipment has a report already. Edit or cancel that one.',
  });

/** A shipment can be reported anew only once its earlier report is cancelled. */
async function linkShipments(tx: Tx, reportId: string, trip: StoredTrip): Promise<void> {
  const links = trip.loads.flatMap(({ shipmentId }) =>
    shipmentId ? { shipmentId, reportId } : [],
  );
  if (links.length === 0) return;
  const linked = await tx.db
    .insertInto('etdsShipments')
    .values(links)
    .onConflict((conflict) =>
      conflict
        .column('shipmentId')
        .doUpdateSet({ reportId })
        .where(
          sql<boolean>`(select status from etds_reports where id = etds_shipments.report_id) = 'cancelled'`,
        ),
    )
    .returning('shipmentId')
    .execute();
  if (linked.length < links.length) throw shipmentTaken();
}

export async function warnIfBlocked(
  tx: Tx,
  config: Config,
  carrierId: string,
  reportId: string,
): Promise<void> {
  const block = queueBlockOf(config, await findAccount(tx.db, carrierId));
  if (block) await notify(tx, { userId: carrierId }, { ...queueIsBlocked(block), reportId });
}

/** Queues the reports and gives the new ones' ids. A blocked queue is notified, unless `warned`. */
export async function saveReports(
  tx: Tx,
  { config }: Services,
  carrierId: string,
  reports: NewReport[],
  { warned = false } = {},
): Promise<string[]> {
  const test = isTest(config);
  const ministry = JSON.stringify(blankRecord(test));
  const times = { dueAt: tx.now, createdAt: tx.now, updatedAt: tx.now };
  const trips = new Map(reports.map((report) => [newId(), report]));
  const rows = [...trips].map(([id, { prepared, fingerprint, source }]) => ({
    ...tripColumns(prepared),
    ...times,
    id,
    carrierId,
    fingerprint,
    source: source ?? (fingerprint ? ('import' as const) : ('manual' as const)),
    status: 'queued' as const,
    ministry,
    test,
  }));

  const saved = new Set<string>();
  for (let from = 0; from < rows.length; from += INSERT_BATCH) {
    const inserted = await tx.db
      .insertInto('etdsReports')
      .values(rows.slice(from, from + INSERT_BATCH))
      .onConflict((conflict) => conflict.columns(['carrierId', 'fingerprint']).doNothing())
      .returning('id')
      .execute();
    for (const { id } of inserted) saved.add(id);
  }
  for (const [id, { prepared }] of trips) if (saved.has(id)) await linkShipments(tx, id, prepared);

  const [reportId] = saved;
  if (reportId && !warned) await warnIfBlocked(tx, config, carrierId, reportId);
  await announce(tx, carrierId);
  return [...saved];
}

export const lockOwnReport = (tx: Tx, carrierId: string, id: string): Promise<ReportRow> =>
  tx.db
    .selectFrom('etdsReports')
    .selectAll()
    .where('id', '=', id)
    .where('carrierId', '=', carrierId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);

export const reportMovedOn = (): Refusal =>
  new Refusal(409, 'report_moved_on', {
    tr: 'Bildirimin durumu değişti; bu işlem artık yapılamaz.',
    en: "The report's status has changed, so this can no longer be done.",
  });

export function requireAllowed(report: ReportRow, action: ReportAction): void {
  if (!reportAllows(report, action)) throw reportMovedOn();
}

/** An edit replaces the whole trip, so one made from an older version would undo what came since. */
export function requireLatest({ revision, payload }: ReportRow, edit: ReportEdit): void {
  const named = new Set(edit.loads.map(({ shipmentId }) => shipmentId));
  const keepsShipments = payload.loads.every(({ shipmentId: id }) => !id || named.has(id));
  if (edit.revision === undefined ? keepsShipments : edit.revision === revision) return;
  throw new Refusal(409, 'report_changed', {
    tr: 'Bildirim siz düzenlerken değişti. Son hâlini açıp yeniden düzenleyin.',
    en: 'The report changed while you were editing it. Open the latest version and edit that.',
  });
}

type ReportChange = Updateable<Database['etdsReports']>;

async function update(tx: Tx, { id, carrierId }: ReportRow, change: ReportChange): Promise<void> {
  await tx.db
    .updateTable('etdsReports')
    .set({ ...change, updatedAt: tx.now })
    .where('id', '=', id)
    .execute();
  await announce(tx, carrierId);
}

/** A worker that has the report keeps it, sees the new revision when it ends, and queues it again. */
function startOver(tx: Tx, report: ReportRow, change: ReportChange = {}): Promise<void> {
  return update(tx, report, {
    ...(report.leaseId ? { status: 'sending' } : { status: 'queued', dueAt: tx.now }),
    revision: report.revision + 1,
    setbacks: 0,
    error: null,
    loadErrors: '[]',
    ...change,
  });
}

async function relinkShipments(tx: Tx, reportId: string, trip: StoredTrip): Promise<void> {
  await tx.db.deleteFrom('etdsShipments').where('reportId', '=', reportId).execute();
  await linkShipments(tx, reportId, trip);
}

export async function replaceTrip(tx: Tx, report: ReportRow, trip: StoredTrip): Promise<void> {
  await relinkShipments(tx, report.id, trip);
  await startOver(tx, report, tripColumns(trip));
}

/** The ministry knows nothing of shipments, so nothing is sent. */
export async function nameShipment(
  tx: Tx,
  report: ReportRow,
  loadId: string,
  shipmentId: string,
): Promise<void> {
  const { payload, revision } = report;
  const loads = payload.loads.map((load) => (load.id === loadId ? { ...load, shipmentId } : load));
  const trip = { ...payload, loads };
  await relinkShipments(tx, report.id, trip);
  await update(tx, report, { ...tripColumns(trip), revision: revision + 1 });
}

/** A waiting report keeps its place in the five retries. One that had ended gets five more. */
export async function resend(tx: Tx, report: ReportRow): Promise<void> {
  if (report.status === 'sending') return;
  await retryHeldAccount(tx, report.carrierId);
  await (report.status === 'queued'
    ? update(tx, report, { dueAt: tx.now })
    : startOver(tx, report));
}

export async function cancel(tx: Tx, report: ReportRow, why: Cancellation): Promise<void> {
  const cancellation = JSON.stringify(why);
  if (report.leaseId || !isUntouched(report.ministry))
    return startOver(tx, report, { cancellation });
  await startOver(tx, report, { cancellation, status: 'cancelled', dueAt: null });
}
