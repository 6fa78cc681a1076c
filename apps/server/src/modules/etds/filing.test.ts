import {
  codeListRoutes,
  DAY_MS,
  HOUR_MS,
  notificationRoutes,
  reportAssistanceRoutes,
  reportInput,
  reportRoutes,
  vehicleRoutes,
} from '@freight-match/core';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startReporting } from '../../../test/etds';
import { knownFingerprints, prepareReports, saveReports } from '.';

describe('filing', () => {
  it('takes a saved report through queued and sending to accepted, marked as a test', async () => {
    const seen: string[] = [];
    const { addCarrier, send, filed } = await startReporting(
      {},
      {
        intercept: async ({ operation }) => {
          if (operation === 'yeniSeferEkleV3') seen.push((await carrier.reread(saved)).status);
          return undefined;
        },
      },
    );
    const carrier = await addCarrier();
    const saved = await carrier.save({ trailerPlate: '41 drs 41' });
    await send();

    const report = await carrier.reread(saved);
    expect([saved.status, ...seen, report.status]).toEqual(['queued', 'sending', 'accepted']);
    expect(report).toMatchObject({
      test: true,
      attempts: 1,
      error: null,
      timeline: [{ outcome: 'accepted' }],
    });
    expect(filed()).toMatchObject([
      {
        id: report.reference,
        account: carrier.username,
        fields: { plaka1: '34ETD100', plaka2: '41DRS41', baslangicSaati: '10:00' },
        loads: [
          { fields: { yukMiktari: '12000', yukMiktariBirimi: 'KG', yuklemeIlMernisKodu: '41' } },
        ],
      },
    ]);
  });

  it('sends at once when the jobs are running, with no timer to wait for', async () => {
    const { server, addCarrier } = await startReporting();
    const carrier = await addCarrier();
    server.app.jobs.start();
    const saved = await carrier.save();
    await vi.waitFor(
      async () => expect((await carrier.reread(saved)).status).toBe('accepted'),
      20_000,
    );
  });

  it("shows the ministry's words on the refused load, and reuses the trip after an edit", async () => {
    const { addCarrier, send, standIn } = await startReporting();
    const carrier = await addCarrier();
    const saved = await carrier.save({
      loads: [carrier.load(), carrier.load({ goodsKindId: '7' })],
    });
    await send();

    expect(await carrier.reread(saved)).toMatchObject({
      status: 'rejected',
      reference: null,
      error: 'Yük cinsi tanımlı değil.',
      payload: {
        loads: [
          { filed: true, error: null },
          { filed: false, error: 'Yük cinsi tanımlı değil.' },
        ],
      },
    });
    expect((await carrier.call(notificationRoutes.list)).items).toMatchObject([
      { type: 'report_rejected', reportId: saved.id },
    ]);

    const body = carrier.trip({
      driverIdNo: '10000000146',
      loads: [carrier.load(), carrier.load()],
    });
    await carrier.call(reportRoutes.edit, { params: saved, body });
    await send();
    expect(await carrier.reread(saved)).toMatchObject({ status: 'accepted', error: null });
    expect(standIn.trips()).toMatchObject([
      { fields: { sofor1TCNo: '10000000146' }, loads: [{}, {}] },
    ]);
  });

  it('lets a rejected report be sent again unchanged', async () => {
    const { addCarrier, send, standIn, filed } = await startReporting();
    const carrier = await addCarrier();
    standIn.setSwitches({ fault: 'reject', times: 1 });
    const saved = await carrier.save();
    await send();
    await carrier.call(reportRoutes.resend, { params: saved });
    await send();
    expect((await carrier.reread(saved)).timeline.map(({ outcome }) => outcome)).toEqual([
      'rejected',
      'accepted',
    ]);
    expect(filed()).toHaveLength(1);
  });

  it('sends dangerous goods with their details, and refuses them without', async () => {
    const { addCarrier, send, filed } = await startReporting();
    const carrier = await addCarrier();
    const { goodsKinds } = await carrier.call(codeListRoutes.all);
    const goodsKindId = goodsKinds.find(({ dangerous }) => dangerous)!.id;
    const refused = await carrier.refused(reportRoutes.save, {
      body: carrier.trip({ loads: [carrier.load({ goodsKindId })] }),
    });
    expect(refused.fields).toHaveProperty(['loads.0.dangerous']);

    await carrier.save({
      loads: [carrier.load({ goodsKindId, dangerous: { unId: '120300', carriageMode: '2' } })],
    });
    await send();
    expect(filed()[0]?.loads[0]?.fields).toMatchObject({ tasimaTuruKodu: '1', unId: '120300' });
  });

  it('saves an imported trip once, however often it is imported', async () => {
    const { server, addCarrier } = await startReporting();
    const { services } = server;
    const carrier = await addCarrier();
    const [checked] = await prepareReports(services, carrier.id, [
      reportInput.parse(carrier.trip()),
    ]);
    const rows = checked?.ok ? [{ prepared: checked.prepared, fingerprint: 'a' }] : [];
    const save = () =>
      services.transact((tx) => saveReports(tx, services, carrier.id, [...rows, ...rows]));
    expect([(await save()).length, (await save()).length]).toEqual([1, 0]);
    expect(await knownFingerprints(server.db, carrier.id, ['a', 'b'])).toEqual(new Set(['a']));
  });
});

describe('an accepted report', () => {
  async function accepted() {
    const reporting = await startReporting();
    const carrier = await reporting.addCarrier();
    const saved = await carrier.save({ loads: [carrier.load(), carrier.load({ weightKg: 500 })] });
    await reporting.send();
    return { ...reporting, carrier, report: await carrier.reread(saved) };
  }

  it('can have a load corrected, another removed and a third added, under one reference', async () => {
    const { carrier, report, send, filed } = await accepted();
    const [, second] = report.payload.loads;
    const edit = async (loads: ReturnType<typeof carrier.load>[]) => {
      await carrier.call(reportRoutes.edit, { params: report, body: { ...report.payload, loads } });
      await send();
      return filed().map((trip) => trip.loads.map(({ fields }) => fields.yukMiktari));
    };
    expect(await edit([{ ...second!, weightKg: 750.5 }])).toEqual([['750.5']]);
    expect(await edit([second!, carrier.load({ weightKg: 3 })])).toEqual([['500', '3']]);
    expect(await carrier.reread(report)).toMatchObject({
      status: 'accepted',
      reference: report.reference,
    });
  });

  it('is cancelled at the ministry with its reason, and only then shown as cancelled', async () => {
    const { carrier, report, send, standIn } = await accepted();
    const body = { reasonCode: '2', reason: 'Araç arızalandı' };
    expect((await carrier.call(reportRoutes.cancel, { params: report, body })).status).toBe(
      'queued',
    );
    await send();
    expect((await carrier.reread(report)).status).toBe('cancelled');
    expect(standIn.trips()).toMatchObject([
      { cancellation: { code: '2', note: 'Araç arızalandı' } },
    ]);
    expect(
      (await carrier.refused(reportRoutes.edit, { params: report, body: carrier.trip() })).status,
    ).toBe(409);
  });

  it('stays accepted, and says why, when it is too late to cancel', async () => {
    const { carrier, report, send, server } = await accepted();
    server.clock.advance(6 * DAY_MS);
    await carrier.call(reportRoutes.cancel, { params: report });
    await send();
    expect(await carrier.reread(report)).toMatchObject({
      status: 'accepted',
      cancellation: null,
      error: expect.stringContaining('5 gün'),
    });
    expect((await carrier.call(notificationRoutes.list)).items[0]?.text.en).toContain(
      'not cancelled',
    );
  });

  it("gives the ministry's PDF under a name that says it is a test", async () => {
    const { carrier, report } = await accepted();
    const reply = await carrier.fetch(`/etdsreports/${report.id}/pdf`);
    expect(reply.headers.get('content-disposition')).toContain(
      `TEST-u-etds-${report.reference}.pdf`,
    );
    expect(await reply.text()).toMatch(/^%PDF-/);
  });

  it('is found by folded words, plate, reference, status and day', async () => {
    const { carrier, report } = await accepted();
    const count = async (query: object) =>
      (await carrier.call(reportRoutes.list, { query })).items.length;
    for (const q of ['isik cankaya', '34 etd 100', report.reference])
      expect(await count({ q })).toBe(1);
    expect(await count({ status: 'accepted,failed', from: '2027-03-01', to: '2027-03-01' })).toBe(
      1,
    );
    for (const query of [{ q: '%' }, { status: 'failed' }, { from: '2027-03-02' }])
      expect(await count(query)).toBe(0);
  });

  it('is remembered, and warned of as a likely duplicate', async () => {
    const { carrier, report, server } = await accepted();
    expect(await carrier.call(reportAssistanceRoutes.remembered)).toMatchObject({
      drivers: [{ idNo: '12345678950' }],
      customers: [
        { taxOrIdNo: '0012345672', place: { district: 'Gebze' } },
        { taxOrIdNo: '1234567890' },
      ],
    });
    const overlapping = async (hours: number, exceptId?: string) => {
      const query = {
        vehicleId: carrier.vehicleId,
        startsAt: server.clock.in(hours * HOUR_MS),
        endsAt: server.clock.in(DAY_MS),
        exceptId,
      };
      return (await carrier.call(reportAssistanceRoutes.duplicates, { query })).items.length;
    };
    expect([await overlapping(8), await overlapping(9), await overlapping(8, report.id)]).toEqual([
      1, 0, 0,
    ]);
  });

  it('can still be corrected after its vehicle is deleted', async () => {
    const { carrier, report } = await accepted();
    await carrier.call(vehicleRoutes.remove, { params: { id: carrier.vehicleId } });
    const edited = await carrier.call(reportRoutes.edit, { params: report, body: carrier.trip() });
    expect(edited.payload.plate).toBe('34ETD100');
  });

  it("is nobody else's to see or change", async () => {
    const { addCarrier, carrier, report, server } = await accepted();
    const rival = await addCarrier();
    for (const route of [
      reportRoutes.get,
      reportRoutes.cancel,
      reportRoutes.resend,
      reportRoutes.pdf,
    ])
      expect((await rival.refused(route, { params: report })).status).toBe(404);
    expect((await rival.refused(reportRoutes.save, { body: carrier.trip() })).status).toBe(404);
    expect((await rival.call(reportRoutes.list)).items).toEqual([]);
    expect((await (await server.signUp('cargo')).refused(reportRoutes.list)).status).toBe(403);
  });
});

describe('districts', () => {
  function listFile(rows: string): string {
    const folder = mkdtempSync(join(tmpdir(), 'districts-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    writeFileSync(join(folder, 'list.csv'), `\uFEFFprovince_code,district_code,district\n${rows}`);
    return join(folder, 'list.csv');
  }

  it('sends the codes of the list, takes a name or a code, and names what is left over', async () => {
    const uetdsDistrictsFile = listFile('41,9001,GEBZE\n6,9002,Çankaya\n6,9003,Atlantis\n');
    const { server, addCarrier, send, filed } = await startReporting({ uetdsDistrictsFile });
    const carrier = await addCarrier();
    const ends = {
      origin: { provinceCode: 41, district: 'gebze' },
      destination: { provinceCode: 6, district: '9002' },
    };
    const saved = await carrier.save({ loads: [carrier.load(ends)] });
    await send();
    expect(saved.payload.loads).toMatchObject([
      { origin: { district: 'Gebze' }, destination: { district: 'Çankaya' } },
    ]);
    expect(filed()[0]?.loads[0]?.fields).toMatchObject({
      yuklemeIlceMernisKodu: '9001',
      bosaltmaIlceMernisKodu: '9002',
    });
    expect(server.logs.join()).toContain('Atlantis, Ankara');

    const astray = {
      origin: { provinceCode: 41, district: '9002' },
      destination: { provinceCode: 6, district: 'Gebze' },
    };
    const refused = await carrier.refused(reportRoutes.save, {
      body: carrier.trip({ loads: [carrier.load(astray)] }),
    });
    expect(refused.status).toBe(422);
    expect(Object.keys(refused.fields ?? {})).toEqual([
      'loads.0.origin.district',
      'loads.0.destination.district',
    ]);
  });

  it('does not start with a list that it cannot read', async () => {
    await expect(startReporting({ uetdsDistrictsFile: listFile('41,x,Gebze\n') })).rejects.toThrow(
      'Cannot read the district list',
    );
  });
});

it("refuses the ministry's test drivers anywhere but at its test service", async () => {
  const carrier = await (await startReporting()).addCarrier();
  const refused = await carrier.refused(reportRoutes.save, {
    body: carrier.trip({ driverIdNo: '11111111111' }),
  });
  expect(refused).toMatchObject({ status: 422, fields: { driverIdNo: expect.any(String) } });
});
