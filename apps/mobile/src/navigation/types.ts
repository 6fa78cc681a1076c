import type { Role } from '@freight-match/core';
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountsParams } from './screens/accounts';
import type { AvailabilityParams } from './screens/availability';
import type { EtdsParams } from './screens/etds';
import type { LoadsParams } from './screens/loads';
import type { NotificationsParams } from './screens/notifications';
import type { RoutingParams } from './screens/routing';
import type { SheetsParams } from './screens/sheets';
import type { ShipmentsParams } from './screens/shipments';
import type { TrackingParams } from './screens/tracking';
import type { VehiclesParams } from './screens/vehicles';

export type TabParams = Record<
  'Home' | 'Shipments' | 'FindVehicles' | 'FindLoads' | 'Tracking' | 'Vehicles' | 'Profile',
  undefined
>;

export type FeatureParams = AccountsParams &
  AvailabilityParams &
  EtdsParams &
  LoadsParams &
  NotificationsParams &
  RoutingParams &
  SheetsParams &
  ShipmentsParams &
  TrackingParams &
  VehiclesParams;

export type StackParams = { [Name in keyof FeatureParams]: FeatureParams[Name] } & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

type AllParams = StackParams & TabParams;

export type Navigation = NativeStackNavigationProp<StackParams>;

export interface ScreenProps<Name extends keyof AllParams> {
  navigation: Navigation;
  route: RouteProp<AllParams, Name>;
}

export type ScreenEntry = {
  [Name in keyof AllParams]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** The deep link and browser address, such as `loads/:id`. Other text params go in the query. */
    path: string;
    /** Only this role has the screen. A name may be listed once for each role. */
    role?: Role;
    /** For the screens that come before being signed in. */
    stage?: 'signedOut' | 'roleSetup';
    /** Also open to someone who is signed out. */
    public?: true;
  };
}[keyof AllParams];
