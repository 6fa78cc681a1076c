import * as z from 'zod';
import { says } from '../text';

const digitsOf = (text: string): number[] => Array.from(text, Number);
const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** A citizen's or foreign resident's 11-digit ID number. */
export function isTckn(text: string): boolean {
  if (!/^[1-9]\d{10}$/.test(text)) return false;
  const digits = digitsOf(text);
  const weighted = sum(digits.slice(0, 9).map((digit, at) => digit * (at % 2 === 0 ? 7 : 9)));
  return weighted % 10 === digits[9] && sum(digits.slice(0, 10)) % 10 === digits[10];
}

/** A firm's 10-digit tax number, which may start with zeros. */
export function isVkn(text: string): boolean {
  if (!/^\d{10}$/.test(text)) return false;
  const digits = digitsOf(text);
  const terms = digits.slice(0, 9).map((digit, at) => {
    const shifted = (digit + 9 - at) % 10;
    return shifted === 9 ? 9 : (shifted * 2 ** (9 - at)) % 9;
  });
  return (10 - (sum(terms) % 10)) % 10 === digits[9];
}

const idText = z
  .string()
  .max(20)
  .overwrite((text) => text.replace(/\s/g, ''))
  .min(1, { abort: true });

export const tckn = idText.refine(
  isTckn,
  says({
    tr: 'Bu T.C. kimlik numarası geçerli değil. 11 haneyi kontrol edin.',
    en: 'This ID number is not valid. Check its 11 digits.',
  }),
);

export const taxOrIdNo = idText.refine(
  (text) => isTckn(text) || isVkn(text),
  says({
    tr: 'Numara geçerli değil. 10 haneli vergi ya da 11 haneli kimlik numarasını kontrol edin.',
    en: 'This number is not valid. Check the 10-digit tax number or 11-digit ID number.',
  }),
);

/** "12•••••••50" */
export const maskIdNo = (stored: string): string => stored.replace(/(?<=..).(?=..)/g, '•');
