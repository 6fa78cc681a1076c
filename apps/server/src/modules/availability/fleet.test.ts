import {
  availabilityRoutes,
  DAY_MS,
  fleetRoutes,
  MINUTE_MS,
  RETURN_LOAD_DAYS,
} from '@freight-match/core';
import { beforeEach, expect, test } from 'vitest';
import { startServer, type Person, type TestServer } from '../../../test';
import {
  addTruck,
  book,
  deliver,
  postOf,
  postTruck,
  TOMORROW,
  towns,
} from '../../../test/availability';

let server: TestServer;
let owner: Person;
let carrier: Person;

beforeEach(async () => {
  server = await startServer();
  [owner, carrier] = await Promise.all([server.signUp('cargo'), server.signUp('carrier')]);
  return server.close;
});

const outlook = () => carrier.call(fleetRoutes.outlook);

async function haul(vehicleId: string, destination = towns.ankara) {
  await deliver({ owner, carrier }, await book({ owner, carrier }, vehicleId, { destination }));
  server.clock.advance(MINUTE_MS);
}

test("a carrier's posted days are those of their own open posts", async () => {
  const { vehicleId } = await postTruck(carrier, { dateTo: '2027-03-04' });
  await carrier.call(availabilityRoutes.withdraw, { params: await postTruck(carrier) });
  await postTruck(await server.signUp('carrier'));
  expect((await outlook()).posted).toEqual([{ vehicleId, date: TOMORROW, dateTo: '2027-03-04' }]);
});

test('a vehicle is at its last drop until it is posted again, or some days have passed', async () => {
  const [posted, idle] = [await addTruck(carrier), await addTruck(carrier)];
  await haul(posted.id);
  await haul(idle.id);
  await haul(idle.id, towns.izmir);
  await carrier.call(availabilityRoutes.post, postOf(posted));

  const { lat, lng, provinceCode, district } = towns.izmir;
  expect((await outlook()).lastDrops).toEqual([
    { vehicleId: idle.id, areaCenter: { lat, lng }, provinceCode, district },
  ]);
  server.clock.advance(RETURN_LOAD_DAYS * DAY_MS);
  expect((await outlook()).lastDrops).toEqual([]);
});
