import * as z from 'zod';
import type { Text } from '../text';

export const vehicleType = z.enum(['truck', 'lorry', 'van', 'trailer', 'tow', 'other']);
export type VehicleType = z.output<typeof vehicleType>;

export const vehicleTypeNames: Record<VehicleType, Text> = {
  truck: { tr: 'Tır', en: 'Truck' },
  lorry: { tr: 'Kamyon', en: 'Lorry' },
  van: { tr: 'Kamyonet', en: 'Van' },
  trailer: { tr: 'Dorse', en: 'Trailer' },
  // Never just "Çekici", which also means a tractor unit.
  tow: { tr: 'Oto kurtarıcı', en: 'Tow truck' },
  other: { tr: 'Diğer', en: 'Other' },
};

export const vehicleBody = z.enum([
  'tenteli',
  'kapali',
  'acik',
  'frigo',
  'damperli',
  'lowbed',
  'konteyner',
  'tanker',
]);
export type VehicleBody = z.output<typeof vehicleBody>;

export const vehicleBodyNames: Record<VehicleBody, Text> = {
  tenteli: { tr: 'Tenteli', en: 'Curtainsider' },
  kapali: { tr: 'Kapalı', en: 'Box' },
  acik: { tr: 'Açık', en: 'Flatbed' },
  frigo: { tr: 'Frigo', en: 'Refrigerated' },
  damperli: { tr: 'Damperli', en: 'Tipper' },
  lowbed: { tr: 'Lowbed', en: 'Low-loader' },
  konteyner: { tr: 'Konteyner', en: 'Container' },
  tanker: { tr: 'Tanker', en: 'Tanker' },
};

/** Over 3.5 t: bound by the legal rests, and kept off İstanbul's city bridges. */
export const isHeavy = (type: VehicleType): boolean => type !== 'van';

export const loadType = z.enum(['full', 'partial']);
export type LoadType = z.output<typeof loadType>;

export const loadTypeNames: Record<LoadType, Text> = {
  full: { tr: 'Komple', en: 'Full' },
  partial: { tr: 'Parsiyel', en: 'Partial' },
};
