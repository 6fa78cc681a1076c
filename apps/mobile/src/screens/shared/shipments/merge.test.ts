import { mergeNewestFirst } from './merge';

const onDays = (...days: number[]) =>
  days.map((day) => ({ id: String(day), createdAt: `2027-03-0${day}T09:00:00.000Z` }));

const merged = (...lists: Parameters<typeof mergeNewestFirst>[0]) =>
  mergeNewestFirst(lists).map(({ id }) => Number(id));

test('whole lists are interleaved, newest first', () => {
  expect(
    merged({ items: onDays(9, 4), hasMore: false }, { items: onDays(7, 2), hasMore: false }),
  ).toEqual([9, 7, 4, 2]);
});

test('rows wait while another list may still have newer ones to fetch', () => {
  expect(
    merged({ items: onDays(9, 6), hasMore: true }, { items: onDays(7, 2), hasMore: true }),
  ).toEqual([9, 7, 6]);
});
