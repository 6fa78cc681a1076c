import { reportRoutes } from '@freight-match/core';
import { expect, expectAccessible } from '../harness';
import { addVehicle } from '../loads/steps';
import { test } from './fixture';
import { connect, fillLoad, saveReport, tomorrow } from './form-steps';

test('a manual report is queued, sent and accepted with a reference', async ({
  person,
  standIn,
}) => {
  const carrier = await person('carrier');
  const { byId } = carrier;
  await addVehicle(carrier);
  await carrier.open('reports');
  await byId('fix-etds-account').click();
  await byId('etds-username').fill('999001');
  await byId('etds-password').fill('bakanlık-şifresi');
  await byId('save-etds-account').click();
  await expect(byId('etds-account-status')).toContainText('Çalışıyor');

  await carrier.open('report-load');
  await byId('report-driver').fill('12345678950');
  await byId('report-start').fill(`${tomorrow}T08:00`);
  await byId('report-end').fill(`${tomorrow}T18:00`);
  await fillLoad(carrier, 0, 'tekstil');
  standIn.setSwitches({ delayMs: 1500 });
  const saving = carrier.page.waitForResponse(
    (reply) => reply.request().method() === 'POST' && reply.url().endsWith(reportRoutes.save.path),
  );
  await byId('send-report').click();
  expect(await (await saving).json()).toMatchObject({ status: 'queued' });
  await expect(byId('report-status')).toHaveText('Gönderiliyor');
  await expect(byId('report-status')).toHaveText('Kabul edildi');
  await expect(byId('report-reference')).toContainText(/\d+ \(TEST, resmî bildirim değil\)/);
  await expectAccessible(carrier.page);
  await carrier.open('reports');
  await expect(byId('report-list')).toContainText('TEST, resmî bildirim değil');
});

test('a rejected report shows why, is accepted once edited, and can be cancelled and copied', async ({
  person,
  standIn,
}) => {
  const carrier = await person('carrier');
  const { byId, call } = carrier;
  const vehicle = await addVehicle(carrier);
  await connect(carrier);
  const message = 'Şoförün SRC belgesi bulunamadı';
  standIn.setSwitches({ fault: 'reject', message });
  const { id, payload } = await saveReport(carrier, vehicle.id);

  await carrier.open(`reports/${id}`);
  await expect(byId('report-status')).toHaveText('Reddedildi');
  await expect(byId('report-error')).toContainText(message);
  standIn.clearSwitches();
  await byId('edit-report').click();
  await expect(byId('report-rejection')).toContainText(message);
  await byId('report-driver').fill('10000000146');
  await byId('send-report').click();
  await expect(byId('report-status')).toHaveText('Kabul edildi');

  const edited = await call(reportRoutes.get, { params: { id } });
  const loads = payload.loads.map((load) => ({ ...load, filed: true }));
  expect(edited.payload).toEqual({ ...payload, driverIdNo: '10000000146', loads });

  await byId('cancel-report').click();
  await byId('cancel-note').fill('Müşteri vazgeçti');
  await byId('confirm-cancel-report').click();
  await expect(byId('report-status')).toHaveText('İptal edildi');

  standIn.setSwitches({ fault: 'reject', message });
  await byId('copy-report').click();
  await byId('send-report').click();
  await expect(byId('report-status')).toHaveText('Reddedildi');
  const { items } = await call(reportRoutes.list, { query: {} });
  expect(items.map((report) => report.payload.loads[0]?.weightKg)).toEqual([12_000, 12_000]);
});
