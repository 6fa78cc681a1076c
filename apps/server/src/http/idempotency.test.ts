import { DAY_MS, id, route, sessionRoutes } from '@freight-match/core';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { PASSWORD, startServer } from '../../test';
import { newId } from '../db';
import type { Module } from '../services';
import { Refusal } from './refusal';

const create = route({
  method: 'POST',
  path: '/things',
  summary: 'A test route',
  access: 'user',
  topics: [],
  body: z.object({ note: z.string() }),
  response: z.object({ id }),
  creates: true,
});
const input = { body: { note: 'first' } };
const key = { idempotencyKey: 'one key' };

/** `replyFrom` says whether the transaction itself gives the reply. */
async function start(replyFrom: 'inside' | 'outside' = 'inside') {
  const faults = { inside: null as Error | null, afterCommit: null as Error | null };
  const things: Module = ({ transact }, host) => {
    host.handle(create, async () => {
      const thing = { id: newId() };
      await transact(async ({ db, now }) => {
        await db
          .insertInto('companies')
          .values({ ...thing, createdAt: now })
          .execute();
        if (faults.inside) throw faults.inside;
        return replyFrom === 'inside' ? thing : null;
      });
      if (faults.afterCommit) throw faults.afterCommit;
      return thing;
    });
  };
  const server = await startServer({ extraModules: [things] });
  const stored = () => server.db.selectFrom('companies').select('id').execute();
  return { server, faults, stored, mehmet: await server.signUp('carrier') };
}

test.each(['inside', 'outside'] as const)(
  'twenty calls at once with one key create one thing, with the reply made %s the transaction',
  async (replyFrom) => {
    const { server, mehmet, stored } = await start(replyFrom);
    const replies = await Promise.all(
      Array.from({ length: 20 }, () => mehmet.call(create, input, key)),
    );
    await server.restart();
    replies.push(await mehmet.call(create, input, key));

    const things = await stored();
    expect(things).toHaveLength(1);
    expect(replies).toEqual(Array(21).fill(things[0]));
  },
);

test('a key belongs to its user and its input, and lasts a day', async () => {
  const { server, mehmet } = await start();
  const first = await mehmet.call(create, input, key);

  expect(await (await server.signUp('carrier')).call(create, input, key)).not.toEqual(first);
  expect(await mehmet.refused(create, { body: { note: 'second' } }, key)).toMatchObject({
    status: 422,
    code: 'idempotency_key_reused',
  });
  server.clock.advance(DAY_MS + 1);
  await server.runJobs('forget-idempotency-keys');
  expect(await mehmet.call(create, input, key)).not.toEqual(first);
});

test('a refusal does not use up the key', async () => {
  const { mehmet, faults, stored } = await start();
  faults.inside = new Refusal(409, 'not_now', { tr: 'Olmaz.', en: 'No.' });
  expect(await mehmet.refused(create, input, key)).toMatchObject({ code: 'not_now' });
  faults.inside = null;
  expect([await mehmet.call(create, input, key)]).toEqual(await stored());
});

test('after a failure between commit and reply, the retry gets the first result', async () => {
  const { mehmet, faults, stored } = await start();
  faults.afterCommit = new Error('a failure that the test asked for');
  await mehmet.refused(create, input, key);
  faults.afterCommit = null;
  expect([await mehmet.call(create, input, key)]).toEqual(await stored());
});

test('when that first result was never stored, the retry still creates nothing', async () => {
  const { mehmet, faults, stored } = await start('outside');
  faults.afterCommit = new Error('a failure that the test asked for');
  await mehmet.refused(create, input, key);
  faults.afterCommit = null;
  expect(await mehmet.refused(create, input, key)).toMatchObject({
    status: 409,
    code: 'already_done',
  });
  expect(await stored()).toHaveLength(1);
});

test("a sign-up's token is stored sealed, and repeated only to someone with the password", async () => {
  const server = await startServer();
  const body = { email: 'ayse@example.com', password: PASSWORD };
  const first = await server.stranger.call(sessionRoutes.signUp, { body }, key);

  expect(await server.stranger.call(sessionRoutes.signUp, { body }, key)).toEqual(first);
  expect(
    await server.stranger.refused(
      sessionRoutes.signUp,
      { body: { ...body, password: 'a wrong guess' } },
      key,
    ),
  ).toMatchObject({ code: 'email_taken' });
  const { reply } = await server.db
    .selectFrom('idempotencyKeys')
    .select('reply')
    .executeTakeFirstOrThrow();
  expect(reply + Buffer.from(reply!, 'base64url').toString()).not.toContain(first.token);
});
