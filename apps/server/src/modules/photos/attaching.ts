import { photoIdOf, type Vehicle } from '@freight-match/core';
import { Refusal } from '../../http';
import type { Tx } from '../../services';
import type { LoadRow } from '../loads';

/** Someone else's photo must look just like one that does not exist. */
const unknownPhoto = (field: string): Refusal =>
  new Refusal(
    422,
    'unknown_photo',
    {
      tr: 'Fotoğraflardan biri bulunamadı ya da iki kez eklenmiş. Kaldırıp yeniden ekleyin.',
      en: 'A photo was not found, or is given twice. Remove it and add it again.',
    },
    { field },
  );

/** A load takes its poster's fresh uploads, and the photos of its company's other loads. */
export async function attachToLoad(tx: Tx, load: LoadRow): Promise<void> {
  if (load.photoUrls.length === 0) return;
  const ids = load.photoUrls.map(photoIdOf);
  if (!ids.every((id) => id !== undefined)) throw unknownPhoto('photoUrls');

  const taken = await tx.db
    .updateTable('photos')
    .set({ looseSince: null })
    .where('id', 'in', ids)
    .where((eb) =>
      eb.or([
        eb('uploaderId', '=', load.ownerId).and('looseSince', 'is not', null),
        eb.exists(
          eb
            .selectFrom('loadPhotos')
            .innerJoin('loads', 'loads.id', 'loadPhotos.loadId')
            .select('loads.id')
            .whereRef('loadPhotos.photoId', '=', 'photos.id')
            .where('loads.companyId', '=', load.companyId),
        ),
      ]),
    )
    .returning('id')
    .execute();
  if (taken.length < ids.length) throw unknownPhoto('photoUrls');

  await tx.db
    .insertInto('loadPhotos')
    .values(taken.map(({ id }) => ({ photoId: id, loadId: load.id })))
    .execute();
}

/** A vehicle's new photo, or the lack of one, replaces the old. */
export async function attachToVehicle(
  tx: Tx,
  vehicle: Vehicle,
  previous: Vehicle | null,
): Promise<void> {
  if (vehicle.photoUrl === (previous?.photoUrl ?? null)) return;
  await tx.db.deleteFrom('photos').where('vehicleId', '=', vehicle.id).execute();
  if (vehicle.photoUrl === null) return;

  const id = photoIdOf(vehicle.photoUrl);
  if (!id) throw unknownPhoto('photoUrl');
  await tx.db
    .updateTable('photos')
    .set({ vehicleId: vehicle.id, looseSince: null })
    .where('id', '=', id)
    .where('uploaderId', '=', vehicle.ownerId)
    .where('looseSince', 'is not', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => unknownPhoto('photoUrl'));
}
