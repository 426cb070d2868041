import { t } from '@lingui/core/macro';
import { setStringAsync } from 'expo-clipboard';

import { showToast } from './toast';

/** Copies the text, and says whether that worked. */
export async function copyText(text: string, done = t`Copied.`): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showToast(copied ? done : t`That could not be copied.`, { tone: copied ? 'success' : 'danger' });
}
