import {
  done,
  fileDownload,
  fileUpload,
  idParams,
  MINUTE_MS,
  properName,
  route,
  sessionRoutes,
} from '@freight-match/core';
import { describe, expect, test } from 'vitest';
import * as z from 'zod';
import { startServer } from '../../test';
import type { Module } from '../services';
import { CALLS_PER_ADDRESS, CALLS_PER_USER } from './limits';

const common = { summary: 'A test route', access: 'user', topics: [], method: 'POST' } as const;
const named = z.object({ name: properName, place: z.object({ lat: z.number() }).optional() });

const echo = route({
  ...common,
  path: '/echo',
  body: named,
  response: z.object({ name: z.string() }),
});
const forCarriers = route({
  ...common,
  path: '/only/:id',
  access: 'carrier',
  params: idParams,
  response: done,
});
const broken = route({ ...common, path: '/broken', response: done });
const mirror = route({ ...common, path: '/mirror', body: fileUpload, response: fileDownload });

const MAX_FILE_BYTES = 65_536;

const testRoutes: Module = (_, host) => {
  host.handle(echo, ({ body }) => ({ ...body, loadingCode: '004217' }));
  host.handle(forCarriers, () => ({ ok: true as const }));
  host.handle(broken, () => ({ ok: 'the hidden reason' }) as never);
  host.handle(mirror, ({ body }) => body, { maxBytes: MAX_FILE_BYTES });
};

async function start(rateLimitScale = 1) {
  const server = await startServer({ extraModules: [testRoutes], config: { rateLimitScale } });
  return { server, ayse: await server.signUp('cargo') };
}

function formWith(size: number, filename = 'a.bin'): FormData {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(size)]), filename);
  return form;
}

test('a reply holds only the fields that its schema lists', async () => {
  const { ayse } = await start();
  expect(await ayse.call(echo, { body: { name: ' Gebze ' } })).toEqual({ name: 'Gebze' });
});

test.each([
  ['en-GB,tr;q=0.8', 'Fill in this field.'],
  ['de,en;q=0.5,tr;q=0.9', 'Bu alanı doldurun.'],
  ['*', 'Bu alanı doldurun.'],
])('with Accept-Language %s, each bad field is told "%s"', async (language, words) => {
  const { ayse } = await start();
  const reply = await ayse.fetch('/echo', {
    json: { place: {} },
    headers: { 'accept-language': language },
  });
  expect(reply.status).toBe(422);
  expect(await reply.json()).toMatchObject({
    error: { fields: { name: words, 'place.lat': words } },
  });
});

test('the token is checked first, then the role, then the input', async () => {
  const { server, ayse } = await start();
  const mehmet = await server.signUp('carrier');
  const input = { params: { id: 'not an id' } };
  expect(await server.stranger.refused(forCarriers, input)).toMatchObject({ status: 401 });
  expect(await server.as(`${mehmet.token}x`).refused(forCarriers, input)).toMatchObject({
    status: 401,
  });
  expect(await ayse.refused(forCarriers, input)).toMatchObject({ status: 403 });
  expect(await mehmet.refused(forCarriers, input)).toMatchObject({
    status: 404,
    fields: { id: expect.any(String) },
  });
});

test('a POST with no body may still name JSON as its type', async () => {
  const { ayse } = await start();
  const headers = { 'content-type': 'application/json' };
  expect((await ayse.fetch('/auth/signout', { method: 'POST', headers })).status).toBe(200);
});

test.each([
  [400, '/echo', 'application/json', '{"name":'],
  [400, '/echo', 'application/json', '{"__proto__":{"name":"x"}}'],
  [400, '/only/%E0%A4%A', 'application/json', '{}'],
  [404, '/nowhere', 'application/json', '{}'],
  [413, '/echo', 'application/json', `"${'x'.repeat(1024 * 1024)}"`],
  [415, '/echo', 'application/xml', '<name/>'],
  [422, '/mirror', 'application/json', '{}'],
  [422, '/mirror', 'multipart/form-data; boundary=x', '--x\r\ncut off'],
])("the framework's %i on %s has our shape and language (%#)", async (status, path, type, body) => {
  const { ayse } = await start();
  const headers = { 'content-type': type, 'accept-language': 'tr' };
  const reply = await ayse.fetch(path, { method: 'POST', headers, body });
  expect(reply.status).toBe(status);
  expect(await reply.json()).toMatchObject({
    error: { code: expect.any(String), message: expect.stringMatching(/[ıİüç]/) },
  });
});

test('a fault of ours tells the caller nothing about it', async () => {
  const { ayse } = await start();
  expect(await ayse.refused(broken)).toEqual({
    status: 500,
    code: 'server_error',
    message: 'Something went wrong on the server. Try again.',
  });
});

describe('files', () => {
  test('one at the limit arrives whole, and one byte more is refused', async () => {
    const { ayse } = await start();
    expect((await ayse.call(mirror, { body: formWith(MAX_FILE_BYTES) })).size).toBe(MAX_FILE_BYTES);
    for (const size of [MAX_FILE_BYTES + 1, 50 * MAX_FILE_BYTES])
      expect(await ayse.refused(mirror, { body: formWith(size) })).toMatchObject({ status: 413 });
  });

  test("a file's name cannot break out of its header", async () => {
    const { ayse } = await start();
    const reply = await ayse.fetch('/mirror', {
      method: 'POST',
      body: formWith(1, 'yük; a=b.csv'),
    });
    expect(reply.headers.get('content-disposition')).toBe('attachment; filename="y_k__a_b.csv"');
  });
});

describe('limits', () => {
  const SCALE = 0.01;

  test('a user who calls too fast waits out the minute, and others at that address do not', async () => {
    const { server, ayse } = await start(SCALE);
    const neighbour = await server.signUp('carrier');
    server.clock.advance(MINUTE_MS);
    for (let call = 0; call < CALLS_PER_USER.max * SCALE; call++) await ayse.call(sessionRoutes.me);

    const reply = await ayse.fetch('/me');
    expect([reply.status, reply.headers.get('retry-after')]).toEqual([429, '60']);
    expect((await neighbour.fetch('/me')).status).toBe(200);
    server.clock.advance(MINUTE_MS);
    expect((await ayse.fetch('/me')).status).toBe(200);
  });

  test('calls with no token are counted by address, which a client cannot forge', async () => {
    const { server, ayse } = await start(SCALE);
    const from = async (address: string) =>
      (await server.stranger.fetch('/me', { headers: { 'x-forwarded-for': address } })).status;
    for (let call = 0; call < CALLS_PER_ADDRESS.max * SCALE; call++) await from(`192.0.2.${call}`);

    expect(await from('192.0.2.200')).toBe(429);
    expect((await ayse.fetch('/me')).status).toBe(200);

    await server.restart({ trustProxy: ['loopback'] });
    for (let call = 0; call < CALLS_PER_ADDRESS.max * SCALE; call++) await from('192.0.2.1');
    expect([await from('192.0.2.1'), await from('192.0.2.2')]).toEqual([429, 401]);
  });
});

test('only a page on this machine may call from another origin', async () => {
  const { server } = await start();
  const allowed = async (origin: string) => {
    const headers = { origin, 'access-control-request-method': 'PATCH' };
    const reply = await server.stranger.fetch('/me', { method: 'OPTIONS', headers });
    return reply.headers.get('access-control-allow-origin');
  };
  expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowed('http://localhost.example.com')).toBeNull();
});

test('a constant reply is sent compressed, and not again to a client that has it', async () => {
  const { stranger } = await startServer();
  const plain = await stranger.fetch('/basemap', { headers: { 'accept-encoding': 'identity' } });
  const packed = await stranger.fetch('/basemap', { headers: { 'accept-encoding': 'gzip, br' } });
  expect([plain, packed].map(({ headers }) => headers.get('content-encoding'))).toEqual([
    null,
    'br',
  ]);
  expect(await packed.text()).toBe(await plain.text());

  const headers = { 'if-none-match': plain.headers.get('etag')! };
  expect((await stranger.fetch('/basemap', { headers })).status).toBe(304);
});
