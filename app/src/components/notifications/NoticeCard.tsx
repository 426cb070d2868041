import { t } from '@lingui/core/macro';
import type { NotificationKind } from '@rpg/contract/notifications';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconSquare } from '@/components/ui/IconSquare';
import { Panel } from '@/components/ui/Panel';
import { RowContent } from '@/components/ui/RowContent';
import { UserText } from '@/components/ui/UserText';
import { Wrap } from '@/components/ui/Wrap';
import { KIND_WORDING } from '@/lib/notifications/kinds';

import { KIND_ICONS } from './kind-icons';

interface NoticeCardProps {
  kind: NotificationKind;
  title: string;
  body: string;
  when: string;
  isNew?: boolean;
  onPress?: () => void;
}

export function NoticeCard({ kind, title, body, when, isNew, onPress }: NoticeCardProps) {
  return (
    <Panel onPress={onPress}>
      <RowContent leading={<IconSquare icon={KIND_ICONS[kind]} />} title={title}>
        {/* A card that can be pressed cannot hold links as well. */}
        {onPress ? (
          <AppText variant="small">{body}</AppText>
        ) : (
          <UserText variant="small" text={body} />
        )}
        <Wrap>
          {isNew && <Badge label={t`New`} tone="accent" />}
          <AppText
            variant="meta"
            tone="muted"
          >{`${t(KIND_WORDING[kind].label)} · ${when}`}</AppText>
        </Wrap>
      </RowContent>
    </Panel>
  );
}
