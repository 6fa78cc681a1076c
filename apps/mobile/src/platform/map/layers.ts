// How a scene is painted, in the style language that Mapbox and MapLibre share.
import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';
import { colors, mapColors } from '../../theme';
import type { MapLine, MapMarker, SceneSource } from './scene';

export type SceneLayer = LayerSpecification & { source: SceneSource };

/** The layers that can be pressed. */
export const MARKER_LAYERS = ['pin', 'vehicle'];

export const markerColors: Record<MapMarker['kind'], string> = {
  origin: mapColors.origin,
  destination: mapColors.destination,
  home: colors.ink,
  load: colors.action,
  vehicle: mapColors.vehicle,
  ageing: colors.warning,
  stale: mapColors.stale,
};

const kindIn = (...kinds: (MapLine | MapMarker)['kind'][]): ExpressionSpecification => [
  'match',
  ['get', 'kind'],
  kinds,
  true,
  false,
];

const isPin = kindIn('origin', 'destination', 'home');
const isSelected: ExpressionSpecification = ['==', ['get', 'selected'], true];
const importance: ExpressionSpecification = ['case', isSelected, 2, isPin, 0, 1];

const { stale, origin, ...otherColors } = markerColors;
const markerColor: ExpressionSpecification = [
  'match',
  ['get', 'kind'],
  'origin',
  origin,
  ...Object.entries(otherColors).flat(),
  stale,
];

type LinePaint = NonNullable<LineLayerSpecification['paint']>;

const DASHED: LinePaint = { 'line-dasharray': [1.6, 1.4] };

function line(
  kind: MapLine['kind'],
  color: string,
  width: number,
  paint: LinePaint = {},
): SceneLayer {
  return {
    id: `line-${kind}`,
    type: 'line',
    source: 'lines',
    filter: kindIn(kind),
    layout: { 'line-join': 'round', 'line-cap': paint['line-dasharray'] ? 'butt' : 'round' },
    paint: { 'line-color': color, 'line-width': width, ...paint },
  };
}

function discs(id: string, filter: ExpressionSpecification): SceneLayer {
  const radius = (plain: number): ExpressionSpecification => [
    'case',
    ['any', isPin, isSelected],
    9,
    plain,
  ];
  return {
    id,
    type: 'circle',
    source: 'markers',
    filter,
    layout: { 'circle-sort-key': importance },
    paint: {
      // Smaller from afar, where a fleet would otherwise be one blot.
      'circle-radius': ['interpolate', ['linear'], ['zoom'], 3, radius(4), 6, radius(7.5)],
      'circle-color': markerColor,
      'circle-stroke-color': mapColors.halo,
      'circle-stroke-width': 2,
    },
  };
}

/** Bottom to top. The font is the engine's: Mapbox serves its own, and a browser has the app's. */
export function sceneLayers(font: string): SceneLayer[] {
  return [
    {
      id: 'circle',
      type: 'fill',
      source: 'circles',
      paint: { 'fill-color': mapColors.area },
    },
    {
      id: 'circle-edge',
      type: 'line',
      source: 'circles',
      paint: { 'line-color': colors.info, 'line-width': 1.5, 'line-opacity': 0.6 },
    },
    {
      ...line('route', mapColors.halo, 7),
      id: 'line-casing',
      filter: kindIn('route', 'planned', 'trail'),
    } as SceneLayer,
    // Beside the road, since a truck often drives empty where it also drives loaded.
    line('empty', mapColors.emptyLeg, 3, { ...DASHED, 'line-offset': 5 }),
    line('planned', mapColors.route, 3),
    line('route', mapColors.route, 4),
    line('gap', mapColors.trail, 3, DASHED),
    line('trail', mapColors.trail, 4),
    {
      id: 'marker-halo',
      type: 'circle',
      source: 'markers',
      filter: isSelected,
      paint: { 'circle-radius': 22, 'circle-color': markerColor, 'circle-opacity': 0.2 },
    },
    discs('pin', isPin),
    {
      id: 'pin-eye',
      type: 'circle',
      source: 'markers',
      filter: isPin,
      paint: { 'circle-radius': 3, 'circle-color': mapColors.halo },
    },
    discs('vehicle', ['!', isPin]),
    {
      id: 'hub-ring',
      type: 'circle',
      source: 'markers',
      filter: ['==', ['get', 'hub'], true],
      paint: {
        'circle-radius': 11,
        'circle-opacity': 0,
        'circle-stroke-color': markerColor,
        'circle-stroke-width': 3.5,
      },
    },
    {
      id: 'marker-label',
      type: 'symbol',
      source: 'markers',
      layout: {
        'text-field': ['get', 'label'],
        'text-font': [font],
        'text-size': 12,
        'text-max-width': 16,
        'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
        'text-radial-offset': 1.2,
        // Where labels collide, the lowest key stays.
        'symbol-sort-key': ['-', 0, importance],
      },
      paint: { 'text-color': colors.ink, 'text-halo-color': mapColors.halo, 'text-halo-width': 2 },
    },
    {
      // Only symbols push labels aside, so an unseen one keeps all names off each marker.
      id: 'marker-room',
      type: 'symbol',
      source: 'markers',
      layout: {
        'text-field': 'O',
        'text-font': [font],
        'text-size': 14,
        'text-allow-overlap': true,
      },
      paint: { 'text-opacity': 0 },
    },
  ];
}
