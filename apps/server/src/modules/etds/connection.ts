import {
  CALL_TIMEOUT_MS,
  etdsCredentials,
  type EtdsAccount,
  type EtdsCredentials,
  type QueueBlock,
} from '@freight-match/core';
import { serviceAt, type Connection, type Setback } from '@freight-match/uetds';
import type { Selectable } from 'kysely';
import type { Config } from '../../config';
import type { Database, Db } from '../../db';
import { deriveKey, seal, unseal } from '../../keys';
import type { Services } from '../../services';

export type AccountRow = Selectable<Database['etdsAccounts']>;
export type SealedAccount = Pick<AccountRow, 'carrierId' | 'sealedCredentials'>;

// Two calls in a row must end before the app gives up on us.
const WAITED_CALL_MS = CALL_TIMEOUT_MS * 0.45;

const keyOf = ({ secret }: Config): Buffer => deriveKey(secret, 'etds-credentials');

export const sealCredentials = (
  config: Config,
  carrierId: string,
  credentials: EtdsCredentials,
): string => seal(keyOf(config), JSON.stringify(credentials), carrierId);

/** Null when there are none, or when the server's secret has changed since they were saved. */
export function credentialsOf(config: Config, account?: SealedAccount): EtdsCredentials | null {
  if (!account?.sealedCredentials) return null;
  const text = unseal(keyOf(config), account.sealedCredentials, account.carrierId);
  return text ? etdsCredentials.parse(JSON.parse(text)) : null;
}

export const findAccount = (db: Db, carrierId: string): Promise<AccountRow | undefined> =>
  db.selectFrom('etdsAccounts').selectAll().where('carrierId', '=', carrierId).executeTakeFirst();

export function connectionWith(
  config: Config,
  credentials: EtdsCredentials | null,
): Connection | null {
  const { uetdsUrl: url, uetdsTimeoutMs: timeoutMs } = config;
  return url && credentials ? { url, credentials, timeoutMs } : null;
}

/** For calls that a user is waiting on. */
export function promptConnection(
  config: Config,
  credentials: EtdsCredentials | null,
): Connection | null {
  const uetdsTimeoutMs = Math.min(config.uetdsTimeoutMs, WAITED_CALL_MS);
  return connectionWith({ ...config, uetdsTimeoutMs }, credentials);
}

export function connectionKind({ uetdsUrl }: Config): EtdsAccount['connection'] {
  if (!uetdsUrl) return 'none';
  return serviceAt(uetdsUrl) === 'production' ? 'production' : 'test';
}

export const isTest = (config: Config): boolean => connectionKind(config) !== 'production';

export function queueBlockOf(config: Config, account?: AccountRow): QueueBlock | null {
  if (!config.uetdsUrl) return 'not_connected';
  if (!account?.sealedCredentials) return 'no_account';
  return account.status === 'held' ? 'account_held' : null;
}

export function logNetworkError({ log }: Services, { networkError }: Setback): void {
  if (networkError) log.warn({ networkError }, 'a call to U-ETDS got no answer');
}
