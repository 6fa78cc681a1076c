// Serves a route of the contract: guard, limit, parse, handle, and reply through its schema.
import { fileDownload, fileUpload, type Route } from '@freight-match/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Host } from '../services';
import { guard } from './access';
import { prepareConstant, type ConstantSender } from './constant';
import { MAX_UPLOAD_BYTES, readUpload, sendFile } from './files';
import type { Call, DownloadedFile, HandlerOptions, UploadedFile } from './handler';
import type { Idempotency } from './idempotency';
import { languageOf } from './language';
import type { Limiter } from './limits';
import type { SessionStore } from './sessions';
import { compiled, parsePart } from './validation';

declare module 'fastify' {
  interface FastifyContextConfig {
    contract?: Route;
  }
}

const DRAIN_CHECK_MS = 20;

type AnyCall = Record<keyof Call<Route>, unknown>;

interface Plumbing {
  sessions: SessionStore;
  limits: Limiter;
  idempotency: Idempotency;
}

export function routeServer(
  http: FastifyInstance,
  { sessions, limits, idempotency }: Plumbing,
): Host['handle'] {
  // Fastify waits for connections, but a handler may outlive a client that gave up.
  let answering = 0;
  http.addHook('onClose', async () => {
    while (answering > 0) await sleep(DRAIN_CHECK_MS);
  });

  function serve(
    route: Route,
    handler: (call: AnyCall) => unknown,
    { limit, maxBytes, cacheControl = 'no-store', constant }: HandlerOptions,
  ): void {
    const name = `${route.method} ${route.path}`;
    const takesFile = route.body === fileUpload;
    // Parsing drops every field that the schema does not list, so nothing leaks by accident.
    const serialize = (result: unknown): string =>
      JSON.stringify(compiled(route.response).parse(result));

    let sendConstant: ConstantSender | undefined;

    function once(request: FastifyRequest, key: string, call: AnyCall): Promise<string> {
      const input = takesFile ? (call.body as UploadedFile).bytes : JSON.stringify([call.body]);
      // With no user to own the key, only someone who knows the whole input may have the reply.
      const owner = request.caller?.id ?? input;
      return idempotency.once({
        key: JSON.stringify([owner, request.method, request.url, key]),
        input,
        run: () => handler(call),
        serialize,
      });
    }

    async function answer(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
      const { caller, headers, ip: address } = request;
      if (limit) await limits.take(`${name} ${caller?.id ?? address}`, limit);

      const language = languageOf(headers['accept-language']);
      const call: AnyCall = {
        caller,
        language,
        address,
        params: parsePart('params', route.params, request.params, language),
        query: parsePart('query', route.query, request.query, language),
        body: takesFile
          ? await readUpload(request, maxBytes ?? MAX_UPLOAD_BYTES)
          : parsePart('body', route.body, request.body ?? {}, language),
      };

      reply.code(route.creates ? 201 : 200).header('cache-control', cacheControl);
      if (route.response === fileDownload)
        return sendFile(reply, (await handler(call)) as DownloadedFile);

      reply.type('application/json; charset=utf-8');
      if (constant) {
        sendConstant ??= await prepareConstant(serialize(await handler(call)));
        return sendConstant(request, reply);
      }
      const key = route.creates && headers['idempotency-key'];
      return key ? once(request, String(key), call) : serialize(await handler(call));
    }

    http.route({
      method: route.method,
      url: route.path,
      config: { contract: route },
      bodyLimit: maxBytes,
      onRequest: guard(route.access, sessions, limits),
      handler: (request, reply) => {
        answering++;
        return answer(request, reply).finally(() => answering--);
      },
    });
  }

  return (route, handler, options = {}) =>
    serve(route, handler as (call: AnyCall) => unknown, options);
}
