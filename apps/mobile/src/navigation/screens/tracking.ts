import { SHARED_TRIP_PATH } from '../../components/shipment/ShareLinkCard';
import { TrackingScreen } from '../../screens/cargo/TrackingScreen';
import { SharedTripScreen } from '../../screens/shared/SharedTripScreen';
import type { ScreenEntry } from '../types';

export interface TrackingParams {
  SharedTrip: { token: string };
}

export const trackingScreens: ScreenEntry[] = [
  { name: 'Tracking', component: TrackingScreen, path: 'tracking', role: 'cargo' },
  { name: 'SharedTrip', component: SharedTripScreen, path: SHARED_TRIP_PATH, public: true },
];
