import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { loadRoutes } from '../loads';
import { createClient } from './client';
import { RefusedError } from './errors';

async function clientOf(answer) {
  const server = createServer(answer);
  await new Promise((ready) => server.listen(0, '127.0.0.1', ready));
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return createClient({ baseUrl: `http://127.0.0.1:${server.address().port}`, token: () => 't' });
}

it('leaves empty filters out of the address, and escapes the rest', async () => {
  const client = await clientOf((request, reply) => reply.end(JSON.stringify(request.url)));
  const query = { q: 'a&b ş', phase: undefined };
  expect(await client.call(loadRoutes.own, { query })).toBe('/me/loads?q=a%26b+%C5%9F');
});

it("passes on the server's refusal", async () => {
  const error = { code: 'invalid', message: 'No', fields: { radius: 'No' } };
  const client = await clientOf((_, reply) => reply.writeHead(422).end(JSON.stringify({ error })));
  const refusal = await client.call(loadRoutes.search, {}).catch((thrown) => thrown);
  expect(refusal).toBeInstanceOf(RefusedError);
  expect(refusal).toMatchObject({ status: 422, detail: error });
});

it("takes a proxy's error page as no answer", async () => {
  const client = await clientOf((_, reply) => reply.writeHead(502).end('<h1>Bad gateway</h1>'));
  await expect(client.call(loadRoutes.search, {})).rejects.toMatchObject({ reason: 'network' });
});

it('gives up on a server that never answers', async () => {
  const client = await clientOf(() => undefined);
  await expect(client.call(loadRoutes.search, {}, { timeoutMs: 20 })).rejects.toMatchObject({
    reason: 'timeout',
  });
});
