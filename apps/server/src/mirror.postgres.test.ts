import { expect, test } from 'vitest';
import { startServer } from '../test';
import { postTruck } from '../test/availability';
import { mirror, noteChanges } from './mirror';
import type { Tx } from './services';

/** A copy of two posts' radii, which logs each row that it is given. */
async function mirrorTwoPosts() {
  const server = await startServer();
  const carrier = await server.signUp('carrier');
  const posts = [await postTruck(carrier), await postTruck(carrier)] as const;
  const given: number[] = [];
  const read = mirror(
    server.services,
    { ...server.app.host, every: () => ({ wake: () => undefined }) },
    {
      table: 'availability',
      rows: server.db.selectFrom('availability').select(['id', 'radiusKm']),
      createCopy: () => ({
        add: ({ radiusKm }: { radiusKm: number }) => void given.push(radiusKm),
        remove: () => undefined,
      }),
    },
  );
  const newlyGiven = () => read().then(() => given.splice(0));
  expect(await newlyGiven()).toHaveLength(2);
  return { server, posts, newlyGiven };
}

async function resize(tx: Tx, post: { id: string }, radiusKm: number) {
  await tx.db.updateTable('availability').set({ radiusKm }).where('id', '=', post.id).execute();
  await noteChanges(tx, 'availability', [post]);
}

test('each change is taken once, also when an older transaction commits later', async () => {
  const { server, posts, newlyGiven } = await mirrorTwoPosts();
  const { transact } = server.services;
  await transact(async (older) => {
    await resize(older, posts[0], 11);
    await transact((newer) => resize(newer, posts[1], 22));
    expect(await newlyGiven()).toEqual([22]);
    expect(await newlyGiven()).toEqual([]);
  });
  expect(await newlyGiven()).toEqual([11]);
  expect(await newlyGiven()).toEqual([]);
});

test("a note from another database's backup is not replayed", async () => {
  const { server, posts, newlyGiven } = await mirrorTwoPosts();
  await server.db
    .insertInto('mirrorChanges')
    .values({
      tableName: 'availability',
      rowIds: [posts[0].id],
      transactionId: 2 ** 40,
      changedAt: server.clock.now(),
    })
    .execute();
  expect(await newlyGiven()).toEqual([]);
});
