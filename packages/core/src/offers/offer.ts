import { findPhoneNumbersInText } from 'libphonenumber-js/min';
import * as z from 'zod';
import {
  countedPageOf,
  freeText,
  id,
  idParams,
  ownListQuery,
  pageOf,
  pageQuery,
  priceTry,
  route,
  timestamp,
} from '../api';
import { load } from '../loads';
import { point } from '../places';
import { shipment } from '../shipments';
import { says } from '../text';
import { vehicleBody, vehicleType } from '../vehicles';

export const offerStatus = z.enum(['pending', 'accepted', 'rejected', 'withdrawn']);
export type OfferStatus = z.output<typeof offerStatus>;

const holdsContact = (text: string): boolean =>
  /\w@[\w-]+\.\w/.test(text) || findPhoneNumbersInText(text, 'TR').length > 0;

export const offerNote = freeText().refine(
  (text) => !holdsContact(text),
  says({
    tr: 'Nota telefon ya da e-posta yazmayın. Teklif kabul edilince numaranız paylaşılır.',
    en: 'Leave phone numbers and emails out. Your number is shared once the offer is accepted.',
  }),
);

export const newOffer = z.object({
  vehicleId: id,
  priceTry,
  note: offerNote.nullish(),
  /** Where the vehicle starts. It serves the CO₂ estimate and is shown to nobody. */
  from: point.nullish(),
});
export type NewOffer = z.output<typeof newOffer>;

export const offer = z.object({
  id,
  loadId: id,
  carrierId: id,
  vehicleId: id,
  priceTry: z.number(),
  note: z.string().nullable(),
  status: offerStatus,
  createdAt: timestamp,
  carrier: z.object({
    name: z.string(),
    companyName: z.string().nullable(),
    completedTrips: z.int(),
  }),
  vehicle: z.object({ type: vehicleType, body: vehicleBody.nullable(), maskedPlate: z.string() }),
  shipmentId: id.nullable(),
});
export type Offer = z.output<typeof offer>;

export const ownOffer = offer.extend({ load });
export type OwnOffer = z.output<typeof ownOffer>;

export const offerRoutes = {
  make: route({
    method: 'POST',
    path: '/loads/:id/offers',
    summary: 'Offer to carry a load with a vehicle that fits it',
    access: 'carrier',
    topics: ['offers', 'invites'],
    params: idParams,
    body: newOffer,
    response: offer,
    creates: true,
  }),
  ofLoad: route({
    method: 'GET',
    path: '/loads/:id/offers',
    summary: "A load's offers, cheapest first; a carrier gets only their own",
    access: 'user',
    topics: ['offers'],
    params: idParams,
    query: pageQuery,
    response: pageOf(offer),
  }),
  own: route({
    method: 'GET',
    path: '/me/offers',
    summary: "The caller's offers, newest first; current is pending, past is rejected or withdrawn",
    access: 'carrier',
    topics: ['offers'],
    query: ownListQuery,
    response: countedPageOf(ownOffer),
  }),
  withdraw: route({
    method: 'POST',
    path: '/offers/:id/withdraw',
    summary: 'Withdraw a pending offer',
    access: 'carrier',
    topics: ['offers'],
    params: idParams,
    response: offer,
  }),
  accept: route({
    method: 'POST',
    path: '/offers/:id/accept',
    summary: 'Accept an offer, reject the others and create the shipment',
    access: 'cargo',
    topics: ['loads', 'offers', 'shipments', 'availability', 'invites'],
    params: idParams,
    response: shipment,
    creates: true,
  }),
};
