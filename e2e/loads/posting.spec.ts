import { addDays, dayOf } from '@freight-match/core';
import { expect, expectAccessible, test } from '../harness';
import { choosePlace, openLoad, shownLoad } from './steps';

test('a posted full load of 12.000 kg opens as Load Detail, open and with its route', async ({
  person,
}) => {
  const owner = await person('cargo');
  const next = async () => {
    await expectAccessible(owner.page);
    await owner.byId('next-step').click();
  };
  await owner.open('home');
  await expect(owner.byId('home-empty')).toContainText('Henüz yük yok');
  await expectAccessible(owner.page);
  await owner.byId('post-load').click();

  await owner.byId('load-description').fill('18 palet seramik');
  await next();
  await choosePlace(owner, 'load-origin', 'Gebze');
  await choosePlace(owner, 'load-destination', 'Çankaya');
  await owner.byId('add-addresses').click();
  await owner.byId('load-origin-address').fill('OSB 4. Cadde 12');
  await owner.byId('recipient-name').fill('Işık Yapı');
  await owner.byId('recipient-phone').fill('0532 000 00 00');
  await next();
  await owner.byId('load-weight').fill('12.000');
  await expect(owner.byId('load-weight-hint')).toHaveText('= 12.000 kg (12 ton)');
  await owner.byId('load-volume').fill('45,5');
  const day = addDays(dayOf(Date.now()), 3);
  await owner.byId('pickup-to').fill(`${day}T01:30`);
  await next();
  await owner.byId('load-vehicle-truck').click();
  await owner.byId('load-bodies-tenteli').click();
  await next();
  await owner.byId('load-target-price').fill('25.000,50');
  await expectAccessible(owner.page);
  await owner.byId('publish-load').click();

  expect(await shownLoad(owner)).toMatchObject({
    loadType: 'full',
    description: '18 palet seramik',
    origin: { district: 'Gebze', address: 'OSB 4. Cadde 12' },
    destination: { district: 'Çankaya', address: null },
    recipient: { name: 'Işık Yapı', phone: '+905320000000' },
    weightKg: 12_000,
    volumeM3: 45.5,
    pickupTo: `${addDays(day, -1)}T22:30:00.000Z`,
    vehicleType: 'truck',
    bodies: ['tenteli'],
    targetPriceTry: 25_000.5,
  });
  await expect(owner.byId('route-figures')).toContainText(/\d{3} km/);
  await expect(owner.byId('route-map').locator('canvas')).toBeVisible();
  await expectAccessible(owner.page);
  await owner.byId('back').click();
  await expect(owner.byId('home-loads')).toContainText('Kocaeli → Ankara');
});

test('a step says what is wrong beside the field, and typed text is not lost unasked', async ({
  person,
}) => {
  const owner = await person('cargo');
  await owner.open('post-load');
  await owner.byId('next-step').click();
  await expect(owner.byId('load-description-error')).toBeVisible();
  await owner.byId('load-description').fill('Demir');
  await expect(owner.byId('load-description-error')).toBeHidden();
  await owner.byId('back').click();
  await owner.byId('confirm-no').click();
  await owner.byId('next-step').click();

  await choosePlace(owner, 'load-origin', 'Gebze');
  await choosePlace(owner, 'load-destination', 'Gebze');
  await owner.byId('next-step').click();
  await expect(owner.byId('load-destination-error')).toContainText('farklı olmalı');
  await choosePlace(owner, 'load-destination', 'Bornova');
  await owner.byId('next-step').click();

  await owner.byId('load-weight').fill('12,000');
  await owner.byId('pickup-to').fill(`${addDays(dayOf(Date.now()), -1)}T10:00`);
  await owner.byId('next-step').click();
  await expect(owner.byId('load-weight-error')).toContainText('12000 mi, 12 mi?');
  await expect(owner.byId('pickup-to-error')).toContainText('Bu saat geçti');
  await owner.byId('back').click();
  await expect(owner.byId('load-destination')).toContainText('Bornova');
});

test('a cancelled load is posted again from a filled form, but not while offline', async ({
  person,
}) => {
  const owner = await person('cargo');
  const first = await openLoad(owner, { bodies: ['frigo'], targetPriceTry: 18_500 });
  await owner.open(`loads/${first.id}`);
  await owner.byId('cancel-load').click();
  await owner.byId('confirm-yes').click();
  await expect(owner.byId('load-status')).toHaveText('İptal edildi');

  await owner.byId('post-again').click();
  await owner.byId('review-size').click();
  await owner.byId('load-weight').fill('9,5 ton');
  await owner.byId('next-step').click();
  await owner.page.context().setOffline(true);
  await expect(owner.byId('publish-load')).toBeDisabled();
  await expect(owner.byId('publish-load-reason')).toContainText('internet bağlantısı');
  await owner.page.context().setOffline(false);
  await owner.byId('publish-load').click();

  const second = await shownLoad(owner);
  expect(second.id).not.toBe(first.id);
  expect(second).toMatchObject({ weightKg: 9500, bodies: ['frigo'], targetPriceTry: 18_500 });
});
