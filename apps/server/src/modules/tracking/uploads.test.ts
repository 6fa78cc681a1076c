import {
  DAY_MS,
  freshnessOf,
  HISTORY_SLOT_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  shipmentRoutes,
  trackingRoutes,
  trailLegs,
} from '@freight-match/core';
import { describe, expect, it } from 'vitest';
import { startServer } from '../../../test';
import { assignedTrip, CANKAYA, drive, P, tripUnderWay, watch } from '../../../test/tracking';

const setUp = async () => {
  const server = await startServer();
  return { server, trip: await tripUnderWay(server) };
};

const accepted = (count: number) => Array<string>(count).fill('accepted');

describe('an upload', () => {
  it('is answered fix by fix, so that a bad one blocks none behind it', async () => {
    const { server, trip } = await setUp();
    const cancelled = await assignedTrip(server, { driver: trip.driver });
    await cancelled.owner.call(shipmentRoutes.cancel, cancelled.params);
    server.clock.advance(MINUTE_MS);

    const { results } = await trip.driver.call(trackingRoutes.upload, {
      body: {
        positions: [
          trip.fix(0),
          trip.fix(10 * SECOND_MS, { lat: 300, lng: 29.43 }),
          cancelled.fix(20 * SECOND_MS),
          trip.fix(30 * SECOND_MS),
        ],
      },
    });
    expect(results).toEqual([
      { status: 'accepted' },
      { status: 'refused', reason: 'invalid' },
      { status: 'refused', reason: 'no_trip' },
      { status: 'accepted' },
    ]);
    expect((await trip.latest())?.at).toBe(trip.fix(30 * SECOND_MS).at);
  });

  it('refuses malformed positions one by one, and stores awkward numbers', async () => {
    const { trip } = await setUp();
    const good = trip.fix(0);
    const positions = [
      null,
      'text',
      { ...good, shipmentId: '\0' },
      { ...good, lat: '40.8' },
      { ...good, at: '0000-01-01T00:00:00Z' },
      { ...good, speedKmh: 1e300, heading: 5e-324 },
    ];
    const reply = await trip.driver.fetch('/positions', { json: { positions } });
    const { results } = trackingRoutes.upload.response.parse(await reply.json());
    expect(results.map(({ reason }) => reason)).toEqual([
      ...Array<string>(4).fill('invalid'),
      'before_trip',
      undefined,
    ]);
    expect(await trip.history()).toMatchObject([{ speedKmh: null, heading: 5e-324 }]);
  });

  it('of over 500 positions is refused whole, by its field', async () => {
    const { trip } = await setUp();
    const positions = Array.from({ length: 501 }, () => trip.fix(0));
    const refusal = await trip.driver.refused(trackingRoutes.upload, { body: { positions } });
    expect(refusal).toMatchObject({ status: 422, fields: { positions: expect.any(String) } });
    expect(await trip.latest()).toBeNull();
  });

  it("keeps a fix with iOS's -1 for speed and heading, with both null", async () => {
    const { trip } = await setUp();
    expect(await trip.send([{ ...trip.fix(0), speedKmh: -1, heading: -1 }])).toEqual(['accepted']);
    expect(await trip.latest()).toMatchObject({ ...P, speedKmh: null, heading: null });
  });

  it('is never refused for coming too soon', async () => {
    const { server, trip } = await setUp();
    server.clock.advance(10 * MINUTE_MS);
    const parked = Array.from({ length: 600 }, (_, second) => trip.fix(second * SECOND_MS));
    expect(await trip.send(parked.slice(0, 500))).toEqual(accepted(500));
    expect(await trip.send(parked.slice(500))).toEqual(accepted(100));
    expect(freshnessOf((await trip.latest())!.at, server.clock.now())).toBe('fresh');
    expect(await trip.history()).toHaveLength(2);
  });

  it('that is repeated after a lost reply stores and announces nothing twice', async () => {
    const { server, trip } = await setUp();
    const watcher = await watch(trip);
    server.clock.advance(6 * MINUTE_MS);
    const fixes = drive(trip, 12);

    await trip.send(fixes.slice(0, 10));
    expect(await trip.send(fixes.slice(0, 10))).toEqual(accepted(10));
    expect(await trip.send(fixes)).toEqual(accepted(12));
    expect((await watcher.heard()).map(({ at }) => at)).toEqual([fixes[9]!.at, fixes[11]!.at]);
    expect(await trip.history()).toEqual([fixes[0], fixes[10]]);
  });
});

describe('the time of a fix', () => {
  it('may be two minutes ahead, and a fix from 2037 does not freeze the marker', async () => {
    const { trip } = await setUp();
    const future = { ...trip.fix(0), at: '2037-03-01T06:00:00Z' };
    expect(await trip.send([future, trip.fix(0)])).toEqual(['in_future', 'accepted']);
    expect((await trip.latest())?.at).toBe(trip.fix(0).at);
    expect(await trip.send([trip.fix(2 * MINUTE_MS), trip.fix(2 * MINUTE_MS + 1)])).toEqual([
      'accepted',
      'in_future',
    ]);
  });

  it.each([3 * HOUR_MS, -3 * HOUR_MS, -20_000 * DAY_MS])(
    'is corrected for a clock that is %i ms off, and a slow repeat is still a repeat',
    async (skewMs) => {
      const { server, trip } = await setUp();
      const watcher = await watch(trip);
      expect(await trip.send([trip.fix(skewMs)], server.clock.in(skewMs))).toEqual(['accepted']);

      await server.restart();
      server.clock.advance(MINUTE_MS);
      const sentAt = server.clock.in(skewMs - 9 * SECOND_MS);
      expect(await trip.send([trip.fix(skewMs)], sentAt)).toEqual(['accepted']);
      expect((await trip.latest())?.at).toBe(trip.fix(0).at);
      expect(await trip.history()).toEqual([trip.fix(0)]);
      expect(watcher.positions).toHaveLength(1);
    },
  );

  it('is left alone when the clock is under two minutes off', async () => {
    const { server, trip } = await setUp();
    await trip.send([trip.fix(90 * SECOND_MS)], server.clock.in(90 * SECOND_MS));
    expect((await trip.latest())?.at).toBe(trip.fix(90 * SECOND_MS).at);
  });

  it('orders the history and holds the marker, whatever arrives later', async () => {
    const { server, trip } = await setUp();
    const watcher = await watch(trip);
    server.clock.advance(20 * MINUTE_MS);
    const fixes = drive(trip, 41);

    await trip.send(fixes.slice(40));
    expect(await trip.send(fixes.slice(0, 40))).toEqual(accepted(40));
    expect(await trip.latest()).toMatchObject(fixes[40]!);
    expect(await trip.history()).toEqual(fixes.filter((_, index) => index % 10 === 0));
    expect(await watcher.heard()).toHaveLength(1);
  });

  it('and not that of its upload says when the truck was last seen', async () => {
    const { server, trip } = await setUp();
    server.clock.advance(30 * MINUTE_MS);
    await trip.send([trip.fix(0)]);
    expect(freshnessOf((await trip.latest())!.at, server.clock.now())).toBe('silent');
  });

  it('must lie within the trip, though the fix may arrive after delivery', async () => {
    const { server, trip } = await setUp();
    const early = [trip.fix(-2 * MINUTE_MS - 1), trip.fix(-2 * MINUTE_MS)];
    expect(await trip.send(early)).toEqual(['before_trip', 'accepted']);

    server.clock.advance(10 * MINUTE_MS);
    await trip.owner.call(shipmentRoutes.confirmDelivery, trip.params);
    server.clock.advance(HOUR_MS);
    const late = [trip.fix(9 * MINUTE_MS), trip.fix(11 * MINUTE_MS)];
    expect(await trip.send(late)).toEqual(['accepted', 'after_trip']);
    expect((await trip.latest())?.at).toBe(late[0]!.at);
  });
});

describe('the place of a fix', () => {
  const HALF_MINUTE = 30 * SECOND_MS;
  const NOWHERE = { lat: 0, lng: 0 };

  async function sendEach(points: (typeof P)[]) {
    const { server, trip } = await setUp();
    server.clock.advance(HOUR_MS);
    const fixes = points.map((point, index) => trip.fix(index * HALF_MINUTE, point));
    const answers: string[] = [];
    for (const fix of fixes) answers.push(...(await trip.send([fix])));
    return { trip, fixes, answers };
  }

  it('is never 0,0, not even at first', async () => {
    const { answers } = await sendEach([NOWHERE, P, NOWHERE, P]);
    expect(answers).toEqual(['no_signal', 'accepted', 'no_signal', 'accepted']);
  });

  it('is refused as a spike, however often good fixes and spikes alternate', async () => {
    const { answers, trip } = await sendEach([P, CANKAYA, P, CANKAYA, P, CANKAYA]);
    expect(answers).toEqual(['accepted', 'spike', 'accepted', 'spike', 'accepted', 'spike']);
    expect(await trip.latest()).toMatchObject(P);
  });

  it('stays a spike when it is sent three times', async () => {
    const { trip, fixes } = await sendEach([P, CANKAYA]);
    expect(await trip.send([fixes[1]!, fixes[1]!, fixes[1]!])).toEqual(['spike', 'spike', 'spike']);
  });

  it('is overruled by three agreeing fixes, in the history too', async () => {
    const { answers, trip, fixes } = await sendEach([CANKAYA, P, P, P]);
    expect(answers).toEqual(['accepted', 'spike', 'spike', 'accepted']);
    expect(await trip.latest()).toMatchObject(fixes[3]!);
    expect(await trip.history()).toEqual([fixes[1]]);
  });

  it('is overruled within one upload in the same way', async () => {
    const { server, trip } = await setUp();
    server.clock.advance(HOUR_MS);
    const fixes = [CANKAYA, P, P, P].map((point, index) => trip.fix(index * HALF_MINUTE, point));
    await trip.send(fixes);
    expect(await trip.history()).toEqual([fixes[1]]);
  });

  it.each([0, 10])(
    'stays a spike as fix %i of four hours that are sent again after a lost reply',
    async (nth) => {
      const { server, trip } = await setUp();
      server.clock.advance(4 * HOUR_MS);
      const fixes = drive(trip, 480, { kmh: 10 }).with(nth, trip.fix(nth * HALF_MINUTE, CANKAYA));
      await trip.send(fixes);
      const history = await trip.history();
      expect(history).not.toContainEqual(fixes[nth]);

      expect(await trip.send(fixes)).toEqual(accepted(480).with(nth, 'spike'));
      expect(await trip.history()).toEqual(history);
    },
  );

  it.each([0, 2, 3])('is a spike as fix %i of four that come hours late', async (nth) => {
    const { server, trip } = await setUp();
    server.clock.advance(4 * HOUR_MS);
    await trip.send([trip.fix(4 * HOUR_MS)]);
    const late = drive(trip, 4).with(nth, trip.fix(nth * HALF_MINUTE, CANKAYA));
    expect(await trip.send(late)).toEqual(accepted(4).with(nth, 'spike'));
  });

  it('is not overruled by older fixes, however many agree', async () => {
    const { server, trip } = await setUp();
    server.clock.advance(HOUR_MS);
    const fixes = [CANKAYA, CANKAYA, CANKAYA, P].map((at, nth) => trip.fix(nth * HALF_MINUTE, at));
    await trip.send(fixes.slice(3));
    expect(await trip.send(fixes)).toEqual(['spike', 'spike', 'spike', 'accepted']);
    expect(await trip.history()).toEqual(fixes.slice(3));
  });

  it('may be 300 km on after four hours', async () => {
    const { server, trip } = await setUp();
    server.clock.advance(4 * HOUR_MS);
    expect(await trip.send([trip.fix(0), trip.fix(4 * HOUR_MS, CANKAYA)])).toEqual(accepted(2));
  });
});

describe('a phone that was offline', () => {
  it('for 30 minutes leaves no hole in the history', async () => {
    const { server, trip } = await setUp();
    const fixes = drive(trip, 81);
    server.clock.advance(5 * MINUTE_MS);
    await trip.send(fixes.slice(0, 10));
    server.clock.advance(35 * MINUTE_MS);
    await trip.send(fixes.slice(70));
    const trail = async () =>
      trailLegs((await trip.owner.call(trackingRoutes.trail, trip.params)).points);
    expect((await trail()).map(({ gap }) => gap)).toEqual([true, false]);

    await trip.send(fixes.slice(10, 70));
    const times = (await trip.history()).map(({ at }) => Date.parse(at));
    expect(times.slice(1).map((at, index) => at - times[index]!)).toEqual(
      Array(8).fill(HISTORY_SLOT_MS),
    );
    expect((await trail()).map(({ gap }) => gap)).toEqual([false]);
  });

  it('for a day gets its 10,000 fixes accepted, and their history read in pages', async () => {
    const { server, trip } = await setUp();
    server.clock.advance(DAY_MS);
    const fixes = drive(trip, 10_000, { everyMs: DAY_MS / 10_000, kmh: 10 });
    for (let sent = 0; sent < fixes.length; sent += 500)
      expect(await trip.send(fixes.slice(sent, sent + 500))).toEqual(accepted(500));
    expect(await trip.latest()).toMatchObject(fixes.at(-1)!);
    expect(await trip.history()).toHaveLength(DAY_MS / HISTORY_SLOT_MS);
  });
});
