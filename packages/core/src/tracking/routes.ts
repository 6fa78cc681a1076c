import * as z from 'zod';
import { done, id, idParams, pageOf, pageQuery, route, timestamp } from '../api';
import { place } from '../places';
import { SECOND_MS } from '../time';
import { vehicleType } from '../vehicles';
import { fixResult, livePosition, position, upload } from './position';
import { trailPoint } from './trail';

/** How often a watcher asks for positions while its socket is down. */
export const POSITION_POLL_MS = 30 * SECOND_MS;

/** A vehicle in transit, with every shipment that it carries for the caller's company. */
export const trackedVehicle = z.object({
  vehicleId: id,
  plate: z.string(),
  vehicleType,
  carrierName: z.string(),
  position: livePosition.nullable(),
  shipments: z.array(
    z.object({ id, origin: place, destination: place, etaAt: timestamp.nullable() }),
  ),
});
export type TrackedVehicle = z.output<typeof trackedVehicle>;

export const shareLink = z.object({
  token: z.string(),
  withCode: z.boolean(),
  createdAt: timestamp,
});
export type ShareLink = z.output<typeof shareLink>;

/** What anyone who holds a share link sees. */
export const sharedTrip = z.object({
  shipmentId: id,
  status: z.enum(['assigned', 'loaded', 'in_transit']),
  plate: z.string(),
  vehicleType,
  origin: place,
  destination: place,
  routePolyline: z.string(),
  etaAt: timestamp.nullable(),
  position: livePosition.nullable(),
  deliveryCode: z.string().nullable(),
});
export type SharedTrip = z.output<typeof sharedTrip>;

export const trackingRoutes = {
  upload: route({
    method: 'POST',
    path: '/positions',
    summary: 'Report fixes; each is accepted or refused on its own, and a repeat changes nothing',
    access: 'carrier',
    topics: [],
    body: upload,
    response: z.object({ results: z.array(fixResult) }),
  }),
  latest: route({
    method: 'GET',
    path: '/shipments/:id/position',
    summary: 'The latest position with its ETA, or null before the first fix',
    access: 'user',
    topics: ['tracking'],
    params: idParams,
    response: z.object({ position: livePosition.nullable() }),
  }),
  history: route({
    method: 'GET',
    path: '/shipments/:id/positions',
    summary: 'One fix for each five minutes, oldest first',
    access: 'user',
    topics: ['tracking'],
    params: idParams,
    query: pageQuery,
    response: pageOf(position),
  }),
  trail: route({
    method: 'GET',
    path: '/shipments/:id/trail',
    summary: 'The history in one reply, for drawing',
    access: 'user',
    topics: ['tracking'],
    params: idParams,
    response: z.object({ points: z.array(trailPoint) }),
  }),
  fleet: route({
    method: 'GET',
    path: '/tracking',
    summary: "All the vehicles in transit with the company's goods",
    access: 'cargo',
    topics: ['tracking', 'shipments'],
    response: z.object({ vehicles: z.array(trackedVehicle) }),
  }),
};

const linkOfShipment = {
  path: '/shipments/:id/share-link',
  access: 'cargo',
  topics: ['tracking'],
  params: idParams,
} as const;

export const shareLinkRoutes = {
  create: route({
    ...linkOfShipment,
    method: 'POST',
    summary: 'Make a link for the recipient, in place of any earlier one',
    body: z.object({ withCode: z.boolean().default(false) }),
    response: shareLink,
    creates: true,
  }),
  show: route({
    ...linkOfShipment,
    method: 'GET',
    summary: "The shipment's link, if it has one",
    response: z.object({ link: shareLink.nullable() }),
  }),
  revoke: route({ ...linkOfShipment, method: 'DELETE', summary: 'End the link', response: done }),
  open: route({
    method: 'GET',
    path: '/shared-trips/:token',
    summary: 'Follow a shipment without an account; 404 once the link is revoked or delivered',
    access: 'public',
    topics: ['tracking'],
    params: z.object({ token: z.string().regex(/^[\w-]+$/) }),
    response: sharedTrip,
  }),
};

export const joinRequest = z.object({ shipmentId: id });

type Acknowledge = (answer: { ok: boolean }) => void;

/** What a watcher sends over the socket. Rooms are forgotten when it drops: join them again. */
export interface WatcherEvents {
  join: (request: z.input<typeof joinRequest>, acknowledge: Acknowledge) => void;
  leave: (request: z.input<typeof joinRequest>) => void;
  /** Every shipment of the caller's company in one room, those that start later included. */
  joinFleet: (acknowledge: Acknowledge) => void;
  leaveFleet: () => void;
}
