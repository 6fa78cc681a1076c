import { id, type Page, type PageQuery } from '@freight-match/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type * as z from 'zod';
import { Refusal } from './refusal';

export const encodeCursor = (position: unknown): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

/** The position that a cursor holds, or undefined on the first page. */
export function decodeCursor<Position>(
  shape: z.ZodType<Position>,
  cursor: string | undefined,
): Position | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal(
      422,
      'invalid',
      { tr: 'Listeyi baştan yükleyin.', en: 'Load the list again from its start.' },
      { field: 'cursor' },
    );
  }
}

/** Makes a page of rows that were fetched with `limit + 1`: the extra one says that more follow. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  const more = rows.length > limit && last !== undefined;
  return { items, nextCursor: more ? encodeCursor(positionOf(last)) : null };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map((row) => toItem(row)), nextCursor: page.nextCursor };
}

/** Pages a query by its id column, such as `'loads.id'`, which it must select as `id`. */
export async function newestFirst<Tables, From extends keyof Tables, Row extends { id: string }>(
  query: SelectQueryBuilder<Tables, From, Row>,
  idColumn: `${From & string}.id`,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const before = decodeCursor(id, cursor);
  const column = sql.ref(idColumn);
  const rows = await (before ? query.where(column, '<', before) : query)
    .orderBy(column, 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => row.id);
}
