import { MAX_PHOTO_SIDE_PX } from '@freight-match/core';
import { Refusal } from '../../http';

// A few kilobytes of PNG can unfold into gigabytes of pixels.
const MAX_PIXELS = 64_000_000;
const JPEG_QUALITY = 80;

// The decoder also reads SVG and much else, so only these ever reach it: JPEG, PNG and WebP.
const signatures = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const notAPhoto = (): Refusal =>
  new Refusal(
    422,
    'not_a_photo',
    {
      tr: 'Dosya fotoğraf olarak açılamadı. Eksiksiz bir JPEG, PNG ya da WebP seçin; en çok 64 megapiksel.',
      en: 'The file could not be opened as a photo. Choose a whole JPEG, PNG or WebP of up to 64 megapixels.',
    },
    { field: 'file' },
  );

/** Draws the picture afresh, upright and within the size limit. Nothing but its pixels survives. */
export async function cleanJpeg(upload: Buffer): Promise<Buffer> {
  if (!signatures.test(upload.toString('hex', 0, 12))) throw notAPhoto();
  // Loaded on first use, to keep it out of the server's start.
  const { default: sharp } = await import('sharp');
  return sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXELS })
    .resize(MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(() => Promise.reject(notAPhoto()));
}
