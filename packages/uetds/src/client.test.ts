import fc from 'fast-check';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createUetdsClient, type UetdsClient } from './client';
import { fetchCodeLists } from './code-lists';
import { writeFault, writeMessage } from './envelope';
import type { Outcome } from './outcome';
import {
  sampleCredentials as credentials,
  sampleLoad as load,
  sampleNow,
  sampleReason as reason,
  sampleTrip as trip,
} from './samples';
import { plateFor, serviceAt } from './service';
import { startStandIn, type StandIn } from './stand-in';
import { MAX_REPLY_BYTES } from './transport';

let standIn: StandIn;
let client: UetdsClient;

beforeEach(async () => {
  standIn = await startStandIn({ clock: () => sampleNow, accounts: [credentials] });
  client = createUetdsClient({ url: standIn.url, credentials });
});
afterEach(() => standIn.close());

async function valueOf<Value>(call: Promise<Outcome<Value>>): Promise<Value> {
  const result = await call;
  if (result.outcome !== 'accepted') throw new Error(JSON.stringify(result));
  return result.value;
}

async function clientOf(listener: RequestListener): Promise<UetdsClient> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return createUetdsClient({ url, credentials });
}

describe('filing', () => {
  it('sends Istanbul time, a decimal dot and a province with no leading zero', async () => {
    const tripId = await valueOf(client.addTrip(trip));
    await client.addLoads(tripId, [load]);
    expect(standIn.trips()).toMatchObject([
      {
        id: tripId,
        fields: { baslangicTarihi: '06/03/2027', baslangicSaati: '01:30', plaka1: '06ABC123' },
        loads: [
          {
            fields: {
              yukMiktari: '1250.5',
              bosaltmaIlMernisKodu: '6',
              gonderenVergiNo: '0012345672',
            },
          },
        ],
      },
    ]);
    expect(Number.isSafeInteger(Number(tripId))).toBe(false);
  });

  it("keeps users' text as text, there and back", async () => {
    const tripId = await valueOf(client.addTrip(trip));
    const piece = fc.constantFrom(
      ...'< > & " \' ]]> &amp; &#350; <!DOCTYPE <!-- </s:Body> $& İ ş 🚚 007'.split(' '),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(piece, { minLength: 1, maxLength: 12 }), async (pieces) => {
        const name = pieces.join('');
        const [added] = await valueOf(
          client.addLoads(tripId, [{ ...load, sender: { ...load.sender, name } }]),
        );
        const detail = await valueOf(client.loadDetail(await valueOf(Promise.resolve(added!))));
        expect(detail.gonderenUnvan).toBe(name);
      }),
      { seed: 4, numRuns: 60 },
    );
  });

  it.each(['refuse_load', 'refuse_load_quietly'] as const)(
    'gives each load its own outcome under %s',
    async (fault) => {
      const tripId = await valueOf(client.addTrip(trip));
      standIn.setSwitches({ fault, message: 'Alıcı hatalı' });
      expect(
        await valueOf(client.addLoads(tripId, [load, { ...load, number: 'Y-2' }])),
      ).toMatchObject([
        { outcome: 'accepted' },
        { outcome: 'rejected', message: 'Alıcı hatalı', code: '9000' },
      ]);
      expect(await valueOf(client.listLoads(tripId))).toMatchObject([{ number: 'Y-1' }]);
    },
  );

  it('lists no cancelled trip, and takes a second cancellation as done', async () => {
    const tripId = await valueOf(client.addTrip(trip));
    expect(await valueOf(client.listTrips(trip.plate, trip.startsAt))).toEqual([
      { id: tripId, number: 'T-1' },
    ]);
    await valueOf(client.cancelTrip(tripId, reason));
    await valueOf(client.cancelTrip(tripId, reason));
    expect(await valueOf(client.listTrips(trip.plate, trip.startsAt))).toEqual([]);
    expect(await valueOf(client.listLoads(tripId))).toBeNull();
  });

  it('reads both forms of "no trips", and no other refusal, as an empty list', async () => {
    standIn.setSwitches({ noTrips: 'refusal' });
    expect(await valueOf(client.listTrips(trip.plate, trip.startsAt))).toEqual([]);
    standIn.setSwitches({ fault: 'reject', operation: 'seferListesiV3' });
    expect(await client.listTrips(trip.plate, trip.startsAt)).toMatchObject({ outcome: 'unknown' });
  });

  it('fetches the code lists, and leaves out only the one that is refused', async () => {
    standIn.setSwitches({ fault: 'forbidden', operation: 'paramYukTuruBozulabilirGida' });
    const lists = await fetchCodeLists({ url: standIn.url, credentials });
    expect(lists).not.toHaveProperty('perishableKinds');
    expect(lists.goodsKinds?.slice(-3)).toMatchObject([
      { perishable: true },
      { needsNote: true },
      { dangerous: true },
    ]);
    expect(lists.units).toContainEqual({ id: 'KG', name: 'Kilogram' });
  });
});

describe('outcomes', () => {
  it.each([
    ['drop_reply', 'unknown', 1],
    ['cut_off', 'unknown', 1],
    ['drop_request', 'unknown', 0],
    ['unavailable', 'unknown', 0],
    ['unauthorized', 'account', 0],
    ['forbidden', 'account', 0],
    ['reject', 'rejected', 0],
  ] as const)('%s gives %s', async (fault, outcome, stored) => {
    standIn.setSwitches({ fault });
    expect(await client.addTrip(trip)).toMatchObject({ outcome });
    expect(standIn.trips()).toHaveLength(stored);
  });

  it('gives up on silence', async () => {
    standIn.setSwitches({ fault: 'no_reply' });
    const hasty = createUetdsClient({ url: standIn.url, credentials, timeoutMs: 50 });
    expect(await hasty.addTrip(trip)).toMatchObject({ outcome: 'unknown' });
  });

  it('knows a wrong password from a refused report', async () => {
    const wrong = createUetdsClient({
      url: standIn.url,
      credentials: { ...credentials, password: 'x' },
    });
    expect(await wrong.addTrip(trip)).toMatchObject({ outcome: 'account' });
  });

  it('knows that nothing was filed when it cannot connect', async () => {
    const gone = await startStandIn();
    await gone.close();
    expect(await createUetdsClient({ url: gone.url, credentials }).addTrip(trip)).toMatchObject({
      outcome: 'not_filed',
    });
  });

  it('does not take success without an id for a filing', async () => {
    const vague = await clientOf((_, response) =>
      response.end(writeMessage('yeniSeferEkleV3Response', { return: { sonucKodu: '0' } })),
    );
    expect(await vague.addTrip(trip)).toMatchObject({ outcome: 'unknown' });
  });

  it('stops reading a reply at the cap', async () => {
    const flooded = await clientOf((_, response) =>
      response.end(Buffer.alloc(MAX_REPLY_BYTES + 1)),
    );
    expect(await flooded.addTrip(trip)).toMatchObject({
      outcome: 'unknown',
      message: 'Reply too large',
    });
  });

  it('follows no redirect', async () => {
    const moved = await clientOf((_, response) =>
      response.writeHead(307, { location: standIn.url }).end(),
    );
    expect(await moved.addTrip(trip)).toMatchObject({ outcome: 'unknown' });
    expect(standIn.trips()).toEqual([]);
  });

  it('hides the password when a fault quotes it', async () => {
    const echoing = await clientOf((_, response) =>
      response.writeHead(500).end(writeFault('Client', `Bad value ${credentials.password}`)),
    );
    expect(await echoing.addTrip(trip)).toMatchObject({
      outcome: 'rejected',
      message: 'Bad value •••',
    });
  });
});

it("takes only the ministry's production address for production", () => {
  const path = '/services/g2g/kdgm/uetdsesya';
  expect(serviceAt(`https://servis.turkiye.gov.tr${path}`)).toBe('production');
  expect(serviceAt('https://servis.turkiye.gov.tr/services/g2g/kdgm/test/uetdsesya')).toBe(
    'ministry_test',
  );
  expect(serviceAt(`https://servis.turkiye.gov.tr.example.com${path}`)).toBe('other');
  expect(serviceAt(`http://127.0.0.1${path}`)).toBe('other');
});

it("sends the ministry's test plates to its test service, and to no other", () => {
  const ministry = 'https://servis.turkiye.gov.tr/services/g2g/kdgm';
  expect(plateFor(`${ministry}/test/uetdsesya`, '06TST123')).toBe('06TEST123');
  expect(plateFor(`${ministry}/test/uetdsesya`, '06ABC123')).toBe('06ABC123');
  expect(plateFor(`${ministry}/uetdsesya`, '06TST123')).toBe('06TST123');
});
