import { greatCircleKm, type Point } from '@freight-match/core';
import FlatQueue from 'flatqueue';
import { itemAt, type TerrainFile } from '../files';
import {
  type Cell,
  cellOf,
  centreOf,
  columnOf,
  COLUMNS,
  roughKm,
  rowOf,
  ROWS,
  stepsAround,
  stepsOutward,
} from './grid';

/** The two continents are told apart so that no line crosses a strait, however narrow it is. */
export const Ground = { water: 0, abroad: 1, asia: 2, europe: 3 } as const;

/** Rivers and the arms of reservoirs have bridges. The Gulf of İzmit is wider than this. */
const MAX_WATER_KM = 1.2;
const WATER_COST = 3;

/** Quays reach past the drawn coast, and border gates stand on the border itself. */
const shoreSteps = stepsOutward(7);
const borderSteps = stepsOutward(2);
const neighbourSteps = stepsAround(1);

interface Step {
  cell: Cell;
  cost: number;
  km: number;
  /** Since the last land. */
  waterKm: number;
  previous: Step | null;
}

/** Knows where a road could run: on Turkish land, on one continent, across narrow water only. */
export class Terrain {
  private readonly grounds = new Uint8Array(COLUMNS * ROWS);

  constructor({ grounds, lengths }: TerrainFile) {
    let start = 0;
    lengths.forEach((length, run) => {
      this.grounds.fill(itemAt(grounds, run), start, (start += length));
    });
  }

  /** The Turkish land under the point or close by it. */
  landAt(point: Point): Cell | null {
    const cell = cellOf(point);
    if (cell === null || this.isLand(cell)) return cell;
    const steps = this.grounds[cell] === Ground.water ? shoreSteps : borderSteps;
    let nearest: Cell | null = null;
    let nearestKm = Infinity;
    for (const { step, atLeastKm } of steps) {
      if (atLeastKm > nearestKm) break;
      if (!this.isLand(cell + step)) continue;
      const km = greatCircleKm(point, centreOf(cell + step));
      if (km < nearestKm) [nearest, nearestKm] = [cell + step, km];
    }
    return nearest;
  }

  /** Whether the straight line between two land cells is passable. Both directions agree. */
  isOpen(a: Cell, b: Cell): boolean {
    if (a > b) return this.isOpen(b, a);
    const [east, north] = [columnOf(b) - columnOf(a), rowOf(b) - rowOf(a)];
    const steps = Math.max(Math.abs(east), north);
    const stepKm = roughKm(a, b) / steps;
    const continent = this.grounds[a];
    let waterKm = 0;
    for (let step = 1; step <= steps; step++) {
      const share = step / steps;
      const cell = a + Math.round(north * share) * COLUMNS + Math.round(east * share);
      const ground = this.grounds[cell];
      if (ground === continent) waterKm = 0;
      else if (ground !== Ground.water || (waterKm += stepKm) > MAX_WATER_KM) return false;
    }
    return true;
  }

  /** The cells where a passable line between two land cells bends, or null if all are too long. */
  bendsBetween(from: Cell, to: Cell, maxKm: number): Cell[] | null {
    if (this.grounds[from] !== this.grounds[to]) return null;
    if (this.isOpen(from, to)) return [];
    const path = this.search(from, to, maxKm);
    return path && this.corners(path);
  }

  private isLand(cell: Cell): boolean {
    const ground = this.grounds[cell];
    return ground === Ground.asia || ground === Ground.europe;
  }

  /** A* from cell to cell. Gives the land cells of the path. */
  private search(from: Cell, to: Cell, maxKm: number): Cell[] | null {
    const continent = this.grounds[from];
    const costs = new Map([[from, 0]]);
    const queue = new FlatQueue<Step>();
    queue.push({ cell: from, cost: 0, km: 0, waterKm: 0, previous: null }, 0);

    for (let here = queue.pop(); here; here = queue.pop()) {
      if (here.cell === to) return cellsUpTo(here).filter((cell) => this.isLand(cell));
      if (here.cost !== costs.get(here.cell)) continue;
      for (const offset of neighbourSteps) {
        const cell = here.cell + offset;
        const isWater = this.grounds[cell] === Ground.water;
        if (!isWater && this.grounds[cell] !== continent) continue;
        const stepKm = roughKm(here.cell, cell);
        const cost = here.cost + stepKm * (isWater ? WATER_COST : 1);
        if (cost >= (costs.get(cell) ?? Infinity)) continue;
        const [km, leftKm] = [here.km + stepKm, roughKm(cell, to)];
        const waterKm = isWater ? here.waterKm + stepKm : 0;
        if (waterKm > MAX_WATER_KM || km + leftKm > maxKm) continue;
        costs.set(cell, cost);
        queue.push({ cell, cost, km, waterKm, previous: here }, cost + leftKm);
      }
    }
    return null;
  }

  /** Pulls a path tight, keeping the inner cells that it cannot do without. */
  private corners(path: Cell[]): Cell[] {
    const corners: Cell[] = [];
    let anchor = itemAt(path, 0);
    for (let at = 1; at < path.length - 1; at++) {
      if (this.isOpen(anchor, itemAt(path, at + 1))) continue;
      anchor = itemAt(path, at);
      corners.push(anchor);
    }
    return corners;
  }
}

function cellsUpTo(last: Step): Cell[] {
  const cells: Cell[] = [];
  for (let step: Step | null = last; step; step = step.previous) cells.push(step.cell);
  return cells.reverse();
}
