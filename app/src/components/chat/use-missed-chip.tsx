import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { FloatingChip } from '@/components/ui/FloatingChip';
import type { Missed } from '@/lib/chat/use-reading';

/** With fewer, the divider is in sight. */
const MISSED_OUT_OF_SIGHT = 6;

interface MissedSource {
  missed: Missed | undefined;
  atEnd: boolean;
  onJump: (id: string) => void;
}

/** The way back to the first unread message, or null while none is needed. */
export function useMissedChip({ missed, atEnd, onJump }: MissedSource) {
  const [passedId, setPassedId] = useState('0');
  // Whoever has scrolled up once has found their own way.
  if (missed && !atEnd && passedId !== missed.afterId) setPassedId(missed.afterId);
  const offered =
    missed && missed.count >= MISSED_OUT_OF_SIGHT && !['0', passedId].includes(missed.afterId);
  if (!offered) return null;

  const { count } = missed;
  return (
    <FloatingChip
      edge="top"
      label={
        count > 99
          ? t`Go to the first new message`
          : plural(count, { other: 'Go to the first of # new messages' })
      }
      onPress={() => onJump(missed.afterId)}
    />
  );
}
