import { offerRoutes } from '@freight-match/core';
import { expect, expectAccessible, test } from '../harness';
import { addVehicle, choosePlace, freePlate, offerFor, openLoad } from './steps';

test('a van of 1.500 kg cannot offer for 12.000 kg, and is told about its capacity', async ({
  person,
}) => {
  const [owner, carrier] = [await person('cargo'), await person('carrier')];
  const load = await openLoad(owner);
  await carrier.open('home');
  await expect(carrier.byId('no-vehicles')).toContainText('Yük bulmak için araç ekleyin');
  await expectAccessible(carrier.page);
  await carrier.byId('add-first-vehicle').click();
  await carrier.byId('vehicle-plate').fill(freePlate().toLowerCase());
  await carrier.byId('vehicle-type-van').click();
  await carrier.byId('vehicle-capacity').fill('1.500');
  await expectAccessible(carrier.page);
  await carrier.byId('save-vehicle').click();
  await expect(carrier.byId('home-vehicles')).toContainText('Kamyonet · 1.500 kg');

  await carrier.open(`loads/${load.id}`);
  await expect(carrier.byId('make-offer')).toBeDisabled();
  await expect(carrier.byId('make-offer-reason')).toHaveText(
    /^Kapasite yetersiz: araç 1\.500 kg taşır, yük 12\.000 kg\./,
  );
  await expectAccessible(carrier.page);
});

test('accepting one of two offers rejects the other and shows the owner both codes', async ({
  person,
}) => {
  const [owner, winner, loser] = [
    await person('cargo'),
    await person('carrier'),
    await person('carrier'),
  ];
  const load = await openLoad(owner);
  const dearer = await offerFor(loser, load.id, 26_000);
  await addVehicle(winner);
  await Promise.all([owner, winner, loser].map((each) => each.open(`loads/${load.id}`)));

  await winner.byId('offer-price').fill('9.500,50');
  await winner.byId('offer-note').fill('Sabah yüklerim');
  await expectAccessible(winner.page);
  await winner.byId('make-offer').click();
  await expect(owner.page.getByTestId(/^offer-price-/)).toHaveText(['9.500,50 TL', '26.000 TL']);
  await expectAccessible(owner.page);

  await owner.page
    .getByTestId(/^accept-offer-/)
    .first()
    .click();
  await expectAccessible(owner.page);
  await owner.byId('confirm-yes').click();
  await expect(owner.byId('shipment-status')).toHaveText('Araç atandı');
  await expect(owner.byId('loading-code')).toHaveText(/^\d{6}$/);
  await expect(owner.byId('delivery-code')).toHaveText(/^\d{6}$/);
  await expect(loser.byId(`offer-status-${dearer.id}`)).toHaveText('Reddedildi');
  await expect(winner.byId('open-shipment')).toBeVisible();
});

test('a carrier withdraws an offer and makes another, but not while offline', async ({
  person,
}) => {
  const [owner, carrier] = [await person('cargo'), await person('carrier')];
  const load = await openLoad(owner);
  await offerFor(carrier, load.id, 26_000);
  await carrier.open(`loads/${load.id}`);
  await carrier.byId('withdraw-offer').click();
  await carrier.byId('confirm-yes').click();

  await carrier.byId('offer-price').fill('24 bin');
  await carrier.page.context().setOffline(true);
  await expect(carrier.byId('make-offer')).toBeDisabled();
  await expect(carrier.byId('offline-banner')).toBeVisible();
  await carrier.page.context().setOffline(false);
  await carrier.byId('make-offer').click();
  await expect(carrier.byId('withdraw-offer')).toBeVisible();
  expect((await owner.call(offerRoutes.ofLoad, { params: { id: load.id } })).items).toContainEqual(
    expect.objectContaining({ status: 'pending', priceTry: 24_000 }),
  );
});

test('Find Loads shows its radius, offers to widen it, and filters by keyboard', async ({
  person,
}) => {
  const [owner, carrier] = [await person('cargo'), await person('carrier')];
  const origin = { lat: 39.92, lng: 44.04, label: 'Iğdır', provinceCode: 76 };
  const [load] = await Promise.all([openLoad(owner, { origin }), addVehicle(carrier)]);
  const card = carrier.byId(`load-${load.id}`);
  await carrier.open('find-loads');
  await expect(carrier.byId('find-loads')).toContainText('Tüm Türkiye, en yeni ilan önce');

  await choosePlace(carrier, 'search-centre', 'Tatvan');
  await expect(carrier.byId('no-loads-found')).toContainText('100 km içinde');
  await carrier.byId('widen-radius').click();
  await expect(card).toContainText(/2\d\d km uzakta.*Aracınıza uygun/);
  await expectAccessible(carrier.page);

  await carrier.byId('open-filters').press('Enter');
  await carrier.byId('filter-load-type-partial').press('Space');
  await expect(carrier.byId('filter-load-type-partial')).toBeChecked();
  await expectAccessible(carrier.page);
  await carrier.page.keyboard.press('Escape');
  await expect(carrier.byId('open-filters-count')).toHaveText('1');
  await carrier.byId('clear-filters').click();
  await card.click();
  await expect(carrier.byId('screen-title')).toHaveText('Iğdır → Ankara');
});

test('an offer whose owner has left says that the load is gone, and leads back', async ({
  person,
}) => {
  const [owner, carrier] = [await person('cargo'), await person('carrier')];
  const offer = await offerFor(carrier, (await openLoad(owner)).id, 26_000);
  await owner.open('profile');
  await owner.byId('open-deletion').click();
  await owner.byId('deletion-word').fill('sil');
  await owner.byId('delete-account').click();
  await expect(owner.byId('sign-in-screen')).toBeVisible();

  await carrier.open('shipments');
  await carrier.byId('shipments-phase-past').click();
  await carrier.byId(`offer-${offer.id}`).click();
  await expect(carrier.byId('not-found')).toContainText('Kayıt bulunamadı');
  await expect(carrier.byId('retry')).toBeHidden();
  await carrier.byId('go-back').click();
  await expect(carrier.byId('shipments-list')).toBeVisible();
});
