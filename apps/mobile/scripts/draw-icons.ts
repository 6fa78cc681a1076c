// Draws the images in assets/ from the mark: `npm run icons -w apps/mobile`.
import sharp from 'sharp';
import { MARK_GRID, MARK_PATH } from '../src/brand/drawing';
import { colors } from '../src/theme';

const SIZE = 1024;

function mark(color: string, share: number): string {
  const margin = (SIZE * (1 - share)) / 2;
  const transform = `translate(${margin} ${margin}) scale(${(SIZE * share) / MARK_GRID})`;
  return `<path d="${MARK_PATH}" fill="${color}" fill-rule="evenodd" transform="${transform}"/>`;
}

const square = `<rect width="100%" height="100%" fill="${colors.action}"/>`;
const disc = `<circle cx="50%" cy="50%" r="50%" fill="${colors.page}"/>`;

const images = {
  icon: square + mark(colors.page, 0.68),
  // Android may crop all but the middle two thirds.
  'adaptive-icon': mark(colors.page, 0.48),
  splash: disc + mark(colors.action, 0.6),
};

void Promise.all(
  Object.entries(images).map(([name, shapes]) =>
    sharp(Buffer.from(`<svg width="${SIZE}" height="${SIZE}">${shapes}</svg>`))
      .png({ palette: true })
      .toFile(`assets/${name}.png`),
  ),
);
