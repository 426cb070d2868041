import { t } from '@lingui/core/macro';
import type { PushMessage } from '@rpg/contract/pushes';
import { StyleSheet } from 'react-native';

import { IconSquare } from '@/components/ui/IconSquare';
import { Panel } from '@/components/ui/Panel';
import { RowContent } from '@/components/ui/RowContent';
import { UserText } from '@/components/ui/UserText';
import { formatMoment } from '@/lib/format/time';
import { space } from '@/theme/tokens';

import { DeliveryFigures } from './DeliveryFigures';

export function PushCard({ push }: { push: PushMessage }) {
  const { targetName, sentByName } = push;
  const when = formatMoment(push.createdAt);
  return (
    <Panel style={styles.card}>
      <RowContent
        leading={
          <IconSquare icon={push.target === 'global' ? 'people-outline' : 'person-outline'} />
        }
        title={push.title}
        subtitle={targetName === null ? t`To everyone` : t`To ${targetName}`}
        meta={t`By ${sentByName} · ${when}`}
      />
      <UserText variant="small" text={push.body} />
      <DeliveryFigures figures={push.figures} />
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
