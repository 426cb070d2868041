import { LineError } from '../../core/owner-file';

const MAX_HEADING_LENGTH = 300;

export interface Heading {
  /** Counted from 0. */
  line: number;
  level: number;
  text: string;
}

function levelOf(text: string, nextLine = ''): number | undefined {
  const hashes = /^ {0,3}(#{1,6})\s/.exec(text)?.[1];
  if (hashes) return hashes.length;
  const underline = /^(=+|-+)\s*$/.exec(nextLine)?.[1];
  if (underline && /^[^-*+>\s]/.test(text)) return underline.startsWith('=') ? 1 : 2;
}

/** The Markdown headings outside code blocks. Refuses an overlong one before anything reads it. */
export function headingsOf(lines: string[]): Heading[] {
  const headings: Heading[] = [];
  let fence: string | undefined;
  lines.forEach((text, line) => {
    const marker = /^ {0,3}(`{3,}|~{3,})/.exec(text)?.[1];
    if (fence || marker) {
      fence = fence && marker?.startsWith(fence) ? undefined : (fence ?? marker);
      return;
    }
    const level = levelOf(text, lines[line + 1]);
    if (!level) return;
    if (text.length > MAX_HEADING_LENGTH) {
      throw new LineError(line + 1, `Shorten the heading to ${MAX_HEADING_LENGTH} characters.`);
    }
    headings.push({ line, level, text });
  });
  return headings;
}
