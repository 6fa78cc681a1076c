import { HOUR_MS, MAX_PHOTO_BYTES, photoRoutes, photoUrlOf } from '@freight-match/core';
import { newId } from '../../db';
import type { Module } from '../../services';
import { accountPurged } from '../accounts';
import { loadPosted } from '../loads';
import { vehicleRemoved, vehicleSaved } from '../vehicles';
import { attachToLoad, attachToVehicle } from './attaching';
import { cleanJpeg } from './clean';
import { erasePhotosOf, eraseVehiclePhoto, sweepLoosePhotos } from './erasing';
import { readPhoto } from './serving';

const uploadLimit = { max: 120, windowMs: HOUR_MS };

export const photosModule: Module = ({ db, clock, transact }, host) => {
  host.handle(
    photoRoutes.upload,
    async ({ caller, body }) => {
      const jpeg = await cleanJpeg(body.bytes);
      return transact(async (tx) => {
        const id = newId();
        await tx.db
          .insertInto('photos')
          .values({ id, uploaderId: caller.id, looseSince: tx.now, jpeg })
          .execute();
        return { id, url: photoUrlOf(id) };
      });
    },
    { limit: uploadLimit, maxBytes: MAX_PHOTO_BYTES },
  );

  host.handle(photoRoutes.get, async ({ caller, params }) => ({
    bytes: await readPhoto({ db, now: clock() }, caller, params.id),
    contentType: 'image/jpeg',
  }));

  host.on(loadPosted, ({ load }, tx) => attachToLoad(tx, load));
  host.on(vehicleSaved, ({ vehicle, previous }, tx) => attachToVehicle(tx, vehicle, previous));
  host.on(vehicleRemoved, ({ vehicle }, tx) => eraseVehiclePhoto(tx, vehicle.id));
  host.on(accountPurged, (leaver, tx) => erasePhotosOf(tx, leaver));

  host.every('sweep-photos', HOUR_MS, () => transact(sweepLoosePhotos));
};
