import { open, readdir, rename, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';

async function flush(path: string): Promise<void> {
  const isFolder = (await stat(path)).isDirectory();
  if (isFolder && process.platform === 'win32') return;
  const file = await open(path, isFolder ? 'r' : 'r+');
  await file.sync().finally(() => file.close());
}

/** Gives a finished file or folder its real name, so that a crash leaves all of it there or none. */
export async function publish(draft: string, path: string): Promise<void> {
  const isFolder = (await stat(draft)).isDirectory();
  const contents = isFolder ? await readdir(draft, { recursive: true }) : [];
  for (const name of contents) await flush(join(draft, name));
  await flush(draft);
  await rename(draft, path);
  await flush(dirname(path));
}
