import type { ShipmentDetails, ShipmentReport, Text } from '@freight-match/core';
import type { Db } from '../../db';
import type { StoredTrip } from '../../db/tables/etds';
import { Refusal } from '../../http';
import type { Services, Tx } from '../../services';
import { notify } from '../notifications';
import type { ShipmentRow } from '../shipments';
import { findAccount, queueBlockOf } from './connection';
import { saveCrew, storedCrew } from './crews';
import { reportIncomplete } from './messages';
import { orRefuse, prepareReport } from './prepare';
import { readReport, type Reader } from './queries';
import { cancel, lockOwnReport, replaceTrip, saveReports, warnIfBlocked } from './reports';
import type { ReportRow } from './rows';
import { draftOf, type Draft } from './shipment-draft';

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
  return {
    report: report ? await readReport(reader, report.id) : null,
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

async function file(
  tx: Tx,
  services: Services,
  carrierId: string,
  { run }: Draft,
  trip: StoredTrip,
): Promise<void> {
  const latest = run && (await lockOwnReport(tx, carrierId, run.id));
  if (!latest || latest.cancellation) {
    await saveReports(tx, services, carrierId, [{ prepared: trip, source: 'shipment' }]);
    return;
  }
  await replaceTrip(tx, latest, joined(latest.payload, trip));
  await warnIfBlocked(tx, services.config, carrierId, latest.id);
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
  const preparation = draft.input && (await prepareReport(services, tx.db, carrierId, draft.input));
  if (preparation?.ok) await file(tx, services, carrierId, draft, preparation.prepared);
  else await notify(tx, { userId: carrierId }, { ...reportIncomplete, shipmentId });
}

/** A shipment that was reported ahead of loading, and then cancelled, leaves its trip. */
export async function withdrawShipment(tx: Tx, { id, carrierId }: ShipmentRow): Promise<void> {
  const found = await reportOf(tx.db, id);
  const report = found && (await lockOwnReport(tx, carrierId, found.id));
  if (!report || report.cancellation) return;
  const loads = report.payload.loads.filter(({ shipmentId }) => shipmentId !== id);
  if (loads.length > 0) await replaceTrip(tx, report, { ...report.payload, loads });
  else
    await cancel(tx, report, {
      reasonCode: null,
      reason: 'Taşıma iptal edildi',
      filedByHand: false,
    });
}
