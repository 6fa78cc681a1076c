import * as z from 'zod';
import { party, role } from '../accounts';
import { countedPageOf, id, idParams, ownListQuery, route, timestamp } from '../api';
import { load } from '../loads';
import { vehicleBody, vehicleType } from '../vehicles';
import { codeKind, handoverCode } from './codes';
import { shipmentStatus } from './steps';

const codeEntry = z.object({ triesLeft: z.int(), lockedUntil: timestamp.nullable() });

export const shipment = z.object({
  id,
  loadId: id,
  offerId: id,
  cargoOwnerId: id,
  carrierId: id,
  vehicleId: id,
  status: shipmentStatus,
  /** Only the cargo side ever gets a code, and none once the shipment is cancelled. */
  loadingCode: z.string().optional(),
  deliveryCode: z.string().optional(),
  codeEntry: z.object({ loading: codeEntry, delivery: codeEntry }),
  createdAt: timestamp,
  loadedAt: timestamp.nullable(),
  startedAt: timestamp.nullable(),
  deliveredAt: timestamp.nullable(),
  deliveredWithoutCode: z.boolean(),
  cancelledAt: timestamp.nullable(),
  cancelledBy: role.nullable(),
  priceTry: z.number(),
  routePolyline: z.string(),
  routeEstimated: z.boolean(),
  distanceKm: z.number(),
  durationMin: z.number(),
  etaAt: timestamp.nullable(),
  co2SavedKg: z.number(),
  /** False when the vehicle's start or home base was unknown. */
  co2Calculated: z.boolean(),
  load,
  /** The plate is masked after a cancellation, and null once its owner has deleted their account. */
  vehicle: z.object({
    plate: z.string().nullable(),
    type: vehicleType,
    body: vehicleBody.nullable(),
    photoUrl: z.string().nullable(),
  }),
  carrier: party,
  cargoOwner: party,
});
export type Shipment = z.output<typeof shipment>;

const step = {
  method: 'POST',
  topics: ['shipments', 'vehicles', 'tracking', 'availability'],
  params: idParams,
  response: shipment,
} as const;

const codeBody = z.object({ code: handoverCode });

export const shipmentRoutes = {
  list: route({
    method: 'GET',
    path: '/shipments',
    summary: "The carrier's or the company's shipments, newest first",
    access: 'user',
    topics: ['shipments'],
    query: ownListQuery,
    response: countedPageOf(shipment),
  }),
  get: route({
    method: 'GET',
    path: '/shipments/:id',
    summary: 'A shipment, for its parties',
    access: 'user',
    topics: ['shipments'],
    params: idParams,
    response: shipment,
  }),
  enterLoadingCode: route({
    ...step,
    path: '/shipments/:id/loading-code',
    summary: 'Prove the pickup; a wrong code gives 422, and the fifth locks entry with 423',
    access: 'carrier',
    body: codeBody,
  }),
  start: route({
    ...step,
    path: '/shipments/:id/start',
    summary: 'Start the trip',
    access: 'carrier',
  }),
  enterDeliveryCode: route({
    ...step,
    path: '/shipments/:id/delivery-code',
    summary: 'Prove the delivery; a wrong code gives 422, and the fifth locks entry with 423',
    access: 'carrier',
    body: codeBody,
  }),
  confirmDelivery: route({
    ...step,
    path: '/shipments/:id/confirm-delivery',
    summary: 'Confirm the delivery without a code',
    access: 'cargo',
  }),
  renewCode: route({
    ...step,
    path: '/shipments/:id/new-code',
    summary: 'Replace a code that is not yet used, which also lifts its lock',
    access: 'cargo',
    body: z.object({ kind: codeKind }),
  }),
  cancel: route({
    ...step,
    path: '/shipments/:id/cancel',
    summary: "Cancel before loading; a carrier's cancellation reopens the load",
    access: 'user',
    topics: [...step.topics, 'loads', 'offers'],
  }),
};
