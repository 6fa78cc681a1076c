import { availabilityRoutes, inviteRoutes, offerRoutes } from '@freight-match/core';
import { expect, test } from 'vitest';
import { startServer } from '../../../test';
import {
  addTruck,
  findVehicles,
  offerOf,
  postCargo,
  postOf,
  postTruck,
} from '../../../test/availability';

const successes = async (calls: Promise<unknown>[]) =>
  (await Promise.allSettled(calls)).filter(({ status }) => status === 'fulfilled').length;

test('racing accepts never overfill a posted vehicle', async () => {
  const server = await startServer();
  const carrier = await server.signUp('carrier');
  const owners = await Promise.all(Array.from({ length: 8 }, () => server.signUp('cargo')));

  for (let round = 0; round < 5; round++) {
    const post = await postTruck(carrier);
    const accepts = [];
    for (const owner of owners) {
      const load = await postCargo(owner, { weightKg: 7000 });
      const offer = await carrier.call(offerRoutes.make, offerOf(load, post.vehicleId));
      accepts.push(() => owner.call(offerRoutes.accept, { params: { id: offer.id } }));
    }
    expect(await successes(accepts.map((accept) => accept()))).toBe(3);
    const { items } = await findVehicles(owners[0]!);
    expect(items.find(({ id }) => id === post.id)?.freeCapacityKg).toBe(3000);
  }
});

test('racing posts for one day make one post, and racing invites one invite', async () => {
  const server = await startServer();
  const [owner, carrier] = [await server.signUp('cargo'), await server.signUp('carrier')];
  const vehicle = await addTruck(carrier);
  const atOnce = <Result>(call: () => Promise<Result>) => Array.from({ length: 6 }, call);
  expect(
    await successes(atOnce(() => carrier.call(availabilityRoutes.post, postOf(vehicle)))),
  ).toBe(1);

  const availabilityIds = (await findVehicles(owner)).items.map(({ id }) => id);
  const params = await postCargo(owner);
  const replies = await Promise.all(
    atOnce(() => owner.call(inviteRoutes.send, { params, body: { availabilityIds } })),
  );
  expect(new Set(replies.map(({ items }) => items[0]?.id)).size).toBe(1);
});
