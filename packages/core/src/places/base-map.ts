import * as z from 'zod';

const position = z.tuple([z.number(), z.number()]);
const lines = z.array(z.array(position));

const geometry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: position }),
  z.object({ type: z.literal('MultiLineString'), coordinates: lines }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(lines) }),
]);

/** Listed in the order in which they are drawn, over a background in the colour of the sea. */
const properties = z.discriminatedUnion('layer', [
  z
    .object({ layer: z.literal('neighbours') })
    .describe('Polygons. Stroke them in their own colour to close the slivers along the border.'),
  z.object({ layer: z.literal('land') }).describe('Polygons of Türkiye.'),
  z.object({ layer: z.literal('water') }).describe('Polygons of lakes and reservoirs.'),
  z.object({ layer: z.literal('provinces') }).describe('Lines between provinces.'),
  z.object({ layer: z.literal('roads') }).describe('Lines joining the towns of the trunk roads.'),
  z
    .object({ layer: z.literal('labels'), name: z.string(), rank: z.int().min(1).max(3) })
    .describe('Points. Rank 1 is a large city, 2 another province seat and 3 a district.'),
]);

/** One GeoJSON source for the whole map: a style filters it by the `layer` property. */
export const baseMap = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(z.object({ type: z.literal('Feature'), properties, geometry })),
});
export type BaseMap = z.output<typeof baseMap>;
export type BaseMapLayer = z.output<typeof properties>['layer'];

/** The licences of the map, the places and the road estimate ask for this line in the app. */
export const MAP_CREDITS = '© OpenStreetMap contributors · GeoNames · Natural Earth · KGM';
