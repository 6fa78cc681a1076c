import {
  newerOf,
  type Page,
  type PageQuery,
  type Position,
  type TrackedVehicle,
  type TrailPoint,
} from '@freight-match/core';
import * as z from 'zod';
import type { Db } from '../../db';
import { decodeCursor, mapPage, toPage } from '../../http';
import type { Caller } from '../../services';
import { isPartyTo } from '../shipments';
import { livePositionOf } from './track';

/** Two weeks of history. The trail of a longer trip shows its end. */
const MAX_TRAIL_POINTS = 4032;

export async function readHistory(
  db: Db,
  shipmentId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Position>> {
  const rows = await db
    .selectFrom('positions')
    .selectAll()
    .where('shipmentId', '=', shipmentId)
    .where('slot', '>', decodeCursor(z.int32(), cursor) ?? -1)
    .orderBy('slot')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, ({ slot }) => slot);
  return mapPage(page, (row) => ({ ...row, at: row.at.toISOString() }));
}

export async function readTrail(db: Db, shipmentId: string): Promise<TrailPoint[]> {
  const rows = await db
    .selectFrom('positions')
    .select(['lat', 'lng', 'at'])
    .where('shipmentId', '=', shipmentId)
    .orderBy('slot', 'desc')
    .limit(MAX_TRAIL_POINTS)
    .execute();
  return rows.reverse().map((row) => ({ ...row, at: row.at.toISOString() }));
}

export async function readFleet(db: Db, caller: Caller): Promise<TrackedVehicle[]> {
  const rows = await db
    .selectFrom('tracks')
    .innerJoin('shipments', 'shipments.id', 'tracks.shipmentId')
    .innerJoin('loads', 'loads.id', 'shipments.loadId')
    .innerJoin('users', 'users.id', 'tracks.carrierId')
    .select(['shipmentId', 'plan', 'progress', 'winding', 'vehicleId', 'plate', 'etaAt'])
    .select(['origin', 'destination', 'vehicleType', 'users.name as carrierName'])
    .where('tracks.companyId', '=', caller.companyId)
    .where('endedAt', 'is', null)
    .where(isPartyTo(caller))
    .orderBy('shipmentId')
    .execute();

  const vehicles = new Map<string, TrackedVehicle>();
  for (const row of rows) {
    const { shipmentId: id, vehicleId, plate, vehicleType, carrierName, origin, destination } = row;
    const position = livePositionOf(row);
    const etaAt = position?.etaAt ?? row.etaAt?.toISOString() ?? null;
    const known = vehicles.get(vehicleId);
    vehicles.set(vehicleId, {
      vehicleId,
      plate,
      vehicleType,
      carrierName,
      position: newerOf(known?.position ?? null, position),
      shipments: [...(known?.shipments ?? []), { id, origin, destination, etaAt }],
    });
  }
  return [...vehicles.values()];
}
