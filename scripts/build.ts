// Builds dist/: `npm run build [server|app]`. A half whose sources have not changed is skipped.
import { build } from 'esbuild';
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { dependencies } from '../package.json';

const NOT_SOURCES =
  /^(node_modules|dist|android|ios|vendor|test|\..*)$|\.(test\.tsx?|tsbuildinfo)$/;
const COMPRESSIBLE = /\.(m?js|css|html|json|svg|ttf|wasm|ico)$/;
// Quality 11 takes three times as long for 2% less.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_SOURCES.test(name))
    .flatMap((name) => filesUnder(join(path, name)));
}

async function buildServer(): Promise<void> {
  await build({
    entryPoints: {
      cli: 'apps/server/src/cli.ts',
      'pglite-worker': 'apps/server/src/db/embedded/pglite-worker.js',
      'sheet-worker': 'apps/server/src/modules/etds-sheets/sheet-worker.js',
    },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // These read their own files at run time, or are native.
    external: Object.keys(dependencies),
    // The CommonJS packages in the bundle still require Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  });
}

async function buildApp(): Promise<void> {
  const folder = resolve('dist/app');
  rmSync(folder, { recursive: true, force: true });
  execSync(`npm run export:web -w apps/mobile -- --output-dir "${folder}"`, { stdio: 'inherit' });

  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => COMPRESSIBLE.test(name))
    .map((name) => join(folder, name));
  await Promise.all(
    files.map(async (path) => {
      const bytes = readFileSync(path);
      writeFileSync(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI));
      // Over plain HTTP, browsers ask for gzip only.
      writeFileSync(`${path}.gz`, await promisify(gzip)(bytes));
    }),
  );
}

const halves = {
  server: { make: buildServer, output: 'dist/cli.js', sources: ['apps/server', 'packages'] },
  app: { make: buildApp, output: 'dist/app/index.html', sources: ['apps/mobile', 'packages/core'] },
};

function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  for (const path of [...sources, 'package.json', 'package-lock.json', 'scripts/build.ts'].flatMap(
    filesUnder,
  ))
    hash.update(path).update(readFileSync(path));
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(inlined.sort())).digest('hex');
}

const asked = process.argv.slice(2);
if (asked.some((name) => !(name in halves))) throw new Error('Name "server", "app" or neither.');

mkdirSync('dist', { recursive: true });
for (const [name, { make, output, sources }] of Object.entries(halves)) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  const [stamp, current] = [`dist/.${name}-built-from`, fingerprint(sources)];
  if ([output, stamp].every(existsSync) && readFileSync(stamp, 'utf8') === current) continue;
  console.error(`Building the ${name}…`);
  rmSync(stamp, { force: true });
  await make();
  writeFileSync(stamp, current);
}
