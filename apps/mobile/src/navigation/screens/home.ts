import { CargoHome } from '../../screens/cargo/CargoHome';
import { CarrierHome } from '../../screens/carrier/CarrierHome';
import type { ScreenEntry } from '../types';

export const homeScreens: ScreenEntry[] = [
  { name: 'Home', component: CargoHome, path: 'home', role: 'cargo' },
  { name: 'Home', component: CarrierHome, path: 'home', role: 'carrier' },
];
