import { PGlite } from '@electric-sql/pglite';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { dependencies } from '../../../package.json';
import { dropDatabases } from './postgres';

declare module 'vitest' {
  interface ProvidedContext {
    /** An empty PGlite data folder: opening it is six times as fast as making one. */
    imagePath: string;
    databasePrefix: string;
  }
}

async function keepEmptyImage(): Promise<string> {
  const path = join(tmpdir(), `freight-match-pglite-${dependencies['@electric-sql/pglite']}.tar`);
  if (existsSync(path)) return path;
  const database = await PGlite.create();
  const image = await database.dumpDataDir('none');
  await database.close();
  await writeFile(`${path}.${process.pid}`, Buffer.from(await image.arrayBuffer()));
  await rename(`${path}.${process.pid}`, path);
  return path;
}

export default async function setup(project: TestProject): Promise<() => Promise<void>> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  const databasePrefix = `freight_test_${randomBytes(4).toString('hex')}`;
  project.provide('databasePrefix', databasePrefix);
  project.provide('imagePath', await keepEmptyImage());
  return async () => {
    if (serverUrl) await dropDatabases(serverUrl, databasePrefix);
  };
}
