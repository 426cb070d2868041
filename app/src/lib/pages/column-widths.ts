/** A column of sentences gets this many ems before it wraps. */
const WRAP_AT_EMS = 8;
/** Chinese and Japanese wrap between any two characters. */
const BREAK = /[\s\u2e80-\u9fff]+/;

/** Generous, since text is not measured before it is laid out. */
function emsOf(text: string): number {
  let ems = 0;
  for (const letter of text) {
    if (/[mwMW@%жмшщюЖМШЩЮ]/.test(letter) || letter >= '\u2e80') ems += 1.05;
    else ems += letter === letter.toLowerCase() ? 0.68 : 0.82;
  }
  return ems;
}

const cellEms = (text: string): number =>
  text
    .split(BREAK)
    .reduce((ems, word) => Math.max(ems, emsOf(word)), Math.min(emsOf(text), WRAP_AT_EMS));

/** The least width of each column, in ems, at which none of its words breaks. */
export const columnWidths = (rows: string[][]): number[] =>
  (rows[0] ?? []).map((_, column) =>
    rows.reduce((ems, row) => Math.max(ems, cellEms(row[column] ?? '')), 1),
  );
