// Vehicles as numbers, which an index sorts into branches far better than it does text.
// The codes are stored: never change one. A new type also needs its own spatial index.
import {
  MAX_VOLUME_M3,
  type FitVehicle,
  type VehicleBody,
  type VehicleType,
} from '@freight-match/core';

export const typeCodes: Record<VehicleType, number> = {
  truck: 0,
  lorry: 1,
  van: 2,
  trailer: 3,
  tow: 4,
  other: 5,
};

export const bodyCodes: Record<VehicleBody, number> = {
  tenteli: 1,
  kapali: 2,
  acik: 3,
  frigo: 4,
  damperli: 5,
  lowbed: 6,
  konteyner: 7,
  tanker: 8,
};
const NO_BODY = 0;
const LAST_BODY_CODE = 31;

export const kindOf = (type: VehicleType, bodyCode: number): number =>
  typeCodes[type] * (LAST_BODY_CODE + 1) + bodyCode;

interface IndexedFacts {
  typeCode: number;
  kind: number;
  bodyCode: number;
  maxKg: number;
  maxM3: number;
}

/** What a post repeats of its vehicle, so that one index can narrow a search by both. */
export function indexedFacts(
  vehicle: Omit<FitVehicle, 'holds'>,
  posted: { freeCapacityKg: number; freeVolumeM3?: number | null },
): IndexedFacts {
  const bodyCode = vehicle.body ? bodyCodes[vehicle.body] : NO_BODY;
  return {
    typeCode: typeCodes[vehicle.type],
    kind: kindOf(vehicle.type, bodyCode),
    bodyCode,
    maxKg: Math.min(vehicle.capacityKg, posted.freeCapacityKg),
    maxM3: Math.min(vehicle.volumeM3 ?? MAX_VOLUME_M3, posted.freeVolumeM3 ?? MAX_VOLUME_M3),
  };
}
