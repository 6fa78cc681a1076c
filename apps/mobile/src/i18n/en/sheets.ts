import type { sheets as tr } from '../tr/sheets';

export const sheets: typeof tr = { notSaved: 'The file could not be saved. Try again.' };
