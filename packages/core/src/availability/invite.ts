import * as z from 'zod';
import { id, idParams, pageOf, pageQuery, queryList, route, timestamp } from '../api';
import { load } from '../loads';
import { foundVehicle } from './search';

/** For a company, on one day in Istanbul. */
export const DAILY_INVITE_LIMIT = 100;
export const MAX_INVITES_AT_ONCE = 50;

export const inviteStatus = z.enum(['sent', 'seen', 'offered', 'declined', 'expired']);
export type InviteStatus = z.output<typeof inviteStatus>;

export const inviteSteps = {
  see: { from: ['sent'], to: 'seen' },
  decline: { from: ['sent', 'seen'], to: 'declined' },
  offer: { from: ['sent', 'seen', 'declined'], to: 'offered' },
  /** The offer was withdrawn, and another may follow. */
  retract: { from: ['offered'], to: 'seen' },
  expire: { from: ['sent', 'seen'], to: 'expired' },
  /** A reopened load starts afresh, so that the carriers whose offers lost can be asked again. */
  reopen: { from: ['offered'], to: 'expired' },
} as const;
export type InviteStep = keyof typeof inviteSteps;

export const invite = foundVehicle.pick({ vehicle: true, carrier: true }).extend({
  id,
  loadId: id,
  availabilityId: id,
  vehicleId: id,
  status: inviteStatus,
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type Invite = z.output<typeof invite>;

export const inviteAllowance = z.object({ limit: z.int(), left: z.int() });
export type InviteAllowance = z.output<typeof inviteAllowance>;

/** An open load, and those of the given posts that fit it. */
export const invitableLoad = load.extend({ availabilityIds: z.array(id) });
export type InvitableLoad = z.output<typeof invitableLoad>;

const onLoad = { topics: ['invites'], params: idParams, response: pageOf(invite) } as const;

export const inviteRoutes = {
  send: route({
    ...onLoad,
    method: 'POST',
    path: '/loads/:id/invites',
    summary: `Invite vehicles that fit an open load; a repeat changes nothing; ${DAILY_INVITE_LIMIT} a day`,
    access: 'cargo',
    // A refusal means that the results on the screen are out of date.
    topics: ['invites', 'availability'],
    body: z.object({ availabilityIds: z.array(id).min(1).max(MAX_INVITES_AT_ONCE) }),
    creates: true,
  }),
  list: route({
    ...onLoad,
    method: 'GET',
    path: '/loads/:id/invites',
    summary: "A load's invites, newest first: all for its owner, and their own for a carrier",
    access: 'user',
    query: pageQuery,
  }),
  see: route({
    ...onLoad,
    method: 'POST',
    path: '/loads/:id/invites/seen',
    summary: "Mark the caller's invites to a load as seen",
    access: 'carrier',
  }),
  decline: route({
    ...onLoad,
    method: 'POST',
    path: '/loads/:id/invites/decline',
    summary: "Decline the caller's invites to a load",
    access: 'carrier',
  }),
  options: route({
    method: 'GET',
    path: '/invites/options',
    summary:
      "The company's open loads, each with the given posts that fit it, and today's allowance",
    access: 'cargo',
    topics: ['invites', 'loads', 'availability'],
    query: z.object({ availabilityIds: queryList(id) }),
    response: z.object({ loads: z.array(invitableLoad), allowance: inviteAllowance }),
  }),
};
