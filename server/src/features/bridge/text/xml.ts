import { MAX_DEPTH, MAX_ELEMENTS } from '@rpg/contract/markup/nodes';
import { SaxesParser } from 'saxes';

export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  children: XmlNode[];
}

export type XmlNode = string | XmlElement;

/** TextFormatter keeps the typed tags and the space around them in these. */
const MARKUP = new Set(['s', 'e', 'i']);
/** The two roots, and what stands beside line breaks that are still in the text. */
const WRAPPERS = new Set(['r', 't', 'p', 'br']);

/**
 * Reads TextFormatter's XML, or answers null for a broken one. Elements past the limits of depth
 * and number leave only their text. One that `isSecret` picks is read as empty, wherever it lies.
 */
export function readXml(xml: string, isSecret: (name: string) => boolean): XmlNode[] | null {
  const top: XmlNode[] = [];
  /** For each open element, where its content goes, or null for nowhere. */
  const open: { into: XmlNode[] | null; depth: number }[] = [{ into: top, depth: 0 }];
  let count = 0;

  const parser = new SaxesParser({ position: false, xmlns: false });
  parser.on('opentag', ({ name, attributes }) => {
    const parent = open.at(-1)!;
    const { into, depth } = parent;
    if (!into || MARKUP.has(name)) return void open.push({ into: null, depth });
    if (WRAPPERS.has(name)) return void open.push(parent);
    const fits = depth < MAX_DEPTH && count++ < MAX_ELEMENTS;
    const element: XmlElement = { name, attributes, children: [] };
    if (fits) into.push(element);
    if (isSecret(name)) open.push({ into: null, depth });
    else open.push(fits ? { into: element.children, depth: depth + 1 } : parent);
  });
  parser.on('closetag', () => void open.pop());
  parser.on('text', (text) => {
    const { into } = open.at(-1)!;
    const last = into?.at(-1);
    if (typeof last === 'string') into![into!.length - 1] = last + text;
    else into?.push(text);
  });
  try {
    parser.write(xml).close();
    return top;
  } catch {
    return null;
  }
}

export const textIn = (nodes: XmlNode[]): string =>
  nodes.map((node) => (typeof node === 'string' ? node : textIn(node.children))).join('');
