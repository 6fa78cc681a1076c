import { expect, test } from 'vitest';
import { startServer } from '../../test';
import { newId } from '../db';
import { encodeCursor, newestFirst } from './paging';

test('pages run newest first, and a row added meanwhile shifts nothing', async () => {
  const { db, clock } = await startServer();
  const add = (id: string) =>
    db.insertInto('companies').values({ id, createdAt: clock.now() }).execute();
  const page = (cursor?: string) =>
    newestFirst(db.selectFrom('companies').select('id'), 'companies.id', { cursor, limit: 2 });
  const ids = Array.from({ length: 4 }, newId);
  for (const id of ids) await add(id);

  const first = await page();
  await add(newId());
  const second = await page(first.nextCursor!);

  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids.toReversed());
  expect(second.nextCursor).toBeNull();
  for (const cursor of ['???', encodeCursor("'; --"), encodeCursor(null)])
    await expect(page(cursor)).rejects.toMatchObject({ status: 422, detail: { field: 'cursor' } });
});
