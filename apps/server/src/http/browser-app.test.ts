import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { startServer, temporaryFolder } from '../../test';

const BUNDLE = `_expo/index-${'ab12'.repeat(8)}.js`;

async function start() {
  const parent = temporaryFolder();
  const folder = join(parent, 'app');
  for (const inner of ['_expo', 'vendor']) mkdirSync(join(folder, inner), { recursive: true });
  for (const file of ['index.html', BUNDLE, 'vendor/map.mjs', 'vendor/qr.wasm', '../outside.txt'])
    writeFileSync(join(folder, file), `contents of ${file}`);
  writeFileSync(join(folder, `${BUNDLE}.br`), brotliCompressSync('the compressed twin'));
  return (await startServer({ browserAppFolder: folder })).stranger;
}

test.each(['/', '/app', '/app/', '/app/shipments/42', '/app/trip/a.b'])(
  '%s opens the app',
  async (path) => {
    const reply = await (await start()).fetch(path);
    expect(await reply.text()).toBe('contents of index.html');
    expect(reply.headers.get('cache-control')).toBe('no-cache');
  },
);

test('a bundle is sent precompressed, to be kept for good', async () => {
  const reply = await (
    await start()
  ).fetch(`/app/${BUNDLE}`, { headers: { 'accept-encoding': 'br' } });
  expect(await reply.text()).toBe('the compressed twin');
  expect(reply.headers.get('cache-control')).toContain('immutable');
});

test('module workers and WebAssembly get the types that browsers insist on', async () => {
  const browser = await start();
  const typeOf = async (file: string) =>
    (await browser.fetch(`/app/vendor/${file}`)).headers.get('content-type');
  expect(await typeOf('map.mjs')).toMatch(/javascript/);
  expect(await typeOf('qr.wasm')).toBe('application/wasm');
});

test("an old release's bundle is not found, rather than answered with the page", async () => {
  expect((await (await start()).fetch('/app/_expo/old.js')).status).toBe(404);
});

test.each(['..%2foutside.txt', '..%2fabsent.txt', 'a%00.js'])(
  '%s gets the page and no other file',
  async (path) => {
    expect(await (await (await start()).fetch(`/app/${path}`)).text()).toBe(
      'contents of index.html',
    );
  },
);
