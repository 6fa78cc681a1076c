import { MINUTE_MS, shipmentRoutes, trackingRoutes, type SentPosition } from '@freight-match/core';
import { expect, it, onTestFinished } from 'vitest';
import { startServer, visit, type Person, type TestServer } from '../../../test';
import { CANKAYA, drive, tripUnderWay } from '../../../test/tracking';
import { createApp } from '../../app';

/** Sends through another server on the same database, which remembers tracks of its own. */
async function secondProcess({ services }: TestServer, driver: Person) {
  const store = { db: services.db, engine: null, close: () => Promise.resolve() };
  const app = await createApp({ ...services, store, config: { ...services.config, port: 0 } });
  onTestFinished(app.close);
  const there = visit(await app.listen(), driver.token);
  return async (positions: SentPosition[]) => {
    const { results } = await there.call(trackingRoutes.upload, { body: { positions } });
    return results.map(({ status, reason }) => reason ?? status);
  };
}

it('judges a fix by what the other process has stored since', async () => {
  const server = await startServer();
  const trip = await tripUnderWay(server);
  const sendThere = await secondProcess(server, trip.driver);
  server.clock.advance(10 * MINUTE_MS);

  await trip.send([trip.fix(0, CANKAYA)]);
  await sendThere([1, 2, 3].map((minute) => trip.fix(minute * MINUTE_MS)));
  expect(await trip.send([trip.fix(4 * MINUTE_MS)])).toEqual(['accepted']);

  await trip.owner.call(shipmentRoutes.confirmDelivery, trip.params);
  expect(await sendThere([trip.fix(11 * MINUTE_MS)])).toEqual(['after_trip']);
});

it('loses nothing when both take fixes for the same trips at once', async () => {
  const server = await startServer();
  const first = await tripUnderWay(server);
  const trips = [first];
  while (trips.length < 5) trips.push(await tripUnderWay(server, { driver: first.driver }));
  const sendThere = await secondProcess(server, first.driver);
  server.clock.advance(200 * MINUTE_MS);
  const drives = trips.map((trip) => drive(trip, 40, { everyMs: 5 * MINUTE_MS }));

  const answers = await Promise.all(
    drives[0]!.map((_, index) => {
      const positions = drives.map((fixes) => fixes[index]!);
      return index % 2 ? sendThere(positions.reverse()) : first.send(positions);
    }),
  );
  expect(new Set(answers.flat())).toEqual(new Set(['accepted']));
  for (const [index, trip] of trips.entries()) {
    expect(await trip.history()).toEqual(drives[index]);
    expect(await trip.latest()).toMatchObject(drives[index]!.at(-1)!);
  }
});
