import {
  avoidedEmptyKm,
  co2Kg,
  detourKm,
  type SmartRoute,
  type SmartRouteQuery,
} from '@freight-match/core';
import { notFound, Refusal } from '../../http';
import type { Services } from '../../services';
import { withLoads, type OpenLoads, type Reader } from '../loads';
import { findVehicle } from '../vehicles';
import { rankLoads } from './ranking';

const noHomeBase = (): Refusal =>
  new Refusal(
    422,
    'no_home_base',
    { tr: 'Önce aracın garajını seçin.', en: 'Give the vehicle a home base first.' },
    { field: 'vehicleId' },
  );

const noRoad = (): Refusal =>
  new Refusal(
    422,
    'no_road',
    {
      tr: 'Buradan aracın garajına karayolu bulunamadı. Başka bir başlangıç seçin.',
      en: "No road was found from here to the vehicle's home base. Pick another start.",
    },
    { field: 'from' },
  );

const toTenth = (km: number): number => Math.round(km * 10) / 10;

export async function planSmartRoute(
  { db, clock, geo }: Services,
  openLoads: OpenLoads,
  { caller, language }: Reader,
  { vehicleId, from, order }: SmartRouteQuery,
): Promise<SmartRoute> {
  const reading = { db, now: clock() };
  const vehicle = await findVehicle(reading, caller.id, vehicleId);
  if (!vehicle) throw notFound();
  const home = vehicle.homeBase;
  if (!home) throw noHomeBase();
  const directKm = geo.roadKm(from, home, vehicle.type);
  if (directKm === null) throw noRoad();

  const journey = { vehicle, from, home, order, now: reading.now.getTime() };
  const best = rankLoads(geo, journey, openLoads.needing(vehicle.type));
  const items = (await withLoads(reading, best, 'stranger', language)).map(
    ({ load, toPickupKm, toHomeKm }) => {
      const legs = { toPickupKm, loadedKm: load.routeKm, toHomeKm, directKm };
      return {
        ...load,
        toPickupKm,
        toHomeKm,
        detourKm: toTenth(detourKm(legs)),
        avoidedEmptyKm: toTenth(avoidedEmptyKm(legs)),
        co2SavedKg: co2Kg(avoidedEmptyKm(legs)),
      };
    },
  );
  return { directKm, items };
}
