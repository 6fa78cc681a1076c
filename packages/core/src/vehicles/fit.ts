import { formatKg, formatM3, type Text } from '../text';
import type { Moment } from '../time';
import {
  holdsDuring,
  peakUsage,
  remainder,
  spanOfLoad,
  totalUsage,
  type Hold,
  type Usage,
} from './holds';
import {
  vehicleBodyNames,
  vehicleTypeNames,
  type LoadType,
  type VehicleBody,
  type VehicleType,
} from './kinds';

export interface FitVehicle {
  type: VehicleType;
  body: VehicleBody | null;
  capacityKg: number;
  volumeM3: number | null;
  holds: readonly Hold[];
}

export interface FitLoad {
  loadType: LoadType;
  weightKg: number;
  volumeM3: number | null;
  vehicleType: VehicleType;
  bodies: readonly VehicleBody[];
  pickupTo: Moment;
  durationMin: number;
}

export type Misfit =
  | { reason: 'capacity'; capacityKg: number; weightKg: number }
  | { reason: 'weightLeft'; freeKg: number; weightKg: number }
  | { reason: 'volume'; freeM3: number; volumeM3: number }
  | { reason: 'booked' }
  | { reason: 'type'; needed: VehicleType }
  | { reason: 'body'; needed: readonly VehicleBody[] };

function roomMisfits(
  { capacityKg, volumeM3: capacityM3 }: FitVehicle,
  { loadType, weightKg, volumeM3 }: FitLoad,
  others: readonly Hold[],
  used: Usage,
): Misfit[] {
  const found: Misfit[] = [];
  const booked = others.some((other) => loadType === 'full' || other.loadType === 'full');
  const freeKg = remainder(capacityKg, booked ? 0 : used.kg);
  const freeM3 = capacityM3 === null ? Infinity : remainder(capacityM3, booked ? 0 : used.m3);

  if (loadType === 'full' ? weightKg > capacityKg : weightKg >= capacityKg)
    found.push({ reason: 'capacity', capacityKg, weightKg });
  else if (weightKg > freeKg) found.push({ reason: 'weightLeft', freeKg, weightKg });
  if (volumeM3 !== null && volumeM3 > freeM3) found.push({ reason: 'volume', freeM3, volumeM3 });
  if (booked) found.push({ reason: 'booked' });
  return found;
}

/** Every reason why the vehicle cannot take the load, capacity first. Empty when it fits. */
export function misfits(vehicle: FitVehicle, load: FitLoad): Misfit[] {
  const span = spanOfLoad(load);
  const others = holdsDuring(vehicle.holds, span);
  const found = roomMisfits(vehicle, load, others, peakUsage(others, span));
  if (vehicle.type !== load.vehicleType) found.push({ reason: 'type', needed: load.vehicleType });
  if (load.bodies.length > 0 && !load.bodies.some((body) => body === vehicle.body))
    found.push({ reason: 'body', needed: load.bodies });
  return found;
}

/** Why the load cannot go on the vehicle now, given the goods that are already aboard. */
export function loadingMisfits(vehicle: FitVehicle, load: FitLoad): Misfit[] {
  const aboard = vehicle.holds.filter((each) => each.aboard);
  return roomMisfits(vehicle, load, aboard, totalUsage(aboard));
}

export function describeMisfit(misfit: Misfit): Text {
  switch (misfit.reason) {
    case 'capacity': {
      const [capacity, weight] = [formatKg(misfit.capacityKg), formatKg(misfit.weightKg)];
      return capacity === weight
        ? {
            tr: `Parsiyel yük, aracın kapasitesinden (${capacity}) az olmalı.`,
            en: `A partial load must be below the vehicle's capacity (${capacity}).`,
          }
        : {
            tr: `Kapasite yetersiz: araç ${capacity} taşır, yük ${weight}.`,
            en: `Not enough capacity: the vehicle carries ${capacity} and the load is ${weight}.`,
          };
    }
    case 'weightLeft': {
      const [free, weight] = [formatKg(misfit.freeKg), formatKg(misfit.weightKg)];
      return {
        tr: `Kapasite yetersiz: araçta ${free} yer kaldı, yük ${weight}.`,
        en: `Not enough capacity: the vehicle has ${free} left and the load is ${weight}.`,
      };
    }
    case 'volume': {
      const [free, volume] = [formatM3(misfit.freeM3), formatM3(misfit.volumeM3)];
      return {
        tr: `Hacim yetersiz: araçta ${free} yer var, yük ${volume}.`,
        en: `Not enough volume: the vehicle has ${free} free and the load is ${volume}.`,
      };
    }
    case 'booked':
      return {
        tr: 'Araç o saatlerde başka bir yüke ayrılmış.',
        en: 'The vehicle is booked for another load at that time.',
      };
    case 'type': {
      const { tr, en } = vehicleTypeNames[misfit.needed];
      return { tr: `İstenen araç tipi: ${tr}.`, en: `Vehicle type needed: ${en}.` };
    }
    case 'body': {
      const names = misfit.needed.map((body) => vehicleBodyNames[body]);
      return {
        tr: `İstenen kasa: ${names.map(({ tr }) => tr).join(' ya da ')}.`,
        en: `Body needed: ${names.map(({ en }) => en).join(' or ')}.`,
      };
    }
  }
}

export function describeMisfits(found: readonly Misfit[]): Text {
  const texts = found.map(describeMisfit);
  return { tr: texts.map(({ tr }) => tr).join(' '), en: texts.map(({ en }) => en).join(' ') };
}
