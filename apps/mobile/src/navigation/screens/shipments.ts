import type { ScreenEntry } from '../types';

export interface ShipmentsParams {
  ShipmentDetail: { id: string };
}

export const shipmentsScreens: ScreenEntry[] = [];
