// Our own parsers, which a route's spoiled input seldom reaches. The SOAP reader and typed amounts
// are fuzzed in their packages.
import {
  deliveryQrText,
  email,
  handoverCode,
  phone,
  plate,
  pointText,
  queryPoint,
  readDeliveryQr,
  reportSheetRoutes,
  taxOrIdNo,
} from '@freight-match/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startServer } from '../test';
import { startReporting } from '../test/etds';
import { fuzz, hostile, mistyped } from '../test/hostile-input';
import { csvOf, gridOf, uploadOf, xlsxOf } from '../test/sheets';

const SOME_ID = '01945c2e-7a10-7000-8000-00000000002a';
const IN_MEMORY = 50;
const ROWS_PER_SHEET = 100;

test.each([
  ['a plate', plate, ['34 abc 123', '6-İZ-1234'], /^\d\d[A-Z]{1,3}\d{2,5}$/],
  ['a phone', phone, ['0532 000 00 00', '+90 (262) 641-00-00'], /^\+\d{6,15}$/],
  ['an ID or tax number', taxOrIdNo, ['123 456 789 50', '0012345672'], /^\d{10,11}$/],
  ['an email', email, [' İnfo@Ornek.com'], /^[a-z\d_'+.-]+@[a-z\d.-]+$/],
  ['a code', handoverCode, ['004 217'], /^\d{6}$/],
])('%s is refused, or read into a form that reads as itself', (_, field, typed, form) =>
  fuzz(
    fc.property(mistyped(...typed), (text) => {
      const { data } = field.safeParse(text);
      return data === undefined || (form.test(data) && field.parse(data) === data);
    }),
    IN_MEMORY,
  ),
);

test('a point is refused, or lies on the earth', () =>
  fuzz(
    fc.property(mistyped('40.8,29.43', '-90, 180'), (text) => {
      const { data } = queryPoint.safeParse(text);
      return !data || queryPoint.safeParse(pointText(data)).success;
    }),
    IN_MEMORY,
  ));

test('a QR is refused, or says exactly what was read from it', () =>
  fuzz(
    fc.property(mistyped(deliveryQrText(SOME_ID, '004217')), (text) => {
      const read = readDeliveryQr(text);
      return !read || deliveryQrText(read.shipmentId, handoverCode.parse(read.code)) === text;
    }),
    IN_MEMORY,
  ));

test("a mistyped place's search stays within its limit", async () => {
  const { geo } = (await startServer()).services;
  const typed = mistyped('KOCAELİ/GEBZE', 'ıstanbul', 'Mersin Limanı', 'Ereğli, Konya');
  await fuzz(
    fc.property(typed, (text) => geo.searchPlaces(text, 5).length <= 5),
    10,
  );
});

test('a sheet with a spoiled cell in every row is previewed or refused, and never fails', async () => {
  const carrier = await (await startReporting({ rateLimitScale: 1000 })).addCarrier();
  const [headings, usual] = gridOf({}) as [string[], string[]];
  const otherForms = [
    '7/1/27 2:30 PM',
    '7 Ocak 2027',
    '2027-01-07T08:00:00Z',
    '46394,6',
    '0,604',
    '12,5 ton',
    'Kocaeli / Gebze',
    '41',
  ];
  const cells = headings.map((heading, index) =>
    fc.record({
      [heading]: fc.oneof(
        { weight: 3, arbitrary: mistyped(usual[index]!) },
        { weight: 3, arbitrary: mistyped(...otherForms) },
        fc.double({ noNaN: true, noDefaultInfinity: true }),
        fc.date({ noInvalidDate: true }),
        fc.boolean(),
      ),
    }),
  );
  const rows = fc.array(fc.oneof(...cells), {
    minLength: ROWS_PER_SHEET,
    maxLength: ROWS_PER_SHEET,
  });
  const statuses = new Set<number>();

  await fuzz(
    fc.asyncProperty(rows, async (changes) => {
      // One NUL would have the whole file refused before any cell is read.
      const grid = gridOf(...changes.filter((row) => !Object.values(row).join().includes('\0')));
      for (const file of [csvOf(grid), await xlsxOf(grid)]) {
        const init = { method: 'POST', body: uploadOf(file) };
        const reply = await carrier.fetch(reportSheetRoutes.preview.path, init);
        expect([200, 422], await reply.text()).toContain(reply.status);
        statuses.add(reply.status);
      }
    }),
    1 / 3,
  );
  expect(statuses).toContain(200);
});

test('no header makes a call fail', async () => {
  const server = await startServer({ config: { rateLimitScale: 1000 } });
  const ayse = await server.signUp('cargo');
  const header = (...texts: string[]) =>
    mistyped(...texts).map((text) => text.replace(/[^ -~]/g, 'ÿ'));
  const headers = fc.record(
    {
      authorization: header(`Bearer ${ayse.token}`),
      'accept-language': header('en-GB,tr;q=0.8'),
      'accept-encoding': header('gzip, br;q=0.5'),
      'content-type': header('application/json; charset=utf-8', 'multipart/form-data; boundary=x'),
      'idempotency-key': header(SOME_ID),
      origin: header('http://localhost:8081'),
    },
    { requiredKeys: [] },
  );

  await fuzz(
    fc.asyncProperty(headers, async (headers) => {
      const post = { headers, json: {} };
      for (const [path, init] of [
        ['/basemap', { headers }],
        ['/loads', post],
        ['/photos', post],
      ] as const) {
        const reply = await ayse.fetch(path, init);
        expect(reply.status, (await reply.text()).slice(0, 300)).toBeLessThan(500);
      }
    }),
  );
});

test('a socket goes on answering after any message', async () => {
  const server = await startServer({ config: { rateLimitScale: 1000 } });
  const socket = await (await server.signUp('cargo')).socket();
  const event = fc.constantFrom('join', 'leave', 'joinFleet', 'leaveFleet', 'error', 'position');
  const payload = fc.oneof(
    hostile,
    fc.record({ shipmentId: fc.oneof(hostile, mistyped(SOME_ID)) }),
  );

  await fuzz(
    fc.asyncProperty(event, payload, async (name, sent) => {
      socket.emit(name, sent);
      expect(await socket.emitWithAck('join', sent)).toEqual({ ok: false });
    }),
    3,
  );
  expect(server.logs.filter((line) => line.includes('"err"'))).toEqual([]);
});
