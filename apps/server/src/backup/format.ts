// A backup is gzipped lines of JSON: a header, then each table's heading and rows, then an ending.
// A row is a list of PostgreSQL's text forms, which every version of either database can read.
import * as z from 'zod';
import { deriveKey } from '../keys';

export const header = z.object({
  backupOf: z.literal('freight-match'),
  format: z.literal(1),
  madeAt: z.string(),
  /** The last migration that the database had. */
  migration: z.string(),
  /** Present when the server generated it. A `SECRET` setting stays with the operator. */
  secret: z.string().optional(),
  secretCheck: z.string().optional(),
});
export type Header = z.output<typeof header>;

export const marker = z.union([
  z.object({ table: z.string(), columns: z.array(z.string()) }),
  z.object({ rows: z.int(), sequences: z.record(z.string(), z.number()) }),
]);
export type Marker = z.output<typeof marker>;

export const secretCheckOf = (secret: string): string =>
  deriveKey(secret, 'backup check').toString('base64url');
