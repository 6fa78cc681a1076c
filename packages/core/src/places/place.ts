import * as z from 'zod';
import { properName } from '../api';
import { point } from './point';

export const provinceCode = z.int().min(1).max(81);

export const place = point.extend({ label: properName, provinceCode, district: properName });
export type Place = z.output<typeof place>;

export const placeKinds = [
  'province',
  'district',
  'port',
  'border_gate',
  'industrial_zone',
  'town',
  'neighbourhood',
] as const;
export type PlaceKind = (typeof placeKinds)[number];

export const foundPlace = place.extend({
  kind: z.enum(placeKinds),
  /** The point may be some km off, or only that of the district: the user should move the pin. */
  approximate: z.boolean(),
});
export type FoundPlace = z.output<typeof foundPlace>;

export const roadRoute = z.object({
  distanceKm: z.number(),
  /** Time at the wheel, without legal rests. */
  durationMin: z.number(),
  polyline: z.string(),
  /** True for the embedded router, whose line joins towns and is not a road. */
  estimated: z.boolean(),
});
export type RoadRoute = z.output<typeof roadRoute>;
