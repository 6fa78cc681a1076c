import { CODE_LOCK_MS, shipmentRoutes } from '@freight-match/core';
import { expect, expectAccessible, test } from '../harness';
import { showToCamera } from './camera';
import { deal, drive, enterCode, gebze, roadOf, standAt, wrongCodeFor } from './deal';
import { findMarker, markerColours } from './marker';

test('five wrong codes lock entry for 15 minutes, until the owner issues a new code', async ({
  person,
}) => {
  const [owner, driver] = [await person('cargo'), await person('carrier')];
  const { id, loadingCode } = await deal(owner, driver);
  await standAt(driver, gebze);
  await Promise.all([owner.open(`shipments/${id}`), driver.open(`shipments/${id}`)]);

  await enterCode(driver, '123');
  await expect(driver.byId('code-input-error')).toHaveText('Kod 6 rakamdan oluşur.');
  for (const triesLeft of [4, 3, 2, 1]) {
    await enterCode(driver, wrongCodeFor(loadingCode!));
    await expect(driver.byId('code-input-error')).toContainText(`Kalan deneme: ${triesLeft}`);
  }
  await enterCode(driver, wrongCodeFor(loadingCode!));
  await expect(driver.byId('lock-countdown')).toHaveText(/^(15:00|14:\d\d)$/);
  await expect(driver.byId('code-input')).toBeHidden();
  await expect(owner.byId('code-locked')).toBeVisible();
  await expectAccessible(driver.page);
  await expectAccessible(owner.page);

  await owner.byId('renew-loading-code').click();
  await owner.byId('confirm-yes').click();
  await expect(owner.byId('loading-code')).not.toHaveText(loadingCode!);
  await enterCode(driver, await owner.byId('loading-code').innerText());
  await expect(owner.byId('shipment-status')).toHaveText('Yüklendi');
});

test('the lock survives a reload, and entry opens again when its countdown ends', async ({
  person,
}) => {
  const [owner, driver] = [await person('cargo'), await person('carrier')];
  const { id, loadingCode } = await deal(owner, driver);
  const wrong = { params: { id }, body: { code: wrongCodeFor(loadingCode!) } };
  await Promise.allSettled(
    Array.from({ length: 5 }, () => driver.call(shipmentRoutes.enterLoadingCode, wrong)),
  );
  await driver.page.clock.install();
  await driver.open(`shipments/${id}`);
  await expect(driver.byId('code-locked')).toBeVisible();

  await driver.page.clock.fastForward(CODE_LOCK_MS);
  await expect(driver.byId('code-input')).toBeVisible();
});

test("the loading code and Start trip set the owner's marker moving", async ({ person }) => {
  const [owner, driver] = [await person('cargo'), await person('carrier')];
  const shipment = await deal(owner, driver);
  const [start, ...road] = roadOf(shipment, 8);
  await standAt(driver, start!);
  await Promise.all([
    owner.open(`shipments/${shipment.id}`),
    driver.open(`shipments/${shipment.id}`),
  ]);

  await enterCode(driver, await owner.byId('loading-code').innerText());
  await driver.byId('start-trip').click();
  await expect(driver.byId('sharing-on')).toBeVisible();
  await expect(owner.byId('shipment-status')).toHaveText('Yolda');
  await expect(owner.byId('live-freshness')).toHaveText('Canlı');
  const marker = () => findMarker(owner.byId('live-map'), markerColours.fresh);
  await expect.poll(marker).not.toBeNull();
  const before = { ...(await marker())!, kmLeft: await owner.byId('live-km-left').innerText() };

  await drive(driver, shipment.id, road);
  await expect.poll(async () => (await marker())?.x).toBeGreaterThan(before.x + 20);
  await expect(owner.byId('live-km-left')).not.toHaveText(before.kmLeft);
  await expect(driver.page.locator('body')).not.toContainText(shipment.deliveryCode!);
  await expectAccessible(owner.page);
  await expectAccessible(driver.page);
});

test("the shipment's own QR delivers it and stops sharing; another's costs no try", async ({
  person,
}) => {
  const [owner, driver, rival] = [
    await person('cargo'),
    await person('carrier'),
    await person('carrier'),
  ];
  const [{ id }, other] = [await deal(owner, driver, 'loaded'), await deal(owner, rival)];
  await standAt(driver, gebze);
  await driver.page.addInitScript(() => {
    const { geolocation } = navigator;
    const clearWatch = geolocation.clearWatch.bind(geolocation);
    geolocation.clearWatch = (watch) => {
      document.documentElement.dataset.watch = 'ended';
      clearWatch(watch);
    };
  });
  await driver.open(`shipments/${id}`);
  await driver.byId('start-trip').click();
  await expect(driver.byId('sharing-on')).toBeVisible();

  await owner.open(`shipments/${other.id}`);
  await showToCamera(owner.byId('delivery-qr'));
  await driver.byId('scan-qr').click();
  await expect(driver.byId('scanner-notice')).toContainText('başka bir sevkiyatın');
  await driver.byId('scanner-close').click();
  const { codeEntry } = await driver.call(shipmentRoutes.get, { params: { id } });
  expect(codeEntry.delivery.triesLeft).toBe(5);
  await expect(driver.page.locator('html')).not.toHaveAttribute('data-watch');

  await owner.open(`shipments/${id}`);
  await showToCamera(owner.byId('delivery-qr'));
  await driver.byId('scan-qr').click();
  await expect(driver.byId('delivered')).toContainText('Teslim edildi');
  await expect(driver.page.locator('html')).toHaveAttribute('data-watch', 'ended');
  await expect(owner.byId('shipment-status')).toHaveText('Teslim edildi');
  await expect(owner.byId('codes')).toBeHidden();
  await expectAccessible(driver.page);
});

test('with no signal the driver cannot enter a code, and the owner confirms without one', async ({
  person,
}) => {
  const [owner, driver] = [await person('cargo'), await person('carrier')];
  const { id } = await deal(owner, driver, 'in_transit');
  await Promise.all([owner.open(`shipments/${id}`), driver.open(`shipments/${id}`)]);
  await expect(driver.byId('code-submit')).toBeEnabled();

  await driver.page.context().setOffline(true);
  await expect(driver.byId('code-submit')).toBeDisabled();
  await expect(driver.byId('scan-qr')).toBeDisabled();
  await expect(driver.byId('code-submit-reason')).toContainText('internet bağlantısı gerekir');

  await owner.byId('confirm-without-code').click();
  await owner.byId('confirm-yes').click();
  await expect(owner.byId('timeline')).toContainText('Kodsuz teslim');
  await driver.page.context().setOffline(false);
  await expect(driver.byId('shipment-status')).toHaveText('Teslim edildi');
});

test("a driver's cancellation takes the codes away and leads the owner back to the load", async ({
  person,
}) => {
  const [owner, driver] = [await person('cargo'), await person('carrier')];
  const { id } = await deal(owner, driver);
  await Promise.all([owner.open(`shipments/${id}`), driver.open(`shipments/${id}`)]);
  await expect(owner.byId('codes')).toBeVisible();

  await driver.byId('cancel-shipment').click();
  await driver.byId('confirm-yes').click();
  await expect(owner.byId('shipment-cancelled')).toContainText('Araç sahibi iptal etti');
  await expect(owner.byId('codes')).toBeHidden();
  await owner.byId('open-load').click();
  await expect(owner.byId('load-status')).toHaveText('Açık');
});
