import codec from '@mapbox/polyline';
import type { Point } from './point';

const PRECISION = 5;

export const encodePolyline = (line: Point[]): string =>
  codec.encode(
    line.map(({ lat, lng }) => [lat, lng]),
    PRECISION,
  );

export const decodePolyline = (polyline: string, precision = PRECISION): Point[] =>
  codec.decode(polyline, precision).map(([lat, lng]) => ({ lat, lng }));
