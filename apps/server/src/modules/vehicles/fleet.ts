import { totalUsage, type NewVehicle, type Text, type Vehicle } from '@freight-match/core';
import { isUniqueViolation, newId } from '../../db';
import { notFound, Refusal } from '../../http';
import type { Tx } from '../../services';
import { vehicleRemoved, vehicleSaved } from './events';
import { lockVehicle } from './queries';

type Details = Omit<Vehicle, 'id' | 'ownerId' | 'active' | 'holds'>;

const detailsOf = ({ body, volumeM3, homeBase, photoUrl, ...rest }: NewVehicle): Details => ({
  ...rest,
  body: body ?? null,
  volumeM3: volumeM3 ?? null,
  homeBase: homeBase ?? null,
  photoUrl: photoUrl ?? null,
});

const stored = (details: Details): Omit<Details, 'homeBase'> & { homeBase: string | null } => ({
  ...details,
  homeBase: details.homeBase && JSON.stringify(details.homeBase),
});

function refuseTakenPlate(error: unknown): never {
  if (!isUniqueViolation(error, 'vehicles_plate_unique')) throw error;
  throw new Refusal(
    422,
    'plate_taken',
    { tr: 'Bu plaka zaten kayıtlı.', en: 'This plate is already registered.' },
    { field: 'plate' },
  );
}

const booked = (text: Text, field?: string): Refusal =>
  new Refusal(409, 'vehicle_booked', text, { field });

/** The first field whose change would break the promise made to a cargo owner. */
function brokenPromise(before: Vehicle, after: Details): keyof Details | undefined {
  const volumeFloor = before.volumeM3 ?? totalUsage(before.holds).m3;
  if (after.capacityKg < before.capacityKg) return 'capacityKg';
  if (after.volumeM3 !== null && after.volumeM3 < volumeFloor) return 'volumeM3';
  if (after.plate !== before.plate) return 'plate';
  if (after.type !== before.type) return 'type';
  if (before.body !== null && after.body !== before.body) return 'body';
  return undefined;
}

async function announceSaved(tx: Tx, vehicle: Vehicle, previous: Vehicle | null): Promise<Vehicle> {
  await tx.emit(vehicleSaved, { vehicle, previous });
  tx.changed({ userId: vehicle.ownerId }, 'vehicles');
  return vehicle;
}

export async function addVehicle(tx: Tx, ownerId: string, input: NewVehicle): Promise<Vehicle> {
  const [id, details] = [newId(), detailsOf(input)];
  await tx.db
    .insertInto('vehicles')
    .values({ ...stored(details), id, ownerId, createdAt: tx.now })
    .execute()
    .catch(refuseTakenPlate);
  return announceSaved(tx, { ...details, id, ownerId, active: true, holds: [] }, null);
}

export async function editVehicle(
  tx: Tx,
  ownerId: string,
  id: string,
  input: NewVehicle,
): Promise<Vehicle> {
  const before = await lockVehicle(tx, ownerId, id);
  if (!before) throw notFound();
  const details = detailsOf(input);
  const field = before.holds.length > 0 ? brokenPromise(before, details) : undefined;
  if (field)
    throw booked(
      {
        tr: 'Araç bir yüke ayrılmışken küçültülemez; plakası, tipi ve kasası değiştirilemez.',
        en: 'A booked vehicle cannot be made smaller, or change its plate, type or body.',
      },
      field,
    );
  await tx.db
    .updateTable('vehicles')
    .set(stored(details))
    .where('id', '=', id)
    .execute()
    .catch(refuseTakenPlate);
  return announceSaved(tx, { ...before, ...details }, before);
}

export async function removeVehicle(tx: Tx, ownerId: string, id: string): Promise<void> {
  const vehicle = await lockVehicle(tx, ownerId, id);
  if (!vehicle) throw notFound();
  if (vehicle.holds.length > 0)
    throw booked({
      tr: 'Bu araç bir yüke ayrılmış. Taşıma bitince silebilirsiniz.',
      en: 'This vehicle is booked. You can delete it once the shipment ends.',
    });
  await tx.db.updateTable('vehicles').set({ active: false }).where('id', '=', id).execute();
  await tx.emit(vehicleRemoved, { vehicle });
  tx.changed({ userId: ownerId }, 'vehicles');
}

export async function retireFleet(tx: Tx, ownerId: string): Promise<void> {
  await tx.db
    .updateTable('vehicles')
    .set({ active: false })
    .where('ownerId', '=', ownerId)
    .execute();
}

export async function eraseFleet(tx: Tx, ownerId: string): Promise<void> {
  await tx.db
    .updateTable('vehicles')
    .set({ active: false, plate: '', homeBase: null, photoUrl: null })
    .where('ownerId', '=', ownerId)
    .execute();
}
