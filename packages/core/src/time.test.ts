import { expect, it } from 'vitest';
import { addDays, dayOf, daySpan, formatMoment, formatWindow } from './time';

it('counts 01:30 in Istanbul to its own day, though it is the day before in UTC', () => {
  expect(dayOf('2027-01-06T22:30:00Z')).toBe('2027-01-07');
  expect(new Date(daySpan('2027-01-07').from).toISOString()).toBe('2027-01-06T21:00:00.000Z');
});

it('adds days across the end of a month', () => {
  expect(addDays('2027-02-27', 2)).toBe('2027-03-01');
});

it("shows times on Istanbul's clock in either language", () => {
  expect(formatMoment('2027-01-07T11:30:00Z', 'tr')).toBe('7 Oca Per 14:30');
  expect(formatMoment('2027-01-07T11:30:00Z', 'en')).toBe('7 Jan Thu 14:30');
});

it("names a window's second day only when it differs", () => {
  const from = '2027-01-07T08:00:00+03:00';
  expect(formatWindow(from, '2027-01-07T17:00:00+03:00', 'tr')).toBe('7 Oca Per 08:00–17:00');
  expect(formatWindow(from, '2027-01-08T09:00:00+03:00', 'tr')).toContain('– 8 Oca Cum 09:00');
});
