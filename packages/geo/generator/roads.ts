import Delaunator from 'delaunator';
import type { Point } from '@freight-match/core';
import { itemAt, type RoadKind, type RoadsFile } from '../src/files';
import { indexByPosition } from '../src/nearest';
import { type Cell, centreOf, roughKm } from '../src/roads/grid';
import type { Terrain } from '../src/roads/terrain';
import { startingFactor } from './fit';
import { bridges } from './written-places';

const MAX_TRIANGLE_SIDE_KM = 90;
const NEAREST_JOINED = 8;
/** How much longer than the straight line a road may be made, to get round water. */
const MAX_STRETCH = { minor: 1.5, trunk: 2 };

type Pair = [Cell, Cell];

function neighbourPairs(cells: Cell[]): Pair[] {
  const points = cells.map((cell) => ({ ...centreOf(cell), cell }));
  const { triangles } = Delaunator.from(points.map(({ lat, lng }) => [lng, lat]));
  const sides = Array.from(triangles, (corner, at): Pair => {
    const next = itemAt(triangles, at % 3 === 2 ? at - 2 : at + 1);
    return [itemAt(cells, corner), itemAt(cells, next)];
  });
  const nearest = indexByPosition(points);
  return [
    ...sides.filter((side) => roughKm(...side) < MAX_TRIANGLE_SIDE_KM),
    ...points.flatMap((point) =>
      nearest(point, NEAREST_JOINED + 1).map(({ cell }): Pair => [point.cell, cell]),
    ),
  ];
}

/** Joins the towns over land, and the continents by their bridges. */
export function layRoads(towns: Point[], corridors: Point[][], terrain: Terrain): RoadsFile {
  function landOf(point: Point): Cell {
    const cell = terrain.landAt(point);
    if (cell === null) throw new Error(`${point.lat},${point.lng} is not on Turkish land`);
    return cell;
  }
  const spans = bridges.map(([name, [, , ...a], [, , ...b]]) => {
    const ends: Pair = [landOf({ lat: a[0], lng: a[1] }), landOf({ lat: b[0], lng: b[1] })];
    return { name, ends };
  });
  const junctions = [...new Set([...towns.map(landOf), ...spans.flatMap(({ ends }) => ends)])];
  junctions.sort((a, b) => a - b);

  const roads: RoadsFile['roads'] = [];
  const tried = new Set<string>();
  /** The first kind that a pair is given is the one that it keeps. */
  function join(pair: Pair, kind: RoadKind): void {
    const [a, b] = [Math.min(...pair), Math.max(...pair)];
    if (a === b || tried.has(`${a} ${b}`)) return;
    tried.add(`${a} ${b}`);
    const bends =
      kind === 'minor' || kind === 'trunk'
        ? terrain.bendsBetween(a, b, roughKm(a, b) * MAX_STRETCH[kind])
        : [];
    if (bends)
      roads.push([
        junctions.indexOf(a),
        junctions.indexOf(b),
        kind,
        startingFactor(kind),
        ...bends,
      ]);
    else if (kind === 'trunk')
      throw new Error(`No way over land joins ${JSON.stringify([a, b].map(centreOf))}`);
  }

  for (const { name, ends } of spans) join(ends, name);
  for (const cells of corridors.map((corridor) => corridor.map(landOf)))
    cells.slice(1).forEach((cell, at) => join([itemAt(cells, at), cell], 'trunk'));
  for (const pair of neighbourPairs(junctions)) join(pair, 'minor');
  return { junctions, roads: roads.sort((a, b) => a[0] - b[0] || a[1] - b[1]) };
}
