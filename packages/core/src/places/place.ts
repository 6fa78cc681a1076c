import * as z from 'zod';
import { properName } from '../api';
import { point } from './point';

export const provinceCode = z.int().min(1).max(81);

export const place = point.extend({ label: properName, provinceCode, district: properName });
export type Place = z.output<typeof place>;

export const roadRoute = z.object({
  distanceKm: z.number(),
  /** Time at the wheel, without legal rests. */
  durationMin: z.number(),
  polyline: z.string(),
  /** True for the embedded router, whose line joins towns and is not a road. */
  estimated: z.boolean(),
});
export type RoadRoute = z.output<typeof roadRoute>;
