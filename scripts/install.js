// Installs the dependencies when a fresh clone has none, or the lockfile is newer than they are.
// It is JavaScript and imports only Node, because nothing else is there yet.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const installedAt = changedAt('node_modules/.package-lock.json');
if (installedAt < changedAt('package-lock.json')) {
  // The build tools are needed even where NODE_ENV is production.
  const command = `npm ${installedAt ? 'install' : 'ci'} --include=dev --no-audit --no-fund`;
  process.exitCode = spawnSync(command, { shell: true, stdio: 'inherit' }).status ?? 1;
}
