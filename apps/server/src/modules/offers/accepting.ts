import type { RoadRoute } from '@freight-match/core';
import type { Geo } from '@freight-match/geo';
import { notFound } from '../../http';
import type { CargoCaller, Services, Tx } from '../../services';
import { aboutLoad, closeLoads, loadColumns, loadNotOpen, selectLoad, takesOffers } from '../loads';
import { notify } from '../notifications';
import { assignShipment } from '../shipments';
import { findVehicle, lockVehicle } from '../vehicles';
import { offerNotPending, settleOffers, withdrawMisfits } from './closing';
import { checkFit } from './making';

export interface Acceptance {
  offerId: string;
  loadId: string;
  carrierId: string;
  vehicleId: string;
  route: RoadRoute;
}

/** Finds the exact route, which may take a network call and so comes before the transaction. */
export async function prepareAcceptance(
  { db, geo }: Services,
  caller: CargoCaller,
  offerId: string,
): Promise<Acceptance> {
  const found = await db
    .selectFrom('offers')
    .innerJoin('loads', 'loads.id', 'offers.loadId')
    .select([...loadColumns, 'routePolyline', 'carrierId', 'vehicleId'])
    .where('offers.id', '=', offerId)
    .where('companyId', '=', caller.companyId)
    .executeTakeFirstOrThrow(notFound);
  // A door can lie where no road reaches though its rounded point does not.
  const route = (await geo.route(found.origin, found.destination, found.vehicleType)) ?? {
    distanceKm: found.routeKm,
    durationMin: found.durationMin,
    polyline: found.routePolyline,
    estimated: true,
  };
  return {
    offerId,
    loadId: found.id,
    carrierId: found.carrierId,
    vehicleId: found.vehicleId,
    route,
  };
}

/** Gives the id of the new shipment. */
export async function acceptOffer(tx: Tx, geo: Geo, acceptance: Acceptance): Promise<string> {
  const { offerId, loadId, carrierId, vehicleId, route } = acceptance;
  const vehicle = await lockVehicle(tx, carrierId, vehicleId);
  const open = await selectLoad(tx.db, loadId).forNoKeyUpdate().executeTakeFirstOrThrow();
  if (!takesOffers(open, tx.now)) throw loadNotOpen();
  const [offer] = await settleOffers(tx, 'accepted', (eb) => eb('id', '=', offerId));
  if (!offer || !vehicle) throw offerNotPending();
  checkFit(vehicle, open, 409);

  // Closing the load rejects the other offers.
  const [load = open] = await closeLoads(tx, 'assigned', (eb) => eb('id', '=', loadId));
  const shipmentId = await assignShipment(tx, geo, { offer, load, vehicle, route });
  await notify(
    tx,
    { userId: carrierId },
    {
      type: 'offer_accepted',
      loadId,
      offerId,
      shipmentId,
      text: aboutLoad(load, {
        tr: 'yük sizin. Yükleme kodunu yükleme yerinde alacaksınız.',
        en: 'the load is yours. You get the loading code at the pickup.',
      }),
    },
  );
  await withdrawMisfits(tx, (await findVehicle(tx, carrierId, vehicleId)) ?? vehicle);
  return shipmentId;
}
