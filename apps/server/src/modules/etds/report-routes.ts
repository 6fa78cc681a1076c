import {
  MINUTE_MS,
  reportAssistanceRoutes,
  reportRoutes,
  shipmentReportRoutes,
  type EtdsReport,
  type Language,
  type ReportAction,
} from '@freight-match/core';
import type { Db } from '../../db';
import { notFound, Refusal } from '../../http';
import type { Caller, Host, Services, Tx } from '../../services';
import { findShipment, lockShipment, type ShipmentRow } from '../shipments';
import { lockVehicle } from '../vehicles';
import { adviceFor, fetchPdf } from './inquiries';
import { orRefuse, prepareReport } from './prepare';
import {
  likelyDuplicates,
  listReports,
  readReport,
  rememberedEntries,
  wholeList,
  type Reader,
} from './queries';
import {
  cancel,
  lockOwnReport,
  replaceTrip,
  requireAllowed,
  requireLatest,
  resend,
  saveReports,
} from './reports';
import type { ReportRow } from './rows';
import { readShipmentReport, reportShipment } from './shipment-reports';

interface CarrierCall {
  caller: Caller;
  language: Language;
}

type RecordCall = CarrierCall & { params: { id: string } };

/** For the routes that call the ministry at once. */
const inquiryLimit = { limit: { max: 60, windowMs: MINUTE_MS } };

const shipmentIsCancelled = (): Refusal =>
  new Refusal(409, 'shipment_cancelled', {
    tr: 'Bu taşıma iptal edilmiş.',
    en: 'This shipment has been cancelled.',
  });

async function ownShipment(db: Db, { caller, params }: RecordCall): Promise<ShipmentRow> {
  const shipment = await findShipment(db, caller, params.id);
  if (!shipment) throw notFound();
  return shipment;
}

export function serveReports(services: Services, host: Host): void {
  const { config, clock, transact } = services;
  const reader = ({ caller, language }: CarrierCall, db = services.db): Reader => ({
    db,
    config,
    language,
    carrierId: caller.id,
  });

  /** Acts on the caller's own report, locked, and answers with its new state. */
  const act = (
    call: RecordCall,
    action: ReportAction,
    work: (tx: Tx, report: ReportRow) => Promise<void>,
  ): Promise<EtdsReport> =>
    transact(async (tx) => {
      const report = await lockOwnReport(tx, call.caller.id, call.params.id);
      requireAllowed(report, action);
      await work(tx, report);
      return readReport(reader(call, tx.db), report.id);
    });

  host.handle(reportRoutes.save, (call) =>
    transact(async (tx) => {
      const prepared = orRefuse(await prepareReport(services, tx.db, call.caller.id, call.body));
      const [id = ''] = await saveReports(tx, services, call.caller.id, [{ prepared }]);
      return readReport(reader(call, tx.db), id);
    }),
  );

  host.handle(reportRoutes.list, (call) => listReports(reader(call), call.query));
  host.handle(reportRoutes.get, (call) => readReport(reader(call), call.params.id));

  host.handle(reportRoutes.edit, (call) =>
    act(call, 'edit', async (tx, report) => {
      requireLatest(report, call.body);
      const { carrierId, payload } = report;
      const trip = orRefuse(await prepareReport(services, tx.db, carrierId, call.body, payload));
      await replaceTrip(tx, report, trip);
    }),
  );

  host.handle(reportRoutes.resend, (call) => act(call, 'resend', resend));

  // The reasons go to the ministry, so ours are in Turkish whatever the app's language.
  host.handle(reportRoutes.cancel, (call) =>
    act(call, 'cancel', (tx, report) =>
      cancel(tx, report, {
        reasonCode: call.body?.reasonCode ?? null,
        reason: call.body?.reason || 'Sefer iptal edildi',
        filedByHand: false,
      }),
    ),
  );

  host.handle(reportRoutes.fileByHand, (call) =>
    act(call, 'fileByHand', (tx, report) =>
      cancel(tx, report, {
        reasonCode: null,
        reason: 'e-Devlet’ten bildirildi',
        filedByHand: true,
      }),
    ),
  );

  host.handle(
    reportRoutes.pdf,
    async (call) => fetchPdf(services, await readReport(reader(call), call.params.id)),
    inquiryLimit,
  );

  host.handle(reportAssistanceRoutes.remembered, ({ caller }) =>
    rememberedEntries(services.db, caller.id),
  );

  host.handle(reportAssistanceRoutes.duplicates, async (call) =>
    wholeList(await likelyDuplicates(reader(call), call.query)),
  );

  host.handle(
    reportAssistanceRoutes.advice,
    async ({ caller, body, language }) =>
      wholeList(await adviceFor(services, caller.id, body, language)),
    inquiryLimit,
  );

  host.handle(shipmentReportRoutes.get, async (call) =>
    readShipmentReport(reader(call), clock(), await ownShipment(services.db, call)),
  );

  host.handle(shipmentReportRoutes.file, (call) =>
    transact(async (tx) => {
      await lockVehicle(tx, call.caller.id, (await ownShipment(tx.db, call)).vehicleId);
      const shipment = await lockShipment(tx, call.caller, call.params.id);
      if (shipment.status === 'cancelled') throw shipmentIsCancelled();
      await reportShipment(tx, services, shipment, call.body);
      return readShipmentReport(reader(call, tx.db), tx.now, shipment);
    }),
  );
}
