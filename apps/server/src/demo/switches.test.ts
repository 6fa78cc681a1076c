import { sessionRoutes, UnreachableError } from '@freight-match/core';
import { expect, test } from 'vitest';
import { startServer } from '../../test';
import { addSwitches, switchRoutes } from './switches';

const { me, signOut } = sessionRoutes;

async function start() {
  const server = await startServer({ beforeListening: addSwitches });
  return { server, operator: server.stranger, ayse: await server.signUp('cargo') };
}

test('the ordinary server has no switches', async () => {
  const { stranger } = await startServer();
  expect(await stranger.refused(switchRoutes.set, { body: { fault: 'failure' } })).toMatchObject({
    status: 404,
  });
});

test('a failure lasts until it is turned off, and the failed call does nothing', async () => {
  const { operator, ayse } = await start();
  await operator.call(switchRoutes.set, { body: { fault: 'failure' } });
  expect(await ayse.refused(signOut)).toMatchObject({ status: 503 });
  await operator.call(switchRoutes.clear);
  expect(await ayse.call(me)).toEqual(ayse.user);
});

test('a refusal can be aimed at one user, path and number of calls', async () => {
  const { server, operator, ayse } = await start();
  const mehmet = await server.signUp('carrier');
  await operator.call(switchRoutes.set, {
    body: { fault: 'refusal', status: 403, field: 'name', path: '/me', userId: ayse.id, times: 1 },
  });

  expect(await mehmet.call(me)).toEqual(mehmet.user);
  expect(await ayse.refused(me)).toMatchObject({
    status: 403,
    fields: { name: expect.any(String) },
  });
  expect(await ayse.call(me)).toEqual(ayse.user);
});

test('a delay or a dropped connection leaves the app with no answer', async () => {
  const { operator, ayse } = await start();
  await operator.call(switchRoutes.set, { body: { delayMs: 300 } });
  await expect(ayse.call(me, {}, { timeoutMs: 100 })).rejects.toMatchObject({ reason: 'timeout' });
  expect(await ayse.call(me)).toEqual(ayse.user);

  await operator.call(switchRoutes.set, { body: { fault: 'drop' } });
  await expect(ayse.call(me)).rejects.toThrow(UnreachableError);
});
