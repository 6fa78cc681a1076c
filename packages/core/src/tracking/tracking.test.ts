import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { dutyAfter, minutesWithRests, rested, type Duty } from './eta';
import { freshnessOf } from './freshness';
import { fixOf, thin } from './phone';
import { newerOf, type Fix } from './position';
import { clockOffsetMs } from './screening';
import { trailLegs } from './trail';

const KM_PER_DEGREE = 111.195;
const NINE = Date.parse('2027-03-01T06:00:00Z');

const fix = (ms: number, kmNorth = 0): Fix => ({
  lat: 40.8 + kmNorth / KM_PER_DEGREE,
  lng: 29.43,
  speedKmh: null,
  heading: null,
  at: NINE + ms,
});

describe('what the phone keeps', () => {
  const location = (speed: number | null, heading: number | null) => ({
    coords: { latitude: 40.8, longitude: 29.43, speed, heading },
    timestamp: NINE,
  });

  it('turns metres a second into km/h', () => {
    expect(fixOf(location(25, 90))).toMatchObject({ speedKmh: 90, heading: 90 });
  });

  it.each([-1, NaN, null])(
    'keeps a fix whose speed and heading are %s, with both null',
    (unknown) => {
      expect(fixOf(location(unknown, unknown))).toEqual(fix(0));
    },
  );

  it('keeps 20 of 600 fixes from a parked truck', () => {
    const parked = Array.from({ length: 600 }, (_, second) => fix(second * SECOND_MS));
    expect(thin(parked, null)).toHaveLength(20);
  });

  it('keeps a move of over 200 m without waiting for 30 s', () => {
    const [short, long] = [fix(5 * SECOND_MS, 0.19), fix(10 * SECOND_MS, 0.21)];
    expect(thin([short, long], fix(0))).toEqual([long]);
  });

  it('goes on keeping fixes after the clock is set back', () => {
    expect(thin([fix(-HOUR_MS)], fix(0))).toHaveLength(1);
  });
});

describe("a phone's clock", () => {
  it('is corrected only beyond two minutes', () => {
    expect(clockOffsetMs(2 * MINUTE_MS, 0)).toBe(0);
    expect(clockOffsetMs(-3 * MINUTE_MS, 0)).toBe(-3 * MINUTE_MS);
  });

  it('keeps its offset through a slow upload, and loses it once it is put right', () => {
    expect(clockOffsetMs(3 * HOUR_MS - 14 * SECOND_MS, 3 * HOUR_MS)).toBe(3 * HOUR_MS);
    expect(clockOffsetMs(-SECOND_MS, 3 * HOUR_MS)).toBe(0);
  });
});

describe('a marker', () => {
  it.each([
    [2, 'fresh'],
    [2.1, 'ageing'],
    [10, 'ageing'],
    [10.1, 'silent'],
  ])('after %d minutes is %s', (minutes, freshness) => {
    expect(freshnessOf(NINE, NINE + minutes * MINUTE_MS)).toBe(freshness);
  });

  it('is never moved back by a slow poll', () => {
    const [polled, pushed] = [{ at: '2027-03-01T06:00:00Z' }, { at: '2027-03-01T06:00:30Z' }];
    expect(newerOf(pushed, polled)).toBe(pushed);
    expect(newerOf(pushed, null)).toBe(pushed);
  });
});

it('dashes a trail only where a whole slot is missing', () => {
  const trail = [0, 9, 10, 40, 45].map((minute) => ({
    ...fix(0, minute),
    at: new Date(NINE + minute * MINUTE_MS).toISOString(),
  }));
  expect(trailLegs(trail)).toEqual([
    { gap: false, line: trail.slice(0, 3) },
    { gap: true, line: trail.slice(2, 4) },
    { gap: false, line: trail.slice(3) },
  ]);
});

describe('legal rests', () => {
  it.each([
    [270, 270],
    [271, 271 + 45],
    [540, 540 + 45],
    [541, 541 + 45 + 660],
    [1100, 1100 + 2 * (45 + 660)],
  ])('make %i minutes at the wheel of a truck take %i', (driveMin, total) => {
    expect(minutesWithRests(driveMin, 'truck')).toBe(total);
  });

  it('do not bind a van', () => {
    expect(minutesWithRests(600, 'van')).toBe(600);
  });

  /** The hours after stretches of so many minutes at so many km/h, with a fix every minute. */
  function after(...stretches: [minutes: number, kmh: number][]): Duty {
    let north = 0;
    return stretches
      .flatMap(([minutes, kmh]) => Array<number>(minutes).fill(kmh / 60))
      .reduce((duty, km) => dutyAfter(duty, fix(0, north), fix(MINUTE_MS, (north += km))), rested);
  }

  it('count the hours already driven', () => {
    expect(minutesWithRests(60, 'truck', after([240, 70]))).toBe(60 + 45);
  });

  it('count a stop under way towards the break, and a finished one in full', () => {
    expect(minutesWithRests(60, 'truck', after([240, 70], [30, 0]))).toBe(60 + 15);
    expect(minutesWithRests(60, 'truck', after([240, 70], [45, 0], [5, 70]))).toBe(60);
  });

  it('hold the arrival steady through a night of rest', () => {
    const day: [number, number][] = [
      [260, 70],
      [45, 0],
      [260, 70],
    ];
    expect(minutesWithRests(120, 'truck', after(...day, [60, 0]))).toBe(120 + 600);
    expect(minutesWithRests(120, 'truck', after(...day, [360, 0]))).toBe(120 + 300);
  });

  it('are not cut short by a walk across the lorry park', () => {
    const night = after([260, 70], [45, 0], [260, 70], [300, 0], [3, 6], [3, -6], [54, 0]);
    expect(minutesWithRests(120, 'truck', night)).toBe(120 + 300);
  });

  it('stay due for a driver a little past a limit, and not once a second one must be driving', () => {
    expect(minutesWithRests(60, 'truck', after([280, 70]))).toBe(60 + 45);
    expect(minutesWithRests(60, 'truck', after([270, 70], [45, 0], [280, 70]))).toBe(60 + 660);
    expect(minutesWithRests(60, 'truck', after([360, 70]))).toBe(60);
  });

  it('take a night with the phone off as rest', () => {
    const morning = dutyAfter(after([260, 70]), fix(0), fix(12 * HOUR_MS, 10));
    expect(morning).toMatchObject({ stintMin: 0, dayMin: 0 });
  });
});
