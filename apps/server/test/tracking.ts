// Shipments on the road, and the fixes that their phones send.
import {
  HOUR_MS,
  SECOND_MS,
  trackingRoutes,
  type LivePosition,
  type NewLoad,
  type Point,
  type Position,
  type SentPosition,
  type Vehicle,
} from '@freight-match/core';
import { addTruck, book } from './availability';
import { setOff } from './journey';
import { collect, type Person } from './person';
import type { TestServer } from './server';

/** Where the trips start, in Gebze. */
export const P = { lat: 40.8, lng: 29.43 };
/** Where they end. */
export const CANKAYA = { lat: 39.92, lng: 32.85 };

const KM_PER_DEGREE_EAST = 84;

interface Parts {
  owner?: Person;
  driver?: Person;
  vehicle?: Vehicle;
  load?: Partial<NewLoad>;
}

export type Trip = Awaited<ReturnType<typeof assignedTrip>>;

export async function assignedTrip(server: TestServer, parts: Parts = {}) {
  const owner = parts.owner ?? (await server.signUp('cargo'));
  const driver = parts.driver ?? (await server.signUp('carrier'));
  const vehicle = parts.vehicle ?? (await addTruck(driver));
  const shipment = await book({ owner, carrier: driver }, vehicle.id, {
    origin: { ...P, label: 'Gebze', provinceCode: 41 },
    destination: { ...CANKAYA, label: 'Çankaya', provinceCode: 6 },
    pickupFrom: server.clock.in(HOUR_MS),
    pickupTo: server.clock.in(2 * HOUR_MS),
    loadType: 'full',
    weightKg: 12_000,
    ...parts.load,
  });

  const params = { params: { id: shipment.id } };
  const began = server.clock.now().getTime();
  return {
    id: shipment.id,
    params,
    shipment,
    owner,
    driver,
    vehicle,
    /** A fix taken so long after the trip began. */
    fix: (ms: number, { lat, lng }: Point = P): Position => ({
      shipmentId: shipment.id,
      lat,
      lng,
      speedKmh: 60,
      heading: 90,
      at: new Date(began + ms).toISOString(),
    }),
    /** Gives "accepted" or the reason for the refusal, for each position. */
    async send(positions: SentPosition[], sentAt?: string): Promise<string[]> {
      const { results } = await driver.call(trackingRoutes.upload, { body: { positions, sentAt } });
      return results.map(({ status, reason }) => reason ?? status);
    },
    latest: async () => (await owner.call(trackingRoutes.latest, params)).position,
    async history(cursor?: string): Promise<Position[]> {
      const query = { limit: 100, cursor };
      const { items, nextCursor } = await owner.call(trackingRoutes.history, { ...params, query });
      return nextCursor ? [...items, ...(await this.history(nextCursor))] : items;
    },
  };
}

export async function tripUnderWay(server: TestServer, parts?: Parts): Promise<Trip> {
  const trip = await assignedTrip(server, parts);
  await setOff(trip.driver, trip.shipment);
  return trip;
}

/** The fixes of a drive east from P. */
export function drive(
  trip: Trip,
  count: number,
  { everyMs = 30 * SECOND_MS, kmh = 60 } = {},
): Position[] {
  return Array.from({ length: count }, (_, index) => {
    const km = (kmh * index * everyMs) / HOUR_MS;
    return trip.fix(index * everyMs, { lat: P.lat, lng: P.lng + km / KM_PER_DEGREE_EAST });
  });
}

/** A socket that has asked to join the trip's room. */
export async function watch(trip: Trip, person = trip.owner) {
  const socket = await person.socket();
  const positions = collect<LivePosition>(socket, 'position');
  const { ok } = (await socket.emitWithAck('join', { shipmentId: trip.id })) as { ok: boolean };
  /** All that was sent to the socket so far, since an acknowledgement cannot overtake it. */
  const heard = () => socket.emitWithAck('join', {}).then(() => positions);
  return { socket, ok, positions, heard };
}
