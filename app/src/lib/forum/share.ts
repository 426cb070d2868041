import { t } from '@lingui/core/macro';
import { Platform, Share } from 'react-native';

import { serverUrl } from '../api/build-settings';
import { copyText } from '../clipboard';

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
