// Fills public/vendor/ with what the browser fetches by address, so that it needs no other host.
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import subsetFont from 'subset-font';

const { resolve } = createRequire(import.meta.url);
const folder = new URL('../public/vendor/', import.meta.url);

const files = ['maplibre-gl/dist/maplibre-gl-worker.mjs', 'zxing-wasm/reader/zxing_reader.wasm'];
const weights = ['400Regular', '500Medium', '600SemiBold', '700Bold', '800ExtraBold'];

// Latin-1, the other Turkish letters, and the signs the app prints. The rest use a system font.
const latin = Array.from({ length: 0xe0 }, (_, at) => String.fromCodePoint(0x20 + at)).join('');
const characters = `${latin}ĞğİıŞş₺€₂–—‘’“”•…←→↔−≈≤≥✓`;

await mkdir(folder, { recursive: true });
for (const file of files) await copyFile(resolve(file), new URL(basename(file), folder));
for (const weight of weights) {
  const whole = await readFile(resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));
  const part = await subsetFont(whole, characters, {
    targetFormat: 'woff2',
    noLayoutClosure: true,
  });
  await writeFile(new URL(`Inter_${weight}.woff2`, folder), part);
}
