import * as z from 'zod';
import { done, id, idParams, route, timestamp } from '../api';
import { fold, says } from '../text';
import { DAY_MS } from '../time';

export const COMPANY_CODE_LIFE_MS = 2 * DAY_MS;
export const MAX_COMPANY_MEMBERS = 200;

/** Without the letters and digits that are mistaken for each other. */
export const COMPANY_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const COMPANY_CODE_LENGTH = 10;

/** Typed in any case, with or without its dash. */
export const companyCode = z
  .string()
  .max(40)
  .overwrite((text) => fold(text).replace(/[\s-]/g, '').toUpperCase())
  .min(1, { abort: true })
  .refine(
    (code) => code.length === COMPANY_CODE_LENGTH && /^[A-Z\d]+$/.test(code),
    says({
      tr: 'Davet kodu “ABCDE-23456” gibi 10 karakterdir.',
      en: 'An invitation code has 10 characters, like “ABCDE-23456”.',
    }),
  );

export const formatCompanyCode = (code: string): string => code.replace(/^.{5}/, '$&-');

export const companyMember = z.object({
  id,
  name: z.string(),
  isFounder: z.boolean(),
  joinedAt: timestamp,
});
export type CompanyMember = z.output<typeof companyMember>;

export const company = z.object({
  /** Longest-standing first. */
  members: z.array(companyMember),
  /** The unused invitation, which only the founder sees. */
  invitation: z.object({ code: z.string(), expiresAt: timestamp }).nullable(),
});
export type Company = z.output<typeof company>;

const companyRecords = [
  'me',
  'company',
  'loads',
  'offers',
  'shipments',
  'tracking',
  'invites',
] as const;

export const companyRoutes = {
  get: route({
    method: 'GET',
    path: '/company',
    summary: 'The members who share loads, shipments, codes and the map',
    access: 'cargo',
    topics: ['company'],
    response: company,
  }),
  invite: route({
    method: 'POST',
    path: '/company/invitation',
    summary: 'Make a code that admits one colleague, replacing any unused one. Founder only',
    access: 'cargo',
    topics: ['company'],
    response: company,
    creates: true,
  }),
  revokeInvitation: route({
    method: 'DELETE',
    path: '/company/invitation',
    summary: 'Cancel the unused code. Founder only',
    access: 'cargo',
    topics: ['company'],
    response: done,
  }),
  join: route({
    method: 'POST',
    path: '/company/join',
    summary:
      'Join by a code, cancelling own open loads. Refused with colleagues or an active shipment',
    access: 'cargo',
    topics: companyRecords,
    body: z.object({ code: companyCode }),
    response: company,
  }),
  leave: route({
    method: 'POST',
    path: '/company/leave',
    summary: 'Leave the company. Its loads and shipments stay with it',
    access: 'cargo',
    topics: companyRecords,
    response: done,
  }),
  removeMember: route({
    method: 'DELETE',
    path: '/company/members/:id',
    summary: 'Remove a member, and replace the codes not yet used. Founder only',
    access: 'cargo',
    topics: ['company', 'shipments'],
    params: idParams,
    response: done,
  }),
};
