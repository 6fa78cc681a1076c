import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { priceTry, weightKg } from '../api';
import { formatKg, formatTonnes, formatTry } from './formats';
import { inLanguage } from './issues';
import { optionalTyped, typedKg, typedM3, typedTry } from './typed-numbers';

const weight = typedKg.pipe(weightKg);
const price = typedTry.pipe(priceTry);
const complaint = (field, text) => field.safeParse(text, inLanguage('en')).error?.issues[0].message;

describe('a typed weight', () => {
  it.each([
    ['12.000', 12000],
    ['12000', 12000],
    ['12 000 kg', 12000],
    ['12\u00a0000', 12000],
    ['12 ton', 12000],
    ['12t', 12000],
    [' 12 TON ', 12000],
    ['12 KİLO', 12],
    ['12,5 ton', 12500],
    ['12.5 ton', 12500],
    ['1,1 ton', 1100],
    ['0,750 ton', 750],
    ['1.250,5', 1250.5],
    ['1,250.5', 1250.5],
  ])('reads %s as %d kg', (text, kg) => {
    expect(weight.parse(text)).toBe(kg);
  });

  it.each([
    ['12,000', 'Is that 12000 or 12?'],
    ['12.500 ton', 'Is that 12500 or 12,5?'],
    ['0', 'more than 0'],
    ['1e4', 'Type the weight like'],
    ['-5', 'Type the weight like'],
    ['12.00.0', 'Type the weight like'],
    ['12 constructor', 'Type the weight like'],
    ['41 ton', 'at most 40.000'],
    ['', 'Fill in'],
  ])('refuses %j', (text, words) => {
    expect(complaint(weight, text)).toContain(words);
  });
});

describe('a typed price', () => {
  it.each([
    ['25.000,50 TL', 25000.5],
    ['₺25.000,50', 25000.5],
    ['25.000', 25000],
    ['25000tl', 25000],
    ['25 bin', 25000],
    ['25,5 bin TL', 25500],
    ['25.000 TL + KDV', 25000],
  ])('reads %s as %d lira', (text, lira) => {
    expect(price.parse(text)).toBe(lira);
  });

  it.each([
    ['€900', 'Turkish lira'],
    ['900 $', 'Turkish lira'],
    ['1.200 TL/ton', 'whole job'],
    ['ton başı 1.200', 'whole job'],
    ['25,000', 'Is that 25000 or 25?'],
    ['25000,555', 'two decimals'],
  ])('refuses %s', (text, words) => {
    expect(complaint(price, text)).toContain(words);
  });
});

it('leaves an empty optional field out', () => {
  expect(optionalTyped(typedM3).parse('  ')).toBeUndefined();
  expect(optionalTyped(typedM3).parse('12,5 m³')).toBe(12.5);
});

it('shows figures the Turkish way', () => {
  expect([formatKg(12000), formatTonnes(12500), formatTry(25000.5), formatTry(900)]).toEqual([
    '12.000 kg',
    '12,5 ton',
    '25.000,50 TL',
    '900 TL',
  ]);
});

it('reads back every weight and price that it shows', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 4_000_000 }), (hundredths) => {
      expect(weight.parse(formatKg(hundredths / 100))).toBe(hundredths / 100);
      expect(price.parse(formatTry(hundredths / 100))).toBe(hundredths / 100);
    }),
    { seed: 1 },
  );
});

it('gives a finite number or a message for any text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789.,- tonkgbi₺e'), maxLength: 14 });
  fc.assert(
    fc.property(text, fc.constantFrom(typedKg, typedTry), (typed, field) => {
      const { data, error } = field.safeParse(typed, inLanguage('tr'));
      expect(error ? error.issues[0].message.length > 0 : Number.isFinite(data)).toBe(true);
    }),
    { seed: 2, numRuns: 1000 },
  );
});
