import {
  DAY_MS,
  HOUR_MS,
  loadRoutes,
  misfits,
  offerRoutes,
  pointText,
  routeOrder,
  routingRoutes,
  shipmentRoutes,
  vehicleRoutes,
  type Load,
  type NewVehicle,
  type Point,
  type RouteOrder,
  type Vehicle,
} from '@freight-match/core';
import { describe, expect, it } from 'vitest';
import { randomPlace, seedLoads } from '../../../../../bench/harness/freight';
import { seededRandom, seedUsers } from '../../../../../bench/harness/seeding';
import { startServer, type Person, type TestServer } from '../../../test';
import { assignedTrip, CANKAYA, P } from '../../../test/tracking';

let plates = 1000;

const addVehicle = (carrier: Person, details: Partial<NewVehicle>): Promise<Vehicle> =>
  carrier.call(vehicleRoutes.add, {
    body: {
      plate: `34 RT ${plates++}`,
      type: 'truck',
      capacityKg: 20_000,
      body: 'tenteli',
      ...details,
    },
  });

const rank = (carrier: Person, { id }: Vehicle, from: Point, order?: RouteOrder) =>
  carrier.call(routingRoutes.smartRoute, {
    query: { vehicleId: id, from: pointText(from), order },
  });

async function allOpenLoads(carrier: Person, cursor?: string): Promise<Load[]> {
  const { items, nextCursor } = await carrier.call(loadRoutes.search, {
    query: { limit: 100, cursor },
  });
  return nextCursor ? [...items, ...(await allOpenLoads(carrier, nextCursor))] : items;
}

function bruteForce(
  { services: { geo } }: TestServer,
  loads: Load[],
  vehicle: Vehicle,
  from: Point,
  order: RouteOrder,
): string[] {
  const road = (a: Point, b: Point): number => geo.roadKm(a, b, vehicle.type) ?? Infinity;
  return loads
    .filter((load) => misfits(vehicle, load).length === 0)
    .map(({ id, origin, destination, routeKm }) => {
      const emptyKm = road(from, origin) + road(destination, vehicle.homeBase!);
      return { id, tenths: Math.round(10 * (order === 'detour' ? emptyKm + routeKm : emptyKm)) };
    })
    .sort((a, b) => a.tenths - b.tenths || (a.id < b.id ? -1 : 1))
    .slice(0, 20)
    .map(({ id }) => id);
}

describe('the smart route', () => {
  it('has the same top 20 as routing every load, in both orders and for booked vehicles', async () => {
    const server = await startServer();
    const { services } = server;
    const random = seededRandom(11);
    await seedLoads(services, await seedUsers(services, 'cargo', 1), 4000, random);
    const [owner, carrier] = [await server.signUp('cargo'), await server.signUp('carrier')];
    server.clock.advance(DAY_MS);
    const loads = await allOpenLoads(carrier);

    for (let journey = 0; journey < 12; journey++) {
      const type = random.pick(['truck', 'lorry', 'van'] as const);
      const from = services.geo.provinceSeat(randomPlace(services.geo, random).provinceCode);
      const homeBase = services.geo.provinceSeat(randomPlace(services.geo, random).provinceCode);
      const added = await addVehicle(carrier, { type, homeBase });
      if (journey % 2) {
        const load = {
          vehicleType: type,
          loadType: 'partial',
          pickupTo: server.clock.in(DAY_MS),
        } as const;
        await assignedTrip(server, { owner, driver: carrier, vehicle: added, load });
      }
      const vehicle = await carrier.call(vehicleRoutes.get, { params: { id: added.id } });

      for (const order of routeOrder.options) {
        const { items } = await rank(carrier, vehicle, from, order);
        expect(items).toHaveLength(20);
        expect(items.map(({ id }) => id)).toEqual(bruteForce(server, loads, vehicle, from, order));
      }
    }
  }, 120_000);

  it('shows a stranger the saving that the shipment then gets, and Home counts it at delivery', async () => {
    const server = await startServer();
    const [owner, carrier] = [await server.signUp('cargo'), await server.signUp('carrier')];
    const vehicle = await addVehicle(carrier, { homeBase: CANKAYA });
    const load = await owner.call(loadRoutes.post, {
      body: {
        origin: { lat: 40.76543, lng: 29.94081, label: 'Depo 4', provinceCode: 41 },
        destination: { lat: 39.96789, lng: 32.58123, label: 'Fabrika', provinceCode: 6 },
        pickupFrom: server.clock.in(HOUR_MS),
        pickupTo: server.clock.in(2 * HOUR_MS),
        loadType: 'full',
        weightKg: 12_000,
        description: 'Seramik',
        vehicleType: 'truck',
      },
    });

    const { directKm, items } = await rank(carrier, vehicle, P);
    const ranked = items[0]!;
    const emptyKm = ranked.toPickupKm + ranked.toHomeKm;
    expect(ranked.origin).toMatchObject({ lat: 40.77, lng: 29.94, label: 'İzmit, Kocaeli' });
    expect(ranked.detourKm).toBeCloseTo(emptyKm + load.routeKm - directKm);
    expect(ranked.co2SavedKg).toBeCloseTo((directKm - emptyKm) * 0.9, 0);

    const body = { vehicleId: vehicle.id, priceTry: 20_000, from: P };
    const offer = await carrier.call(offerRoutes.make, { params: { id: load.id }, body });
    const { id, loadingCode } = await owner.call(offerRoutes.accept, { params: { id: offer.id } });
    expect((await rank(carrier, vehicle, P)).items).toEqual([]);
    await carrier.call(shipmentRoutes.enterLoadingCode, {
      params: { id },
      body: { code: loadingCode! },
    });
    expect(await carrier.call(routingRoutes.carbon)).toEqual({ co2SavedKg: 0 });

    await owner.call(shipmentRoutes.confirmDelivery, { params: { id } });
    for (const party of [owner, carrier])
      expect(await party.call(routingRoutes.carbon)).toEqual({ co2SavedKg: ranked.co2SavedKg });
    expect(await (await server.signUp('cargo')).call(routingRoutes.carbon)).toEqual({
      co2SavedKg: 0,
    });
  });

  it('follows loads as they are posted, assigned, reopened and left to expire', async () => {
    const server = await startServer();
    const carrier = await server.signUp('carrier');
    const vehicle = await addVehicle(carrier, { homeBase: CANKAYA });
    const ranked = async () => (await rank(carrier, vehicle, P)).items.map(({ id }) => id);
    expect(await ranked()).toEqual([]);

    const trip = await assignedTrip(server);
    expect(await ranked()).toEqual([]);
    await trip.driver.call(shipmentRoutes.cancel, trip.params);
    expect(await ranked()).toEqual([trip.shipment.loadId]);

    const { load } = trip.shipment;
    const again = await trip.owner.call(loadRoutes.post, { body: load });
    expect(await ranked()).toEqual([load.id, again.id]);
    await trip.owner.call(loadRoutes.cancel, { params: { id: load.id } });
    expect(await ranked()).toEqual([again.id]);
    server.clock.set(again.pickupTo);
    expect(await ranked()).toEqual([]);
  });

  it("names what is missing, and knows nothing of a rival's vehicle", async () => {
    const server = await startServer();
    const [carrier, rival] = [await server.signUp('carrier'), await server.signUp('carrier')];
    const [based, homeless] = [
      await addVehicle(carrier, { homeBase: P }),
      await addVehicle(carrier, {}),
    ];
    const refusal = (person: Person, { id }: Vehicle, from: string) =>
      person.refused(routingRoutes.smartRoute, { query: { vehicleId: id, from } });

    const field = (name: string) => ({ status: 422, fields: { [name]: expect.any(String) } });
    expect(await refusal(carrier, homeless, '40.8,29.43')).toMatchObject(field('vehicleId'));
    expect(await refusal(carrier, based, '48.85,2.35')).toMatchObject(field('from'));
    expect(await refusal(rival, based, '40.8,29.43')).toMatchObject({ status: 404 });
  });
});
