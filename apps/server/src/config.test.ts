import { statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { temporaryFolder } from '../test';
import { readSettings } from './config';
import { deriveKey, seal, unseal } from './keys';
import { loadSecret } from './secret';

test('with nothing set, the server listens only on this machine and trusts no proxy', () => {
  const settings = readSettings({ DATABASE_URL: '' });
  expect(settings).toMatchObject({ host: '127.0.0.1', port: 3000, rateLimitScale: 1 });
  expect([settings.secret, settings.databaseUrl, settings.trustProxy]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test.each([
  [{ PORT: '70000' }, 'PORT'],
  [{ SECRET: 'short' }, 'SECRET'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY'],
  [{ RATE_LIMIT_SCALE: '0' }, 'RATE_LIMIT_SCALE'],
  [{ DATABASE_URL: 'mysql://localhost/freight' }, 'DATABASE_URL'],
  [{ REDIS_URL: 'redis://localhost' }, 'SECRET: is required with REDIS_URL'],
  [{ UETDS_URL: 'https://example.com' }, 'UETDS_DISTRICTS_FILE: is required with UETDS_URL'],
])('%o is refused by name', (env, words) => {
  expect(() => readSettings(env)).toThrow(words);
});

test('each installation makes its own secret once, for its owner alone to read', async () => {
  const [here, there] = [temporaryFolder(), temporaryFolder()];
  const secretIn = (DATA_DIR: string) => loadSecret(readSettings({ DATA_DIR }));
  const secret = await secretIn(here);

  expect(await secretIn(here)).toBe(secret);
  expect(await secretIn(there)).not.toBe(secret);
  expect(statSync(join(here, 'secret')).mode & 0o077).toBe(0);
});

test('sealed text opens only with its own key and context', () => {
  const key = deriveKey('secret', 'one purpose');
  const sealed = seal(key, 'şifre', 'row 1');

  expect(unseal(key, sealed, 'row 1')).toBe('şifre');
  expect(unseal(key, sealed, 'row 2')).toBeNull();
  expect(unseal(key, sealed.slice(0, 10), 'row 1')).toBeNull();
  expect(unseal(deriveKey('secret', 'another purpose'), sealed, 'row 1')).toBeNull();
});
