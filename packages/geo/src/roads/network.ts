import type { Point } from '@freight-match/core';
import FlatQueue from 'flatqueue';
import { type BridgeName, itemAt, type RoadKind, type RoadsFile } from '../files';
import { type Cell, centreOf, lineKm } from './grid';

/**
 * Lengths are whole numbers of 50 m. Sums are then exact in any order, and the distances from one
 * junction to all others fit in two bytes each.
 */
export const UNITS_PER_KM = 20;
const UNREACHED = 0xffff;

export interface Junction extends Point {
  readonly id: number;
  readonly cell: Cell;
  readonly exits: { road: Road; to: Junction }[];
}

export interface Road {
  readonly from: Junction;
  readonly to: Junction;
  readonly kind: RoadKind;
  readonly bends: Cell[];
  readonly lineKm: number;
  units: number;
}

const toUnits = (km: number): number => Math.max(1, Math.round(km * UNITS_PER_KM));

/** The roads that one kind of vehicle may use, and the shortest ways along them. */
export class Network {
  readonly junctions: Junction[];
  /** In the order of the file, closed bridges included. */
  readonly roads: Road[];
  private packed: PackedExits;

  constructor(file: RoadsFile, closedBridges: readonly BridgeName[]) {
    this.junctions = file.junctions.map((cell, id) => {
      const { lat, lng } = centreOf(cell);
      return { id, cell, lat, lng, exits: [] };
    });
    this.roads = file.roads.map(([a, b, kind, factor, ...bends]) => {
      const [from, to] = [itemAt(this.junctions, a), itemAt(this.junctions, b)];
      const km = lineKm([from.cell, ...bends, to.cell]);
      return { from, to, kind, bends, lineKm: km, units: toUnits(km * factor) };
    });
    for (const road of this.roads) {
      if (closedBridges.some((bridge) => bridge === road.kind)) continue;
      road.from.exits.push({ road, to: road.to });
      road.to.exits.push({ road, to: road.from });
    }
    this.packed = pack(this.junctions);
  }

  /** Dijkstra's search, to every junction. */
  reachFrom(source: Junction): Reach {
    const { starts, targets, lengths } = this.packed;
    const units = new Uint16Array(this.junctions.length).fill(UNREACHED);
    const queue = new FlatQueue<number>();
    units[source.id] = 0;
    queue.push(source.id, 0);
    while (queue.length > 0) {
      const soFar = queue.peekValue() ?? 0;
      const here = queue.pop() ?? 0;
      if (soFar !== units[here]) continue;
      for (let exit = starts[here] ?? 0, end = starts[here + 1] ?? 0; exit < end; exit++) {
        const to = targets[exit] ?? 0;
        const total = soFar + (lengths[exit] ?? 0);
        if (total >= (units[to] ?? 0)) continue;
        units[to] = total;
        queue.push(to, total);
      }
    }
    return new Reach(units);
  }

  /** Gives the roads new lengths, as fitting does each round. */
  stretch(factorOf: (road: Road) => number): void {
    for (const road of this.roads) road.units = toUnits(road.lineKm * factorOf(road));
    this.packed = pack(this.junctions);
  }
}

/** All exits side by side in memory, where a search reads them fastest. */
interface PackedExits {
  /** By junction, the position of its first exit. */
  starts: Uint32Array;
  targets: Uint16Array;
  lengths: Uint16Array;
}

function pack(junctions: Junction[]): PackedExits {
  const exits = junctions.flatMap((junction) => junction.exits);
  let end = 0;
  return {
    starts: new Uint32Array([0, ...junctions.map((junction) => (end += junction.exits.length))]),
    targets: new Uint16Array(exits.map(({ to }) => to.id)),
    lengths: new Uint16Array(exits.map(({ road }) => road.units)),
  };
}

/** The shortest ways between one junction, the source, and all others. */
export class Reach {
  constructor(private readonly units: Uint16Array) {}

  /** Infinite where no road leads. */
  unitsTo({ id }: Junction): number {
    const units = this.units[id] ?? UNREACHED;
    return units === UNREACHED ? Infinity : units;
  }

  /** The exits to take from a junction that is in reach, until the source. */
  wayFrom(start: Junction): Junction['exits'] {
    const exitFrom = (here: Junction): Junction['exits'][number] | undefined => {
      const left = this.unitsTo(here);
      return here.exits.find(({ road, to }) => this.unitsTo(to) + road.units === left);
    };
    const way: Junction['exits'] = [];
    for (let exit = exitFrom(start); exit; exit = exitFrom(exit.to)) way.push(exit);
    return way;
  }
}
