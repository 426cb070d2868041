import { z } from 'zod';

type Schema = z.core.$ZodType;

const UNKNOWN = Symbol();

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function knownFields(shape: z.ZodRawShape, value: Record<string, unknown>): unknown {
  const fields: Record<string, unknown> = {};
  for (const [name, schema] of Object.entries(shape)) {
    fields[name] = knownPart(schema, value[name]);
    if (fields[name] === UNKNOWN) return UNKNOWN;
  }
  return fields;
}

function knownOption(options: readonly Schema[], value: unknown): unknown {
  for (const option of options) {
    const part = knownPart(option, value);
    if (part !== UNKNOWN && z.safeParse(option, part).success) return part;
  }
  return isRecord(value) ? UNKNOWN : value;
}

/** An unknown kind is passed up to the nearest list, or the nearest field that may be empty. */
function knownPart(schema: Schema, value: unknown): unknown {
  if (schema instanceof z.ZodEnum || schema instanceof z.ZodLiteral)
    return typeof value === 'string' && !schema.safeParse(value).success ? UNKNOWN : value;
  if (schema instanceof z.ZodUnion) return knownOption(schema.options, value);
  if (schema instanceof z.ZodLazy) return knownPart(schema.unwrap(), value);
  if (schema instanceof z.ZodObject && isRecord(value)) return knownFields(schema.shape, value);
  if (schema instanceof z.ZodArray && Array.isArray(value))
    return value.map((item) => knownPart(schema.element, item)).filter((item) => item !== UNKNOWN);
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional) {
    const part = value == null ? value : knownPart(schema.unwrap(), value);
    if (part === UNKNOWN) return schema instanceof z.ZodNullable ? null : undefined;
    return part;
  }
  return value;
}

type Reading<Value> = { data: Value } | { problem: 'unknownKind' | 'malformed' };

/**
 * Reads what a later server sent. Unknown fields are dropped, and so is a list's item of an unknown
 * kind. `unknownKind` means that the whole value is of one.
 */
export function readKnown<Shape extends z.ZodType>(
  schema: Shape,
  value: unknown,
): Reading<z.output<Shape>> {
  const whole = schema.safeParse(value);
  if (whole.success) return { data: whole.data };
  const part = knownPart(schema, value);
  if (part === UNKNOWN) return { problem: 'unknownKind' };
  const known = schema.safeParse(part);
  return known.success ? { data: known.data } : { problem: 'malformed' };
}
