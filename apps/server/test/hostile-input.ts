// Inputs that are mostly right, so that the wrong part gets past the schema and deep into a handler.
import fc from 'fast-check';
import * as z from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

/** Believable values, by the name of their field, or under `uuid`, `date` and `date-time`. */
export type Samples = Record<string, unknown[]>;

const SEED = Number(process.env.FUZZ_SEED ?? 2027);
const RUNS = Number(process.env.FUZZ_RUNS ?? 30);

/** Runs a property `FUZZ_RUNS` times its weight, from `FUZZ_SEED`. */
export const fuzz = <T>(property: fc.IRawProperty<T>, weight = 1) =>
  fc.assert(property, { seed: SEED, numRuns: Math.ceil(RUNS * weight), endOnFailure: true });

const hostileText = fc.constantFrom(
  '',
  ' ',
  '\0',
  'a\ud800',
  "'; drop table loads; --",
  '<script>alert(1)</script>',
  '=cmd|x',
  '%_\\',
  '$1 ${x} (a+)+ [',
  '__proto__',
  'constructor',
  'İıŞ🚚\u202e',
  '0000-01-01T00:00:00Z',
  '2099-12-31T23:59:59.999999-23:59',
  '2027-02-30',
  '2000-01-01',
  '91,181',
  '0,0',
  'x'.repeat(2001),
  ...['null', '[1e999,"x"]', '[1e308,"00000000-0000-0000-0000-000000000000"]', '"\\u0000"'].map(
    (json) => Buffer.from(json).toString('base64url'),
  ),
);
const hostileNumber = fc.constantFrom(
  0,
  -1,
  0.5,
  1e-300,
  5e-324,
  1e300,
  2 ** 31,
  2 ** 53,
  -90,
  180,
);

export const hostile = fc.oneof(
  hostileText,
  hostileNumber,
  fc.constantFrom(null, true, [], {}, [[]], { length: 1e9 }, Array(1001).fill(0)),
  fc.jsonValue({ maxDepth: 2 }),
);

const slip = fc.record({
  nth: fc.noBias(fc.nat()),
  dropped: fc.nat(2),
  added: fc.oneof(
    {
      weight: 5,
      arbitrary: fc.string({ unit: fc.constantFrom(...'01359.,:;/-+= eTZİı'), maxLength: 3 }),
    },
    hostileText,
  ),
});

/** One of these texts with a slip or two, which gets further into a parser than noise does. */
export const mistyped = (...texts: string[]): fc.Arbitrary<string> =>
  fc.tuple(fc.constantFrom(...texts), fc.array(slip, { maxLength: 2 })).map(([text, slips]) => {
    const letters = [...text];
    for (const { nth, dropped, added } of slips)
      letters.splice(nth % (letters.length + 1), dropped, added);
    return letters.join('');
  });

function believable(schema: Schema, name: string, samples: Samples): fc.Arbitrary<unknown> {
  const inner = (part: unknown, partName = name) => mostlyRight(part as Schema, partName, samples);
  const choices = schema.enum ?? samples[name] ?? samples[schema.format ?? ''];
  if (choices && schema.type !== 'array') return fc.constantFrom(...choices);
  if (schema.const !== undefined) return fc.constant(schema.const);
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return fc.oneof(...options.map((option) => inner(option)));

  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([key, part]) => [
        key,
        inner(part, key),
      ]);
      return fc.record<Record<string, unknown>>(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
      });
    }
    case 'array':
      return fc.array(inner(schema.items ?? {}), {
        minLength: schema.minItems,
        maxLength: (schema.minItems ?? 0) + 1,
      });
    case 'integer':
    case 'number': {
      const [least, most] = [schema.minimum ?? 1, schema.maximum ?? 1000];
      return fc.constantFrom(least, most, Math.round((least + most) / 2), 1e-300);
    }
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.oneof({ weight: 5, arbitrary: fc.constant('Deneme yazısı') }, hostileText);
  }
}

function mostlyRight(schema: Schema, name: string, samples: Samples): fc.Arbitrary<unknown> {
  return fc.oneof({ weight: 15, arbitrary: believable(schema, name, samples) }, hostile);
}

export function inputsFor(schema: z.ZodType | undefined, samples: Samples): fc.Arbitrary<unknown> {
  if (!schema) return fc.constant(undefined);
  return mostlyRight(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), '', samples);
}

type Path = string[];

const partsOf = (value: unknown, path: Path = []): [Path, unknown][] => [
  [path, value],
  ...(value instanceof Object ? Object.entries(value) : []).flatMap(([key, part]) =>
    partsOf(part, [...path, key]),
  ),
];

function replaced(value: unknown, [key, ...rest]: Path, part: unknown): unknown {
  if (key === undefined) return part;
  const copy = Array.isArray(value) ? [...value] : { ...(value as object) };
  return Object.assign(copy, { [key]: replaced(Object(value)[key], rest, part) });
}

/** The values that these inputs give to each field. */
export function samplesIn(inputs: unknown[]): Samples {
  const samples: Samples = {};
  for (const [path, value] of partsOf(inputs)) {
    const name = path.findLast((key) => Number.isNaN(Number(key)));
    if (name && !(value instanceof Object)) (samples[name] ??= []).push(value);
  }
  return samples;
}

/** The same input, with every value that has a sample of this rank replaced by it. */
export const withSamples = (input: unknown, samples: Samples, rank: number): unknown =>
  partsOf(input).reduce((changed, [path]) => {
    const choices = samples[path.at(-1) ?? ''];
    return choices ? replaced(changed, path, choices[rank % choices.length]) : changed;
  }, input);

/** Changes to a right input: one field, perhaps an optional one that it lacked, made extreme or hostile. */
export function spoilersFor(
  schema: z.ZodType,
  samples: Samples,
): fc.Arbitrary<(right: unknown) => unknown> {
  const choices = fc.tuple(inputsFor(schema, samples), hostile, fc.boolean(), fc.noBias(fc.nat()));
  return choices.map(([drawn, wrong, isHostile, nth]) => (right) => {
    const parts = partsOf(isHostile ? right : drawn);
    const [path, value] = parts[nth % parts.length]!;
    return replaced(right, path, isHostile ? wrong : value);
  });
}
