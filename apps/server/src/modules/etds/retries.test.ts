import {
  DAY_MS,
  etdsAccountRoutes,
  MINUTE_MS,
  notificationRoutes,
  reportRoutes,
} from '@freight-match/core';
import {
  createUetdsClient,
  sampleLoad,
  type Operation,
  type StandInFault,
} from '@freight-match/uetds';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { ETDS_PASSWORD, startReporting } from '../../../test/etds';
import { claimDue } from './claim';
import { attemptReport, LeaseLostError } from './attempt';
import { cachedCodeLists } from './code-lists';
import { createQueue } from './queue';
import { SWEEP_TIMES_MS } from './settle';

/** Holds up the first such call inside the stand-in until `release`. */
function gate(held: Operation, account?: string) {
  let isOpen = false;
  let arrived = 0;
  let release = (): void => undefined;
  const released = new Promise<void>((resolve) => (release = resolve));
  return {
    reached: () => vi.waitFor(() => expect(arrived).toBeGreaterThan(0), 20_000),
    release: () => {
      isOpen = true;
      release();
    },
    intercept: async (call: { operation: Operation; account: string }) => {
      const isHeld = account ? call.account === account : arrived === 0;
      if (isOpen || call.operation !== held || !isHeld) return undefined;
      arrived += 1;
      await released;
      return undefined;
    },
  };
}

describe('retries', () => {
  it('waits 1, 5, 15, 60 and 240 minutes, across restarts, and tells the carrier first and last', async () => {
    const { server, standIn, addCarrier, send } = await startReporting();
    const carrier = await addCarrier();
    standIn.setSwitches({ fault: 'unavailable' });
    const saved = await carrier.save();
    await send();
    expect((await carrier.call(notificationRoutes.list)).items[0]?.text.en).toContain(
      'e-Devlet before leaving',
    );

    for (const [index, minutes] of [1, 5, 15, 60, 240].entries()) {
      const waiting = {
        status: 'queued',
        attempts: index + 1,
        nextTryAt: server.clock.in(minutes * MINUTE_MS),
      };
      await server.restart();
      server.clock.advance(minutes * MINUTE_MS - 1);
      await send();
      expect(await carrier.reread(saved)).toMatchObject(waiting);
      server.clock.advance(1);
      await send();
    }
    server.clock.advance(DAY_MS);
    await send();
    expect(await carrier.reread(saved)).toMatchObject({
      status: 'failed',
      attempts: 6,
      nextTryAt: null,
    });
    expect((await carrier.call(notificationRoutes.list)).items.map(({ type }) => type)).toEqual([
      'report_failed',
      'report_delayed',
    ]);

    standIn.clearSwitches();
    await carrier.call(reportRoutes.resend, { params: saved });
    await send();
    expect((await carrier.reread(saved)).status).toBe('accepted');
  });

  it('takes back the advice to file by hand once a retry is accepted, and gives way if that came too late', async () => {
    const { server, standIn, addCarrier, send, filed } = await startReporting();
    const carrier = await addCarrier();
    standIn.setSwitches({ fault: 'unavailable', times: 1 });
    const saved = await carrier.save();
    expect(await carrier.call(etdsAccountRoutes.get)).toMatchObject({ waiting: 1, delayed: 0 });
    await send();
    expect(await carrier.call(etdsAccountRoutes.get)).toMatchObject({ waiting: 1, delayed: 1 });
    server.clock.advance(MINUTE_MS);
    await send();
    expect((await carrier.call(notificationRoutes.list)).items).toMatchObject([
      { type: 'report_sent', reportId: saved.id, text: { en: expect.stringContaining('(TEST,') } },
      { type: 'report_delayed' },
    ]);

    await carrier.call(reportRoutes.fileByHand, { params: saved });
    await send();
    expect(await carrier.reread(saved)).toMatchObject({
      status: 'cancelled',
      cancellation: { filedByHand: true },
    });
    expect(filed()).toEqual([]);
  });

  it("gives a network error's code to the log, and not to the carrier", async () => {
    const { server, standIn, addCarrier, send } = await startReporting();
    const carrier = await addCarrier();
    standIn.setSwitches({ fault: 'drop_request' });
    const saved = await carrier.save();
    await send();
    const code = /UND_ERR_SOCKET|ECONNRESET/;
    expect(JSON.stringify(await carrier.reread(saved))).not.toMatch(code);
    expect(server.logs.join()).toMatch(code);
  });

  it("does not let one slow carrier hold up another's reports", async () => {
    const slowness = gate('yeniSeferEkleV3', '999100');
    const { server, addCarrier } = await startReporting({}, slowness);
    const [slow, prompt] = [await addCarrier(), await addCarrier()];
    for (let count = 0; count < 12; count += 1) await slow.save();
    server.app.jobs.start();
    await slowness.reached();
    const saved = await prompt.save();
    await vi.waitFor(
      async () => expect((await prompt.reread(saved)).status).toBe('accepted'),
      15_000,
    );
    expect(
      (await slow.call(reportRoutes.list, { query: { status: 'queued' } })).items,
    ).toHaveLength(8);
    slowness.release();
  });
});

describe('never twice', () => {
  const doubts = (['drop_reply', 'cut_off', 'drop_request'] as const).flatMap((fault) =>
    (['yeniSeferEkleV3', 'sefereYukEkleV3'] as const).map((operation) => ({ fault, operation })),
  );

  it.each(doubts)('files once after $fault on $operation', async (switches) => {
    const { server, standIn, addCarrier, send } = await startReporting();
    const carrier = await addCarrier();
    standIn.setSwitches({ ...switches, times: 1, noTrips: 'refusal' });
    const saved = await carrier.save({ loads: [carrier.load(), carrier.load()] });
    await send();
    server.clock.advance(MINUTE_MS);
    await send();
    const { reference, timeline } = await carrier.reread(saved);
    expect(timeline.map(({ outcome }) => outcome)).toEqual(['unknown', 'accepted']);
    expect(standIn.trips()).toMatchObject([{ id: reference, loads: [{}, {}] }]);
  });

  it('finds a trip under the day that it was sent with, though the carrier has moved it since', async () => {
    const { server, standIn, addCarrier, send } = await startReporting();
    const carrier = await addCarrier();
    standIn.setSwitches({ fault: 'drop_reply', times: 1 });
    const saved = await carrier.save();
    await send();
    const body = carrier.trip({
      startsAt: server.clock.in(DAY_MS),
      endsAt: server.clock.in(2 * DAY_MS),
    });
    await carrier.call(reportRoutes.edit, { params: saved, body });
    await send();
    expect(standIn.trips()).toMatchObject([
      { fields: { baslangicTarihi: '02/03/2027' }, loads: [{}] },
    ]);
  });

  it('creates nothing while it cannot learn whether the first try was stored', async () => {
    const { server, standIn, addCarrier, send } = await startReporting();
    const carrier = await addCarrier();
    standIn.setSwitches({ fault: 'drop_reply', times: 1 });
    const saved = await carrier.save();
    await send();
    standIn.setSwitches({ fault: 'reject', operation: 'seferListesiV3' });
    server.clock.advance(MINUTE_MS);
    await send();
    expect((await carrier.reread(saved)).status).toBe('queued');
    expect(standIn.trips()).toHaveLength(1);
  });

  it.each(['yeniSeferEkleV3', 'sefereYukEkleV3'] as const)(
    'fences off a stalled worker, and cancels the copy that its late %s leaves',
    async (operation) => {
      const stall = gate(operation);
      const { server, standIn, addCarrier, send, filed } = await startReporting({}, stall);
      const { services } = server;
      const carrier = await addCarrier();
      const saved = await carrier.save();
      const [claim] = await claimDue(services, { busy: [], perCarrier: 1, carriers: 1 });
      const stalled = attemptReport(services, claim!, await cachedCodeLists(server.db));
      await stall.reached();
      server.clock.advance(MINUTE_MS);
      await send();
      stall.release();
      await expect(stalled).rejects.toThrow(LeaseLostError);
      expect(standIn.trips().flatMap((trip) => [trip, ...trip.loads])).toHaveLength(3);

      server.clock.advance(MINUTE_MS);
      await send();
      const report = await carrier.reread(saved);
      expect(report).toMatchObject({ status: 'accepted', attempts: 2 });
      expect(filed()).toMatchObject([{ id: report.reference, loads: [{}] }]);
    },
  );

  it('still finds a copy that arrives after the first looks, and then stops looking', async () => {
    const stall = gate('yeniSeferEkleV3');
    const { server, addCarrier, send, filed } = await startReporting({}, stall);
    const { services, clock, db } = server;
    await (await addCarrier()).save();
    const [claim] = await claimDue(services, { busy: [], perCarrier: 1, carriers: 1 });
    const stalled = attemptReport(services, claim!, await cachedCodeLists(db));
    await stall.reached();
    clock.advance(MINUTE_MS);
    await send();

    const acceptedAt = clock.now().getTime();
    for (const waitMs of SWEEP_TIMES_MS) {
      if (waitMs === SWEEP_TIMES_MS.at(-1)) {
        stall.release();
        await expect(stalled).rejects.toThrow(LeaseLostError);
        expect(filed()).toHaveLength(2);
      }
      clock.set(acceptedAt + waitMs);
      await send();
    }
    expect(filed()).toHaveLength(1);
    expect(await db.selectFrom('etdsReports').select('dueAt').execute()).toEqual([{ dueAt: null }]);
  });

  it('files a waiting report before it looks for late copies of an earlier one', async () => {
    const { server, standIn, addCarrier, send } = await startReporting();
    const carrier = await addCarrier();
    standIn.setSwitches({ fault: 'drop_reply', times: 1 });
    await carrier.save({ startsAt: server.clock.in(0) });
    await send();
    server.clock.advance(MINUTE_MS);
    await send();
    server.clock.advance(MINUTE_MS);
    const waiting = await carrier.save();
    const room = { busy: [], perCarrier: 1, carriers: 1 };
    expect(await claimDue(server.services, room)).toMatchObject([{ report: { id: waiting.id } }]);
    expect(await claimDue(server.services, room)).toMatchObject([
      { report: { status: 'accepted' } },
    ]);
  });

  it('sends an edit that was made while the report was being sent', async () => {
    const slowness = gate('sefereYukEkleV3');
    const { server, addCarrier, send, filed } = await startReporting({}, slowness);
    const carrier = await addCarrier();
    const saved = await carrier.save();
    const queue = createQueue(server.services);
    await queue.dispatch();
    await slowness.reached();
    await carrier.call(reportRoutes.edit, {
      params: saved,
      body: carrier.trip({ loads: [carrier.load({ weightKg: 1 })] }),
    });
    slowness.release();
    await queue.idle();
    expect((await carrier.reread(saved)).status).toBe('queued');
    await send();
    expect(filed()).toMatchObject([{ loads: [{ fields: { yukMiktari: '1' } }] }]);
  });

  it('stops retrying, and cancels a copy that it did not know of, when filed by hand', async () => {
    const { server, standIn, addCarrier, send } = await startReporting();
    const carrier = await addCarrier();
    standIn.setSwitches({ fault: 'drop_reply', times: 1 });
    const saved = await carrier.save();
    await send();
    await carrier.call(reportRoutes.fileByHand, { params: saved });
    await send();
    server.clock.advance(DAY_MS);
    await send();
    expect(await carrier.reread(saved)).toMatchObject({
      status: 'cancelled',
      reference: null,
      cancellation: { filedByHand: true },
    });
    expect(standIn.trips()).toMatchObject([{ cancellation: { code: '1' }, loads: [] }]);
  });

  it('remembers a filing by hand when our copy cannot be cancelled, and resends only the cancellation', async () => {
    const { standIn, addCarrier, send } = await startReporting();
    const carrier = await addCarrier();
    standIn.setSwitches({ fault: 'refuse_load', times: 1 });
    const saved = await carrier.save();
    await send();
    standIn.setSwitches({ fault: 'reject', operation: 'seferIptalEtV3', times: 1 });
    await carrier.call(reportRoutes.fileByHand, { params: saved });
    await send();
    expect(await carrier.reread(saved)).toMatchObject({
      status: 'rejected',
      cancellation: { filedByHand: true },
    });

    await carrier.call(reportRoutes.resend, { params: saved });
    await send();
    expect((await carrier.reread(saved)).status).toBe('cancelled');
    expect(standIn.trips()).toMatchObject([{ cancellation: { code: '1' }, loads: [] }]);
  });

  it.each(['cancel', 'fileByHand'] as const)(
    'lets %s end the warning for a change that came too late',
    async (action) => {
      const { server, addCarrier, send } = await startReporting();
      const carrier = await addCarrier();
      const warnings = async () => (await carrier.call(etdsAccountRoutes.get)).needingAttention;
      const saved = await carrier.save();
      await send();
      server.clock.advance(6 * DAY_MS);
      const body = { ...saved.payload, trailerPlate: '41 DRS 41' };
      await carrier.call(reportRoutes.edit, { params: saved, body });
      await send();
      expect(await warnings()).toBe(1);
      await carrier.call(reportRoutes[action], { params: saved });
      await send();
      expect((await carrier.reread(saved)).error).toContain('5 gün');
      expect(await warnings()).toBe(0);
    },
  );

  it('does not call a trip unsent once it is filed by hand during an outage', async () => {
    const { standIn, addCarrier, send } = await startReporting();
    const carrier = await addCarrier();
    standIn.setSwitches({ fault: 'unavailable' });
    const saved = await carrier.save();
    await send();
    await carrier.call(reportRoutes.fileByHand, { params: saved });
    await send();
    expect((await carrier.reread(saved)).status).toBe('queued');
    expect(await carrier.call(etdsAccountRoutes.get)).toMatchObject({ waiting: 0, delayed: 0 });
    expect((await carrier.call(notificationRoutes.list)).items[0]?.title?.en).toBe(
      'U-ETDS record not cancelled',
    );
  });

  it('leaves standing a trip of ours that the carrier completed on e-Devlet', async () => {
    const { standIn, addCarrier, send, filed } = await startReporting();
    const carrier = await addCarrier();
    standIn.setSwitches({ fault: 'refuse_load', times: 1 });
    const saved = await carrier.save();
    await send();
    const credentials = { username: carrier.username, password: ETDS_PASSWORD };
    const eDevlet = createUetdsClient({ url: standIn.url, credentials });
    await eDevlet.addLoads(filed()[0]!.id, [sampleLoad]);

    await carrier.call(reportRoutes.fileByHand, { params: saved });
    await send();
    expect((await carrier.reread(saved)).status).toBe('cancelled');
    expect(filed()).toMatchObject([{ loads: [{ fields: { firmaYukNo: sampleLoad.number } }] }]);
  });

  it("does not call a production filing cancelled on a test service's word", async () => {
    const { server, addCarrier, send } = await startReporting();
    const carrier = await addCarrier();
    const saved = await carrier.save();
    await send();
    const stored = server.db.selectFrom('etdsReports').select('ministry');
    const ministry = { ...(await stored.executeTakeFirstOrThrow()).ministry, test: false };
    await server.db
      .updateTable('etdsReports')
      .set({ ministry: JSON.stringify(ministry) })
      .execute();

    await carrier.call(reportRoutes.cancel, { params: saved });
    await send();
    expect((await carrier.reread(saved)).status).toBe('queued');
    expect(await stored.execute()).toEqual([{ ministry }]);
  });

  it('cancels a report that was never sent without calling the ministry', async () => {
    const { standIn, addCarrier, send } = await startReporting();
    const carrier = await addCarrier();
    const saved = await carrier.save();
    expect((await carrier.call(reportRoutes.cancel, { params: saved })).status).toBe('cancelled');
    await send();
    expect(standIn.trips()).toEqual([]);
  });

  it('ends with the last version at the ministry, whatever faults meet a run of edits', async () => {
    let faults: (StandInFault | undefined)[] = [];
    const { server, addCarrier, send, filed } = await startReporting(
      { rateLimitScale: 100 },
      { intercept: () => faults.shift() },
    );
    const carrier = await addCarrier();
    const fault = fc.constantFrom(
      undefined,
      undefined,
      'drop_reply',
      'drop_request',
      'reject',
      'refuse_load',
    );
    const version = fc.record({
      day: fc.nat(1),
      weights: fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 3 }),
      faults: fc.array(fault, { maxLength: 5 }),
    });
    const bodyOf = ({ day, weights }: { day: number; weights: number[] }) =>
      carrier.trip({
        startsAt: server.clock.in(day * DAY_MS),
        endsAt: server.clock.in(2 * DAY_MS),
        loads: weights.map((weightKg) => carrier.load({ weightKg })),
      });

    await fc.assert(
      fc.asyncProperty(
        fc.array(version, { minLength: 1, maxLength: 4 }),
        version,
        async (drafts, last) => {
          const report = await carrier.save();
          for (const each of [...drafts, { ...last, faults: [] }]) {
            faults = [...each.faults];
            await carrier.call(reportRoutes.edit, { params: report, body: bodyOf(each) });
            await send();
          }
          const trips = filed().filter(({ fields }) => fields.firmaSeferNo === report.id);
          expect(trips).toMatchObject([
            {
              id: (await carrier.reread(report)).reference,
              fields: { baslangicTarihi: `0${last.day + 1}/03/2027` },
            },
          ]);
          expect(trips[0]?.loads.map(({ fields }) => Number(fields.yukMiktari)).sort()).toEqual(
            last.weights.toSorted(),
          );
        },
      ),
      { seed: 4, numRuns: 40 },
    );
  });
});
