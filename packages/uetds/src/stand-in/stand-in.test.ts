import { DAY_MS } from '@freight-match/core';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createUetdsClient, type UetdsClient } from '../client';
import { accepted } from '../outcome';
import {
  sampleCredentials as credentials,
  sampleLoad as load,
  sampleNow,
  sampleReason,
  sampleTrip as trip,
} from '../samples';
import { connect } from '../transport';
import { startStandIn, type StandIn } from './server';

let standIn: StandIn;
let client: UetdsClient;
let now: Date;
let tripId: string;

beforeEach(async () => {
  now = sampleNow;
  standIn = await startStandIn({
    clock: () => now,
    accounts: [{ ...credentials, plates: [trip.plate] }],
    districts: new Map([
      ['2015', 34],
      ['1231', 6],
    ]),
  });
  client = createUetdsClient({ url: standIn.url, credentials });
  await client.addTrip(trip);
  tripId = standIn.trips()[0]!.id;
});
afterEach(() => standIn.close());

it('stores a repeated trip number as a new trip', async () => {
  await client.addTrip(trip);
  expect(standIn.trips().map(({ fields }) => fields.firmaSeferNo)).toEqual(['T-1', 'T-1']);
});

it("shows no account another's trips", async () => {
  const other = createUetdsClient({
    url: standIn.url,
    credentials: { username: '2', password: 'p' },
  });
  expect(await other.listTrips(trip.plate, trip.startsAt)).toEqual(accepted([]));
  expect(await other.cancelTrip(tripId, sampleReason)).toMatchObject({ outcome: 'rejected' });
});

it.each([
  ['9002', { endsAt: sampleNow }],
  ['9004', { plate: '34XYZ99' }],
  ['9005', { driverIdNo: '12345678901' }],
])('refuses a trip with code %s', async (code, change) => {
  expect(await client.addTrip({ ...trip, ...change })).toMatchObject({ outcome: 'rejected', code });
});

it.each([
  ['9006', { origin: { ...load.origin, districtCode: '1231' } }],
  ['9011', { goodsKindId: '1' }],
  [
    '9014',
    { goodsKindId: '301', dangerous: { unId: '120300', carriageMode: '9', exemption: null } },
  ],
  ['9016', { unitCode: 'LB' }],
])('refuses a load with code %s', async (code, change) => {
  expect(await client.addLoads(tripId, [{ ...load, ...change }])).toMatchObject({
    value: [{ outcome: 'rejected', code }],
  });
});

it('refuses changes to a cancelled trip until the cancellation is undone', async () => {
  await client.cancelTrip(tripId, sampleReason);
  expect(await client.editTrip(tripId, trip)).toMatchObject({ code: '11' });
  await connect({ url: standIn.url, credentials })('seferAktifEtV3', { seferId: tripId }, accepted);
  expect(await client.editTrip(tripId, trip)).toEqual(accepted(null));
});

it('refuses changes five days after the start', async () => {
  now = new Date(sampleNow.getTime() + 6 * DAY_MS);
  expect(await client.cancelTrip(tripId, sampleReason)).toMatchObject({
    outcome: 'rejected',
    code: '88',
  });
});

it('takes switches over HTTP, for one account and a number of calls', async () => {
  const put = (switches: object) =>
    fetch(`${standIn.url}switches`, { method: 'PUT', body: JSON.stringify(switches) });
  expect((await put({ fault: 'explode' })).status).toBe(400);
  await put({ account: 'someone else', fault: 'unauthorized' });
  await put({ account: credentials.username, fault: 'reject', times: 1 });
  expect(await client.testAccount()).toEqual(accepted(null));
  expect(await client.addTrip(trip)).toMatchObject({ outcome: 'rejected' });
  expect(await client.addTrip(trip)).toMatchObject({ outcome: 'accepted' });
  expect(await (await fetch(`${standIn.url}trips`)).json()).toHaveLength(2);
});
