import type { Db } from '../../db';
import { notFound } from '../../http';
import type { Caller } from '../../services';
import { sightOfLoad } from '../loads';
import { isPartyTo, isStanding } from '../shipments';
import type { Reading } from '../vehicles';

/** Its owner sees a vehicle, and so does the cargo side of a shipment that it carries or carried. */
async function seesVehicle(db: Db, caller: Caller, vehicleId: string): Promise<boolean> {
  const seen = await db
    .selectFrom('vehicles')
    .innerJoin('users', 'users.id', 'vehicles.ownerId')
    .select('vehicles.id')
    .where('vehicles.id', '=', vehicleId)
    .where('users.deletionRequestedAt', 'is', null)
    .where((eb) =>
      eb('vehicles.ownerId', '=', caller.id).or(
        eb.exists(
          eb
            .selectFrom('shipments')
            .select('shipments.id')
            .where('shipments.vehicleId', '=', vehicleId)
            .where(isPartyTo(caller))
            .where(isStanding),
        ),
      ),
    )
    .executeTakeFirst();
  return seen !== undefined;
}

async function seesAnyLoad(reading: Reading, caller: Caller, photoId: string): Promise<boolean> {
  const newestFirst = await reading.db
    .selectFrom('loadPhotos')
    .select('loadId')
    .where('photoId', '=', photoId)
    .orderBy('loadId', 'desc')
    .execute();
  for (const { loadId } of newestFirst) if (await sightOfLoad(reading, caller, loadId)) return true;
  return false;
}

/** A photo is for those who may see its record, and for its uploader until it has one. */
export async function readPhoto(reading: Reading, caller: Caller, id: string): Promise<Buffer> {
  const photo = reading.db.selectFrom('photos').where('id', '=', id);
  const { uploaderId, vehicleId, looseSince } = await photo
    .select(['uploaderId', 'vehicleId', 'looseSince'])
    .executeTakeFirstOrThrow(notFound);

  const maySee = looseSince
    ? uploaderId === caller.id
    : await (vehicleId
        ? seesVehicle(reading.db, caller, vehicleId)
        : seesAnyLoad(reading, caller, id));
  if (!maySee) throw notFound();
  return (await photo.select('jpeg').executeTakeFirstOrThrow(notFound)).jpeg;
}
