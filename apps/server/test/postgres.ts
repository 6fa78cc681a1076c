// Throwaway databases on a PostgreSQL server, for tests, checks and benchmarks.
import { randomBytes } from 'node:crypto';
import pg from 'pg';

async function administer<T>(serverUrl: string, work: (client: pg.Client) => Promise<T>) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  return work(client).finally(() => client.end());
}

/** Makes a database whose name starts with the prefix, empty or a copy, and gives its address. */
export async function createDatabase(
  serverUrl: string,
  prefix: string,
  originalUrl?: string,
): Promise<string> {
  const name = `${prefix}_${randomBytes(4).toString('hex')}`;
  const template = originalUrl ? `template ${new URL(originalUrl).pathname.slice(1)}` : '';
  await administer(serverUrl, (client) => client.query(`create database ${name} ${template}`));
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

export function dropDatabases(serverUrl: string, prefix: string): Promise<void> {
  return administer(serverUrl, async (client) => {
    const { rows } = await client.query<{ datname: string }>(
      'select datname from pg_database where starts_with(datname, $1)',
      [prefix],
    );
    for (const { datname } of rows) await client.query(`drop database ${datname} with (force)`);
  });
}
