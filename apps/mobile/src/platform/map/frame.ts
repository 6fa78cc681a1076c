import type { Point } from '@freight-match/core';

export interface Inset {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** What the camera must keep in view, and how far from the map's edges. */
export interface Frame {
  southWest: Point;
  northEast: Point;
  inset: Inset;
}

const TURKIYE: Point[] = [
  { lat: 35.9, lng: 26 },
  { lat: 42.1, lng: 44.8 },
];

/** About 17 km: a lone point is shown with the towns around it. */
const MIN_SPAN_DEGREES = 0.15;

function spanOf(degrees: number[]): [number, number] {
  const low = degrees.reduce((a, b) => Math.min(a, b));
  const high = degrees.reduce((a, b) => Math.max(a, b));
  const missing = Math.max(0, MIN_SPAN_DEGREES - (high - low)) / 2;
  return [low - missing, high + missing];
}

/** With no points, the whole country. */
export function frameAround(points: Point[], inset: Inset): Frame {
  const shown = points.length > 0 ? points : TURKIYE;
  const [south, north] = spanOf(shown.map(({ lat }) => lat));
  const [west, east] = spanOf(shown.map(({ lng }) => lng));
  return { southWest: { lat: south, lng: west }, northEast: { lat: north, lng: east }, inset };
}
