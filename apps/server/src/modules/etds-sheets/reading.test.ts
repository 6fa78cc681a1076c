import { MAX_SHEET_BYTES, MAX_SHEET_ROWS, reportSheetRoutes } from '@freight-match/core';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { startReporting } from '../../../test/etds';
import { csvOf, gridOf, uploadOf, xlsxOf, type RowChanges } from '../../../test/sheets';
import { MOST_ROWS_READ } from './files';

async function startReading() {
  const carrier = await (await startReporting({ rateLimitScale: 100 })).addCarrier();
  const preview = (bytes: Uint8Array, sheet?: string) =>
    carrier.call(reportSheetRoutes.preview, { query: { sheet }, body: uploadOf(bytes) });
  const refusal = (bytes: Uint8Array) =>
    carrier.refused(reportSheetRoutes.preview, { body: uploadOf(bytes) });
  return { preview, refusal };
}

const twoLoads = gridOf({}, { Alıcı: 'Öz Şeker, Un; "Gıda"', 'Ağırlık (kg)': '1.250,5' });
const [headings = [], first = [], second = []] = twoLoads;

const WINDOWS_1254: Record<string, string> = { Ğ: 'Ð', İ: 'Ý', Ş: 'Þ', ğ: 'ð', ı: 'ý', ş: 'þ' };
const inWindows1254 = (text: string): Buffer =>
  Buffer.from(
    text.replace(/[ĞİŞğış]/g, (letter) => WINDOWS_1254[letter]!),
    'latin1',
  );

async function withWorksheet(
  change: (xml: string) => string,
  grid = twoLoads,
): Promise<Uint8Array> {
  const parts = unzipSync(await xlsxOf(grid));
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: strToU8(change(strFromU8(parts[path]!))) }, { level: 1 });
}

describe('an ordinary file', () => {
  it('reads the same however it was saved or laid out', async () => {
    const { preview } = await startReading();
    const text = String(csvOf(twoLoads));
    const total = ['TOPLAM', ...Array<null>(14).fill(null), '13.250,5'];
    const dressed = [['Ocak seferleri, 2027'], [], headings, first, [], headings, second, total];
    const files = {
      commas: csvOf(twoLoads, ','),
      tabs: csvOf(twoLoads, '\t'),
      bom: Buffer.from(`\ufeff${text.replaceAll('\n', '\r\n')}`),
      windows: inWindows1254(text),
      unicodeText: Buffer.from(`\ufeff${String(csvOf(twoLoads, '\t'))}`, 'utf16le'),
      dressedCsv: csvOf(dressed),
      dressedXlsx: await xlsxOf([['Notlar']], dressed),
      reversed: csvOf(twoLoads.map((cells) => cells.toReversed())),
      mergedTripCells: await xlsxOf([headings, first, second.map((c, at) => (at < 6 ? null : c))]),
      capitals: csvOf([headings.map((h) => (h as string).toLocaleUpperCase('tr')), first, second]),
    };
    for (const [name, bytes] of Object.entries(files))
      expect((await preview(bytes)).trips, name).toMatchObject([
        {
          verdict: 'new',
          plate: '34ETD100',
          startsAt: '2027-01-07T05:00:00.000Z',
          reading: {
            loads: [
              { sender: { name: 'Işık Tekstil A.Ş.', taxOrIdNo: '0012345672' }, weightKg: 12_000 },
              { receiver: { name: 'Öz Şeker, Un; "Gıda"' }, weightKg: 1250.5 },
            ],
          },
        },
      ]);
    expect(await preview(files.dressedCsv)).toMatchObject({
      trips: [{ rows: [4, 7] }],
      ignoredRows: [6, 8],
    });
  });

  it('keeps the loads below a long gap, and passes over far cells that are only formatted', async () => {
    const { preview } = await startReading();
    const gap = Array.from({ length: MOST_ROWS_READ }, () => headings.map(() => null));
    const formatted = '<row r="9000"><c r="XFC9000" s="0"/><c r="XFD9000"></c></row></sheetData>';
    for (const bytes of [
      csvOf([headings, first, ...gap, second]),
      await withWorksheet((xml) => xml.replace('</sheetData>', formatted)),
    ])
      expect((await preview(bytes)).trips).toMatchObject([{ reading: { loads: [{}, {}] } }]);
  });

  it('names the worksheets that hold trips, and reads the one asked for', async () => {
    const { preview } = await startReading();
    const book = await xlsxOf(gridOf({}), gridOf({ 'Başlangıç saati': '09:00', Navlun: 100 }));
    expect(await preview(book)).toMatchObject({ sheet: 'Sayfa1', sheets: ['Sayfa1', 'Sayfa2'] });
    expect(await preview(book, 'Sayfa2')).toMatchObject({
      ignoredColumns: ['Navlun'],
      trips: [{ startsAt: '2027-01-07T06:00:00.000Z' }],
    });
  });
});

describe('a cell', () => {
  const load = (fields: object) => ({ reading: { loads: [fields] } });
  const starts = (time: string) => ({ startsAt: `2027-01-${time}:00.000Z` });
  const from = (provinceCode: number, district: string) =>
    load({ origin: { provinceCode, district } });
  const timeCell = (hours: number) => ({ value: hours / 24, format: 'hh:mm' });

  const meant: [RowChanges, object][] = [
    [{ 'Ağırlık (kg)': '12 000 kg' }, load({ weightKg: 12_000 })],
    [{ 'Ağırlık (kg)': '12,5 ton' }, load({ weightKg: 12_500 })],
    [{ 'Ağırlık (kg)': '12.500' }, load({ weightKg: 12_500 })],
    [{ 'Ağırlık (kg)': 12.5 }, load({ weightKg: 12.5 })],
    [{ 'Ağırlık (kg)': null, Tonaj: 12.5 }, load({ weightKg: 12_500 })],
    [{ 'Ağırlık (kg)': null, Tonaj: '12,5' }, load({ weightKg: 12_500 })],
    [{ Plaka: '34-etd-100' }, { plate: '34ETD100' }],
    [{ 'Alıcı vergi / kimlik no': 12345672 }, load({ receiver: { taxOrIdNo: '0012345672' } })],
    [{ 'Şoför T.C. kimlik no': 12345678950 }, { reading: { driverIdNo: '12345678950' } }],
    [{ 'Başlangıç tarihi': '7/1/27', 'Başlangıç saati': '14.30' }, starts('07T11:30')],
    [{ 'Başlangıç tarihi': '06.01.2027', 'Başlangıç saati': 14.3 }, starts('06T11:30')],
    [{ 'Başlangıç tarihi': '7 Ocak 2027', 'Başlangıç saati': '01:30' }, starts('06T22:30')],
    [{ 'Başlangıç tarihi': '2027-01-07T09:15:00Z', 'Başlangıç saati': null }, starts('07T09:15')],
    [{ 'Başlangıç tarihi': new Date('2027-01-07') }, starts('07T05:00')],
    [{ 'Başlangıç tarihi': 46394, 'Başlangıç saati': timeCell(14.5) }, starts('07T11:30')],
    [{ 'Başlangıç saati': timeCell(0) }, starts('06T21:00')],
    [
      { 'Başlangıç tarihi': new Date('2027-01-07T14:30Z'), 'Başlangıç saati': null },
      starts('07T11:30'),
    ],
    [{ 'Yükleme ilçesi': 'KOCAELİ/GEBZE' }, from(41, 'Gebze')],
    [{ 'Yükleme ilçesi': 'tuzla (ıstanbul)' }, from(34, 'Tuzla')],
    [{ 'Yükleme ilçesi': 'İzmit' }, from(41, 'İzmit')],
    [{ 'Yükleme ilçesi': 'Rize' }, from(53, 'Merkez')],
    [{ 'Yükleme ili': 'Antep', 'Yükleme ilçesi': 'nizip' }, from(27, 'Nizip')],
    [{ 'Yükleme ili': 42, 'Yükleme ilçesi': 'Ereğli' }, from(42, 'Ereğli')],
    [{ 'Yük cinsi': 'hububat' }, load({ goodsKindName: 'İçecekler / Kuru Gıda / Hububat' })],
  ];

  it('is read as its writer meant it', async () => {
    const { preview } = await startReading();
    for (const [changes, trip] of meant) {
      const { trips, faults } = await preview(await xlsxOf(gridOf(changes)));
      expect({ trips, faults }, JSON.stringify(changes)).toMatchObject({
        trips: [trip],
        faults: [],
      });
    }
  });

  const unclear: [column: string, value: string | number, fix: string][] = [
    ['Ağırlık (kg)', '12,000', 'Is that 12000 or 12?'],
    ['Ağırlık (kg)', '12.500 ton', 'Is that 12500 or 12,5?'],
    ['Ağırlık (kg)', '1e4', 'Type the weight like'],
    ['Ağırlık (kg)', 0, 'Must be more than 0'],
    ['Plaka', '82 AB 123', 'between 01 and 81'],
    ['Plaka', '06 YOK 06', 'not among your vehicles'],
    ['Şoför T.C. kimlik no', '12345678901', 'Check its 11 digits'],
    ['Alıcı vergi / kimlik no', '1234567891', 'not valid'],
    ['Alıcı vergi / kimlik no', '1,23457E+10', 'Excel has shortened'],
    ['Alıcı', '#YOK', 'formula error'],
    ['Alıcı', '', 'Fill in this field'],
    ['Başlangıç tarihi', '31.02.2027', 'not a date'],
    ['Başlangıç saati', '', 'Type the time'],
    ['Başlangıç saati', 14.5, 'Type the time'],
    ['Bitiş tarihi', '06.01.2027', 'must be after the start'],
    ['Yükleme ilçesi', 'Ereğli', '“Ereğli, Konya” or “Ereğli, Zonguldak”'],
    ['Yükleme ilçesi', 'ISTANBUL', 'Which district of İstanbul?'],
    ['Yükleme ilçesi', 'Gebzee', 'No such district'],
    ['Yükleme ili', 'Kocael', 'no such province'],
    ['Boşaltma ilçesi', 'Gebze', 'Ankara has no such district'],
    ['Yük cinsi', 'Karpuz', '“Tekstil”'],
  ];

  it('that is wrong or ambiguous gets one fault, with its row, column, value and fix', async () => {
    const { preview } = await startReading();
    for (const [column, value, fix] of unclear) {
      const { faults, counts } = await preview(await xlsxOf(gridOf({ [column]: value })));
      expect({ faults, counts }, `${column} ${value}`).toMatchObject({
        faults: [{ row: 2, column, value: String(value), message: expect.stringContaining(fix) }],
        counts: { new: 0, invalid: 1 },
      });
    }
  });

  it("that holds a formula's error is a fault, unless its row holds nothing else", async () => {
    const { preview } = await startReading();
    const error = (cell: string) => `<c r="${cell}" t="e"><f>NA()</f><v>#N/A</v></c>`;
    const filledDown = `<row r="3">${error('B3')}${error('H3')}${error('Q3')}</row>`;
    const book = await withWorksheet(
      (xml) => xml.replace('</row></sheetData>', `${error('Q2')}</row>${filledDown}</sheetData>`),
      gridOf({ 'Dorse plakası': null }),
    );
    expect(await preview(book)).toMatchObject({
      faults: [{ cell: 'Q2', value: '#N/A' }],
      ignoredRows: [3],
    });
  });

  it('is not read day first when its file has dates with the month first', async () => {
    const { preview } = await startReading();
    const on = (date: string) => ({ 'Başlangıç tarihi': date, 'Bitiş tarihi': date });
    const { counts, faults } = await preview(csvOf(gridOf(on('1/7/2027'), on('1/13/2027'))));
    expect(counts).toMatchObject({ new: 0, invalid: 2 });
    expect(faults[0]).toMatchObject({
      cell: 'C2',
      message: expect.stringContaining('month first'),
    });
  });

  it('that an unquoted comma has cut in two is not read as its first half', async () => {
    const { preview } = await startReading();
    const text = String(csvOf(gridOf({ 'Ağırlık (kg)': '1.250,5' }), ',')).replaceAll('"', '');
    expect((await preview(Buffer.from(text))).faults).toMatchObject([
      { row: 2, message: expect.stringContaining('more cells than') },
    ]);
  });
});

describe('a file that cannot be imported', () => {
  it('is refused with the reason, and the next one is still read', async () => {
    const { preview, refusal } = await startReading();
    const tooLong = gridOf(...Array.from({ length: MAX_SHEET_ROWS + 1 }, () => ({})));
    const endless = [headings, ...Array.from({ length: MOST_ROWS_READ }, () => first.slice(0, 1))];
    const farCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    const files: [Uint8Array, number, string][] = [
      [Buffer.alloc(MAX_SHEET_BYTES + 1, 'a'), 413, '5 MB'],
      [csvOf(tooLong), 413, '5.000 rows'],
      [csvOf(endless), 413, '5.000 rows'],
      [await xlsxOf(endless), 413, '5.000 rows'],
      [await withWorksheet((xml) => xml + ' '.repeat(51 * 2 ** 20)), 413, 'once unpacked'],
      [await withWorksheet((xml) => xml.replace('</sheetData>', farCell)), 413, 'once unpacked'],
      [Buffer.from('%PDF-1.4 a'), 422, 'save it as .xlsx or CSV'],
      [(await xlsxOf(twoLoads)).subarray(0, 900), 422, 'cannot be read'],
      [Buffer.from(`${String(csvOf(gridOf({})))}"34`), 422, 'never closed'],
      [csvOf([headings]), 422, 'no trips under the headings'],
      [csvOf(twoLoads.map((cells) => cells.slice(1))), 422, 'not found: “Plate”.'],
      [csvOf(gridOf({ Plate: '06 A 0001' })), 422, 'A1 and Q1 mean the same'],
    ];
    for (const [bytes, status, why] of files)
      expect(await refusal(bytes), why).toMatchObject({
        status,
        fields: { file: expect.stringContaining(why) },
      });
    expect((await preview(csvOf(twoLoads))).counts.new).toBe(1);
  });
});
