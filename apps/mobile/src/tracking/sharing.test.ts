import { SECOND_MS, type DeviceLocation } from '@freight-match/core';
import {
  deliverLocations,
  phone,
  receiveUploads,
  resetPhone,
  wakeInBackground,
  type Receiver,
} from '../../test/tracking-phone';
import * as mockPhone from '../../test/tracking-phone';
import { MAX_WAITING_FIXES } from './buffer';

jest.mock('expo-location', () => mockPhone.location);
jest.mock('expo-task-manager', () => mockPhone.taskManager);
jest.mock('expo-background-task', () => mockPhone.backgroundTask);
jest.mock('expo-secure-store', () => mockPhone.secureStore);
jest.mock('@react-native-async-storage/async-storage', () => mockPhone.asyncStorage);

type App = typeof import('./sharing') & typeof import('./status');

/** Starts the app afresh, as the system does for a task: only what was stored remains. */
function launch(): App {
  jest.resetModules();
  jest.requireActual('./task');
  return { ...jest.requireActual<App>('./sharing'), ...jest.requireActual<App>('./status') };
}

const NINE = Date.parse('2027-03-01T06:00:00Z');

const locationAt = (second: number): DeviceLocation => ({
  coords: { latitude: 40.8, longitude: 29.43, speed: 25, heading: -1 },
  timestamp: NINE + second * SECOND_MS,
});

/** Seconds at which every fix is kept. */
const halfMinutes = (count: number, from = 0): number[] =>
  Array.from({ length: count }, (_, index) => (from + index) * 30);

const report = (...seconds: number[]): Promise<unknown> =>
  deliverLocations(seconds.map(locationAt));

const running = { aliveAt: expect.any(Number) };

let app: App;
let server: Receiver;

const receivedSeconds = (): number[] =>
  server.received.map(({ at }) => (Date.parse(at) - NINE) / SECOND_MS);

beforeEach(async () => {
  resetPhone();
  server = receiveUploads();
  app = launch();
  await app.beginTrip('ali', 'first');
});

afterEach(() => jest.restoreAllMocks());

describe('during a trip', () => {
  it('asks the system for fixes that go on while the truck is parked', () => {
    expect(phone.updates).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: 'Sefer sürüyor', killServiceOnDestroy: false },
    });
    expect(phone.wakes).toEqual({ minimumInterval: 15 });
    expect(app.sharingStatus()).toMatchObject({ ...running, shipmentIds: ['first'], waiting: 0 });
  });

  it("uploads from inside the task, in the server's units", async () => {
    await report(0);
    expect(server.received).toEqual([
      {
        by: 'ali',
        shipmentId: 'first',
        lat: 40.8,
        lng: 29.43,
        speedKmh: 90,
        heading: null,
        at: '2027-03-01T06:00:00.000Z',
      },
    ]);
  });

  it("keeps 20 of a parked truck's 600 fixes, also across a restart", async () => {
    for (let second = 0; second < 600; second++) {
      if (second === 310) launch();
      await report(second);
    }
    expect(receivedSeconds()).toEqual(halfMinutes(20));
  });

  it('loses no fix when calls of the task overlap', async () => {
    await Promise.all(halfMinutes(10).map((second) => report(second)));
    expect(receivedSeconds()).toEqual(halfMinutes(10));
  });

  it('lets one fix serve each load that was under way when it was taken', async () => {
    server.answer = 'no reply';
    await report(0);
    await app.beginTrip('ali', 'second');
    server.answer = 200;
    await report(5);
    expect(server.received.map(({ shipmentId }) => shipmentId)).toEqual([
      'first',
      'first',
      'second',
    ]);
  });

  it('resumes when the app reopens after the system ended the updates', async () => {
    phone.updates = null;
    await launch().resumeSharing('ali');
    expect(phone.updates).not.toBeNull();
  });

  it('notes when the last fix came, since nothing else shows that location was switched off', async () => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(NINE);
    await report(0);
    now.mockReturnValue(NINE + 600 * SECOND_MS);
    await app.flush();
    expect(app.sharingStatus().aliveAt).toBe(NINE);
  });

  it('is not ended by a slow "no trip" from before the trip was started again', async () => {
    server.judge = () => ({ status: 'refused', reason: 'after_trip' });
    let restarting: Promise<void> | undefined;
    server.meanwhile = async () => {
      if (restarting) server.judge = () => ({ status: 'accepted' });
      restarting ??= app.beginTrip('ali', 'first');
      await new Promise((resolve) => setTimeout(resolve));
    };
    await report(0);
    await restarting;
    expect(app.sharingStatus()).toMatchObject({ ...running, shipmentIds: ['first'] });
  });

  it('shows that it is off when the permission has been taken away', async () => {
    phone.permissions.background = false;
    await app.resumeSharing('ali');
    expect(app.sharingStatus()).toMatchObject({ aliveAt: null, shipmentIds: ['first'] });
  });
});

describe('the queue', () => {
  it('holds five minutes of offline driving, and sends it in order on reconnecting', async () => {
    await report(0);
    server.answer = 'no reply';
    for (const second of halfMinutes(10, 1)) await report(second);
    expect(app.sharingStatus().waiting).toBe(10);

    server.answer = 200;
    await app.flush();
    expect(receivedSeconds()).toEqual(halfMinutes(11));
    expect(app.sharingStatus().waiting).toBe(0);
  });

  it.each([
    [401, 1],
    [429, 1],
    [500, 1],
    [503, 1],
    [403, 0],
    [422, 0],
  ])('after a %i holds %i of 1 fix', async (status, waiting) => {
    server.answer = status;
    await report(0);
    expect(app.sharingStatus()).toMatchObject({ waiting, ...running });
  });

  it('empties when single fixes are refused', async () => {
    server.judge = () => ({ status: 'refused', reason: 'spike' });
    await report(0, 30);
    expect(app.sharingStatus()).toMatchObject({ waiting: 0, ...running });
  });

  it('carries 10,000 fixes through a restart, and one that arrives during the upload', async () => {
    server.answer = 'no reply';
    await report(...halfMinutes(9_999));
    expect(Math.max(...[...phone.storage.values()].map(({ length }) => length))).toBeLessThan(
      50_000,
    );

    app = launch();
    let arriving: Promise<unknown> | undefined;
    server.answer = 200;
    server.meanwhile = async () => {
      // By now the last chunk is on its way, and the new fix joins it in storage.
      if (server.received.length === 9_500) arriving = report(9_999 * 30);
      await new Promise((resolve) => setTimeout(resolve));
    };
    await wakeInBackground();
    await arriving;
    expect(receivedSeconds()).toEqual(halfMinutes(10_000));
    expect(app.sharingStatus().waiting).toBe(0);
  });

  it('gives up its oldest fixes rather than outgrow the storage', async () => {
    server.answer = 'no reply';
    await report(...halfMinutes(MAX_WAITING_FIXES + 500));
    server.answer = 200;
    await app.flush();
    expect(receivedSeconds()).toEqual(halfMinutes(MAX_WAITING_FIXES, 500));
  });

  it('waits while a locked phone withholds the token', async () => {
    phone.isLocked = true;
    await report(0);
    expect(app.sharingStatus()).toMatchObject({ waiting: 1, ...running });

    phone.isLocked = false;
    await wakeInBackground();
    expect(receivedSeconds()).toEqual([0]);
  });

  it('goes up only for the user who filled it', async () => {
    server.answer = 401;
    await report(0);
    server.answer = 200;
    phone.token = 'token-of-veli';
    await wakeInBackground();
    await app.resumeSharing('veli');
    expect(server.received).toEqual([]);
    expect(phone.updates).toBeNull();

    phone.token = 'token-of-ali';
    await app.resumeSharing('ali');
    expect(server.received).toMatchObject([{ by: 'ali' }]);
    expect(phone.updates).not.toBeNull();
  });
});

describe('sharing stops', () => {
  it('with the last shipment aboard, and what waits is still sent', async () => {
    await app.beginTrip('ali', 'second');
    server.answer = 'no reply';
    await report(0);
    await app.endTrips('ali', ['first']);
    expect(phone.updates).not.toBeNull();
    await app.endTrips('ali', ['second']);
    expect(phone.updates).toBeNull();
    expect(phone.wakes).not.toBeNull();

    server.answer = 200;
    await wakeInBackground();
    expect(server.received).toHaveLength(2);
    expect(phone.wakes).toBeNull();
  });

  it('in the background, when an upload shows that the owner confirmed the delivery', async () => {
    app = launch();
    server.judge = () => ({ status: 'refused', reason: 'after_trip' });
    await report(0);
    expect(phone.updates).toBeNull();
    expect(app.sharingStatus().shipmentIds).toEqual([]);
  });

  it('at sign-out', async () => {
    phone.token = null;
    await app.flush();
    expect(phone.updates).toBeNull();
  });
});
