import { createHash } from 'node:crypto';

import type { BridgeText } from '../../links/bridge/records';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
const PAIR = /\[(b|i|u|quote|url|color)((?:[= ][^\]]*)?)\]((?:(?!\[\1[= \]])[^])*?)\[\/\1\]/;
const ATTRIBUTE = /(?:^| (\w+))=(?:"([^"]*)"|([^ ]*))/g;

export const digest = (value: unknown) =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex');

function element(_: string, tag: string, written: string, inside: string) {
  const name = tag.toUpperCase();
  const attributes = [...written.matchAll(ATTRIBUTE)].map(
    ([, key = tag === 'quote' ? 'author' : tag, quoted, bare]) => ` ${key}="${quoted ?? bare}"`,
  );
  // NUL stands in for the brackets of tags that are done.
  return `<${name}${attributes.join('')}><s>\0${tag}${written}]</s>${inside}<e>\0/${tag}]</e></${name}>`;
}

/** The XML of s9e/TextFormatter, for a few tags. */
export function format(body: string, { bbcode = true } = {}): BridgeText {
  let xml = body.trim().replace(/[&<>]/g, (sign) => ENTITIES[sign as '&']);
  while (bbcode && PAIR.test(xml)) xml = xml.replace(PAIR, element);
  const root = xml.includes('<') ? 'r' : 't';
  const content = `<${root}>${xml.replaceAll('\0', '[').replaceAll('\n', '<br/>\n')}</${root}>`;
  return { format: 'textformatter', content };
}

export const sourceOf = ({ content }: BridgeText): string =>
  content
    .replace(/<[^>]*>/g, '')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&');

export const withRevision = (text: BridgeText) => ({ text, revision: digest(text) });
