import { RouteScreen } from '../../screens/carrier/RouteScreen';
import type { ScreenEntry } from '../types';

export interface RoutingParams {
  Route: { vehicleId?: string } | undefined;
}

export const routingScreens: ScreenEntry[] = [
  { name: 'Route', component: RouteScreen, path: 'route', role: 'carrier' },
];
