// The ways in which a pending offer ends without being accepted.
import {
  misfits,
  type LoadStatus,
  type OfferStatus,
  type Text,
  type Vehicle,
} from '@freight-match/core';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Database } from '../../db';
import { Refusal } from '../../http';
import type { Tx } from '../../services';
import { aboutLoad, loadColumns, loadOf, type LoadRow } from '../loads';
import { notify, notifyEach } from '../notifications';
import { offerWithdrawn, type OfferRow } from './events';

type WhichOffers = ExpressionOrFactory<Database, 'offers', SqlBool>;

export const offerNotPending = (): Refusal =>
  new Refusal(409, 'offer_not_pending', {
    tr: 'Bu teklif artık geçerli değil.',
    en: 'This offer no longer stands.',
  });

/** One guarded write: an offer that is no longer pending is left alone, and is not returned. */
export async function settleOffers(
  tx: Tx,
  status: Exclude<OfferStatus, 'pending'>,
  which: WhichOffers,
): Promise<OfferRow[]> {
  const settled = await tx.db
    .updateTable('offers')
    .set({ status })
    .where('status', '=', 'pending')
    .where(which)
    .returningAll()
    .execute();
  for (const { carrierId } of settled) tx.changed({ userId: carrierId }, 'offers', 'loads');
  return settled;
}

const rejectionWords: Partial<Record<LoadStatus, Text>> = {
  assigned: { tr: 'başka bir teklif kabul edildi.', en: 'another offer was accepted.' },
  cancelled: { tr: 'ilan iptal edildi.', en: 'the load was cancelled.' },
  expired: { tr: 'ilanın süresi doldu.', en: 'the load has expired.' },
};

export async function rejectOffersOn(tx: Tx, load: LoadRow): Promise<void> {
  const words = rejectionWords[load.status];
  if (!words) return;
  const rejected = await settleOffers(tx, 'rejected', (eb) => eb('loadId', '=', load.id));
  await notifyEach(
    tx,
    rejected.map(({ id, carrierId }) => ({
      userId: carrierId,
      type: 'offer_rejected',
      loadId: load.id,
      offerId: id,
      text: aboutLoad(load, words),
    })),
  );
  tx.changed({ companyId: load.companyId }, 'offers');
}

/** Withdraws offers and tells their cargo owners, and the carrier too if it was not their doing. */
export async function withdrawOffers(
  tx: Tx,
  which: WhichOffers,
  cause: 'carrier' | 'misfit',
): Promise<number> {
  const withdrawn = await settleOffers(tx, 'withdrawn', which);
  for (const offer of withdrawn) {
    const { id: offerId, loadId, carrierId } = offer;
    const load = await loadOf(tx.db, { loadId });
    const text = aboutLoad(
      load,
      cause === 'carrier'
        ? { tr: 'araç sahibi teklifini geri çekti.', en: 'a carrier withdrew their offer.' }
        : {
            tr: 'araç artık bu yükü alamadığı için teklif geri çekildi.',
            en: 'an offer was withdrawn because its vehicle can no longer take the load.',
          },
    );
    const message = { type: 'offer_withdrawn', loadId, offerId, text } as const;
    await notify(tx, { companyId: load.companyId }, message);
    if (cause === 'misfit') await notify(tx, { userId: carrierId }, message);
    await tx.emit(offerWithdrawn, { offer });
    tx.changed({ companyId: load.companyId }, 'offers');
  }
  return withdrawn.length;
}

/** After a vehicle was booked or edited. The caller holds its lock. */
export async function withdrawMisfits(tx: Tx, vehicle: Vehicle): Promise<void> {
  const pending = await tx.db
    .selectFrom('offers')
    .innerJoin('loads', 'loads.id', 'offers.loadId')
    .select([...loadColumns, 'offers.id as offerId'])
    .where('offers.vehicleId', '=', vehicle.id)
    .where('offers.status', '=', 'pending')
    .execute();
  const unfit = pending.filter((load) => misfits(vehicle, load).length > 0);
  if (unfit.length === 0) return;
  const ids = unfit.map(({ offerId }) => offerId);
  await withdrawOffers(tx, (eb) => eb('id', 'in', ids), 'misfit');
}
