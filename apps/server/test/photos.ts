import { photoRoutes } from '@freight-match/core';
import sharp from 'sharp';
import type { Visitor } from './person';
import { uploadOf } from './sheets';

export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });

/** Gives the photo's address. */
export async function uploadPhoto({ call }: Pick<Visitor, 'call'>, bytes?: Buffer) {
  const body = uploadOf(bytes ?? (await picture().jpeg().toBuffer()));
  return (await call(photoRoutes.upload, { body })).url;
}
