// Each release leaves a backup in test/releases (scripts/release-backup.ts), and none is ever removed.
import { sessionRoutes, shipmentRoutes, trackingRoutes } from '@freight-match/core';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD, temporaryFolder, visit } from '../../test';
import { contentsOf } from '../../test/contents';
import { openBlankStore } from '../../test/stores';
import { createApp } from '../app';
import { readSettings } from '../config';
import { loadSecret } from '../secret';
import { restoreBackup } from './restore';

const folder = fileURLToPath(new URL('../../test/releases', import.meta.url));

function rowCountsIn(path: string): Record<string, number> {
  const tables = gunzipSync(readFileSync(path)).toString().split('\n{"table":"').slice(1);
  return Object.fromEntries(
    tables.map((text) => [text.slice(0, text.indexOf('"')), text.split('\n[').length - 1]),
  );
}

test.each(readdirSync(folder))(
  'the backup %s opens whole, and its users carry on',
  async (name) => {
    const store = await openBlankStore();
    onTestFinished(store.close);
    const settings = readSettings({ PORT: '0', LOG_LEVEL: 'silent', DATA_DIR: temporaryFolder() });

    await restoreBackup(store.db, settings, join(folder, name));

    const counts = Object.entries(await contentsOf(store.db)).map(([table, rows]) => [
      table,
      rows.length,
    ]);
    expect(Object.fromEntries(counts)).toMatchObject(rowCountsIn(join(folder, name)));

    const app = await createApp({
      store,
      config: { ...settings, secret: await loadSecret(settings) },
    });
    onTestFinished(app.close);
    const url = await app.listen();
    const body = { email: 'owner@example.com', password: PASSWORD };
    const owner = visit(url, (await visit(url).call(sessionRoutes.signIn, { body })).token);
    const { items } = await owner.call(shipmentRoutes.list);
    expect(items.map(({ status }) => status).toSorted()).toEqual(['delivered', 'in_transit']);

    const params = { id: items.find(({ status }) => status === 'in_transit')!.id };
    expect((await owner.call(shipmentRoutes.get, { params })).deliveryCode).toMatch(/^\d{6}$/);
    expect((await owner.call(trackingRoutes.latest, { params })).position).not.toBeNull();
  },
);
