import type { Language } from '../text';
import { SECOND_MS } from '../time';
import { errorReply, RefusedError, UnreachableError } from './errors';
import { fileDownload, fileUpload, type Route, type RouteInput, type RouteResult } from './route';

export const CALL_TIMEOUT_MS = 15 * SECOND_MS;

export interface ClientOptions {
  baseUrl: string;
  token?: () => string | null | Promise<string | null>;
  language?: () => Language;
}

export interface CallOptions {
  /** Give a retry the key of the first try, and the server creates nothing twice. */
  idempotencyKey?: string;
  timeoutMs?: number;
}

export interface Client {
  /** Throws `RefusedError` or `UnreachableError`. */
  call: <R extends Route>(
    route: R,
    input: RouteInput<R>,
    options?: CallOptions,
  ) => Promise<RouteResult<R>>;
}

type UrlValues = Record<string, string | number | boolean | (string | number)[] | undefined>;

interface AnyInput {
  params?: UrlValues;
  query?: UrlValues;
  body?: unknown;
}

function addressOf(route: Route, { params = {}, query = {} }: AnyInput): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const search = new URLSearchParams(
    Object.entries(query)
      .filter(([, value]) => value !== undefined && String(value) !== '')
      .map(([name, value]): [string, string] => [name, String(value)]),
  ).toString();
  return search ? `${path}?${search}` : path;
}

async function readReply(route: Route, reply: Response): Promise<unknown> {
  if (reply.ok) return route.response === fileDownload ? reply.blob() : reply.json();
  // A proxy's error page fails to parse here, and so counts as no answer.
  throw new RefusedError(reply.status, errorReply.parse(await reply.json()).error);
}

export function createClient({ baseUrl, token, language }: ClientOptions): Client {
  async function send(route: Route, input: AnyInput, options: CallOptions): Promise<unknown> {
    const bearer = route.access === 'public' ? null : await token?.();
    const isJson = input.body !== undefined && route.body !== fileUpload;
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), options.timeoutMs ?? CALL_TIMEOUT_MS);
    try {
      const reply = await fetch(baseUrl + addressOf(route, input), {
        method: route.method,
        headers: {
          ...(bearer && { authorization: `Bearer ${bearer}` }),
          ...(language && { 'accept-language': language() }),
          ...(isJson && { 'content-type': 'application/json' }),
          ...(options.idempotencyKey && { 'idempotency-key': options.idempotencyKey }),
        },
        body: isJson ? JSON.stringify(input.body) : (input.body as FormData | undefined),
        signal: timeout.signal,
      });
      return await readReply(route, reply);
    } catch (error) {
      if (error instanceof RefusedError) throw error;
      throw new UnreachableError(timeout.signal.aborted ? 'timeout' : 'network', error);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    call: async <R extends Route>(route: R, input: RouteInput<R>, options: CallOptions = {}) =>
      (await send(route, input, options)) as RouteResult<R>,
  };
}
