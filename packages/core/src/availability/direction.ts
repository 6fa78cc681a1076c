import type { Point } from '../places';
import type { LoadType, VehicleType } from '../vehicles';

/** A drop on the way may add this share of the run, or this many km, whichever is more. */
export const ON_THE_WAY_SHARE = 0.15;
export const ON_THE_WAY_KM = 50;

export interface Roads {
  roadKm: (from: Point, to: Point, vehicleType: VehicleType) => number | null;
  provinceSeat: (provinceCode: number) => Point;
}

export interface Direction {
  dropProvinceCode: number;
  /** Whether the drop lies on the way from the pickup to that province's seat. */
  onTheWayTo: (provinceCode: number, vehicleType: VehicleType) => boolean;
}

export function directionOf(
  pickup: Point,
  drop: Point & { provinceCode: number },
  roads: Roads,
): Direction {
  const toDrops: Partial<Record<VehicleType, number>> = {};
  function measure(provinceCode: number, vehicleType: VehicleType): boolean {
    const seat = roads.provinceSeat(provinceCode);
    const direct = roads.roadKm(pickup, seat, vehicleType);
    const onward = roads.roadKm(drop, seat, vehicleType);
    if (direct === null || onward === null || onward >= direct) return false;
    const toDrop = (toDrops[vehicleType] ??= roads.roadKm(pickup, drop, vehicleType) ?? Infinity);
    return toDrop + onward - direct <= Math.max(ON_THE_WAY_KM, direct * ON_THE_WAY_SHARE);
  }
  // A search asks the same of hundreds of posts.
  const answers: Partial<Record<VehicleType, Record<number, boolean>>> = {};
  return {
    dropProvinceCode: drop.provinceCode,
    onTheWayTo: (code, type) => ((answers[type] ??= {})[code] ??= measure(code, type)),
  };
}

/** Whether a vehicle bound for these provinces, or for anywhere if none, would take the load. */
export function goesThatWay(
  wanted: readonly number[],
  direction: Direction | undefined,
  loadType: LoadType,
  vehicleType: VehicleType,
): boolean {
  if (!direction || wanted.length === 0 || wanted.includes(direction.dropProvinceCode)) return true;
  return loadType === 'partial' && wanted.some((code) => direction.onTheWayTo(code, vehicleType));
}
