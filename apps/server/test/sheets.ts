import { stringify } from 'csv-stringify/sync';
import writeWorkbook, { type Cell } from 'write-excel-file/node';

/** One load on a trip of 7 January 2027, by the template's Turkish headings. */
const usual = {
  Plaka: '34 ETD 100',
  'Şoför T.C. kimlik no': '12345678950',
  'Başlangıç tarihi': '07.01.2027',
  'Başlangıç saati': '08:00',
  'Bitiş tarihi': '07.01.2027',
  'Bitiş saati': '18:00',
  Gönderici: 'Işık Tekstil A.Ş.',
  'Gönderici vergi / kimlik no': '0012345672',
  Alıcı: 'Başkent Depo Ltd.',
  'Alıcı vergi / kimlik no': '1234567890',
  'Yükleme ili': '',
  'Yükleme ilçesi': 'Gebze',
  'Boşaltma ili': 'Ankara',
  'Boşaltma ilçesi': 'Çankaya',
  'Yük cinsi': 'Tekstil',
  'Ağırlık (kg)': '12.000',
};

export type RowChanges = Record<string, Cell>;

/** The headings, and a row of the usual load for each set of changes. */
export function gridOf(...rows: RowChanges[]): Cell[][] {
  const filled = rows.map((changes): RowChanges => ({ ...usual, ...changes }));
  const headings = [...new Set(filled.flatMap(Object.keys))];
  return [headings, ...filled.map((row) => headings.map((heading) => row[heading] ?? null))];
}

export const csvOf = (grid: Cell[][], delimiter = ';'): Buffer =>
  Buffer.from(stringify(grid, { delimiter }));

export const xlsxOf = (...grids: Cell[][][]): Promise<Buffer> =>
  writeWorkbook(
    grids.map((data, index) => ({ data, sheet: `Sayfa${index + 1}`, dateFormat: 'dd.mm.yyyy' })),
  ).toBuffer();

export function uploadOf(bytes: Uint8Array): FormData {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(bytes)]), 'seferler');
  return form;
}
