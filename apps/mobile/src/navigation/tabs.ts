import type { Role } from '@freight-match/core';
import CircleUser from 'lucide-react-native/icons/circle-user';
import House from 'lucide-react-native/icons/house';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Package from 'lucide-react-native/icons/package';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Route from 'lucide-react-native/icons/route';
import Truck from 'lucide-react-native/icons/truck';
import type { common } from '../i18n/tr/common';
import type { Glyph } from '../ui';
import type { TabParams } from './types';

export interface Tab {
  name: keyof TabParams;
  label: keyof typeof common.tabs;
  icon: Glyph;
  testID: string;
}

const home: Tab = { name: 'Home', label: 'home', icon: House, testID: 'tab-home' };
const profile: Tab = { name: 'Profile', label: 'profile', icon: CircleUser, testID: 'tab-profile' };

export const tabsByRole: Record<Role, Tab[]> = {
  cargo: [
    home,
    { name: 'Shipments', label: 'shipments', icon: Package, testID: 'tab-shipments' },
    { name: 'FindVehicles', label: 'findVehicles', icon: Truck, testID: 'tab-find-vehicles' },
    { name: 'Tracking', label: 'tracking', icon: MapPinned, testID: 'tab-tracking' },
    profile,
  ],
  carrier: [
    home,
    { name: 'FindLoads', label: 'findLoads', icon: PackageSearch, testID: 'tab-find-loads' },
    { name: 'Shipments', label: 'trips', icon: Route, testID: 'tab-shipments' },
    { name: 'Vehicles', label: 'vehicles', icon: Truck, testID: 'tab-vehicles' },
    profile,
  ],
};

const tabNames = new Set<string>(
  Object.values(tabsByRole).flatMap((tabs) => tabs.map((tab) => tab.name)),
);

export const isTab = (name: string): boolean => tabNames.has(name);
