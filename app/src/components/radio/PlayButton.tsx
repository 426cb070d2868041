import { t } from '@lingui/core/macro';

import { IconButton } from '@/components/ui/IconButton';
import { isOn, type OnAir } from '@/lib/radio/playback';
import { playRadio, stopRadio } from '@/lib/radio/player';
import { usePlaybackPhase } from '@/lib/radio/use-radio';

export function PlayButton({ station, size }: { station: OnAir; size: number }) {
  const on = isOn(usePlaybackPhase());
  return (
    <IconButton
      variant="filled"
      size={size}
      icon={on ? 'stop' : 'play'}
      label={on ? t`Stop radio` : t`Play radio`}
      onPress={on ? stopRadio : () => playRadio(station)}
    />
  );
}
