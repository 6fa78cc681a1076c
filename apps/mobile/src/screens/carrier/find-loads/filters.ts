import {
  DEFAULT_RADIUS_KM,
  MAX_RADIUS_KM,
  type LoadType,
  type VehicleType,
} from '@freight-match/core';

export interface Filters {
  radius: number;
  vehicleType?: VehicleType;
  loadType?: LoadType;
  date?: string;
}

export const noFilters: Filters = { radius: DEFAULT_RADIUS_KM };

export const WHOLE_COUNTRY = MAX_RADIUS_KM;
export const radiusChoices = [50, DEFAULT_RADIUS_KM, 250, 500, WHOLE_COUNTRY];

export const widerThan = (radius: number): number | undefined =>
  radiusChoices.find((choice) => choice > radius);

/** How many filters there are besides the radius, which is always on show. */
export const filterCount = ({ vehicleType, loadType, date }: Filters): number =>
  [vehicleType, loadType, date].filter(Boolean).length;
