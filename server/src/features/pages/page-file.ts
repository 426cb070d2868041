import type { InfoPage, PageKey } from '@rpg/contract/pages';

import { toIso } from '../../core/clock';
import type { OwnerParser } from '../../core/owner-file';
import { newestFirst } from './changelog';

// Phones keep every page for offline reading, in a store that Android caps near 2 MB.
const MOST_KILOBYTES = 200;

export const pageFileName = (key: PageKey): string => `pages/${key}.md`;

export const pageParser =
  (key: PageKey): OwnerParser<InfoPage> =>
  (text, modifiedAt) => {
    if (Buffer.byteLength(text) > MOST_KILOBYTES * 1000) {
      throw new Error(`the page is over ${MOST_KILOBYTES} kB. Shorten it, or link to the rest.`);
    }
    if (text.includes('\0')) throw new Error('the file is not UTF-8 text. Save it again as UTF-8.');
    const body = key === 'changelog' ? newestFirst(text) : text;
    return { key, body: body.trimEnd(), updatedAt: toIso(modifiedAt) };
  };
