import {
  DAY_MS,
  etdsAccountRoutes,
  formatInIstanbul,
  reportSheetRoutes,
  vehicleRoutes,
} from '@freight-match/core';
import { readFile } from 'node:fs/promises';
import readWorkbook from 'read-excel-file/node';
import { csvOf, gridOf, uploadOf, xlsxOf, type RowChanges } from '../../apps/server/test/sheets';
import { expect, expectAccessible, type Person } from '../harness';
import { test } from './fixture';

async function setUpFleet(carrier: Person, plate: string) {
  await carrier.call(vehicleRoutes.add, { body: { plate, type: 'truck', capacityKg: 24_000 } });
  await carrier.call(etdsAccountRoutes.save, { body: { username: '999700', password: 'şifre' } });
  return (days: number, changes?: RowChanges): RowChanges => {
    const day = formatInIstanbul(Date.now() + days * DAY_MS, 'DD.MM.YYYY');
    return { Plaka: plate, 'Başlangıç tarihi': day, 'Bitiş tarihi': day, ...changes };
  };
}

async function choose({ page, byId }: Person, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await byId('choose-sheet').click();
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

async function download({ page, byId }: Person, button: string) {
  const started = page.waitForEvent('download');
  await byId(button).click();
  const file = await started;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

test('a fleet corrects its sheet from the preview and files it once, on a small phone', async ({
  person,
}) => {
  const carrier = await person('carrier');
  const { page, byId } = carrier;
  const on = await setUpFleet(carrier, '34 XLS 01');
  const sheet = (weight: string) =>
    xlsxOf(gridOf(on(1), on(1, { Alıcı: 'Ege Market' }), on(2, { 'Ağırlık (kg)': weight })));
  await page.setViewportSize({ width: 320, height: 640 });
  await carrier.open('reports');
  await byId('open-sheets').click();
  expect((await download(carrier, 'download-template-xlsx')).name).toBe('u-etds-sablon.xlsx');

  await choose(carrier, 'notlar.csv', Buffer.from('yalnızca bir not'));
  await expect(byId('sheet-problem')).toContainText('“Plaka”');

  await choose(carrier, 'ocak.xlsx', await sheet('12,000'));
  await expect(byId('fault-4')).toContainText(/Ağırlık \(kg\).*P4.*“12,000”.*12000 mi, 12 mi\?/);
  await expect(byId('sheet-trip-2')).toContainText('Satır 2, 3');
  await expectAccessible(page);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);

  await choose(carrier, 'ocak.xlsx', await sheet('12 ton'));
  await expect(byId('import-trips')).toHaveText('2 seferi bildir');
  await byId('import-trips').click();
  await expect(byId('report-status')).toHaveText(['Kabul edildi', 'Kabul edildi']);

  await byId('open-sheets').click();
  await choose(carrier, 'ocak.xlsx', await sheet('12.000'));
  await expect(byId('count-saved')).toContainText('2');
  await expect(byId('import-trips')).toHaveCount(0);
});

test('a carrier exports their reports before deleting the account', async ({ person }) => {
  const carrier = await person('carrier');
  const on = await setUpFleet(carrier, '34 XLS 02');
  await carrier.call(reportSheetRoutes.import, { body: uploadOf(csvOf(gridOf(on(1), on(2)))) });

  await carrier.open('profile/delete');
  await carrier.byId('export-reports').click();
  await expect(carrier.byId('export-sheet')).toBeEnabled();
  await expectAccessible(carrier.page);
  const [trips] = await readWorkbook((await download(carrier, 'export-sheet')).bytes);
  expect(trips?.data.map(([plate]) => plate)).toEqual(['Plaka', '34 XLS 02', '34 XLS 02']);
});
