import {
  codeListRoutes,
  DAY_MS,
  etdsAccountRoutes,
  notificationRoutes,
  profileRoutes,
  reportAssistanceRoutes,
  reportRoutes,
} from '@freight-match/core';
import { expect, it } from 'vitest';
import { ETDS_PASSWORD, startReporting } from '../../../test/etds';
import { HELD_RETRY_MS } from './claim';

it('tests credentials on saving, and never stores, returns or logs them in the clear', async () => {
  const accounts = [{ username: '999100', password: ETDS_PASSWORD }];
  const { server, addCarrier } = await startReporting(
    { uetdsOutgoingIp: '203.0.113.7', logLevel: 'debug' },
    { accounts },
  );
  const carrier = await addCarrier();
  const refused = await carrier.refused(etdsAccountRoutes.save, {
    body: { username: '999100', password: 'yanlış' },
  });
  expect(refused).toMatchObject({
    status: 422,
    fields: { password: expect.stringContaining('SIFRE HATALI') },
  });

  const account = await carrier.call(etdsAccountRoutes.get);
  expect(account).toMatchObject({
    status: 'ready',
    connection: 'test',
    outgoingIp: '203.0.113.7',
    username: '999100',
  });
  const stored = await server.db.selectFrom('etdsAccounts').selectAll().execute();
  expect(JSON.stringify([account, stored, server.logs])).not.toContain(ETDS_PASSWORD);
});

it('saves credentials as untested while the ministry is down, and proves them with a report', async () => {
  const { standIn, addCarrier, send } = await startReporting();
  standIn.setSwitches({ fault: 'unavailable' });
  const carrier = await addCarrier();
  expect((await carrier.call(etdsAccountRoutes.get)).status).toBe('untested');
  standIn.clearSwitches();
  await carrier.save();
  await send();
  expect((await carrier.call(etdsAccountRoutes.get)).status).toBe('ready');
});

it.each(['unauthorized', 'forbidden'] as const)(
  "holds one carrier's queue on %s without using up tries, and resumes it when fixed",
  async (fault) => {
    const { server, standIn, addCarrier, send, filed } = await startReporting();
    const [carrier, other] = [await addCarrier(), await addCarrier()];
    standIn.setSwitches({ account: carrier.username, fault });
    const [first] = [await carrier.save(), await carrier.save(), await other.save()];
    for (let day = 0; day < 3; day += 1) {
      await send();
      server.clock.advance(DAY_MS);
    }
    expect(await carrier.reread(first)).toMatchObject({
      status: 'queued',
      attempts: 0,
      blockedBy: 'account_held',
      nextTryAt: null,
    });
    expect(await carrier.call(etdsAccountRoutes.get)).toMatchObject({ status: 'held', waiting: 2 });
    expect((await carrier.call(notificationRoutes.list)).items).toMatchObject([
      { type: 'etds_account' },
    ]);
    expect(filed()).toHaveLength(1);

    standIn.clearSwitches();
    await carrier.call(etdsAccountRoutes.save, {
      body: { username: carrier.username, password: 'yeni' },
    });
    await send();
    expect(filed()).toHaveLength(3);
  },
);

it.each(['waiting', 'resending', 'checking again'])(
  'resumes a held queue that was fixed on e-Devlet, by %s',
  async (way) => {
    const { server, standIn, addCarrier, send, filed } = await startReporting();
    const carrier = await addCarrier();
    standIn.setSwitches({ fault: 'forbidden' });
    const [report] = [await carrier.save(), await carrier.save()];
    await send();
    standIn.clearSwitches();
    await send();
    expect(filed()).toEqual([]);

    if (way === 'waiting') server.clock.advance(HELD_RETRY_MS);
    else if (way === 'resending') await carrier.call(reportRoutes.resend, { params: report });
    else await carrier.call(etdsAccountRoutes.check);
    await send();
    expect(filed()).toHaveLength(2);
  },
);

it('keeps reports waiting, and says why, until there is a ministry and an account', async () => {
  const { server, standIn, addCarrier, send } = await startReporting({ uetdsUrl: undefined });
  const carrier = await addCarrier({ account: false });
  const saved = await carrier.save();
  await send();
  expect(await carrier.reread(saved)).toMatchObject({
    status: 'queued',
    blockedBy: 'not_connected',
  });
  expect((await carrier.call(notificationRoutes.list)).items[0]?.text.en).toContain('e-Devlet');

  await server.restart({ uetdsUrl: standIn.url });
  await send();
  expect((await carrier.reread(saved)).blockedBy).toBe('no_account');
  await carrier.call(etdsAccountRoutes.save, { body: { username: '1', password: 'p' } });
  await send();
  expect((await carrier.reread(saved)).status).toBe('accepted');
});

it("holds the queue when the server's secret has changed under the credentials", async () => {
  const { server, addCarrier, send } = await startReporting();
  await (await addCarrier()).save();
  await server.restart({ secret: 'another secret, just as long as the first' });
  await send();
  expect(await server.db.selectFrom('etdsAccounts').select('status').execute()).toEqual([
    { status: 'held' },
  ]);
});

it('gives cargo owners the cached kinds of goods, also while the ministry is down', async () => {
  const { server, standIn, addCarrier } = await startReporting();
  const owner = await server.signUp('cargo');
  expect((await owner.call(codeListRoutes.goodsKinds)).items).toEqual([]);
  await addCarrier();
  standIn.setSwitches({ fault: 'unavailable' });
  server.clock.advance(2 * DAY_MS);
  await server.runJobs('refresh-etds-code-lists');
  expect((await owner.call(codeListRoutes.goodsKinds)).items).toContainEqual(
    expect.objectContaining({ name: 'Tekstil' }),
  );
});

it('gives plate, inspection and SRC checks as advice that never holds the queue', async () => {
  const accounts = [{ username: '999100', password: ETDS_PASSWORD, plates: [] }];
  const { standIn, addCarrier } = await startReporting({}, { accounts });
  const carrier = await addCarrier();
  standIn.setSwitches({ fault: 'forbidden', operation: 'meslekiYeterlilikSorgula' });
  const { items } = await carrier.call(reportAssistanceRoutes.advice, {
    body: { vehicleId: carrier.vehicleId, driverIdNo: '12345678950' },
  });
  expect(items.map(({ check, verdict }) => `${check} ${verdict}`)).toEqual([
    'licence warning',
    'inspection ok',
    'src unknown',
  ]);
  expect((await carrier.call(etdsAccountRoutes.get)).status).toBe('ready');
});

it('refuses a change of role until no report is waiting to be filed', async () => {
  const { addCarrier, send } = await startReporting();
  const carrier = await addCarrier();
  const change = { body: { role: 'cargo' as const } };
  await carrier.save();
  expect(await carrier.refused(profileRoutes.update, change)).toMatchObject({
    status: 409,
    code: 'reports_waiting',
  });
  await send();
  expect((await carrier.call(profileRoutes.update, change)).role).toBe('cargo');
});
