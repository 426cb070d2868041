import { t } from '@lingui/core/macro';
import { isPlayLink } from '@rpg/contract/status';
import { Linking, Platform } from 'react-native';

import { showToast } from '@/lib/toast';

const sayNotInstalled = () =>
  showToast(t`No game on this device opens that link. Enter the address in your game.`);

/** A phone says when no app takes the link. A browser does not, so there the hint always shows. */
export function launchGame(playLink: string): void {
  if (!isPlayLink(playLink)) return;
  Linking.openURL(playLink).then(() => {
    if (Platform.OS === 'web') showToast(t`If the game does not start, enter the address in it.`);
  }, sayNotInstalled);
}
