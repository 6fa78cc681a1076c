export const languages = ['tr', 'en'] as const;
export type Language = (typeof languages)[number];
export const defaultLanguage: Language = 'tr';

/** Words for users, carried in every language until the reader's is known. */
export type Text = Readonly<Record<Language, string>>;
