import { WEB_SHELL_PATH } from '@rpg/contract/community';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { hasMemoryOnlyDraft } from '../drafts/store';
import { playbackPhase } from '../radio/player';
import { useOnConnect } from '../socket/hooks';
import { serviceWorker } from './service-worker.web';

/** The router writes the address just after it draws the screen. */
const ADDRESS_SETTLES_MS = 250;

let isOutdated = false;

const entryScriptOf = (page: Document) =>
  page.querySelector('body > script[src^="/_expo/"]')?.getAttribute('src');

async function lookForNewVersion(): Promise<void> {
  (await serviceWorker())?.update().catch(() => undefined);
  const html = await (await fetch(WEB_SHELL_PATH, { cache: 'no-store' })).text();
  const served = entryScriptOf(new DOMParser().parseFromString(html, 'text/html'));
  isOutdated = !!served && served !== entryScriptOf(document);
}

function reloadIfNothingIsLost(): void {
  if (!hasMemoryOnlyDraft() && playbackPhase.get() === 'stopped') window.location.reload();
}

/** After a server upgrade, the page reloads as the member changes screen, when no form is open. */
export function useNewVersion(): void {
  const pathname = usePathname();
  useOnConnect(() => lookForNewVersion().catch(() => undefined));
  useEffect(() => {
    if (!isOutdated) return;
    const timer = setTimeout(reloadIfNothingIsLost, ADDRESS_SETTLES_MS);
    return () => clearTimeout(timer);
  }, [pathname]);
}
