import type { NotificationGroup, Role } from '@freight-match/core';
import type { Generated } from 'kysely';

export interface AccountsTables {
  accounts: {
    id: string;
    email: string;
    passwordHash: string;
    createdAt: Date;
  };
  sessions: {
    id: string;
    accountId: string;
    expiresAt: Date;
  };
  passwordResets: {
    accountId: string;
    tokenHash: Buffer;
    expiresAt: Date;
  };
  /** Every cargo owner is in one. A lone owner is a company of one. */
  companies: {
    id: string;
    invitationCode: string | null;
    invitationExpiresAt: Date | null;
    /** Set while it is empty. Its history returns to this user, or is erased with them. */
    lastMemberId: string | null;
    emptiedAt: Date | null;
    createdAt: Date;
  };
  /** Made at Role Setup, with the id of its account. */
  users: {
    id: string;
    role: Role;
    name: string;
    phone: string;
    taxOrIdNo: string;
    companyName: string | null;
    companyId: string | null;
    joinedCompanyAt: Date | null;
    pushToken: string | null;
    mutedNotifications: Generated<NotificationGroup[]>;
    completedTrips: Generated<number>;
    deletionRequestedAt: Date | null;
    purgedAt: Date | null;
    createdAt: Date;
  };
}
