import {
  MINUTE_MS,
  placeRoutes,
  POSITION_POLL_MS,
  shipmentRoutes,
  trackingRoutes,
} from '@freight-match/core';
import { admit } from '../../apps/server/test/accounts';
import { expect, expectAccessible, test } from '../harness';
import { deal, gebze, izmit, makeOffer, postLoad, report, roadOf, standAt } from './deal';
import { findMarker, markerColours } from './marker';

test('a marker on Tracking ages by itself, and a press on it picks its vehicle', async ({
  person,
}) => {
  const [owner, driver] = [await person('cargo'), await person('carrier')];
  const [moving, unheard] = [
    await deal(owner, driver, 'in_transit'),
    await deal(owner, driver, 'in_transit'),
  ];
  await owner.page.clock.install();
  await owner.open('tracking');
  const [map, freshness] = [
    owner.byId('fleet-map'),
    owner.byId(`fleet-freshness-${moving.vehicleId}`),
  ];
  await expect(owner.byId('fleet-count')).toHaveText('2 araç yolda');
  await expect(freshness).toHaveText('İlk konum bekleniyor');

  await report(driver, moving.id, gebze);
  await expect(freshness).toHaveText('Canlı');
  await expect.poll(() => findMarker(map, markerColours.fresh)).not.toBeNull();

  await owner.byId('fleet-filter-fresh').click();
  await expect(owner.byId(`fleet-vehicle-${unheard.vehicleId}`)).toBeHidden();
  await owner.byId('fleet-filter-all').click();

  await owner.page.clock.fastForward(3 * MINUTE_MS);
  await expect(freshness).toHaveText('Gecikmeli: 3 dakika önce');
  await owner.page.clock.fastForward(9 * MINUTE_MS);
  await expect(freshness).toHaveText('Son görülme: 12 dakika önce');
  await expect.poll(() => findMarker(map, markerColours.silent)).not.toBeNull();

  await map.click({ position: (await findMarker(map, markerColours.silent))! });
  await owner.byId('fleet-selected').hover({ position: { x: 100, y: 10 } });
  await owner.page.mouse.down();
  await owner.page.mouse.move(100, 100, { steps: 10 });
  await owner.page.mouse.up();
  await expect(owner.byId(`fleet-vehicle-${unheard.vehicleId}`)).toBeInViewport({ ratio: 1 });
  await expectAccessible(owner.page);
  await owner.byId('fleet-selected').getByTestId(`fleet-shipment-${moving.id}`).click();
  await expect(owner.byId('live-freshness')).toContainText('Son görülme');
});

test('an ETA that has long passed is no longer given as the time of arrival', async ({
  person,
}) => {
  const [owner, driver] = [await person('cargo'), await person('carrier')];
  const { id } = await deal(owner, driver, 'in_transit');
  await report(driver, id, gebze);
  const { position } = await owner.call(trackingRoutes.latest, { params: { id } });
  const { page, byId } = owner;
  await page.clock.install({ time: Date.parse(position!.etaAt) + MINUTE_MS });
  await owner.open(`shipments/${id}`);
  await expect(byId('live-eta')).toHaveText(/^\d\d:\d\d$/);

  await page.clock.fastForward(15 * MINUTE_MS);
  await expect(byId('live-eta')).toHaveText('Bilinmiyor');
  await byId('share-create').click();
  await page.goto(await byId('share-link').innerText());
  await expect(byId('live-eta')).toHaveText('Bilinmiyor');
  await owner.open('tracking');
  await expect(byId(`fleet-shipment-${id}`)).toContainText('Tahmini varış saati geçti');
  await owner.open('shipments');
  await expect(byId(`shipment-card-${id}`)).toContainText('Tahmini varış saati geçti');
});

test('without a socket the position is polled every 30 seconds', async ({ person }) => {
  const [owner, driver] = [await person('cargo'), await person('carrier')];
  const shipment = await deal(owner, driver, 'in_transit');
  await owner.page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await owner.page.clock.install();
  const firstAnswer = owner.page.waitForResponse(/\/position$/);
  await owner.open(`shipments/${shipment.id}`);
  await firstAnswer;
  await expect(owner.byId('live-freshness')).toHaveText('İlk konum bekleniyor');

  await report(driver, shipment.id, roadOf(shipment, 5).at(-1)!);
  await owner.page.clock.fastForward(POSITION_POLL_MS);
  await expect(owner.byId('live-freshness')).toHaveText('Canlı');
});

test('a map that cannot load says so, keeps the facts, and can be tried again', async ({
  person,
}) => {
  const [owner, driver] = [await person('cargo'), await person('carrier')];
  const { id } = await deal(owner, driver, 'in_transit');
  await report(driver, id, gebze);
  await owner.page
    .context()
    .route(`**${placeRoutes.baseMap.path}`, (call) => call.abort(), { times: 1 });
  await owner.open(`shipments/${id}`);
  await expect(owner.byId('live-map-failed')).toContainText('Gebze → İzmit · Canlı');
  await expect(owner.byId('live-km-left')).toHaveText(/\d km$/);

  await owner.byId('live-map-retry').click();
  await expect.poll(() => findMarker(owner.byId('live-map'), markerColours.fresh)).not.toBeNull();
});

test('a recipient follows a link with no account, and sees the code only if the owner chose so', async ({
  person,
  page,
}) => {
  const [owner, driver] = [await person('cargo'), await person('carrier')];
  const { id, deliveryCode, vehicle } = await deal(owner, driver, 'in_transit');
  await report(driver, id, gebze);
  await owner.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await owner.open(`shipments/${id}`);

  await owner.byId('share-create').click();
  await owner.byId('share-copy').click();
  await page.goto(await owner.page.evaluate(() => navigator.clipboard.readText()));
  await expect(page.getByTestId('live-eta')).toHaveText(/^\d\d:\d\d$/);
  await expect(page.getByTestId('shared-trip')).toContainText(vehicle.plate!.slice(5));
  await expect(page.getByTestId('shared-trip')).not.toContainText('25.000');
  await expect(page.getByTestId('delivery-code')).toBeHidden();

  await owner.byId('share-revoke').click();
  await owner.byId('confirm-yes').click();
  await owner.byId('share-with-code').click();
  await page.reload();
  await expect(page.getByTestId('link-ended')).toBeVisible();

  await owner.byId('share-create').click();
  await page.goto(await owner.byId('share-link').innerText());
  await expect(page.getByTestId('delivery-code')).toHaveText(deliveryCode!);
  await expectAccessible(page);

  await driver.call(shipmentRoutes.enterDeliveryCode, {
    params: { id },
    body: { code: deliveryCode! },
  });
  await page.reload();
  await expect(page.getByTestId('link-ended')).toBeVisible();
});

test("the link goes to the device's share sheet, and the carrier's number to its dialler", async ({
  person,
}) => {
  const [owner, driver] = [await person('cargo'), await person('carrier')];
  const { id } = await deal(owner, driver);
  const handed: string[] = [];
  await owner.page.exposeFunction('share', ({ text }: ShareData) => void handed.push(text!));
  await owner.page.addInitScript('navigator.share = (data) => window.share(data)');
  owner.page.on('request', (call) => call.url().startsWith('tel:') && handed.push(call.url()));
  await owner.open(`shipments/${id}`);

  await owner.byId('share-create').click();
  const link = await owner.byId('share-link').innerText();
  await owner.byId('share-send').click();
  await owner.byId('other-party-call').click();
  await expect.poll(() => handed).toEqual([expect.stringContaining(link), 'tel:+905320000000']);
});

test('after a cold start with no server, the list shows what only Home had read', async ({
  person,
}) => {
  const [owner, driver] = [await person('cargo'), await person('carrier')];
  const { id } = await deal(owner, driver);
  for (const { page, open, byId } of [driver, owner]) {
    await open('home');
    await expect
      .poll(() => page.evaluate('localStorage.getItem("offline-copy")'))
      .toContain(`"id":"${id}"`);
    await page.route(
      (url) => !url.pathname.startsWith('/app/'),
      (call) => call.abort(),
    );
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await open('shipments');
    await expect(byId('offline-banner')).toBeVisible();
    await expect(byId('shipments-list').getByTestId(`shipment-card-${id}`)).toBeVisible();
  }
});

test("a colleague's shipments are in the company's list, and not in mine", async ({ person }) => {
  const [founder, driver] = [await person('cargo'), await person('carrier')];
  const colleague = await admit(founder, await person('cargo'));
  const [mine, theirs] = [await deal(founder, driver), await deal(colleague, driver)];
  await founder.open('shipments');
  await expect(founder.byId(`shipment-card-${theirs.id}`)).toBeVisible();

  await founder.byId('shipments-scope-mine').click();
  await expect(founder.byId('shipments-phase-current')).toHaveText('Güncel (1)');
  await expect(founder.byId(`shipment-card-${mine.id}`)).toBeVisible();
  await expect(founder.byId(`shipment-card-${theirs.id}`)).toBeHidden();
});

test('the list holds loads, offers and shipments together, and loses none between its halves', async ({
  person,
}) => {
  const [owner, driver] = [await person('cargo'), await person('carrier')];
  await Promise.all([owner.open('shipments'), driver.open('shipments')]);
  await expect(owner.byId('empty-state')).toContainText('Henüz yük yok');
  await expect(driver.byId('no-vehicles')).toBeVisible();

  const shipment = await deal(owner, driver, 'loaded');
  const load = await postLoad(owner, 'Işık direği');
  const offer = await makeOffer(driver, load.id);
  await expect(owner.byId('shipments-phase-current')).toHaveText('Güncel (2)');
  await expect(driver.byId(`offer-${offer.id}`)).toBeVisible();

  await owner.byId('shipments-search').fill('ISIK');
  await expect(owner.byId(`shipment-card-${shipment.id}`)).toBeHidden();
  await expect(owner.byId(`load-${load.id}`)).toBeVisible();
  await expect(owner.byId('toast')).toBeHidden();
  await expectAccessible(owner.page);

  await owner.call(shipmentRoutes.confirmDelivery, { params: { id: shipment.id } });
  await expect(driver.byId('shipments-phase')).toHaveText('Güncel (1)Geçmiş (1)');
  await driver.byId('shipments-phase-past').click();
  await expect(driver.byId(`shipment-card-${shipment.id}`)).toContainText('Teslim edildi');
});

test("a place comes from the device's position or a tap, and its district can be corrected", async ({
  person,
}) => {
  const driver = await person('carrier');
  await standAt(driver, izmit);
  await driver.open('vehicle');
  await driver.byId('vehicle-home-base').click();
  await driver.byId('place-here').click();
  await expect(driver.byId('place-district')).toHaveText('İzmit');
  await expectAccessible(driver.page);

  await expect(driver.byId('place-map')).toHaveAttribute('aria-busy', 'false');
  const named = driver.page.waitForResponse(/\/places\/at/);
  await driver.byId('place-map').click({ position: { x: 200, y: 120 } });
  await named;
  await driver.byId('place-province').click();
  await driver.byId('town-search').fill('54');
  await driver.byId('province-54').click();
  await driver.byId('town-search').fill('sapanca');
  await driver.byId('district-0').click();
  await driver.byId('place-confirm').click();
  await expect(driver.byId('vehicle-home-base')).toHaveText('Sapanca, Sakarya');
});
