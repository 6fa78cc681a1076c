import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { DatabaseUnavailableError, isStaleStatement, isUnanswered } from './errors';
import { keepStatements } from './statements';

const { builtins } = pg.types;
const TEXT_ARRAY: number = 1009;
const DATE_ARRAY: number = 1182;
const IDLE = 'I';

const types = new pg.TypeOverrides();
// Counts and sums of kuruş stay far below 2^53.
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);
// A day is not a moment: as a Date it would shift with the server's zone.
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(DATE_ARRAY, pg.types.getTypeParser(TEXT_ARRAY) as (text: string) => string[]);

function unavailable(cause: unknown): never {
  const reason = cause instanceof Error ? cause.message : '';
  throw new DatabaseUnavailableError(`The database cannot be reached: ${reason}`, { cause });
}

/** A `pg` pool that outlives its connections, and tells a lost one from a failed query. */
export function createPool(config: pg.PoolConfig): PostgresPool {
  const pool = new pg.Pool({ ...config, types });
  const broken = new WeakSet<pg.ClientBase>();
  pool.on('connect', (client) => client.on('error', () => broken.add(client)));
  pool.on('error', (_, client) => broken.add(client));
  const statements = keepStatements(pool);

  async function run(client: pg.PoolClient, text: string, values: unknown[]): Promise<object> {
    const inTransaction = client.getTransactionStatus() !== IDLE;
    try {
      return await client.query({ text, values, name: statements.nameOf(text, values) });
    } catch (error) {
      if (isUnanswered(error)) {
        broken.add(client);
        void client.end();
      }
      if (broken.has(client)) unavailable(error);
      if (!isStaleStatement(error)) throw error;
      statements.forgetAll();
      if (inTransaction) throw error;
      return run(client, text, values);
    }
  }

  return {
    end: () => pool.end(),
    connect: async () => {
      const client = await pool.connect().catch(unavailable);
      const query = (text: string, values: unknown[]): Promise<object> => run(client, text, values);
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
  };
}
