import { t } from '@lingui/core/macro';
import type { NotificationKind } from '@rpg/contract/notifications';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconSquare } from '@/components/ui/IconSquare';
import { Panel } from '@/components/ui/Panel';
import { RowContent } from '@/components/ui/RowContent';
import { UserText } from '@/components/ui/UserText';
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
      <RowContent
        leading={<IconSquare icon={KIND_ICONS[kind]} />}
        title={title}
        trailing={isNew && <Badge label={t`New`} tone="accent" />}
        meta={`${t(KIND_WORDING[kind].label)} · ${when}`}
      >
        {/* A card that can be pressed cannot hold links as well. */}
        {onPress ? (
          <AppText variant="small">{body}</AppText>
        ) : (
          <UserText variant="small" text={body} />
        )}
      </RowContent>
    </Panel>
  );
}
