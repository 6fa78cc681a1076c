import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { Refusal } from './refusal';

const PREFIX = '/app/';
// Expo puts a hash of its contents in the name of each bundle and asset.
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\./;

const notBuilt = (): Refusal =>
  new Refusal(404, 'app_not_built', {
    tr: 'Tarayıcı uygulaması derlenmemiş. “npm run build” çalıştırın.',
    en: 'The browser app is not built. Run “npm run build”.',
  });

/** Serves the exported app. A path that names no file is one of its screens. */
export async function serveBrowserApp(http: FastifyInstance, folder: string): Promise<void> {
  await http.register(fastifyStatic, {
    root: folder,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  for (const path of ['/', '/app']) http.get(path, (_, reply) => reply.redirect(PREFIX));

  http.get<{ Params: { '*': string } }>(`${PREFIX}*`, ({ params: { '*': path } }, reply) => {
    const isFile = extname(path) !== '' && !path.includes('..') && existsSync(join(folder, path));
    if (!isFile && /^(_expo|assets|vendor)\//.test(path)) return reply.callNotFound();
    if (!isFile && !existsSync(join(folder, 'index.html'))) throw notBuilt();
    const lasts = isFile && HASHED_NAME.test(path);
    return reply
      .header('cache-control', lasts ? 'public, max-age=31536000, immutable' : 'no-cache')
      .sendFile(isFile ? path : 'index.html');
  });
}
