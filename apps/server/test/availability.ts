import {
  availabilityRoutes,
  istanbulTime,
  loadRoutes,
  offerRoutes,
  shipmentRoutes,
  vehicleRoutes,
  vehicleSearchRoutes,
  type Availability,
  type Load,
  type Place,
  type RouteInput,
  type Shipment,
  type Vehicle,
  type VehicleResults,
} from '@freight-match/core';
import { randomInt } from 'node:crypto';
import type { Visitor } from './person';

type Caller = Pick<Visitor, 'call'>;

const town = (district: string, provinceCode: number, lat: number, lng: number): Place => ({
  lat,
  lng,
  label: district,
  provinceCode,
  district,
});

export const towns = {
  gebze: town('Gebze', 41, 40.8027, 29.4307),
  tuzla: town('Tuzla', 34, 40.8161, 29.3003),
  fatih: town('Fatih', 34, 41.0186, 28.9397),
  izmit: town('İzmit', 41, 40.7654, 29.9408),
  bolu: town('Merkez', 14, 40.7358, 31.6061),
  ankara: town('Çankaya', 6, 39.9179, 32.8627),
  edirne: town('Merkez', 22, 41.6772, 26.556),
  izmir: town('Konak', 35, 38.4189, 27.1287),
};

/** The day after the test clock's start. */
export const TOMORROW = '2027-03-02';

type VehicleDetails = Partial<RouteInput<typeof vehicleRoutes.add>['body']>;
type PostDetails = Partial<RouteInput<typeof availabilityRoutes.post>['body']>;
type LoadDetails = Partial<RouteInput<typeof loadRoutes.post>['body']>;
type SearchDetails = Partial<RouteInput<typeof vehicleSearchRoutes.byDay>['query']>;

const letter = (): string => 'ABCDEFGHJKLMNPRSTUVYZ'.charAt(randomInt(21));

/** A 24,000 kg tır, unless told otherwise. */
export const addTruck = (carrier: Caller, details: VehicleDetails = {}): Promise<Vehicle> =>
  carrier.call(vehicleRoutes.add, {
    body: {
      plate: `41 ${letter()}${letter()}${letter()} ${randomInt(1000, 10_000)}`,
      type: 'truck',
      capacityKg: 24_000,
      ...details,
    },
  });

/** All of the vehicle, within 100 km of Tuzla, tomorrow. */
export const postOf = (
  vehicle: Vehicle,
  details: PostDetails = {},
): RouteInput<typeof availabilityRoutes.post> => ({
  body: {
    vehicleId: vehicle.id,
    areaCenter: towns.tuzla,
    radiusKm: 100,
    date: TOMORROW,
    freeCapacityKg: vehicle.capacityKg,
    ...details,
  },
});

export async function postTruck(
  carrier: Caller,
  post: PostDetails = {},
  vehicle: VehicleDetails = {},
): Promise<Availability> {
  return carrier.call(availabilityRoutes.post, postOf(await addTruck(carrier, vehicle), post));
}

export const pickupOn = (day: string): Pick<Load, 'pickupFrom' | 'pickupTo'> => ({
  pickupFrom: istanbulTime(day, '08:00').toISOString(),
  pickupTo: istanbulTime(day, '12:00').toISOString(),
});

/** A partial 8 tonnes from Gebze to Ankara, tomorrow morning. */
export const postCargo = (owner: Caller, details: LoadDetails = {}): Promise<Load> =>
  owner.call(loadRoutes.post, {
    body: {
      origin: towns.gebze,
      destination: towns.ankara,
      ...pickupOn(TOMORROW),
      loadType: 'partial',
      weightKg: 8000,
      description: 'Paletli seramik',
      vehicleType: 'truck',
      ...details,
    },
  });

export const offerOf = (load: Load, vehicleId: string): RouteInput<typeof offerRoutes.make> => ({
  params: { id: load.id },
  body: { vehicleId, priceTry: 20_000 },
});

export async function book(
  { owner, carrier }: { owner: Caller; carrier: Caller },
  vehicleId: string,
  details: LoadDetails = {},
): Promise<Shipment> {
  const load = await postCargo(owner, details);
  const offer = await carrier.call(offerRoutes.make, offerOf(load, vehicleId));
  return owner.call(offerRoutes.accept, { params: { id: offer.id } });
}

export async function deliver(
  { owner, carrier }: { owner: Caller; carrier: Caller },
  { id }: Pick<Shipment, 'id'>,
): Promise<void> {
  const params = { id };
  const { loadingCode } = await owner.call(shipmentRoutes.get, { params });
  await carrier.call(shipmentRoutes.enterLoadingCode, { params, body: { code: loadingCode! } });
  await owner.call(shipmentRoutes.confirmDelivery, { params });
}

/** From Gebze, tomorrow. */
export const searchOf = (
  details: SearchDetails = {},
): RouteInput<typeof vehicleSearchRoutes.byDay> => ({
  query: { lat: towns.gebze.lat, lng: towns.gebze.lng, date: TOMORROW, ...details },
});

export const findVehicles = (owner: Caller, details?: SearchDetails): Promise<VehicleResults> =>
  owner.call(vehicleSearchRoutes.byDay, searchOf(details));
