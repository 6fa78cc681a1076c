import { addDays, greatCircleKm, type Demand, type VehicleOrder } from '@freight-match/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { ListedRow } from './listings';
import { PostIndex } from './post-index';

const oneOf = fc.constantFrom;
const hundredths = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const point = fc.oneof(
  fc.record({ lat: hundredths(36, 42), lng: hundredths(26, 45) }),
  fc.record({ lat: hundredths(41, 42), lng: hundredths(28, 30) }),
  fc.constant({ lat: 41.01, lng: 28.97 }),
);
const day = fc.nat(3).map((days) => addDays('2027-03-01', days));
const type = oneOf('truck' as const, 'van');

const row = fc
  .record({
    id: fc.uuid(),
    point,
    date: day,
    type,
    body: oneOf('tenteli' as const, 'frigo', null),
    radiusKm: oneOf(10, 100, 300),
    maxKg: oneOf(1500, 8000, 24_000),
  })
  .map(({ point, ...rest }): ListedRow => ({
    ...rest,
    ...point,
    dateTo: addDays(rest.date, 1),
    loadType: 'both',
    destinationProvinceCodes: [],
    capacityKg: 24_000,
    maxM3: null,
    booked: false,
  }));

const search = fc.record({
  pickup: point,
  date: day,
  vehicleType: fc.option(type, { nil: undefined, freq: 2 }),
  weightKg: oneOf(0, 5000),
  maxDistanceKm: oneOf(30, 300),
  order: oneOf<VehicleOrder>('nearest', 'capacity', 'newest'),
});

test('batch after batch, the index gives what a look at every post gives', () => {
  const rows = fc.sample(row, { seed: 1, numRuns: 3000, unbiased: true });
  const index = new PostIndex();
  for (const each of rows) index.add(each);
  for (const { id } of rows.splice(0, 1000)) index.remove(id);

  let seen = 0;
  const agrees = fc.property(search, ({ order, ...asked }) => {
    const km = (post: ListedRow) => greatCircleKm(asked.pickup, post);
    const keyOf = (post: ListedRow) =>
      ({ nearest: -km(post), capacity: post.maxKg, newest: 0 })[order];
    const wanted = rows
      .filter((post) => post.date <= asked.date && asked.date <= post.dateTo)
      .filter((post) => post.type === (asked.vehicleType ?? post.type))
      .filter((post) => post.maxKg >= asked.weightKg)
      .filter((post) => km(post) <= Math.min(post.radiusKm, asked.maxDistanceKm) + 0.001)
      .sort((a, b) => keyOf(b) - keyOf(a) || (a.id < b.id ? 1 : -1));

    const demand: Demand = { ...asked, dateTo: asked.date, loadType: 'both', bodies: [] };
    const first = index.next({ demand, order, size: 5 });
    const second = index.next({ demand, order, size: 9, after: first.at(-1) });
    const given = [...first, ...second].map(([, id]) => rows.find((post) => post.id === id)!);

    // Two points can be equally far, and then rounding decides between them.
    expect(given.map((post) => keyOf(post).toFixed(6))).toEqual(
      wanted.slice(0, 14).map((post) => keyOf(post).toFixed(6)),
    );
    if (order !== 'nearest') expect(given).toEqual(wanted.slice(0, 14));
    expect(new Set(given).size).toBe(given.length);
    seen += given.length;
  });
  fc.assert(agrees, { seed: 2, numRuns: 400, unbiased: true });
  expect(seen).toBeGreaterThan(3000);
});
