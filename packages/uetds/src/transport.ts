import { SECOND_MS, type EtdsCredentials } from '@freight-match/core';
import * as z from 'zod';
import { SOAP_CONTENT_TYPE, writeMessage } from './envelope';
import {
  operations,
  soapActionOf,
  type Operation,
  type ReplyOf,
  type RequestOf,
} from './operations';
import { readReply, setback, type Outcome, type Setback } from './outcome';

export const CALL_TIMEOUT_MS = 20 * SECOND_MS;
export const MAX_REPLY_BYTES = 8 * 1024 * 1024;

export interface Connection {
  url: string;
  credentials: EtdsCredentials;
  /** For a whole call, from connecting to the reply's last byte. */
  timeoutMs?: number;
}

export const basicAuthorization = ({ username, password }: EtdsCredentials): string =>
  `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;

/** Null once the stream passes the cap, where reading stops. */
export async function readCapped(
  stream: AsyncIterable<Uint8Array>,
  maxBytes: number,
): Promise<string | null> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > maxBytes) return null;
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

const networkError = z.object({ cause: z.object({ code: z.string() }) });

// Only failures that cannot happen once a request has been written. Any other may have filed it.
const beforeSending =
  /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|UND_ERR_CONNECT_TIMEOUT|ERR_SSL_WRONG_VERSION_NUMBER|UNABLE_TO_VERIFY_LEAF_SIGNATURE)$|CERT/;

function networkSetback(error: unknown): Setback {
  const code = networkError.safeParse(error).data?.cause.code ?? 'No reply';
  return { ...setback(beforeSending.test(code) ? 'not_filed' : 'unknown'), networkError: code };
}

// Anything shorter would also match parts of ids and tags.
const MIN_REDACTED_LENGTH = 4;

function redacted<Value>(result: Outcome<Value>, password: string): Outcome<Value> {
  if (result.outcome === 'accepted' || password.length < MIN_REDACTED_LENGTH) return result;
  return { ...result, message: result.message?.replaceAll(password, '•••') ?? null };
}

export type Send = <O extends Operation, Value>(
  name: O,
  request: RequestOf<O>,
  interpret: (reply: ReplyOf<O>) => Outcome<Value>,
) => Promise<Outcome<Value>>;

/** Whatever the network or the service does, a call ends in an outcome and does not throw. */
export function connect({ url, credentials, timeoutMs = CALL_TIMEOUT_MS }: Connection): Send {
  const wsuser = { kullaniciAdi: credentials.username, sifre: credentials.password };

  async function post<O extends Operation>(name: O, body: string): Promise<Outcome<ReplyOf<O>>> {
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          authorization: basicAuthorization(credentials),
          'content-type': SOAP_CONTENT_TYPE,
          soapaction: `"${soapActionOf(name)}"`,
        },
        body,
        // Following a redirect would hand the password to whoever it names.
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      const text = response.body ? await readCapped(response.body, MAX_REPLY_BYTES) : '';
      return text === null
        ? setback('unknown', 'Reply too large')
        : readReply(name, response.status, text);
    } catch (error) {
      return networkSetback(error);
    }
  }

  return async (name, request, interpret) => {
    const body = writeMessage(name, { wsuser, ...operations[name].request.parse(request) });
    const reply = await post(name, body);
    const result = reply.outcome === 'accepted' ? interpret(reply.value) : reply;
    return redacted(result, credentials.password);
  };
}
