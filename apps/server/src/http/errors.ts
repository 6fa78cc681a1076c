// Every failure leaves in one shape, in the caller's language.
import { SECOND_MS, type Text } from '@freight-match/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../db/errors';
import { languageOf } from './language';
import { notFound, Refusal, unavailable } from './refusal';

const unreadable: Text = { tr: 'İstek okunamadı.', en: 'The request could not be read.' };

const tooLarge: Text = { tr: 'Gönderilen veri çok büyük.', en: 'What was sent is too large.' };

const unsupportedType: Text = {
  tr: 'Bu içerik türü desteklenmiyor.',
  en: 'This content type is not supported.',
};

const ourFault: Text = {
  tr: 'Sunucuda bir hata oluştu. Yeniden deneyin.',
  en: 'Something went wrong on the server. Try again.',
};

/** Null when the fault is ours. */
function refusalFor(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error;
  if (isDatabaseUnavailable(error)) return unavailable();

  const { statusCode = 500 } = (error ?? {}) as { statusCode?: number };
  if (statusCode >= 500) return null;
  if (statusCode === 403 || statusCode === 404) return notFound();
  if (statusCode === 413) return new Refusal(413, 'too_large', tooLarge);
  if (statusCode === 415) return new Refusal(415, 'unsupported_type', unsupportedType);
  return new Refusal(statusCode, 'unreadable', unreadable);
}

export type ErrorSender = (error: unknown, request: FastifyRequest, reply: FastifyReply) => void;

export const errorSender =
  (log: Logger): ErrorSender =>
  (error, request, reply) => {
    const refusal = refusalFor(error) ?? new Refusal(500, 'server_error', ourFault);
    if (refusal.status >= 500 && refusal !== error)
      log.error({ err: error, route: request.routeOptions.url }, 'request failed');

    const { retryAfterMs } = refusal.detail;
    if (retryAfterMs) reply.header('retry-after', Math.ceil(retryAfterMs / SECOND_MS));
    void reply
      .code(refusal.status)
      .header('cache-control', 'no-store')
      .type('application/json')
      .send({ error: refusal.worded(languageOf(request.headers['accept-language'])) });
  };
