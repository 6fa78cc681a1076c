import { done, route } from '@freight-match/core';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { nextEvent, PASSWORD, signUpAt, startServer, temporaryFolder } from '../test';
import { runFreight, spawnServer } from '../test/process';

test('at SIGTERM a request under way is answered, sockets are sent elsewhere, and the exit is clean', async () => {
  const server = await spawnServer({ env: { DATA_DIR: temporaryFolder() } });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  const dropped = nextEvent(await (await signUpAt(server.url, 'cargo')).socket(), 'disconnect');
  const unused = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(unused, 'connect');
  const slow = request(`${server.url}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slow, 'continue');

  const exited = server.stop('SIGTERM');
  expect(await dropped).toBe('transport close');
  slow.end(JSON.stringify({ email: 'late@example.com', password: PASSWORD }));

  const [reply] = (await once(slow, 'response')) as [IncomingMessage];
  expect(reply.resume().statusCode).toBe(201);
  expect(await exited).toBe(0);
}, 180_000);

test('closing waits for the handler of a call whose client has gone', async () => {
  const slow = route({
    method: 'POST',
    path: '/slow',
    summary: '',
    access: 'public',
    topics: [],
    response: done,
  });
  const steps: string[] = [];
  let finish = (): void => undefined;
  const server = await startServer({
    beforeListening: ({ host }) => {
      host.onClose(() => void steps.push('closed'));
      host.handle(slow, async () => {
        steps.push('begun');
        await new Promise<void>((resolve) => (finish = resolve));
        steps.push('ended');
        return { ok: true as const };
      });
    },
  });
  const call = request(`${server.url}/slow`, { method: 'POST' })
    .on('error', () => undefined)
    .end();
  await vi.waitUntil(() => steps.includes('begun'));
  call.destroy();

  const closing = server.close();
  setTimeout(() => finish(), 100);
  await closing;
  expect(steps).toEqual(['begun', 'ended', 'closed']);
});

test('a bad setting stops the start with its name and no stack', async () => {
  await expect(runFreight(['serve'], { env: { PORT: 'eighty' } })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^These settings are not valid:\n {2}PORT: .*\n$/),
  });
});
