// Each worker keeps its databases open, and empties one before lending it again.
import { sql } from 'kysely';
import { readFile } from 'node:fs/promises';
import { inject } from 'vitest';
import { migrate, openInMemory, openPostgres, type Store } from '../src/db/open';
import { createDatabase } from './postgres';

export interface TestStore extends Store {
  /** Set when the tests run on PostgreSQL. */
  url?: string;
}

const free: TestStore[] = [];

/** A database with no tables, of the kind that the tests are running on. The caller closes it. */
export async function openBlankStore(): Promise<TestStore> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return openInMemory(new Blob([await readFile(inject('imagePath'))]));
  const url = await createDatabase(serverUrl, inject('databasePrefix'));
  return { ...openPostgres(url), url };
}

export async function borrowStore(): Promise<TestStore> {
  const used = free.pop();
  const store = used ?? (await openBlankStore());
  if (!used) await migrate(store.db);
  else
    await sql`
      do $$ begin
        execute (
          select 'truncate ' || string_agg(quote_ident(tablename), ', ') || ' restart identity'
          from pg_tables where schemaname = 'public' and tablename not like 'kysely%'
        );
      end $$
    `.execute(store.db);
  return store;
}

export function returnStore(store: TestStore): void {
  free.push(store);
}
