import * as z from 'zod';
import { day, id, idParams, pageOf, pageQuery, route, timestamp, volumeM3 } from '../api';
import { MAX_DAYS_AHEAD } from '../loads';
import { point, provinceCode, provinceNames } from '../places';
import { formatKg, formatM3, type Text } from '../text';
import { addDays } from '../time';
import { MAX_CAPACITY_KG, type FitVehicle } from '../vehicles';

export const MIN_AREA_KM = 10;
export const MAX_AREA_KM = 300;
export const DEFAULT_AREA_KM = 100;
export const MAX_POST_DAYS = 14;
export const MAX_FLEET_POSTS = 100;

export const loadChoice = z.enum(['full', 'partial', 'both']);
export type LoadChoice = z.output<typeof loadChoice>;

/** `moved` means that the vehicle delivered outside the post's circle. */
export const postStatus = z.enum(['open', 'withdrawn', 'expired', 'moved']);
export type PostStatus = z.output<typeof postStatus>;

/** Where, when and for what: the part of a post that a whole fleet can share. */
export const postTerms = z.object({
  areaCenter: point,
  radiusKm: z.number().min(MIN_AREA_KM).max(MAX_AREA_KM),
  date: day,
  /** The last day. Without it the post is for one day. */
  dateTo: day.nullish(),
  loadType: loadChoice.default('both'),
  /** Empty means anywhere. */
  destinationProvinceCodes: z.array(provinceCode).max(provinceNames.length).default([]),
});
export type PostTerms = z.output<typeof postTerms>;

const freeRoom = z.object({
  freeCapacityKg: z.number().positive().max(MAX_CAPACITY_KG),
  freeVolumeM3: volumeM3.nullish(),
});
export type FreeRoom = z.output<typeof freeRoom>;

const postedVehicle = freeRoom.extend({ vehicleId: id });
export type PostedVehicle = z.output<typeof postedVehicle>;

export const postChange = postTerms.extend(freeRoom.shape);
export type PostChange = z.output<typeof postChange>;

export interface PostFault {
  field: keyof PostChange;
  text: Text;
}

export const pastDayText: Text = {
  tr: 'Bu tarih geçti. Bugünü ya da ileri bir günü seçin.',
  en: 'That date has passed. Pick today or a later day.',
};

export function datesFault(
  { date, dateTo }: Pick<PostTerms, 'date' | 'dateTo'>,
  today: string,
): PostFault | undefined {
  if (date < today) return { field: 'date', text: pastDayText };
  if (date > addDays(today, MAX_DAYS_AHEAD))
    return {
      field: 'date',
      text: {
        tr: `Tarih en geç ${MAX_DAYS_AHEAD} gün sonrası olabilir.`,
        en: `The date must be within ${MAX_DAYS_AHEAD} days.`,
      },
    };
  if (dateTo && (dateTo < date || dateTo >= addDays(date, MAX_POST_DAYS)))
    return {
      field: 'dateTo',
      text: {
        tr: `Son gün ilk günden önce olamaz; ilan en çok ${MAX_POST_DAYS} gün sürer.`,
        en: `The last day cannot be before the first, and a post lasts at most ${MAX_POST_DAYS} days.`,
      },
    };
  return undefined;
}

const atMost = (amount: string): Text => ({
  tr: `Boş yer, aracın kapasitesinden (${amount}) fazla olamaz.`,
  en: `The free room cannot be more than the vehicle's capacity (${amount}).`,
});

export function roomFault(
  { freeCapacityKg, freeVolumeM3 }: FreeRoom,
  { capacityKg, volumeM3: capacityM3 }: Pick<FitVehicle, 'capacityKg' | 'volumeM3'>,
): PostFault | undefined {
  if (freeCapacityKg > capacityKg)
    return { field: 'freeCapacityKg', text: atMost(formatKg(capacityKg)) };
  if (freeVolumeM3 && capacityM3 !== null && freeVolumeM3 > capacityM3)
    return { field: 'freeVolumeM3', text: atMost(formatM3(capacityM3)) };
  return undefined;
}

/** A post as its carrier sees it, with the free room that they stated. */
export const availability = z.object({
  id,
  vehicleId: id,
  ownerId: id,
  status: postStatus,
  areaCenter: z.object({ lat: z.number(), lng: z.number() }),
  provinceCode: z.int(),
  district: z.string(),
  radiusKm: z.number(),
  date: z.string(),
  dateTo: z.string(),
  loadType: loadChoice,
  freeCapacityKg: z.number(),
  freeVolumeM3: z.number().nullable(),
  destinationProvinceCodes: z.array(z.int()),
  postedAt: timestamp,
  /** When an edit last moved it to another place, or to wholly other days. */
  repostedAt: timestamp.nullable(),
  /** When the free room was last stated. Bookings from then on are taken off it. */
  statedAt: timestamp,
});
export type Availability = z.output<typeof availability>;

const ownPosts = { access: 'carrier', topics: ['availability'] } as const;

export const availabilityRoutes = {
  post: route({
    ...ownPosts,
    method: 'POST',
    path: '/availability',
    summary: 'Post a vehicle as available; a vehicle has one post for any day',
    body: postTerms.extend(postedVehicle.shape),
    response: availability,
    creates: true,
  }),
  postFleet: route({
    ...ownPosts,
    method: 'POST',
    path: '/availability/fleet',
    summary: 'Post many vehicles on the same terms: all of them, or none',
    body: postTerms.extend({ vehicles: z.array(postedVehicle).min(1).max(MAX_FLEET_POSTS) }),
    response: pageOf(availability),
    creates: true,
  }),
  ofVehicle: route({
    ...ownPosts,
    method: 'GET',
    path: '/vehicles/:id/availability',
    summary: "A vehicle's posts, newest first",
    params: idParams,
    query: pageQuery,
    response: pageOf(availability),
  }),
  get: route({
    ...ownPosts,
    method: 'GET',
    path: '/availability/:id',
    summary: "One of the caller's posts",
    params: idParams,
    response: availability,
  }),
  edit: route({
    ...ownPosts,
    method: 'PUT',
    path: '/availability/:id',
    summary: 'Replace the terms and free room of an open post',
    params: idParams,
    body: postChange,
    response: availability,
  }),
  withdraw: route({
    ...ownPosts,
    method: 'POST',
    path: '/availability/:id/withdraw',
    summary: 'Withdraw an open post',
    params: idParams,
    response: availability,
  }),
};
