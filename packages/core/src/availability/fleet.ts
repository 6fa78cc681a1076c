import * as z from 'zod';
import { route } from '../api';
import { availability } from './post';

/** For this long after a delivery, a vehicle is taken to be still at the drop. */
export const RETURN_LOAD_DAYS = 3;

const postedDays = availability.pick({ vehicleId: true, date: true, dateTo: true });
export type PostedDays = z.output<typeof postedDays>;

const lastDrop = availability.pick({
  vehicleId: true,
  areaCenter: true,
  provinceCode: true,
  district: true,
});
export type LastDrop = z.output<typeof lastDrop>;

export const fleetOutlook = z.object({
  posted: z.array(postedDays),
  /** Of the vehicles that have lately delivered, and have not been posted since. */
  lastDrops: z.array(lastDrop),
});
export type FleetOutlook = z.output<typeof fleetOutlook>;

export const fleetRoutes = {
  outlook: route({
    method: 'GET',
    path: '/availability/fleet',
    summary: "The days that the caller's vehicles are posted for, and where they last unloaded",
    access: 'carrier',
    topics: ['availability'],
    response: fleetOutlook,
  }),
};
