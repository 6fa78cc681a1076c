// Ended and changed sessions travel by PostgreSQL's NOTIFY, not Redis: it is sent exactly when the
// transaction commits, and it also comes from commands such as `freight reset-password`.
import { SECOND_MS } from '@freight-match/core';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { SessionChange } from '../http/sessions';
import type { Tx } from '../services';

const CHANNEL = 'session_changes';
const RETRY_MS = SECOND_MS / 2;
const PATIENCE_MS = 5 * SECOND_MS;

interface Hearer {
  heard: (change: SessionChange) => void;
  /** The connection is back, and whatever was announced meanwhile is lost. */
  missed: () => void;
}

export interface SessionChanges {
  announce: (tx: Tx, change: SessionChange) => Promise<unknown>;
  listen: (hearer: Hearer) => Promise<void>;
  close: () => Promise<void>;
}

export function shareSessionChanges(connectionString: string): SessionChanges {
  const thisProcess = randomUUID();
  let client: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function connect(hearer: Hearer, isReturn: boolean): Promise<void> {
    const current = new pg.Client({
      connectionString,
      application_name: 'freight sessions',
      connectionTimeoutMillis: PATIENCE_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: PATIENCE_MS,
    });
    client = current;
    current
      .on('notification', ({ payload = '{}' }) => {
        const { from, change } = JSON.parse(payload) as { from: string; change?: SessionChange };
        if (change && from !== thisProcess) hearer.heard(change);
      })
      .on('error', () => void current.end())
      .once('end', () => {
        if (!isClosed) retry = setTimeout(() => void connect(hearer, true), RETRY_MS);
      });
    try {
      await current.connect();
      await current.query(`listen ${CHANNEL}`);
      if (isReturn) hearer.missed();
    } catch {
      await current.end();
    }
  }

  return {
    announce: ({ db }, change) =>
      sql`select pg_notify(${CHANNEL}, ${JSON.stringify({ from: thisProcess, change })})`.execute(
        db,
      ),
    listen: (hearer) => connect(hearer, false),
    close: async () => {
      isClosed = true;
      clearTimeout(retry);
      await client?.end();
    },
  };
}
