import { simplify } from '@turf/simplify';
import type { BBox, GeometryCollection, MultiPolygon, Position } from 'geojson';
import { mesh } from 'topojson-client';
import { topology } from 'topojson-server';
import type { GeometryObject } from 'topojson-specification';
import type { BaseMap, BaseMapLayer, Point } from '@freight-match/core';
import { itemAt, type RoadsFile } from '../src/files';
import { centreOf } from '../src/roads/grid';
import type { Places } from './places';
import { areaKm2, clip } from './shapes';
import type { Rings } from './sources';

type Feature = BaseMap['features'][number];
type ShapeLayer = Exclude<BaseMapLayer, 'labels'>;

const SURROUNDINGS: BBox = [17, 28, 54, 49];
const BORDER_GRID = 10_000;

/** The tolerance is in degrees. */
const detail = {
  neighbours: { tolerance: 0.02, minKm2: 40 },
  land: { tolerance: 0.002, minKm2: 1 },
  water: { tolerance: 0.004, minKm2: 8 },
};

// prettier-ignore
const largeCities = [
  'İstanbul', 'Ankara', 'İzmir', 'Bursa', 'Antalya', 'Adana', 'Konya', 'Gaziantep', 'Kayseri',
  'Diyarbakır', 'Samsun', 'Trabzon', 'Erzurum', 'Van',
];

const rounded = ([lng = 0, lat = 0]: Position): [number, number] => [
  Number(lng.toFixed(3)),
  Number(lat.toFixed(3)),
];

const positionOf = ({ lat, lng }: Point): Position => [lng, lat];

function areas(layer: keyof typeof detail, polygons: Rings[]): Feature {
  const { tolerance, minKm2 } = detail[layer];
  const outlines = polygons.map((rings) => rings.slice(0, 1));
  const shape: MultiPolygon = {
    type: 'MultiPolygon',
    coordinates: outlines.filter((rings) => areaKm2(rings) >= minKm2),
  };
  const coordinates = simplify(shape, { tolerance, highQuality: true }).coordinates.map((rings) =>
    rings.map((ring) => ring.map(rounded)),
  );
  return { type: 'Feature', properties: { layer }, geometry: { ...shape, coordinates } };
}

const lines = (layer: ShapeLayer, positions: Position[][]): Feature => ({
  type: 'Feature',
  properties: { layer },
  geometry: { type: 'MultiLineString', coordinates: positions.map((line) => line.map(rounded)) },
});

const label = (place: Point & { name: string }, rank: number): Feature => ({
  type: 'Feature',
  properties: { layer: 'labels', name: place.name, rank },
  geometry: { type: 'Point', coordinates: rounded(positionOf(place)) },
});

function innerBorders(provinces: Rings[][]): Position[][] {
  const geometries = provinces.map((coordinates): MultiPolygon => {
    return { type: 'MultiPolygon', coordinates };
  });
  const all: GeometryCollection = { type: 'GeometryCollection', geometries };
  // Snapping to a grid joins the borders whose two sides differ in their last digits.
  const joined = topology({ all }, BORDER_GRID);
  return mesh(joined, joined.objects.all as GeometryObject, (a, b) => a !== b).coordinates;
}

const trunkLines = ({ junctions, roads }: RoadsFile): Position[][] =>
  roads
    .filter(([, , kind]) => kind !== 'minor')
    .map(([from, to, , , ...bends]) => [itemAt(junctions, from), ...bends, itemAt(junctions, to)])
    .map((cells) => cells.map(centreOf).map(positionOf));

interface Ingredients {
  land: Rings[];
  otherCountries: Rings[];
  provinces: Rings[][];
  roads: RoadsFile;
  places: Places;
}

export function drawBaseMap(from: Ingredients): BaseMap {
  const { seats, districts } = from.places;
  const lakes = from.land.flatMap((rings) => rings.slice(1).map((hole) => [hole.toReversed()]));
  return {
    type: 'FeatureCollection',
    features: [
      areas('neighbours', clip(from.otherCountries, SURROUNDINGS)),
      areas('land', from.land),
      areas('water', lakes),
      lines('provinces', innerBorders(from.provinces)),
      lines('roads', trunkLines(from.roads)),
      ...seats.map((seat) => label(seat, largeCities.includes(seat.name) ? 1 : 2)),
      ...districts
        .filter(({ name, townName }) => name === townName)
        .map((district) => label(district, 3)),
    ],
  };
}
