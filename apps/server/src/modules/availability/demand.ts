// The three ways of asking for a vehicle, each put as the one `Demand` that the rules know.
import {
  dayOf,
  directionOf,
  pastDayText,
  type Demand,
  type SearchTerms,
  type VehicleSearch,
} from '@freight-match/core';
import type { Geo } from '@freight-match/geo';
import { notFound, Refusal } from '../../http';
import { findLoad, loadNotOpen, takesOffers, type LoadRow } from '../loads';
import { outsideTurkey } from '../places';
import type { Reading } from '../vehicles';

export function refusePastDay(date: string, now: Date): void {
  if (date < dayOf(now)) throw new Refusal(422, 'invalid', pastDayText, { field: 'date' });
}

export function demandOfQuery(geo: Geo, search: VehicleSearch): Demand {
  const { lat, lng, to, bodies = [] } = search;
  const pickup = { lat, lng };
  const demand = { ...search, pickup, dateTo: search.date, bodies };
  if (!to) return demand;

  const provinceCode = search.toProvinceCode ?? geo.placeAt(to)?.provinceCode;
  if (provinceCode === undefined) throw outsideTurkey('to');
  return { ...demand, direction: directionOf(pickup, { ...to, provinceCode }, geo) };
}

export const demandOfTerms = (
  geo: Geo,
  { origin, destination, ...terms }: SearchTerms,
): Demand => ({
  ...terms,
  pickup: origin,
  dateTo: terms.date,
  direction: destination && directionOf(origin, destination, geo),
});

export const demandOfLoad = (geo: Geo, load: LoadRow, now: Date): Demand => ({
  pickup: load.origin,
  date: dayOf(Math.max(load.pickupFrom.getTime(), now.getTime())),
  // A window that ends at midnight does not touch the day that then begins.
  dateTo: dayOf(load.pickupTo.getTime() - 1),
  trip: load,
  loadType: load.loadType,
  weightKg: load.weightKg,
  volumeM3: load.volumeM3 ?? undefined,
  vehicleType: load.vehicleType,
  bodies: load.bodies,
  direction: directionOf(load.origin, load.destination, geo),
});

export async function openLoadOf(
  { db, now }: Reading,
  companyId: string,
  id: string,
): Promise<LoadRow> {
  const load = await findLoad(db, id);
  if (load?.companyId !== companyId) throw notFound();
  if (!takesOffers(load, now)) throw loadNotOpen();
  return load;
}
