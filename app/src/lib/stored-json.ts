import type { z } from 'zod';

/** Null for what is missing, damaged or of an older shape, so that none of these stops a launch. */
export function parseStored<Shape extends z.ZodType>(
  shape: Shape,
  text: string | null,
): z.output<Shape> | null {
  if (text === null) return null;
  try {
    return shape.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
