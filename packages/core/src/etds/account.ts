import * as z from 'zod';
import { done, freeText, id, idParams, pageOf, route, timestamp } from '../api';
import { says } from '../text';
import { queueBlock, shownCrew } from './report';
import { crew, driversDiffer } from './trip';

const MAX_CREDENTIAL_LENGTH = 50;

export const etdsCredentials = z.object({
  /** The firm's UNET number. HTTP Basic cannot carry a colon in it. */
  username: freeText(MAX_CREDENTIAL_LENGTH)
    .min(1)
    .refine(
      (text) => !text.includes(':'),
      says({ tr: 'UNET numaranızı yazın.', en: 'Type your UNET number.' }),
    ),
  password: freeText(MAX_CREDENTIAL_LENGTH).min(1),
});
export type EtdsCredentials = z.output<typeof etdsCredentials>;

export const etdsAccount = z.object({
  /** What this server sends reports to. Only `production` is a legal filing. */
  connection: z.enum(['none', 'test', 'production']),
  /** The address that the carrier must register on e-Devlet, if the operator has set it. */
  outgoingIp: z.string().nullable(),
  /** `untested`: saved while the ministry could not be reached. `held`: it refuses the account. */
  status: z.enum(['missing', 'untested', 'ready', 'held']),
  username: z.string().nullable(),
  /** The ministry's words for refusing the account. */
  problem: z.string().nullable(),
  checkedAt: timestamp.nullable(),
  /** Whether entering a loading code files the shipment's report. */
  automatic: z.boolean(),
  blockedBy: queueBlock.nullable(),
  /** How many reports are queued or being sent, cancellations aside. */
  waiting: z.int(),
  /** How many were rejected or have failed, refused cancellations aside. */
  needingAttention: z.int(),
  /** How many of the waiting ones have had a try that came to nothing. */
  delayed: z.int(),
  /** Shipments aboard with no report, the oldest first. Empty unless `automatic` is on. */
  unreportedShipmentIds: z.array(id),
});
export type EtdsAccount = z.output<typeof etdsAccount>;

export const usualCrew = shownCrew.extend({ vehicleId: id });
export type UsualCrew = z.output<typeof usualCrew>;

const carriers = { access: 'carrier', topics: ['etds'] } as const;
const myAccount = { ...carriers, path: '/me/etds-account', response: etdsAccount } as const;
const oneCrew = { ...carriers, path: '/vehicles/:id/etds-crew', params: idParams } as const;

export const etdsAccountRoutes = {
  get: route({
    ...myAccount,
    method: 'GET',
    summary: 'The state of my U-ETDS account',
    topics: ['etds', 'shipments'],
  }),
  save: route({
    ...myAccount,
    method: 'PUT',
    summary: 'Test and save my credentials. If the ministry refuses them, 422 and nothing changes',
    body: etdsCredentials,
  }),
  check: route({
    ...myAccount,
    method: 'POST',
    path: '/me/etds-account/check',
    summary: 'Test the saved credentials again, and resume the queue if they work',
  }),
  setAutomatic: route({
    ...myAccount,
    method: 'PATCH',
    summary: 'Switch automatic reporting of shipments on or off',
    body: z.object({ automatic: z.boolean() }),
  }),
  remove: route({ ...myAccount, method: 'DELETE', summary: 'Forget my credentials' }),
  crews: route({
    ...carriers,
    method: 'GET',
    path: '/etds/crews',
    summary: 'The usual driver and trailer of each vehicle that has them, whole',
    response: pageOf(usualCrew),
  }),
  saveCrew: route({
    ...oneCrew,
    method: 'PUT',
    summary: "Set a vehicle's usual driver and trailer",
    body: crew.check(driversDiffer),
    response: usualCrew,
  }),
  removeCrew: route({
    ...oneCrew,
    method: 'DELETE',
    summary: "Forget a vehicle's usual driver and trailer",
    response: done,
  }),
};
