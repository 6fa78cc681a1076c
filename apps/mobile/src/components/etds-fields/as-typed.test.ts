import { checkAsTyped, type Identifier } from './as-typed';
import { suggestions } from './matching';

const typing = (kind: Identifier, text: string) =>
  checkAsTyped(kind, text, { finished: false, language: 'en' });

test.each([
  ['driver', '12345678950', '12345678950'],
  ['party', '0012345672', '0012345672'],
  ['party', '100 000 001 46', '10000000146'],
  ['plate', '6 ab 1234', '06AB1234'],
  ['plate', '34-ıst-12', '34IST12'],
] as const)('a right %s, %s, is never called wrong on the way', (kind, text, stored) => {
  const verdicts = Array.from(text, (_, at) => typing(kind, text.slice(0, at + 1)));
  expect(verdicts.filter(({ error }) => error)).toEqual([]);
  expect(verdicts.at(-1)).toEqual({ valid: stored });
});

test.each([
  ['driver', '12345678951', '11 digits'],
  ['driver', '0', '11 digits'],
  ['party', '12a', '10-digit'],
  ['party', '12345678901', '10-digit'],
  ['plate', 'ABC', '34 ABC 123'],
  ['plate', '99 AB 12', '01 and 81'],
] as const)('a %s that no more typing can mend, %s, is wrong at once', (kind, text, words) => {
  expect(typing(kind, text).error).toContain(words);
});

test('an unfinished number is wrong once the field is left, and an empty one is not', () => {
  const left = (text: string) => checkAsTyped('party', text, { finished: true, language: 'tr' });
  expect(left('1234567891').error).toContain('geçerli değil');
  expect(left(' ')).toEqual({});
});

test('customers are suggested by the words of a name or the start of a number, until one is chosen', () => {
  const isik = { name: 'IŞIK Tekstil', number: '0012345672' };
  const baskent = { name: 'Başkent Depo', number: '1234567890' };
  const known = [isik, baskent];
  expect(suggestions(known, { name: '', number: '' })).toEqual(known);
  expect(suggestions(known, { name: 'teks isik', number: '' })).toEqual([isik]);
  expect(suggestions(known, { name: '', number: '123 4' })).toEqual([baskent]);
  expect(suggestions(known, baskent)).toEqual([]);
});
