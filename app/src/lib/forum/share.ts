import { t } from '@lingui/core/macro';
import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

import { serverUrl } from '../api/build-settings';
import { showToast } from '../toast';

export async function copyText(text: string, done: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showToast(copied ? done : t`It could not be copied.`, { tone: copied ? 'success' : 'danger' });
}

/** The link goes without the title, which its receiver may have no right to read. */
export async function shareLink(threadId: string, postId?: string): Promise<void> {
  const url = `${serverUrl()}/thread/${threadId}${postId ? `?post=${postId}` : ''}`;
  try {
    await Share.share(Platform.OS === 'android' ? { message: url } : { url });
  } catch (error) {
    // A browser rejects both when it has no share sheet and when the member closes it.
    if ((error as Error).name !== 'AbortError') await copyText(url, t`Link copied.`);
  }
}
