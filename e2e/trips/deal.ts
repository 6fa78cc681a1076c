// Shipments set up through the API, for tests that start part of the way through a trip.
import {
  decodePolyline,
  greatCircleKm,
  HOUR_MS,
  offerRoutes,
  shipmentRoutes,
  SPIKE_DISTANCE_KM,
  trackingRoutes,
  type Point,
  type Shipment,
} from '@freight-match/core';
import { expect, type Person } from '../harness';
import { offerFor, openLoad } from '../loads/steps';

export const gebze = {
  lat: 40.8,
  lng: 29.43,
  label: 'Gebze, Kocaeli',
  provinceCode: 41,
  district: 'Gebze',
};
export const izmit = {
  lat: 40.77,
  lng: 29.92,
  label: 'İzmit, Kocaeli',
  provinceCode: 41,
  district: 'İzmit',
};

export const postLoad = (owner: Person, description = '18 palet seramik') =>
  openLoad(owner, {
    origin: gebze,
    destination: izmit,
    pickupFrom: new Date().toISOString(),
    pickupTo: new Date(Date.now() + 8 * HOUR_MS).toISOString(),
    description,
  });

export const makeOffer = (driver: Person, loadId: string) => offerFor(driver, loadId, 25_000);

/** A shipment as its owner sees it, codes included. */
export async function deal(
  owner: Person,
  driver: Person,
  status: 'assigned' | 'loaded' | 'in_transit' = 'assigned',
): Promise<Shipment> {
  const offer = await makeOffer(driver, (await postLoad(owner)).id);
  const shipment = await owner.call(offerRoutes.accept, { params: { id: offer.id } });
  const params = { id: shipment.id };
  if (status !== 'assigned')
    await driver.call(shipmentRoutes.enterLoadingCode, {
      params,
      body: { code: shipment.loadingCode! },
    });
  if (status === 'in_transit') await driver.call(shipmentRoutes.start, { params });
  return shipment;
}

export const wrongCodeFor = (code: string) => (code === '000000' ? '111111' : '000000');

export async function report(driver: Person, shipmentId: string, { lat, lng }: Point) {
  const positions = [{ shipmentId, lat, lng, at: new Date().toISOString() }];
  const { results } = await driver.call(trackingRoutes.upload, { body: { positions } });
  expect(results).toEqual([{ status: 'accepted' }]);
}

/** Short enough to pass the spike filter however quickly the steps follow each other. */
const STEP_KM = 0.9 * SPIKE_DISTANCE_KM;

/** Points along the start of a shipment's planned route, one step apart. */
export function roadOf({ routePolyline }: Shipment, steps: number): Point[] {
  const [start, ...corners] = decodePolyline(routePolyline);
  const road = [start!];
  for (const corner of corners)
    while (road.length <= steps && greatCircleKm(road.at(-1)!, corner) > STEP_KM) {
      const { lat, lng } = road.at(-1)!;
      const share = STEP_KM / greatCircleKm({ lat, lng }, corner);
      road.push({ lat: lat + (corner.lat - lat) * share, lng: lng + (corner.lng - lng) * share });
    }
  return road;
}

export async function standAt(driver: Person, { lat, lng }: Point) {
  await driver.page.context().grantPermissions(['geolocation', 'camera']);
  await driver.page.context().setGeolocation({ latitude: lat, longitude: lng });
}

/** Moves the driver's browser along a road, as fast as its fixes reach the server. */
export async function drive(driver: Person, shipmentId: string, road: Point[]) {
  for (const point of road) {
    await standAt(driver, point);
    await expect
      .poll(() => driver.call(trackingRoutes.latest, { params: { id: shipmentId } }))
      .toMatchObject({ position: { lng: expect.closeTo(point.lng, 4) } });
  }
}

export async function enterCode(driver: Person, code: string) {
  await driver.byId('code-input').fill(code);
  await driver.byId('code-submit').click();
}
