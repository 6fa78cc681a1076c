import * as z from 'zod';
import { fileDownload, fileUpload, id, idParams, route } from '../api';
import { DAY_MS } from '../time';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
/** The longer side of a stored photo. The app shrinks to it before uploading. */
export const MAX_PHOTO_SIDE_PX = 1600;
/** How long a photo waits for its load or vehicle to be saved. */
export const UNATTACHED_PHOTO_LIFE_MS = DAY_MS;

export const photo = z.object({
  id,
  /** Goes into a load's `photoUrls` or a vehicle's `photoUrl`. Reading it needs the bearer token. */
  url: z.string(),
});

export const photoUrlOf = (photoId: string): string => `/photos/${photoId}`;

/** Undefined for anything but an address that an upload gave. */
export const photoIdOf = (url: string): string | undefined =>
  id.safeParse(/^\/photos\/(.+)$/.exec(url)?.[1]).data;

/** The size at which a picture is kept: never enlarged, and never longer than the limit. */
export function shrunkSize(width: number, height: number): { width: number; height: number } {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

export const photoRoutes = {
  upload: route({
    method: 'POST',
    path: '/photos',
    summary: 'Upload a JPEG, PNG or WebP of up to 5 MB; its EXIF and GPS data are removed',
    access: 'user',
    topics: [],
    body: fileUpload,
    response: photo,
    creates: true,
  }),
  get: route({
    method: 'GET',
    path: '/photos/:id',
    summary: 'A photo, for its uploader and those who may see its load or vehicle',
    access: 'user',
    topics: [],
    params: idParams,
    response: fileDownload,
  }),
};
