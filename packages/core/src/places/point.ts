import * as z from 'zod';
import { refuse } from '../text';

export const EARTH_RADIUS_KM = 6371.0088;

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const point = z.object({ lat: latitude, lng: longitude });
export type Point = z.output<typeof point>;

/** A point in a query string: `40.8,29.43`. */
export const queryPoint = z
  .string()
  .max(60)
  .transform((text, context) => {
    const [, lat, lng] = /^(-?\d+(?:\.\d+)?), ?(-?\d+(?:\.\d+)?)$/.exec(text) ?? [];
    return (
      point.safeParse({ lat: Number(lat), lng: Number(lng) }).data ??
      refuse(context, { tr: '“enlem,boylam” olarak yazın.', en: 'Write it as “lat,lng”.' })
    );
  });

export const pointText = ({ lat, lng }: Point): string => `${lat.toFixed(6)},${lng.toFixed(6)}`;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function greatCircleKm(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The point that strangers get, on a grid of about 1 km. */
export function roundPoint({ lat, lng }: Point): Point {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}

/** x, y and z in km. Straight lines between such points sort as great-circle distances do. */
export function inSpace({ lat, lng }: Point): [number, number, number] {
  const ring = EARTH_RADIUS_KM * Math.cos(radians(lat));
  return [
    ring * Math.cos(radians(lng)),
    ring * Math.sin(radians(lng)),
    EARTH_RADIUS_KM * Math.sin(radians(lat)),
  ];
}

/** The straight line through the earth that spans a great-circle distance. */
export const chordKm = (arcKm: number): number =>
  2 * EARTH_RADIUS_KM * Math.sin(arcKm / (2 * EARTH_RADIUS_KM));
