import {
  FindVehiclesScreen,
  VehicleSearchScreen,
} from '../../screens/cargo/find-vehicles/FindVehiclesScreen';
import { PostAvailabilityScreen } from '../../screens/carrier/post-availability/PostAvailabilityScreen';
import type { ScreenEntry } from '../types';

export interface AvailabilityParams {
  /** `id` edits a post, `copyOf` posts one again, and `from` is the area as "lat,lng". */
  PostAvailability: { vehicleId?: string; id?: string; copyOf?: string; from?: string } | undefined;
  /** Find Vehicles on top of another screen, started from a load or a saved search. */
  VehicleSearch: { loadId?: string; searchId?: string } | undefined;
}

export const availabilityScreens: ScreenEntry[] = [
  { name: 'FindVehicles', component: FindVehiclesScreen, path: 'find-vehicles', role: 'cargo' },
  { name: 'VehicleSearch', component: VehicleSearchScreen, path: 'vehicle-search', role: 'cargo' },
  {
    name: 'PostAvailability',
    component: PostAvailabilityScreen,
    path: 'post-availability',
    role: 'carrier',
  },
];
