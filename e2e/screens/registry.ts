// The app's own lists of screens and texts, read without the components, which need React Native.
import type { Role } from '@freight-match/core';
import { build } from 'esbuild';
import { fileURLToPath } from 'node:url';

export interface Entry {
  name: string;
  /** Undefined when it is defined beside a component. */
  path: string | undefined;
  role?: Role;
  stage?: 'signedOut' | 'roleSetup';
  public?: true;
}

export type Audience = Role | 'signedOut' | 'roleSetup';

async function importFromApp<Exports>(file: string): Promise<Exports> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL(`../../apps/mobile/src/${file}`, import.meta.url))],
    bundle: true,
    write: false,
    format: 'esm',
    plugins: [
      {
        name: 'without-components',
        setup(bundler) {
          bundler.onResolve({ filter: /^\.\.\/\.\.\/(screens|components)\// }, ({ path }) => ({
            path,
            namespace: 'left-out',
          }));
          bundler.onLoad({ filter: /./, namespace: 'left-out' }, () => ({
            contents: 'module.exports = {}',
          }));
        },
      },
    ],
  });
  const source = Buffer.from(outputFiles[0]!.contents).toString('base64');
  return import(`data:text/javascript;base64,${source}`) as Promise<Exports>;
}

export const { screens } = await importFromApp<{ screens: Entry[] }>('navigation/screens/index.ts');

export const namespaces = Object.keys((await importFromApp<{ tr: object }>('i18n/tr/index.ts')).tr);

export function audiencesOf(entry: Entry): Audience[] {
  if (entry.public) return ['signedOut'];
  const only = entry.stage ?? entry.role;
  return only ? [only] : ['cargo', 'carrier'];
}
