import type { Place } from '@freight-match/core';
import type { ScreenEntry } from '../types';

export interface AvailabilityParams {
  PostAvailability: { vehicleId?: string; id?: string; from?: Place } | undefined;
}

export const availabilityScreens: ScreenEntry[] = [];
