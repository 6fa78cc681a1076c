import { HOUR_MS, SECOND_MS } from '@freight-match/core';
import type { Module } from '../../services';
import { accountClosed, accountPurged, roleChanging } from '../accounts';
import { shipmentCancelled, shipmentLoaded, shipmentStarted } from '../shipments';
import { vehicleRemoved } from '../vehicles';
import { serveAccounts } from './account-routes';
import { forgetForeignCodeLists, refreshWithAnyAccount } from './code-lists';
import { removeCrew } from './crews';
import { beforeRoleChange, eraseUser, stopReporting } from './departures';
import { districtsOf } from './districts';
import { queueChanged } from './events';
import { createQueue } from './queue';
import { serveReports } from './report-routes';
import { followDeparture, reportAutomatically, withdrawShipment } from './shipment-reports';

export { codeListsFor } from './code-lists';
export { readDistricts, resolveEnd } from './districts';
export { LOOKALIKE_REACH_MS, onSameLane, shareHours } from './lookalikes';
export { prepareReports, type Preparation } from './prepare';
export { knownFingerprints, listReports, type Reader } from './queries';
export { saveReports, type NewReport } from './reports';
export { isNotWithdrawn, showReport, type ReportRow } from './rows';

export const etdsModule: Module = async (services, host) => {
  const leftOver = districtsOf(services)?.leftOver;
  if (leftOver?.length)
    services.log.warn({ districts: leftOver }, "districts differ between U-ETDS's list and ours");
  await forgetForeignCodeLists(services);

  serveAccounts(services, host);
  serveReports(services, host);

  const queue = createQueue(services, () => sender.wake());
  const sender = host.every('send-etds-reports', SECOND_MS, queue.dispatch);
  host.on(queueChanged, (_, tx) => void tx.afterCommit(sender.wake));
  host.onClose(queue.idle);
  host.every('refresh-etds-code-lists', HOUR_MS, () => refreshWithAnyAccount(services));

  host.on(shipmentLoaded, ({ shipment }, tx) => reportAutomatically(tx, services, shipment));
  host.on(shipmentStarted, (change, tx) => followDeparture(tx, services, change));
  host.on(shipmentCancelled, ({ shipment }, tx) => withdrawShipment(tx, shipment));
  host.on(vehicleRemoved, ({ vehicle }, tx) => removeCrew(tx, vehicle.ownerId, vehicle.id));
  host.on(roleChanging, ({ userId }, tx) => beforeRoleChange(tx, userId));
  host.on(accountClosed, ({ userId }, tx) => stopReporting(tx, userId));
  host.on(accountPurged, ({ userId }, tx) => eraseUser(tx, userId));
};
