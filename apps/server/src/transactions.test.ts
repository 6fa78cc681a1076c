import { expect, test } from 'vitest';
import { collect, nextEvent, startServer } from '../test';
import { newId } from './db';
import { defineEvent } from './events';
import type { Tx } from './services';

const addCompany = ({ db, now }: Tx) =>
  db.insertInto('companies').values({ id: newId(), createdAt: now }).execute();

test("a listener's refusal undoes the whole transaction, and nobody hears of it", async () => {
  const server = await startServer();
  const mehmet = await server.signUp('carrier');
  const socket = await mehmet.socket();
  const heard = collect(socket, 'changed');
  const happened = defineEvent<null>('happened');
  server.app.host.on(happened, () => Promise.reject(new Error('refused')));

  const refused = server.services.transact(async (tx) => {
    await addCompany(tx);
    tx.changed({ userId: mehmet.id }, 'loads');
    await tx.emit(happened, null);
  });
  await expect(refused).rejects.toThrow('refused');
  expect(await server.db.selectFrom('companies').selectAll().execute()).toEqual([]);

  const next = nextEvent(socket, 'changed');
  await server.services.transact(async (tx) => {
    tx.changed({ userId: mehmet.id }, 'offers');
    tx.changed({ userId: mehmet.id }, 'offers', 'shipments');
  });
  await next;
  expect(heard).toEqual([{ topics: ['offers', 'shipments'] }]);
});

test('an event sent to no room reaches nobody', async () => {
  const server = await startServer();
  const mehmet = await server.signUp('carrier');
  const next = nextEvent(await mehmet.socket(), 'note');
  server.services.realtime.send({ room: [] }, 'note', 'for nobody');
  server.services.realtime.send({ userId: mehmet.id }, 'note', 'for him');
  expect(await next).toBe('for him');
});
