import {
  fold,
  newerOf,
  townLabel,
  type LivePosition,
  type TrackedVehicle,
} from '@freight-match/core';

/** The newest pushed position of each shipment. */
export type Heard = ReadonlyMap<string, LivePosition>;

export function hear(heard: Heard, positions: LivePosition[]): Heard {
  const next = new Map(heard);
  for (const position of positions) {
    const { shipmentId } = position;
    next.set(shipmentId, newerOf(next.get(shipmentId) ?? null, position) ?? position);
  }
  return next;
}

/** A fetched vehicle, moved on by what was pushed since. */
export function movedOn(vehicle: TrackedVehicle, heard: Heard): TrackedVehicle {
  let { position } = vehicle;
  const shipments = vehicle.shipments.map((shipment) => {
    const pushed = heard.get(shipment.id);
    if (!pushed || newerOf(vehicle.position, pushed) !== pushed) return shipment;
    position = newerOf(position, pushed);
    return { ...shipment, etaAt: pushed.etaAt };
  });
  return position === vehicle.position ? vehicle : { ...vehicle, position, shipments };
}

const squeezed = (text: string): string => fold(text).replace(/\s/g, '');

/** By plate, carrier or either end of a shipment, however it is spaced or capitalised. */
export function matchesSearch(vehicle: TrackedVehicle, search: string): boolean {
  const towns = vehicle.shipments.flatMap(({ origin, destination }) => [origin, destination]);
  const sought = squeezed(search);
  return [vehicle.plate, vehicle.carrierName, ...towns.map(townLabel)].some((text) =>
    squeezed(text).includes(sought),
  );
}
