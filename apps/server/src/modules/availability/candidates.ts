// Reads the posts that might match, a batch at a time, in each of the three orders.
import type { Match, VehicleOrder } from '@freight-match/core';
import { sql, type RawBuilder } from 'kysely';
import { isActiveShipment, type Reading } from '../vehicles';
import type { Narrowing } from './narrowing';
import { postColumns, readSupply, type OpenPost } from './supply';

/** A place in an order: a distance or a weight, and the id that settles ties. */
export type Position = readonly [key: number, id: string];

export type Candidate = OpenPost & { key: number };

export interface Stream {
  /** The next candidates, in order. Fewer than `size` means that there are no more. */
  read: (after: Position | undefined, size: number) => Promise<Candidate[]>;
  compare: (a: Position, b: Position) => number;
  /** Where a match belongs. Never before the place at which it was read. */
  placeOf: (candidate: Candidate, match: Match) => Position;
}

/** Up to this many candidates are sorted. With more, walking an index in order soon fills a page. */
const FEW_CANDIDATES = 150;

// The planner takes few posts to match, and would gather and sort them all. A limit that it cannot
// see makes it choose the plan that starts soonest, which is the scan that stops early.
const unseen = (limit: number): RawBuilder<number> => sql`(select ${limit}::int)`;

const ascending = ([aKey, aId]: Position, [bKey, bId]: Position): number =>
  aKey - bKey || Number(aId > bId) - Number(aId < bId);

const descending = (a: Position, b: Position): number => ascending(b, a);

export const positionOf = ({ key, id }: Candidate): Position => [key, id];

/** Reads the posts that a query gives as rows of `availability`, each with a `key`. */
async function candidatesOf(
  reading: Reading,
  query: RawBuilder<unknown>,
  compare: Stream['compare'],
): Promise<Candidate[]> {
  const rows = await readSupply<{ key: number }>(reading, query, ['key']);
  return rows.sort((a, b) => compare(positionOf(a), positionOf(b)));
}

/** Fetches the rows for a query of `id` and `key`, which can then be answered from an index alone. */
const rowsFor = (query: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`select * from (${query}) found join availability using (id)`;

export function nearestFirst(reading: Reading, narrowing: Narrowing, from?: Position): Stream {
  const { chord, farthestKm, suits, nearby, reaches } = narrowing;
  return {
    compare: ascending,
    placeOf: positionOf,
    read: (after = from, size) =>
      candidatesOf(
        reading,
        // Posts beyond every reach are let in and then dropped: they fill the limit and end the
        // scan. Ordering by id as well would cost PostgreSQL 15 the index order.
        sql`select * from (
              select ${postColumns}, ${chord} as key from availability
              where ${suits} and ${nearby} and (${reaches} or ${chord} > ${farthestKm})
                ${after ? sql`and (${chord}, id) > (${after[0]}, ${after[1]})` : sql``}
              order by ${chord} fetch first ${unseen(size)} rows with ties
            ) tied where key <= ${farthestKm} order by key, id limit ${size}`,
        ascending,
      ),
  };
}

/** The condition for an order that no spatial index gives, or null when nothing can match. */
async function scopeOf(
  { db }: Reading,
  { suits, nearby, reaches, ofType }: Narrowing,
): Promise<RawBuilder<boolean> | null> {
  const { rows } = await sql<{ ids: string[] | null }>`
    select json_agg(id) as ids from (
      select id from availability where ${suits} and ${nearby} and ${reaches}
      limit ${unseen(FEW_CANDIDATES)}
    ) few`.execute(db);
  const ids = rows[0]?.ids;
  if (!ids) return null;
  return ids.length < FEW_CANDIDATES
    ? sql`id = any(${ids})`
    : sql`${ofType} and ${suits} and ${reaches}`;
}

async function newestFirst(
  reading: Reading,
  narrowing: Narrowing,
  from?: Position,
): Promise<Stream> {
  const scope = await scopeOf(reading, narrowing);
  return {
    compare: descending,
    placeOf: positionOf,
    read: async (after = from, size) =>
      scope
        ? candidatesOf(
            reading,
            rowsFor(sql`select id, 0 as key from availability
                where ${scope} ${after ? sql`and id < ${after[1]}` : sql``}
                order by id desc limit ${size}`),
            descending,
          )
        : [],
  };
}

/** Reads by the most that a post could have free, and places it by what it has. */
async function roomiestFirst(
  reading: Reading,
  narrowing: Narrowing,
  from?: Position,
): Promise<Stream> {
  const scope = await scopeOf(reading, narrowing);
  const below = (position: Position | undefined): RawBuilder<boolean> =>
    position ? sql`(max_kg, id) < (${position[0]}, ${position[1]})` : sql`true`;
  // A booked vehicle may belong on a later page than the one on which it is read.
  const unshown = sql`(${below(from)} or exists (
    select from shipments where shipments.vehicle_id = availability.vehicle_id and ${isActiveShipment}
  ))`;
  return {
    compare: descending,
    placeOf: ({ id }, { freeKg }) => [freeKg, id],
    read: async (after, size) =>
      scope
        ? candidatesOf(
            reading,
            rowsFor(sql`select id, max_kg as key from availability
                where ${scope} and ${below(after)} and ${unshown}
                order by max_kg desc, id desc limit ${size}`),
            descending,
          )
        : [],
  };
}

/** Each opens a stream of the candidates that may belong after `from`. */
export const streams: Record<
  VehicleOrder,
  (reading: Reading, narrowing: Narrowing, from?: Position) => Stream | Promise<Stream>
> = { nearest: nearestFirst, capacity: roomiestFirst, newest: newestFirst };
