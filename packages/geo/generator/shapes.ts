import { area } from '@turf/area';
import { bboxClip } from '@turf/bbox-clip';
import type { BBox, Polygon } from 'geojson';
import type { Rings } from './sources';

const polygon = (coordinates: Rings): Polygon => ({ type: 'Polygon', coordinates });

export const areaKm2 = (rings: Rings): number => area(polygon(rings)) / 1e6;

/** Leaves out the polygons that lie wholly outside the box. */
export const clip = (polygons: Rings[], box: BBox): Rings[] =>
  polygons
    .map((rings) => bboxClip(polygon(rings), box).geometry.coordinates as Rings)
    .filter((rings) => rings.length > 0);
