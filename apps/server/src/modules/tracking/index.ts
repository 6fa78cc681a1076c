import { SECOND_MS, shareLinkRoutes, trackingRoutes } from '@freight-match/core';
import { notFound } from '../../http';
import type { Caller, Module } from '../../services';
import { accountClosed, accountPurged, memberRemoved, roleChanging } from '../accounts';
import {
  findShipment,
  lockShipment,
  shipmentCancelled,
  shipmentDelivered,
  shipmentStarted,
} from '../shipments';
import { ALERT_BATCH, tellOfSilence } from './alerts';
import { createIntake } from './intake';
import { readFleet, readHistory, readTrail } from './reading';
import { REVIEW_BATCH, reviewTracks } from './review';
import { serveWatcher } from './rooms';
import { createLink, findLink, openLink, revokeCompanyLinks, revokeLink } from './share-links';
import { closeTrack, eraseTracks, openTrack, readLivePosition } from './track';
import { takeUpload } from './upload';

export const trackingModule: Module = (services, host) => {
  const { db, clock, geo, transact } = services;
  const intake = createIntake(services);

  /** The id of the shipment in the path, for its parties alone. */
  async function ownShipmentId({
    caller,
    params,
  }: {
    caller: Caller;
    params: { id: string };
  }): Promise<string> {
    if (!(await findShipment(db, caller, params.id))) throw notFound();
    return params.id;
  }

  host.handle(trackingRoutes.upload, async ({ caller, body }) => ({
    results: await takeUpload(intake, caller.id, body, clock().getTime()),
  }));

  host.handle(trackingRoutes.latest, async (call) => ({
    position: await readLivePosition(db, await ownShipmentId(call)),
  }));

  host.handle(trackingRoutes.history, async (call) =>
    readHistory(db, await ownShipmentId(call), call.query),
  );

  host.handle(trackingRoutes.trail, async (call) => ({
    points: await readTrail(db, await ownShipmentId(call)),
  }));

  host.handle(trackingRoutes.fleet, async ({ caller }) => ({
    vehicles: await readFleet(db, caller),
  }));

  host.handle(shareLinkRoutes.create, ({ caller, params, body }) =>
    transact(async (tx) =>
      createLink(tx, await lockShipment(tx, caller, params.id), body.withCode),
    ),
  );

  host.handle(shareLinkRoutes.show, async (call) => ({
    link: await findLink(db, await ownShipmentId(call)),
  }));

  host.handle(shareLinkRoutes.revoke, async ({ caller, params }) => {
    await transact(async (tx) => revokeLink(tx, await lockShipment(tx, caller, params.id)));
    return { ok: true as const };
  });

  host.handle(shareLinkRoutes.open, ({ params }) => openLink(db, params.token));

  host.onSocket((socket, caller) => serveWatcher(services, socket, caller));

  host.on(shipmentStarted, (change, tx) => openTrack(tx, change));
  host.on(shipmentDelivered, ({ shipment }, tx) => closeTrack(tx, shipment.id));
  for (const ended of [shipmentDelivered, shipmentCancelled])
    host.on(ended, ({ shipment }, tx) => revokeLink(tx, shipment));
  for (const left of [memberRemoved, roleChanging, accountClosed])
    host.on<{ companyId: string | null }>(left, ({ companyId }, tx) =>
      revokeCompanyLinks(tx, companyId),
    );
  host.on(accountPurged, (leaver, tx) => eraseTracks(tx, leaver));

  host.every('review-tracks', 2 * SECOND_MS, async () => {
    while ((await transact((tx) => reviewTracks(tx, geo))) === REVIEW_BATCH);
  });

  host.every('tell-of-silence', 30 * SECOND_MS, async () => {
    while ((await transact(tellOfSilence)) === ALERT_BATCH);
  });
};
