import { fileUpload, sessionRoutes, shareLinkRoutes, shipmentRoutes } from '@freight-match/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startServer } from '../test';
import { contractRoutes } from '../test/contract';
import { sendFix, underWay } from '../test/journey';

interface OpenApi {
  paths: Record<string, Record<string, { requestBody?: { content: object } }>>;
}

test('the routes that are served and documented are exactly those of the contract', async () => {
  const { stranger } = await startServer();
  const { paths } = (await (await stranger.fetch('/docs/json')).json()) as OpenApi;
  const documented = new Map(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
        operation,
      ]),
    ),
  );

  expect([...documented.keys()].toSorted()).toEqual([...contractRoutes.keys()].toSorted());
  for (const [name, { body }] of contractRoutes)
    expect(Object.keys(documented.get(name)?.requestBody?.content ?? {}), name).toEqual(
      body ? [body === fileUpload ? 'multipart/form-data' : 'application/json'] : [],
    );
});

test('the log holds no token, password, code, share link, position or personal detail', async () => {
  const server = await startServer({ config: { logLevel: 'debug' } });
  const [owner, carrier] = [await server.signUp('cargo'), await server.signUp('carrier')];
  const parties = { owner, carrier, now: server.clock.now };
  const { shipment } = await underWay(parties);
  const params = { id: shipment.id };
  const fix = await sendFix(parties, shipment.id);
  const link = await owner.call(shareLinkRoutes.create, { params });
  await server.stranger.call(shareLinkRoutes.open, { params: { token: link.token } });
  await server.stranger.fetch(`/nowhere/${link.token}?token=${owner.token}`);
  await server.stranger.refused(sessionRoutes.signIn, {
    body: { email: owner.email, password: `${owner.password}!` },
  });
  await carrier.call(shipmentRoutes.enterDeliveryCode, {
    params,
    body: { code: shipment.deliveryCode! },
  });

  // The database's errors quote the values and rows at fault.
  for (const failing of [sql`select ${owner.password}::uuid`, sql`update users set role = 'cargo'`])
    await failing.execute(server.db).catch((err: unknown) => server.services.log.error({ err }));

  const log = server.logs.join('').replaceAll(/"(time|pid)":\d+|[\da-f-]{36}"/g, '');
  expect(log).toContain('"route":"/shipments/:id/delivery-code"');
  expect(log).toContain('violates check constraint');
  const personal = [owner, carrier].flatMap(({ token, password, email, user }) => [
    token,
    password,
    email,
    user.taxOrIdNo,
    user.phone,
    user.name,
  ]);
  for (const secret of [
    ...personal,
    shipment.loadingCode,
    shipment.deliveryCode,
    link.token,
    fix.lat,
  ])
    expect(log).not.toContain(String(secret));
});
