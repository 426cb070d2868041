import { t } from '@lingui/core/macro';
import type { CharacterEvent } from '@rpg/contract/characters';
import { useState } from 'react';

import { eventText } from '@/lib/characters/labels';
import { formatDateTime } from '@/lib/format/time';

import { CardRow } from '../ui/CardRow';
import { IconSquare } from '../ui/IconSquare';
import { Panel } from '../ui/Panel';
import { PillButton } from '../ui/PillButton';

const SHOWN_AT_ONCE = 10;

const MARKS = {
  seen: { icon: 'flag-outline', tone: 'neutral' },
  level: { icon: 'star-outline', tone: 'success' },
  rename: { icon: 'create-outline', tone: 'accent' },
  transfer: { icon: 'swap-horizontal-outline', tone: 'warning' },
  removal: { icon: 'trash-outline', tone: 'danger' },
  return: { icon: 'return-up-back-outline', tone: 'accent' },
} as const;

export function Timeline({ events }: { events: CharacterEvent[] }) {
  const [limit, setLimit] = useState(SHOWN_AT_ONCE);
  return (
    <Panel rows label={t`Timeline`}>
      {events.slice(0, limit).map((event) => (
        <CardRow
          key={event.id}
          plain
          leading={<IconSquare {...MARKS[event.kind]} />}
          title={eventText(event)}
          meta={formatDateTime(event.at)}
        />
      ))}
      {events.length > limit && (
        <PillButton variant="quiet" label={t`Show older`} onPress={() => setLimit(limit * 3)} />
      )}
    </Panel>
  );
}
