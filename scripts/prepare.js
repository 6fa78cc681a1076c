// npm runs this after every install in a checkout, where a build is not wanted, and also when
// another project installs this one from a git address, where it is the only chance to build.
import { spawnSync } from 'node:child_process';
import { sep } from 'node:path';

const startedInCheckout = `${process.env.INIT_CWD}${sep}`.startsWith(process.cwd() + sep);
if (!startedInCheckout)
  process.exitCode = spawnSync('npm run build', { shell: true, stdio: 'inherit' }).status ?? 1;
