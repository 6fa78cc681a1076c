import { SECOND_MS } from '@freight-match/core';
import { resolve } from 'node:path';
import * as z from 'zod';

const MIN_SECRET_LENGTH = 32;

const url = (protocol: RegExp, like: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address like ${like}` });

const webUrl = url(/^https?$/, 'https://example.com');

const secret = z.string().min(MIN_SECRET_LENGTH, `needs ${MIN_SECRET_LENGTH} characters or more`);

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')], {
  error: 'must list the addresses or ranges of the proxies, like 10.0.0.0/8,loopback',
});

/** Each is read from the variable of the same name in capitals: `dataDir` from `DATA_DIR`. */
const fields = z.object({
  port: z.coerce.number().int().min(0).max(65_535).default(3000),
  host: z.string().default('127.0.0.1'),
  dataDir: z
    .string()
    .default('data')
    .transform((path) => resolve(path)),
  databaseUrl: url(/^postgres(ql)?$/, 'postgres://user:password@host/name').optional(),
  redisUrl: url(/^rediss?$/, 'redis://host:6379').optional(),
  secret: secret.optional(),
  publicUrl: webUrl.transform((address) => address.replace(/\/+$/, '')).optional(),
  trustProxy: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddress))
    .optional(),
  logLevel: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  metricsToken: secret.optional(),
  rateLimitScale: z.coerce.number().positive().default(1),
  uetdsUrl: webUrl.optional(),
  uetdsDistrictsFile: z.string().optional(),
  uetdsOutgoingIp: z.union([z.ipv4(), z.ipv6()], { error: 'must be an IP address' }).optional(),
  uetdsTimeoutMs: z.coerce
    .number()
    .int()
    .positive()
    .default(20 * SECOND_MS),
  valhallaUrl: webUrl.optional(),
  smtpUrl: url(/^smtps?$/, 'smtps://user:password@host').optional(),
  smtpFrom: z.string().optional(),
});

export type Settings = z.output<typeof fields>;

/** The settings, with the secret that the first start generated if none was given. */
export type Config = Settings & { secret: string };

const variableOf = (name: PropertyKey): string =>
  String(name).replace(/[A-Z]/g, '_$&').toUpperCase();

const needs: [given: keyof Settings, needed: keyof Settings][] = [
  ['uetdsUrl', 'uetdsDistrictsFile'],
  ['redisUrl', 'databaseUrl'],
  ['redisUrl', 'secret'],
];

const settings = fields.superRefine((values, context) => {
  for (const [given, needed] of needs)
    if (values[given] && !values[needed])
      context.addIssue({
        code: 'custom',
        path: [needed],
        message: `is required with ${variableOf(given)}`,
      });
});

/** A mistake that the operator can put right. The command prints its message and no stack. */
export class OperatorError extends Error {}

export function readSettings(env: NodeJS.ProcessEnv = process.env): Settings {
  const given = Object.keys(fields.shape).map((name) => [name, env[variableOf(name)] || undefined]);
  const result = settings.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(
    ({ path: [name = ''], message }) => `  ${variableOf(name)}: ${message}`,
  );
  throw new OperatorError(['These settings are not valid:', ...faults].join('\n'));
}
