// What a map shows, and its form as GeoJSON. One source a kind of thing, so that 500 markers cost
// the map one update and React nothing.
import { EARTH_RADIUS_KM, type Point } from '@freight-match/core';
import type { Feature, FeatureCollection, Position } from 'geojson';

export interface MapLine {
  id: string;
  points: Point[];
  /** `empty` is a leg driven without a load; `gap` is a stretch of a `trail` with no fixes. */
  kind: 'route' | 'empty' | 'planned' | 'trail' | 'gap';
}

export interface MapMarker {
  id: string;
  point: Point;
  kind: 'origin' | 'destination' | 'home' | 'load' | 'vehicle' | 'ageing' | 'stale';
  label?: string;
  selected?: boolean;
  /** The point that the others gather around: ringed so that none hides it, and never pressed. */
  hub?: boolean;
}

export interface MapCircle {
  id: string;
  centre: Point;
  radiusKm: number;
}

export const sceneSources = ['circles', 'lines', 'markers'] as const;
export type SceneSource = (typeof sceneSources)[number];
export type Scene = Record<SceneSource, FeatureCollection>;

const CIRCLE_CORNERS = 72;
const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

export const toPosition = ({ lat, lng }: Point): [number, number] => [lng, lat];
export const toPoint = ([lng = 0, lat = 0]: Position): Point => ({ lat, lng });

const collect = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

export function outlineOf({ centre, radiusKm }: MapCircle): Point[] {
  const north = radiusKm / KM_PER_DEGREE;
  const east = north / Math.cos((centre.lat * Math.PI) / 180);
  return Array.from({ length: CIRCLE_CORNERS + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * (corner % CIRCLE_CORNERS)) / CIRCLE_CORNERS;
    return { lat: centre.lat + north * Math.sin(angle), lng: centre.lng + east * Math.cos(angle) };
  });
}

export function circleFeatures(circles: MapCircle[]): FeatureCollection {
  return collect(
    circles.map((circle) => ({
      type: 'Feature',
      properties: { id: circle.id },
      geometry: { type: 'Polygon', coordinates: [outlineOf(circle).map(toPosition)] },
    })),
  );
}

export function lineFeatures(lines: MapLine[]): FeatureCollection {
  return collect(
    lines
      // Mapbox refuses the whole source over one line with a single point.
      .filter(({ points }) => points.length > 1)
      .map(({ points, id, kind }) => ({
        type: 'Feature',
        properties: { id, kind },
        geometry: { type: 'LineString', coordinates: points.map(toPosition) },
      })),
  );
}

export function markerFeatures(markers: MapMarker[]): FeatureCollection {
  return collect(
    markers.map(({ point, id, kind, label = '', selected = false, hub = false }) => ({
      type: 'Feature',
      properties: { id, kind, label, selected, hub },
      geometry: { type: 'Point', coordinates: toPosition(point) },
    })),
  );
}

/** Of the markers under a finger, the id of the one nearest to its middle. */
export function nearestMarkerId(touched: Feature[], touch: Point): string | undefined {
  const reach = ({ geometry }: Feature): number => {
    if (geometry.type !== 'Point') return Infinity;
    const { lat, lng } = toPoint(geometry.coordinates);
    return Math.hypot(lat - touch.lat, lng - touch.lng);
  };
  const [nearest] = touched
    .filter(({ properties }) => !properties?.hub)
    .sort((a, b) => reach(a) - reach(b));
  return nearest?.properties?.id as string | undefined;
}
