import { CST, Lexer, LineCounter, Parser } from 'yaml';

import { LineError } from './owner-file';

const MAX_TOKENS = 200_000;
const MAX_DEPTH = 32;
const MAX_REFERENCES = 1000;

/** Stops at the first sign that building the document would take long. */
export function checkYamlSize(text: string): void {
  const lines = new LineCounter();
  const parser = new Parser(lines.addNewLine);
  let [tokens, references] = [0, 0];
  const tooMuch = (problem: string) => new LineError(lines.lineStarts.length + 1, problem);

  for (const token of new Lexer().lex(text)) {
    const type = CST.tokenType(token);
    if (++tokens > MAX_TOKENS) throw tooMuch('The file holds too many entries.');
    if ((type === 'alias' || type === 'anchor') && ++references > MAX_REFERENCES)
      throw tooMuch(`The file holds more than ${MAX_REFERENCES} anchors and aliases.`);
    // The parser advances only as its results are read.
    Array.from(parser.next(token));
    if (parser.stack.length > MAX_DEPTH) throw tooMuch('This is nested too deeply.');
  }
}
