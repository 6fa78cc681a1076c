import type { Kysely } from 'kysely';
import type { AccountsTables } from './accounts';
import type { AvailabilityTables } from './availability';
import type { BaseTables } from './base';
import type { EtdsTables } from './etds';
import type { LoadsTables } from './loads';
import type { NotificationsTables } from './notifications';
import type { OffersTables } from './offers';
import type { PhotosTables } from './photos';
import type { ShipmentsTables } from './shipments';
import type { TrackingTables } from './tracking';
import type { VehiclesTables } from './vehicles';

export interface Database
  extends
    BaseTables,
    AccountsTables,
    NotificationsTables,
    VehiclesTables,
    LoadsTables,
    OffersTables,
    ShipmentsTables,
    TrackingTables,
    AvailabilityTables,
    EtdsTables,
    PhotosTables {}

/** What a query runs on: `services.db`, or `tx.db` inside a transaction. */
export type Db = Kysely<Database>;
