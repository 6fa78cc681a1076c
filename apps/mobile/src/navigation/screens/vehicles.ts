import type { ScreenEntry } from '../types';

export interface VehiclesParams {
  VehicleForm: { id?: string } | undefined;
}

export const vehiclesScreens: ScreenEntry[] = [];
