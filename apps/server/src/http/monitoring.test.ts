import { expect, test } from 'vitest';
import { startServer } from '../../test';

const metricsToken = 'a token that only Prometheus is given';

test('health and readiness need no token', async () => {
  const { stranger } = await startServer();
  for (const path of ['/health', '/ready'])
    expect(await (await stranger.fetch(path)).json()).toEqual({ ok: true });
});

test('metrics are off by default, and then open only to their own token', async () => {
  const server = await startServer();
  expect((await server.stranger.fetch('/metrics')).status).toBe(404);

  await server.restart({ metricsToken });
  const ayse = await server.signUp('cargo');
  await ayse.socket();
  for (const outsider of [server.stranger, ayse])
    expect((await outsider.fetch('/metrics')).status).toBe(404);

  const metrics = await (await server.as(metricsToken).fetch('/metrics')).text();
  expect(metrics).toContain(
    'freight_request_seconds_count{method="POST",route="/users",status="201"} 1',
  );
  expect(metrics).toContain('freight_sockets 1');
});
