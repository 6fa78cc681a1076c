import {
  DAY_MS,
  MINUTE_MS,
  profileRoutes,
  PURGE_AFTER_MS,
  savedSearchRoutes,
  SILENT_AFTER_MS,
  trackingRoutes,
  type NotificationType,
} from '@freight-match/core';
import { expect, onTestFinished, test } from 'vitest';
import type { TestServer } from '../../test';
import { postTruck, TOMORROW, towns } from '../../test/availability';
import { startReporting } from '../../test/etds';
import { ANKARA, postLoad, underWay } from '../../test/journey';
import { createApp, type App } from '../app';
import { openPostgres } from '../db/open';
import { accountPurged } from '../modules/accounts';

const EACH = 8;

/** The server's own app and two more, each with its own connections and memory. */
async function threeApps({ app, services: { config, clock, log, geo } }: TestServer) {
  const apps = [app];
  while (apps.length < 3) {
    const store = openPostgres(config.databaseUrl!);
    const twin = await createApp({ config, clock, log, geo, store });
    onTestFinished(() => twin.close().finally(store.close));
    apps.push(twin);
  }
  return apps;
}

const runTogether = (apps: App[], job: string) =>
  Promise.all(apps.map(({ jobs }) => jobs.run(job)));

test('when three processes run a job at the same moment, its work is done once', async () => {
  const { server, addCarrier, standIn } = await startReporting({ rateLimitScale: 100 });
  const { clock, db } = server;
  const [owner, carrier] = [await server.signUp('cargo'), await addCarrier()];
  const parties = { owner, carrier, now: clock.now };
  const apps = await threeApps(server);
  const purged: string[] = [];
  for (const { host } of apps) host.on(accountPurged, ({ userId }) => void purged.push(userId));

  await owner.call(savedSearchRoutes.save, { body: { origin: towns.gebze, date: TOMORROW } });
  for (let made = 0; made < EACH; made++) {
    await postLoad(parties);
    await postTruck(carrier);
    await (await addCarrier()).save();
    await (await server.signUp('carrier')).call(profileRoutes.requestDeletion);
    const { shipment } = await underWay(parties);
    const atDrop = { shipmentId: shipment.id, lat: ANKARA.lat, lng: ANKARA.lng, at: clock.in(0) };
    await carrier.call(trackingRoutes.upload, { body: { positions: [atDrop] } });
  }

  async function expectOneEach(job: string, type: NotificationType): Promise<void> {
    await runTogether(apps, job);
    const told = await db
      .selectFrom('notifications')
      .select('id')
      .where('type', '=', type)
      .execute();
    expect(told, job).toHaveLength(EACH);
  }

  await expectOneEach('vehicle-alerts', 'vehicle_match');
  await expectOneEach('review-tracks', 'truck_near');

  await runTogether(apps, 'send-etds-reports');
  const statuses = () => db.selectFrom('etdsReports').select('status').execute();
  await expect
    .poll(statuses, { timeout: 20_000 })
    .toEqual(Array(EACH).fill({ status: 'accepted' }));
  expect(standIn.trips()).toHaveLength(EACH);

  clock.advance(SILENT_AFTER_MS + MINUTE_MS);
  await expectOneEach('tell-of-silence', 'truck_silent');
  clock.advance(DAY_MS);
  await expectOneEach('expire-loads', 'load_expired');

  clock.advance(PURGE_AFTER_MS);
  await runTogether(apps, 'purge-accounts');
  expect([purged.length, new Set(purged).size]).toEqual([EACH, EACH]);

  // The rest only delete what is old or fill a process's own memory, and must not trip each other.
  await Promise.all(apps.map(({ jobs }) => jobs.run()));
});
