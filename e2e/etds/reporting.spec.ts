import {
  codeListRoutes,
  DAY_MS,
  dayOf,
  etdsAccountRoutes,
  reportRoutes,
} from '@freight-match/core';
import { expect, expectAccessible, type Person } from '../harness';
import { addVehicle } from '../loads/steps';
import { test } from './fixture';

const tomorrow = dayOf(Date.now() + DAY_MS);

async function pick(carrier: Person, field: string, name: string) {
  await carrier.byId(field).click();
  await carrier.byId('list-search').fill(name);
  await carrier.byId('list-entry-0').click();
  await expect(carrier.byId('list-search')).toHaveCount(0);
}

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
  const { items: kinds } = await carrier.call(codeListRoutes.goodsKinds, {});

  await carrier.open('report-load');
  await byId('report-driver').fill('12345678950');
  await byId('report-start').fill(`${tomorrow}T08:00`);
  await byId('report-end').fill(`${tomorrow}T18:00`);
  await byId('load-0-sender-name').fill('Işık Tekstil A.Ş.');
  await byId('load-0-sender-number').fill('0012345672');
  await byId('load-0-receiver-name').fill('Başkent Depo Ltd.');
  await byId('load-0-receiver-number').fill('1234567890');
  await pick(carrier, 'load-0-origin-province', '41');
  await pick(carrier, 'load-0-origin-district', 'gebze');
  await pick(carrier, 'load-0-destination-province', 'ankara');
  await pick(carrier, 'load-0-destination-district', 'cankaya');
  await pick(carrier, 'load-0-goods-kind', kinds[0]!.name);
  await byId('load-0-weight').fill('12 ton');
  standIn.setSwitches({ fault: 'unavailable' });
  await byId('send-report').click();
  await expect(byId('report-attempts')).toContainText('Bildirim');
  await expect(byId('report-status')).toHaveText('Sırada');

  standIn.clearSwitches();
  standIn.setSwitches({ delayMs: 1500 });
  await byId('resend-report').click();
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
  await call(etdsAccountRoutes.save, { body: { username: '999002', password: 'şifre' } });
  const { items: kinds } = await call(codeListRoutes.goodsKinds, {});
  const message = 'Şoförün SRC belgesi bulunamadı';
  standIn.setSwitches({ fault: 'reject', message });
  const { id, payload } = await call(reportRoutes.save, {
    body: {
      vehicleId: vehicle.id,
      driverIdNo: '12345678950',
      startsAt: `${tomorrow}T08:00:00+03:00`,
      endsAt: `${tomorrow}T18:00:00+03:00`,
      loads: [
        {
          sender: { name: 'Işık Tekstil A.Ş.', taxOrIdNo: '0012345672' },
          receiver: { name: 'Başkent Depo Ltd.', taxOrIdNo: '1234567890' },
          origin: { provinceCode: 41, district: 'Gebze' },
          destination: { provinceCode: 6, district: 'Çankaya' },
          goodsKindId: kinds[0]!.id,
          weightKg: 12_000,
          loadsAt: `${tomorrow}T09:00:00+03:00`,
        },
      ],
    },
  });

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
  await byId('report-start').fill(`${tomorrow}T19:00`);
  await byId('report-end').fill(`${tomorrow}T23:00`);
  await byId('send-report').click();
  await expect(byId('report-status')).toHaveText('Reddedildi');
  const { items } = await call(reportRoutes.list, { query: {} });
  expect(items.map((report) => report.payload.loads[0]?.weightKg)).toEqual([12_000, 12_000]);
});
