import { DAY_MS, type CodeLists } from '@freight-match/core';
import { fetchCodeLists, serviceAt, type Connection } from '@freight-match/uetds';
import type { Db } from '../../db';
import type { Services } from '../../services';
import { credentialsOf, findAccount, promptConnection } from './connection';

const FRESH_FOR_MS = DAY_MS;

const noLists: CodeLists = {
  goodsKinds: [],
  perishableKinds: [],
  units: [],
  dangerousUnits: [],
  carriageModes: [],
  exemptions: [],
  cancelReasons: [],
  loadCancelReasons: [],
};

export async function cachedCodeLists(db: Db): Promise<CodeLists> {
  const row = await db.selectFrom('etdsCodeLists').select('lists').executeTakeFirst();
  return row?.lists ?? noLists;
}

/** The lists are the same for everyone, but the ministry gives them only to a carrier's account. */
export async function refreshCodeLists(
  { db, clock }: Services,
  connection: Connection | null,
): Promise<void> {
  const cached = await db.selectFrom('etdsCodeLists').selectAll().executeTakeFirst();
  const isFresh = cached && clock().getTime() - cached.fetchedAt.getTime() < FRESH_FOR_MS;
  if (!connection || isFresh) return;
  const fetched = await fetchCodeLists(connection);
  if (!fetched.goodsKinds?.length) return;
  const row = {
    service: serviceAt(connection.url),
    lists: JSON.stringify({ ...noLists, ...cached?.lists, ...fetched }),
    fetchedAt: clock(),
  };
  await db
    .insertInto('etdsCodeLists')
    .values(row)
    .onConflict((conflict) => conflict.column('service').doUpdateSet(row))
    .execute();
}

export async function refreshWithAnyAccount(services: Services): Promise<void> {
  const { db, config } = services;
  const account = await db
    .selectFrom('etdsAccounts')
    .selectAll()
    .where('status', '=', 'ready')
    .orderBy('checkedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  await refreshCodeLists(services, promptConnection(config, credentialsOf(config, account)));
}

/** Only the very first reader waits for the ministry. */
export async function codeListsFor(services: Services, userId: string): Promise<CodeLists> {
  const { db, config } = services;
  const cached = await cachedCodeLists(db);
  if (cached !== noLists) return cached;
  const account = await findAccount(db, userId);
  if (account?.status !== 'held')
    await refreshCodeLists(services, promptConnection(config, credentialsOf(config, account)));
  return cachedCodeLists(db);
}

/** A test service's ids mean something else, or nothing, in production. */
export async function forgetForeignCodeLists({ db, config }: Services): Promise<void> {
  if (!config.uetdsUrl) return;
  await db.deleteFrom('etdsCodeLists').where('service', '!=', serviceAt(config.uetdsUrl)).execute();
}
