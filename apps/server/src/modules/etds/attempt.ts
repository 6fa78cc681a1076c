import type { CodeLists } from '@freight-match/core';
import { createUetdsClient, type Setback } from '@freight-match/uetds';
import type { MinistryRecord } from '../../db/tables/etds';
import type { Services, Tx } from '../../services';
import { notify } from '../notifications';
import { noteVerdict } from './account';
import { leaseEnd, type Claim } from './claim';
import { connectionWith, credentialsOf, isTest, logNetworkError } from './connection';
import { blankRecord, holds, isUntouched } from './ministry-record';
import { reconcile, type Errand, type Run } from './reconcile';
import { maskForeignNumbers, type ReportRow } from './rows';
import { settle, type Attempt } from './settle';
import { wantedOf } from './wanted';

/** Another worker has the report now, or it has been erased. */
export class LeaseLostError extends Error {}

const abandoned: Setback = { outcome: 'unknown', code: null, message: 'Interrupted' };
const unreadableCredentials: Setback = {
  outcome: 'account',
  code: null,
  message: 'Kayıtlı şifre okunamıyor; yeniden girin.',
};
const filedForReal: Setback = {
  outcome: 'not_filed',
  code: null,
  message: 'Bu kayıt gerçek serviste; sunucu şu an bir test servisine bağlı.',
};

function errandOf({ status, cancellation }: ReportRow): Errand {
  if (cancellation && (status === 'sending' || status === 'cancelled'))
    return cancellation.filedByHand ? 'giveWay' : 'cancel';
  return status === 'sending' ? 'file' : 'sweep';
}

async function checkpoint(
  services: Services,
  report: ReportRow,
  record: MinistryRecord,
): Promise<void> {
  const { numUpdatedRows } = await services.db
    .updateTable('etdsReports')
    .set({ ministry: JSON.stringify(record), dueAt: leaseEnd(services) })
    .where('id', '=', report.id)
    .where('leaseId', '=', report.leaseId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new LeaseLostError();
}

async function makeAttempt(services: Services, claim: Claim, lists: CodeLists): Promise<Attempt> {
  const { report, account, wasAbandoned } = claim;
  const { config } = services;
  const begun = { report, wasAbandoned, startedAt: services.clock() };
  const stopped = (setback: Setback): Attempt => ({
    ...begun,
    record: report.ministry,
    setback,
    loadErrors: [],
    isFiled: false,
  });
  if (wasAbandoned) return stopped(abandoned);
  const connection = connectionWith(config, credentialsOf(config, account));
  if (!connection) return stopped(unreadableCredentials);

  // What a test service holds can be forgotten. What production holds must never be.
  const test = isTest(config);
  if (test && !report.ministry.test && !isUntouched(report.ministry)) return stopped(filedForReal);
  const record = report.ministry.test === test ? report.ministry : blankRecord(test);

  const wanted = wantedOf(services, report, lists);
  const run: Run = {
    errand: errandOf(report),
    wanted,
    record,
    client: createUetdsClient(connection),
    checkpoint: (latest) => checkpoint(services, report, latest),
    refusedLoads: [],
  };
  const setback = await reconcile(run);
  if (setback) logNetworkError(services, setback);
  const masked = ({ message }: Setback): string | null =>
    message && maskForeignNumbers(message, report.payload);
  return {
    ...begun,
    record: run.record,
    setback: setback && { ...setback, message: masked(setback) },
    loadErrors: run.refusedLoads.map(({ loadId, setback }) => ({
      loadId,
      message: masked(setback) ?? `U-ETDS ${setback.code}`,
    })),
    isFiled: [wanted.trip, ...wanted.loads].every((item) => holds(run.record, item)),
  };
}

async function recordAttempt(tx: Tx, { report, account }: Claim, attempt: Attempt): Promise<void> {
  const { setback } = attempt;
  if (account.status !== 'ready' || setback?.outcome === 'account')
    await noteVerdict(tx, account, setback ?? { outcome: 'accepted', value: null });

  const latest = await tx.db
    .selectFrom('etdsReports')
    .selectAll()
    .where('id', '=', report.id)
    .where('leaseId', '=', report.leaseId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new LeaseLostError());
  const { next, message } = settle(latest, attempt, tx.now);
  await tx.db
    .updateTable('etdsReports')
    .set({
      status: next.status,
      dueAt: next.dueAt,
      leaseId: next.leaseId,
      attempts: next.attempts,
      setbacks: next.setbacks,
      reference: next.reference,
      test: next.test,
      updatedAt: next.updatedAt,
      ministry: JSON.stringify(next.ministry),
      timeline: JSON.stringify(next.timeline),
      loadErrors: JSON.stringify(next.loadErrors),
      error: next.error && JSON.stringify(next.error),
      cancellation: next.cancellation && JSON.stringify(next.cancellation),
    })
    .where('id', '=', report.id)
    .execute();

  const carrier = { userId: report.carrierId };
  if (message) await notify(tx, carrier, { ...message, reportId: report.id });
  tx.changed(carrier, 'etds');
}

export async function attemptReport(
  services: Services,
  claim: Claim,
  lists: CodeLists,
): Promise<void> {
  const attempt = await makeAttempt(services, claim, lists);
  await services.transact((tx) => recordAttempt(tx, claim, attempt));
}
