import { dayOf, MAX_SAVED_SEARCHES, type SavedSearch, type SearchTerms } from '@freight-match/core';
import { isDeepStrictEqual } from 'node:util';
import { newId, type Db } from '../../db';
import { notFound, Refusal } from '../../http';
import type { Tx } from '../../services';
import type { Reading } from '../vehicles';
import { refusePastDay } from './demand';

export async function savedSearchesOf(
  { db, now }: Reading,
  userId: string,
): Promise<SavedSearch[]> {
  const rows = await db
    .selectFrom('savedSearches')
    .select(['id', 'terms', 'createdAt'])
    .where('userId', '=', userId)
    .where('date', '>=', dayOf(now))
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** Saving the same terms again gives the search that has them. */
export async function saveSearch(tx: Tx, userId: string, terms: SearchTerms): Promise<SavedSearch> {
  refusePastDay(terms.date, tx.now);
  await tx.db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const saved = await savedSearchesOf(tx, userId);
  const same = saved.find((search) => isDeepStrictEqual(search.terms, terms));
  if (same) return same;
  if (saved.length >= MAX_SAVED_SEARCHES)
    throw new Refusal(409, 'too_many_searches', {
      tr: `En çok ${MAX_SAVED_SEARCHES} arama kaydedebilirsiniz. Önce birini silin.`,
      en: `You can save ${MAX_SAVED_SEARCHES} searches. Delete one first.`,
    });

  const id = newId();
  await tx.db
    .insertInto('savedSearches')
    .values({ id, userId, terms: JSON.stringify(terms), date: terms.date, createdAt: tx.now })
    .execute();
  tx.changed({ userId }, 'searches');
  return { id, terms, createdAt: tx.now.toISOString() };
}

export async function removeSearch(db: Db, userId: string, id: string): Promise<void> {
  await db
    .deleteFrom('savedSearches')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
