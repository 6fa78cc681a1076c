import { shipmentRoutes, type CodeKind, type Shipment } from '@freight-match/core';
import { Refusal } from '../../http';
import type { Module, Tx } from '../../services';
import { accountClosed, accountPurged, memberRemoved, roleChanging } from '../accounts';
import type { Reader } from '../loads';
import { lockShipment, type ShipmentRow } from './access';
import { beforeDeletion, beforeRoleChange, eraseShipments, handOverShipments } from './departures';
import { enterCode, renewCode } from './handover';
import { cancelShipment, markDelivered, startTrip } from './steps';
import { listShipments, readShipment } from './views';

export { findShipment, isPartyTo, isStanding, lockShipment, type ShipmentRow } from './access';
export { assignShipment } from './assignment';
export * from './events';
export { readShipment } from './views';

type ShipmentCall = Reader & { params: { id: string } };

export const shipmentsModule: Module = ({ db, clock, transact }, host) => {
  /** Acts on the caller's own shipment, locked, and answers with its new state. */
  const act = (
    call: ShipmentCall,
    action: (tx: Tx, shipment: ShipmentRow) => Promise<void>,
  ): Promise<Shipment> =>
    transact(async (tx) => {
      await action(tx, await lockShipment(tx, call.caller, call.params.id));
      return readShipment(tx, call, call.params.id);
    });

  const takeCode =
    (kind: CodeKind) =>
    async (call: ShipmentCall & { body: { code: string } }): Promise<Shipment> => {
      const { caller, params, body } = call;
      const outcome = await transact(
        async (tx) =>
          (await enterCode(tx, caller, params.id, { kind, code: body.code })) ??
          readShipment(tx, call, params.id),
      );
      if (outcome instanceof Refusal) throw outcome;
      return outcome;
    };

  host.handle(shipmentRoutes.list, (call) => listShipments({ db, now: clock() }, call, call.query));

  host.handle(shipmentRoutes.get, (call) =>
    readShipment({ db, now: clock() }, call, call.params.id),
  );

  host.handle(shipmentRoutes.enterLoadingCode, takeCode('loading'));
  host.handle(shipmentRoutes.enterDeliveryCode, takeCode('delivery'));

  host.handle(shipmentRoutes.start, (call) =>
    act(call, async (tx, { id, status }) => {
      // A phone whose first reply was lost must hear "yes", or it would never share its position.
      if (status !== 'in_transit') await startTrip(tx, id);
    }),
  );

  host.handle(shipmentRoutes.confirmDelivery, (call) =>
    act(call, (tx, { id }) => markDelivered(tx, id, 'cargo')),
  );

  host.handle(shipmentRoutes.renewCode, (call) =>
    act(call, (tx, shipment) => renewCode(tx, shipment, call.body.kind)),
  );

  host.handle(shipmentRoutes.cancel, (call) =>
    act(call, (tx, { id }) => cancelShipment(tx, id, call.caller.role)),
  );

  host.on(memberRemoved, (leaver, tx) => handOverShipments(tx, leaver));
  host.on(roleChanging, (leaver, tx) => beforeRoleChange(tx, leaver));
  host.on(accountClosed, (leaver, tx) => beforeDeletion(tx, leaver));
  host.on(accountPurged, (leaver, tx) => eraseShipments(tx, leaver));
};
