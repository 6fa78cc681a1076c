import { historySlot, HOUR_MS, MINUTE_MS, SECOND_MS } from '@freight-match/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { startServer } from '../../../test';
import { P, tripUnderWay } from '../../../test/tracking';

const DEGREES_AN_HOUR = 0.7;

/** How long each step of a drive takes, and how fast it goes north and east, up to 100 km/h. */
const step = fc.record({
  ms: fc.oneof(
    fc.integer({ min: 1, max: 40 * SECOND_MS }),
    fc.integer({ min: 1, max: 12 * MINUTE_MS }),
  ),
  north: fc.double({ min: -1, max: 1, noNaN: true }),
  east: fc.double({ min: -1, max: 1, noNaN: true }),
});

/** A drive, and its fixes shuffled, some of them repeated, and cut into uploads. */
const deliveries = fc.array(step, { minLength: 1, maxLength: 30, size: 'max' }).chain((steps) => {
  const all = steps.map((_, index) => index);
  return fc.record({
    steps: fc.constant(steps),
    order: fc.array(fc.constantFrom(...all), { maxLength: 15 }).chain((repeats) => {
      const sent = [...all, ...repeats];
      return fc.shuffledSubarray(sent, { minLength: sent.length });
    }),
    uploadSize: fc.integer({ min: 1, max: 12 }),
    atOnce: fc.boolean(),
  });
});

it('gives the same latest position and history for any order, repetition or batching', async () => {
  const server = await startServer();
  const { owner, driver } = await tripUnderWay(server);

  const property = fc.asyncProperty(deliveries, async ({ steps, order, uploadSize, atOnce }) => {
    const trip = await tripUnderWay(server, { owner, driver });
    let [ms, { lat, lng }] = [0, P];
    const fixes = steps.map((next) => {
      ms += next.ms;
      lat += (next.north * DEGREES_AN_HOUR * next.ms) / HOUR_MS;
      lng += (next.east * DEGREES_AN_HOUR * next.ms) / HOUR_MS;
      return trip.fix(ms, { lat, lng });
    });
    server.clock.advance(ms);

    const unsent = order.map((index) => fixes[index]!);
    const uploads: Promise<string[]>[] = [];
    while (unsent.length > 0) {
      uploads.push(trip.send(unsent.splice(0, uploadSize)));
      if (!atOnce) await uploads.at(-1);
    }

    const slots = fixes.map(({ at }) => historySlot(Date.parse(at)));
    expect(new Set((await Promise.all(uploads)).flat())).toEqual(new Set(['accepted']));
    expect(await trip.latest()).toMatchObject(fixes.at(-1)!);
    expect(await trip.history()).toEqual(
      fixes.filter((_, index) => slots[index] !== slots[index - 1]),
    );
  });
  await fc.assert(property, { seed: 5, numRuns: 30 });
}, 120_000);
