import {
  decodePolyline,
  greatCircleKm,
  type Place,
  type Point,
  townLabel,
} from '@freight-match/core';
import provinceOutlines from '../../data/provinces.json';
import { lazy } from '../lazy';
import { indexByPosition } from '../nearest';
import { turkishTerrain } from '../turkish-terrain';
import { gazetteer } from './gazetteer';

/** The outlines are coarse, so a town this close is the better witness of the province. */
const TRUSTED_TOWN_KM = 5;
const TOWNS_TRIED = 12;

const nearestTowns = lazy(() => {
  const { districts, seats, towns } = gazetteer();
  return indexByPosition([...districts, ...seats, ...towns.map(({ place }) => place)]);
});

const outlines = lazy(() =>
  provinceOutlines.map((rings) => rings.map((ring) => decodePolyline(ring))),
);

function encloses(ring: Point[], { lat, lng }: Point): boolean {
  const crossings = ring.filter((a, at) => {
    const b = ring[at + 1] ?? a;
    if (a.lat > lat === b.lat > lat) return false;
    return lng < a.lng + ((lat - a.lat) / (b.lat - a.lat)) * (b.lng - a.lng);
  });
  return crossings.length % 2 === 1;
}

const isInProvince = (point: Point, provinceCode: number): boolean =>
  outlines()[provinceCode - 1]?.some((ring) => encloses(ring, point)) ?? false;

export function placeAt(point: Point): Place | null {
  if (turkishTerrain().landAt(point) === null) return null;
  const towns = nearestTowns()(point, TOWNS_TRIED);
  const town =
    towns.find(
      (near) =>
        greatCircleKm(point, near) <= TRUSTED_TOWN_KM || isInProvince(point, near.provinceCode),
    ) ?? towns[0];
  return town ? { ...town, lat: point.lat, lng: point.lng, label: townLabel(town) } : null;
}
