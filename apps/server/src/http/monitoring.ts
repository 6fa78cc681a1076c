// What a balancer and Prometheus ask of a process.
import { healthRoute, SECOND_MS } from '@freight-match/core';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { createHash, timingSafeEqual } from 'node:crypto';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { RedisLink } from '../cluster/redis';
import type { Jobs } from '../jobs';
import type { Sockets } from '../realtime';
import type { Services } from '../services';
import { bearerOf } from './access';
import { notFound, unavailable } from './refusal';

const SECONDS_BUCKETS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5];

interface Watched extends Pick<Services, 'config' | 'db'> {
  jobs: Jobs;
  sockets: Sockets;
  redis?: RedisLink;
  readiness: readonly (() => Promise<unknown>)[];
}

const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

function serveMetrics(
  http: FastifyInstance,
  token: string,
  { jobs, sockets, redis }: Watched,
): void {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const gauge = (name: string, help: string, read: () => number): Gauge =>
    new Gauge({
      name,
      help,
      registers,
      collect() {
        this.set(read());
      },
    });
  gauge('freight_sockets', 'Connected sockets', sockets.count);
  if (redis) gauge('freight_redis_up', '1 while Redis is connected', () => Number(redis.isUp()));

  const jobFailures = new Counter({
    name: 'freight_job_failures_total',
    help: 'Runs of a background job that failed',
    labelNames: ['name'],
    registers,
  });
  jobs.onFailure((name) => jobFailures.inc({ name }));

  const requests = new Histogram({
    name: 'freight_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: SECONDS_BUCKETS,
    registers,
  });
  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: statusCode };
    requests.observe(labels, elapsedTime / SECOND_MS);
    done();
  });

  http.get('/metrics', async (request, reply) => {
    if (!timingSafeEqual(digest(bearerOf(request)), digest(token))) throw notFound();
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}

export function serveMonitoring(http: FastifyInstance, watched: Watched): void {
  const { config, db, redis, readiness } = watched;
  // Callers share one probe, so a flood of them holds one connection.
  let probe: Promise<unknown> | null = null;

  http.get('/health', { config: { contract: healthRoute } }, (_, reply) =>
    reply.send({ ok: true }),
  );

  // A process without Redis still serves, so that is reported and does not fail the check.
  http.get('/ready', async () => {
    probe ??= sql`select 1`
      .execute(db)
      .then(() => Promise.all(readiness.map((wait) => wait())))
      .finally(() => (probe = null));
    await probe.catch(() => Promise.reject(unavailable()));
    return { ok: true, redis: redis?.isUp() };
  });

  if (config.metricsToken) serveMetrics(http, config.metricsToken, watched);
}
