import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';
import { refuse, says } from '../text';

/** Any usual way to write a mobile or landline number gives its E.164 form. */
export const phone = z
  .string()
  .trim()
  .min(1)
  .max(30)
  .transform((text, context) => {
    const number = parsePhoneNumberFromString(text, 'TR');
    return number?.isValid()
      ? number.number
      : refuse(context, {
          tr: 'Telefonu alan koduyla, “0532 000 00 00” gibi yazın.',
          en: 'Type the phone with its area code, like “0532 000 00 00”.',
        });
  });

export const formatPhone = (stored: string): string =>
  stored.replace(/^\+90(\d{3})(\d{3})(\d{2})(\d{2})$/, '0$1 $2 $3 $4');

export const email = z
  .string()
  .trim()
  .min(1)
  .max(254)
  // A Turkish keyboard capitalises the first "i" as "İ", which lower-cases to two characters.
  .overwrite((text) => text.replace(/İ/g, 'i').toLowerCase())
  .refine(
    (text) => text === '' || z.regexes.email.test(text),
    says({
      tr: 'E-postayı “ad@ornek.com” gibi yazın.',
      en: 'Type the email like “name@example.com”.',
    }),
  );
