import { fold, type FilingOutcome } from '@freight-match/core';
import * as z from 'zod';
import { readMessage } from './envelope';
import {
  operations,
  resultCodes,
  type Operation,
  type ReplyOf,
  type WireResult,
} from './operations';

const MAX_MESSAGE_LENGTH = 1000;

export interface Setback {
  outcome: Exclude<FilingOutcome, 'accepted'>;
  /** The ministry's result code and words, or a short technical cause when it gave none. */
  code: string | null;
  message: string | null;
  /** Why the connection failed: for the operator's log, and meaningless to a carrier. */
  networkError?: string;
}

export type Outcome<Value = null> = { outcome: 'accepted'; value: Value } | Setback;

export const accepted = <Value>(value: Value): Outcome<Value> => ({ outcome: 'accepted', value });

/** Text from outside, made fit to store and show. */
export const printable = (text: string): string =>
  text.slice(0, MAX_MESSAGE_LENGTH).replace(/[\p{Cc}\p{Cs}]+/gu, ' ');

export function setback(outcome: Setback['outcome'], message?: string, code?: string): Setback {
  return { outcome, code: code ?? null, message: message ? printable(message) : null };
}

export const isSuccess = ({ sonucKodu }: WireResult): boolean => sonucKodu === resultCodes.success;

export const rejection = ({ sonucKodu, sonucMesaji }: WireResult): Setback =>
  setback('rejected', sonucMesaji, sonucKodu);

const wrongPassword = /kullanici adi (ya ?da|veya) sifre hatali/;
const fault = z.object({ faultcode: z.string(), faultstring: z.string().optional() });

function readFault(content: unknown): Setback | undefined {
  const { data } = fault.safeParse(content);
  if (!data) return undefined;
  const words = fold(data.faultstring ?? '');
  if (words.includes('yetki hatasi') || wrongPassword.test(words))
    return setback('account', data.faultstring);
  return setback(/(^|:)Client\b/.test(data.faultcode) ? 'rejected' : 'unknown', data.faultstring);
}

function readReturn<O extends Operation>(name: O, content: unknown): Outcome<ReplyOf<O>> {
  const { data } = z.object({ return: operations[name].reply }).safeParse(content);
  if (!data) return setback('unknown', 'Unreadable reply');
  const reply = (data as { return: ReplyOf<O> }).return;
  // Anchored, because a refusal may quote what the user typed.
  const words = fold(reply.sonucMesaji ?? '');
  const refusesAccount = words.startsWith('yetki hatasi') || words.search(wrongPassword) === 0;
  return !isSuccess(reply) && refusesAccount
    ? { ...rejection(reply), outcome: 'account' }
    : accepted(reply);
}

/** Accepted here means only that the service gave its answer: the result code may still say no. */
export function readReply<O extends Operation>(
  name: O,
  status: number,
  body: string,
): Outcome<ReplyOf<O>> {
  const message = readMessage(body);
  const faulted = message?.name === 'Fault' ? readFault(message.content) : undefined;
  if (status === 401 || status === 403)
    return setback('account', faulted?.message ?? `HTTP ${status}`);
  // SOAP sends faults with 500. With 429 or 503, a fault is a gateway's and proves nothing.
  if (faulted && [200, 400, 500].includes(status)) return faulted;
  if (status !== 200) return setback('unknown', `HTTP ${status}`);
  return readReturn(name, message?.name === `${name}Response` ? message.content : undefined);
}
