import { randomUUID } from 'node:crypto';

import { z } from 'zod';

const DEPTH = 5000;
const SLOT = '"<slot>"';

/** As JSON text, since some of these cannot be built or written as values. */
const BAD_VALUES = [
  'null',
  'true',
  '-1.5',
  '1e999',
  '9007199254740991',
  '""',
  '"a\\u0000\\ud83d"',
  `"%_\\\\'\\"*"`,
  '"0000-01-01T00:00:00+23:59"',
  '[null]',
  '{"toString":1,"constructor":1}',
  `"${'9'.repeat(20_000)}"`,
  `${'['.repeat(DEPTH)}${']'.repeat(DEPTH)}`,
  `${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`,
];

/** Already encoded, for a path or a query. */
export const BAD_URL_PARTS = [
  '%00',
  '%ff',
  '-1',
  '%25_%22',
  '__proto__',
  '9'.repeat(15),
  '9'.repeat(2000),
];

function exampleOf(shape: any, name = ''): unknown {
  const choices = shape.anyOf ?? shape.oneOf;
  if (choices) return exampleOf(choices[0], name);
  if (shape.enum || 'const' in shape) return shape.enum?.[0] ?? shape.const;
  if (shape.type === 'array') return [exampleOf(shape.items ?? {})];
  if (shape.type === 'boolean') return false;
  if (shape.type === 'number' || shape.type === 'integer') return 1;
  if (shape.format === 'date-time') return new Date().toISOString();
  if (shape.type === 'object') {
    const fields = Object.entries(shape.properties ?? {});
    return Object.fromEntries(fields.map(([key, field]) => [key, exampleOf(field, key)]));
  }
  return shape.pattern || /^id$|Id$/.test(name) ? '1' : 'Some plain words';
}

/** A likely input, so that one bad field at a time gets past the checks of the others. */
export const exampleFor = (schema?: z.ZodType): any =>
  schema ? exampleOf(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })) : {};

function withOneSlot(value: any): unknown[] {
  const inner = Object.keys(typeof value === 'object' ? (value ?? {}) : {}).flatMap((key) =>
    withOneSlot(value[key]).map((part) =>
      Array.isArray(value) ? [part] : { ...value, [key]: part },
    ),
  );
  return [JSON.parse(SLOT), ...inner];
}

/** The example with each of its parts, at any depth, replaced by each bad value. */
export const spoiledCopiesOf = (example: unknown): string[] =>
  withOneSlot(example).flatMap((body) =>
    BAD_VALUES.map((bad) => JSON.stringify(body).replace(SLOT, () => bad)),
  );

/** Each under a key of its own, or all but the first would be retries. */
export const badBodiesFor = (example: unknown): string[] =>
  example === undefined
    ? []
    : spoiledCopiesOf(example).map((body) =>
        body.replace(/"clientKey":"[\w-]{36}"/, `"clientKey":"${randomUUID()}"`),
      );
