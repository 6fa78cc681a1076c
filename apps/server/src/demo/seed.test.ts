import {
  greatCircleKm,
  loadRoutes,
  MINUTE_MS,
  reportRoutes,
  sessionRoutes,
  shipmentRoutes,
  trackingRoutes,
} from '@freight-match/core';
import { expect, test } from 'vitest';
import { startReporting } from '../../test/etds';
import { PASSWORD, sampleCarrier, sampleOwner, type Firm } from './firms';
import { seed } from './seed';

test('the sample accounts sign in to open loads, a filed report and a moving truck', async () => {
  const { server, send, filed } = await startReporting();
  const present = server.clock.now().getTime();
  const drive = await seed({
    url: server.url,
    now: server.clock.now,
    setBack: (ms) => server.clock.set(present - ms),
    runJobs: send,
  });
  async function signIn({ email }: Firm) {
    const body = { email, password: PASSWORD };
    return server.as((await server.stranger.call(sessionRoutes.signIn, { body })).token);
  }

  const carrier = await signIn(sampleCarrier);
  expect((await carrier.call(loadRoutes.search, { query: { limit: 50 } })).items).toHaveLength(30);
  expect((await carrier.call(reportRoutes.list, { query: {} })).items).toHaveLength(1);
  expect(filed()).toHaveLength(1);

  const owner = await signIn(sampleOwner);
  const { items } = await owner.call(shipmentRoutes.list, { query: {} });
  const { id, load } = items.find(({ status }) => status === 'in_transit')!;
  const where = async () => (await owner.call(trackingRoutes.latest, { params: { id } })).position!;
  const before = await where();
  server.clock.advance(MINUTE_MS);
  await drive();
  expect(greatCircleKm(load.origin, before)).toBeGreaterThan(100);
  expect(greatCircleKm(before, await where())).toBeCloseTo(1.2, 0);
}, 60_000);
