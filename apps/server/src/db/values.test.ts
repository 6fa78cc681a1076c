import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startServer } from '../../test';
import { isUniqueViolation, newId } from '.';

test('values come back the same from either database', async () => {
  const { db } = await startServer();
  const [at, bytes] = [new Date('2027-03-01T21:30:00.123Z'), Buffer.alloc(3_000_000, 7)];
  const { rows } = await sql<{ bytes: Buffer }>`
    select count(*) as how_many, 10000000000::int8 as big, 1.5::numeric as part, '2027-03-01'::date as day,
      array['2027-03-01'::date] as days, ${at}::timestamptz as at, ${['ı', 'a,"b']}::text[] as words,
      ${JSON.stringify([{ a: 1 }])}::jsonb as json, ${bytes}::bytea as bytes
  `.execute(db);

  const { bytes: returned, ...rest } = rows[0]!;
  expect(returned.equals(bytes)).toBe(true);
  expect(rest).toEqual({
    howMany: 1,
    big: 10_000_000_000,
    part: 1.5,
    day: '2027-03-01',
    days: ['2027-03-01'],
    at,
    words: ['ı', 'a,"b'],
    json: [{ a: 1 }],
  });
});

test('a duplicate is recognised by its constraint, and queries behind it get their own answers', async () => {
  const { db, clock } = await startServer();
  const add = () =>
    db
      .insertInto('accounts')
      .values({ id: newId(), email: 'a@example.com', passwordHash: '', createdAt: clock.now() })
      .execute();
  await add();

  const numbers = Array.from({ length: 300 }, (_, index) => index);
  const answers = await Promise.all(
    numbers.map(async (number) => {
      const error = await add().catch((thrown: unknown) => thrown);
      expect([
        isUniqueViolation(error, 'accounts_email_unique'),
        isUniqueViolation(error, 'accounts_pkey'),
      ]).toEqual([true, false]);
      return (await sql<{ n: number }>`select ${number}::int as n`.execute(db)).rows[0]!.n;
    }),
  );
  expect(answers).toEqual(numbers);
});
