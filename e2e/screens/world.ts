// A little of everything, under the longest names and largest figures that people really have.
import {
  availabilityRoutes,
  codeListRoutes,
  DAY_MS,
  dayOf,
  etdsAccountRoutes,
  HOUR_MS,
  inviteRoutes,
  notificationRoutes,
  offerRoutes,
  reportRoutes,
  savedSearchRoutes,
  sessionRoutes,
  shareLinkRoutes,
  shipmentRoutes,
  trackingRoutes,
  type Vehicle,
} from '@freight-match/core';
import { randomUUID } from 'node:crypto';
import { admit } from '../../apps/server/test/accounts';
import { addTruck, postCargo, postOf } from '../../apps/server/test/availability';
import { PASSWORD, signUpAt, visit, type Person } from '../../apps/server/test/person';
import { expect } from '../harness';

const SHIPPER = 'Şereflikoçhisarlıoğulları Uluslararası Gıda Sanayi ve Ticaret Anonim Şirketi';
const HAULIER = 'Büyükkarıştıranlılar Ağır Nakliyat ve Gümrükleme Limited Şirketi';

export const origin = {
  lat: 37.6,
  lng: 36.92,
  label: 'Dulkadiroğlu, Kahramanmaraş',
  provinceCode: 46,
  district: 'Dulkadiroğlu',
};
const destination = {
  lat: 38.75,
  lng: 30.55,
  label: 'Sultandağı, Afyonkarahisar',
  provinceCode: 3,
  district: 'Sultandağı',
};
const address = 'Gaziosmanpaşa Mahallesi, Şehit Üsteğmen Abdurrahman Büyükkaragöz Bulvarı 1453/A';

const inHours = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString();

const addVehicle = (carrier: Person) =>
  addTruck(carrier, {
    body: 'konteyner',
    capacityKg: 38_500,
    volumeM3: 120,
    homeBase: destination,
  });

const postLoad = (owner: Person) =>
  postCargo(owner, {
    origin: { ...origin, address },
    destination: { ...destination, address },
    pickupFrom: inHours(0),
    pickupTo: inHours(50),
    weightKg: 28_750.5,
    volumeM3: 86.5,
    bodies: ['tenteli', 'konteyner', 'damperli'],
    targetPriceTry: 1_234_567.5,
    description: 'Çekoslovakyalılaştıramadıklarımızdan gelen paletlenmiş endüstriyel soğutucular',
    recipient: { name: 'Gülşehriye Küçükçekmecelioğulları Karaosmanoğlu', phone: '0535 777 88 99' },
  });

const offer = (carrier: Person, loadId: string, vehicle: Vehicle) =>
  carrier.call(offerRoutes.make, {
    params: { id: loadId },
    body: { vehicleId: vehicle.id, priceTry: 1_187_654.25, note: `${HAULIER} güvencesiyle` },
  });

async function ship(
  owner: Person,
  carrier: Person,
  until: 'assigned' | 'in_transit' | 'delivered',
) {
  const { id } = await offer(carrier, (await postLoad(owner)).id, await addVehicle(carrier));
  const shipment = await owner.call(offerRoutes.accept, { params: { id } });
  if (until === 'assigned') return shipment;
  const params = { id: shipment.id };
  const withCode = (code?: string) => ({ params, body: { code: code! } });
  await carrier.call(shipmentRoutes.enterLoadingCode, withCode(shipment.loadingCode));
  await carrier.call(shipmentRoutes.start, { params });
  const fix = { shipmentId: shipment.id, ...origin, speedKmh: 82, at: inHours(0) };
  await carrier.call(trackingRoutes.upload, { body: { positions: [fix] } });
  if (until === 'delivered')
    await carrier.call(shipmentRoutes.enterDeliveryCode, withCode(shipment.deliveryCode));
  return shipment;
}

async function fileReport(carrier: Person, vehicle: Vehicle) {
  await carrier.call(etdsAccountRoutes.save, { body: { username: '999320', password: 'şifre' } });
  const { items: kinds } = await carrier.call(codeListRoutes.goodsKinds);
  const load = {
    sender: { name: SHIPPER, taxOrIdNo: '0012345672' },
    receiver: { name: HAULIER, taxOrIdNo: '1234567890' },
    origin: { provinceCode: 41, district: 'Gebze' },
    destination: { provinceCode: 6, district: 'Çankaya' },
    goodsKindId: kinds[0]!.id,
    weightKg: 28_750,
  };
  return carrier.call(reportRoutes.save, {
    body: {
      vehicleId: vehicle.id,
      driverIdNo: '12345678950',
      startsAt: inHours(1),
      endsAt: inHours(9),
      loads: [load],
    },
  });
}

export async function createWorld(url: string) {
  const [owner, colleague, carrier, newcomer] = await Promise.all([
    signUpAt(url, 'cargo', {
      name: 'Abdurrahmanoğlu Şükrü Büyükçekmecelioğulları',
      companyName: SHIPPER,
    }),
    signUpAt(url, 'cargo', { name: 'Müberra Şehrazat Hacımüftüoğlu Kahramanmaraşlı' }),
    signUpAt(url, 'carrier', {
      name: 'Muhammedmustafa Çağrı Karamustafapaşaoğulları',
      companyName: HAULIER,
    }),
    visit(url).call(sessionRoutes.signUp, {
      body: { email: `${randomUUID()}@example.com`, password: PASSWORD },
    }),
  ]);
  await admit(owner, colleague);
  const date = dayOf(Date.now() + DAY_MS);
  const search = await owner.call(savedSearchRoutes.save, { body: { origin, destination, date } });
  const vehicle = await addVehicle(carrier);
  const post = await carrier.call(
    availabilityRoutes.post,
    postOf(vehicle, { areaCenter: origin, date, destinationProvinceCodes: [3, 46, 63, 17] }),
  );
  const [offeredLoad, invitedLoad] = [await postLoad(owner), await postLoad(owner)];
  await offer(carrier, offeredLoad.id, vehicle);
  await owner.call(inviteRoutes.send, {
    params: { id: invitedLoad.id },
    body: { availabilityIds: [post.id] },
  });
  const delivered = await ship(owner, carrier, 'delivered');
  const assigned = await ship(owner, carrier, 'assigned');
  const moving = await ship(owner, carrier, 'in_transit');
  const link = await owner.call(shareLinkRoutes.create, {
    params: { id: moving.id },
    body: { withCode: true },
  });
  const report = await fileReport(carrier, vehicle);
  await expect
    .poll(() => carrier.call(reportRoutes.get, { params: { id: report.id } }))
    .toMatchObject({ status: 'accepted' });
  // Unread news would slide in as a toast, whose contrast axe would measure halfway.
  for (const person of [owner, carrier])
    await person.call(notificationRoutes.markRead, { body: {} });

  const tokens = {
    cargo: owner.token,
    carrier: carrier.token,
    roleSetup: newcomer.token,
    signedOut: undefined,
  };
  return {
    tokens,
    search,
    vehicle,
    post,
    offeredLoad,
    invitedLoad,
    assigned,
    moving,
    delivered,
    link,
    report,
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
