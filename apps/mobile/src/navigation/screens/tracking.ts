import type { ScreenEntry } from '../types';

export interface TrackingParams {
  SharedTrip: { token: string };
}

export const trackingScreens: ScreenEntry[] = [];
