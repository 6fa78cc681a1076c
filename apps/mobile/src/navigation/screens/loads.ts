import type { ScreenEntry } from '../types';

export interface LoadsParams {
  PostLoad: { copyOf?: string; inviteAvailabilityIds?: string[] } | undefined;
  LoadDetail: { id: string; vehicleId?: string };
}

export const loadsScreens: ScreenEntry[] = [];
