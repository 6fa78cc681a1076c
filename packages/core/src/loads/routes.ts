import * as z from 'zod';
import {
  countedPageOf,
  day,
  id,
  idParams,
  ownListQuery,
  pageOf,
  pageQuery,
  queryNumber,
  route,
} from '../api';
import { latitude, longitude } from '../places';
import { says } from '../text';
import { loadType, vehicleType } from '../vehicles';
import { load, newLoad } from './load';

export const DEFAULT_RADIUS_KM = 100;
export const MAX_RADIUS_KM = 20_000;

const bothOrNeither = {
  tr: '“lat” ve “lng” birlikte verilmeli.',
  en: 'Give both “lat” and “lng”.',
};

export const loadSearch = pageQuery
  .extend({
    lat: queryNumber(latitude).optional(),
    lng: queryNumber(longitude).optional(),
    radius: queryNumber(z.number().positive().max(MAX_RADIUS_KM)).default(DEFAULT_RADIUS_KM),
    vehicleType: vehicleType.optional(),
    loadType: loadType.optional(),
    /** Loads whose pickup window touches this day. */
    date: day.optional(),
  })
  .refine(({ lat, lng }) => lat !== undefined || lng === undefined, says(bothOrNeither, 'lat'))
  .refine(({ lat, lng }) => lng !== undefined || lat === undefined, says(bothOrNeither, 'lng'));
export type LoadSearch = z.output<typeof loadSearch>;

/** `distanceKm` is from the searched point to the pickup, and null when no point was given. */
export const foundLoad = load.extend({ distanceKm: z.number().nullable() });
export type FoundLoad = z.output<typeof foundLoad>;

export const ownLoad = load.extend({ pendingOffers: z.int() });
export type OwnLoad = z.output<typeof ownLoad>;

export const loadDetail = load.extend({
  /** Drawn between the rounded points, for everyone. */
  routePolyline: z.string(),
  routeEstimated: z.boolean(),
  /** The shipment that carries it, for its parties. */
  shipmentId: id.nullable(),
});
export type LoadDetail = z.output<typeof loadDetail>;

export const loadRoutes = {
  post: route({
    method: 'POST',
    path: '/loads',
    summary: 'Post a load',
    access: 'cargo',
    topics: ['loads'],
    body: newLoad,
    response: loadDetail,
    creates: true,
  }),
  search: route({
    method: 'GET',
    path: '/loads',
    summary: 'Open loads, nearest first; without a point, all of them, newest first',
    access: 'carrier',
    topics: ['loads'],
    query: loadSearch,
    response: pageOf(foundLoad),
  }),
  own: route({
    method: 'GET',
    path: '/me/loads',
    summary: "The company's loads, newest first; current is open, past is cancelled or expired",
    access: 'cargo',
    topics: ['loads', 'offers'],
    query: ownListQuery,
    response: countedPageOf(ownLoad),
  }),
  get: route({
    method: 'GET',
    path: '/loads/:id',
    summary: 'A load; carriers see it while it is open, and afterwards if they made an offer',
    access: 'user',
    topics: ['loads'],
    params: idParams,
    response: loadDetail,
  }),
  cancel: route({
    method: 'POST',
    path: '/loads/:id/cancel',
    summary: 'Cancel an open load and reject its offers',
    access: 'cargo',
    topics: ['loads', 'offers', 'invites'],
    params: idParams,
    response: loadDetail,
  }),
};
