import { baseMap, decodePolyline, placeRoutes } from '@freight-match/core';
import { expect, test } from 'vitest';
import { startServer } from '../../../test';

const GEBZE = '40.80276,29.43068';
const ANKARA = '39.91987,32.85427';
const GOKCEADA = '40.2,25.9';
const SOFIA = '42.7,23.32';

test('a search gives places that a load can be posted with', async () => {
  const ayse = await (await startServer()).signUp('cargo');
  const query = { q: 'KOCAELİ/GEBZE', limit: 1 };
  expect(await ayse.call(placeRoutes.search, { query })).toMatchObject({
    items: [{ label: 'Gebze, Kocaeli', provinceCode: 41, district: 'Gebze', approximate: false }],
    nextCursor: null,
  });
});

test('a map pick keeps its point, and its district can be corrected from the list', async () => {
  const ayse = await (await startServer()).signUp('cargo');
  const picked = await ayse.call(placeRoutes.at, { query: { point: '40.81,29.44' } });
  expect(picked).toMatchObject({ lat: 40.81, lng: 29.44, provinceCode: 41, district: 'Gebze' });

  const { items } = await ayse.call(placeRoutes.districts, { query: { provinceCode: 34 } });
  expect(items).toHaveLength(39);
});

test('a route runs from point to point and is marked as an estimate', async () => {
  const mehmet = await (await startServer()).signUp('carrier');
  const route = await mehmet.call(placeRoutes.route, { query: { from: GEBZE, to: ANKARA } });
  expect(route.estimated).toBe(true);
  expect(route.distanceKm).toBeGreaterThan(370);
  expect(route.distanceKm).toBeLessThan(420);
  expect(decodePolyline(route.polyline).at(-1)).toEqual({ lat: 39.91987, lng: 32.85427 });
});

test.each([
  ['/places?q=', 'q', 'invalid'],
  ['/places?q=a%00', 'q', 'invalid'],
  ['/places/at?point=north', 'point', 'invalid'],
  [`/places/at?point=${SOFIA}`, 'point', 'outside_turkey'],
  ['/places/districts?provinceCode=82', 'provinceCode', 'invalid'],
  [`/routes?from=${SOFIA}&to=${ANKARA}`, 'from', 'outside_turkey'],
  [`/routes?from=${GEBZE}&to=${GOKCEADA}`, 'to', 'no_road_route'],
  [`/routes?from=${GEBZE}&to=${ANKARA}&vehicleType=ship`, 'vehicleType', 'invalid'],
])('%s is refused, naming %s', async (path, field, code) => {
  const ayse = await (await startServer()).signUp('cargo');
  const reply = await ayse.fetch(path);
  expect(reply.status).toBe(422);
  expect(await reply.json()).toMatchObject({
    error: { code, fields: { [field]: expect.any(String) } },
  });
});

test('the base map is public and cacheable, and has every layer', async () => {
  const reply = await (await startServer()).stranger.fetch('/basemap');
  expect(reply.headers.get('cache-control')).toMatch(/^public, max-age=/);
  const layers = baseMap.parse(await reply.json()).features.map((f) => f.properties.layer);
  expect([...new Set(layers)].join()).toBe('neighbours,land,water,provinces,roads,labels');
});
