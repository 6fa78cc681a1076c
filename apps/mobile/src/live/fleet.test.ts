import type { LivePosition, TrackedVehicle } from '@freight-match/core';
import { hear, matchesSearch, movedOn } from './fleet';

const fix = (shipmentId: string, minute: number): LivePosition => ({
  shipmentId,
  lat: 40.8,
  lng: 29 + minute / 100,
  speedKmh: null,
  heading: null,
  at: `2027-03-01T09:${minute}:00.000Z`,
  kmLeft: 300,
  etaAt: `2027-03-01T15:${minute}:00.000Z`,
});

const origin = { lat: 40.8, lng: 29.43, label: 'Gebze', provinceCode: 41, district: 'Gebze' };
const destination = { lat: 38.4, lng: 27.1, label: 'Konak', provinceCode: 35, district: 'Konak' };

const lorry: TrackedVehicle = {
  vehicleId: 'lorry',
  plate: '34ABC123',
  vehicleType: 'lorry',
  carrierName: 'Işık Nakliyat',
  position: fix('a', 20),
  shipments: ['a', 'b'].map((id) => ({ id, origin, destination, etaAt: fix(id, 20).etaAt })),
};

test('a vehicle follows the newest fix of any of its shipments, in whatever order they came', () => {
  const moved = movedOn(lorry, hear(new Map(), [fix('b', 40), fix('b', 25), fix('a', 30)]));
  expect(moved.position).toEqual(fix('b', 40));
  expect(moved.shipments.map(({ etaAt }) => etaAt)).toEqual([
    fix('a', 30).etaAt,
    fix('b', 40).etaAt,
  ]);
});

test('a fix older than the fetched one moves nothing', () => {
  expect(movedOn(lorry, hear(new Map(), [fix('a', 10)]))).toBe(lorry);
});

test.each(['34 abc', 'isik', 'İZMİR', 'gebze'])('“%s” finds the vehicle', (search) => {
  expect(matchesSearch(lorry, search)).toBe(true);
});

test('another town does not', () => {
  expect(matchesSearch(lorry, 'Ankara')).toBe(false);
});
