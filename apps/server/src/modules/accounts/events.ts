import type { Role } from '@freight-match/core';
import { defineEvent } from '../../events';

/** A user who is giving up a role, with that role and company as they were. */
export interface Departure {
  userId: string;
  role: Role;
  companyId: string | null;
  /** Nobody else remains in the company, so its loads and shipments have no owner left. */
  lastMember: boolean;
}

/** Deletion was requested: close what is open. */
export const accountClosed = defineEvent<Departure>('accountClosed');

/** The time has come to erase what is left. It is emitted again for each company they left empty. */
export const accountPurged = defineEvent<Departure>('accountPurged');

/** A user takes the other role, or gives up their company of one to join another. */
export const roleChanging = defineEvent<Departure>('roleChanging');

export const memberRemoved = defineEvent<{ userId: string; companyId: string }>('memberRemoved');
