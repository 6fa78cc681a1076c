// A shipment's report, as far as it can be written from what the marketplace already knows.
import {
  activeStatuses,
  MAX_LOADS_PER_REPORT,
  MAX_REPORT_NOTE_LENGTH,
  maskIdNo,
  MINUTE_MS,
  minutesWithRests,
  missingDetail,
  type LoadType,
  type MissingDetail,
  type ReportedLoad,
  type ReportInput,
  type ShipmentDetails,
  type ShipmentReport,
} from '@freight-match/core';
import type { Db } from '../../db';
import type { LoadRow } from '../loads';
import type { ShipmentRow } from '../shipments';
import { cachedCodeLists } from './code-lists';
import { findCrew, storedCrew } from './crews';
import type { ReportRow } from './rows';
import { senderOf } from './senders';

const SHORTEST_TRIP_MINUTES = 30;

interface Reading {
  db: Db;
  now: Date;
}

export interface Draft {
  known: ShipmentReport['draft'];
  missing: MissingDetail[];
  /** The report of the run's earlier loads, which this one joins. */
  run: ReportRow | undefined;
  /** This load as a trip of its own. Null while something is missing. */
  input: ReportInput | null;
}

/**
 * Runs are planned when offers are accepted. Partial loads that were planned apart, and turn out
 * to be aboard together while the first one's trip lasts, are one run all the same.
 */
function reportOfRun(
  { db, now }: Reading,
  { runId, vehicleId, loadedAt }: ShipmentRow,
  loadType: LoadType,
): Promise<ReportRow | undefined> {
  const mayShare = loadedAt !== null && loadType === 'partial';
  return db
    .selectFrom('shipments')
    .innerJoin('loads', 'loads.id', 'shipments.loadId')
    .innerJoin('etdsShipments', 'etdsShipments.shipmentId', 'shipments.id')
    .innerJoin('etdsReports', 'etdsReports.id', 'etdsShipments.reportId')
    .selectAll('etdsReports')
    .where('shipments.vehicleId', '=', vehicleId)
    .where((eb) =>
      eb('shipments.runId', '=', runId).or(
        eb.and([
          eb.lit(mayShare),
          eb('loads.loadType', '=', 'partial'),
          eb('shipments.loadedAt', 'is not', null),
          eb('etdsReports.endsAt', '>', now),
        ]),
      ),
    )
    .where('shipments.status', 'in', activeStatuses)
    .where('etdsReports.vehicleId', '=', vehicleId)
    .where('etdsReports.cancellation', 'is', null)
    .orderBy('etdsReports.id', 'desc')
    .executeTakeFirst()
    .then((report) =>
      report && report.payload.loads.length < MAX_LOADS_PER_REPORT ? report : undefined,
    );
}

/** A truck that has not left yet leaves now at the earliest: an earlier time would look late. */
function departureOf(shipment: ShipmentRow, pickupFrom: Date, now: Date): Date {
  if (shipment.status === 'loaded') return now;
  return shipment.startedAt ?? shipment.loadedAt ?? (pickupFrom > now ? pickupFrom : now);
}

export function spanOf(
  shipment: ShipmentRow,
  { pickupFrom, vehicleType }: Pick<LoadRow, 'pickupFrom' | 'vehicleType'>,
  now: Date,
): Pick<ReportInput, 'startsAt' | 'endsAt'> {
  const start = departureOf(shipment, pickupFrom, now);
  const minutes = Math.max(
    SHORTEST_TRIP_MINUTES,
    minutesWithRests(shipment.durationMin, vehicleType),
  );
  const end = new Date(start.getTime() + minutes * MINUTE_MS);
  return { startsAt: start.toISOString(), endsAt: end.toISOString() };
}

export async function draftOf(
  { db, now }: Reading,
  shipment: ShipmentRow,
  given: ShipmentDetails = {},
): Promise<Draft> {
  const { vehicleId } = shipment;
  const load = await db
    .selectFrom('loads')
    .selectAll()
    .where('id', '=', shipment.loadId)
    .executeTakeFirstOrThrow();
  const sender = await senderOf(db, shipment);
  const run = await reportOfRun({ db, now }, shipment, load.loadType);
  const { goodsKinds, perishableKinds } = await cachedCodeLists(db);

  const usual = run?.payload ?? (await findCrew(db, vehicleId));
  const { driverIdNo = usual?.driverIdNo } = given;
  const driverName = driverIdNo === usual?.driverIdNo ? usual?.driverName : null;
  const crew = driverIdNo ? storedCrew({ ...usual, driverName, ...given, driverIdNo }) : null;

  const { startsAt, endsAt } = spanOf(shipment, load, now);
  const { recipient } = load;
  const receiverName = given.receiverName ?? recipient?.name ?? null;
  const recipientNumber = recipient?.taxOrIdNo;
  const goodsKindId = given.goodsKindId ?? load.goodsKindId;
  const kind = goodsKinds.find(({ id }) => id === goodsKindId);
  const known = {
    vehicleId,
    crew,
    startsAt,
    endsAt,
    sender: { name: sender.name, taxOrIdNo: maskIdNo(sender.taxOrIdNo) },
    receiver: {
      name: receiverName,
      taxOrIdNo: given.receiverTaxOrIdNo ?? (recipientNumber ? maskIdNo(recipientNumber) : null),
    },
    origin: load.origin,
    destination: load.destination,
    goodsKindId,
    goodsNote:
      given.goodsNote || load.description.slice(0, MAX_REPORT_NOTE_LENGTH).replace(/\p{Cs}/u, ''),
    weightKg: load.weightKg,
  };

  const lacks: Record<MissingDetail, boolean> = {
    driverIdNo: !crew,
    receiverName: !receiverName,
    receiverTaxOrIdNo: !known.receiver.taxOrIdNo,
    goodsKindId: goodsKinds.length > 0 && !kind && !given.goodsKindId,
    perishableKindId:
      kind?.perishable === true && perishableKinds.length > 0 && !given.perishableKindId,
    dangerous: kind?.dangerous === true && !given.dangerous,
  };
  const missing = missingDetail.options.filter((detail) => lacks[detail]);
  if (missing.length > 0 || !crew || !receiverName) return { known, missing, run, input: null };

  const reported: ReportedLoad = {
    ...known,
    shipmentId: shipment.id,
    receiver: { ...known.receiver, name: receiverName },
    goodsNote: kind?.needsNote ? known.goodsNote : given.goodsNote,
    perishableKindId: given.perishableKindId,
    dangerous: given.dangerous,
    loadsAt: startsAt,
    unloadsAt: endsAt,
  };
  return {
    known,
    missing,
    run,
    input: { ...crew, vehicleId, startsAt, endsAt, loads: [reported] },
  };
}
