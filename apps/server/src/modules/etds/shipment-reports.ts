import {
  epochMs,
  HOUR_MS,
  type ShipmentDetails,
  type ShipmentReport,
  type Text,
} from '@freight-match/core';
import type { Db } from '../../db';
import type { StoredTrip } from '../../db/tables/etds';
import { Refusal } from '../../http';
import type { Services, Tx } from '../../services';
import { notify, type Message } from '../notifications';
import type { ShipmentChange, ShipmentRow } from '../shipments';
import { findAccount, queueBlockOf } from './connection';
import { saveCrew, storedCrew } from './crews';
import { findLookalike, type Lookalike } from './lookalikes';
import { maybeReported, reportIncomplete } from './messages';
import { orRefuse, prepareReport } from './prepare';
import { readReport, type Reader } from './queries';
import {
  cancel,
  lockOwnReport,
  nameShipment,
  replaceTrip,
  reportMovedOn,
  saveReports,
  warnIfBlocked,
} from './reports';
import type { ReportRow } from './rows';
import { draftOf, spanOf, type Draft } from './shipment-draft';

/** An arrival is an estimate, so one that slips by less than this is not worth a correction. */
const ARRIVAL_LEEWAY_MS = HOUR_MS;

const needed: Text = {
  tr: 'U-ETDS bildirimi için bu bilgi gerekli.',
  en: 'The U-ETDS report needs this.',
};

/** The report that answers for a shipment. A cancelled one does only if it was filed by hand. */
async function reportOf(db: Db, shipmentId: string): Promise<ReportRow | undefined> {
  const report = await db
    .selectFrom('etdsShipments')
    .innerJoin('etdsReports', 'etdsReports.id', 'etdsShipments.reportId')
    .selectAll('etdsReports')
    .where('shipmentId', '=', shipmentId)
    .executeTakeFirst();
  return report?.status !== 'cancelled' || report.cancellation?.filedByHand ? report : undefined;
}

/** The shipment's report, unless it is cancelled or on its way to that. */
async function lockLiveReport(
  tx: Tx,
  { id, carrierId }: ShipmentRow,
): Promise<ReportRow | undefined> {
  const found = await reportOf(tx.db, id);
  const report = found && (await lockOwnReport(tx, carrierId, found.id));
  return report?.cancellation ? undefined : report;
}

const nobody = { name: null, taxOrIdNo: null };

/** The load of a cancelled shipment may have gone to another carrier, or its owner may have left. */
const withoutParties = (draft: ShipmentReport['draft']): ShipmentReport['draft'] => ({
  ...draft,
  sender: nobody,
  receiver: nobody,
  goodsNote: '',
});

export async function readShipmentReport(
  reader: Reader,
  now: Date,
  shipment: ShipmentRow,
): Promise<ShipmentReport> {
  const { db, config } = reader;
  const report = await reportOf(db, shipment.id);
  const account = await findAccount(db, shipment.carrierId);
  const { known, missing } = await draftOf({ db, now }, shipment);
  const lookalike = report ? undefined : await findLookalike(db, shipment, known);
  return {
    report: report ? await readReport(reader, report.id) : null,
    lookalike: lookalike
      ? { report: await readReport(reader, lookalike.report.id), loadId: lookalike.load.id }
      : null,
    missing: report ? [] : missing,
    automatic: account?.automatic ?? false,
    blockedBy: queueBlockOf(config, account),
    draft: shipment.status === 'cancelled' ? withoutParties(known) : known,
  };
}

const joined = (run: StoredTrip, added: StoredTrip): StoredTrip => ({
  ...run,
  ...storedCrew(added),
  startsAt: added.startsAt < run.startsAt ? added.startsAt : run.startsAt,
  endsAt: added.endsAt > run.endsAt ? added.endsAt : run.endsAt,
  loads: [...run.loads, ...added.loads],
});

async function amend(
  tx: Tx,
  { config }: Services,
  report: ReportRow,
  trip: StoredTrip,
): Promise<void> {
  await replaceTrip(tx, report, trip);
  await warnIfBlocked(tx, config, report.carrierId, report.id);
}

/** Without this, a truck that leaves late would drive on a trip that the record says has ended. */
async function lengthenTrip(
  tx: Tx,
  services: Services,
  shipment: ShipmentRow,
  endsAt: string,
): Promise<void> {
  const report = await lockLiveReport(tx, shipment);
  if (!report || epochMs(endsAt) - epochMs(report.endsAt) <= ARRIVAL_LEEWAY_MS) return;
  const loads = report.payload.loads.map((load) =>
    load.shipmentId === shipment.id ? { ...load, unloadsAt: endsAt } : load,
  );
  await amend(tx, services, report, { ...report.payload, endsAt, loads });
}

export const followDeparture = (
  tx: Tx,
  services: Services,
  { shipment, load }: ShipmentChange,
): Promise<void> => lengthenTrip(tx, services, shipment, spanOf(shipment, load, tx.now).endsAt);

/** Makes the typed report the shipment's own. False if it has changed since it was found. */
async function adopt(
  tx: Tx,
  services: Services,
  shipment: ShipmentRow,
  { report, load }: Lookalike,
  { known }: Draft,
): Promise<boolean> {
  const latest = await lockOwnReport(tx, shipment.carrierId, report.id);
  if (latest.revision !== report.revision) return false;
  await nameShipment(tx, latest, load.id, shipment.id);
  await lengthenTrip(tx, services, shipment, known.endsAt);
  return true;
}

async function file(
  tx: Tx,
  services: Services,
  carrierId: string,
  { run }: Draft,
  trip: StoredTrip,
): Promise<void> {
  const latest = run && (await lockOwnReport(tx, carrierId, run.id));
  if (latest && !latest.cancellation)
    await amend(tx, services, latest, joined(latest.payload, trip));
  else await saveReports(tx, services, carrierId, [{ prepared: trip, source: 'shipment' }]);
}

/** The shipment and its vehicle must be locked, so that two loads of a run cannot start two trips. */
export async function reportShipment(
  tx: Tx,
  services: Services,
  shipment: ShipmentRow,
  given: ShipmentDetails,
): Promise<void> {
  const { carrierId } = shipment;
  if (await reportOf(tx.db, shipment.id)) return;
  const draft = await draftOf(tx, shipment, given);
  const { sameAsLoadId } = given;
  const lookalike = sameAsLoadId !== null && (await findLookalike(tx.db, shipment, draft.known));
  if (lookalike) {
    const isSame = sameAsLoadId ? sameAsLoadId === lookalike.load.id : lookalike.isCertain;
    if (isSame && (await adopt(tx, services, shipment, lookalike, draft))) return;
    throw new Refusal(409, 'maybe_reported', maybeReported.text);
  }
  if (sameAsLoadId) throw reportMovedOn();
  if (!draft.input) {
    const fields = Object.fromEntries(draft.missing.map((detail) => [detail, needed]));
    throw new Refusal(422, 'invalid', needed, { fields });
  }
  const trip = orRefuse(await prepareReport(services, tx.db, carrierId, draft.input));
  await file(tx, services, carrierId, draft, trip);
  if (given.rememberCrew) await saveCrew(tx, carrierId, shipment.vehicleId, trip);
}

/** It never refuses: a report that cannot be written must not keep the goods off the truck. */
export async function reportAutomatically(
  tx: Tx,
  services: Services,
  shipment: ShipmentRow,
): Promise<void> {
  const { id: shipmentId, carrierId } = shipment;
  const account = await findAccount(tx.db, carrierId);
  if (!account?.automatic || (await reportOf(tx.db, shipmentId))) return;
  const draft = await draftOf(tx, shipment);
  const ask = (message: Message): Promise<void> =>
    notify(tx, { userId: carrierId }, { ...message, shipmentId });

  const lookalike = await findLookalike(tx.db, shipment, draft.known);
  if (lookalike?.isCertain && (await adopt(tx, services, shipment, lookalike, draft))) return;
  if (lookalike) return ask(maybeReported);
  const preparation = draft.input && (await prepareReport(services, tx.db, carrierId, draft.input));
  if (preparation?.ok) await file(tx, services, carrierId, draft, preparation.prepared);
  else await ask(reportIncomplete);
}

/** A shipment that was reported ahead of loading, and then cancelled, leaves its trip. */
export async function withdrawShipment(tx: Tx, shipment: ShipmentRow): Promise<void> {
  const report = await lockLiveReport(tx, shipment);
  if (!report) return;
  const loads = report.payload.loads.filter(({ shipmentId }) => shipmentId !== shipment.id);
  if (loads.length > 0) await replaceTrip(tx, report, { ...report.payload, loads });
  else
    await cancel(tx, report, {
      reasonCode: null,
      reason: 'Taşıma iptal edildi',
      filedByHand: false,
    });
}
