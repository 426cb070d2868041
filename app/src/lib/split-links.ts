import LinkifyIt from 'linkify-it';

interface TextPiece {
  text: string;
  isLink: boolean;
}

const finder = new LinkifyIt({ fuzzyLink: false, fuzzyEmail: false })
  .add('ftp:', null)
  .add('mailto:', null)
  .add('//', null);

/** Cuts text into pieces that join up to it again. A link's text is its address. */
export function splitLinks(text: string): TextPiece[] {
  const pieces: TextPiece[] = [];
  let from = 0;
  for (const { index, lastIndex, raw } of finder.match(text) ?? []) {
    pieces.push({ text: text.slice(from, index), isLink: false }, { text: raw, isLink: true });
    from = lastIndex;
  }
  pieces.push({ text: text.slice(from), isLink: false });
  return pieces.filter((piece) => piece.text !== '');
}
