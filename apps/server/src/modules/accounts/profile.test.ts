import { companyRoutes, profileRoutes, sessionRoutes } from '@freight-match/core';
import { expect, test } from 'vitest';
import { startServer } from '../../../test';

test('only the fields that are sent change, in their stored form', async () => {
  const server = await startServer();
  const ayse = await server.signUp('cargo', { companyName: 'Yılmaz Gıda' });

  await ayse.call(profileRoutes.update, {
    body: {
      phone: '+90 (216) 555-00-11',
      pushToken: 'device-1',
      mutedNotifications: ['offers', 'offers'],
    },
  });
  const expected = {
    ...ayse.user,
    phone: '+902165550011',
    pushToken: 'device-1',
    mutedNotifications: ['offers'],
  };
  expect(await ayse.call(profileRoutes.update, { body: {} })).toEqual(expected);
  expect(
    await ayse.call(profileRoutes.update, { body: { companyName: ' ', mutedNotifications: [] } }),
  ).toEqual({ ...expected, companyName: null, mutedNotifications: [] });
});

test('one bad field is named, and nothing changes', async () => {
  const ayse = await (await startServer()).signUp('cargo');
  const refusal = await ayse.refused(profileRoutes.update, {
    body: { name: 'Ayşe Kaya', taxOrIdNo: '12345678901' },
  });
  expect([refusal.status, Object.keys(refusal.fields!)]).toEqual([422, ['taxOrIdNo']]);
  expect(await ayse.call(sessionRoutes.me)).toEqual(ayse.user);
});

test("fields that are not the user's to set are ignored", async () => {
  const ayse = await (await startServer()).signUp('cargo');
  await ayse.fetch('/me', {
    method: 'PATCH',
    json: { email: 'other@example.com', deletionRequestedAt: '2027-01-01T00:00:00Z' },
  });
  expect(await ayse.call(sessionRoutes.me)).toEqual(ayse.user);
});

test('the same token has the new role at once', async () => {
  const ayse = await (await startServer()).signUp('cargo');
  await ayse.call(profileRoutes.update, { body: { role: 'carrier' } });
  expect(await ayse.refused(companyRoutes.get)).toMatchObject({ status: 403 });
  await ayse.call(profileRoutes.update, { body: { role: 'cargo' } });
  expect((await ayse.call(companyRoutes.get)).members).toMatchObject([{ id: ayse.id }]);
});
