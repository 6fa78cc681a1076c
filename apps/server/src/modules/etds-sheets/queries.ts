import { MAX_TRIP_DAYS, type EtdsReport } from '@freight-match/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db';
import { isNotWithdrawn, showReport, type ReportRow } from '../etds';

const MOST_REPORTS_OF_ONE_TRIP = 50;

/** Each plate's vehicles. Removed ones count, since their reports remain. */
export type Fleet = Map<string, { ids: string[]; activeId?: string }>;

/** A span of one of the caller's own vehicles. */
export interface VehicleSpan {
  vehicleId: string;
  startsAt: string;
  endsAt: string;
}

export async function fleetOf(db: Db, carrierId: string): Promise<Fleet> {
  const vehicles = await db
    .selectFrom('vehicles')
    .select(['id', 'plate', 'active'])
    .where('ownerId', '=', carrierId)
    .execute();
  const fleet: Fleet = new Map();
  for (const { id, plate, active } of vehicles) {
    const { ids = [], activeId } = fleet.get(plate) ?? {};
    fleet.set(plate, { ids: [...ids, id], activeId: active ? id : activeId });
  }
  return fleet;
}

const tableOf = (spans: VehicleSpan[]): RawBuilder<unknown> => sql`
  unnest(
    ${spans.map(({ vehicleId }) => vehicleId)}::uuid[],
    ${spans.map(({ startsAt }) => startsAt)}::timestamptz[],
    ${spans.map(({ endsAt }) => endsAt)}::timestamptz[]
  ) with ordinality as span (vehicle_id, starts_at, ends_at, place)`;

/** As the carrier sees them, so that a file cannot be used to guess a masked number. */
export async function reportsStartingIn(
  db: Db,
  spans: VehicleSpan[],
  { withShipment = false } = {},
): Promise<EtdsReport[]> {
  const hasShipment = sql`exists (select from etds_shipments where report_id = etds_reports.id)`;
  const { rows } = await sql<ReportRow>`
    select report.* from ${tableOf(spans)}, lateral (
      select * from etds_reports
      where vehicle_id = span.vehicle_id and starts_at >= span.starts_at and starts_at < span.ends_at
        and ${withShipment ? hasShipment : sql.lit(true)}
      order by id desc limit ${MOST_REPORTS_OF_ONE_TRIP}
    ) report`.execute(db);
  return rows.map((row) => showReport(row, { language: 'tr', block: null }));
}

/** The indexes of the spans in which the vehicle is on a trip that has been reported. */
export async function overlappingSpans(db: Db, spans: VehicleSpan[]): Promise<Set<number>> {
  const { rows } = await sql<{ index: number }>`
    select span.place::int - 1 as index from ${tableOf(spans)}, lateral (
      select from etds_reports
      where vehicle_id = span.vehicle_id and starts_at < span.ends_at and ends_at > span.starts_at
        and starts_at >= span.starts_at - make_interval(days => ${MAX_TRIP_DAYS})
        and ${isNotWithdrawn}
      limit 1
    ) report`.execute(db);
  return new Set(rows.map(({ index }) => index));
}
