import { vehicleRoutes } from '@freight-match/core';
import { notFound } from '../../http';
import type { Module } from '../../services';
import { accountClosed, accountPurged, roleChanging } from '../accounts';
import { addVehicle, editVehicle, eraseFleet, removeVehicle, retireFleet } from './fleet';
import { findVehicle, listVehicles, lockFleet } from './queries';

export * from './events';
export { holdsColumn, isActiveShipment, toHolds, type Reading } from './holds';
export { findVehicle, lockVehicle } from './queries';

export const vehiclesModule: Module = ({ db, clock, transact }, host) => {
  host.handle(vehicleRoutes.list, ({ caller, query }) =>
    listVehicles({ db, now: clock() }, caller.id, query),
  );

  host.handle(vehicleRoutes.get, async ({ caller, params }) => {
    const vehicle = await findVehicle({ db, now: clock() }, caller.id, params.id);
    if (!vehicle) throw notFound();
    return vehicle;
  });

  host.handle(vehicleRoutes.add, ({ caller, body }) =>
    transact((tx) => addVehicle(tx, caller.id, body)),
  );

  host.handle(vehicleRoutes.edit, ({ caller, params, body }) =>
    transact((tx) => editVehicle(tx, caller.id, params.id, body)),
  );

  host.handle(vehicleRoutes.remove, async ({ caller, params }) => {
    await transact((tx) => removeVehicle(tx, caller.id, params.id));
    return { ok: true as const };
  });

  // The locks make a racing acceptance finish first, so that the check for shipments sees it.
  host.on(roleChanging, ({ userId }, tx) => lockFleet(tx, userId));
  host.on(accountClosed, ({ userId }, tx) => retireFleet(tx, userId));
  host.on(accountPurged, ({ userId }, tx) => eraseFleet(tx, userId));
};
