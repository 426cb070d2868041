import { t } from '@lingui/core/macro';
import type { RadioStation } from '@rpg/contract/radio';

/** The two lines of the lock screen. */
export const nowPlaying = ({ name, title }: RadioStation): { title: string; artist: string } =>
  title ? { title, artist: name } : { title: name, artist: t`Live radio` };
