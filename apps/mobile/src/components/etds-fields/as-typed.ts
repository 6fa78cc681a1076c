import { driverIdNo, inLanguage, plate, reportedParty, type Language } from '@freight-match/core';

const hasRoomForDigits = (text: string): boolean => /^\d{0,10}$/.test(text);

// A tax number is a digit shorter than an ID number, so ten wrong digits may yet become right.
const identifiers = {
  driver: {
    schema: driverIdNo,
    mayGrow: (text: string) => hasRoomForDigits(text) && !text.startsWith('0'),
  },
  party: { schema: reportedParty.shape.taxOrIdNo, mayGrow: hasRoomForDigits },
  plate: {
    schema: plate,
    mayGrow: (text: string) => /^\d{1,2}[.-]?(\D{1,3}[.-]?\d?)?$/.test(text),
  },
};
export type Identifier = keyof typeof identifiers;

export interface Verdict {
  /** The identifier as it is stored, once it is right. */
  valid?: string;
  error?: string;
}

/** Text that more typing could make right has no verdict until the user is `finished` with it. */
export function checkAsTyped(
  kind: Identifier,
  typed: string,
  { finished, language }: { finished: boolean; language: Language },
): Verdict {
  const { schema, mayGrow } = identifiers[kind];
  const text = typed.replace(/\s/g, '');
  if (!text) return {};
  const { data, error } = schema.safeParse(text, inLanguage(language));
  if (data) return { valid: data };
  return !finished && mayGrow(text) ? {} : { error: error?.issues[0]?.message };
}
