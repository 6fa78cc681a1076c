import type { ScreenEntry } from '../types';

export interface RoutingParams {
  Route: { vehicleId?: string } | undefined;
}

export const routingScreens: ScreenEntry[] = [];
