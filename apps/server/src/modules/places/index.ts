import { DAY_MS, placeRoutes, SECOND_MS } from '@freight-match/core';
import { readBaseMap } from '@freight-match/geo';
import type { Module } from '../../services';
import { noRoad, outsideTurkey } from './refusals';

export { noRoad, outsideTurkey } from './refusals';

const BASE_MAP_LIFE_MS = 7 * DAY_MS;

export const placesModule: Module = ({ geo }, host) => {
  host.handle(placeRoutes.search, ({ query }) => ({
    items: geo.searchPlaces(query.q, query.limit),
    nextCursor: null,
  }));

  host.handle(placeRoutes.at, ({ query }) => {
    const place = geo.placeAt(query.point);
    if (!place) throw outsideTurkey('point');
    return place;
  });

  host.handle(placeRoutes.districts, ({ query }) => ({
    items: geo.districtsOf(query.provinceCode),
    nextCursor: null,
  }));

  host.handle(placeRoutes.route, async ({ query }) => {
    for (const end of ['from', 'to'] as const)
      if (!geo.placeAt(query[end])) throw outsideTurkey(end);
    const route = await geo.route(query.from, query.to, query.vehicleType);
    if (!route) throw noRoad('to');
    return route;
  });

  host.handle(placeRoutes.baseMap, readBaseMap, {
    constant: true,
    cacheControl: `public, max-age=${BASE_MAP_LIFE_MS / SECOND_MS}`,
  });
};
