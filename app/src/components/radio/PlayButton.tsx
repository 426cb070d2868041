import { t } from '@lingui/core/macro';

import { IconButton } from '@/components/ui/IconButton';
import { isOn, type OnAir } from '@/lib/radio/playback';
import { playRadio, stopRadio } from '@/lib/radio/player';
import { usePlaybackPhase } from '@/lib/radio/use-radio';

interface PlayButtonProps {
  station: OnAir;
  size: number;
  variant?: 'filled' | 'tinted';
}

export function PlayButton({ station, size, variant = 'filled' }: PlayButtonProps) {
  const on = isOn(usePlaybackPhase());
  return (
    <IconButton
      variant={variant}
      size={size}
      icon={on ? 'stop' : 'play'}
      label={on ? t`Stop radio` : t`Play radio`}
      onPress={on ? stopRadio : () => playRadio(station)}
    />
  );
}
