import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { MINUTE_MS, SECOND_MS } from '@freight-match/core';
import { fastify, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Socket } from 'node:net';
import type { Services } from '../services';
import { serveDocs } from './docs';
import { errorSender } from './errors';
import { notFound } from './refusal';

const MAX_BODY_BYTES = 1024 * 1024;
const MAX_PATH_PART_LENGTH = 500;
// Long enough for a 5 MB photo on a weak mobile link.
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
const IDLE_SWEEP_MS = 50;
const PREFLIGHT_LIFE_MS = 10 * MINUTE_MS;

// The Expo development server. The built app shares the API's origin, and phones have none.
const DEVELOPMENT_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // The QR reader is WebAssembly, and React Native for Web writes its styles inline.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    workerSrc: ["'self'", 'blob:'],
    imgSrc: ["'self'", 'data:', 'blob:'],
    mediaSrc: ["'self'", 'blob:'],
    fontSrc: ["'self'", 'data:'],
    connectSrc: ["'self'", 'data:', 'blob:', 'https://*.mapbox.com'],
    objectSrc: ["'none'"],
    baseUri: ["'self'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
};

/** Many clients name JSON as the type of a POST that has no body. */
function acceptEmptyJson(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text ? void parseJson(request, text, done) : done(null, undefined)),
  );
}

/** Node closes only those that are idle when draining begins, and the rest linger for a minute. */
function closeConnectionsAsTheyFallIdle(http: FastifyInstance): void {
  const open = new Set<Socket>();
  http.server.on('connection', (socket) => open.add(socket.on('close', () => open.delete(socket))));

  function closeIdle(): void {
    http.server.closeIdleConnections();
    // Browsers and proxies connect ahead of need, and Node counts such a connection as busy.
    for (const socket of open) if (socket.bytesRead === 0) socket.destroy();
  }

  http.addHook('preClose', (done) => {
    const sweep = setInterval(closeIdle, IDLE_SWEEP_MS).unref();
    http.server.once('close', () => clearInterval(sweep));
    done();
  });
}

/** Fastify with everything that does not depend on the route. */
export async function createHttpServer({
  config,
  log,
}: Pick<Services, 'config' | 'log'>): Promise<FastifyInstance> {
  const sendError = errorSender(log);
  const http = fastify({
    trustProxy: config.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PATH_PART_LENGTH },
    // A request that arrives while draining is served, and its connection closed.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  http.decorateRequest('caller', null);
  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  acceptEmptyJson(http);
  closeConnectionsAsTheyFallIdle(http);

  // Fastify's own plugin for helmet would build these headers anew for every request.
  const setSafetyHeaders = helmet({
    contentSecurityPolicy,
    strictTransportSecurity: config.publicUrl?.startsWith('https:')
      ? { includeSubDomains: false }
      : false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  http.addHook('onRequest', (request, reply, done) =>
    setSafetyHeaders(request.raw, reply.raw, () => done()),
  );
  await http.register(cors, {
    origin: DEVELOPMENT_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    maxAge: PREFLIGHT_LIFE_MS / SECOND_MS,
  });
  await http.register(multipart);
  await serveDocs(http);

  // The route's pattern, never the address: paths and queries hold share tokens and positions.
  http.addHook('onResponse', (request, reply, done) => {
    const { method, caller, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms, user: caller?.id });
    done();
  });
  return http;
}
