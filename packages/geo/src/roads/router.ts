import { greatCircleKm, type Point } from '@freight-match/core';
import { indexByPosition, type Nearest } from '../nearest';
import { type Cell, centreOf, lineKm, roughKm } from './grid';
import { type Junction, type Network, type Reach, UNITS_PER_KM } from './network';
import { reportedKm } from './reported-km';
import type { Terrain } from './terrain';

/** Road km for each km of line on the way to the first junction, and from the last. */
const LOCAL_FACTOR = 1.3;
const MAX_DIRECT_KM = 15;
const JUNCTIONS_TRIED = 8;
const LEGS_KEPT = 4;
const MAX_LEG_STRETCH = 3;
/** About 30 MB. */
const MAX_CACHED_CELLS = 100_000;

/** From a cell to a junction nearby. */
interface Leg {
  junction: Junction;
  bends: readonly Cell[];
  km: number;
}

interface Plan {
  km: number;
  /** Absent when the points are close enough to be joined directly. */
  legs?: { first: Leg; last: Leg };
}

export interface Trace {
  km: number;
  /** The part of `km` on trunk roads and bridges. */
  trunkKm: number;
  line: Point[];
}

const straight: readonly Cell[] = [];

/** Estimates road distances between any two points, for the vehicles of one network. */
export class Router {
  private readonly nearest: Nearest<Junction>;
  private readonly legs = new Map<Cell, Leg[]>();
  /** By junction, so at most 15 MB. */
  private readonly reaches: (Reach | undefined)[];
  private readonly misses: Uint32Array;

  constructor(
    private readonly network: Network,
    private readonly terrain: Terrain,
  ) {
    this.nearest = indexByPosition(network.junctions);
    this.reaches = network.junctions.map(() => undefined);
    this.misses = new Uint32Array(network.junctions.length);
  }

  km(from: Point, to: Point): number | null {
    return this.plan(from, to)?.km ?? null;
  }

  /** Gives `km` between one point and any other, in either direction, doing its share only once. */
  kmAround(hub: Point): (other: Point) => number | null {
    const start = this.terrain.landAt(hub);
    if (start === null) return () => null;
    const firsts = this.legsFrom(start).map(({ km, junction }) => ({
      km,
      reach: this.reachOf(junction),
    }));
    return (other) => {
      const end = this.terrain.landAt(other);
      if (end === null) return null;
      const crowKm = greatCircleKm(hub, other);
      let km = this.directKm(start, end, crowKm);
      for (const last of this.legsFrom(end))
        for (const first of firsts)
          km = Math.min(km, first.km + last.km + first.reach.unitsTo(last.junction) / UNITS_PER_KM);
      return km === Infinity ? null : reportedKm(km, crowKm);
    };
  }

  trace(from: Point, to: Point): Trace | null {
    const plan = this.plan(from, to);
    if (!plan?.legs) return plan && { km: plan.km, trunkKm: 0, line: [from, to] };

    const { first, last } = plan.legs;
    const way = this.reachOf(last.junction).wayFrom(first.junction);
    const cells = [
      ...first.bends,
      first.junction.cell,
      ...way.flatMap(({ road, to: next }) => [
        ...(next === road.to ? road.bends : road.bends.toReversed()),
        next.cell,
      ]),
      ...last.bends.toReversed(),
    ];
    const trunkUnits = way.reduce(
      (sum, { road }) => sum + (road.kind === 'minor' ? 0 : road.units),
      0,
    );
    return {
      km: plan.km,
      trunkKm: trunkUnits / UNITS_PER_KM,
      line: [from, ...cells.map(centreOf), to],
    };
  }

  private plan(from: Point, to: Point): Plan | null {
    const start = this.terrain.landAt(from);
    const end = this.terrain.landAt(to);
    if (start === null || end === null) return null;

    const crowKm = greatCircleKm(from, to);
    const plan: Plan = { km: this.directKm(start, end, crowKm) };
    const lasts = this.legsFrom(end);
    for (const first of this.legsFrom(start)) {
      for (const last of lasts) {
        const km = first.km + last.km + this.kmBetween(first.junction, last.junction);
        if (km >= plan.km) continue;
        plan.km = km;
        plan.legs = { first, last };
      }
    }
    if (plan.km === Infinity) return null;
    plan.km = reportedKm(plan.km, crowKm);
    return plan;
  }

  /** Infinite unless the two are close enough to be joined without a junction. */
  private directKm(start: Cell, end: Cell, crowKm: number): number {
    const isDirect = crowKm < MAX_DIRECT_KM && this.terrain.isOpen(start, end);
    return isDirect ? crowKm * LOCAL_FACTOR : Infinity;
  }

  private legsFrom(cell: Cell): Leg[] {
    const cached = this.legs.get(cell);
    if (cached) return cached;
    if (this.legs.size >= MAX_CACHED_CELLS) this.legs.clear();
    const legs = this.findLegs(cell);
    this.legs.set(cell, legs);
    return legs;
  }

  private findLegs(cell: Cell): Leg[] {
    const legTo = (junction: Junction, bends: readonly Cell[]): Leg => ({
      junction,
      bends,
      km: lineKm([cell, ...bends, junction.cell]) * LOCAL_FACTOR,
    });
    const near = this.nearest(centreOf(cell), JUNCTIONS_TRIED);
    const inSight = near.filter((junction) => this.terrain.isOpen(cell, junction.cell));
    if (inSight.length > 0)
      return inSight.slice(0, LEGS_KEPT).map((junction) => legTo(junction, straight));

    // Bending costs a thousand times more, so it is kept for points that water hems in.
    for (const junction of near) {
      const maxKm = roughKm(cell, junction.cell) * MAX_LEG_STRETCH;
      const bends = this.terrain.bendsBetween(cell, junction.cell, maxKm);
      if (bends) return [legTo(junction, bends)];
    }
    return [];
  }

  private kmBetween(a: Junction, b: Junction): number {
    const known = this.reaches[a.id]?.unitsTo(b) ?? this.reaches[b.id]?.unitsTo(a);
    if (known !== undefined) return known / UNITS_PER_KM;
    // A ranking holds one end fixed, and it may be either: search from the one asked for more.
    const [source, target] = this.countMiss(a) >= this.countMiss(b) ? [a, b] : [b, a];
    return this.reachOf(source).unitsTo(target) / UNITS_PER_KM;
  }

  private countMiss({ id }: Junction): number {
    return (this.misses[id] = (this.misses[id] ?? 0) + 1);
  }

  private reachOf(junction: Junction): Reach {
    return (this.reaches[junction.id] ??= this.network.reachFrom(junction));
  }
}
