import { photoUrlOf, UNATTACHED_PHOTO_LIFE_MS } from '@freight-match/core';
import { sql } from 'kysely';
import type { Tx } from '../../services';
import type { Departure } from '../accounts';
import { isStanding } from '../shipments';

export async function sweepLoosePhotos(tx: Tx): Promise<void> {
  const tooOld = new Date(tx.now.getTime() - UNATTACHED_PHOTO_LIFE_MS);
  await tx.db.deleteFrom('photos').where('looseSince', '<', tooOld).execute();
}

/** A deleted vehicle's photo stays only where a shipment still shows it. */
export async function eraseVehiclePhoto(tx: Tx, vehicleId: string): Promise<void> {
  await tx.db
    .deleteFrom('photos')
    .where('vehicleId', '=', vehicleId)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('shipments')
            .select('id')
            .where('shipments.vehicleId', '=', vehicleId)
            .where(isStanding),
        ),
      ),
    )
    .execute();
}

/** Erases what the user uploaded, and what former colleagues put on the loads erased with them. */
export async function erasePhotosOf(
  tx: Tx,
  { userId, companyId, lastMember }: Departure,
): Promise<void> {
  const uses = tx.db
    .selectFrom('loadPhotos')
    .innerJoin('loads', 'loads.id', 'loadPhotos.loadId')
    .innerJoin('photos', 'photos.id', 'loadPhotos.photoId');

  const onKeptLoads = await uses
    .select(['loadId', 'photoId'])
    .where('uploaderId', '=', userId)
    .execute();
  for (const { loadId, photoId } of onKeptLoads)
    await tx.db
      .updateTable('loads')
      .set({ photoUrls: sql`array_remove(photo_urls, ${photoUrlOf(photoId)})` })
      .where('id', '=', loadId)
      .execute();
  await tx.db.deleteFrom('photos').where('uploaderId', '=', userId).execute();

  if (!lastMember) return;
  const onErasedLoads = uses.select('photoId').where('loads.companyId', '=', companyId);
  await tx.db.deleteFrom('photos').where('id', 'in', onErasedLoads).execute();
}
