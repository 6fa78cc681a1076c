import {
  availabilityRoutes,
  fleetRoutes,
  HOUR_MS,
  inviteRoutes,
  MINUTE_MS,
  savedSearchRoutes,
  vehicleSearchRoutes,
  type Demand,
  type Page,
} from '@freight-match/core';
import { mirror } from '../../mirror';
import type { Host, Job, Module, Services, Tx } from '../../services';
import { accountClosed, accountPurged, roleChanging } from '../accounts';
import { loadClosed, loadReopened, mirrorOpenLoads } from '../loads';
import { offerMade, offerWithdrawn } from '../offers';
import {
  shipmentAssigned,
  shipmentCancelled,
  shipmentDelivered,
  shipmentLoaded,
} from '../shipments';
import { vehicleRemoved, vehicleSaved, type Reading } from '../vehicles';
import { forgetAlertsOf, sendNextAlerts } from './alerts';
import { demandOfLoad, demandOfQuery, openLoadOf, refusePastDay } from './demand';
import { outlookOf } from './fleet';
import { answerInvites, expireUnfitInvites, listInvites, stepInvites } from './invites';
import { allowanceOf, invitableLoads, sendInvites } from './inviting';
import { listedRows } from './listings';
import { PostIndex } from './post-index';
import { editPost, postFleet, postsOfVehicle, postVehicle, readPost, withdrawPost } from './posts';
import { removeSearch, savedSearchesOf, saveSearch } from './saved-searches';
import { countVehicles, searchVehicles, type Searching } from './search';
import {
  endPostsLeftBehind,
  expirePast,
  followBooking,
  followLoading,
  followRelease,
  followVehicle,
  forgetUser,
  withdrawPostsOf,
} from './upkeep';

const whole = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

const readingOf = ({ db, clock }: Services): Reading => ({ db, now: clock() });

function servePosts(services: Services, host: Host, alerts: Job): void {
  const { geo, transact } = services;
  const alerting = <Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> =>
    transact((tx) => {
      tx.afterCommit(alerts.wake);
      return work(tx);
    });

  host.handle(availabilityRoutes.post, ({ caller, body }) =>
    alerting((tx) => postVehicle(tx, geo, caller.id, body)),
  );
  host.handle(availabilityRoutes.postFleet, ({ caller, body }) =>
    alerting((tx) => postFleet(tx, geo, caller.id, body).then(whole)),
  );
  host.handle(availabilityRoutes.edit, ({ caller, params, body }) =>
    alerting((tx) => editPost(tx, geo, { ownerId: caller.id, id: params.id }, body)),
  );
  host.handle(availabilityRoutes.withdraw, ({ caller, params }) =>
    transact((tx) => withdrawPost(tx, caller.id, params.id)),
  );
  host.handle(availabilityRoutes.get, ({ caller, params }) =>
    readPost(readingOf(services), caller.id, params.id),
  );
  host.handle(fleetRoutes.outlook, ({ caller }) => outlookOf(readingOf(services), caller.id));
  host.handle(availabilityRoutes.ofVehicle, ({ caller, params, query }) =>
    postsOfVehicle(readingOf(services), caller.id, params.id, query),
  );
}

function serveSearches(services: Services, host: Host): void {
  const { db, geo, transact } = services;
  const posts = mirror(services, host, {
    table: 'availability',
    rows: listedRows(db),
    createCopy: () => new PostIndex(),
  });
  const begin = async (): Promise<Searching> => ({ index: await posts(), ...readingOf(services) });
  async function ofLoad(companyId: string, loadId: string): Promise<[Searching, Demand]> {
    const load = await openLoadOf(readingOf(services), companyId, loadId);
    const searching = await begin();
    return [searching, demandOfLoad(geo, load, searching.now)];
  }

  host.handle(vehicleSearchRoutes.byDay, async ({ query }) => {
    refusePastDay(query.date, services.clock());
    return searchVehicles(await begin(), demandOfQuery(geo, query), query);
  });
  host.handle(vehicleSearchRoutes.forLoad, async ({ caller, params, query }) =>
    searchVehicles(...(await ofLoad(caller.companyId, params.id)), query),
  );
  host.handle(vehicleSearchRoutes.countForLoad, async ({ caller, params }) =>
    countVehicles(...(await ofLoad(caller.companyId, params.id))),
  );

  host.handle(savedSearchRoutes.save, ({ caller, body }) =>
    transact((tx) => saveSearch(tx, caller.id, body)),
  );
  host.handle(savedSearchRoutes.list, async ({ caller }) =>
    whole(await savedSearchesOf(readingOf(services), caller.id)),
  );
  host.handle(savedSearchRoutes.remove, async ({ caller, params }) => {
    await removeSearch(db, caller.id, params.id);
    return { ok: true as const };
  });
}

function serveInvites(services: Services, host: Host): void {
  const { db, geo, limits, transact } = services;

  host.handle(inviteRoutes.send, async ({ caller: { companyId }, params, body }) =>
    whole(
      await transact((tx) =>
        sendInvites(tx, { geo, limits, companyId }, params.id, body.availabilityIds),
      ),
    ),
  );
  host.handle(inviteRoutes.options, async ({ caller: { companyId }, query, language }) => {
    const [reading, inviter] = [readingOf(services), { geo, limits, companyId }];
    return {
      loads: await invitableLoads(reading, inviter, query.availabilityIds, language),
      allowance: await allowanceOf(reading, inviter),
    };
  });
  host.handle(inviteRoutes.list, ({ caller, params, query }) =>
    listInvites(db, caller, params.id, query),
  );
  for (const step of ['see', 'decline'] as const)
    host.handle(inviteRoutes[step], ({ caller, params }) =>
      transact((tx) => answerInvites(tx, caller, params.id, step)),
    );
}

function followEvents(host: Host, alerts: Job): void {
  host.on(vehicleSaved, async ({ vehicle, previous }, tx) => {
    if (!previous) return;
    await followVehicle(tx, previous);
    await expireUnfitInvites(tx, { vehicleId: vehicle.id });
    tx.afterCommit(alerts.wake);
  });
  host.on(vehicleRemoved, async ({ vehicle }, tx) => {
    await withdrawPostsOf(tx, vehicle.id);
    await stepInvites(tx, 'expire', { carrierId: vehicle.ownerId, vehicleId: vehicle.id });
  });

  host.on(offerMade, ({ offer }, tx) =>
    stepInvites(tx, 'offer', { loadId: offer.loadId, carrierId: offer.carrierId }),
  );
  host.on(offerWithdrawn, async ({ offer: { loadId, carrierId } }, tx) => {
    await stepInvites(tx, 'retract', { loadId, carrierId });
    await expireUnfitInvites(tx, { loadId, carrierId });
  });
  host.on(loadClosed, async ({ load }, tx) => {
    await stepInvites(tx, 'expire', { loadId: load.id });
    await forgetAlertsOf(tx, load.id);
  });
  host.on(loadReopened, ({ load }, tx) => stepInvites(tx, 'reopen', { loadId: load.id }));

  host.on(shipmentDelivered, (change, tx) => endPostsLeftBehind(tx, change));
  host.on(shipmentAssigned, async (change, tx) => {
    await followBooking(tx, change);
    await expireUnfitInvites(tx, { vehicleId: change.shipment.vehicleId });
  });
  for (const event of [shipmentLoaded, shipmentCancelled, shipmentDelivered])
    host.on(event, async (change, tx) => {
      await (event === shipmentLoaded ? followLoading : followRelease)(tx, change);
      tx.afterCommit(alerts.wake);
    });
  for (const event of [shipmentAssigned, shipmentLoaded, shipmentCancelled, shipmentDelivered])
    host.on(event, ({ shipment }, tx) => {
      tx.changed({ companyId: shipment.companyId }, 'availability');
      tx.changed({ userId: shipment.carrierId }, 'availability');
      return undefined;
    });

  for (const event of [accountClosed, accountPurged, roleChanging])
    host.on(event, ({ userId }, tx) => forgetUser(tx, userId));
}

export const availabilityModule: Module = (services, host) => {
  const openLoads = mirrorOpenLoads(services, host);
  const alerts = host.every('vehicle-alerts', MINUTE_MS, async () => {
    while (await sendNextAlerts(services, openLoads));
  });
  host.every('expire-availability', HOUR_MS, () => expirePast(services));

  servePosts(services, host, alerts);
  serveSearches(services, host);
  serveInvites(services, host);
  followEvents(host, alerts);
};
