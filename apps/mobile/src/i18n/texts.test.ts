import { en } from './en';
import { i18n } from './language';
import { tr } from './tr';

const flatten = (texts: object, prefix = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

// A singular may spell its count out.
const blanksIn = (text: string) => [...new Set(text.match(/(?<={{)(?!count)\w+/g))].sort();
const shapeOf = (texts: object) =>
  Object.fromEntries(flatten(texts).map(([key, text]) => [key, blanksIn(text)]));

test('both languages have every text, with the same blanks to fill', () => {
  expect(shapeOf(en)).toEqual(shapeOf(tr));
  expect([...flatten(tr), ...flatten(en)].filter(([, text]) => !text.trim())).toEqual([]);
});

test("a user's words are never read as a template", () => {
  const name = '$t(common.save) {{name}} <b>';
  expect(i18n.t('accounts.company.you', { name })).toBe(`${name} (siz)`);
});

test('whoever gives an ID number is told that a carrier can see it', () => {
  for (const [{ accounts }, words] of [
    [en, /four.*digits.*PDF/],
    [tr, /dört hanesini.*Bakanlık belgesinde/],
  ] as const) {
    expect(accounts.fields.taxOrIdNoHint).toMatch(words);
    expect(accounts.privacy.details.why).toMatch(words);
  }
});
