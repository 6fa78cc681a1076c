import {
  HISTORY_SLOT_MS,
  historySlot,
  KEEP_FIX_AFTER_MS,
  POSITION_POLL_MS,
  shipmentRoutes,
  trackingRoutes,
  type Upload,
} from '@freight-match/core';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fromBuild, spawnServer } from '../../apps/server/test/process';
import { deal, enterCode, gebze, roadOf, standAt } from '../trips/deal';
import { expect, expectAccessible, test as base } from '../harness';

const OFFLINE_MS = HISTORY_SLOT_MS;

// The server refuses fixes from before the trip, so the minutes must pass for it too.
const test = base.extend<object, { clockedServer: { url: string; jump: () => void } }>({
  clockedServer: [
    async ({ browserName }, use) => {
      const DATA_DIR = await mkdtemp(join(tmpdir(), `freight-${browserName}-`));
      const { url, pid, stop } = await spawnServer({
        cli: ['--import', new URL('clock-jump.js', import.meta.url).href, ...fromBuild],
        env: { DATA_DIR, CLOCK_JUMP_MS: String(OFFLINE_MS) },
      });
      await use({ url, jump: () => process.kill(pid, 'SIGUSR2') });
      await stop();
      await rm(DATA_DIR, { recursive: true });
    },
    { scope: 'worker', timeout: 90_000 },
  ],
  server: [
    ({ clockedServer: { url } }, use) =>
      use({ url, restart: () => Promise.reject(new Error('A restart would set the clock back')) }),
    { scope: 'worker' },
  ],
});

test("offline, the driver's Home says how many fixes wait", async ({ person }) => {
  const [owner, driver] = [await person('cargo'), await person('carrier')];
  const shipment = await deal(owner, driver, 'loaded');
  const { page, byId } = driver;
  await standAt(driver, gebze);
  await driver.open('home');
  await byId('active-trip').click();
  await byId('start-trip').click();
  await expect(byId('sharing-on')).toBeVisible();
  await byId('back').click();

  await page.context().setOffline(true);
  await standAt(driver, roadOf(shipment, 1).at(-1)!);
  await expect(byId('home-waiting')).toHaveText(/^\d konum gönderilmeyi bekliyor\.$/);
});

test('five minutes driven offline go up in order, and the history has no hole', async ({
  person,
  clockedServer,
}) => {
  const [owner, driver] = [await person('cargo'), await person('carrier')];
  const shipment = await deal(owner, driver, 'loaded');
  const params = { id: shipment.id };
  const latest = async () => (await owner.call(trackingRoutes.latest, { params })).position;
  const { page, byId } = driver;

  await page.clock.install();
  await standAt(driver, gebze);
  await driver.open(`shipments/${shipment.id}`);
  await byId('start-trip').click();
  await expect.poll(latest).not.toBeNull();
  await expect(byId('sharing-waiting')).toHaveText('Bekleyen konum yok.');

  await page.context().setOffline(true);
  // From the first point to the last is a whole slot, so they never share one.
  const road = roadOf(shipment, OFFLINE_MS / KEEP_FIX_AFTER_MS + 1).slice(1);
  const waiting = async () => parseInt(await byId('sharing-waiting').innerText()) || 0;
  for (const point of road) {
    const before = await waiting();
    await standAt(driver, point);
    await expect.poll(waiting).toBeGreaterThan(before);
    await page.clock.fastForward(KEEP_FIX_AFTER_MS);
  }
  await expect(byId('offline-banner')).toBeVisible();
  expect(await latest()).toMatchObject({ lng: gebze.lng });

  clockedServer.jump();
  const answered = page.waitForResponse('**/positions');
  await page.context().setOffline(false);
  const reply = await answered;
  const sent = (reply.request().postDataJSON() as Upload).positions.map((fix) => fix!);
  expect([...new Set(sent.map(({ lng }) => lng))]).toEqual(
    road.map(({ lng }) => expect.closeTo(lng, 5)),
  );
  expect(await reply.json()).toEqual({ results: sent.map(() => ({ status: 'accepted' })) });
  await expect(byId('sharing-waiting')).toHaveText('Bekleyen konum yok.');
  expect((await latest())?.lng).toBeCloseTo(road.at(-1)!.lng, 5);

  const slots = async () => {
    const { items } = await owner.call(trackingRoutes.history, { params });
    return items.map(
      ({ at }) => historySlot(Date.parse(at)) - historySlot(Date.parse(items[0]!.at)),
    );
  };
  await expect.poll(async () => (await slots()).join()).toMatch(/^0,1(,2)?$/);
});

test('a silence is a gap in the trail, until the phone sends what it kept', async ({
  person,
  clockedServer,
}) => {
  const [owner, driver] = [await person('cargo'), await person('carrier')];
  const shipment = await deal(owner, driver, 'in_transit');
  const { startedAt } = await owner.call(shipmentRoutes.get, { params: { id: shipment.id } });
  const road = roadOf(shipment, 30);
  const send = async (slot: number) => {
    const at = new Date(Date.parse(startedAt!) + slot * HISTORY_SLOT_MS).toISOString();
    const positions = [{ ...road[slot * 8]!, shipmentId: shipment.id, at }];
    return (await driver.call(trackingRoutes.upload, { body: { positions } })).results[0]?.status;
  };
  const sendOnceDue = (slot: number) =>
    expect.poll(() => (clockedServer.jump(), send(slot))).toBe('accepted');

  for (const slot of [0, 1, 3]) await sendOnceDue(slot);
  await owner.page.clock.install();
  await owner.open(`shipments/${shipment.id}`);
  await expect(owner.byId('live-panel')).toContainText('Sinyal yok');

  await send(2);
  await owner.page.clock.fastForward(POSITION_POLL_MS);
  await expect(owner.byId('live-panel')).not.toContainText('Sinyal yok');
});

test('with location denied, neither loading nor the trip can start, and the app says how to allow it', async ({
  person,
}) => {
  const [owner, driver] = [await person('cargo'), await person('carrier')];
  const [assigned, loaded] = [await deal(owner, driver), await deal(owner, driver, 'loaded')];
  const statusOf = async ({ id }: { id: string }) =>
    (await owner.call(shipmentRoutes.get, { params: { id } })).status;
  await driver.page.context().grantPermissions([]);

  await driver.open(`shipments/${assigned.id}`);
  await enterCode(driver, assigned.loadingCode!);
  await expect(driver.byId('location-guidance')).toBeVisible();
  expect(await statusOf(assigned)).toBe('assigned');

  await driver.open(`shipments/${loaded.id}`);
  await driver.byId('start-trip').click();
  await expect(driver.byId('location-guidance')).toContainText(
    /Konum izni verilmedi.*site ayarları/,
  );
  expect(await statusOf(loaded)).toBe('loaded');
  await expectAccessible(driver.page);

  await standAt(driver, gebze);
  await driver.byId('start-trip').click();
  await expect(driver.byId('sharing-on')).toBeVisible();
  await driver.page.reload();
  await expect(driver.byId('sharing-on')).toBeVisible();
});
