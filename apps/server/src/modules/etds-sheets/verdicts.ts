// Decides what an import would do with each trip of a sheet. Nothing here writes.
import {
  epochMs,
  MINUTE_MS,
  type EtdsReport,
  type Language,
  type ReportInput,
  type TripVerdict,
} from '@freight-match/core';
import type { Services } from '../../services';
import {
  codeListsFor,
  knownFingerprints,
  LOOKALIKE_REACH_MS,
  onSameLane,
  prepareReports,
  shareHours,
  type NewReport,
} from '../etds';
import { pacedMap, slicesOf } from './pacing';
import { fleetOf, reportsStartingIn, type Fleet, type VehicleSpan } from './queries';
import { rowReader } from './reading';
import type { TripSheet } from './table';
import {
  blame,
  checkTrip,
  gatherTrips,
  isSound,
  tripContent,
  tripKey,
  type SheetTrip,
} from './trips';

export interface Importer {
  services: Services;
  carrierId: string;
  language: Language;
}

export interface JudgedTrip extends SheetTrip {
  verdict: TripVerdict;
  /** The report that the trip has already. */
  report?: EtdsReport;
  toSave?: NewReport;
  /** A loading code has filed a load like one of its own, at other hours. */
  resemblesShipment?: boolean;
}

const isWithdrawn = ({ cancellation }: EtdsReport): boolean => cancellation?.filedByHand === false;

/** For each trip, the span of its vehicle between these two distances from its start. */
function aroundStarts(
  fleet: Fleet,
  trips: SheetTrip[],
  fromMs: number,
  untilMs: number,
): VehicleSpan[] {
  return trips.flatMap(({ fields: { plate = '', startsAt } }) => {
    if (!startsAt) return [];
    const at = (ms: number): string => new Date(epochMs(startsAt) + ms).toISOString();
    const span = { startsAt: at(fromMs), endsAt: at(untilMs) };
    return fleet.get(plate)?.ids.map((vehicleId) => ({ vehicleId, ...span })) ?? [];
  });
}

async function reportsByKey(
  { services }: Importer,
  fleet: Fleet,
  trips: SheetTrip[],
): Promise<Map<string, EtdsReport[]>> {
  const firstMinutes = aroundStarts(fleet, trips, 0, MINUTE_MS);
  const byKey = new Map<string, EtdsReport[]>();
  for (const report of await reportsStartingIn(services.db, firstMinutes)) {
    const key = tripKey(report.payload);
    byKey.set(key, [...(byKey.get(key) ?? []), report]);
  }
  return byKey;
}

/** A cancelled report stands in the way only of the very same trip, so a corrected one can follow. */
function compare(trip: SheetTrip, reports: EtdsReport[]): JudgedTrip | null {
  if (reports.length === 0) return null;
  const loads = trip.rows.map(({ load }) => load);
  const content = tripContent(trip.fields, loads);
  const standing = reports.filter((report) => !isWithdrawn(report));
  const same = (standing.length > 0 ? standing : reports).find(
    ({ payload }) => isSound(trip) && tripContent(payload, payload.loads) === content,
  );
  const report = same ?? standing[0];
  return report ? { ...trip, report, verdict: same ? 'saved' : 'changed' } : null;
}

/** A loading code files a trip at the minute of loading, which is never the minute in the plan. */
function compareWithShipments(
  trip: SheetTrip,
  shipped: EtdsReport[],
): Pick<JudgedTrip, 'report' | 'resemblesShipment'> {
  const { plate, startsAt = '', endsAt = '' } = trip.fields;
  const alike = shipped
    .filter(
      ({ payload }) =>
        payload.plate === plate &&
        Math.abs(epochMs(payload.startsAt) - epochMs(startsAt)) <= LOOKALIKE_REACH_MS &&
        payload.loads.some(
          (load) => load.shipmentId && trip.rows.some((row) => onSameLane(load, row.load)),
        ),
    )
    .filter((report) => !isWithdrawn(report));
  const report = alike.find(({ payload }) => shareHours(payload, { startsAt, endsAt }));
  return { report, resemblesShipment: alike.length > 0 };
}

async function judgeSlice(
  importer: Importer,
  fleet: Fleet,
  trips: SheetTrip[],
): Promise<JudgedTrip[]> {
  const { services, carrierId, language } = importer;
  const reports = await reportsByKey(importer, fleet, trips);
  const reportsOf = ({ fields }: SheetTrip): EtdsReport[] => reports.get(tripKey(fields)) ?? [];
  // Two imports at one moment work out the same fingerprint, and the database takes only one.
  const fingerprintOf = (trip: SheetTrip): string =>
    `${tripKey(trip.fields)} ${reportsOf(trip).length}`;
  // It also finds a report whose vehicle or start has been edited since it was imported.
  const known = await knownFingerprints(services.db, carrierId, trips.map(fingerprintOf));
  // Another import may have saved the very same trips between those two reads.
  const latest = known.size > 0 ? await reportsByKey(importer, fleet, trips) : reports;
  const nearby = aroundStarts(fleet, trips, -LOOKALIKE_REACH_MS, LOOKALIKE_REACH_MS);
  const shipped = await reportsStartingIn(services.db, nearby, { withShipment: true });

  const inputs = new Map<JudgedTrip, ReportInput>();
  const judged = await pacedMap(trips, (trip): JudgedTrip => {
    const compared = compare(trip, latest.get(tripKey(trip.fields)) ?? []);
    if (compared) return compared;
    if (known.has(fingerprintOf(trip))) return { ...trip, verdict: 'changed' };
    const unproven: JudgedTrip = {
      ...trip,
      ...compareWithShipments(trip, shipped),
      verdict: 'invalid',
    };
    if (unproven.report) return { ...unproven, verdict: 'changed' };
    const input = checkTrip(trip, fleet.get(trip.fields.plate ?? '')?.activeId, language);
    if (input) inputs.set(unproven, input);
    return unproven;
  });

  const preparations = await prepareReports(services, carrierId, [...inputs.values()]);
  for (const [index, trip] of [...inputs.keys()].entries()) {
    const preparation = preparations[index];
    if (preparation?.ok) {
      trip.verdict = 'new';
      trip.toSave = { prepared: preparation.prepared, fingerprint: fingerprintOf(trip) };
    } else
      for (const [field, text] of Object.entries(preparation?.problems ?? {}))
        blame(trip, field, text);
  }
  return judged;
}

export async function judgeTrips(importer: Importer, sheet: TripSheet): Promise<JudgedTrip[]> {
  const { services, carrierId, language } = importer;
  const lists = await codeListsFor(services, carrierId);
  const rows = await pacedMap(sheet.rows, rowReader(services, sheet, lists, language));
  const fleet = await fleetOf(services.db, carrierId);
  const judged: JudgedTrip[] = [];
  for (const trips of slicesOf(gatherTrips(rows)))
    judged.push(...(await judgeSlice(importer, fleet, trips)));
  return judged;
}
