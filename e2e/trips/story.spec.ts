// The core job from end to end, with nothing done through the API but reading.
import { shipmentRoutes } from '@freight-match/core';
import { expect, test, type Person } from '../harness';
import { choosePlace, freePlate } from '../loads/steps';
import { showToCamera } from './camera';
import { drive, enterCode, gebze, roadOf, standAt } from './deal';
import { findMarker, markerColours } from './marker';

// Other tests leave loads on the same lane, so this one is known by its cargo.
const cargo = '20 palet cam şişe';

async function postLoad(owner: Person) {
  const { byId } = owner;
  await owner.open('home');
  await byId('post-load').click();
  await byId('load-description').fill(cargo);
  await byId('next-step').click();
  await choosePlace(owner, 'load-origin', 'Gebze');
  await choosePlace(owner, 'load-destination', 'Ankara');
  await expect(byId('route-estimate')).toBeVisible();
  await byId('next-step').click();
  await byId('load-weight').fill('12.000');
  await byId('next-step').click();
  await byId('load-vehicle-truck').click();
  await byId('next-step').click();
  await byId('publish-load').click();
  await expect(byId('load-status')).toHaveText('Açık');
}

async function bid(carrier: Person, price: string) {
  const { byId, page } = carrier;
  await standAt(carrier, gebze);
  await carrier.open('vehicles');
  await byId('add-first-vehicle').click();
  await byId('vehicle-plate').fill(freePlate());
  await byId('vehicle-type-truck').click();
  await byId('vehicle-capacity').fill('24 ton');
  await byId('save-vehicle').click();
  await byId('tab-find-loads').click();
  await page.getByRole('button', { name: new RegExp(`Kocaeli → Ankara.*${cargo}`) }).click();
  await byId('offer-price').fill(price);
  await byId('make-offer').click();
  await expect(byId('withdraw-offer')).toBeVisible();
}

test('a load is posted, won, loaded, followed through a restart and delivered by QR', async ({
  person,
  server,
}) => {
  test.slow();
  const [owner, driver, rival] = [
    await person('cargo'),
    await person('carrier'),
    await person('carrier'),
  ];
  await postLoad(owner);
  await bid(rival, '27.500');
  await bid(driver, '25 bin');

  const offers = owner.page.getByTestId(/^accept-offer-/);
  await expect(offers).toHaveCount(2);
  await offers.first().click();
  await owner.byId('confirm-yes').click();
  await expect(owner.byId('shipment-price')).toHaveText('25.000 TL');
  await expect(rival.page.getByTestId(/^offer-status/).filter({ visible: true })).toHaveText(
    'Reddedildi',
  );

  await driver.byId('open-shipment').click();
  await enterCode(driver, await owner.byId('loading-code').innerText());
  await driver.byId('start-trip').click();
  await expect(owner.byId('live-freshness')).toHaveText('Canlı');
  const markerX = async () => (await findMarker(owner.byId('live-map'), markerColours.fresh))?.x;
  await expect.poll(markerX).toBeDefined();
  const atStart = (await markerX())!;

  const shipment = (await owner.call(shipmentRoutes.list, {})).items[0]!;
  const road = roadOf(shipment, 20);
  await drive(driver, shipment.id, road.slice(1, 11));
  await expect.poll(markerX).toBeGreaterThan(atStart + 3);
  const beforeRestart = (await markerX())!;

  await server.restart();
  await drive(driver, shipment.id, road.slice(11));
  await expect.poll(markerX, { timeout: 20_000 }).toBeGreaterThan(beforeRestart + 3);

  await showToCamera(owner.byId('delivery-qr'));
  await driver.byId('scan-qr').click();
  await expect(driver.byId('delivered')).toBeVisible();
  await expect(owner.byId('shipment-status')).toHaveText('Teslim edildi');

  await server.restart();
  await owner.open('shipments');
  await owner.byId('shipments-phase-past').click();
  await expect(owner.byId(`shipment-card-${shipment.id}`)).toContainText(
    /Teslim edildi.*12\.000 kg.*25\.000 TL/,
  );
});
