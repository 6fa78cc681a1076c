import * as z from 'zod';

/**
 * Who may call a route. `account` is anyone with a valid token, even before Role Setup; `user` is
 * either role.
 */
export type Access = 'public' | 'account' | 'user' | 'cargo' | 'carrier';

/** The kinds of record that a client caches, and fetches again when told that they changed. */
export type Topic =
  | 'me'
  | 'company'
  | 'vehicles'
  | 'loads'
  | 'offers'
  | 'shipments'
  | 'tracking'
  | 'availability'
  | 'invites'
  | 'searches'
  | 'notifications'
  | 'etds';

/** One definition validates the request, shapes the reply, types the client and writes the docs. */
export interface Route {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  readonly path: string;
  readonly summary: string;
  readonly access: Access;
  /** What a GET shows, or what any other call changes. */
  readonly topics: readonly Topic[];
  readonly params?: z.ZodObject;
  readonly query?: z.ZodType;
  readonly body?: z.ZodType;
  readonly response: z.ZodType;
  /** Answers 201 and honours `Idempotency-Key`. */
  readonly creates?: true;
}

export const route = <const R extends Route>(definition: R): R => definition;

/** As a `body`: a multipart form with one part, named `file`. */
export const fileUpload = z.custom<FormData>();

/** As a `response`: bytes, not JSON. */
export const fileDownload = z.custom<Blob>();

type Part<R, Name extends string> =
  R extends Record<Name, infer Schema extends z.ZodType>
    ? object extends z.input<Schema>
      ? Partial<Record<Name, z.input<Schema>>>
      : Record<Name, z.input<Schema>>
    : Partial<Record<Name, never>>;

/** What a client sends. */
export type RouteInput<R extends Route> = Part<R, 'params'> & Part<R, 'query'> & Part<R, 'body'>;

/** What a client gets back. */
export type RouteResult<R extends Route> = z.output<R['response']>;
