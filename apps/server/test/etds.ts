import {
  codeListRoutes,
  etdsAccountRoutes,
  HOUR_MS,
  reportRoutes,
  vehicleRoutes,
  type EtdsReport,
  type RouteInput,
} from '@freight-match/core';
import {
  startStandIn,
  type StandIn,
  type StandInOptions,
  type StoredTrip,
} from '@freight-match/uetds';
import { onTestFinished } from 'vitest';
import type { Config } from '../src/config';
import { createQueue } from '../src/modules/etds/queue';
import type { Person } from './person';
import { startServer, type TestServer } from './server';

export type TripBody = RouteInput<typeof reportRoutes.save>['body'];
export type LoadBody = TripBody['loads'][number];

export const ETDS_PASSWORD = 'bakanlık-şifresi';

export interface Reporter extends Person {
  username: string;
  vehicleId: string;
  /** A valid load, or a valid trip that leaves in an hour, with these changes. */
  load: (changes?: Partial<LoadBody>) => LoadBody;
  trip: (changes?: Partial<TripBody>) => TripBody;
  save: (changes?: Partial<TripBody>) => Promise<EtdsReport>;
  reread: (report: { id: string }) => Promise<EtdsReport>;
}

export interface Reporting {
  server: TestServer;
  standIn: StandIn;
  /** A carrier with a 24 t truck and, unless told otherwise, a working U-ETDS account. */
  addCarrier: (options?: { account?: boolean }) => Promise<Reporter>;
  /** Works the queue until nothing is due. */
  send: () => Promise<void>;
  /** The trips that the stand-in holds, without what has been cancelled. */
  filed: () => StoredTrip[];
}

/** A server that is connected to a stand-in of its own. Both close with the test. */
export async function startReporting(
  config: Partial<Config> = {},
  options: StandInOptions = {},
): Promise<Reporting> {
  const standIn = await startStandIn({ clock: () => server.clock.now(), ...options });
  onTestFinished(standIn.close);
  const server: TestServer = await startServer({ config: { uetdsUrl: standIn.url, ...config } });
  let carriers = 0;

  async function addCarrier({ account = true } = {}): Promise<Reporter> {
    const serial = 100 + carriers++;
    const username = `999${serial}`;
    const person = await server.signUp('carrier');
    const { id: vehicleId } = await person.call(vehicleRoutes.add, {
      body: { plate: `34 ETD ${serial}`, type: 'truck', capacityKg: 24_000 },
    });
    if (account)
      await person.call(etdsAccountRoutes.save, { body: { username, password: ETDS_PASSWORD } });
    const { items: kinds } = await person.call(codeListRoutes.goodsKinds);
    const times = { startsAt: server.clock.in(HOUR_MS), endsAt: server.clock.in(9 * HOUR_MS) };

    const load: Reporter['load'] = (changes) => ({
      sender: { name: 'Işık Tekstil A.Ş.', taxOrIdNo: '0012345672' },
      receiver: { name: 'Başkent Depo Ltd.', taxOrIdNo: '1234567890' },
      origin: { provinceCode: 41, district: 'Gebze' },
      destination: { provinceCode: 6, district: 'Çankaya' },
      goodsKindId: kinds[0]?.id ?? '201',
      weightKg: 12_000,
      ...changes,
    });
    const trip: Reporter['trip'] = (changes) => ({
      vehicleId,
      driverIdNo: '12345678950',
      ...times,
      loads: [load()],
      ...changes,
    });
    return {
      ...person,
      username,
      vehicleId,
      load,
      trip,
      save: (changes) => person.call(reportRoutes.save, { body: trip(changes) }),
      reread: ({ id }) => person.call(reportRoutes.get, { params: { id } }),
    };
  }

  return {
    server,
    standIn,
    addCarrier,
    send: async () => {
      const queue = createQueue(server.services);
      while ((await queue.dispatch()) > 0) await queue.idle();
    },
    filed: () =>
      standIn
        .trips()
        .filter(({ cancellation }) => !cancellation)
        .map((trip) => ({
          ...trip,
          loads: trip.loads.filter(({ cancellation }) => !cancellation),
        })),
  };
}
