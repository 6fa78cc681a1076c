// One load from posting to delivery, over HTTP alone, so that it can run against any server.
import {
  HOUR_MS,
  offerRoutes,
  shipmentRoutes,
  trackingRoutes,
  type Shipment,
} from '@freight-match/core';
import { addTruck, postCargo } from './availability';
import type { Visitor } from './person';

export const GEBZE = {
  lat: 40.8028,
  lng: 29.4307,
  label: 'Gebze, Kocaeli',
  provinceCode: 41,
  district: 'Gebze',
};
export const ANKARA = {
  lat: 39.9208,
  lng: 32.8541,
  label: 'Çankaya, Ankara',
  provinceCode: 6,
  district: 'Çankaya',
};

export interface Parties {
  owner: Pick<Visitor, 'call'>;
  carrier: Pick<Visitor, 'call'>;
  /** The server's clock. */
  now: () => Date;
}

let vehicleCount = 0;

export function postLoad({ owner, now }: Pick<Parties, 'owner' | 'now'>, closesInMs = 8 * HOUR_MS) {
  return postCargo(owner, {
    origin: GEBZE,
    destination: ANKARA,
    pickupFrom: now().toISOString(),
    pickupTo: new Date(now().getTime() + closesInMs).toISOString(),
    loadType: 'full',
    weightKg: 12_000,
  });
}

/** A new load, with an offer from a new vehicle. */
export async function offered(parties: Parties, closesInMs?: number) {
  const { carrier } = parties;
  const count = vehicleCount++;
  const plate = `${10 + (Math.floor(count / 9000) % 70)} FM ${1000 + (count % 9000)}`;
  const vehicle = await addTruck(carrier, { plate });
  const load = await postLoad(parties, closesInMs);
  const offer = await carrier.call(offerRoutes.make, {
    params: { id: load.id },
    body: { vehicleId: vehicle.id, priceTry: 25_000 },
  });
  return { vehicle, load, offer };
}

/** Loads an assigned shipment and starts its trip. */
export async function setOff(carrier: Parties['carrier'], { id, loadingCode }: Shipment) {
  const params = { id };
  await carrier.call(shipmentRoutes.enterLoadingCode, { params, body: { code: loadingCode! } });
  await carrier.call(shipmentRoutes.start, { params });
}

export async function underWay(parties: Parties) {
  const made = await offered(parties);
  const shipment = await parties.owner.call(offerRoutes.accept, { params: { id: made.offer.id } });
  await setOff(parties.carrier, shipment);
  return { ...made, shipment };
}

export async function sendFix({ carrier, now }: Omit<Parties, 'owner'>, shipmentId: string) {
  const fix = {
    shipmentId,
    lat: 40.7654,
    lng: 29.9408,
    speedKmh: 80,
    heading: 90,
    at: now().toISOString(),
  };
  const { results } = await carrier.call(trackingRoutes.upload, { body: { positions: [fix] } });
  if (results[0]?.status !== 'accepted') throw new Error(`A fix got ${JSON.stringify(results)}`);
  return fix;
}

export async function delivered(parties: Parties) {
  const made = await underWay(parties);
  const { id, deliveryCode } = made.shipment;
  await sendFix(parties, id);
  await parties.carrier.call(shipmentRoutes.enterDeliveryCode, {
    params: { id },
    body: { code: deliveryCode! },
  });
  return made;
}
