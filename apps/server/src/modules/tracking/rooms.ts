import { joinRequest, MINUTE_MS } from '@freight-match/core';
import type { Socket } from 'socket.io';
import { Refusal } from '../../http';
import type { Caller, Limit, Realtime, Services } from '../../services';
import { findShipment } from '../shipments';
import { livePositionOf, type Track } from './track';

const JOINS_PER_USER: Limit = { max: 1200, windowMs: MINUTE_MS };

const shipmentRoom = (shipmentId: string): string => `shipment:${shipmentId}`;
const fleetRoom = (companyId: string): string => `fleet:${companyId}`;

export function announce(realtime: Realtime, track: Track): void {
  const rooms = [shipmentRoom(track.shipmentId), fleetRoom(track.companyId)];
  realtime.send({ room: rooms }, 'position', livePositionOf(track));
}

/** A client may send anything at all, or leave the acknowledgement out. */
function answer(acknowledge: unknown, ok: boolean): void {
  if (typeof acknowledge === 'function') (acknowledge as (answer: object) => void)({ ok });
}

/** A socket is dropped when its user leaves the company, so a room needs no second check. */
export function serveWatcher({ db, limits, log }: Services, socket: Socket, caller: Caller): void {
  async function join(request: unknown): Promise<boolean> {
    const shipmentId = joinRequest.safeParse(request).data?.shipmentId;
    if (!shipmentId) return false;
    try {
      await limits.take(`join ${caller.id}`, JOINS_PER_USER);
      if (!(await findShipment(db, caller, shipmentId))) return false;
      await socket.join(shipmentRoom(shipmentId));
      return true;
    } catch (err) {
      if (!(err instanceof Refusal)) log.warn({ err }, 'a socket could not join a shipment');
      return false;
    }
  }

  socket.on('join', (request: unknown, acknowledge: unknown) => {
    void join(request).then((ok) => answer(acknowledge, ok));
  });

  socket.on('leave', (request: unknown) => {
    const shipmentId = joinRequest.safeParse(request).data?.shipmentId;
    if (shipmentId) void socket.leave(shipmentRoom(shipmentId));
  });

  const { companyId } = caller;
  socket.on('joinFleet', (acknowledge: unknown) => {
    if (companyId) void socket.join(fleetRoom(companyId));
    answer(acknowledge, companyId !== null);
  });

  socket.on('leaveFleet', () => {
    if (companyId) void socket.leave(fleetRoom(companyId));
  });
}
