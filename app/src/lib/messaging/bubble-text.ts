const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;

/** Leaves one empty line of each run. */
export const collapseEmptyLines = (text: string): string =>
  text
    .replace(LINE_BREAK, '\n')
    .split('\n')
    .filter((line, index, lines) => line.trim() || lines[index - 1]?.trim())
    .join('\n');

export const FOLDED_LINES = 8;
const TALL_LINES = 14;
const LETTERS_PER_LINE = 40;

// Tabs, long dashes, Arabic word ligatures and cuneiform are each as wide as a word.
const WORD_WIDE = /[\t\u2E3A\u2E3B\uA9C5\uFDF0-\uFDFD\u{12000}-\u{1254F}]/u;

const widthOf = (letter: string) => (WORD_WIDE.test(letter) ? 8 : letter >= '\u2E80' ? 2 : 1);

function linesTaken(line: string): number {
  const width = [...line].reduce((sum, letter) => sum + widthOf(letter), 0);
  return Math.max(1, Math.ceil(width / LETTERS_PER_LINE));
}

/** Estimated rather than measured, so that a row has its final height when first drawn. */
export const isTall = (text: string): boolean =>
  text.split('\n').reduce((sum, line) => sum + linesTaken(line), 0) > TALL_LINES;
