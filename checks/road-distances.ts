// Measures the embedded router against KGM's table, on provinces that the fit has not seen, and
// looks up every district of the population register.
import { provinceNames, type Point } from '@freight-match/core';
import { createGeo } from '@freight-match/geo';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import roadsJson from '../packages/geo/data/odbl/roads.json';
import { closedInKgmTable, fitRoads, type KnownDistance } from '../packages/geo/generator/fit';
import { itemAt, roadsFile, type RoadsFile } from '../packages/geo/src/files';
import { Network } from '../packages/geo/src/roads/network';
import { Router } from '../packages/geo/src/roads/router';
import { turkishTerrain } from '../packages/geo/src/turkish-terrain';

const FOLDS = 5;
const MAX_MEDIAN_ERROR_PERCENT = 3;
const SHORT_TRIP_KM = 300;

const shared = resolve(import.meta.dirname, '../../shared');
if (!existsSync(shared)) {
  console.log('road-distances: not run, because the reference tables are absent');
  process.exit(0);
}

const rowsOf = (path: string): string[][] =>
  readFileSync(resolve(shared, path), 'utf8')
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((row) => row.split(','));

const geo = createGeo();

function district(provinceCode = '', name = ''): Point {
  const found = geo.findDistrict(Number(provinceCode), name);
  assert.ok(found, `province ${provinceCode} has no district ${name}`);
  return found;
}

const register = rowsOf('uetds/mernis-districts.csv');
const found = new Set(register.map(([provinceCode, , , name]) => district(provinceCode, name)));
assert.equal(found.size, register.length, 'two names of the register give one district');
console.log(`road-distances: all ${found.size} districts of the register are known`);

interface Trip {
  from: Point;
  to: Point;
  km: number;
}

function errorsOf(roads: RoadsFile, trips: Trip[]): { km: number; percent: number }[] {
  const router = new Router(new Network(roads, closedInKgmTable), turkishTerrain());
  return trips.map(({ from, to, km }) => ({
    km,
    percent: Math.abs((router.km(from, to) ?? Infinity) / km - 1) * 100,
  }));
}

/** Gives the median. */
function report(title: string, errors: { percent: number }[]): number {
  const sorted = errors.map(({ percent }) => percent).sort((a, b) => a - b);
  const quantile = (q: number): number => itemAt(sorted, Math.round(q * (sorted.length - 1)));
  const figures = [0.5, 0.95, 1].map((q) => quantile(q).toFixed(1)).join(' / ');
  console.log(`road-distances: ${title}, ${sorted.length} pairs, median / p95 / worst ${figures}%`);
  return quantile(0.5);
}

const shipped = roadsFile.parse(roadsJson);
const seats = provinceNames.map((_, at) => geo.provinceSeat(at + 1));
const table = rowsOf('reference/kgm-province-distances.csv').map(
  ([from, , to, , km]): KnownDistance => ({ from: Number(from), to: Number(to), km: Number(km) }),
);
const betweenSeats = ({ from, to, km }: KnownDistance): Trip => ({
  from: geo.provinceSeat(from),
  to: geo.provinceSeat(to),
  km,
});

// Each fold fits afresh with no pair that touches its provinces, then measures among them.
const heldOut = Array.from({ length: FOLDS }, (_, fold) => {
  const isHeld = (provinceCode: number): boolean => provinceCode % FOLDS === fold;
  const seen = table.filter(({ from, to }) => !isHeld(from) && !isHeld(to));
  const unseen = table.filter(({ from, to }) => isHeld(from) && isHeld(to));
  return errorsOf(fitRoads(shipped, seats, seen), unseen.map(betweenSeats));
}).flat();

const median = report('provinces kept out of the fit', heldOut);
report(
  `of those, under ${SHORT_TRIP_KM} km`,
  heldOut.filter(({ km }) => km < SHORT_TRIP_KM),
);
report('provinces used in the fit', errorsOf(shipped, table.map(betweenSeats)));

const withinIzmir = rowsOf('reference/kgm-district-distances.csv').map(
  ([fromCode, from, toCode, to, km]): Trip => ({
    from: district(fromCode, from),
    to: district(toCode, to),
    km: Number(km),
  }),
);
report('districts of İzmir', errorsOf(shipped, withinIzmir));

assert.ok(median <= MAX_MEDIAN_ERROR_PERCENT, `the median error is ${median.toFixed(2)}%`);
