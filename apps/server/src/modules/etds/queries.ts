import {
  daySpan,
  fold,
  type EtdsReport,
  type Language,
  type Page,
  type PageQuery,
  type RememberedEntries,
  type ReportFilter,
} from '@freight-match/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Config } from '../../config';
import type { Database, Db } from '../../db';
import { mapPage, newestFirst, notFound } from '../../http';
import { findAccount, queueBlockOf } from './connection';
import { isNotWithdrawn, showReport, type ReportRow } from './rows';

const REPORTS_REMEMBERED = 300;
const MOST_DUPLICATES = 5;

/** A carrier who is reading, inside a transaction or outside. */
export interface Reader {
  db: Db;
  config: Config;
  carrierId: string;
  language: Language;
}

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

type ReportQuery = SelectQueryBuilder<Database, 'etdsReports', ReportRow>;

const reportsOf = (db: Db, carrierId: string): ReportQuery =>
  db.selectFrom('etdsReports').selectAll().where('carrierId', '=', carrierId);

async function viewerFor({
  db,
  config,
  carrierId,
  language,
}: Reader): Promise<(row: ReportRow) => EtdsReport> {
  const block = queueBlockOf(config, await findAccount(db, carrierId));
  return (row) => showReport(row, { language, block });
}

export async function readReport(reader: Reader, id: string): Promise<EtdsReport> {
  const row = await reportsOf(reader.db, reader.carrierId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return (await viewerFor(reader))(row);
}

function filtered(
  all: ReportQuery,
  { q = '', status, vehicleId, from, to }: ReportFilter,
): ReportQuery {
  let query = all;
  for (const word of fold(q).split(/\s+/).filter(Boolean))
    query = query.where(sql`strpos(concat_ws(' ', search_text, reference), ${word})`, '>', 0);
  if (status?.length) query = query.where('status', 'in', status);
  if (vehicleId) query = query.where('vehicleId', '=', vehicleId);
  if (from) query = query.where('startsAt', '>=', new Date(daySpan(from).from));
  if (to) query = query.where('startsAt', '<', new Date(daySpan(to).until));
  return query;
}

export async function listReports(
  reader: Reader,
  query: ReportFilter & PageQuery,
): Promise<Page<EtdsReport>> {
  const matching = filtered(reportsOf(reader.db, reader.carrierId), query);
  return mapPage(await newestFirst(matching, 'etdsReports.id', query), await viewerFor(reader));
}

export async function knownFingerprints(
  db: Db,
  carrierId: string,
  fingerprints: string[],
): Promise<Set<string>> {
  const rows = await db
    .selectFrom('etdsReports')
    .select('fingerprint')
    .where('carrierId', '=', carrierId)
    .where('fingerprint', '=', sql<string>`any(${fingerprints}::text[])`)
    .execute();
  return new Set(rows.flatMap(({ fingerprint }) => fingerprint ?? []));
}

export async function likelyDuplicates(
  reader: Reader,
  trip: { vehicleId: string; startsAt: string; endsAt: string; exceptId?: string },
): Promise<EtdsReport[]> {
  const rows = await reportsOf(reader.db, reader.carrierId)
    .where('vehicleId', '=', trip.vehicleId)
    .where('startsAt', '<', new Date(trip.endsAt))
    .where('endsAt', '>', new Date(trip.startsAt))
    .where('id', 'is distinct from', trip.exceptId ?? null)
    .where(isNotWithdrawn)
    .orderBy('id', 'desc')
    .limit(MOST_DUPLICATES)
    .execute();
  return rows.map(await viewerFor(reader));
}

function firstOfEach<Entry>(entries: Entry[], keyOf: (entry: Entry) => string): Entry[] {
  const seen = new Set<string>();
  return entries.filter((entry) => !seen.has(keyOf(entry)) && seen.add(keyOf(entry)));
}

export async function rememberedEntries(db: Db, carrierId: string): Promise<RememberedEntries> {
  const rows = await db
    .selectFrom('etdsReports')
    .select('payload')
    .where('carrierId', '=', carrierId)
    .orderBy('id', 'desc')
    .limit(REPORTS_REMEMBERED)
    .execute();
  const drivers = rows.flatMap(({ payload: trip }) => [
    { idNo: trip.driverIdNo, name: trip.driverName },
    ...(trip.secondDriverIdNo
      ? [{ idNo: trip.secondDriverIdNo, name: trip.secondDriverName }]
      : []),
  ]);
  const customers = rows
    .flatMap(({ payload }) => payload.loads)
    .flatMap((load) => [
      { ...load.sender, place: load.origin },
      { ...load.receiver, place: load.destination },
    ])
    .filter(({ suppliedBy }) => !suppliedBy);
  return {
    drivers: firstOfEach(drivers, ({ idNo }) => idNo).map(({ idNo }) => ({
      idNo,
      name: drivers.find((driver) => driver.idNo === idNo && driver.name)?.name ?? null,
    })),
    customers: firstOfEach(customers, ({ taxOrIdNo }) => taxOrIdNo),
  };
}
