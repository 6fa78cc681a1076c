import {
  addDays,
  availabilityRoutes,
  dayOf,
  fleetRoutes,
  healthRoute,
  inviteRoutes,
  loadRoutes,
  notificationRoutes,
  offerRoutes,
  photoRoutes,
  placeRoutes,
  routingRoutes,
  savedSearchRoutes,
  shareLinkRoutes,
  shipmentRoutes,
  trackingRoutes,
  vehicleRoutes,
  vehicleSearchRoutes,
} from '@freight-match/core';
import sharp from 'sharp';
import { addTruck, offerOf, pickupOn, postCargo, postOf, searchOf, towns } from '../availability';
import { offered, sendFix, underWay } from '../journey';
import { at, codeOf } from '../market';
import type { Chapter } from './cast';

export const lookingAround: Chapter = async ({ as, carrier, now }) => {
  const [from, to] = [towns.gebze, towns.ankara].map(({ lat, lng }) => `${lat},${lng}`) as [
    string,
    string,
  ];
  await as().call(healthRoute);
  await as().call(placeRoutes.baseMap);
  await carrier.call(placeRoutes.search, { query: { q: 'Gebze' } });
  await carrier.call(placeRoutes.at, { query: { point: from } });
  await carrier.call(placeRoutes.districts, { query: { provinceCode: 41 } });
  await carrier.call(placeRoutes.route, { query: { from, to } });
  const { lat, lng } = towns.gebze;
  await carrier.call(loadRoutes.search, { query: { lat, lng, date: dayOf(now()) } });
  const { id: vehicleId } = await addTruck(carrier, { homeBase: towns.izmir });
  await carrier.call(routingRoutes.smartRoute, { query: { vehicleId, from } });
};

export const keepingVehicles: Chapter = async ({ carrier }) => {
  const vehicle = await addTruck(carrier, { homeBase: towns.tuzla });
  const { plate, type } = await carrier.call(vehicleRoutes.get, at(vehicle));
  await carrier.call(vehicleRoutes.list);
  await carrier.call(vehicleRoutes.edit, {
    ...at(vehicle),
    body: { plate, type, capacityKg: 22_000 },
  });
  await carrier.call(vehicleRoutes.remove, at(vehicle));
};

export const showingPhotos: Chapter = async ({ owner, now }) => {
  const picture = sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } });
  const body = new FormData();
  body.set('file', new Blob([new Uint8Array(await picture.jpeg().toBuffer())]), 'load.jpg');
  const photo = await owner.call(photoRoutes.upload, { body });
  await postCargo(owner, { ...pickupOn(addDays(dayOf(now()), 1)), photoUrls: [photo.url] });
  await owner.call(photoRoutes.get, at(photo));
};

export const matching: Chapter = async ({ owner, carrier, now }) => {
  const date = addDays(dayOf(now()), 1);
  const search = await owner.call(savedSearchRoutes.save, {
    body: { origin: towns.gebze, destination: towns.ankara, date },
  });
  await owner.call(savedSearchRoutes.list);
  const [load, vehicle] = [await postCargo(owner, pickupOn(date)), await addTruck(carrier)];
  const post = await carrier.call(availabilityRoutes.post, postOf(vehicle, { date }));
  await carrier.call(availabilityRoutes.get, at(post));
  await carrier.call(availabilityRoutes.ofVehicle, at(vehicle));
  await carrier.call(fleetRoutes.outlook);
  await owner.call(vehicleSearchRoutes.byDay, searchOf({ date }));
  await owner.call(vehicleSearchRoutes.forLoad, at(load));
  await owner.call(vehicleSearchRoutes.countForLoad, at(load));

  const availabilityIds = [post.id];
  await owner.call(inviteRoutes.options, { query: { availabilityIds } });
  await owner.call(inviteRoutes.send, { ...at(load), body: { availabilityIds } });
  await owner.call(inviteRoutes.list, at(load));
  await carrier.call(inviteRoutes.see, at(load));
  await carrier.call(inviteRoutes.decline, at(load));

  const area = { areaCenter: towns.izmit, radiusKm: 50, date };
  await carrier.call(availabilityRoutes.edit, {
    ...at(post),
    body: { ...area, freeCapacityKg: 9000 },
  });
  await carrier.call(availabilityRoutes.withdraw, at(post));
  await carrier.call(availabilityRoutes.postFleet, {
    body: { ...area, vehicles: [{ vehicleId: vehicle.id, freeCapacityKg: 20_000 }] },
  });
  await owner.call(savedSearchRoutes.remove, at(search));
};

export const bargaining: Chapter = async (cast) => {
  const { owner, carrier } = cast;
  const { load, offer, vehicle } = await offered(cast);
  await owner.call(loadRoutes.own);
  await carrier.call(loadRoutes.get, at(load));
  await owner.call(offerRoutes.ofLoad, at(load));
  await carrier.call(offerRoutes.own);
  await carrier.call(offerRoutes.withdraw, at(offer));
  const second = await carrier.call(offerRoutes.make, offerOf(load, vehicle.id));
  await owner.call(shipmentRoutes.cancel, at(await owner.call(offerRoutes.accept, at(second))));
  await owner.call(loadRoutes.cancel, at((await offered(cast)).load));

  const { items } = await carrier.call(notificationRoutes.list);
  await carrier.call(notificationRoutes.markRead, { body: { ids: [items[0]!.id] } });
};

export const following: Chapter = async (cast) => {
  const { owner, as } = cast;
  const { shipment } = await underWay(cast);
  await sendFix(cast, shipment.id);
  await owner.call(trackingRoutes.fleet);
  await owner.call(trackingRoutes.latest, at(shipment));
  await owner.call(trackingRoutes.history, at(shipment));
  await owner.call(trackingRoutes.trail, at(shipment));
  const { token } = await owner.call(shareLinkRoutes.create, {
    ...at(shipment),
    body: { withCode: true },
  });
  await owner.call(shareLinkRoutes.show, at(shipment));
  await as().call(shareLinkRoutes.open, { params: { token } });
  await owner.call(shareLinkRoutes.revoke, at(shipment));
  await owner.call(shipmentRoutes.confirmDelivery, at(shipment));
};

export const delivering: Chapter = async (cast) => {
  const { owner, carrier } = cast;
  const { shipment } = await underWay(cast);
  await owner.call(shipmentRoutes.list);
  await owner.call(shipmentRoutes.get, at(shipment));
  const renewed = await owner.call(shipmentRoutes.renewCode, {
    ...at(shipment),
    body: { kind: 'delivery' },
  });
  await carrier.call(shipmentRoutes.enterDeliveryCode, {
    ...at(shipment),
    body: { code: codeOf(renewed, 'delivery') },
  });
  await carrier.call(routingRoutes.carbon);
};
