import { plural, t } from '@lingui/core/macro';
import type { ChatboxRules } from '@rpg/contract/chatboxes';
import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/Wrap';
import type { Missed } from '@/lib/chat/use-reading';

import { PinnedNotice } from './PinnedNotice';

/** With fewer, the divider is in sight. */
const MISSED_OUT_OF_SIGHT = 6;

interface BannerSource {
  notice: ChatboxRules['notice'] | undefined;
  missed: Missed | undefined;
  atEnd: boolean;
  onJump: (id: string) => void;
}

/** The notice and the way back to the first unread message, or null if there is neither. */
export function useChatboxBanner({ notice, missed, atEnd, onJump }: BannerSource) {
  const [passedId, setPassedId] = useState('0');
  // Whoever has scrolled up once has found their own way.
  if (missed && !atEnd && passedId !== missed.afterId) setPassedId(missed.afterId);
  const offered =
    missed && missed.count >= MISSED_OUT_OF_SIGHT && !['0', passedId].includes(missed.afterId);
  if (!notice && !offered) return null;

  const count = missed?.count ?? 0;
  return (
    <>
      {notice && <PinnedNotice notice={notice} />}
      {offered && (
        <Wrap>
          <Chip
            icon="arrow-up"
            label={
              count > 99
                ? t`Go to the first new message`
                : plural(count, { other: 'Go to the first of # new messages' })
            }
            onPress={() => onJump(missed.afterId)}
          />
        </Wrap>
      )}
    </>
  );
}
