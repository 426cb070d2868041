import { t } from '@lingui/core/macro';
import type { LockEvent } from '@rpg/contract/ads';

import { CardRow } from '@/components/ui/CardRow';
import type { GlyphName } from '@/components/ui/Glyph';
import { IconSquare } from '@/components/ui/IconSquare';
import { MoreButton } from '@/components/ui/MoreButton';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { lockEventTitle } from '@/lib/ads/labels';
import { useLockHistory } from '@/lib/ads/use-lock-admin';
import { formatDate, formatDateTime } from '@/lib/format/time';
import { itemsOf } from '@/lib/query/options';
import type { Tone } from '@/theme/palette';

const MARKS: Record<LockEvent['kind'], { icon: GlyphName; tone: Tone }> = {
  flagged: { icon: 'lock-closed-outline', tone: 'warning' },
  cleared: { icon: 'lock-open-outline', tone: 'success' },
  exempted: { icon: 'key-outline', tone: 'accent' },
  revoked: { icon: 'close-circle-outline', tone: 'neutral' },
};

function metaOf(event: LockEvent): string {
  const [at, until] = [formatDateTime(event.at), formatDate(event.until)];
  return event.until ? t`${at} · until ${until}` : at;
}

export function LockHistory({ userId }: { userId: string }) {
  const query = useLockHistory(userId);
  const events = itemsOf(query.data);
  return (
    <QueryView query={query} compact>
      {() => (
        <>
          {events.length > 0 && (
            <Panel rows>
              {events.map((event) => (
                <CardRow
                  key={event.id}
                  plain
                  leading={<IconSquare {...MARKS[event.kind]} />}
                  title={lockEventTitle(event)}
                  subtitle={event.reason ?? undefined}
                  meta={metaOf(event)}
                />
              ))}
            </Panel>
          )}
          <MoreButton query={query} />
        </>
      )}
    </QueryView>
  );
}
