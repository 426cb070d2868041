import { Composer, CST, type Document, Lexer, type LineCounter, Parser } from 'yaml';

import { LineError } from './owner-file';

const MAX_TOKENS = 200_000;
const MAX_DEPTH = 32;
const MAX_REFERENCES = 1000;

/** Stops at the first sign that building the document would take long. */
function syntaxOf(text: string, lines: LineCounter): CST.Token[] {
  const parser = new Parser(lines.addNewLine);
  const syntax: CST.Token[] = [];
  let [tokens, references] = [0, 0];
  const tooMuch = (problem: string) => new LineError(lines.lineStarts.length, problem);

  lines.addNewLine(0);
  for (const token of new Lexer().lex(text)) {
    const type = CST.tokenType(token);
    if (++tokens > MAX_TOKENS) throw tooMuch('The file holds too many entries.');
    if ((type === 'alias' || type === 'anchor') && ++references > MAX_REFERENCES)
      throw tooMuch(`The file holds more than ${MAX_REFERENCES} anchors and aliases.`);
    syntax.push(...parser.next(token));
    if (parser.stack.length > MAX_DEPTH) throw tooMuch('This is nested too deeply.');
  }
  return [...syntax, ...parser.end()];
}

/** Repeated keys are left to the caller, as the library's search for them compares every pair. */
export function parseBoundedYaml(text: string, lines: LineCounter): Document {
  const composer = new Composer({ uniqueKeys: false });
  const [document, another] = composer.compose(syntaxOf(text, lines), true, text.length);
  if (!another || document!.errors.length > 0) return document!;
  const { line } = lines.linePos(another.range[0]);
  throw new LineError(line, 'A second document begins here. Remove the line of --- or dots.');
}
