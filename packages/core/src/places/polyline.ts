import { decode, encode } from '@googlemaps/polyline-codec';
import type { Point } from './point';

const PRECISION = 5;

export const encodePolyline = (line: Point[]): string => encode(line, PRECISION);

export const decodePolyline = (polyline: string, precision = PRECISION): Point[] =>
  decode(polyline, precision).map(([lat, lng]) => ({ lat, lng }));
