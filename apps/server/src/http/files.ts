import { formatNumber } from '@freight-match/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { DownloadedFile, UploadedFile } from './handler';
import { Refusal } from './refusal';

const MEGABYTE = 1024 * 1024;
export const MAX_UPLOAD_BYTES = 5 * MEGABYTE;

const noFile = (): Refusal =>
  new Refusal(
    422,
    'invalid',
    { tr: 'Dosya alınamadı. Yeniden seçin.', en: 'No file arrived. Choose it again.' },
    { field: 'file' },
  );

function fileTooLarge(maxBytes: number): Refusal {
  const most = `${formatNumber(maxBytes / MEGABYTE, 0)} MB`;
  return new Refusal(
    413,
    'too_large',
    { tr: `Dosya en çok ${most} olabilir.`, en: `The file must be at most ${most}.` },
    { field: 'file' },
  );
}

export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<UploadedFile> {
  try {
    const part = await request.file({
      limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
      throwFileSizeLimit: false,
    });
    if (part?.fieldname !== 'file') throw noFile();
    const bytes = await part.toBuffer();
    // The plugin's own check misses a file that is cut exactly at the end of a network chunk.
    if (part.file.truncated) throw fileTooLarge(maxBytes);
    return { bytes, filename: part.filename, contentType: part.mimetype };
  } catch (error) {
    // Whatever the parser stumbles on is in what was sent.
    throw error instanceof Refusal ? error : noFile();
  }
}

export function sendFile(
  reply: FastifyReply,
  { bytes, contentType, filename }: DownloadedFile,
): FastifyReply {
  if (filename)
    reply.header(
      'content-disposition',
      `attachment; filename="${filename.replace(/[^\w.-]/g, '_')}"`,
    );
  return reply.type(contentType).send(bytes);
}
