import { DeliveredScreen } from '../../screens/carrier/DeliveredScreen';
import { ShipmentDetailScreen } from '../../screens/shared/ShipmentDetailScreen';
import { ShipmentsScreen } from '../../screens/shared/ShipmentsScreen';
import type { ScreenEntry } from '../types';

export interface ShipmentsParams {
  ShipmentDetail: { id: string };
  Delivered: { id: string };
}

export const shipmentsScreens: ScreenEntry[] = [
  { name: 'Shipments', component: ShipmentsScreen, path: 'shipments' },
  { name: 'ShipmentDetail', component: ShipmentDetailScreen, path: 'shipments/:id' },
  {
    name: 'Delivered',
    component: DeliveredScreen,
    path: 'shipments/:id/delivered',
    role: 'carrier',
  },
];
