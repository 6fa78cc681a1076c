// The types that tie a handler to its route in the contract.
import type { Language, Route } from '@freight-match/core';
import type { Readable } from 'node:stream';
import type * as z from 'zod';
import type { AccountCaller, Caller, CargoCaller, CarrierCaller, Limit } from '../services';

/** The `body` of a route that takes `fileUpload`. The name and type are only the sender's claim. */
export interface UploadedFile {
  bytes: Buffer;
  filename: string;
  contentType: string;
}

/** The result of a route that gives `fileDownload`. With a `filename` it is saved, not shown. */
export interface DownloadedFile {
  bytes: Buffer | Readable;
  contentType: string;
  filename?: string;
}

interface CallerByAccess {
  public: null;
  account: AccountCaller;
  user: Caller;
  cargo: CargoCaller;
  carrier: CarrierCaller;
}

type Parsed<R, Name extends string> =
  R extends Record<Name, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export interface Call<R extends Route> {
  caller: CallerByAccess[R['access']];
  params: Parsed<R, 'params'>;
  query: Parsed<R, 'query'>;
  body: R extends { body: z.ZodCustom<FormData, FormData> } ? UploadedFile : Parsed<R, 'body'>;
  language: Language;
  /** The network address of the client. */
  address: string;
}

export type Reply<R extends Route> =
  R['response'] extends z.ZodCustom<Blob, Blob> ? DownloadedFile : z.input<R['response']>;

export type Handler<R extends Route> = (call: Call<R>) => Reply<R> | Promise<Reply<R>>;

export interface HandlerOptions {
  /** On top of the general limit: per user, or per address on a public route. */
  limit?: Limit;
  /** The largest body or uploaded file. */
  maxBytes?: number;
  /** The `Cache-Control` of a success. Without it, nothing is cached. */
  cacheControl?: string;
  /** The reply is the same for every call, so it is made and compressed once. */
  constant?: true;
}
