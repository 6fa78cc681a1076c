import { SECOND_MS } from '@freight-match/core';
import { CamelCasePlugin, Kysely, Migrator, PostgresDialect } from 'kysely';
import type { PoolConfig } from 'pg';
import type { Settings } from '../config';
import { startEngine, type Engine } from './embedded/engine';
import { startEngineIn } from './embedded/folder';
import { migrations } from './migrations';
import { createPool } from './pool';
import type { Database, Db } from './tables';

const POSTGRES_CONNECTIONS = 10;
const POSTGRES_WAIT_MS = 5 * SECOND_MS;
// TCP would wait a quarter of an hour for a server that has gone silent, as after a failover.
const QUERY_LIMIT_MS = 10 * SECOND_MS;
// Also ends the wait of a query that is made on the outer handle from inside a transaction.
const EMBEDDED_WAIT_MS = 12 * SECOND_MS;

/** An open database. */
export interface Store {
  db: Db;
  /** Null on a PostgreSQL server. */
  engine: Engine | null;
  close: () => Promise<void>;
}

function storeOver(config: PoolConfig, engine: Engine | null): Store {
  const db = new Kysely<Database>({
    dialect: new PostgresDialect({ pool: createPool(config) }),
    plugins: [new CamelCasePlugin()],
  });
  return { db, engine, close: () => db.destroy().finally(() => engine?.stop()) };
}

function embedded(engine: Engine): Store {
  return storeOver(
    {
      stream: engine.socket,
      user: 'postgres',
      database: 'postgres',
      ssl: false,
      max: 1,
      idleTimeoutMillis: 0,
      connectionTimeoutMillis: EMBEDDED_WAIT_MS,
    },
    engine,
  );
}

export function openPostgres(connectionString: string, queryLimitMs?: number): Store {
  return storeOver(
    {
      connectionString,
      application_name: 'freight',
      // Compiling a query costs more than any of ours takes.
      options: '-c jit=off -c random_page_cost=1.1 -c timezone=UTC',
      max: POSTGRES_CONNECTIONS,
      connectionTimeoutMillis: POSTGRES_WAIT_MS,
      query_timeout: queryLimitMs,
      keepAlive: true,
      keepAliveInitialDelayMillis: POSTGRES_WAIT_MS,
    },
    null,
  );
}

export const openInMemory = async (image?: Blob): Promise<Store> =>
  embedded(await startEngine({ image }));

export async function openStore({
  databaseUrl,
  dataDir,
}: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Store> {
  return databaseUrl ? openPostgres(databaseUrl) : embedded(await startEngineIn(dataDir));
}

/** Opens it up to date. On a server, migrations may take any time, and later queries may not. */
export async function openForService(
  settings: Pick<Settings, 'databaseUrl' | 'dataDir'>,
): Promise<Store> {
  const store = await openStore(settings);
  try {
    await migrate(store.db);
  } catch (error) {
    await store.close();
    throw error;
  }
  if (!settings.databaseUrl) return store;
  await store.close();
  return openPostgres(settings.databaseUrl, QUERY_LIMIT_MS);
}

/** Applies the migrations that are missing, up to the named one or else all. */
export async function migrate(db: Db, upTo?: string): Promise<void> {
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error instanceof Error ? error : new Error('Migration failed', { cause: error });
}
