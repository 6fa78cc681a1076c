import type { Module } from '../services';
import { accountsModule } from './accounts';
import { availabilityModule } from './availability';
import { etdsModule } from './etds';
import { etdsSheetsModule } from './etds-sheets';
import { loadsModule } from './loads';
import { notificationsModule } from './notifications';
import { offersModule } from './offers';
import { photosModule } from './photos';
import { placesModule } from './places';
import { routingModule } from './routing';
import { sessionsModule } from './sessions';
import { shipmentsModule } from './shipments';
import { trackingModule } from './tracking';
import { vehiclesModule } from './vehicles';

/** Listeners of an event run in this order. */
export const modules: readonly Module[] = [
  sessionsModule,
  accountsModule,
  notificationsModule,
  placesModule,
  vehiclesModule,
  loadsModule,
  shipmentsModule,
  offersModule,
  trackingModule,
  availabilityModule,
  etdsModule,
  etdsSheetsModule,
  routingModule,
  photosModule,
];
