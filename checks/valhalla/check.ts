// Runs the Valhalla client against the real engine on a small map. Building the tiles needs python3.
import { decodePolyline } from '@freight-match/core';
import { createGeo } from '@freight-match/geo';
import { Actor, type Query } from '@valhallajs/valhallajs';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

const folder = mkdtempSync(join(tmpdir(), 'valhalla-'));
process.on('exit', () => rmSync(folder, { recursive: true }));

const valhalla = (...args: string[]): Buffer =>
  execFileSync(join(import.meta.dirname, 'node_modules/.bin/valhalla'), args, { stdio: 'pipe' });

const config = join(folder, 'config.json');
const paths = ['tile-dir', 'tile-extract', 'traffic-extract'].map(
  (name) => `--mjolnir-${name}=${join(folder, name)}`,
);
writeFileSync(config, valhalla('build_config', ...paths));
valhalla('build_tiles', '-c', config, join(import.meta.dirname, 'two-bridges.osm'));
const engine = await Actor.fromConfigFile(config);

// The package has no HTTP server of its own.
const server = createServer((request, reply) => {
  json(request)
    .then((query) => engine.route(query as Query))
    .then(
      (trip) => reply.end(JSON.stringify(trip)),
      (error: unknown) => reply.writeHead(400).end(String(error)),
    );
}).listen(0, '127.0.0.1');
await once(server, 'listening');

const fallbacks: unknown[] = [];
const geo = createGeo({
  valhallaUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  onFallback: (error) => fallbacks.push(error),
});
const west = { lat: 39.9, lng: 32.7 };
const east = { lat: 39.9, lng: 32.8 };

for (const [type, km] of [
  ['van', 8.5],
  ['lorry', 19.6],
  ['truck', 19.6],
] as const) {
  const route = await geo.route(west, east, type);
  assert.deepEqual(fallbacks, []);
  assert.ok(route && !route.estimated && route.durationMin > 0);
  assert.ok(Math.abs(route.distanceKm - km) < 0.3, `a ${type} drives ${route.distanceKm} km`);
  const line = decodePolyline(route.polyline);
  assert.deepEqual([line[0], line.at(-1)], [west, east]);
  console.log(`valhalla: a ${type} drives ${route.distanceKm} km in ${route.durationMin} min`);
}

const farFromRoads = await geo.route(west, { lat: 39.72, lng: 32.8 }, 'truck');
assert.equal(farFromRoads?.estimated, true);
assert.match(String(fallbacks), /No suitable edges/);
console.log('valhalla: a point 20 km off the map gets the estimate');
server.close();
