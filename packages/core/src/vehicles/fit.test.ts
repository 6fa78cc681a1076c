import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../time';
import { describeMisfits, loadingMisfits, misfits } from './fit';
import { holdTimes } from './holds';

const hour = (n) => new Date(Date.UTC(2027, 0, 7) + n * HOUR_MS).toISOString();

const truck = (...holds) => ({
  type: 'truck',
  body: 'tenteli',
  capacityKg: 24000,
  volumeM3: 90,
  holds,
});

/** A load whose span is hours 10 to 16. */
const load = (loadType, weightKg, rest = {}) => ({
  loadType,
  weightKg,
  volumeM3: null,
  vehicleType: 'truck',
  bodies: [],
  pickupTo: hour(10),
  durationMin: 360,
  ...rest,
});

const hold = (loadType, weightKg, from, until, rest = {}) => ({
  loadType,
  weightKg,
  volumeM3: null,
  from: hour(from),
  until: until === null ? null : hour(until),
  aboard: false,
  ...rest,
});

const reasons = (vehicle, wanted) => misfits(vehicle, wanted).map(({ reason }) => reason);

it('gives every reason, capacity first', () => {
  const van = { type: 'van', body: null, capacityKg: 1500, volumeM3: 10, holds: [] };
  const found = misfits(van, load('full', 12000, { volumeM3: 40, bodies: ['frigo'] }));
  expect(found.map(({ reason }) => reason)).toEqual(['capacity', 'volume', 'type', 'body']);
  expect(describeMisfits(found).tr).toMatch(
    /^Kapasite yetersiz: araç 1\.500 kg taşır, yük 12\.000/,
  );
});

it('lets a full load use the whole capacity, but not a partial one', () => {
  expect(reasons(truck(), load('full', 24000))).toEqual([]);
  expect(reasons(truck(), load('partial', 24000))).toEqual(['capacity']);
});

describe('holds', () => {
  it('keep a full load off a vehicle that has any other', () => {
    expect(reasons(truck(hold('partial', 100, 15, 20)), load('full', 1000))).toEqual(['booked']);
  });

  it('keep a partial load off a vehicle that has a full one', () => {
    expect(reasons(truck(hold('full', 100, 5, 11)), load('partial', 1000))).toEqual(['booked']);
  });

  it('leave the return load bookable', () => {
    expect(reasons(truck(hold('full', 24000, 4, 10)), load('full', 24000))).toEqual([]);
  });

  it('add up when they overlap each other', () => {
    const shared = truck(hold('partial', 8000, 9, 15), hold('partial', 10000, 11, 17));
    expect(reasons(shared, load('partial', 6000))).toEqual([]);
    expect(misfits(shared, load('partial', 7000))).toEqual([
      { reason: 'weightLeft', freeKg: 6000, weightKg: 7000 },
    ]);
  });

  it('count at their peak when one follows the other', () => {
    const inTurn = truck(hold('partial', 8000, 9, 12), hold('partial', 10000, 12, 17));
    expect(reasons(inTurn, load('partial', 14000))).toEqual([]);
  });

  it('take volume too', () => {
    const bulky = truck(hold('partial', 1000, 9, 15, { volumeM3: 80 }));
    expect(reasons(bulky, load('partial', 1000, { volumeM3: 11 }))).toEqual(['volume']);
  });

  it('start at loading, and have no end once overdue', () => {
    const timing = { pickupTo: hour(10), durationMin: 120, loadedAt: hour(3) };
    expect(holdTimes(timing, hour(4))).toEqual({ from: hour(3), until: hour(5) });
    expect(holdTimes(timing, hour(6))).toEqual({ from: hour(3), until: null });
    expect(reasons(truck(hold('full', 100, 3, null)), load('full', 100))).toEqual(['booked']);
  });
});

it('checks a loading against the goods aboard, whenever they were due', () => {
  const earlier = hold('partial', 20000, 0, 2, { aboard: true });
  expect(loadingMisfits(truck(earlier), load('partial', 5000))).toHaveLength(1);
  expect(loadingMisfits(truck({ ...earlier, aboard: false }), load('partial', 5000))).toEqual([]);
});
