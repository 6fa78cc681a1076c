import { fileUpload, HOUR_MS, type Route } from '@freight-match/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { START, visit } from '../test';
import { contentsReader } from '../test/contents';
import { contractRoutes } from '../test/contract';
import { fuzz, hostile, samplesIn, spoilersFor, type Samples } from '../test/hostile-input';
import { rehearse, type Example, type Rehearsal } from '../test/tour/rehearsal';

const PATIENCE_MS = 20_000;

let rehearsal: Rehearsal;
let readContents: Awaited<ReturnType<typeof contentsReader>>;
let samples: Samples;

beforeAll(async () => {
  rehearsal = await rehearse({ logLevel: 'debug' });
  const { server, examples } = rehearsal;
  readContents = await contentsReader(server.db);
  const used = samplesIn([...examples.values()].map(({ input }) => input));
  samples = { ...used, uuid: used.id!, 'date-time': [START, server.clock.in(HOUR_MS)] };
}, 120_000);

afterAll(() => rehearsal.close());

function inUrl(value: unknown): string {
  const parts = [value]
    .flat()
    .map((part) => (part instanceof Object ? JSON.stringify(part) : String(part)));
  return new URLSearchParams({ _: parts.join() }).toString().slice(2);
}

function addressOf({ path }: Route, params: unknown, query: unknown): string {
  const search = Object.entries(Object(query) as object)
    .slice(0, 50)
    .map(([name, value]) => `${inUrl(name)}=${inUrl(value)}`);
  return `${path.replace(/:(\w+)/g, (_, name: string) => inUrl(Object(params)[name]))}?${search.join('&')}`;
}

function send(route: Route, { token, input: { params, query, body } }: Example): Promise<Response> {
  return visit(rehearsal.server.url, token).fetch(addressOf(route, params, query), {
    method: route.method,
    signal: AbortSignal.timeout(PATIENCE_MS),
    ...(body instanceof FormData ? { body } : { json: body }),
  });
}

/** A right file under a hostile name, with some of its bytes replaced, or cut short. */
const fileSpoilers = fc
  .tuple(fc.noBias(fc.nat()), fc.uint8Array(), fc.boolean(), hostile)
  .map(([nth, noise, isCut, name]) => (right: unknown) => {
    const file = (right as FormData).get('file') as Blob;
    const from = nth % file.size;
    const rest = isCut ? [] : [file.slice(from + noise.length)];
    const form = new FormData();
    form.set(
      'file',
      new Blob([file.slice(0, from), Buffer.from(noise), ...rest]),
      JSON.stringify(name),
    );
    return form;
  });

function spoilersOf(route: Route): fc.Arbitrary<(right: Example) => Example> {
  const ways = (['params', 'query', 'body'] as const).flatMap((part) => {
    const schema = route[part];
    if (!schema) return [];
    const spoilers = schema === fileUpload ? fileSpoilers : spoilersFor(schema, samples);
    const arbitrary = spoilers.map((spoil) => ({ token, input }: Example) => ({
      token,
      input: { ...input, [part]: spoil(input[part]) },
    }));
    return [{ arbitrary, weight: part === 'params' ? 1 : 4 }];
  });
  const withoutToken = fc.constant(({ input }: Example) => ({ input }));
  return fc.oneof({ arbitrary: withoutToken, weight: ways.length > 0 ? 0 : 1 }, ...ways);
}

/** A wrong code is the one refusal that must leave a mark: it uses up a try and alerts the owner. */
const countedTry = (reply: string): boolean => /"(triesLeft|lockedUntil)"/.test(reply);

test.each([...contractRoutes])(
  '%s survives hostile input, changes nothing when it refuses, and takes the right input',
  async (_, route) => {
    const isRead = route.method === 'GET';
    let right = await rehearsal.leadUpTo(route);
    let before = isRead || (await readContents());

    const property = fc.asyncProperty(spoilersOf(route), async (spoil) => {
      const call = spoil(right);
      const reply = await send(route, call);
      const text = await reply.text();
      const shown = `${fc.stringify(call.input).slice(0, 3000)} got ${text.slice(0, 300)}`;
      expect(reply.status, shown).toBeLessThan(500);
      if (isRead) return;
      if (!reply.ok && !countedTry(text))
        return void expect(await readContents(), shown).toEqual(before);
      right = await rehearsal.leadUpTo(route);
      before = await readContents();
    });
    await fuzz(property, (route.body ?? route.query) ? 1 : 1 / 6);

    const reply = await send(route, right);
    expect(reply.ok, await reply.text()).toBe(true);
  },
);

test('no password, token, code or ID number that any route was given is in the log', () => {
  const log = rehearsal.server.logs.join('').replaceAll(/"(time|pid)":\d+|[\da-f-]{36}"/g, '');
  const secrets = [
    ...[...rehearsal.examples.values()].flatMap(({ token }) => token ?? []),
    ...Object.entries(samples)
      .filter(([name]) => /password|token|^code$|IdNo|email|phone/i.test(name))
      .flatMap(([, values]) => values.map(String)),
  ];
  expect(log).toContain('"route":"/me/etds-account"');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
