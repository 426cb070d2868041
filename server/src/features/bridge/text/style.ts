import { hash } from 'node:crypto';

import type { ExternalRef } from '@rpg/contract/markup/nodes';
import { webUrl } from '@rpg/contract/markup/values';
import { LRUCache } from 'lru-cache';

import type { BridgeSettings, TagTarget } from '../../../core/settings/website';
import type { BridgeSite } from '../../../links/bridge/records';
import { censorOf } from './censor';

type Described = Pick<BridgeSite, 'links' | 'censors' | 'smilies' | 'customTags'>;
type Link = Pick<BridgeSettings, 'url' | 'tags'>;

/** All that decides how the website's text is shown here. */
export interface TextStyle {
  /** Differs whenever the rest does. */
  key: string;
  /** For a title or any other plain text: censored, and fit to be stored. */
  clean(text: string): string;
  smilies: Map<string, string | null>;
  /** By upper-case name. A tag that is neither here nor built in shows none of its text. */
  tags: Map<string, TagTarget>;
  addressOf(kind: keyof BridgeSite['links'], id: string | number): string;
  /** An http(s) address from one that may be relative to the website, or null. */
  absolute(typed: string): string | null;
  /** The website's thread or post that an address leads to. */
  referenceIn(url: string): ExternalRef | null;
}

/** Extensions that hide text from some members often list their tag among the owner's. */
const HIDING_TAG = /HIDE|HIDDEN/;

export const storable = (text: string): string => text.replace(/[\0\uD800-\uDFFF]/gu, '\uFFFD');

const pageOf = ({ host, pathname }: URL) => host.replace(/^www\./, '') + pathname;

function referenceFinder(links: Described['links'], base: string): TextStyle['referenceIn'] {
  const forms = (['post', 'thread'] as const).map((kind) => {
    const form = new URL(links[kind], base);
    const [parameter = ''] = [...form.searchParams].find(([, value]) => value === '{id}') ?? [];
    return { kind, page: pageOf(form), parameter };
  });
  return (url) => {
    const address = URL.canParse(url) ? new URL(url) : null;
    for (const { kind, page, parameter } of forms) {
      const id = address && pageOf(address) === page && address.searchParams.get(parameter);
      if (id && /^[1-9]\d{0,14}$/.test(id)) return { kind, id };
    }
    return null;
  };
}

function createStyle(key: string, site: Described, { url: base, tags }: Link): TextStyle {
  const censor = censorOf(site.censors);
  const absolute = (typed: string) =>
    webUrl(typed) ??
    (typed && URL.canParse(typed, base) ? webUrl(new URL(typed, base).href) : null);
  return {
    key,
    clean: (text) => storable(censor(text)),
    smilies: new Map(site.smilies.map(({ code, path }) => [code, absolute(path)])),
    tags: new Map([
      ...site.customTags.flatMap((name) =>
        HIDING_TAG.test(name) ? [] : [[name, 'text'] as const],
      ),
      ...Object.entries(tags).map(([name, target]) => [name.toUpperCase(), target] as const),
    ]),
    addressOf: (kind, id) =>
      absolute(site.links[kind].replace('{id}', encodeURIComponent(id))) ?? base,
    absolute,
    referenceIn: referenceFinder(site.links, base),
  };
}

const styles = new LRUCache<string, TextStyle>({ max: 4 });

export function styleOf(site: Described, link: Link): TextStyle {
  const { links, censors, smilies, customTags } = site;
  const parts = JSON.stringify([links, censors, smilies, customTags, link.url, link.tags]);
  const key = hash('sha256', parts, 'base64url').slice(0, 12);
  if (!styles.has(key)) styles.set(key, createStyle(key, site, link));
  return styles.get(key)!;
}
