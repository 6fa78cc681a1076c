import {
  fold,
  greatCircleKm,
  pickupEndFault,
  roundPoint,
  toKurus,
  townLabel,
  type NewLoad,
  type NewStop,
  type RoadRoute,
  type Stop,
} from '@freight-match/core';
import type { Geo } from '@freight-match/geo';
import { newId } from '../../db';
import { Refusal } from '../../http';
import type { CargoCaller, Tx } from '../../services';
import { noRoad } from '../places';
import { loadPosted } from './events';
import { loadColumns } from './rows';

/** A load whose places are resolved and whose route is known. */
export interface RoutedLoad extends NewLoad {
  origin: Stop;
  destination: Stop;
  route: RoadRoute;
}

/** Strangers see the district, so it is always one of ours and never the sender's own text. */
function resolveStop(geo: Geo, { district = '', address, ...place }: NewStop): Stop {
  const known =
    geo.findDistrict(place.provinceCode, district) ??
    geo
      .districtsOf(place.provinceCode)
      .reduce((a, b) => (greatCircleKm(place, a) <= greatCircleKm(place, b) ? a : b));
  return { ...place, district: known.district, address: address || null };
}

export async function routeLoad(geo: Geo, input: NewLoad): Promise<RoutedLoad> {
  const { origin, destination, vehicleType } = input;
  const route = await geo.route(roundPoint(origin), roundPoint(destination), vehicleType);
  if (!route) throw noRoad(geo.placeAt(origin) ? 'destination' : 'origin');
  return {
    ...input,
    origin: resolveStop(geo, origin),
    destination: resolveStop(geo, destination),
    route,
  };
}

export const searchTextOf = (origin: Stop, destination: Stop, description: string): string =>
  fold(`${townLabel(origin)} ${townLabel(destination)} ${description}`);

export async function postLoad(tx: Tx, caller: CargoCaller, input: RoutedLoad): Promise<string> {
  const { origin, destination, route, recipient, targetPriceTry, ...cargo } = input;
  const fault = pickupEndFault(cargo.pickupTo, tx.now);
  if (fault) throw new Refusal(422, 'invalid', fault, { field: 'pickupTo' });

  const [from, to] = [roundPoint(origin), roundPoint(destination)];
  const load = await tx.db
    .insertInto('loads')
    .values({
      ...cargo,
      id: newId(),
      companyId: caller.companyId,
      ownerId: caller.id,
      status: 'open',
      origin: JSON.stringify(origin),
      destination: JSON.stringify(destination),
      originLat: from.lat,
      originLng: from.lng,
      destinationLat: to.lat,
      destinationLng: to.lng,
      pickupFrom: new Date(cargo.pickupFrom),
      pickupTo: new Date(cargo.pickupTo),
      targetPriceKurus: targetPriceTry && toKurus(targetPriceTry),
      recipient: recipient && JSON.stringify({ phone: null, taxOrIdNo: null, ...recipient }),
      routeKm: route.distanceKm,
      durationMin: route.durationMin,
      routePolyline: route.polyline,
      routeEstimated: route.estimated,
      searchText: searchTextOf(origin, destination, cargo.description),
      createdAt: tx.now,
    })
    .returning(loadColumns)
    .executeTakeFirstOrThrow();
  await tx.emit(loadPosted, { load });
  tx.changed({ companyId: caller.companyId }, 'loads');
  return load.id;
}
