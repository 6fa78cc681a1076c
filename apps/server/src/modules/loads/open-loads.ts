import type { VehicleType } from '@freight-match/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Db } from '../../db';
import { mirror, noteChanges, type Copy } from '../../mirror';
import type { Host, Services } from '../../services';
import { loadClosed, loadPosted, loadReopened } from './events';
import { LoadSet, type OpenLoad } from './load-set';
import { isOpenLoad } from './rows';

interface OpenLoadRow extends Omit<OpenLoad, 'origin' | 'destination' | 'pickupFrom' | 'pickupTo'> {
  originLat: number;
  originLng: number;
  destinationLat: number;
  destinationLng: number;
  pickupFrom: Date;
  pickupTo: Date;
}

const openLoadRows = (db: Db): SelectQueryBuilder<Database, 'loads', OpenLoadRow> =>
  db
    .selectFrom('loads')
    .where(isOpenLoad)
    .select(['id', 'originLat', 'originLng', 'destinationLat', 'destinationLng', 'routeKm'])
    .select(['vehicleType', 'loadType', 'weightKg', 'volumeM3', 'bodies'])
    .select(['pickupFrom', 'pickupTo', 'durationMin']);

/** The open loads by the vehicle that they need. It may hold some whose window has just ended. */
export class OpenLoads implements Copy<OpenLoadRow> {
  private readonly byType: Partial<Record<VehicleType, LoadSet>> = {};

  needing(type: VehicleType): LoadSet {
    return (this.byType[type] ??= new LoadSet());
  }

  add(row: OpenLoadRow): void {
    // Written out, because a spread object takes three times the memory and is slower to read.
    this.needing(row.vehicleType).add({
      id: row.id,
      origin: { lat: row.originLat, lng: row.originLng },
      destination: { lat: row.destinationLat, lng: row.destinationLng },
      routeKm: row.routeKm,
      vehicleType: row.vehicleType,
      loadType: row.loadType,
      weightKg: row.weightKg,
      volumeM3: row.volumeM3,
      bodies: row.bodies,
      pickupFrom: row.pickupFrom.getTime(),
      pickupTo: row.pickupTo.getTime(),
      durationMin: row.durationMin,
    });
  }

  remove(id: string): void {
    for (const loads of Object.values(this.byType)) loads.remove(id);
  }
}

export type ReadOpenLoads = () => Promise<OpenLoads>;

const readers = new WeakMap<Host, ReadOpenLoads>();

/** Every module that asks shares one copy. */
export function mirrorOpenLoads(services: Services, host: Host): ReadOpenLoads {
  const known = readers.get(host);
  if (known) return known;
  for (const event of [loadPosted, loadReopened, loadClosed])
    host.on(event, ({ load }, tx) => noteChanges(tx, 'loads', [load]));
  const read = mirror(services, host, {
    table: 'loads',
    rows: openLoadRows(services.db),
    createCopy: () => new OpenLoads(),
  });
  readers.set(host, read);
  return read;
}
