import type { ScreenEntry } from '../types';
import { accountsScreens } from './accounts';
import { availabilityScreens } from './availability';
import { etdsScreens } from './etds';
import { homeScreens } from './home';
import { loadsScreens } from './loads';
import { notificationsScreens } from './notifications';
import { routingScreens } from './routing';
import { sheetsScreens } from './sheets';
import { shipmentsScreens } from './shipments';
import { trackingScreens } from './tracking';
import { vehiclesScreens } from './vehicles';

export const screens: ScreenEntry[] = [
  ...accountsScreens,
  ...availabilityScreens,
  ...etdsScreens,
  ...homeScreens,
  ...loadsScreens,
  ...notificationsScreens,
  ...routingScreens,
  ...sheetsScreens,
  ...shipmentsScreens,
  ...trackingScreens,
  ...vehiclesScreens,
];
