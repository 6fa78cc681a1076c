import * as z from 'zod';
import { freeText, id, priceTry, instant, properName, timestamp, volumeM3, weightKg } from '../api';
import { phone, taxOrIdNo } from '../identifiers';
import { place, type Point } from '../places';
import { says, type Text } from '../text';
import { DAY_MS, epochMs, type Moment } from '../time';
import { loadType, photoUrl, vehicleBody, vehicleType } from '../vehicles';

export const MAX_LOAD_PHOTOS = 5;
export const MAX_DAYS_AHEAD = 365;

export const loadStatus = z.enum(['open', 'assigned', 'cancelled', 'expired']);
export type LoadStatus = z.output<typeof loadStatus>;

/** A Place as `/places` gives it. Without a district, the server takes the nearest one. */
const newStop = place.partial({ district: true }).extend({ address: freeText(300).nullish() });
export type NewStop = z.output<typeof newStop>;

export const newRecipient = z.object({
  name: properName,
  phone: phone.nullish(),
  taxOrIdNo: taxOrIdNo.nullish(),
});

/** The fields of a load without the rules between them, for forms that go step by step. */
export const loadFields = z.object({
  origin: newStop,
  destination: newStop,
  pickupFrom: instant,
  pickupTo: instant,
  loadType,
  weightKg,
  volumeM3: volumeM3.nullish(),
  description: freeText().min(1),
  vehicleType,
  /** Any one of these will do. Empty means any body. */
  bodies: z.array(vehicleBody).max(vehicleBody.options.length).default([]),
  photoUrls: z.array(photoUrl).max(MAX_LOAD_PHOTOS).default([]),
  targetPriceTry: priceTry.nullish(),
  recipient: newRecipient.nullish(),
  goodsKindId: z
    .string()
    .regex(/^\d{1,19}$/)
    .nullish(),
});

export const stopsDiffer = z.refine<{ origin: Point; destination: Point }>(
  ({ origin, destination }) => origin.lat !== destination.lat || origin.lng !== destination.lng,
  says(
    {
      tr: 'Teslim yeri yükleme yerinden farklı olmalı. Aynı ilçedeyse haritadan seçin.',
      en: 'The destination must differ from the origin. Within one town, pick it on the map.',
    },
    'destination',
  ),
);

export const windowInOrder = z.refine<{ pickupFrom: string; pickupTo: string }>(
  ({ pickupFrom, pickupTo }) => epochMs(pickupTo) > epochMs(pickupFrom),
  says(
    { tr: 'Bitiş, başlangıçtan sonra olmalı.', en: 'The end must be later than the start.' },
    'pickupTo',
  ),
);

export const newLoad = loadFields.check(stopsDiffer, windowInOrder);
export type NewLoad = z.output<typeof newLoad>;

/** What is wrong with the end of a pickup window at this moment, if anything. */
export function pickupEndFault(pickupTo: Moment, now: Moment): Text | undefined {
  const ahead = epochMs(pickupTo) - epochMs(now);
  if (ahead <= 0)
    return {
      tr: 'Bu saat geçti. İleri bir saat seçin.',
      en: 'That time has passed. Pick a later one.',
    };
  if (ahead > MAX_DAYS_AHEAD * DAY_MS)
    return {
      tr: `Yükleme en geç ${MAX_DAYS_AHEAD} gün içinde olmalı.`,
      en: `The pickup must be within ${MAX_DAYS_AHEAD} days.`,
    };
  return undefined;
}

/** Strangers get the point rounded to about 1 km, the district as the label, and no address. */
export const stop = z.object({
  lat: z.number(),
  lng: z.number(),
  label: z.string(),
  provinceCode: z.int(),
  district: z.string(),
  address: z.string().nullable(),
});
export type Stop = z.output<typeof stop>;

/** It can be handed to `misfits` as it is. */
export const load = z.object({
  id,
  ownerId: id,
  owner: z.object({ name: z.string(), companyName: z.string().nullable() }),
  status: loadStatus,
  origin: stop,
  destination: stop,
  pickupFrom: timestamp,
  pickupTo: timestamp,
  loadType,
  weightKg: z.number(),
  volumeM3: z.number().nullable(),
  description: z.string(),
  vehicleType,
  bodies: z.array(vehicleBody),
  photoUrls: z.array(z.string()),
  targetPriceTry: z.number().nullable(),
  /** Null for strangers. Only the cargo side gets the ID number. */
  recipient: z
    .object({ name: z.string(), phone: z.string().nullable(), taxOrIdNo: z.string().nullable() })
    .nullable(),
  goodsKindId: z.string().nullable(),
  routeKm: z.number(),
  durationMin: z.number(),
  createdAt: timestamp,
});
export type Load = z.output<typeof load>;
