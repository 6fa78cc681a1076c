import type { FontSource } from 'expo-font';
import { WEB_BASE_PATH } from '../api/address';

const weights = ['400Regular', '500Medium', '600SemiBold', '700Bold', '800ExtraBold'];

/** The Latin subsets that scripts/vendor.mjs cuts: a tenth of the whole files. */
export const fontFiles: Record<string, FontSource> = Object.fromEntries(
  weights.map((weight) => [`Inter_${weight}`, `${WEB_BASE_PATH}/vendor/Inter_${weight}.woff2`]),
);
