// Each release leaves a backup in test/releases (scripts/release-backup.ts), and none is ever removed.
import {
  etdsAccountRoutes,
  loadRoutes,
  reportRoutes,
  sessionRoutes,
  shipmentRoutes,
  trackingRoutes,
} from '@freight-match/core';
import { startStandIn } from '@freight-match/uetds';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD, temporaryFolder, visit } from '../../test';
import { contentsOf } from '../../test/contents';
import { at } from '../../test/market';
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
    const stored = rowCountsIn(join(folder, name));
    expect(Object.keys(stored).filter((table) => stored[table] === 0)).toEqual([]);
    expect(Object.fromEntries(counts)).toMatchObject(stored);

    const standIn = await startStandIn({});
    onTestFinished(standIn.close);
    const app = await createApp({
      store,
      config: { ...settings, uetdsUrl: standIn.url, secret: await loadSecret(settings) },
    });
    onTestFinished(app.close);
    const url = await app.listen();
    const signIn = async (email: string) => {
      const body = { email, password: PASSWORD };
      return visit(url, (await visit(url).call(sessionRoutes.signIn, { body })).token);
    };
    const [owner, carrier] = [
      await signIn('owner@example.com'),
      await signIn('carrier@example.com'),
    ];

    const { items: shipments } = await owner.call(shipmentRoutes.list);
    expect(new Set(shipments.map(({ status }) => status))).toEqual(
      new Set(['in_transit', 'delivered', 'cancelled']),
    );
    const newest = at(shipments[0]!);
    expect((await owner.call(shipmentRoutes.get, newest)).deliveryCode).toMatch(/^\d{6}$/);
    expect((await owner.call(trackingRoutes.latest, newest)).position).not.toBeNull();

    const { items: loads } = await owner.call(loadRoutes.own);
    const [photoUrl] = loads.flatMap(({ photoUrls }) => photoUrls);
    expect((await owner.fetch(photoUrl!)).headers.get('content-type')).toBe('image/jpeg');

    const { items: reports } = await carrier.call(reportRoutes.list);
    expect(reports.find(({ status }) => status === 'accepted')).toMatchObject({
      reference: expect.any(String),
      timeline: [{ outcome: 'accepted' }],
      payload: { loads: [{ receiver: { name: 'Başkent Depo Ltd.' }, filed: true }] },
    });
    // The stored password opens only with the secret that came in the backup.
    expect(await carrier.call(etdsAccountRoutes.check)).toMatchObject({ status: 'ready' });
  },
);
