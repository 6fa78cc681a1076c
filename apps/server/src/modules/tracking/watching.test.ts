import {
  companyRoutes,
  DAY_MS,
  ERASED_WITHIN_DAYS,
  MINUTE_MS,
  profileRoutes,
  SECOND_MS,
  shareLinkRoutes,
  shipmentRoutes,
  trackingRoutes,
} from '@freight-match/core';
import { describe, expect, it } from 'vitest';
import { collect, nextEvent, startServer } from '../../../test';
import { admit } from '../../../test/accounts';
import { assignedTrip, P, tripUnderWay, watch } from '../../../test/tracking';

describe('positions', () => {
  it('are null before the first fix, and then reach both parties', async () => {
    const trip = await tripUnderWay(await startServer());
    expect(await trip.latest()).toBeNull();
    const [owner, driver] = [await watch(trip), await watch(trip, trip.driver)];

    await trip.send([trip.fix(0)]);
    expect(await owner.heard()).toEqual([await trip.latest()]);
    expect(await driver.heard()).toMatchObject([trip.fix(0)]);
  });

  it('are neither read, heard nor written by anyone else', async () => {
    const server = await startServer();
    const trip = await tripUnderWay(server);
    const [stranger, rival] = [await server.signUp('cargo'), await server.signUp('carrier')];
    const outsiders = [await watch(trip, stranger), await watch(trip, rival)];
    await outsiders[0]!.socket.emitWithAck('joinFleet');
    expect(await outsiders[1]!.socket.emitWithAck('joinFleet')).toEqual({ ok: false });

    const body = { positions: [trip.fix(SECOND_MS)] };
    const [forged] = await Promise.all([
      rival.call(trackingRoutes.upload, { body }),
      trip.send([trip.fix(0)]),
    ]);
    expect(forged.results).toEqual([{ status: 'refused', reason: 'no_trip' }]);
    expect(await trip.latest()).toMatchObject(trip.fix(0));

    for (const outsider of outsiders) {
      expect(outsider.ok).toBe(false);
      expect(await outsider.heard()).toEqual([]);
    }
    for (const person of [stranger, rival])
      for (const route of [trackingRoutes.latest, trackingRoutes.history, trackingRoutes.trail])
        expect(await person.refused(route, trip.params)).toMatchObject({ status: 404 });
    expect(await stranger.call(trackingRoutes.fleet)).toEqual({ vehicles: [] });
  });

  it('stop for a watcher who leaves the room, and a malformed join is only declined', async () => {
    const trip = await tripUnderWay(await startServer());
    const { socket, heard } = await watch(trip);
    socket.emit('join').emit('leave', 7).emit('joinFleet', 'text').emit('leaveFleet');
    socket.emit('leave', { shipmentId: trip.id });
    expect(await socket.emitWithAck('join', { shipmentId: '\0' })).toEqual({ ok: false });

    await trip.send([trip.fix(0)]);
    expect(await heard()).toEqual([]);
  });

  it('stop at once for a colleague who is removed, and so do the links that they saw', async () => {
    const server = await startServer();
    const trip = await tripUnderWay(server);
    const colleague = await admit(trip.owner, await server.signUp('cargo'));
    const watcher = await watch(trip, colleague);
    const { token } = await colleague.call(shareLinkRoutes.create, {
      ...trip.params,
      body: { withCode: true },
    });
    expect(watcher.ok).toBe(true);

    const dropped = nextEvent(watcher.socket, 'disconnect');
    await trip.owner.call(companyRoutes.removeMember, { params: { id: colleague.id } });
    await trip.send([trip.fix(0)]);
    await dropped;
    expect(watcher.positions).toEqual([]);
    expect((await watch(trip, colleague)).ok).toBe(false);
    expect(
      await server.stranger.refused(shareLinkRoutes.open, { params: { token } }),
    ).toMatchObject({ status: 404 });
  });

  it('outlive a restart, after which a watcher joins again', async () => {
    const server = await startServer();
    const trip = await tripUnderWay(server);
    await trip.send([trip.fix(0)]);
    await server.restart();

    expect(await trip.latest()).toMatchObject(trip.fix(0));
    const watcher = await watch(trip);
    await trip.send([trip.fix(0), trip.fix(MINUTE_MS)]);
    expect(await watcher.heard()).toMatchObject([trip.fix(MINUTE_MS)]);
  });

  it("are erased with the driver's account", async () => {
    const server = await startServer();
    const [trip, other] = [await tripUnderWay(server), await tripUnderWay(server)];
    for (const each of [trip, other]) await each.send([each.fix(0)]);
    await trip.owner.call(shipmentRoutes.confirmDelivery, trip.params);
    await trip.driver.call(profileRoutes.requestDeletion);

    server.clock.advance((ERASED_WITHIN_DAYS - 1) * DAY_MS);
    await server.runJobs();
    expect(await trip.latest()).toBeNull();
    expect(await trip.history()).toEqual([]);
    expect(await other.history()).toHaveLength(1);
  });
});

describe("a company's fleet", () => {
  it('lists each vehicle in transit once, with all its loads', async () => {
    const server = await startServer();
    const load = { loadType: 'partial', weightKg: 3000 } as const;
    const first = await tripUnderWay(server, { load });
    const { owner, driver, vehicle } = first;
    const second = await tripUnderWay(server, { owner, driver, vehicle, load });
    const silent = await tripUnderWay(server, { owner });
    const delivered = await tripUnderWay(server, { owner });
    await owner.call(shipmentRoutes.confirmDelivery, delivered.params);
    await assignedTrip(server, { owner });
    await first.send([first.fix(0), second.fix(0)]);

    expect((await owner.call(trackingRoutes.fleet)).vehicles).toMatchObject([
      { plate: vehicle.plate, position: P, shipments: [{ id: first.id }, { id: second.id }] },
      { vehicleId: silent.vehicle.id, position: null, shipments: [{ etaAt: expect.any(String) }] },
    ]);
  });

  it('is heard in one room, once a fix, with trips that start later', async () => {
    const server = await startServer();
    const first = await tripUnderWay(server);
    const { socket, heard } = await watch(first);
    expect(await socket.emitWithAck('joinFleet')).toEqual({ ok: true });
    const changes = collect<{ topics: string[] }>(socket, 'changed');

    const later = await tripUnderWay(server, { owner: first.owner });
    for (const trip of [first, later]) await trip.send([trip.fix(0)]);
    expect(await heard()).toMatchObject([first.fix(0), later.fix(0)]);
    expect(changes.flatMap(({ topics }) => topics)).toContain('tracking');
  });
});
