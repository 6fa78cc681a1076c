import { aboardStatuses, type EtdsAccount, type EtdsCredentials } from '@freight-match/core';
import { createUetdsClient, type Outcome } from '@freight-match/uetds';
import { sql, type Insertable } from 'kysely';
import type { Database, Db } from '../../db';
import { Refusal } from '../../http';
import type { Services, Tx } from '../../services';
import { notify } from '../notifications';
import { refreshCodeLists } from './code-lists';
import {
  connectionKind,
  credentialsOf,
  findAccount,
  logNetworkError,
  promptConnection,
  queueBlockOf,
  sealCredentials,
  type SealedAccount,
} from './connection';
import { announce } from './events';
import { queueIsBlocked } from './messages';
import { isNotWithdrawn, isWaiting } from './rows';

type AccountChange = Partial<Insertable<Database['etdsAccounts']>>;

/** Not a refused cancellation: the carrier can do nothing here that would end its warning. */
const needsAttention = sql<boolean>`(status = 'failed' or (status = 'rejected' and cancellation is null))`;

async function unreportedAboard(db: Db, carrierId: string): Promise<string[]> {
  const shipments = await db
    .selectFrom('shipments')
    .select('id')
    .where('carrierId', '=', carrierId)
    .where('status', 'in', aboardStatuses)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('etdsShipments')
            .innerJoin('etdsReports', 'etdsReports.id', 'etdsShipments.reportId')
            .select('reportId')
            .whereRef('shipmentId', '=', 'shipments.id')
            .where(isNotWithdrawn),
        ),
      ),
    )
    .orderBy('loadedAt')
    .execute();
  return shipments.map(({ id }) => id);
}

export async function readAccount(
  { db, config }: Services,
  carrierId: string,
): Promise<EtdsAccount> {
  const account = await findAccount(db, carrierId);
  const counts = await db
    .selectFrom('etdsReports')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere(isWaiting).as('waiting'),
      fn.countAll<number>().filterWhere(needsAttention).as('needingAttention'),
      fn.countAll<number>().filterWhere(isWaiting).filterWhere('setbacks', '>', 0).as('delayed'),
    ])
    .where('carrierId', '=', carrierId)
    .where('status', 'not in', ['accepted', 'cancelled'])
    .executeTakeFirstOrThrow();
  return {
    ...counts,
    unreportedShipmentIds: account?.automatic ? await unreportedAboard(db, carrierId) : [],
    connection: connectionKind(config),
    outgoingIp: config.uetdsOutgoingIp ?? null,
    status: account?.status ?? 'missing',
    username: credentialsOf(config, account)?.username ?? null,
    problem: account?.problem ?? null,
    checkedAt: account?.checkedAt?.toISOString() ?? null,
    automatic: account?.automatic ?? false,
    blockedBy: queueBlockOf(config, account),
  };
}

export async function changeAccount(
  tx: Tx,
  carrierId: string,
  change: AccountChange,
): Promise<void> {
  await tx.db
    .insertInto('etdsAccounts')
    .values({ carrierId, status: 'missing', ...change })
    .onConflict((conflict) => conflict.column('carrierId').doUpdateSet(change))
    .execute();
  await announce(tx, carrierId);
}

export const noCredentials: AccountChange = {
  sealedCredentials: null,
  status: 'missing',
  problem: null,
  checkedAt: null,
};

async function test(
  services: Services,
  credentials: EtdsCredentials | null,
): Promise<Outcome | null> {
  const connection = promptConnection(services.config, credentials);
  const result = connection && (await createUetdsClient(connection).testAccount());
  if (result?.outcome === 'accepted') await refreshCodeLists(services, connection);
  else if (result) logNetworkError(services, result);
  return result;
}

function refusedCredentials(words: string | null): Refusal {
  const quoted = words ? ` (${words})` : '';
  return new Refusal(
    422,
    'etds_account_refused',
    {
      tr: `U-ETDS bu hesabı kabul etmedi${quoted}. Kullanıcı adını, şifreyi ve sunucunun IP adresinin tanımlı olduğunu kontrol edin.`,
      en: `U-ETDS refused this account${quoted}. Check the user name, the password, and that the server's IP address is registered.`,
    },
    { field: 'password' },
  );
}

/** A ministry that cannot be reached says nothing against them, so they are saved as untested. */
export async function saveCredentials(
  services: Services,
  carrierId: string,
  credentials: EtdsCredentials,
): Promise<void> {
  const result = await test(services, credentials);
  if (result?.outcome === 'account') throw refusedCredentials(result.message);
  const works = result?.outcome === 'accepted';
  await services.transact((tx) =>
    changeAccount(tx, carrierId, {
      sealedCredentials: sealCredentials(services.config, carrierId, credentials),
      status: works ? 'ready' : 'untested',
      problem: result && !works ? result.message : null,
      checkedAt: works ? tx.now : null,
    }),
  );
}

/** Holds or resumes the queue by what a call showed, unless the credentials have changed since. */
export async function noteVerdict(
  tx: Tx,
  used: SealedAccount,
  result: Outcome<unknown>,
): Promise<void> {
  if (result.outcome === 'unknown' || result.outcome === 'not_filed') return;
  const { carrierId } = used;
  const account = await tx.db
    .selectFrom('etdsAccounts')
    .select('status')
    .where('carrierId', '=', carrierId)
    .where('sealedCredentials', '=', used.sealedCredentials)
    .forUpdate()
    .executeTakeFirst();
  if (!account) return;
  const isRefused = result.outcome === 'account';
  await changeAccount(tx, carrierId, {
    sealedCredentials: used.sealedCredentials,
    status: isRefused ? 'held' : 'ready',
    problem: isRefused ? result.message : null,
    checkedAt: tx.now,
  });
  if (isRefused && account.status !== 'held')
    await notify(tx, { userId: carrierId }, queueIsBlocked('account_held'));
}

export async function checkAccount(services: Services, carrierId: string): Promise<void> {
  const account = await findAccount(services.db, carrierId);
  const result = await test(services, credentialsOf(services.config, account));
  if (account && result) await services.transact((tx) => noteVerdict(tx, account, result));
}

/** Lets a held account try one report now, as it otherwise does only now and then. */
export async function retryHeldAccount(tx: Tx, carrierId: string): Promise<void> {
  await tx.db
    .updateTable('etdsAccounts')
    .set({ checkedAt: null })
    .where('carrierId', '=', carrierId)
    .where('status', '=', 'held')
    .execute();
}
