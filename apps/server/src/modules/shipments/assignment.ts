import {
  codeKind,
  holdsDuring,
  spanOfLoad,
  type Point,
  type RoadRoute,
  type Vehicle,
} from '@freight-match/core';
import type { Geo } from '@freight-match/geo';
import { newId } from '../../db';
import type { Tx } from '../../services';
import type { LoadRow } from '../loads';
import { tellParties } from './access';
import { issueCodes } from './codes';
import { shipmentAssigned } from './events';
import { emptyKmAvoidedBy, shareRunSaving } from './savings';

/** An accepted offer, with its vehicle locked and known to fit. */
export interface Deal {
  offer: { id: string; priceKurus: number; startsFrom: Point | null };
  load: LoadRow;
  vehicle: Vehicle;
  route: RoadRoute;
}

async function runFor(tx: Tx, { vehicle, load }: Deal): Promise<string> {
  const [companion] = holdsDuring(vehicle.holds, spanOfLoad(load));
  if (!companion) return newId();
  const { runId } = await tx.db
    .selectFrom('shipments')
    .select('runId')
    .where('id', '=', companion.shipmentId)
    .executeTakeFirstOrThrow();
  return runId;
}

export async function assignShipment(tx: Tx, geo: Geo, deal: Deal): Promise<string> {
  const { offer, load, vehicle, route } = deal;
  const shipment = await tx.db
    .insertInto('shipments')
    .values({
      id: newId(),
      loadId: load.id,
      offerId: offer.id,
      companyId: load.companyId,
      cargoOwnerId: load.ownerId,
      carrierId: vehicle.ownerId,
      vehicleId: vehicle.id,
      runId: await runFor(tx, deal),
      plate: vehicle.plate,
      status: 'assigned',
      priceKurus: offer.priceKurus,
      routePolyline: route.polyline,
      routeEstimated: route.estimated,
      distanceKm: route.distanceKm,
      durationMin: route.durationMin,
      avoidedEmptyKm: emptyKmAvoidedBy(geo, load, vehicle, offer.startsFrom),
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await issueCodes(tx, shipment.id, codeKind.options);
  if (shipment.avoidedEmptyKm !== null) await shareRunSaving(tx, shipment.runId);
  await tx.emit(shipmentAssigned, { shipment, load });
  tellParties(tx, shipment, 'shipments', 'vehicles', 'loads', 'offers');
  return shipment.id;
}
