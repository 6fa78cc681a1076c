import {
  HOUR_MS,
  MAX_SHEET_ROWS,
  notificationRoutes,
  reportRoutes,
  reportSheetRoutes,
  type SheetFormat,
} from '@freight-match/core';
import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { startReporting, type Reporter } from '../../../test/etds';
import { underWay } from '../../../test/journey';
import { visit } from '../../../test/person';
import { csvOf, gridOf, uploadOf, xlsxOf } from '../../../test/sheets';

const nextDay = { 'Başlangıç tarihi': '08.01.2027', 'Bitiş tarihi': '08.01.2027' };
const twoTrips = gridOf({}, nextDay, { Alıcı: 'Ege Market', 'Ağırlık (kg)': '3 ton' });
const none = { new: 0, saved: 0, changed: 0, invalid: 0 };

const startOn = (minute: number) => ({
  'Başlangıç tarihi': new Date(Date.UTC(2027, 0, 7, 0, minute)).toISOString(),
  'Başlangıç saati': null,
  'Bitiş tarihi': '09.01.2027',
});

function sheetsOf(carrier: Pick<Reporter, 'call'>) {
  return {
    bring: async (bytes: Uint8Array, invalid?: 'skip') =>
      (await carrier.call(reportSheetRoutes.import, { query: { invalid }, body: uploadOf(bytes) }))
        .counts,
    preview: (bytes: Uint8Array) =>
      carrier.call(reportSheetRoutes.preview, { body: uploadOf(bytes) }),
    take: async (format: SheetFormat, filter = {}) => {
      const file = await carrier.call(reportSheetRoutes.export, { query: { format, ...filter } });
      return Buffer.from(await file.arrayBuffer());
    },
    reports: async () => (await carrier.call(reportRoutes.list)).items,
  };
}

async function startFleet() {
  const reporting = await startReporting();
  reporting.server.clock.set('2027-01-06T06:00:00Z');
  const carrier = await reporting.addCarrier();
  return { ...reporting, ...sheetsOf(carrier), carrier };
}

const recordsOf = (csv: Buffer) =>
  parse<Record<string, string>>(csv, { bom: true, delimiter: ';', columns: true });

describe('importing', () => {
  it('files the rows of one vehicle and start as one trip, after a preview that saves nothing', async () => {
    const { preview, bring, reports, send, filed } = await startFleet();
    expect(await preview(csvOf(twoTrips))).toMatchObject({
      trips: [{ rows: [2, 4] }, { rows: [3] }],
    });
    expect(await reports()).toEqual([]);

    expect(await bring(csvOf(twoTrips))).toEqual({ ...none, new: 2 });
    await send();
    const weights = filed().map(({ loads }) => loads.map(({ fields }) => fields.yukMiktari).join());
    expect(weights.toSorted()).toEqual(['12000', '12000,3000']);
    expect(await reports()).toMatchObject(Array(2).fill({ status: 'accepted', source: 'import' }));
  });

  it('files nothing twice: at the same moment, again, or saved another way', async () => {
    const { bring, reports } = await startFleet();
    const together = await Promise.all([1, 2, 3].map(() => bring(csvOf(twoTrips))));
    expect(together.map((counts) => counts.new + counts.saved)).toEqual([2, 2, 2]);
    expect(together.reduce((sum, counts) => sum + counts.new, 0)).toBe(2);

    const [headings = [], ...rows] = twoTrips;
    expect(await bring(await xlsxOf([headings, ...rows.toReversed()]))).toEqual({
      ...none,
      saved: 2,
    });
    expect(await reports()).toHaveLength(2);
  });

  it('leaves a trip alone, and says so, when the file or the report has changed since', async () => {
    const { bring, preview, reports, carrier } = await startFleet();
    await bring(csvOf(gridOf({})));
    const report = (await reports())[0]!;
    expect((await preview(csvOf(gridOf({ 'Ağırlık (kg)': 9000 })))).trips).toMatchObject([
      { verdict: 'changed', report: { id: report.id, status: 'queued' } },
    ]);

    const body = { ...report.payload, startsAt: '2027-01-07T09:00:00+03:00' };
    await carrier.call(reportRoutes.edit, { params: report, body });
    expect(await bring(csvOf(gridOf({})))).toEqual({ ...none, changed: 1 });
  });

  it('takes a corrected trip in place of a cancelled one, but not the same again or one filed by hand', async () => {
    const { bring, reports, carrier } = await startFleet();
    await bring(csvOf(gridOf({}, nextDay)));
    const [later, earlier] = await reports();
    await carrier.call(reportRoutes.cancel, { params: earlier! });
    await carrier.call(reportRoutes.fileByHand, { params: later! });
    expect(await bring(csvOf(gridOf({}, nextDay)))).toEqual({ ...none, saved: 2 });

    const lighter = { 'Ağırlık (kg)': 9000 };
    const corrected = csvOf(gridOf(lighter, { ...nextDay, ...lighter }));
    expect(await bring(corrected)).toEqual({ ...none, new: 1, changed: 1 });
    expect(await bring(corrected)).toEqual({ ...none, saved: 1, changed: 1 });
  });

  it('saves nothing of a faulty file, or on request only its sound trips, whole', async () => {
    const { bring, reports, carrier } = await startFleet();
    const file = csvOf(gridOf({}, { 'Ağırlık (kg)': '3,000' }, nextDay));
    expect(await carrier.refused(reportSheetRoutes.import, { body: uploadOf(file) })).toMatchObject(
      {
        status: 422,
        fields: { '3.Ağırlık (kg)': expect.stringContaining('“3,000”: Is that 3000 or 3?') },
      },
    );
    expect(await reports()).toEqual([]);
    expect(await bring(file, 'skip')).toEqual({ ...none, new: 1, invalid: 1 });
    expect(await bring(csvOf(twoTrips))).toEqual({ ...none, new: 1, saved: 1 });
  });

  it('asks about a repeated row, and about rows of one trip that disagree', async () => {
    const { preview } = await startFleet();
    const otherDriver = { ...nextDay, Alıcı: 'Ege', 'Şoför T.C. kimlik no': '10000000146' };
    expect((await preview(csvOf(gridOf({}, {}, nextDay, otherDriver)))).faults).toMatchObject([
      { row: 3, message: expect.stringContaining('The same as row 2') },
      { cell: 'B5', message: expect.stringContaining('Row 4 of the same trip') },
    ]);
  });

  it('warns of a trip that has begun, or whose vehicle is on another reported trip', async () => {
    const { preview, carrier } = await startFleet();
    await carrier.save({ startsAt: '2027-01-07T07:00:00+03:00', endsAt: '2027-01-07T09:00:00Z' });
    const lastYear = { 'Başlangıç tarihi': '07.01.2026', 'Bitiş tarihi': '07.01.2026' };
    const { trips } = await preview(csvOf(gridOf(nextDay, {}, lastYear)));
    expect(trips.map(({ warnings }) => warnings)).toEqual([['overlaps'], ['started'], []]);
  });

  it("neither uses nor reveals another carrier's vehicle and reports", async () => {
    const { bring, addCarrier } = await startFleet();
    await bring(csvOf(twoTrips));
    const other = sheetsOf(await addCarrier());
    expect((await other.preview(csvOf(twoTrips))).counts).toEqual({ ...none, invalid: 2 });
    expect(recordsOf(await other.take('csv'))).toEqual([]);
  });

  it('tells a carrier with no account once that a long file is waiting', async () => {
    const carrier = await (await startReporting()).addCarrier({ account: false });
    const rows = Array.from({ length: 450 }, (_, at) => ({ ...startOn(at), 'Yük cinsi': null }));
    expect((await sheetsOf(carrier).bring(csvOf(gridOf(...rows)))).new).toBe(450);
    expect((await carrier.call(notificationRoutes.list)).items).toHaveLength(1);
  });
});

describe('the template', () => {
  it.each(['tr', 'en'] as const)('in %s is read back once filled in', async (language) => {
    const { server, carrier, bring } = await startFleet();
    const file = await visit(server.url, carrier.token, language).call(reportSheetRoutes.template);
    const [trips, lists] = await readWorkbook(Buffer.from(await file.arrayBuffer()));
    expect(lists?.data.flat()).toContain('Tekstil');
    const filled = [trips?.data[0] as string[], gridOf({})[1]!];
    expect(await bring(await xlsxOf(filled))).toEqual({ ...none, new: 1 });
  });
});

describe('exporting', () => {
  it("follows the list's filters, and marks a test reference", async () => {
    const { bring, send, take } = await startFleet();
    await bring(csvOf(twoTrips));
    await send();
    expect(recordsOf(await take('csv', { status: 'rejected' }))).toEqual([]);
    expect(recordsOf(await take('csv', { q: 'ege' }))).toHaveLength(2);
    expect(recordsOf(await take('csv', { from: '2027-01-08' }))).toMatchObject([
      {
        'Start date': '08.01.2027',
        'Start time': '08:00',
        'Report status': 'Accepted (TEST)',
        'U-ETDS reference': expect.stringMatching(/^\d+ \(TEST, not an official filing\)$/),
      },
    ]);
  });

  it("masks a number that came from the cargo owner, and still knows the trip's row", async () => {
    const { server, carrier, take, bring } = await startFleet();
    const owner = await server.signUp('cargo', { taxOrIdNo: '10000000214' });
    const { shipment } = await underWay({ owner, carrier, now: server.clock.now });
    const load = carrier.load({ shipmentId: shipment.id, sender: { name: 'Yılmaz Gıda' } });
    await carrier.save({ vehicleId: shipment.vehicleId, loads: [load] });

    const file = await take('csv');
    expect(recordsOf(file)).toMatchObject([{ 'Sender tax or ID number': '10•••••••14' }]);
    expect(await bring(file)).toEqual({ ...none, saved: 1 });
    // A right guess at the number must look like a wrong one.
    const guessed = Buffer.from(String(file).replace('10•••••••14', '10000000214'));
    expect(await bring(guessed)).toEqual({ ...none, changed: 1 });
  });

  it("keeps users' text as text and numbers' leading zeros", async () => {
    const { carrier, take } = await startFleet();
    const sender = { name: '=SUM(A1) <&>', taxOrIdNo: '0012345672' };
    await carrier.save({ loads: [carrier.load({ sender, weightKg: 1250.5 })] });

    expect(recordsOf(await take('csv'))).toMatchObject([
      {
        Sender: `'${sender.name}`,
        'Sender tax or ID number': '0012345672',
        'Weight (kg)': '1250,5',
      },
    ]);
    const book = await take('xlsx');
    expect((await readWorkbook(book))[0]?.data[1]).toEqual(
      expect.arrayContaining([sender.name, '0012345672', 1250.5]),
    );
    expect(strFromU8(unzipSync(book)['xl/worksheets/sheet1.xml']!)).not.toContain('<f>');
  });

  it.each(['xlsx', 'csv'] as const)('gives %s that imports as nothing new', async (format) => {
    const { server, carrier, take, bring, preview } = await startFleet();
    const rich = carrier.load({
      sender: { name: '+Artı  "Lojistik";\nA.Ş.', taxOrIdNo: '0012345672' },
      goodsKindId: '301',
      dangerous: { unId: '1203', carriageMode: '2', exemption: '33' },
      loadsAt: server.clock.in(2 * HOUR_MS + 1234),
      weightKg: 1250.5,
    });
    const report = await carrier.save({
      startsAt: server.clock.in(HOUR_MS + 4321),
      trailerPlate: '41 DRS 41',
      loads: [rich, carrier.load(), carrier.load()],
    });
    const file = await take(format);
    expect(await bring(file)).toEqual({ ...none, saved: 1 });

    await carrier.call(reportRoutes.edit, {
      params: report,
      body: carrier.trip({ startsAt: server.clock.in(0) }),
    });
    expect((await preview(file)).faults).toMatchObject(Array(3).fill({ column: 'Report status' }));
  });

  it('refuses more rows than a file holds, and says how to get them', async () => {
    const { carrier, bring } = await startFleet();
    const rows = Array.from({ length: MAX_SHEET_ROWS }, (_, at) => ({
      ...startOn(Math.floor(at / 50)),
      'Ağırlık (kg)': at + 1,
    }));
    expect((await bring(csvOf(gridOf(...rows)))).new).toBe(MAX_SHEET_ROWS / 50);
    await carrier.save();
    expect(await carrier.refused(reportSheetRoutes.export)).toMatchObject({
      status: 413,
      message: expect.stringContaining('shorter range of dates'),
    });
  });
});
