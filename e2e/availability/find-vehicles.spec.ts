import { addDays, dayOf, vehicleRoutes, type Place } from '@freight-match/core';
import {
  addTruck,
  book,
  deliver,
  pickupOn,
  postCargo,
  postTruck,
} from '../../apps/server/test/availability';
import { expect, expectAccessible, test, type Person } from '../harness';
import { choosePlace } from '../loads/steps';
import { findMarker, markerColours } from '../trips/marker';

const tomorrow = addDays(dayOf(Date.now()), 1);

// The tests share a server, so each has a town to itself, out of the reach of the others' posts.
const town = (label: string, provinceCode: number, lat: number, lng: number): Place => ({
  lat,
  lng,
  label,
  provinceCode,
  district: 'Merkez',
});
const erzurum = town('Erzurum', 25, 39.91, 41.28);
const sivas = town('Sivas', 58, 39.75, 37.02);
const sinop = town('Sinop', 57, 42.02, 35.15);
const siirt = town('Siirt', 56, 37.93, 41.94);
const mugla = town('Muğla', 48, 37.22, 28.36);
const kars = town('Kars', 36, 40.6, 43.09);
const canakkale = town('Çanakkale', 17, 40.15, 26.41);
const antalya = town('Antalya', 7, 36.89, 30.71);

async function search(owner: Person, from: Place, weight: string) {
  await owner.open('find-vehicles');
  await choosePlace(owner, 'search-origin', from.label);
  await choosePlace(owner, 'search-destination', 'Ankara');
  await owner.byId('search-weight').fill(weight);
}

const shown = ({ page }: Person, testId: RegExp) =>
  page.getByTestId(testId).filter({ visible: true });

const toastOf = ({ byId }: Person, text: string) => byId('toast').filter({ hasText: text });

async function postFromCard(carrier: Person, homeBase: Place) {
  const vehicle = await addTruck(carrier, { homeBase });
  await carrier.open('home');
  await carrier.byId('tab-vehicles').click();
  await carrier.byId(`post-availability-${vehicle.id}`).click();
  await expect(carrier.byId('post-area')).toContainText(homeBase.label);
  await expectAccessible(carrier.page);
  await carrier.byId('publish-availability').click();
  await expect(shown(carrier, /^edit-post-/)).toBeVisible();
  return vehicle;
}

async function offerAndAccept(owner: Person, carrier: Person, vehicleId: string) {
  await toastOf(carrier, 'Yük daveti').click();
  await expect(carrier.byId('invite-notice')).toBeVisible();
  await expect(owner.byId(`invite-status-${vehicleId}`)).toHaveText('Görüldü');
  await expect(carrier.byId(`offer-vehicle-${vehicleId}`)).toBeChecked();
  await carrier.byId('offer-price').fill('25 bin');
  await carrier.byId('make-offer').click();
  await expect(owner.byId(`invite-status-${vehicleId}`)).toHaveText('Teklif verdi');

  await toastOf(owner, 'Yeni teklif').click();
  await shown(owner, /^accept-offer-/).click();
  await Promise.all([
    expect(toastOf(carrier, 'Teklifiniz kabul edildi')).toBeVisible(),
    owner.byId('confirm-yes').click(),
  ]);
}

test('a full load is posted from a search, and the invited truck wins it', async ({ person }) => {
  const [owner, carrier] = [await person('cargo'), await person('carrier')];
  const vehicle = await postFromCard(carrier, erzurum);
  await addTruck(carrier);
  const other = await postCargo(owner, {
    origin: erzurum,
    destination: kars,
    ...pickupOn(tomorrow),
  });

  await search(owner, erzurum, '20 ton');
  await owner.byId('load-choice-full').click();
  await expect(owner.byId('vehicle-count')).toHaveText('1 araç uygun');
  await expectAccessible(owner.page);
  await owner.page.getByRole('button', { name: 'Davet et' }).click();
  await expect(owner.byId(`invite-load-${other.id}`)).toBeEnabled();
  await expect(owner.byId(`invite-load-${other.id}`)).not.toBeChecked();
  await expect(owner.byId('send-invites')).toBeHidden();
  await owner.byId('post-and-invite').click();
  await owner.byId('load-description').fill('Paletli yem');
  await owner.byId('next-step').click();
  await owner.byId('publish-load').click();
  await expect(owner.byId('vehicles-that-fit')).toContainText('1 araç uygun');
  await offerAndAccept(owner, carrier, vehicle.id);

  await search(owner, erzurum, '1 ton');
  await expect(owner.byId('no-vehicle-fits')).toBeVisible();
});

test('a partial load takes part of an invited truck, and the rest stays on offer', async ({
  person,
}) => {
  const [owner, carrier] = [await person('cargo'), await person('carrier')];
  const vehicle = await postFromCard(carrier, sivas);
  const load = await postCargo(owner, { origin: sivas, ...pickupOn(tomorrow) });
  const heavy = await postCargo(owner, { origin: sivas, ...pickupOn(tomorrow), weightKg: 30_000 });

  await search(owner, sivas, '8 ton');
  await shown(owner, /^select-/).click();
  await owner.byId('invite-chosen').click();
  await expect(owner.byId(`invite-load-${load.id}`)).toBeChecked();
  await expect(owner.byId(`invite-load-${heavy.id}`)).toBeDisabled();
  await expectAccessible(owner.page);
  await owner.byId('send-invites').click();
  await offerAndAccept(owner, carrier, vehicle.id);

  await carrier.open('home');
  await carrier.byId('tab-vehicles').click();
  await shown(carrier, /^edit-post-/).click();
  await expect(carrier.byId('post-balance')).toContainText('8.000 kg yük alındı, 16.000 kg kaldı');

  await search(owner, sivas, '8 ton');
  await expect(shown(owner, /^free-/)).toHaveText('16.000 kg boş');
  await owner.byId('search-weight').fill('16.400');
  await expect(owner.byId('shortfall')).toHaveText('400 kg eksik');
  await shown(owner, /^adjust-for-/).click();
  await expect(owner.byId('search-weight')).toHaveValue('16.000');
  await expect(owner.byId('vehicle-count')).toHaveText('1 araç uygun');
  await owner.byId('load-choice-full').click();
  await expect(owner.byId('no-vehicle-fits')).toBeVisible();
  await expect(owner.byId('near-misses')).toBeHidden();
});

test('a saved search alerts of a new vehicle, and the alert opens it', async ({ person }) => {
  const [owner, carrier] = [await person('cargo'), await person('carrier')];
  await search(owner, sinop, '8 ton');
  await expect(owner.byId('no-vehicle-fits')).toBeVisible();
  await owner.byId('save-search').click();
  await expect(owner.byId('save-search')).toBeChecked();

  await owner.open('inbox');
  const post = await postTruck(carrier, { areaCenter: sinop, date: tomorrow });
  await expect(toastOf(owner, 'Uygun araç bulundu')).toBeVisible();
  await expect(owner.byId('toast')).toBeHidden();
  await expectAccessible(owner.page);
  await shown(owner, /^notification-/).click();
  await expect(owner.byId(`found-${post.id}`)).toBeVisible();
  await expect(owner.byId('save-search')).toBeChecked();
});

test('a fleet is posted at once, and a post is edited, withdrawn and posted again', async ({
  person,
}) => {
  const carrier = await person('carrier');
  await Promise.all([addTruck(carrier), addTruck(carrier, { type: 'lorry', capacityKg: 12_000 })]);
  const [first] = (await carrier.call(vehicleRoutes.list, {})).items;
  const posted = await postTruck(carrier, { areaCenter: siirt, date: tomorrow });
  const { byId } = carrier;
  await carrier.page.setViewportSize({ width: 390, height: 1400 });

  await carrier.open(`post-availability?vehicleId=${first!.id}`);
  await byId('more-vehicles').click();
  await expect(byId(`post-vehicle-${posted.vehicleId}`)).toBeDisabled();
  await byId('all-vehicles').click();
  await byId('publish-availability').click();
  await expect(byId('post-area-error')).toBeVisible();
  await choosePlace(carrier, 'post-area', siirt.label);
  await byId('publish-availability').click();
  await expect(shown(carrier, /^edit-post-/)).toHaveCount(3);

  await shown(carrier, /^edit-post-/)
    .first()
    .click();
  await byId('post-free-kg').fill('30 ton');
  await byId('publish-availability').click();
  await expect(byId('post-free-kg-error')).toContainText('kapasitesinden');
  await byId('post-free-kg').fill('5 ton');
  await byId('publish-availability').click();
  await expect(carrier.page.getByText('5.000 kg boş')).toBeVisible();

  await shown(carrier, /^withdraw-post-/)
    .first()
    .click();
  await byId('confirm-yes').click();
  await carrier.page.getByRole('button', { name: 'Yeniden yayınla' }).click();
  await byId('publish-availability').click();
  await expect(shown(carrier, /^edit-post-/)).toHaveCount(3);
  await expect(carrier.page.getByText('5.000 kg boş')).toBeVisible();
});

test('a marker opens its vehicles one by one, and one of them is invited', async ({ person }) => {
  const [owner, carrier] = [await person('cargo'), await person('carrier')];
  const post = { areaCenter: { lat: 37.31, lng: 28.14 }, date: tomorrow };
  await Promise.all([postTruck(carrier, post), postTruck(carrier, post)]);
  const load = await postCargo(owner, { origin: mugla, ...pickupOn(tomorrow) });
  await owner.open(`vehicle-search?loadId=${load.id}`);
  await expect(owner.byId('vehicle-count')).toHaveText('2 araç uygun');
  await owner.byId('toggle-map').click();

  const [map, preview] = [owner.byId('vehicles-map'), owner.byId('map-preview')];
  await expect(async () => {
    const position = await findMarker(map, markerColours.fresh);
    if (position) await map.click({ position });
    await expect(preview).toContainText('1/2', { timeout: 1000 });
  }).toPass();
  await owner.byId('next-vehicle').click();
  await preview.getByRole('button', { name: 'Davet et' }).click();
  await expect(preview).toContainText('Davet edildi');
  await owner.byId('previous-vehicle').click();
  await expect(preview).not.toContainText('Davet edildi');
  await owner.byId('close-preview').click();
  await expect(preview).toBeHidden();
});

test('after a delivery, the next post starts from the drop', async ({ person }) => {
  const [owner, carrier] = [await person('cargo'), await person('carrier')];
  const { vehicleId } = await postTruck(carrier, { areaCenter: kars, date: tomorrow });
  const trip = { origin: kars, destination: canakkale, ...pickupOn(tomorrow) };
  const shipment = await book({ owner, carrier }, vehicleId, trip);
  await deliver({ owner, carrier }, shipment);

  await carrier.open(`shipments/${shipment.id}/delivered`);
  await carrier.byId('post-return-load').click();
  await expect(carrier.byId('post-area')).toContainText('Çanakkale');

  // The owner confirmed this delivery, so its driver may have seen no screen but the vehicle's card.
  await carrier.open('home');
  await carrier.byId('tab-vehicles').click();
  await carrier.page.getByRole('button', { name: 'Dönüş yükü için ilan ver' }).click();
  await expect(carrier.byId('post-area')).toContainText('Çanakkale');
  await carrier.byId('publish-availability').click();
  await expect(shown(carrier, /^post-[\da-f-]{36}$/)).toContainText('Çanakkale');
});

test('Tab follows a long list from top to bottom after a sort, and few cards stay drawn', async ({
  person,
}) => {
  const [owner, carrier] = [await person('cargo'), await person('carrier')];
  const roomiestFirst: string[] = [];
  for (let place = 0; place < 30; place++) {
    const areaCenter = { lat: antalya.lat + place / 50, lng: antalya.lng };
    const post = { areaCenter, date: tomorrow, freeCapacityKg: 10_000 + place * 100 };
    roomiestFirst.unshift(`found-${(await postTruck(carrier, post)).id}`);
  }
  await search(owner, antalya, '');
  await owner.byId('vehicle-order-capacity').click();
  const cards = owner.page.getByTestId(/^found-/);
  await expect(owner.byId(roomiestFirst[0]!)).toBeVisible();

  await owner.byId(roomiestFirst[0]!).getByRole('checkbox').focus();
  for (const id of roomiestFirst)
    for (const role of ['checkbox', 'button'] as const) {
      await expect(owner.byId(id).getByRole(role)).toBeFocused();
      const next = roomiestFirst[roomiestFirst.indexOf(id) + 1];
      if (next) await expect(owner.byId(next)).toBeAttached();
      await owner.page.keyboard.press('Tab');
    }
  await expect.poll(() => cards.count()).toBeLessThan(roomiestFirst.length);
});
