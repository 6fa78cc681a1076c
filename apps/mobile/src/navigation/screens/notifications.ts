import { InboxScreen } from '../../screens/shared/inbox/InboxScreen';
import type { ScreenEntry } from '../types';

export interface NotificationsParams {
  Inbox: undefined;
}

export const notificationsScreens: ScreenEntry[] = [
  { name: 'Inbox', component: InboxScreen, path: 'inbox' },
];
