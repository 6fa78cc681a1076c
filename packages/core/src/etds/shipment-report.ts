import * as z from 'zod';
import { id, idParams, properName, route, timestamp } from '../api';
import { taxOrIdNo } from '../identifiers';
import { etdsReport, queueBlock, shownCrew, shownEnd } from './report';
import { crew, ministryId, reportedLoad } from './trip';

/** What a shipment's report still needs, and neither the load nor the vehicle says. */
export const shipmentDetails = crew.partial().extend({
  receiverName: properName.optional(),
  receiverTaxOrIdNo: taxOrIdNo.optional(),
  goodsKindId: ministryId.optional(),
  goodsNote: reportedLoad.shape.goodsNote,
  perishableKindId: reportedLoad.shape.perishableKindId,
  dangerous: reportedLoad.shape.dangerous,
  /** Also make this the vehicle's usual driver. */
  rememberCrew: z.boolean().optional(),
  /** The answer to `lookalike`: its `loadId` if that is this very load, or null if it is another. */
  sameAsLoadId: id.nullish(),
});
export type ShipmentDetails = z.output<typeof shipmentDetails>;

/** Each is named after its field in `shipmentDetails`. */
export const missingDetail = z.enum([
  'driverIdNo',
  'receiverName',
  'receiverTaxOrIdNo',
  'goodsKindId',
  'perishableKindId',
  'dangerous',
]);
export type MissingDetail = z.output<typeof missingDetail>;

const draftParty = z.object({ name: z.string().nullable(), taxOrIdNo: z.string().nullable() });

export const shipmentReport = z.object({
  /** Null until there is one, and again after it is cancelled, unless it was filed by hand. */
  report: etdsReport.nullable(),
  /** A load in a typed or imported report that may be this one. Filing waits for `sameAsLoadId`. */
  lookalike: z.object({ report: etdsReport, loadId: id }).nullable(),
  /** Empty when there is a report, or when one can be filed with no typing. */
  missing: z.array(missingDetail),
  automatic: z.boolean(),
  blockedBy: queueBlock.nullable(),
  /** What is known already, for filling the whole form. ID numbers are masked. */
  draft: z.object({
    vehicleId: id,
    crew: shownCrew.nullable(),
    startsAt: timestamp,
    endsAt: timestamp,
    sender: draftParty,
    receiver: draftParty,
    origin: shownEnd,
    destination: shownEnd,
    goodsKindId: z.string().nullable(),
    goodsNote: z.string(),
    weightKg: z.number(),
  }),
});
export type ShipmentReport = z.output<typeof shipmentReport>;

const ofShipment = {
  path: '/shipments/:id/etds',
  access: 'carrier',
  params: idParams,
  response: shipmentReport,
} as const;

export const shipmentReportRoutes = {
  get: route({
    ...ofShipment,
    method: 'GET',
    summary: "A shipment's report, or what is missing for it",
    topics: ['etds', 'shipments'],
  }),
  file: route({
    ...ofShipment,
    method: 'POST',
    summary: 'Report a shipment now, supplying only what is missing. A repeat files nothing more',
    topics: ['etds'],
    body: shipmentDetails,
  }),
};
