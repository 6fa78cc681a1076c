import * as z from 'zod';
import { fold, refuse } from '../text';

const plateParts = /^(\d{1,2})([A-Z]{1,3})(\d{2,5})$/;

/** "34 abc 123" gives "34ABC123", and "6 ab 1234" gives "06AB1234". */
export const plate = z
  .string()
  .trim()
  .min(1)
  .max(20)
  .transform((text, context) => {
    const [, province = '', letters, digits] =
      plateParts.exec(
        fold(text)
          .toUpperCase()
          .replace(/[\s.\-–]/g, ''),
      ) ?? [];
    if (!letters || !digits)
      return refuse(context, {
        tr: 'Plakayı “34 ABC 123” gibi yazın.',
        en: 'Type the plate like “34 ABC 123”.',
      });
    if (Number(province) < 1 || Number(province) > 81)
      return refuse(context, {
        tr: 'Plakanın il kodu 01 ile 81 arasında olmalı.',
        en: "The plate's province must be between 01 and 81.",
      });
    return province.padStart(2, '0') + letters + digits;
  });

export const formatPlate = (stored: string): string => stored.replace(plateParts, '$1 $2 $3');

/** What strangers see: "34 A•• •••". */
export const maskPlate = (stored: string): string => `${stored.slice(0, 2)} ${stored[2]}•• •••`;
