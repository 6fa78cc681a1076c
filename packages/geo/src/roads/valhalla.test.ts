// Against a stand-in, for the failures. `checks/valhalla` runs the real engine.
import { decodePolyline, encodePolyline } from '@freight-match/core';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { createGeo } from '../geo';

const gebze = { lat: 40.80276, lng: 29.43068 };
const ankara = { lat: 39.91987, lng: 32.85427 };

async function serve(listener: RequestListener): Promise<string> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
}

test('a truck is routed by its weight in tonnes, and the line comes back in precision 5', async () => {
  const shape = encodePolyline([gebze, ankara].map((p) => ({ lat: p.lat * 10, lng: p.lng * 10 })));
  let asked: unknown;
  const valhallaUrl = await serve(async (request, reply) => {
    asked = { path: request.url, body: await json(request) };
    const trip = { summary: { length: 391.24, time: 18_000 }, legs: [{ shape }] };
    reply.end(JSON.stringify({ trip }));
  });

  const route = await createGeo({ valhallaUrl }).route(gebze, ankara, 'truck');

  expect(asked).toMatchObject({
    path: '/route',
    body: { costing: 'truck', costing_options: { truck: { weight: 40 } } },
  });
  expect(route).toMatchObject({ distanceKm: 391.3, durationMin: 300, estimated: false });
  expect(decodePolyline(route!.polyline)).toEqual([gebze, ankara]);
});

test.each<[string, RequestListener]>([
  ['is slow', () => undefined],
  ['hangs up', (request) => request.socket.destroy()],
  ['finds no road', (_, reply) => reply.writeHead(400).end('{"error_code":171}')],
  ['answers with something else', (_, reply) => reply.end('{"trip":{}}')],
])('when Valhalla %s, the estimate is given and marked as one', async (_, listener) => {
  const errors: unknown[] = [];
  const geo = createGeo({
    valhallaUrl: await serve(listener),
    valhallaTimeoutMs: 200,
    onFallback: (error) => errors.push(error),
  });

  const route = await geo.route(gebze, ankara, 'truck');

  expect(route).toEqual({ ...geo.estimateRoute(gebze, ankara, 'truck'), estimated: true });
  expect(errors).toHaveLength(1);
});
