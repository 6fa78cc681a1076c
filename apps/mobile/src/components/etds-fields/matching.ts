import { fold } from '@freight-match/core';

/** Whether every typed word occurs in the text, whatever its case and accents. */
export function hasWords(text: string, typed: string): boolean {
  const folded = fold(text);
  return fold(typed)
    .split(/\s+/)
    .every((word) => folded.includes(word));
}

/** A driver or a customer. */
export interface Known {
  name: string;
  number: string;
}

const MOST_SUGGESTIONS = 3;

/** Those whom the user may be typing. There are none once the fields hold one of them. */
export function suggestions<Entry extends Known>(known: readonly Entry[], typed: Known): Entry[] {
  const number = typed.number.replace(/\s/g, '');
  const same = known.find((entry) => entry.number === number);
  if (same?.name === typed.name) return [];
  const fits = (entry: Entry): boolean =>
    typed.name ? hasWords(entry.name, typed.name) : entry.number.startsWith(number);
  return known.filter(fits).slice(0, MOST_SUGGESTIONS);
}
