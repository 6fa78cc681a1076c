import { VehicleForm } from '../../screens/carrier/vehicles/VehicleForm';
import { Vehicles } from '../../screens/carrier/vehicles/Vehicles';
import type { ScreenEntry } from '../types';

export interface VehiclesParams {
  VehicleForm: { id?: string } | undefined;
}

export const vehiclesScreens: ScreenEntry[] = [
  { name: 'Vehicles', component: Vehicles, path: 'vehicles', role: 'carrier' },
  { name: 'VehicleForm', component: VehicleForm, path: 'vehicle/:id?', role: 'carrier' },
];
