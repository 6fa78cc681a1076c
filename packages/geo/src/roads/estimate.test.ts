import { decodePolyline, greatCircleKm, type Point, type VehicleType } from '@freight-match/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createGeo } from '../geo';
import { gazetteer } from '../places/gazetteer';
import { turkishTerrain } from '../turkish-terrain';
import { cellOf } from './grid';

const geo = createGeo();
const at = (name: string): Point => geo.searchPlaces(name, 1)[0]!;
const km = (from: string, to: string, type: VehicleType = 'truck'): number | null =>
  geo.roadKm(at(from), at(to), type);

const landIn = (south: number, west: number, north: number, east: number): fc.Arbitrary<Point> =>
  fc
    .record({ lat: fc.nat(10_000), lng: fc.nat(10_000) })
    .map(({ lat, lng }) => ({
      lat: south + ((north - south) * lat) / 10_000,
      lng: west + ((east - west) * lng) / 10_000,
    }))
    .filter((point) => geo.placeAt(point) !== null);
const vehicle = fc.constantFrom<VehicleType>('truck', 'van');

test('a van may use the city bridge, while a lorry goes round by the north', () => {
  expect(km('Kadıköy', 'Beşiktaş', 'van')).toBeLessThan(20);
  expect(km('Kadıköy', 'Beşiktaş', 'lorry')).toBeGreaterThan(50);
});

test('a van is quicker than a truck on the same road', () => {
  const truck = geo.estimateRoute(at('Gebze'), at('Ankara'), 'truck')!;
  const van = geo.estimateRoute(at('Gebze'), at('Ankara'), 'van')!;
  expect(van.distanceKm).toBe(truck.distanceKm);
  expect(van.durationMin).toBeLessThan(truck.durationMin);
  expect(truck.durationMin / 60).toBeCloseTo(5.5, 0);
});

test('a bay is driven round', () => {
  expect(greatCircleKm(at('Datça'), at('Bodrum'))).toBeLessThan(45);
  expect(km('Datça', 'Bodrum')).toBeGreaterThan(180);
});

test('a road reaches every port, gate, zone and district, except those on islands', () => {
  const { districts, sites } = gazetteer();
  const ankara = at('Ankara');
  const cutOff = [...districts, ...sites.map(({ place }) => place)]
    .filter((place) => geo.roadKm(place, ankara, 'truck') === null)
    .map(({ district }) => district);
  expect(cutOff).toEqual(['Marmara', 'Bozcaada', 'Gökçeada', 'Adalar']);
});

test('there is no road to a point abroad, and no distance to the same point', () => {
  expect(geo.estimateRoute(at('Edirne'), { lat: 42.7, lng: 23.32 }, 'truck')).toBeNull();
  expect(km('Gebze', 'Gebze')).toBe(0);
});

test('a distance is that of the route, the same both ways, and not under the great circle', () => {
  const anywhere = landIn(35.8, 26, 42.1, 44.8);
  fc.assert(
    fc.property(anywhere, anywhere, vehicle, (from, to, type) => {
      const distance = geo.roadKm(from, to, type);
      expect(geo.estimateRoute(from, to, type)?.distanceKm ?? null).toBe(distance);
      expect(geo.roadKm(to, from, type)).toBe(distance);
      expect(geo.roadKmAround(from, type)(to)).toBe(distance);
      expect(distance ?? Infinity).toBeGreaterThanOrEqual(greatCircleKm(from, to));
    }),
    { seed: 1, numRuns: 300 },
  );
}, 60_000);

type LatLng = [number, number];

/** Midway between the shores, written down apart from the router's own picture of the land. */
// prettier-ignore
const seaLanes: LatLng[][] = [
  // From the Aegean through the Dardanelles, Marmara and the Bosphorus to the Black Sea.
  [
    [40.0, 26.0], [40.025, 26.2], [40.07, 26.32], [40.147, 26.389], [40.205, 26.385],
    [40.225, 26.46], [40.34, 26.637], [40.41, 26.74], [40.72, 27.4], [40.85, 28.2], [40.9, 28.9],
    [41.0, 28.997], [41.03, 29.003], [41.046, 29.035], [41.075, 29.052], [41.1, 29.061],
    [41.12, 29.08], [41.155, 29.058], [41.18, 29.08], [41.203, 29.112], [41.3, 29.2],
  ],
  // The Gulf of İzmit.
  [[40.72, 29.2], [40.752, 29.515], [40.735, 29.65], [40.738, 29.81], [40.738, 29.9]],
  // The Gulf of Gemlik.
  [[40.45, 28.6], [40.43, 28.95], [40.445, 29.1]],
];

const cityBridge = { lat: 41.046, lng: 29.035 };
const lorryBridges = [
  { lat: 41.203, lng: 29.112 },
  { lat: 40.752, lng: 29.515 },
  { lat: 40.34, lng: 26.637 },
];

const segmentsOf = (line: Point[]): [Point, Point][] =>
  line.slice(1).map((end, start) => [line[start]!, end]);
const laneSegments = seaLanes.flatMap((lane) =>
  segmentsOf(lane.map(([lat, lng]) => ({ lat, lng }))),
);

const side = (a: Point, b: Point, p: Point): number =>
  (b.lng - a.lng) * (p.lat - a.lat) - (b.lat - a.lat) * (p.lng - a.lng);

const seaCrossings = (line: Point[]): Point[] =>
  segmentsOf(line).flatMap(([a, b]) =>
    laneSegments
      .filter(([c, d]) => side(a, b, c) * side(a, b, d) < 0 && side(c, d, a) * side(c, d, b) < 0)
      .map(([c, d]) => side(c, d, a) / (side(c, d, a) - side(c, d, b)))
      .map((t) => ({ lat: a.lat + t * (b.lat - a.lat), lng: a.lng + t * (b.lng - a.lng) })),
  );

test('no route crosses Marmara, its straits or its gulfs off a bridge', () => {
  // A point in the water is first moved to the nearest shore, which may be over the lane.
  const ashore = (area: fc.Arbitrary<Point>): fc.Arbitrary<Point> =>
    area.filter((point) => turkishTerrain().landAt(point) === cellOf(point));
  const end = fc.oneof(
    ashore(landIn(39.8, 26, 41.6, 30.3)),
    ashore(landIn(40.97, 28.95, 41.25, 29.15)),
    ashore(landIn(40.65, 29.3, 40.82, 29.98)),
    ashore(landIn(39.98, 26.15, 40.45, 26.8)),
  );
  let crossed = 0;
  fc.assert(
    fc.property(end, end, vehicle, (from, to, type) => {
      const bridges = type === 'van' ? [cityBridge, ...lorryBridges] : lorryBridges;
      const line = decodePolyline(geo.estimateRoute(from, to, type)?.polyline ?? '');
      for (const crossing of seaCrossings(line)) {
        crossed++;
        expect(Math.min(...bridges.map((b) => greatCircleKm(b, crossing)))).toBeLessThan(1);
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
  expect(crossed).toBeGreaterThan(1000);
}, 60_000);
