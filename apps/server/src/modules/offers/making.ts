import {
  describeMisfits,
  formatTry,
  misfits,
  toKurus,
  type NewOffer,
  type Vehicle,
} from '@freight-match/core';
import { newId } from '../../db';
import { notFound, Refusal } from '../../http';
import type { Tx } from '../../services';
import { aboutLoad, loadNotOpen, selectLoad, takesOffers, type LoadRow } from '../loads';
import { notify } from '../notifications';
import { lockVehicle } from '../vehicles';
import { offerMade } from './events';

export function checkFit(vehicle: Vehicle, load: LoadRow, status: 409 | 422): void {
  const found = misfits(vehicle, load);
  if (found.length > 0)
    throw new Refusal(status, 'vehicle_unfit', describeMisfits(found), { field: 'vehicleId' });
}

const alreadyOffered = (): Refusal =>
  new Refusal(409, 'already_offered', {
    tr: 'Bu yüke bekleyen bir teklifiniz var. Yenisini vermek için önce onu geri çekin.',
    en: 'You have a pending offer on this load. Withdraw it to make another.',
  });

export async function makeOffer(
  tx: Tx,
  carrierId: string,
  loadId: string,
  { vehicleId, priceTry, note, from }: NewOffer,
): Promise<string> {
  const vehicle = await lockVehicle(tx, carrierId, vehicleId);
  if (!vehicle)
    throw new Refusal(
      404,
      'not_found',
      { tr: 'Araçlarınızdan birini seçin.', en: 'Choose one of your own vehicles.' },
      { field: 'vehicleId' },
    );
  // The lock keeps the load open until this offer is in, so that closing it rejects this one too.
  const load = await selectLoad(tx.db, loadId).forShare().executeTakeFirstOrThrow(notFound);
  if (!takesOffers(load, tx.now)) throw loadNotOpen();
  checkFit(vehicle, load, 422);

  const offer = await tx.db
    .insertInto('offers')
    .values({
      id: newId(),
      loadId,
      carrierId,
      vehicleId,
      priceKurus: toKurus(priceTry),
      note: note || null,
      startsFrom: from && JSON.stringify(from),
      status: 'pending',
      createdAt: tx.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(alreadyOffered);

  const owners = { companyId: load.companyId };
  const price = formatTry(priceTry);
  await notify(tx, owners, {
    type: 'offer',
    loadId,
    offerId: offer.id,
    text: aboutLoad(load, { tr: `${price} teklif geldi.`, en: `an offer of ${price}.` }),
  });
  await tx.emit(offerMade, { offer, load });
  tx.changed(owners, 'offers');
  tx.changed({ userId: carrierId }, 'offers');
  return offer.id;
}
