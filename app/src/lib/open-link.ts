import { t } from '@lingui/core/macro';
import { type Href, router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import { serverUrl } from './api/build-settings';
import { showToast } from './toast';

export const isWebLink = (url: string): boolean => /^https?:\/\/\S/i.test(url);

/** Opens an http(s) address, and ignores any other. A shared thread opens in the app. */
export function openLink(url: string): void {
  if (!isWebLink(url)) return;
  // A phone's keyboard starts a message with "Https", which neither system opens.
  const address = url.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  const path = address.startsWith(serverUrl()) ? address.slice(serverUrl().length) : '';
  if (/^\/thread\/\d+(\?|$)/.test(path)) return router.push(path as Href);
  // On the web expo-web-browser opens a pop-up that keeps a handle on our window; Linking does not.
  const opening = Platform.OS === 'web' ? Linking.openURL(address) : openBrowserAsync(address);
  Promise.resolve(opening).catch(() =>
    showToast(t`The link could not be opened.`, { tone: 'danger' }),
  );
}
