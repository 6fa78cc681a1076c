// A load while it is being typed: its fields by step, and the way to and from the contract's shape.
import {
  addDays,
  dayOf,
  epochMs,
  formatNumber,
  HOUR_MS,
  istanbulTime,
  loadFields,
  newRecipient,
  optionalTyped,
  phone,
  pickupEndFault,
  place,
  priceTry,
  stopsDiffer,
  taxOrIdNo,
  typedKg,
  typedM3,
  typedTry,
  volumeM3,
  weightKg,
  windowInOrder,
  type Load,
  type NewLoad,
  type Place,
} from '@freight-match/core';
import type { DefaultValues } from 'react-hook-form';
import * as z from 'zod';

const { address } = loadFields.shape.origin.shape;

// The name is asked for only once a phone or a number has been given.
const recipient = z
  .object({ name: z.string(), phone: z.string(), taxOrIdNo: z.string() })
  .transform((typed) => (Object.values(typed).some((text) => text.trim()) ? typed : null))
  .pipe(
    newRecipient
      .extend({ phone: optionalTyped(phone), taxOrIdNo: optionalTyped(taxOrIdNo) })
      .nullable(),
  );

const stillToCome = z.superRefine<string>((pickupTo, context) => {
  const text = pickupEndFault(pickupTo, Date.now());
  if (text) context.addIssue({ code: 'custom', params: { text } });
});

/** One schema a step, so that a step's rules hold while later steps are still empty. */
export const stepSchemas = {
  cargo: loadFields.pick({ loadType: true, description: true, goodsKindId: true, photoUrls: true }),
  stops: z
    .object({
      origin: place,
      destination: place,
      originAddress: address,
      destinationAddress: address,
      recipient,
    })
    .check(stopsDiffer),
  size: z
    .object({
      weightKg: typedKg.pipe(weightKg),
      volumeM3: optionalTyped(typedM3.pipe(volumeM3)),
      pickupFrom: loadFields.shape.pickupFrom,
      pickupTo: loadFields.shape.pickupTo.check(stillToCome),
    })
    .check(windowInOrder),
  vehicle: loadFields.pick({ vehicleType: true, bodies: true }),
  review: z.object({ targetPriceTry: optionalTyped(typedTry.pipe(priceTry)) }),
};
export type Step = keyof typeof stepSchemas;
export const steps = Object.keys(stepSchemas) as Step[];

export const draftSchema = stepSchemas.cargo
  .and(stepSchemas.stops)
  .and(stepSchemas.size)
  .and(stepSchemas.vehicle)
  .and(stepSchemas.review)
  .transform(({ originAddress, destinationAddress, ...load }): NewLoad => ({
    ...load,
    origin: { ...load.origin, address: originAddress || null },
    destination: { ...load.destination, address: destinationAddress || null },
  }));
export type Draft = z.input<typeof draftSchema>;

export const fieldsOf = (step: Step): (keyof Draft)[] =>
  Object.keys(stepSchemas[step].shape) as (keyof Draft)[];

export const firstUnfinishedStep = (draft: DefaultValues<Draft>): Step =>
  steps.find((step) => !stepSchemas[step].safeParse(draft).success) ?? 'review';

type PickupWindow = Pick<Draft, 'pickupFrom' | 'pickupTo'>;

/** A day's working hours. Late on the day itself, the rest of that day. */
export function windowOn(day: string, now: number): PickupWindow {
  const closing = istanbulTime(day, '18:00');
  const end = epochMs(closing) - now > HOUR_MS ? closing : istanbulTime(day, '23:59');
  return { pickupFrom: istanbulTime(day, '08:00').toISOString(), pickupTo: end.toISOString() };
}

/** What a vehicle search already knows of the load. */
export interface LoadPrefill extends Partial<
  Pick<Load, 'loadType' | 'weightKg' | 'volumeM3' | 'vehicleType' | 'bodies'>
> {
  origin?: Place;
  destination?: Place;
  date?: string;
}

const asTyped = (amount: number | null | undefined): string => (amount ? formatNumber(amount) : '');

export function newDraft(known: LoadPrefill, now: number): DefaultValues<Draft> {
  return {
    loadType: known.loadType ?? 'full',
    description: '',
    goodsKindId: null,
    photoUrls: [],
    origin: known.origin,
    destination: known.destination,
    originAddress: '',
    destinationAddress: '',
    recipient: { name: '', phone: '', taxOrIdNo: '' },
    weightKg: asTyped(known.weightKg),
    volumeM3: asTyped(known.volumeM3),
    ...windowOn(known.date ?? addDays(dayOf(now), 1), now),
    vehicleType: known.vehicleType,
    bodies: known.bodies ?? [],
    targetPriceTry: '',
  };
}

/** A load to post again. A window that has passed is left empty, so that the wizard asks for it. */
export function draftOf(load: Load, now: number): DefaultValues<Draft> {
  const isPast = epochMs(load.pickupTo) <= now;
  return {
    ...newDraft(load, now),
    description: load.description,
    goodsKindId: load.goodsKindId,
    photoUrls: load.photoUrls,
    originAddress: load.origin.address ?? '',
    destinationAddress: load.destination.address ?? '',
    recipient: {
      name: load.recipient?.name ?? '',
      phone: load.recipient?.phone ?? '',
      taxOrIdNo: load.recipient?.taxOrIdNo ?? '',
    },
    pickupFrom: isPast ? '' : load.pickupFrom,
    pickupTo: isPast ? '' : load.pickupTo,
    targetPriceTry: asTyped(load.targetPriceTry),
  };
}
