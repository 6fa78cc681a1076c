import type { ScreenEntry } from '../types';

export const homeScreens: ScreenEntry[] = [];
