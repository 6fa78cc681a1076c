import type { ScreenEntry } from '../types';

export interface NotificationsParams {
  Inbox: undefined;
}

export const notificationsScreens: ScreenEntry[] = [];
