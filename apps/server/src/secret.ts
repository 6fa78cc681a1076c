import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from './config';
import { publish } from './disk';

const secretPath = (dataDir: string): string => join(dataDir, 'secret');

export const newSecret = (): string => randomBytes(32).toString('base64url');

export async function storeSecret(dataDir: string, secret: string): Promise<void> {
  const draft = `${secretPath(dataDir)}.new`;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await writeFile(draft, secret, { mode: 0o600 });
  await publish(draft, secretPath(dataDir));
}

export async function storedSecret(dataDir: string): Promise<string | undefined> {
  const path = secretPath(dataDir);
  return existsSync(path) ? (await readFile(path, 'utf8')).trim() : undefined;
}

/** `SECRET`, or else the one in the data folder, which is made at the first start. */
export async function loadSecret({ secret, dataDir }: Settings): Promise<string> {
  const known = secret ?? (await storedSecret(dataDir));
  if (known) return known;
  const generated = newSecret();
  await storeSecret(dataDir, generated);
  return generated;
}
