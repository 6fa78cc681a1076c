import { notificationRoutes, REPORT_RETRY_WAITS_MS, reportRoutes } from '@freight-match/core';
import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, type Person } from '../harness';
import { addVehicle } from '../loads/steps';
import { test } from './fixture';
import { connect, saveReport } from './form-steps';

async function afterFirstTry(carrier: Person) {
  const { id } = await saveReport(carrier, (await addVehicle(carrier)).id);
  const read = () => carrier.call(reportRoutes.get, { params: { id } });
  await expect.poll(async () => (await read()).timeline).toHaveLength(1);
  return read();
}

test('the list shows how each report stands, finds it, and gives its PDF', async ({
  person,
  standIn,
}) => {
  const carrier = await person('carrier');
  const { byId, page } = carrier;
  await connect(carrier);
  const accepted = await afterFirstTry(carrier);
  standIn.setSwitches({ fault: 'reject', message: 'Plaka yetki belgenizde yok' });
  const rejected = await afterFirstTry(carrier);
  standIn.setSwitches({ fault: 'unavailable' });
  const delayed = await afterFirstTry(carrier);
  standIn.clearSwitches();
  const cards = page.getByTestId(/^report-[\da-f-]{36}$/);
  const cardOf = ({ id }: { id: string }) => byId(`report-${id}`);

  await carrier.call(notificationRoutes.markRead, { body: {} });
  await page.setViewportSize({ width: 320, height: 1200 });
  await carrier.open('home');
  await byId('show-unfiled-reports').click();
  await expect(cards).toHaveText([/Reddedildi/]);
  await byId('report-view-all').click();
  await expect(cardOf(delayed)).toContainText('Sonraki deneme');
  await expect(cardOf(rejected)).toContainText('Plaka yetki belgenizde yok');
  await expect(byId('report-reference')).toContainText(`${accepted.reference} (TEST`);
  await expectAccessible(page);

  await byId('report-view-waiting').click();
  await expect(cards).toHaveText([/Sırada/]);
  await byId('report-search').fill(`isik ${accepted.payload.plate}`);
  await byId('show-all-reports').click();
  await expect(cards).toHaveCount(3);
  await byId('open-filters').click();
  await byId(`filter-vehicle-${delayed.payload.vehicleId}`).click();
  await expect(cards).toHaveText([/Sırada/]);
  await byId('reset-filters').click();
  await byId('show-reports').click();
  await byId('report-search').fill(`isik ${accepted.payload.plate}`);
  await expect(cards).toHaveText([/Kabul edildi/]);

  const [pdf] = await Promise.all([
    page.waitForEvent('download'),
    byId(`pdf-${accepted.id}`).click(),
  ]);
  expect(pdf.suggestedFilename()).toBe(`TEST-u-etds-${accepted.reference}.pdf`);
  expect(await readFile(await pdf.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('the notice of a first failure opens the report, and filing by hand cancels our copy', async ({
  person,
  standIn,
}) => {
  const carrier = await person('carrier');
  const { byId } = carrier;
  await connect(carrier);
  standIn.setSwitches({ fault: 'drop_reply', operation: 'yeniSeferEkleV3', times: 1 });
  const { id } = await afterFirstTry(carrier);
  const [notice] = (await carrier.call(notificationRoutes.list, { query: {} })).items;

  await carrier.open('inbox');
  await byId(`notification-${notice?.id}`).click();
  await expect(byId('report-standing')).toContainText('önce e-Devlet’ten bildirin');
  await expect(byId('report-attempts')).toContainText(/yanıtsız kaldı.*Sonraki deneme/);
  await expectAccessible(carrier.page);
  await byId('file-by-hand').click();
  await byId('confirm-yes').click();
  await expect(byId('report-standing')).toContainText('Kendiniz bildirdiniz');
  expect(standIn.trips().filter(({ fields }) => fields.firmaSeferNo === id)).toMatchObject([
    { cancellation: { note: 'e-Devlet’ten bildirildi' } },
  ]);
});

test('a refused cancellation keeps the filing by hand, and offers only to cancel again', async ({
  person,
  standIn,
}) => {
  const carrier = await person('carrier');
  const { byId } = carrier;
  await connect(carrier);
  standIn.setSwitches({ fault: 'refuse_load', times: 1 });
  const { id } = await afterFirstTry(carrier);
  standIn.setSwitches({ fault: 'reject', operation: 'seferIptalEtV3', times: 1 });

  await carrier.open(`reports/${id}`);
  await byId('file-by-hand').click();
  await byId('confirm-yes').click();
  await expect(byId('report-standing')).toContainText('bizim kopyamız iptal edilemedi');
  await expect(byId('edit-report')).toHaveCount(0);
  await expect(byId('resend-report')).toHaveText('İptali yeniden dene');
  await byId('resend-report').click();
  await expect(byId('report-status')).toHaveText('İptal edildi');
});

test('a report that has run out of tries says so, on Home too, and can be sent again', async ({
  person,
  standIn,
}) => {
  const carrier = await person('carrier');
  const { byId, call } = carrier;
  standIn.setSwitches({ fault: 'unavailable', account: await connect(carrier) });
  const params = { id: (await afterFirstTry(carrier)).id };
  for (const retry of REPORT_RETRY_WAITS_MS.keys()) {
    await call(reportRoutes.resend, { params });
    await expect
      .poll(async () => (await call(reportRoutes.get, { params })).attempts)
      .toBe(retry + 2);
  }

  await call(notificationRoutes.markRead, { body: {} });
  await carrier.open('profile/delete');
  await expect(byId('deletion-screen').getByTestId('unfiled-reports')).toBeVisible();
  await carrier.open('home');
  await byId('show-unfiled-reports').click();
  await byId(`report-${params.id}`).click();
  await expect(byId('report-standing')).toContainText('Bildirilmedi: denemeler sona erdi');
  await expect(byId('report-next-try')).toHaveCount(0);
  await expectAccessible(carrier.page);
  standIn.clearSwitches();
  await byId('resend-report').click();
  await expect(byId('report-standing')).toContainText('test servisine bildirildi');
  expect(standIn.trips().filter(({ fields }) => fields.firmaSeferNo === params.id)).toHaveLength(1);
});

test('a refused account holds its report until it works again, in English too', async ({
  person,
  standIn,
}) => {
  const carrier = await person('carrier', { language: 'en' });
  const { byId } = carrier;
  await carrier.page.addInitScript(() => localStorage.setItem('language', 'en'));
  const account = await connect(carrier);
  standIn.setSwitches({ fault: 'forbidden', account });
  const { id } = await afterFirstTry(carrier);

  await carrier.open(`reports/${id}`);
  await expect(byId('report-standing')).toContainText('The ministry refuses your account');
  await byId('fix-etds-account').click();
  await expect(byId('etds-account-problem')).toContainText('Yetki Hatası');
  await expectAccessible(carrier.page);
  standIn.clearSwitches();
  await byId('check-etds-account').click();
  await expect(byId('etds-account-status')).toHaveText('Working');
  await byId('back').click();
  await expect(byId('report-reference')).toContainText('TEST, not an official filing');

  await byId('cancel-report').click();
  await byId('cancel-reason-2').click();
  await byId('cancel-note').fill('Şanzıman arızası');
  await byId('confirm-cancel-report').click();
  await expect(byId('report-status')).toHaveText('Cancelled');
  expect(standIn.trips().filter(({ fields }) => fields.firmaSeferNo === id)).toMatchObject([
    { cancellation: { code: '2', note: 'Şanzıman arızası' } },
  ]);
});
