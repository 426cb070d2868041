import {
  type Document,
  type ErrorCode,
  isMap,
  isNode,
  isScalar,
  LineCounter,
  type Scalar,
  visit,
  type YAMLError,
  type YAMLMap,
} from 'yaml';
import type { z } from 'zod';

import { parseBoundedYaml } from './bounded-yaml';
import { LineError, type OwnerParser } from './owner-file';

/** A tab or a no-break space, as copied from a web page, in the indentation or after the key. */
const ODD_SPACE = /^[ -]*(\t|(\w+:)?\u00a0)/;
const NEEDS_SPACES = 'This line has a tab or a no-break space. Type ordinary spaces instead.';
const NEEDS_QUOTES =
  "YAML reads a sign in this line as syntax. Check the indentation, and put such text in 'single quotes'.";
const NEEDS_PAIR =
  "Write `key: value`, with a space after the colon, and put text with signs in 'single quotes'.";
/** The parser's own words for these are obscure, or repeat the text, which may be a password. */
const SYNTAX_ADVICE: Partial<Record<ErrorCode, string>> = {
  BAD_DQ_ESCAPE: NEEDS_QUOTES,
  BAD_SCALAR_START: NEEDS_QUOTES,
  BLOCK_AS_IMPLICIT_KEY: NEEDS_QUOTES,
  MULTILINE_IMPLICIT_KEY: NEEDS_PAIR,
  TAG_RESOLVE_FAILED: NEEDS_QUOTES,
  UNEXPECTED_TOKEN: NEEDS_QUOTES,
};

/** The parser reports some mistakes several lines late, so this finds where they were made. */
function causeOf(document: Document, fault: YAMLError): [offset: number, problem: string] {
  const { contents } = document;
  // A mistake in the first key makes its line plain text, and the parser reports the next key.
  if (isScalar(contents) && contents.range) return [contents.range[0], NEEDS_PAIR];
  let [offset] = fault.pos;
  if (fault.code === 'MISSING_CHAR') {
    visit(document, {
      Scalar(_, { type, range }) {
        if (type?.startsWith('QUOTE') && range?.[1] === fault.pos[0]) [offset] = range;
      },
    });
  }
  return [offset, SYNTAX_ADVICE[fault.code] ?? `${fault.message}.`];
}

/** Where the deepest part of the path that the file holds begins. */
function offsetOf(document: Document, path: PropertyKey[]): number {
  if (path.length === 0) return 0;
  const parent = document.getIn(path.slice(0, -1), true);
  const node = isMap(parent)
    ? parent.items.find(({ key }) => isScalar(key) && key.value === path.at(-1))?.key
    : document.getIn(path, true);
  return isNode(node) && node.range ? node.range[0] : offsetOf(document, path.slice(0, -1));
}

function repeatedKey({ items }: YAMLMap): Scalar | undefined {
  const seen = new Set<unknown>();
  return items
    .map(({ key }) => key)
    .filter(isScalar)
    .find(({ value }) => seen.size === seen.add(value).size);
}

const plainWords: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined)
    return issue.path?.length ? 'This is missing.' : 'The file is empty.';
  const wantsNumber = issue.code === 'invalid_type' && issue.expected === 'number';
  return wantsNumber ? 'Write a number, without quotes or a unit.' : undefined;
};

/** Parses YAML against a shape. A key left without a value counts as absent, but for `needValue`. */
export const yamlParser =
  <Shape extends z.ZodType>(
    shape: Shape,
    { needValue = [] as string[] } = {},
  ): OwnerParser<z.output<Shape>> =>
  (text) => {
    const lineCounter = new LineCounter();
    const document = parseBoundedYaml(text, lineCounter);
    function refuse(offset: number, problem: string): never {
      const { line } = lineCounter.linePos(offset);
      const hasOddSpace = ODD_SPACE.test(text.split('\n')[line - 1] ?? '');
      throw new LineError(line, hasOddSpace ? NEEDS_SPACES : problem);
    }

    // An unknown tag is only a warning, and would read the password !abc as empty.
    const [fault] = [...document.errors, ...document.warnings];
    if (fault) refuse(...causeOf(document, fault));

    const anchors = new Set<string | undefined>();
    visit(document, {
      Alias: (_, { source, range }) =>
        void (anchors.has(source) || refuse(range![0], NEEDS_QUOTES)),
      Value(_, node) {
        anchors.add(node.anchor);
        const repeated = isMap(node) && repeatedKey(node);
        if (repeated) refuse(repeated.range![0], 'Map keys must be unique.');
      },
      Pair(_, { key, value }) {
        // Between braces, `password:abc` and what follows a comma in a password are read as keys.
        if (value === null && isScalar(key)) refuse(key.range![0], NEEDS_PAIR);
        if (!isScalar(value) || value.value !== null) return undefined;
        if (isScalar(key) && needValue.includes(String(key.value)))
          refuse(key.range![0], `${key.value}: Give this a value, or remove the line.`);
        // The passwords &abc and #abc are read as an anchor and a comment, and leave no value.
        const [start] = value.range!;
        const isLost = value.anchor ?? /^ *#\S/.test(text.slice(start));
        return isLost ? refuse(start, NEEDS_QUOTES) : visit.REMOVE;
      },
    });
    const result = shape.safeParse(document.toJS() ?? undefined, { error: plainWords });
    if (result.success) return result.data;

    // A misspelt key also makes the right one missing, and is the cause to name.
    const { issues } = result.error;
    const issue = issues.find(({ code }) => code === 'unrecognized_keys') ?? issues[0]!;
    const misspelt = issue.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
    const path = [...issue.path, ...misspelt];
    const message = misspelt.length ? 'Unknown key. Check its spelling and case.' : issue.message;
    const keys = path.filter((part) => typeof part === 'string').join('.');
    return refuse(offsetOf(document, path), keys ? `${keys}: ${message}` : message);
  };
