import { greatCircleKm, loadRoutes, roundPoint, type Load } from '@freight-match/core';
import { expect, test } from 'vitest';
import { pickupOn, postCargo, towns } from '../../../test/availability';
import { at, startMarket } from '../../../test/market';

const paris = { ...towns.gebze, lat: 48.85, lng: 2.35 };

test('a faulty load is refused by field, and nothing is posted', async () => {
  const { owner } = await startMarket();
  for (const [field, details] of [
    ['weightKg', { weightKg: 0 }],
    ['destination', { destination: towns.gebze }],
    ['origin', { origin: paris }],
    ['destination', { destination: paris }],
    ['pickupTo', pickupOn('2027-02-28')],
    ['pickupTo', pickupOn('2028-03-05')],
    ['pickupTo', { pickupFrom: pickupOn('2027-03-09').pickupFrom }],
  ] as const)
    await expect(postCargo(owner, details), field).rejects.toHaveProperty([
      'detail',
      'fields',
      field,
    ]);
  expect((await owner.call(loadRoutes.own)).total).toBe(0);
});

test('a job between neighbouring doors is valid', async () => {
  const { owner } = await startMarket();
  const destination = { ...towns.gebze, lat: towns.gebze.lat + 0.001 };
  expect((await postCargo(owner, { destination })).status).toBe('open');
});

test("carriers see a rounded point and a real district, never the sender's text", async () => {
  const { owner, carrier } = await startMarket();
  const origin = { ...towns.gebze, label: 'Depo 4', district: 'Depo 4', address: 'Depo 4' };
  const seen = await carrier.call(loadRoutes.get, at(await postCargo(owner, { origin })));
  expect(seen.origin).toMatchObject({ lat: 40.8, lng: 29.43, district: 'Gebze' });
  expect(JSON.stringify(seen)).not.toContain('Depo 4');
});

test('paging through a search gives what a full scan gives, ties included', async () => {
  const { owner, carrier } = await startMarket();
  const { gebze, tuzla, fatih, izmit, bolu, izmir } = towns;
  const open: Load[] = [];
  for (const origin of [bolu, gebze, fatih, izmir, izmit, tuzla])
    for (const loadType of ['full', 'partial', 'full', 'full'] as const)
      open.push(await postCargo(owner, { origin, loadType }));
  await owner.call(loadRoutes.cancel, at(open.pop()!));
  const centre = { lat: tuzla.lat, lng: tuzla.lng };
  const km = ({ origin }: Load) => greatCircleKm(centre, roundPoint(origin));

  for (const [radius, loadType] of [[30], [100, 'full'], [1000], [1000, 'partial']] as const) {
    const found: string[] = [];
    let cursor: string | undefined;
    do {
      const query = { ...centre, radius, loadType, limit: 3, cursor };
      const page = await carrier.call(loadRoutes.search, { query });
      found.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    const scan = open
      .filter((load) => km(load) <= radius && load.loadType === (loadType ?? load.loadType))
      .toSorted((a, b) => km(a) - km(b) || b.id.localeCompare(a.id));
    expect(found).toEqual(scan.map(({ id }) => id));
  }
});
