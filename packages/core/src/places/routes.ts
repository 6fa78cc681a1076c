import * as z from 'zod';
import { freeText, MAX_NAME_LENGTH, pageOf, pageQuery, queryNumber, route } from '../api';
import { vehicleType } from '../vehicles/kinds';
import { baseMap } from './base-map';
import { foundPlace, place, provinceCode, roadRoute } from './place';
import { queryPoint } from './point';

export const placeRoutes = {
  search: route({
    method: 'GET',
    path: '/places',
    summary: 'Find provinces, districts, towns, ports, border gates and industrial zones by name',
    access: 'account',
    topics: [],
    query: pageQuery.pick({ limit: true }).extend({ q: freeText(MAX_NAME_LENGTH).min(1) }),
    response: pageOf(foundPlace),
  }),
  at: route({
    method: 'GET',
    path: '/places/at',
    summary: 'Name the likeliest district of a point; 422 outside Türkiye',
    access: 'account',
    topics: [],
    query: z.object({ point: queryPoint }),
    response: place,
  }),
  districts: route({
    method: 'GET',
    path: '/places/districts',
    summary: 'List all districts of a province',
    access: 'account',
    topics: [],
    query: z.object({ provinceCode: queryNumber(provinceCode) }),
    response: pageOf(place),
  }),
  route: route({
    method: 'GET',
    path: '/routes',
    summary: 'Plan the road between two points; 422 where there is none',
    access: 'account',
    topics: [],
    query: z.object({
      from: queryPoint,
      to: queryPoint,
      vehicleType: vehicleType.default('truck'),
    }),
    response: roadRoute,
  }),
  baseMap: route({
    method: 'GET',
    path: '/basemap',
    summary: 'Get the map of Türkiye as GeoJSON',
    access: 'public',
    topics: [],
    response: baseMap,
  }),
};
