// A typed or imported report names no shipment, so a marketplace load in it is known by its looks.
import {
  DAY_MS,
  epochMs,
  maskIdNo,
  overlaps,
  type Span,
  type ShipmentReport,
} from '@freight-match/core';
import { sql } from 'kysely';
import type { Db } from '../../db';
import type { StoredLoad } from '../../db/tables/etds';
import type { ShipmentRow } from '../shipments';
import { isNotWithdrawn, type ReportRow } from './rows';

/** Trucks load the evening before they leave, or hours after the plan. */
export const LOOKALIKE_REACH_MS = DAY_MS;
const MOST_REPORTS_COMPARED = 20;

type Known = ShipmentReport['draft'];
type Lane = Partial<Record<'origin' | 'destination', { provinceCode: number } | null>>;
type Hours = Record<'startsAt' | 'endsAt', string>;

export interface Lookalike {
  report: ReportRow;
  load: StoredLoad;
  /** Short of this the carrier is asked, since a wrong guess would leave a trip unreported. */
  isCertain: boolean;
}

export const onSameLane = (a: Lane, b: Lane): boolean =>
  a.origin?.provinceCode === b.origin?.provinceCode &&
  a.destination?.provinceCode === b.destination?.provinceCode;

const asSpan = ({ startsAt, endsAt }: Hours): Span => ({
  from: epochMs(startsAt),
  until: epochMs(endsAt),
});

export const shareHours = (a: Hours, b: Hours): boolean => overlaps(asSpan(a), asSpan(b));

// The sender is compared masked, or typing guesses would reveal the cargo owner's number.
const isSameLoad = (load: StoredLoad, known: Known): boolean =>
  load.origin.district === known.origin.district &&
  load.destination.district === known.destination.district &&
  load.weightKg === known.weightKg &&
  maskIdNo(load.sender.taxOrIdNo) === known.sender.taxOrIdNo;

/** The likeliest of the vehicle's loads that go between the shipment's provinces at about its time. */
export async function findLookalike(
  db: Db,
  shipment: ShipmentRow,
  known: Known,
): Promise<Lookalike | undefined> {
  const start = epochMs(known.startsAt);
  const [origin, destination] = [known.origin, known.destination].map(({ provinceCode }) => ({
    provinceCode,
  }));
  const withSuchLoad = JSON.stringify({ loads: [{ shipmentId: null, origin, destination }] });
  const reports = await db
    .selectFrom('etdsReports')
    .selectAll()
    .where('vehicleId', '=', shipment.vehicleId)
    .where('startsAt', '<', new Date(start + LOOKALIKE_REACH_MS))
    .where('endsAt', '>', new Date(start - LOOKALIKE_REACH_MS))
    .where('endsAt', '>', shipment.createdAt)
    .where(isNotWithdrawn)
    .where(sql<boolean>`payload @> ${withSuchLoad}::jsonb`)
    .orderBy(sql`abs(extract(epoch from starts_at - ${known.startsAt}::timestamptz))`)
    .limit(MOST_REPORTS_COMPARED)
    .execute();
  const found = reports.flatMap((report) =>
    report.payload.loads
      .filter((load) => !load.shipmentId && onSameLane(load, known))
      .map((load) => ({
        report,
        load,
        isCertain: shareHours(report.payload, known) && isSameLoad(load, known),
      })),
  );
  const kgApart = ({ load }: Lookalike): number => Math.abs(load.weightKg - known.weightKg);
  found.sort((a, b) => kgApart(a) - kgApart(b));
  return found.find(({ isCertain }) => isCertain) ?? found[0];
}
