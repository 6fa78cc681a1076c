import {
  codeListRoutes,
  etdsAccountRoutes,
  HOUR_MS,
  type loadRoutes,
  notificationRoutes,
  offerRoutes,
  type RouteInput,
  shipmentRoutes,
} from '@freight-match/core';
import type { StandIn } from '@freight-match/uetds';
import { expect, expectAccessible, type Person } from '../harness';
import { addVehicle, openLoad, shownLoad } from '../loads/steps';
import { enterCode, gebze, standAt } from '../trips/deal';
import { test } from './fixture';
import { connect, pick, saveReport } from './form-steps';

const DRIVER = '10000000146';
const OWNER_NUMBER = '10000000214';
const RECEIVER_NUMBER = '1234567890';

const partialLoad = (owner: Person, details: Partial<RouteInput<typeof loadRoutes.post>['body']>) =>
  openLoad(owner, {
    loadType: 'partial',
    weightKg: 4000,
    pickupFrom: new Date().toISOString(),
    pickupTo: new Date(Date.now() + 8 * HOUR_MS).toISOString(),
    ...details,
  });

async function startCarrier(carrier: Person) {
  await connect(carrier);
  await standAt(carrier, gebze);
  const { id: vehicleId, plate } = await addVehicle(carrier);

  /** Wins the load, opens its shipment, and gives the step that enters the loading code. */
  async function win(owner: Person, loadId: string) {
    const body = { vehicleId, priceTry: 9000 };
    const offer = await carrier.call(offerRoutes.make, { params: { id: loadId }, body });
    const shipment = await owner.call(offerRoutes.accept, { params: { id: offer.id } });
    await carrier.open(`shipments/${shipment.id}`);
    return () => enterCode(carrier, shipment.loadingCode!);
  }
  const trips = (standIn: StandIn) =>
    standIn.trips().filter(({ fields }) => fields.plaka1 === plate);
  return { vehicleId, win, trips };
}

test('the loading code files the report, a second partial load joins it, and an edit keeps both', async ({
  person,
  standIn,
}) => {
  const owner = await person('cargo', { companyName: 'Yılmaz Gıda', taxOrIdNo: OWNER_NUMBER });
  const carrier = await person('carrier');
  const { byId } = carrier;
  const { vehicleId, win, trips } = await startCarrier(carrier);

  await carrier.open('etds-account');
  await byId('automatic-reporting').click();
  await expect(byId('automatic-reporting')).toBeChecked();
  await byId(`usual-crew-${vehicleId}`).click();
  await byId('crew-driver').fill(DRIVER);
  await byId('crew-driver-name').fill('Hasan Kaya');
  await byId('crew-trailer').fill('41drs41');
  await expectAccessible(carrier.page);
  await byId('save-crew').click();
  await expect(byId(`usual-crew-${vehicleId}`)).toContainText('Hasan Kaya · 41 DRS 41');

  await owner.open(`post-load?copyOf=${(await partialLoad(owner, {})).id}`);
  await owner.byId('review-cargo').click();
  await pick(owner, 'load-goods-kind', 'tekstil');
  await owner.byId('next-step').click();
  await owner.byId('review-stops').click();
  await owner.byId('add-addresses').click();
  await owner.byId('recipient-name').fill('Başkent Depo Ltd.');
  await owner.byId('recipient-id-no').fill(RECEIVER_NUMBER);
  await owner.byId('next-step').click();
  await expect(owner.byId('review-cargo')).toContainText('Tekstil');
  await owner.byId('publish-load').click();
  const first = await shownLoad(owner);

  const loadFirst = await win(owner, first.id);
  await expect(byId('report-plan')).toContainText('kendiliğinden bildirilecek');
  await loadFirst();
  await expect(byId('report-status')).toHaveText('Kabul edildi');
  const reference = `${trips(standIn)[0]?.id} (TEST, resmî bildirim değil)`;
  await expect(byId('report-reference')).toHaveText(reference);
  await expect(byId('shipment-report')).toContainText('12••••••90');
  expect(await carrier.page.content()).not.toMatch(
    new RegExp(`${OWNER_NUMBER}|${RECEIVER_NUMBER}`),
  );
  await expectAccessible(carrier.page);

  await byId('open-report').click();
  await byId('correct-report').click();
  await expect(byId('load-0-sender-number')).toHaveValue('10•••••••14');
  await byId('report-trailer').fill('41 YEN 41');
  const editing = carrier.page.url();

  const { recipient, goodsKindId } = first;
  const second = await partialLoad(owner, { recipient, goodsKindId, weightKg: 2500 });
  const loadSecond = await win(owner, second.id);
  await loadSecond();
  await expect(byId('report-shared-trip')).toHaveText('Araçtaki 2 yük aynı seferde.');
  await expect(byId('report-status')).toHaveText('Kabul edildi');
  await expect(byId('report-reference')).toHaveText(reference);

  await carrier.page.goto(editing);
  await expect(byId('report-trailer')).toHaveValue('41 YEN 41');
  await expect(byId('report-outdated')).toBeInViewport();
  await byId('load-latest').click();
  await byId('confirm-yes').click();
  await byId('load-1-weight').fill('2600');
  await byId('send-report').click();
  await expect(byId('report-attempts')).toBeVisible();
  await expect(byId('report-status')).toHaveText('Kabul edildi');
  const parties = { gonderenVergiNo: OWNER_NUMBER, aliciVergiNo: RECEIVER_NUMBER };
  expect(trips(standIn)).toMatchObject([
    {
      fields: { sofor1TCNo: DRIVER, plaka2: '41DRS41' },
      loads: [
        { fields: { ...parties, yukCinsId: goodsKindId, yukMiktari: '4000' } },
        { fields: { ...parties, yukMiktari: '2600' } },
      ],
    },
  ]);
});

test('a shipment asks for just what its report lacks, above Start trip', async ({
  person,
  standIn,
}) => {
  const owner = await person('cargo');
  const carrier = await person('carrier');
  const { byId, call } = carrier;
  const { win, trips } = await startCarrier(carrier);
  await call(etdsAccountRoutes.setAutomatic, { body: { automatic: true } });
  const posted = await partialLoad(owner, { recipient: { name: 'Başkent Depo Ltd.' } });
  const load = await win(owner, posted.id);
  await load();

  await byId('report-shipment').click();
  await expect(byId('missing-driver')).toHaveAttribute('aria-invalid', 'true');
  await expect(byId('missing-receiver-name')).toHaveCount(0);
  const [form, start] = await Promise.all(
    ['report-shipment', 'start-trip'].map((id) => byId(id).boundingBox()),
  );
  expect(form!.y).toBeLessThan(start!.y);
  await expectAccessible(carrier.page);

  await byId('missing-driver').fill(DRIVER);
  await byId('missing-receiver-number').fill(RECEIVER_NUMBER);
  await pick(carrier, 'missing-goods-kind', 'tekstil');
  await byId('report-shipment').click();
  await expect(byId('report-status')).toHaveText('Kabul edildi');

  const kinds = (await call(codeListRoutes.goodsKinds, {})).items;
  const yukCinsId = kinds.find(({ name }) => name === 'Tekstil')?.id;
  const filled = { aliciUnvan: 'Başkent Depo Ltd.', aliciVergiNo: RECEIVER_NUMBER, yukCinsId };
  expect(trips(standIn)).toMatchObject([{ loads: [{ fields: filled }] }]);
  expect((await call(etdsAccountRoutes.crews, {})).items).toMatchObject([{ driverIdNo: DRIVER }]);
});

test('Home warns of a load aboard with no report, and its shipment still says so once delivered', async ({
  person,
}) => {
  const [owner, carrier] = [await person('cargo'), await person('carrier')];
  const { byId, call } = carrier;
  const { win } = await startCarrier(carrier);
  await call(etdsAccountRoutes.setAutomatic, { body: { automatic: true } });
  const load = await win(owner, (await partialLoad(owner, {})).id);
  await load();
  await expect(byId('report-shipment')).toBeVisible();

  await call(notificationRoutes.markRead, { body: {} });
  await carrier.open('home');
  await expect(byId('unreported-shipments')).toContainText('Araçtaki 1 yük');
  await byId('open-unreported-shipment').click();
  await expect(byId('shipment-report')).toContainText('Bu yük henüz bildirilmedi');

  const [id = ''] = (await call(etdsAccountRoutes.get, {})).unreportedShipmentIds;
  await owner.call(shipmentRoutes.confirmDelivery, { params: { id } });
  await expect(byId('shipment-report')).toContainText('Bu sevkiyatın bildirimi yok');
  await byId('back').click();
  await expect(carrier.page.getByTestId('unreported-shipments')).toHaveCount(0);
});

for (const [answer, tripCount] of [
  ['same-load', 1],
  ['other-load', 2],
] as const)
  test(`a shipment that resembles a typed report asks first, and takes ${answer}`, async ({
    person,
    standIn,
  }) => {
    const [owner, carrier] = [await person('cargo'), await person('carrier')];
    const { byId, call } = carrier;
    const { vehicleId, win, trips } = await startCarrier(carrier);
    await call(etdsAccountRoutes.setAutomatic, { body: { automatic: true } });
    await call(etdsAccountRoutes.saveCrew, {
      params: { id: vehicleId },
      body: { driverIdNo: DRIVER },
    });
    const { payload } = await saveReport(carrier, vehicleId, new Date().toISOString());
    const posted = await partialLoad(owner, {
      recipient: { name: 'Başkent Depo Ltd.', taxOrIdNo: RECEIVER_NUMBER },
      goodsKindId: payload.loads[0]?.goodsKindId,
    });
    const load = await win(owner, posted.id);
    await load();

    await expect(byId('lookalike')).toContainText('12.000 kg');
    await expectAccessible(carrier.page);
    await byId(answer).click();
    if (answer === 'other-load') await byId('report-shipment').click();
    await expect(byId('report-status')).toHaveText('Kabul edildi');
    expect(trips(standIn)).toHaveLength(tripCount);
  });
