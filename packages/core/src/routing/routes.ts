import * as z from 'zod';
import { id, route } from '../api';
import { load } from '../loads';
import { queryPoint } from '../places';

export const RANKED_LOADS = 20;

/** The least detour favours tiny loads, so the most empty km saved is offered beside it. */
export const routeOrder = z.enum(['detour', 'saving']);
export type RouteOrder = z.output<typeof routeOrder>;

/** A load as a way home. Distances are by road, between the points that strangers see. */
export const rankedLoad = load.extend({
  toPickupKm: z.number(),
  toHomeKm: z.number(),
  detourKm: z.number(),
  avoidedEmptyKm: z.number(),
  co2SavedKg: z.number(),
});
export type RankedLoad = z.output<typeof rankedLoad>;

export const smartRouteQuery = z.object({
  vehicleId: id,
  from: queryPoint,
  order: routeOrder.default('detour'),
});
export type SmartRouteQuery = z.output<typeof smartRouteQuery>;

export const smartRoute = z.object({
  /** From the start straight to the home base, empty. */
  directKm: z.number(),
  items: z.array(rankedLoad),
});
export type SmartRoute = z.output<typeof smartRoute>;

export const routingRoutes = {
  smartRoute: route({
    method: 'GET',
    path: '/smart-route',
    summary: `The ${RANKED_LOADS} best open loads that fit a vehicle on its way to its home base`,
    access: 'carrier',
    topics: ['loads', 'vehicles'],
    query: smartRouteQuery,
    response: smartRoute,
  }),
  carbon: route({
    method: 'GET',
    path: '/me/carbon',
    summary: "The estimated CO₂ saved by the carrier's or the company's delivered shipments",
    access: 'user',
    topics: ['shipments'],
    response: z.object({ co2SavedKg: z.number() }),
  }),
};
