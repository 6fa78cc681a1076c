// The formats of the files in `data/`, which the generator writes. Rows are tuples to stay small.
import { latitude, longitude, provinceCode } from '@freight-match/core';
import * as z from 'zod';

const index = z.int();
const name = z.string();

export const siteKind = z.enum(['port', 'border_gate', 'industrial_zone']);

export const placesFile = z.object({
  districts: z.array(z.tuple([provinceCode, name, latitude, longitude])),
  /** These three start with an index into `districts`. Seats are in the order of plate codes. */
  seats: z.array(z.tuple([index, latitude, longitude])),
  towns: z.array(z.tuple([index, name, latitude, longitude])),
  sites: z.array(z.tuple([index, name, latitude, longitude, siteKind])),
});
export type PlacesFile = z.output<typeof placesFile>;

/** `neighbourhoods.json` has a text for each district: its names, joined by this. */
export const NEIGHBOURHOOD_SEPARATOR = '|';

/** The grid of `Terrain`, as runs of one kind of ground. */
export interface TerrainFile {
  grounds: number[];
  lengths: number[];
}

export const bridgeName = z.enum(['city', 'yavuz_sultan_selim', 'osmangazi', 'canakkale']);
export type BridgeName = z.output<typeof bridgeName>;

export const roadKind = z.enum(['minor', 'trunk', ...bridgeName.options]);
export type RoadKind = z.output<typeof roadKind>;

export const roadsFile = z.object({
  /** The cell of each junction. */
  junctions: z.array(index),
  /** Two junctions, the kind, road km for each km of line, and the cells where the line bends. */
  roads: z.array(z.tuple([index, index, roadKind, z.number()], index)),
});
export type RoadsFile = z.output<typeof roadsFile>;

/** An index read from a data file, or an argument, that must be in range. */
export function itemAt<T>(items: ArrayLike<T>, position: number): T {
  const item = items[position];
  if (item === undefined) throw new RangeError(`No item ${position} among ${items.length}`);
  return item;
}
