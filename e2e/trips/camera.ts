// Chromium plays a video file as its camera, and reads the file each time the camera is opened.
import type { Locator } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [640, 480];
const NO_COLOUR = 128;
const video = join(tmpdir(), `freight-camera-${process.pid}.y4m`);

export const fakeCameraArgs = [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${video}`,
];

/** Holds a part of someone's screen up to the camera. */
export async function showToCamera(shown: Locator): Promise<void> {
  const brightness = await sharp(await shown.screenshot())
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const colour = Buffer.alloc(brightness.length / 2, NO_COLOUR);
  await writeFile(video, Buffer.concat([Buffer.from(header), brightness, colour]));
}
