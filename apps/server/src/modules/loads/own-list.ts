// The lists of one's own loads, offers and shipments share their search and their count.
import { fold, type OwnListQuery, type OwnLoad, type Page } from '@freight-match/core';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { mapPage, newestFirst } from '../../http';
import type { CargoCaller } from '../../services';
import type { Reading } from '../vehicles';
import { loadColumns } from './rows';
import { ownerColumn, toLoad, type Reader } from './views';

export type CountedPage<Item> = Page<Item> & { total: number };

/** Every word of the search is somewhere in the folded text. */
export function hasWords(text: Expression<unknown>, search: string): RawBuilder<boolean> {
  const patterns = fold(search)
    .split(/[\s,→]+/)
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`${text} like all(${patterns}::text[])`;
}

/** The `search_text` of the load that a column points to. */
export const loadWords = (loadIdColumn: string): RawBuilder<string> =>
  sql`(select search_text from loads where loads.id = ${sql.ref(loadIdColumn)})`;

/** A first page that is also the last has counted itself, which spares a search its second scan. */
export async function countOf<Tables, From extends keyof Tables>(
  query: SelectQueryBuilder<Tables, From, object>,
  { cursor }: OwnListQuery,
  page: Page<unknown>,
): Promise<number> {
  if (!cursor && !page.nextCursor) return page.items.length;
  const { total } = await query
    .select(sql<number>`count(*)`.as('total'))
    .$castTo<{ total: number }>()
    .executeTakeFirstOrThrow();
  return total;
}

export async function listOwnLoads(
  { db, now }: Reading,
  { caller, language }: Reader & { caller: CargoCaller },
  query: OwnListQuery,
): Promise<CountedPage<OwnLoad>> {
  let own = db.selectFrom('loads').where('companyId', '=', caller.companyId);
  if (query.scope === 'mine') own = own.where('ownerId', '=', caller.id);
  if (query.phase === 'current') own = own.where('status', '=', 'open');
  if (query.phase === 'past') own = own.where('status', 'in', ['cancelled', 'expired']);
  if (query.q) own = own.where(hasWords(sql.ref('searchText'), query.q));

  const pendingOffers = sql<number>`(
    select count(*) from offers where load_id = loads.id and status = 'pending'
  )`.as('pendingOffers');
  const page = await newestFirst(
    own.select([...loadColumns, ownerColumn, pendingOffers]),
    'loads.id',
    query,
  );
  return {
    ...mapPage(page, (row) => ({
      ...toLoad(row, 'owner', language, now),
      pendingOffers: row.pendingOffers,
    })),
    total: await countOf(own, query, page),
  };
}
