import { etdsAccountRoutes, reportRoutes } from '@freight-match/core';
import type { StandIn } from '@freight-match/uetds';
import { expect, expectAccessible, test as unconnected } from '../harness';
import { addVehicle } from '../loads/steps';
import { test } from './fixture';
import { connect, fillLoad, pick, pickPlace, saveReport, tomorrow } from './form-steps';

const tripsOf = (standIn: StandIn, username: string) =>
  standIn.trips().filter(({ account }) => account === username);

test.describe('in English, on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a trip with two drivers and a dangerous second load is filed once, after that load is refused and corrected', async ({
    person,
    standIn,
  }) => {
    const carrier = await person('carrier', { language: 'en' });
    const { byId, page } = carrier;
    await page.addInitScript('localStorage.setItem("language", "en")');
    await addVehicle(carrier);
    const username = await connect(carrier);
    await carrier.open('report-load');

    await byId('report-driver').pressSequentially('1234567895');
    await expect(byId('report-driver-error')).toHaveCount(0);
    await byId('report-driver').press('1');
    await expect(byId('report-driver-error')).toContainText('Check its 11 digits');
    await byId('report-driver').fill('12345678950');
    await expect(byId('driver-advice')).toContainText('SRC4');
    await byId('toggle-second-driver').click();
    await byId('report-second-driver').fill('10000000146');
    await byId('report-trailer').fill('6 ab 1234');
    await expect(byId('report-trailer-hint')).toHaveText('= 06 AB 1234');
    await fillLoad(carrier, 0, 'bozulabilir');
    await byId('add-load').click();
    await fillLoad(carrier, 1, 'tehlikeli', '41 9002');

    await byId('send-report').click();
    await expect(byId('report-end-error')).toBeInViewport();
    await expect(byId('load-0-perishable-kind-error')).toBeVisible();
    await expect(byId('load-1-un-id-error')).toHaveText('This kind of goods needs it.');
    await byId('end-after-8').click();
    await pick(carrier, 'load-0-perishable-kind', 'süt');
    await byId('load-1-un-id').fill('120300');
    await pick(carrier, 'load-1-carriage-mode', 'tank');
    await pick(carrier, 'load-1-exemption', '3.4');
    await expectAccessible(page);
    await byId('load-1-fold').click();

    await byId('send-report').click();
    await expect(byId('load-1-origin-error')).toHaveText('Kocaeli has no such district.');
    await pickPlace(carrier, 'load-1-origin', '41 9001');
    standIn.setSwitches({ fault: 'refuse_load', message: 'Yük miktarı hatalı' });
    await byId('send-report').click();
    await expect(byId('report-status')).toHaveText('Rejected');

    standIn.clearSwitches();
    await byId('edit-report').click();
    await expect(byId('load-1-refusal')).toContainText('Yük miktarı hatalı');
    await expect(byId('load-0-unfold')).toContainText('Gebze, Kocaeli → Çankaya, Ankara');
    await byId('load-1-weight').fill('900');
    await byId('send-report').click();
    await expect(byId('report-status')).toHaveText('Accepted');
    expect(tripsOf(standIn, username)).toMatchObject([
      {
        fields: { plaka2: '06AB1234', sofor1TCNo: '12345678950', sofor2TCNo: '10000000146' },
        loads: [
          { fields: { bozulabilirGidaYukCinsId: '402', yukMiktari: '12000' } },
          {
            fields: {
              yuklemeIlceMernisKodu: '9001',
              unId: '120300',
              tehlikeliMaddeTasimaSekli: '2',
              muafiyetTuru: '34',
              yukMiktari: '900',
            },
          },
        ],
      },
    ]);
  });
});

test('an earlier trip is repeated in three taps, and a second repeat is warned of', async ({
  person,
  standIn,
}) => {
  const carrier = await person('carrier');
  const { byId } = carrier;
  const vehicle = await addVehicle(carrier);
  const username = await connect(carrier);
  await saveReport(carrier, vehicle.id);

  await carrier.open('home');
  await byId('home-report-load').click();
  await byId('repeat-trip-0').click();
  await expect(byId('load-0-weight')).toBeInViewport();
  await expect(byId('report-start')).toBeInViewport();
  await byId('send-report').click();
  await expect(byId('report-status')).toHaveText('Kabul edildi');

  await byId('copy-report').click();
  await expect(byId('report-duplicate')).toContainText('Kocaeli → Ankara');
  await expectAccessible(carrier.page);
  await byId('send-report').click();
  await expect(byId('confirm-dialog')).toContainText('zaten bildirilmiş');
  await byId('confirm-no').click();
  await expect.poll(() => tripsOf(standIn, username)).toHaveLength(2);
});

test('a load typed from remembered customers joins the accepted trip that it would duplicate', async ({
  person,
  standIn,
}) => {
  const carrier = await person('carrier');
  const { byId, call } = carrier;
  const vehicle = await addVehicle(carrier);
  const username = await connect(carrier);
  const { id } = await saveReport(carrier, vehicle.id);
  const statusOf = async () => (await call(reportRoutes.get, { params: { id } })).status;
  await expect.poll(statusOf).toBe('accepted');

  standIn.setSwitches({
    fault: 'reject',
    operation: 'meslekiYeterlilikSorgula',
    message: 'SRC yok',
  });
  await carrier.open('report-load');
  await byId('report-driver-known-0').click();
  await expect(byId('report-driver')).toHaveValue('12345678950');
  await byId('load-0-sender-name').fill('baskent');
  await byId('load-0-sender-known-0').click();
  await expect(byId('load-0-origin')).toContainText('Çankaya, Ankara');
  await byId('load-0-receiver-known-0').click();
  await pick(carrier, 'load-0-goods-kind', 'tekstil');
  await byId('load-0-weight').fill('2,5 ton');
  await byId('report-start').fill(`${tomorrow}T14:00`);
  await byId('end-after-4').click();
  await byId('add-to-duplicate').click();

  await expect(byId('load-1-weight')).toHaveValue('2,5 ton');
  await expect(byId('driver-advice')).toContainText('SRC yok');
  await byId('report-trailer').fill('34 DRS 12');
  await byId('send-report').click();
  await expect(byId('report-status')).toHaveText('Kabul edildi');
  await expect
    .poll(() => tripsOf(standIn, username))
    .toMatchObject([
      {
        fields: { plaka2: '34DRS12' },
        loads: [
          { fields: { yukMiktari: '12000' } },
          { fields: { yukMiktari: '2500', aliciVergiNo: '0012345672' } },
        ],
      },
    ]);
});

test('an edit cannot undo what a colleague changed meanwhile', async ({ person }) => {
  const carrier = await person('carrier');
  const { byId, call } = carrier;
  await connect(carrier);
  const { id, payload } = await saveReport(carrier, (await addVehicle(carrier)).id);
  await carrier.open(`report-load?id=${id}&addLoad=true`);
  await expect(byId('load-1-sender-name')).toBeInViewport();

  await call(reportRoutes.edit, { params: { id }, body: { ...payload, trailerPlate: '34AA111' } });
  await expect(byId('report-outdated')).toBeInViewport();
  await expect(byId('send-report')).toHaveCount(0);
  await byId('load-latest').click();
  await expect(byId('report-trailer')).toHaveValue('34 AA 111');
});

unconnected(
  'a half-filled form outlives the app and a lost connection, but not saving or signing out',
  async ({ person }) => {
    const carrier = await person('carrier');
    const { byId, call, page } = carrier;
    const { id } = await addVehicle(carrier);
    await call(etdsAccountRoutes.saveCrew, { params: { id }, body: { driverIdNo: '10000000146' } });
    const stored = () => page.evaluate('JSON.stringify(localStorage)');

    await carrier.open('report-load');
    await expect(byId('queue-blocked')).toContainText('bağlı değil');
    await expect(byId('report-driver')).toHaveValue('10000000146');
    await byId('load-0-sender-name').fill('Işık Tekstil A.Ş.');
    await byId('load-0-sender-number').fill('0012345672');
    await pickPlace(carrier, 'load-0-origin', 'gebze');
    await page.reload();
    await expect(byId('report-draft')).toBeVisible();
    await expect(byId('load-0-sender-number')).toHaveValue('0012345672');
    await expect(byId('load-0-origin')).toContainText('Gebze, Kocaeli');

    await page.context().setOffline(true);
    await expect(byId('send-report')).toBeDisabled();
    await byId('load-0-receiver-name').fill('Başkent Depo Ltd.');
    await byId('load-0-receiver-number').fill('1234567890');
    await pickPlace(carrier, 'load-0-destination', '6 1231');
    await byId('load-0-weight').fill('800');
    await byId('end-after-8').click();
    await page.context().setOffline(false);
    await byId('send-report').click();
    await expect(byId('report-status')).toHaveText('Sırada');
    expect(await stored()).not.toContain('draft/');

    await carrier.open('report-load');
    await byId('load-0-sender-name').fill('Yarım Kalan Ltd.');
    await expect.poll(stored).toContain('Yarım Kalan');
    await carrier.open('profile');
    await byId('sign-out').click();
    await byId('confirm-yes').click();
    await expect.poll(stored).not.toContain('Yarım Kalan');
  },
);
