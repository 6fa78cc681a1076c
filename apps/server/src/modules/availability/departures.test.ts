import {
  availabilityRoutes,
  DAY_MS,
  inviteRoutes,
  notificationRoutes,
  profileRoutes,
  savedSearchRoutes,
} from '@freight-match/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { startServer, type Person, type TestServer } from '../../../test';
import { findVehicles, postCargo, postTruck, TOMORROW, towns } from '../../../test/availability';

let server: TestServer;

beforeEach(async () => {
  server = await startServer();
  return server.close;
});

/** An owner who has saved a search and invited a carrier's posted truck. */
async function invitation() {
  const [owner, carrier] = await Promise.all([server.signUp('cargo'), server.signUp('carrier')]);
  const [post, load] = [await postTruck(carrier), await postCargo(owner)];
  await owner.call(savedSearchRoutes.save, { body: { origin: towns.gebze, date: TOMORROW } });
  await owner.call(inviteRoutes.send, { params: load, body: { availabilityIds: [post.id] } });
  return { owner, carrier, post, load };
}

const becomes = (person: Person, role: 'cargo' | 'carrier') =>
  person.call(profileRoutes.update, { body: { role } });

describe.each([
  ['changes role', becomes],
  ['deletes their account', (person: Person) => person.call(profileRoutes.requestDeletion)],
])('someone who %s', (_, leave) => {
  test('takes their posts out of searches and invites', async () => {
    const { owner, carrier, post, load } = await invitation();
    await leave(carrier, 'cargo');

    expect(await findVehicles(owner)).toMatchObject({ items: [], nearMisses: [] });
    expect((await owner.call(inviteRoutes.list, { params: load })).items).toEqual([]);
    const again = { params: load, body: { availabilityIds: [post.id] } };
    expect((await owner.refused(inviteRoutes.send, again)).status).toBe(404);
  });

  test('ends the invites that they sent, and hears of no more vehicles', async () => {
    const { owner, carrier, post, load } = await invitation();
    await leave(owner, 'carrier');
    await postTruck(carrier);
    await server.runJobs('vehicle-alerts');

    const invites = await carrier.call(inviteRoutes.list, { params: load });
    expect(invites.items).toMatchObject([{ status: 'expired' }]);
    expect((await carrier.call(availabilityRoutes.get, { params: post })).status).toBe('open');
    expect(await server.db.selectFrom('savedSearches').select('id').execute()).toEqual([]);
    expect(await server.db.selectFrom('vehicleAlerts').select('vehicleId').execute()).toEqual([]);
  });
});

test('a role that is changed back starts with no posts, searches or invitations', async () => {
  const { owner, carrier, post } = await invitation();
  await Promise.all([becomes(owner, 'carrier'), becomes(carrier, 'cargo')]);
  await Promise.all([becomes(owner, 'cargo'), becomes(carrier, 'carrier')]);

  expect((await findVehicles(owner)).items).toEqual([]);
  expect((await owner.call(savedSearchRoutes.list)).items).toEqual([]);
  expect((await carrier.call(notificationRoutes.list)).items).toEqual([]);
  expect((await carrier.refused(availabilityRoutes.get, { params: post })).status).toBe(404);
});

test('both sides of an invite can be erased', async () => {
  const { owner, carrier } = await invitation();
  await owner.call(profileRoutes.requestDeletion);
  await carrier.call(profileRoutes.requestDeletion);
  server.clock.advance(30 * DAY_MS);
  await server.runJobs();

  for (const table of ['availability', 'invites', 'savedSearches', 'notifications'] as const)
    expect(await server.db.selectFrom(table).select('id').execute()).toEqual([]);
});
