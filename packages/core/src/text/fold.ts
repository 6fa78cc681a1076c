// A table, because Hermes leaves locale-aware casing to the phone, and phones differ.
const plainLetters: Readonly<Record<string, string>> = { İ: 'i', I: 'i', ı: 'i' };

/** The form in which text is compared: "IŞIK", "ışık" and "isik" all give "isik". */
export function fold(text: string): string {
  return text
    .replace(/[İIı]/g, (letter) => plainLetters[letter] ?? letter)
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’`]/g, '')
    .toLowerCase();
}

export function turkishCapitals(text: string): string {
  return text.replace(/i/g, 'İ').toUpperCase();
}
