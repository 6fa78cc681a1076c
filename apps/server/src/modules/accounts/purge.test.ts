import {
  availabilityRoutes,
  DAY_MS,
  deletedUserName,
  ERASED_WITHIN_DAYS,
  fold,
  formatPlate,
  HOUR_MS,
  inviteRoutes,
  loadRoutes,
  offerRoutes,
  profileRoutes,
  reportSheetRoutes,
  savedSearchRoutes,
  sessionRoutes,
  shareLinkRoutes,
  shipmentReportRoutes,
  shipmentRoutes,
} from '@freight-match/core';
import { expect, test } from 'vitest';
import { startServer, type Person, type TestServer } from '../../../test';
import { admit } from '../../../test/accounts';
import { addTruck, book, postCargo, postOf, TOMORROW } from '../../../test/availability';
import { contentsOf } from '../../../test/contents';
import { startReporting } from '../../../test/etds';
import { GEBZE, sendFix, underWay } from '../../../test/journey';
import { at } from '../../../test/market';
import { uploadPhoto } from '../../../test/photos';
import { csvOf, gridOf, uploadOf } from '../../../test/sheets';
import { issueResetToken } from './password-changes';

const identities = {
  owner: {
    name: 'Zübeyde Çağlayan',
    phone: '+905419876543',
    taxOrIdNo: '19191919190',
    companyName: 'Pırıltı Züccaciye',
    pushToken: 'her-device',
  },
  carrier: {
    name: 'Şerafettin Öğütçü',
    phone: '+905428765432',
    taxOrIdNo: '11111111110',
    companyName: 'Göçebe Nakliyat',
    pushToken: 'his-device',
  },
};
const photoIdIn = (url: string) => url.split('/').at(-1)!;

/** An owner and a carrier who have used every feature, and what each has left in the database. */
async function workingLife() {
  const { server, addCarrier, send } = await startReporting();
  const [owner, carrier] = [await server.signUp('cargo'), await addCarrier()];
  await owner.call(profileRoutes.update, { body: identities.owner });
  await carrier.call(profileRoutes.update, { body: identities.carrier });
  for (const { email } of [owner, carrier]) await issueResetToken(server.services, email);

  const parties = { owner, carrier, now: server.clock.now };
  const { shipment, vehicle } = await underWay(parties);
  const fix = await sendFix(parties, shipment.id);
  const crew = { driverIdNo: '22222222220', driverName: 'Hüsamettin Er' };
  const { goodsKindId, receiver } = carrier.load();
  await carrier.call(shipmentReportRoutes.file, {
    ...at(shipment),
    body: {
      ...crew,
      goodsKindId,
      receiverName: receiver.name,
      receiverTaxOrIdNo: receiver.taxOrIdNo,
      rememberCrew: true,
    },
  });
  const sheet = gridOf({ 'Başlangıç tarihi': TOMORROW, 'Bitiş tarihi': TOMORROW, Alıcı: 'Ege Un' });
  await carrier.call(reportSheetRoutes.import, { body: uploadOf(csvOf(sheet)) });
  await carrier.save();
  await send();
  await owner.call(shipmentRoutes.confirmDelivery, at(shipment));
  const assigned = await book(parties, vehicle.id);
  await owner.call(shareLinkRoutes.create, { ...at(assigned), body: { withCode: true } });

  const [loadPhoto, truckPhoto] = [await uploadPhoto(owner), await uploadPhoto(carrier)];
  const homeBase = { lat: 38.46123, lng: 27.21987, label: 'Evimin önü' };
  const truck = await addTruck(carrier, { homeBase, photoUrl: truckPhoto });
  const recipient = { name: 'Kardeşim Nuri', phone: '+905421112299', taxOrIdNo: '33333333330' };
  const address = 'Lale Sokak 7';
  const load = await postCargo(owner, {
    origin: { ...GEBZE, address },
    description: 'Annemin çeyizi',
    photoUrls: [loadPhoto],
    recipient,
  });
  await owner.call(savedSearchRoutes.save, { body: { origin: GEBZE, date: TOMORROW } });
  const parkedAt = { lat: 40.81234, lng: 29.30567 };
  const post = await carrier.call(availabilityRoutes.post, postOf(truck, { areaCenter: parkedAt }));
  await server.runJobs();
  await owner.call(inviteRoutes.send, { ...at(load), body: { availabilityIds: [post.id] } });
  const terms = { priceTry: 9000, note: 'Oğlum sürecek', from: { lat: 40.91357, lng: 29.2468 } };
  await carrier.call(
    offerRoutes.make,
    { ...at(load), body: { ...terms, vehicleId: truck.id } },
    { idempotencyKey: 'sent-once' },
  );

  const traces = {
    owner: [
      ...[identities.owner, recipient].flatMap(Object.values<string>),
      ...[owner.email, photoIdIn(loadPhoto), address, load.description, String(GEBZE.lng)],
    ],
    carrier: [
      ...[identities.carrier, crew].flatMap(Object.values<string>),
      ...[carrier.email, photoIdIn(truckPhoto), homeBase.label, terms.note, 'Ege Un'],
      ...[truck.plate, vehicle.plate, formatPlate(vehicle.plate), receiver.name],
      ...[homeBase, parkedAt, terms.from].map(({ lat }) => String(lat)),
      String(fix.lng),
    ],
  };
  return { server, owner, carrier, shipment, assigned, plate: vehicle.plate, traces };
}

/** The names of the tables that have a row with this text in it, in any case or folding. */
async function searchOf(server: TestServer): Promise<(text: string) => string[]> {
  const tables = Object.entries(await contentsOf(server.db));
  return (text) =>
    tables
      .filter(([, rows]) => rows.some((row) => fold(row).includes(fold(text))))
      .map(([name]) => name)
      .sort();
}

/** Those of the traces that are stored, each with its tables. */
async function found(server: TestServer, traces: string[]): Promise<Record<string, string[]>> {
  const tablesWith = await searchOf(server);
  const stored = traces.filter((trace) => tablesWith(trace).length > 0);
  return Object.fromEntries(stored.map((trace) => [trace, tablesWith(trace)]));
}

async function deleteAndWait(server: TestServer, ...leavers: Person[]): Promise<void> {
  for (const leaver of leavers) await leaver.call(profileRoutes.requestDeletion);
  server.clock.advance(ERASED_WITHIN_DAYS * DAY_MS);
  await server.runJobs();
}

async function signInAgain(server: TestServer, { email, password }: Person) {
  const { token } = await server.stranger.call(sessionRoutes.signIn, { body: { email, password } });
  return server.as(token);
}

// Pictures and sealed values cannot be searched as text, so their tables must end up empty.
test('once everyone has left, only the bare history of the deals has any rows', async () => {
  const { server, owner, carrier, traces } = await workingLife();
  const all = [...traces.owner, ...traces.carrier];
  const filled = async () => (await searchOf(server))('');
  expect(await filled(), 'A new table needs a row in workingLife').toEqual(
    Object.keys(await contentsOf(server.db)).sort(),
  );
  expect(Object.keys(await found(server, all)).sort()).toEqual(all.toSorted());

  await deleteAndWait(server, owner, carrier);

  expect(await filled()).toEqual([
    'companies',
    'etds_code_lists',
    'handover_codes',
    'loads',
    'offers',
    'shipments',
    'users',
    'vehicles',
  ]);
  expect(await found(server, all)).toEqual({});
});

test("after 30 days no table holds a trace of a carrier, and the owner's history opens", async () => {
  const { server, owner, carrier, shipment, plate, traces } = await workingLife();

  await deleteAndWait(server, carrier);

  const spellings = ['Şerafettin', 'Öğütçü', '5428765432', '876 54 32'];
  expect(await found(server, [...traces.carrier, ...spellings])).toEqual({});
  // Only these keep the id, which now names a blank row.
  expect(await found(server, [carrier.id])).toEqual({
    [carrier.id]: ['offers', 'shipments', 'users', 'vehicles'],
  });
  const ownerAgain = await signInAgain(server, owner);
  expect(await ownerAgain.call(shipmentRoutes.get, at(shipment))).toMatchObject({
    status: 'delivered',
    priceTry: 25_000,
    load: { weightKg: 12_000, origin: { district: 'Gebze' } },
    carrier: { name: deletedUserName.en, phone: null },
  });
  expect(await addTruck(await server.signUp('carrier'), { plate })).toMatchObject({ plate });
});

test('after 30 days no table holds a trace of an owner, even from before a change of role', async () => {
  const { server, owner, carrier, shipment, assigned, traces } = await workingLife();
  await owner.call(shipmentRoutes.cancel, at(assigned));
  await owner.call(profileRoutes.update, { body: { role: 'carrier' } });

  await deleteAndWait(server, owner);

  const spellings = ['Zübeyde', 'Çağlayan', '5419876543', '987 65 43'];
  expect(await found(server, [...traces.owner, ...spellings])).toEqual({});
  expect(await contentsOf(server.db)).toMatchObject({ tracks: [], positions: [] });
  const carrierAgain = await signInAgain(server, carrier);
  expect(await carrierAgain.call(shipmentRoutes.get, at(shipment))).toMatchObject({
    priceTry: 25_000,
    load: { weightKg: 12_000, destination: { district: 'Çankaya' } },
    cargoOwner: { name: deletedUserName.en, phone: null },
  });
});

test.each([
  ['is still in it', 'cargo'],
  ['is a carrier for the time being', 'carrier'],
] as const)("a member's purge spares the team's loads, if the last one %s", async (_, role) => {
  const server = await startServer();
  const leaver = await server.signUp('cargo');
  const stayer = await admit(leaver, await server.signUp('cargo'));
  const details = { origin: { ...GEBZE, address: 'Lale Sokak 7' }, description: 'Seramik' };
  const photoUrls = [await uploadPhoto(stayer)];
  const inherited = await postCargo(leaver, details);
  const own = await postCargo(stayer, { ...details, photoUrls });
  await leaver.call(profileRoutes.requestDeletion);
  expect(await stayer.call(loadRoutes.get, at(inherited))).toMatchObject({ status: 'open' });
  server.clock.advance(HOUR_MS);
  await stayer.call(profileRoutes.update, { body: { role } });

  await deleteAndWait(server);

  const back = await signInAgain(server, stayer);
  await back.call(profileRoutes.update, { body: { role: 'cargo' } });
  expect(await back.call(loadRoutes.get, at(inherited))).toMatchObject(details);
  expect(await back.call(loadRoutes.get, at(own))).toMatchObject({ ...details, photoUrls });
  expect((await back.fetch(photoUrls[0]!)).status).toBe(200);
});
