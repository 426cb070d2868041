import { t } from '@lingui/core/macro';
import { excerpt } from '@rpg/contract/text';
import { useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { UserText } from '@/components/ui/UserText';
import { formatMoment } from '@/lib/format/time';

// The note sits in a footer, where a long reason would leave no room to read the page.
const SHOWN_LENGTH = 70;

export function MuteNote({ until, reason }: { until: string; reason: string }) {
  const [reading, setReading] = useState(false);
  const end = formatMoment(until);
  const long = reason.length > SHOWN_LENGTH;
  return (
    <>
      <Notice
        tone="warning"
        icon="volume-mute-outline"
        title={t`You are muted until ${end}.`}
        message={excerpt(reason, SHOWN_LENGTH)}
        action={long ? { label: t`Read the reason`, onPress: () => setReading(true) } : undefined}
      />
      <Sheet visible={reading} onClose={() => setReading(false)} title={t`Why you are muted`}>
        <UserText text={reason} />
      </Sheet>
    </>
  );
}
