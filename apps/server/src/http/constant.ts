import type { FastifyReply, FastifyRequest } from 'fastify';
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

export type ConstantSender = (request: FastifyRequest, reply: FastifyReply) => FastifyReply;

/** Compresses a reply once, and then sends it in the form that each client takes. */
export async function prepareConstant(text: string): Promise<ConstantSender> {
  const etag = `W/"${createHash('sha256').update(text).digest('base64url')}"`;
  const encodings = Object.entries({
    br: await promisify(brotliCompress)(text, BROTLI),
    gzip: await promisify(gzip)(text),
  });

  return ({ headers }, reply) => {
    reply.headers({ etag, vary: 'Origin, Accept-Encoding' });
    if (headers['if-none-match'] === etag) return reply.code(304).send();
    const accepted = headers['accept-encoding']?.split(/\s*,\s*/) ?? [];
    const [encoding, bytes] = encodings.find(([name]) => accepted.includes(name)) ?? [];
    return encoding ? reply.header('content-encoding', encoding).send(bytes) : reply.send(text);
  };
}
