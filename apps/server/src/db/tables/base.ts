import type { Generated } from 'kysely';

export interface BaseTables {
  idempotencyKeys: {
    id: Buffer;
    fingerprint: Buffer;
    /** Sealed, since a reply may hold a token or a code. Null until the call has its reply. */
    reply: string | null;
    createdAt: Date;
  };
  /** The rows that lately changed, from which each process updates its copy of their table. */
  mirrorChanges: {
    tableName: 'loads' | 'availability';
    rowIds: string[];
    transactionId: Generated<number>;
    changedAt: Date;
  };
}
