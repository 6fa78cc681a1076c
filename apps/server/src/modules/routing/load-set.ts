import { inSpace, type FitLoad, type Point } from '@freight-match/core';

/** With the rounded points, which are all that strangers may be ranked by. */
export interface OpenLoad extends FitLoad {
  id: string;
  origin: Point;
  destination: Point;
  routeKm: number;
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

  /** Gives each load with its length, and its straight km from `from` and on to `to` together. */
  forEach(
    from: Point,
    to: Point,
    visit: (load: OpenLoad, straightKm: number, routeKm: number) => void,
  ): void {
    const { geometry } = this;
    const [start, end] = [inSpace(from), inSpace(to)];
    const at = (index: number): number => geometry[index] ?? NaN;
    const chord = (point: [number, number, number], index: number): number =>
      Math.sqrt(
        (point[0] - at(index)) ** 2 +
          (point[1] - at(index + 1)) ** 2 +
          (point[2] - at(index + 2)) ** 2,
      );
    this.loads.forEach((load, place) => {
      const index = place * STRIDE;
      visit(load, chord(start, index) + chord(end, index + 3), at(index + 6));
    });
  }
}
