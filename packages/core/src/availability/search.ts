import * as z from 'zod';
import {
  day,
  idParams,
  pageOf,
  pageQuery,
  queryList,
  queryNumber,
  route,
  volumeM3,
  weightKg,
} from '../api';
import { MAX_RADIUS_KM } from '../loads';
import { latitude, longitude, provinceCode, queryPoint } from '../places';
import { loadType, vehicleBody, vehicleType } from '../vehicles';
import { shortfall } from './near-miss';
import { availability, loadChoice } from './post';

/** Counting the vehicles that fit a load stops here. */
export const MAX_FIT_COUNT = 50;

export const vehicleOrder = z.enum(['nearest', 'capacity', 'newest']);
export type VehicleOrder = z.output<typeof vehicleOrder>;

export const maxDistanceKm = z.number().positive().max(MAX_RADIUS_KM);

const resultsQuery = pageQuery.extend({ order: vehicleOrder.default('nearest') });
export type ResultsQuery = z.output<typeof resultsQuery>;

export const vehicleSearch = resultsQuery.extend({
  lat: queryNumber(latitude),
  lng: queryNumber(longitude),
  date: day,
  loadType: loadChoice.default('both'),
  weightKg: queryNumber(weightKg).optional(),
  volumeM3: queryNumber(volumeM3).optional(),
  vehicleType: vehicleType.optional(),
  /** Any one of these will do. */
  bodies: queryList(vehicleBody).optional(),
  to: queryPoint.optional(),
  /** The province of `to`, where the client knows it better than the map does. */
  toProvinceCode: queryNumber(provinceCode).optional(),
  maxDistanceKm: queryNumber(maxDistanceKm).optional(),
});
export type VehicleSearch = z.output<typeof vehicleSearch>;

/** A post as strangers see it: the area is rounded, and the free room is what is really left. */
export const foundVehicle = availability
  .omit({ status: true, repostedAt: true, statedAt: true })
  .extend({
    distanceKm: z.number(),
    canTake: z.array(loadType),
    /** The post's days on which bookings fill the vehicle, for all or part of the day. */
    fullDays: z.array(z.string()).optional(),
    vehicle: z.object({
      type: vehicleType,
      body: vehicleBody.nullable(),
      capacityKg: z.number(),
      /** Masked. */
      plate: z.string(),
    }),
    carrier: z.object({
      name: z.string(),
      companyName: z.string().nullable(),
      completedTrips: z.int(),
    }),
  });
export type FoundVehicle = z.output<typeof foundVehicle>;

export const nearVehicle = foundVehicle.extend({ shortfall });
export type NearVehicle = z.output<typeof nearVehicle>;

/** `nearMisses` is filled only on a first page on which little fits. */
export const vehicleResults = pageOf(foundVehicle).extend({ nearMisses: z.array(nearVehicle) });
export type VehicleResults = z.output<typeof vehicleResults>;

/** `more` means that over `count` vehicles fit. */
export const fitCount = z.object({ count: z.int(), more: z.boolean() });
export type FitCount = z.output<typeof fitCount>;

const finding = { method: 'GET', access: 'cargo', topics: ['availability'] } as const;

export const vehicleSearchRoutes = {
  byDay: route({
    ...finding,
    path: '/availability',
    summary: 'Vehicles that can pick up at a point on a day, with the capacity really left',
    query: vehicleSearch,
    response: vehicleResults,
  }),
  forLoad: route({
    ...finding,
    path: '/loads/:id/vehicles',
    summary: "Vehicles that fit one of the company's open loads",
    params: idParams,
    query: resultsQuery,
    response: vehicleResults,
  }),
  countForLoad: route({
    ...finding,
    path: '/loads/:id/vehicles/count',
    summary: `How many vehicles fit an open load, counted up to ${MAX_FIT_COUNT}`,
    params: idParams,
    response: fitCount,
  }),
};
