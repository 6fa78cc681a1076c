import type { ScreenEntry } from '../types';

export type OffersParams = object;

export const offersScreens: ScreenEntry[] = [];
