import {
  formatKg,
  formatM3,
  vehicleBody,
  vehicleBodyNames,
  vehicleType,
  vehicleTypeNames,
  type Language,
  type Vehicle,
  type VehicleBody,
  type VehicleType,
} from '@freight-match/core';
import Shapes from 'lucide-react-native/icons/shapes';
import Truck from 'lucide-react-native/icons/truck';
import Van from 'lucide-react-native/icons/van';
import type { Glyph, Option } from '../../ui';
import { Articulated, SemiTrailer, TowTruck } from './glyphs';

export const vehicleIcons: Record<VehicleType, Glyph> = {
  truck: Articulated,
  lorry: Truck,
  van: Van,
  trailer: SemiTrailer,
  tow: TowTruck,
  other: Shapes,
};

export const vehicleTypeOptions = (language: Language): Option<VehicleType>[] =>
  vehicleType.options.map((value) => ({
    value,
    label: vehicleTypeNames[value][language],
    icon: vehicleIcons[value],
  }));

export const vehicleBodyOptions = (language: Language): Option<VehicleBody>[] =>
  vehicleBody.options.map((value) => ({ value, label: vehicleBodyNames[value][language] }));

/** "Tır · Tenteli / Frigo" */
export function vehicleKind(
  type: VehicleType,
  bodies: readonly (VehicleBody | null)[],
  language: Language,
): string {
  const bodyNames = bodies.flatMap((body) => (body ? vehicleBodyNames[body][language] : []));
  return [vehicleTypeNames[type][language], bodyNames.join(' / ')].filter(Boolean).join(' · ');
}

/** "Tır · Tenteli · 24.000 kg · 90 m³" */
export function vehicleSummary(vehicle: Vehicle, language: Language): string {
  const { type, body, capacityKg, volumeM3 } = vehicle;
  return [vehicleKind(type, [body], language), formatKg(capacityKg), volumeM3 && formatM3(volumeM3)]
    .filter(Boolean)
    .join(' · ');
}
