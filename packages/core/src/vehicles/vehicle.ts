import * as z from 'zod';
import {
  done,
  freeText,
  id,
  idParams,
  pageOf,
  pageQuery,
  properName,
  route,
  volumeM3,
} from '../api';
import { plate } from '../identifiers';
import { point } from '../places/point';
import { hold } from './holds';
import { vehicleBody, vehicleType } from './kinds';

export const MAX_CAPACITY_KG = 100_000;

/** The address that uploading a photo gave. */
export const photoUrl = freeText(300).min(1);

const homeBase = point.extend({ label: properName.optional() });

export const newVehicle = z.object({
  plate,
  type: vehicleType,
  capacityKg: z.number().positive().max(MAX_CAPACITY_KG),
  body: vehicleBody.nullish(),
  volumeM3: volumeM3.nullish(),
  homeBase: homeBase.nullish(),
  photoUrl: photoUrl.nullish(),
});
export type NewVehicle = z.output<typeof newVehicle>;

/** A vehicle as its owner sees it. It can be handed to `misfits` as it is. */
export const vehicle = z.object({
  id,
  ownerId: id,
  plate: z.string(),
  type: vehicleType,
  capacityKg: z.number(),
  body: vehicleBody.nullable(),
  volumeM3: z.number().nullable(),
  homeBase: homeBase.nullable(),
  photoUrl: z.string().nullable(),
  active: z.boolean(),
  holds: z.array(hold),
});
export type Vehicle = z.output<typeof vehicle>;

export const vehicleRoutes = {
  list: route({
    method: 'GET',
    path: '/vehicles',
    summary: "The caller's vehicles, newest first",
    access: 'carrier',
    topics: ['vehicles'],
    query: pageQuery,
    response: pageOf(vehicle),
  }),
  get: route({
    method: 'GET',
    path: '/vehicles/:id',
    summary: "One of the caller's vehicles",
    access: 'carrier',
    topics: ['vehicles'],
    params: idParams,
    response: vehicle,
  }),
  add: route({
    method: 'POST',
    path: '/vehicles',
    summary: 'Add a vehicle',
    access: 'carrier',
    topics: ['vehicles'],
    body: newVehicle,
    response: vehicle,
    creates: true,
  }),
  edit: route({
    method: 'PUT',
    path: '/vehicles/:id',
    summary:
      "Replace a vehicle's details; a booked one cannot shrink or change plate, type or body",
    access: 'carrier',
    topics: ['vehicles', 'offers', 'availability'],
    params: idParams,
    body: newVehicle,
    response: vehicle,
  }),
  remove: route({
    method: 'DELETE',
    path: '/vehicles/:id',
    summary: 'Delete a vehicle that is not booked',
    access: 'carrier',
    topics: ['vehicles', 'offers', 'availability'],
    params: idParams,
    response: done,
  }),
};
