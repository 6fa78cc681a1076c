import { provinceNames, type Demand, type Direction, type VehicleType } from '@freight-match/core';
import type { Geo } from '@freight-match/geo';
import { setImmediate } from 'node:timers/promises';

/** Roads differ only between heavy and light vehicles, so one of each stands for all. */
const ROAD_CLASSES: VehicleType[] = ['truck', 'van'];

const provinceCodes = provinceNames.map((_, index) => index + 1);

/** The destinations of the posts that would take the load. */
export function provincesServed(demand: Demand, direction: Direction): number[] {
  const partial = demand.loadType !== 'full';
  const types = demand.vehicleType ? [demand.vehicleType] : ROAD_CLASSES;
  return provinceCodes.filter(
    (code) =>
      code === direction.dropProvinceCode ||
      (partial && types.some((type) => direction.onTheWayTo(code, type))),
  );
}

/** A search with a drop measures the way to every seat, so the router learns those ways first. */
export async function learnWaysToSeats(geo: Geo): Promise<void> {
  const seats = provinceCodes.map((code) => geo.provinceSeat(code));
  for (const type of ROAD_CLASSES)
    for (const from of seats) {
      for (const to of seats) geo.roadKm(from, to, type);
      await setImmediate();
    }
}
