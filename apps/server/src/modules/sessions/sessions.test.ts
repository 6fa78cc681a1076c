import { DAY_MS, MINUTE_MS, sessionRoutes } from '@freight-match/core';
import { expect, test } from 'vitest';
import { nextEvent, PASSWORD, startServer } from '../../../test';

const { me, setUpRole, signIn, signOut, signUp } = sessionRoutes;
const body = { email: 'ayse@example.com', password: PASSWORD };

test('the token from sign-up goes on working after Role Setup', async () => {
  const server = await startServer();
  const { token, user } = await server.stranger.call(signUp, { body });
  const ayse = server.as(token);
  expect(user).toBeNull();
  expect(await ayse.refused(me)).toMatchObject({ status: 403, code: 'role_setup_needed' });

  const details = {
    role: 'cargo',
    name: 'Ayşe',
    phone: '05321112233',
    taxOrIdNo: '10000000146',
  } as const;
  await ayse.call(setUpRole, { body: details });

  expect(await ayse.call(me)).toMatchObject({ role: 'cargo', email: body.email });
  expect(await ayse.refused(setUpRole, { body: details })).toMatchObject({ status: 409 });
  expect(await server.db.selectFrom('companies').select('id').execute()).toHaveLength(1);
});

test('an email is taken whatever its case', async () => {
  const server = await startServer();
  await server.stranger.call(signUp, { body });
  const refusal = await server.stranger.refused(signUp, {
    body: { ...body, email: 'AYSE@example.com' },
  });
  expect(refusal).toMatchObject({ status: 409, fields: { email: expect.any(String) } });
});

test('sign-in does not say which of the two was wrong', async () => {
  const server = await startServer();
  const ayse = await server.signUp('cargo', body);
  const wrongPassword = await server.stranger.refused(signIn, { body: { ...body, password: 'x' } });
  const wrongEmail = await server.stranger.refused(signIn, {
    body: { ...body, email: 'x@example.com' },
  });

  expect(wrongPassword.status).toBe(401);
  expect(wrongEmail).toEqual(wrongPassword);
  expect((await server.stranger.call(signIn, { body })).user).toEqual(ayse.user);
});

test('ten guesses at a password stop sign-in for ten minutes', async () => {
  const server = await startServer();
  await server.signUp('cargo', body);
  for (let guess = 0; guess < 10; guess++)
    await server.stranger.refused(signIn, { body: { ...body, password: `guess ${guess}` } });

  expect(await server.stranger.refused(signIn, { body })).toMatchObject({ status: 429 });
  server.clock.advance(10 * MINUTE_MS);
  expect(await server.stranger.call(signIn, { body })).toHaveProperty('token');
});

test('sign-out ends that token and its socket, and no other', async () => {
  const server = await startServer();
  const phone = await server.signUp('carrier', body);
  const desk = server.as((await server.stranger.call(signIn, { body })).token);
  const [phoneSocket, deskSocket] = await Promise.all([phone.socket(), desk.socket()]);
  const closed = nextEvent(phoneSocket, 'disconnect');

  await phone.call(signOut);

  expect(await closed).toBe('io server disconnect');
  expect(await phone.refused(me)).toMatchObject({ status: 401 });
  await expect(phone.socket()).rejects.toThrow('unauthenticated');
  expect(await desk.call(me)).toEqual(phone.user);
  expect(deskSocket.connected).toBe(true);
});

test('a token lives on while in use, and dies 30 days after its last use', async () => {
  const server = await startServer();
  const ayse = await server.signUp('cargo');
  for (let month = 0; month < 3; month++) {
    server.clock.advance(29 * DAY_MS);
    expect(await ayse.call(me)).toEqual(ayse.user);
  }

  server.clock.advance(30 * DAY_MS);
  expect(await ayse.refused(me)).toMatchObject({ status: 401 });
  await server.runJobs('forget-expired-sessions');
  expect(await server.db.selectFrom('sessions').select('id').execute()).toEqual([]);
});

test('a token outlives a restart, but not a new secret', async () => {
  const server = await startServer();
  const ayse = await server.signUp('cargo');
  await server.restart();
  expect(await ayse.call(me)).toEqual(ayse.user);
  await server.restart({ secret: 'another secret of thirty-two letters' });
  expect(await ayse.refused(me)).toMatchObject({ status: 401 });
});
