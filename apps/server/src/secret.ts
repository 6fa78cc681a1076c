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

/** `SECRET`, or else the one in the data folder, which is made at the first start. */
export async function loadSecret({ secret, dataDir }: Settings): Promise<string> {
  if (secret) return secret;
  if (!existsSync(secretPath(dataDir))) await storeSecret(dataDir, newSecret());
  return (await readFile(secretPath(dataDir), 'utf8')).trim();
}
