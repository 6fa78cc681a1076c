import {
  decodePolyline,
  encodePolyline,
  greatCircleKm,
  isHeavy,
  type Point,
  type RoadRoute,
  SECOND_MS,
  type VehicleType,
} from '@freight-match/core';
import * as z from 'zod';
import { reportedKm } from './reported-km';

const VALHALLA_TIMEOUT_MS = 3 * SECOND_MS;

/** By default Valhalla moves a point as far as 35 km to a road, and does not say so. */
const MAX_SNAP_METRES = 5000;
const SHAPE_PRECISION = 6;

/** Legal maxima, in tonnes and metres. */
const articulated = { weight: 40, length: 16.5, width: 2.55, height: 4 };
const rigid = { ...articulated, weight: 32, length: 12 };

const routeReply = z.object({
  trip: z.object({
    summary: z.object({ length: z.number().nonnegative(), time: z.number().nonnegative() }),
    legs: z.tuple([z.object({ shape: z.string().min(1) })]),
  }),
});

function costingOf(type: VehicleType): object {
  if (!isHeavy(type)) return { costing: 'auto' };
  const truck = type === 'lorry' || type === 'tow' ? rigid : articulated;
  return { costing: 'truck', costing_options: { truck } };
}

/** Throws when Valhalla is down, is slow or finds no road. */
export async function valhallaRoute(
  baseUrl: string,
  from: Point,
  to: Point,
  type: VehicleType,
  timeoutMs = VALHALLA_TIMEOUT_MS,
): Promise<RoadRoute> {
  const reply = await fetch(`${baseUrl.replace(/\/$/, '')}/route`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      locations: [from, to].map(({ lat, lng }) => ({
        lat,
        lon: lng,
        search_cutoff: MAX_SNAP_METRES,
      })),
      ...costingOf(type),
      units: 'kilometers',
      directions_type: 'none',
    }),
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!reply.ok) throw new Error(`Valhalla answered ${reply.status}: ${await reply.text()}`);

  const { summary, legs } = routeReply.parse(await reply.json()).trip;
  return {
    distanceKm: reportedKm(summary.length, greatCircleKm(from, to)),
    durationMin: Math.ceil(summary.time / 60),
    polyline: encodePolyline(decodePolyline(legs[0].shape, SHAPE_PRECISION)),
    estimated: false,
  };
}
