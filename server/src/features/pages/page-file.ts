import type { InfoPage, PageKey } from '@rpg/contract/pages';

import { toIso } from '../../core/clock';
import type { Log } from '../../core/log';
import type { OwnerParser } from '../../core/owner-file';
import { newestFirst, UnclearOrder } from './changelog';

// Phones keep every page for offline reading, in a store that Android caps near 2 MB.
const MOST_KILOBYTES = 200;

export const pageFileName = (key: PageKey): string => `pages/${key}.md`;

export const pageParser =
  (key: PageKey, order = newestFirst): OwnerParser<InfoPage> =>
  (text, modifiedAt) => {
    if (Buffer.byteLength(text) > MOST_KILOBYTES * 1000) {
      throw new Error(`the page is over ${MOST_KILOBYTES} kB. Shorten it, or link to the rest.`);
    }
    if (text.includes('\0')) throw new Error('the file is not UTF-8 text. Save it again as UTF-8.');
    const body = key === 'changelog' ? order(text) : text;
    return { key, body: body.trimEnd(), updatedAt: toIso(modifiedAt) };
  };

/** An unclear order does not stop the start, when there is no last good version to keep serving. */
export function servedPageParser(key: PageKey, log: Log): OwnerParser<InfoPage> {
  let starting = true;
  return pageParser(key, (text) => {
    try {
      return newestFirst(text);
    } catch (error) {
      if (!starting || !(error instanceof UnclearOrder)) throw error;
      log.error(
        `${pageFileName(key)}, line ${error.line}: ${error.message} It is shown as written.`,
      );
      return text;
    } finally {
      starting = false;
    }
  });
}
