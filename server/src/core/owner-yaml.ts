import {
  type Document,
  type ErrorCode,
  isMap,
  isNode,
  isScalar,
  LineCounter,
  parseDocument,
  visit,
} from 'yaml';
import type { z } from 'zod';

import { LineError, type OwnerParser } from './owner-file';

const NEEDS_QUOTES =
  "YAML reads a sign in this line as syntax. Check the indentation, and put such text in 'single quotes'.";
/** The parser's own words for these repeat the text, which may be a password. */
const QUOTING_FAULTS: ErrorCode[] = [
  'BAD_DQ_ESCAPE',
  'BAD_SCALAR_START',
  'TAG_RESOLVE_FAILED',
  'UNEXPECTED_TOKEN',
];

/** Where the deepest part of the path that the file holds begins. */
function offsetOf(document: Document, path: PropertyKey[]): number {
  if (path.length === 0) return 0;
  const parent = document.getIn(path.slice(0, -1), true);
  const node = isMap(parent)
    ? parent.items.find(({ key }) => isScalar(key) && key.value === path.at(-1))?.key
    : document.getIn(path, true);
  return isNode(node) && node.range ? node.range[0] : offsetOf(document, path.slice(0, -1));
}

/** Parses YAML against a shape. A key left without a value counts as absent. */
export const yamlParser =
  <Shape extends z.ZodType>(shape: Shape): OwnerParser<z.output<Shape>> =>
  (text) => {
    const lineCounter = new LineCounter();
    // Pretty errors quote the line, which may hold a password.
    const document = parseDocument(text, { lineCounter, prettyErrors: false });
    const lineAt = (offset: number) => lineCounter.linePos(offset).line;

    const refuse = (offset: number, problem: string): never => {
      throw new LineError(lineAt(offset), problem);
    };

    // An unknown tag is only a warning, and would read the password !abc as empty.
    const [fault] = [...document.errors, ...document.warnings];
    if (fault)
      refuse(
        fault.pos[0],
        QUOTING_FAULTS.includes(fault.code) ? NEEDS_QUOTES : `${fault.message}.`,
      );

    visit(document, {
      Alias: (_, alias) => void (alias.resolve(document) ?? refuse(alias.range![0], NEEDS_QUOTES)),
      Pair(_, { value }) {
        if (!isScalar(value) || value.value !== null) return undefined;
        return value.anchor ? refuse(value.range![0], NEEDS_QUOTES) : visit.REMOVE;
      },
    });
    const result = shape.safeParse(document.toJS() ?? undefined, {
      error: (issue) => (issue.input === undefined ? 'This is missing.' : undefined),
    });
    if (result.success) return result.data;

    // A misspelt key also makes the right one missing, and is the cause to name.
    const { issues } = result.error;
    const issue = issues.find(({ code }) => code === 'unrecognized_keys') ?? issues[0]!;
    const misspelt = issue.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
    const path = [...issue.path, ...misspelt];
    const message = misspelt.length ? 'Unknown key. Check its spelling and case.' : issue.message;
    const keys = path.filter((part) => typeof part === 'string').join('.');
    throw new LineError(lineAt(offsetOf(document, path)), keys ? `${keys}: ${message}` : message);
  };
