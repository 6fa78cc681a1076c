// What people do on the load screens, and the records that those tests start from.
import {
  DAY_MS,
  loadRoutes,
  offerRoutes,
  vehicleRoutes,
  type NewVehicle,
  type RouteInput,
} from '@freight-match/core';
import { randomInt } from 'node:crypto';
import { expect, type Person } from '../harness';

type LoadBody = RouteInput<typeof loadRoutes.post>['body'];

export const freePlate = () => `34 YUK ${randomInt(1000, 100_000)}`;

export const addVehicle = (carrier: Person, details: Partial<NewVehicle> = {}) =>
  carrier.call(vehicleRoutes.add, {
    body: { plate: freePlate(), type: 'truck', capacityKg: 24_000, ...details },
  });

export const openLoad = (owner: Person, details: Partial<LoadBody> = {}) =>
  owner.call(loadRoutes.post, {
    body: {
      origin: { lat: 40.8, lng: 29.43, label: 'Gebze, Kocaeli', provinceCode: 41 },
      destination: { lat: 39.92, lng: 32.85, label: 'Çankaya, Ankara', provinceCode: 6 },
      pickupFrom: new Date(Date.now() + DAY_MS).toISOString(),
      pickupTo: new Date(Date.now() + 2 * DAY_MS).toISOString(),
      loadType: 'full',
      weightKg: 12_000,
      vehicleType: 'truck',
      description: '18 palet seramik',
      ...details,
    },
  });

export async function offerFor(carrier: Person, loadId: string, priceTry: number) {
  const body = { vehicleId: (await addVehicle(carrier)).id, priceTry };
  return carrier.call(offerRoutes.make, { params: { id: loadId }, body });
}

export async function choosePlace(person: Person, picker: string, name: string) {
  await person.byId(picker).click();
  await person.byId('place-search').fill(name);
  await expect(person.byId('place-result-0')).toContainText(name);
  await person.byId('place-result-0').click();
}

/** The load whose detail the person is looking at, as the server has it. */
export async function shownLoad(person: Person) {
  await expect(person.byId('load-status')).toHaveText('Açık');
  await person.page.waitForURL(/\/loads\//);
  const id = new URL(person.page.url()).pathname.split('/').at(-1)!;
  return person.call(loadRoutes.get, { params: { id } });
}
