import type { Locator } from '@playwright/test';
import sharp from 'sharp';

export const markerColours = { fresh: [0x25, 0x63, 0xeb], silent: [0x84, 0x8b, 0x98] };

/** Pixels around a middle that fit in a marker, and in no line, label or status dot. */
// prettier-ignore
const CORE = [[0, 0], [4, 0], [-4, 0], [0, 4], [0, -4], [3, 3], [-3, -3], [3, -3], [-3, 3]] as const;

/** Where a marker of this colour is really painted on a map, in pixels, or null if it is not. */
export async function findMarker(map: Locator, colour: number[]) {
  const { data, info } = await sharp(await map.screenshot({ scale: 'css' }))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const isPainted = (x: number, y: number) =>
    colour.every((value, channel) => data[(y * info.width + x) * 3 + channel] === value);

  for (let y = 0; y < info.height; y++)
    for (let x = 0; x < info.width; x++)
      if (CORE.every(([across, down]) => isPainted(x + across, y + down))) return { x, y };
  return null;
}
