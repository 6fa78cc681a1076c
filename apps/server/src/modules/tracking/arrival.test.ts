import {
  formatPlate,
  HOUR_MS,
  MINUTE_MS,
  minutesWithRests,
  notificationRoutes,
  shipmentRoutes,
  type NotificationType,
} from '@freight-match/core';
import { describe, expect, it } from 'vitest';
import { START, startServer } from '../../../test';
import { CANKAYA, P, tripUnderWay, type Trip } from '../../../test/tracking';

const BOLU = { lat: 40.735, lng: 31.607 };
const NEAR_THE_DROP = { lat: CANKAYA.lat + 0.08, lng: CANKAYA.lng };

const minutesAfterStart = (time: string | null): number =>
  (Date.parse(time!) - Date.parse(START)) / MINUTE_MS;

async function told(trip: Trip, type: NotificationType): Promise<string[]> {
  const { items } = await trip.owner.call(notificationRoutes.list);
  return items
    .filter((entry) => entry.type === type && entry.shipmentId === trip.id)
    .map(({ text }) => text.en);
}

describe('the ETA', () => {
  it("starts as the route's duration with its legal rests", async () => {
    const trip = await tripUnderWay(await startServer());
    const { etaAt, durationMin } = await trip.owner.call(shipmentRoutes.get, trip.params);
    expect(durationMin).toBeGreaterThan(4.5 * 60);
    expect(minutesAfterStart(etaAt)).toBe(durationMin + 45);
  });

  it('follows the road still to drive, on the shipment too', async () => {
    const server = await startServer();
    const trip = await tripUnderWay(server);
    server.clock.advance(9 * HOUR_MS);
    await trip.send([trip.fix(9 * HOUR_MS, BOLU)]);
    await server.runJobs();

    const { kmLeft, etaAt } = (await trip.latest())!;
    const shipment = await trip.owner.call(shipmentRoutes.get, trip.params);
    expect(kmLeft).toBe(server.services.geo.roadKm(BOLU, shipment.load.destination, 'truck'));
    const driveMin = (kmLeft / shipment.distanceKm) * shipment.durationMin;
    expect(minutesAfterStart(etaAt)).toBeCloseTo(9 * 60 + minutesWithRests(driveMin, 'truck'), 1);
    expect(shipment.etaAt).toBe(etaAt);
  });

  it('holds a break for the hours already driven', async () => {
    const server = await startServer();
    const [driven, rested] = [await tripUnderWay(server), await tripUnderWay(server)];
    server.clock.advance(3 * HOUR_MS);
    await driven.send([driven.fix(0), driven.fix(3 * HOUR_MS, BOLU)]);
    await rested.send([rested.fix(3 * HOUR_MS, BOLU)]);

    const [late, early] = [(await driven.latest())!.etaAt, (await rested.latest())!.etaAt];
    expect(minutesAfterStart(late) - minutesAfterStart(early)).toBeCloseTo(45, 1);
  });

  it('outlasts a fix from off the map, and is not brought back after delivery', async () => {
    const server = await startServer();
    const trip = await tripUnderWay(server);
    await trip.send([trip.fix(0, { lat: 45.27, lng: 13.71 })]);
    await server.runJobs();
    expect((await trip.latest())?.kmLeft).toBeGreaterThan(1500);

    server.clock.advance(10 * MINUTE_MS);
    await trip.send([trip.fix(10 * MINUTE_MS, { lat: 45.27, lng: 13.71 })]);
    await trip.owner.call(shipmentRoutes.confirmDelivery, trip.params);
    await server.runJobs();
    expect((await trip.owner.call(shipmentRoutes.get, trip.params)).etaAt).toBeNull();
  });
});

describe('the owner is told', () => {
  it('once of each silence, and of none after delivery', async () => {
    const server = await startServer();
    const trip = await tripUnderWay(server);
    const wait = async (minutes: number) => {
      server.clock.advance(minutes * MINUTE_MS);
      await Promise.all([server.runJobs(), server.runJobs()]);
      return (await told(trip, 'truck_silent')).length;
    };

    await trip.send([trip.fix(0)]);
    expect(await wait(10)).toBe(0);
    expect(await wait(1)).toBe(1);
    await trip.send([trip.fix(5 * MINUTE_MS)]);
    expect(await wait(49)).toBe(1);

    await trip.send([trip.fix(HOUR_MS)]);
    expect(await wait(11)).toBe(2);
    await trip.send([trip.fix(71 * MINUTE_MS)]);
    await trip.owner.call(shipmentRoutes.confirmDelivery, trip.params);
    expect(await wait(60)).toBe(2);
  });

  it('of no second silence while a phone sends what it kept during the first', async () => {
    const server = await startServer();
    const trip = await tripUnderWay(server);
    server.clock.advance(11 * MINUTE_MS);
    await server.runJobs();

    server.clock.advance(3 * HOUR_MS - 11 * MINUTE_MS);
    for (const hour of [1, 2, 3]) {
      await trip.send([trip.fix(hour * HOUR_MS)]);
      server.clock.advance(MINUTE_MS);
      await server.runJobs();
    }
    expect(await told(trip, 'truck_silent')).toHaveLength(1);
  });

  it('of a trip that never reported', async () => {
    const server = await startServer();
    const trip = await tripUnderWay(server);
    server.clock.advance(11 * MINUTE_MS);
    await server.runJobs();
    expect(await told(trip, 'truck_silent')).toEqual([
      `Kocaeli → Ankara: no position has come from ${formatPlate(trip.vehicle.plate)} for 10 minutes.`,
    ]);
  });

  it('once that the truck nears the drop, though it drives off and returns', async () => {
    const server = await startServer();
    const trip = await tripUnderWay(server);
    const counts: number[] = [];
    for (const [stop, point] of [P, BOLU, NEAR_THE_DROP, BOLU, NEAR_THE_DROP].entries()) {
      await trip.send([trip.fix(stop * 3 * HOUR_MS, point)]);
      await server.runJobs();
      counts.push((await told(trip, 'truck_near')).length);
      server.clock.advance(3 * HOUR_MS);
    }
    expect(counts).toEqual([0, 0, 1, 1, 1]);
  });
});

describe('of a truck with several partial loads, each company is told', () => {
  const load = { loadType: 'partial', weightKg: 4000 } as const;

  async function sharedTruck() {
    const server = await startServer();
    const first = await tripUnderWay(server, { load });
    const { owner, driver, vehicle } = first;
    const destination = { ...NEAR_THE_DROP, label: 'Keçiören', provinceCode: 6 };
    const elsewhere = await tripUnderWay(server, {
      owner,
      driver,
      vehicle,
      load: { ...load, destination },
    });
    const strangers = await tripUnderWay(server, { driver, vehicle, load });
    server.clock.advance(5 * MINUTE_MS);
    const later = await tripUnderWay(server, { owner, driver, vehicle, load });
    const own = [first, elsewhere, later];
    const toldOwner = async (type: NotificationType) =>
      (await Promise.all(own.map((trip) => told(trip, type)))).flat();
    return { server, own, strangers, toldOwner, plate: formatPlate(vehicle.plate) };
  }

  it('once of each silence', async () => {
    const { server, own, strangers, toldOwner } = await sharedTruck();
    const wait = async (minutes: number) => {
      server.clock.advance(minutes * MINUTE_MS);
      await server.runJobs();
      return (await toldOwner('truck_silent')).length;
    };
    expect([await wait(6), await wait(6)]).toEqual([1, 1]);
    expect(await told(strangers, 'truck_silent')).toHaveLength(1);

    for (const trip of own) await trip.send([{ ...trip.fix(0), at: server.clock.in(0) }]);
    expect(await wait(11)).toBe(2);
  });

  it('once of nearing each drop', async () => {
    const { server, own, strangers, toldOwner, plate } = await sharedTruck();
    for (const trip of [...own, strangers]) {
      await trip.send([trip.fix(0, NEAR_THE_DROP)]);
      await server.runJobs();
    }
    expect(await toldOwner('truck_near')).toEqual(Array(2).fill(expect.stringContaining(plate)));
    expect(await told(strangers, 'truck_near')).toHaveLength(1);
  });
});
