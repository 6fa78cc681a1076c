export interface BaseTables {
  idempotencyKeys: {
    id: Buffer;
    fingerprint: Buffer;
    /** Sealed, since a reply may hold a token or a code. Null until the call has its reply. */
    reply: string | null;
    createdAt: Date;
  };
}
