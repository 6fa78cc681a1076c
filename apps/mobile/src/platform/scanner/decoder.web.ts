import { WEB_BASE_PATH } from '../../api/address';

/** Left alone, expo-camera fetches its decoder from a CDN in browsers that have none. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}

// The library throws its loaded decoder away whenever it is given a different function.
const overrides = { locateFile: (): string => `${WEB_BASE_PATH}/vendor/zxing_reader.wasm` };
