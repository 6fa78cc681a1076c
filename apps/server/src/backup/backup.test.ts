import { sessionRoutes } from '@freight-match/core';
import { sql } from 'kysely';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { signUpAt, startServer, temporaryFolder, visit } from '../../test';
import { contentsOf } from '../../test/contents';
import { runFreight, spawnServer } from '../../test/process';
import { openBlankStore } from '../../test/stores';
import { migrations } from '../db/migrations';
import { migrate } from '../db/open';
import { holdsData, lastMigration } from './catalog';
import { restoreBackup } from './restore';
import { writeBackup } from './write';

async function blank() {
  const store = await openBlankStore();
  onTestFinished(store.close);
  return store;
}

async function backedUp() {
  const server = await startServer();
  await server.signUp('cargo', { name: 'Işık\u2028"Nakliyat" \\ 🚚' });
  const settings = { secret: server.services.config.secret, dataDir: temporaryFolder() };
  const file = join(settings.dataDir, 'backup.gz');
  await writeBackup(server.db, settings, file);
  return { server, settings, file };
}

test('the commands move an embedded installation, secret included, so that tokens still work', async () => {
  const from = { DATA_DIR: temporaryFolder() };
  const to = {
    DATA_DIR: temporaryFolder(),
    DATABASE_URL: process.env.TEST_DATABASE_URL && (await blank()).url,
  };
  const file = join(temporaryFolder(), 'backup.gz');
  const old = await spawnServer({ env: from });
  const ayse = await signUpAt(old.url, 'cargo').finally(old.stop);

  await runFreight(['backup', file], { env: from });
  await runFreight(['restore', file], { env: to });

  const moved = await spawnServer({ env: to });
  expect(await visit(moved.url, ayse.token).call(sessionRoutes.me).finally(moved.stop)).toEqual(
    ayse.user,
  );
  expect(statSync(file).mode & 0o077).toBe(0);
}, 180_000);

test('a file that is cut, short of a row or from the future restores nothing, and a whole one everything', async () => {
  const { server, settings, file } = await backedUp();
  const { db } = await blank();
  const whole = readFileSync(file);
  const text = gunzipSync(whole).toString();
  const broken = join(settings.dataDir, 'broken.gz');

  for (const [bytes, words] of [
    [whole.subarray(0, -4), 'not a whole'],
    [Buffer.from('some other file'), 'not a whole'],
    [gzipSync(text.replace(/\n\[[^\n]*/, '')), 'rows are missing'],
    [gzipSync(text.replace(/"migration":"\d+/, '"migration":"999')), 'Upgrade first'],
  ] as const) {
    writeFileSync(broken, bytes);
    await expect(restoreBackup(db, settings, broken)).rejects.toThrow(words);
    expect(await holdsData(db)).toBe(false);
  }
  const otherSecret = { ...settings, secret: 'another secret' };
  await expect(restoreBackup(db, otherSecret, file)).rejects.toThrow('Set SECRET');
  expect(text).not.toContain(settings.secret);

  await restoreBackup(db, settings, file);
  expect(await contentsOf(db)).toEqual(await contentsOf(server.db));
  await expect(sql`delete from companies`.execute(db)).rejects.toThrow('foreign key');
});

test('neither command overwrites anything', async () => {
  const { server, settings, file } = await backedUp();
  await expect(writeBackup(server.db, settings, file)).rejects.toThrow('exists');
  await expect(restoreBackup(server.db, settings, file)).rejects.toThrow('holds data');
});

test("an older release's backup is loaded at its own version and then migrated on", async () => {
  const [old, fresh] = [await blank(), await blank()];
  const settings = { dataDir: temporaryFolder() };
  const file = join(settings.dataDir, 'backup.gz');
  const row = {
    id: Buffer.from([0, 255]),
    fingerprint: Buffer.alloc(0),
    reply: null,
    createdAt: new Date(),
  };
  await migrate(old.db, '000-base');
  await old.db.insertInto('idempotencyKeys').values(row).execute();

  await writeBackup(old.db, settings, file);
  await restoreBackup(fresh.db, settings, file);

  expect(await lastMigration(fresh.db)).toBe(Object.keys(migrations).at(-1));
  expect(await fresh.db.selectFrom('idempotencyKeys').selectAll().execute()).toEqual([row]);
});
