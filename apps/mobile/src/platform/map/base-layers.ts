// The browser's base map: the server's own GeoJSON, kept quiet so that routes and markers lead.
import { placeRoutes, type BaseMapLayer } from '@freight-match/core';
import type { ExpressionSpecification, LayerSpecification, SourceSpecification } from 'maplibre-gl';
import { serverUrl } from '../../api/address';
import { colors, mapColors } from '../../theme';

export const BASE_SOURCE = 'base';

const ring = (west: number, south: number, east: number, north: number): number[][] => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

export const baseSources: Record<string, SourceSpecification> = {
  [BASE_SOURCE]: { type: 'geojson', data: serverUrl + placeRoutes.baseMap.path },
  // The data ends around Türkiye's neighbours, and the rest of the world must not look like sea.
  beyond: {
    type: 'geojson',
    data: { type: 'Polygon', coordinates: [ring(-180, -85, 180, 85), ring(17, 28, 54, 49)] },
  },
};

const only = (layer: BaseMapLayer): { source: string; filter: ExpressionSpecification } => ({
  source: BASE_SOURCE,
  filter: ['==', ['get', 'layer'], layer],
});

/** Grows from the view of the whole country to that of one district. */
const byZoom = (far: number, near: number): ExpressionSpecification => [
  'interpolate',
  ['linear'],
  ['zoom'],
  4,
  far,
  10,
  near,
];

/** Smallest first: of two labels that collide, the later layer's stays. */
const townRanks = [
  { rank: 3, minzoom: 7, size: byZoom(9, 12) },
  { rank: 2, minzoom: 5, size: byZoom(10, 14) },
  { rank: 1, minzoom: 0, size: byZoom(11, 16) },
];

function townLayers(font: string): LayerSpecification[] {
  return townRanks.flatMap(({ rank, minzoom, size }): LayerSpecification[] => {
    const towns = {
      source: BASE_SOURCE,
      minzoom,
      filter: ['==', ['get', 'rank'], rank] satisfies ExpressionSpecification,
    };
    return [
      {
        ...towns,
        id: `town-dot-${rank}`,
        type: 'circle',
        paint: { 'circle-radius': byZoom(1.2, 2.5), 'circle-color': colors.control },
      },
      {
        ...towns,
        id: `town-name-${rank}`,
        type: 'symbol',
        layout: {
          'text-field': ['get', 'name'],
          'text-font': [font],
          'text-size': size,
          'text-anchor': 'bottom',
          'text-offset': [0, -0.3],
          'text-padding': 8,
        },
        paint: {
          'text-color': mapColors.label,
          'text-halo-color': mapColors.land,
          'text-halo-width': 1.5,
        },
      },
    ];
  });
}

export function baseLayers(font: string): LayerSpecification[] {
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': mapColors.water } },
    { id: 'beyond', type: 'fill', source: 'beyond', paint: { 'fill-color': mapColors.neighbour } },
    {
      ...only('neighbours'),
      id: 'neighbours',
      type: 'fill',
      paint: { 'fill-color': mapColors.neighbour },
    },
    {
      ...only('neighbours'),
      id: 'border-slivers',
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': mapColors.neighbour, 'line-width': byZoom(1, 14) },
    },
    {
      ...only('land'),
      id: 'land',
      type: 'fill',
      paint: { 'fill-color': mapColors.land, 'fill-outline-color': mapColors.coast },
    },
    {
      ...only('provinces'),
      id: 'provinces',
      type: 'line',
      paint: { 'line-color': mapColors.province, 'line-width': byZoom(0.6, 1.4) },
    },
    { ...only('water'), id: 'lakes', type: 'fill', paint: { 'fill-color': mapColors.water } },
    {
      ...only('roads'),
      id: 'roads',
      type: 'line',
      layout: { 'line-join': 'round', 'line-cap': 'round' },
      paint: { 'line-color': mapColors.road, 'line-width': byZoom(0.6, 3) },
    },
    ...townLayers(font),
  ];
}
