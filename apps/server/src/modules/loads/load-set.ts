import { inSpace, type FitLoad, type Point } from '@freight-match/core';

/** With the rounded points, which are all that strangers may be ranked by. */
export interface OpenLoad extends FitLoad {
  id: string;
  origin: Point;
  destination: Point;
  routeKm: number;
  pickupFrom: number;
  pickupTo: number;
}

/** For each load: its origin and its destination as x, y and z, and its length. */
const STRIDE = 7;

/** Loads with their geometry in one flat array, so that a scan need not visit each object. */
export class LoadSet {
  private readonly loads: OpenLoad[] = [];
  private readonly geometry: number[] = [];
  private readonly places = new Map<string, number>();

  add(load: OpenLoad): void {
    if (this.places.has(load.id)) return;
    this.places.set(load.id, this.loads.push(load) - 1);
    this.geometry.push(...inSpace(load.origin), ...inSpace(load.destination), load.routeKm);
  }

  /** The last load moves into the gap. */
  remove(id: string): void {
    const place = this.places.get(id);
    const last = this.loads.at(-1);
    if (place === undefined || !last) return;
    this.loads[place] = last;
    this.geometry.copyWithin(place * STRIDE, -STRIDE);
    this.places.set(last.id, place).delete(id);
    this.loads.length--;
    this.geometry.length -= STRIDE;
  }

  /**
   * Visits each load whose straight km from `from` and on to `to`, with `routeShare` of its own
   * length, are within a limit. Each visit gives the limit for the loads after it.
   */
  scan(
    { from, to, routeShare }: { from: Point; to: Point; routeShare: number },
    visit: (load: OpenLoad, straightOnKm: number) => number,
  ): void {
    const [start, end] = [inSpace(from), inSpace(to)];
    let limitKm = Infinity;
    for (let place = 0; place < this.loads.length; place++) {
      const at = place * STRIDE;
      const onKm = this.chord(end, at + 3);
      const km = this.chord(start, at) + routeShare * (this.geometry[at + 6] ?? NaN) + onKm;
      const load = km <= limitKm && this.loads[place];
      if (load) limitKm = visit(load, onKm);
    }
  }

  /**
   * Visits each load whose origin is within a straight line of a point, the latest added first.
   * Each visit gives that line for the loads after it. With no point, all are 0 km away.
   */
  around(point: Point | null, km: number, visit: (load: OpenLoad, km: number) => number): void {
    const centre = point && inSpace(point);
    let limitKm = km;
    for (let place = this.loads.length - 1; place >= 0; place--) {
      const awayKm = centre ? this.chord(centre, place * STRIDE) : 0;
      const load = awayKm <= limitKm && this.loads[place];
      if (load) limitKm = visit(load, awayKm);
    }
  }

  /** The loads whose origin is within this straight line of a point. */
  near(point: Point, km: number): OpenLoad[] {
    const centre = inSpace(point);
    return this.loads.filter((_, place) => this.chord(centre, place * STRIDE) <= km);
  }

  private chord(point: [number, number, number], at: number): number {
    const x = point[0] - (this.geometry[at] ?? NaN);
    const y = point[1] - (this.geometry[at + 1] ?? NaN);
    const z = point[2] - (this.geometry[at + 2] ?? NaN);
    return Math.sqrt(x * x + y * y + z * z);
  }
}
