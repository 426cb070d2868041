import { t } from '@lingui/core/macro';
import type { MemberHit } from '@rpg/contract/search';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { CardRow } from '@/components/ui/CardRow';
import { Initial } from '@/components/ui/Initial';
import { matchLine, presenceLine } from '@/lib/admin/member-labels';
import { useNow } from '@/lib/use-now';
import { space } from '@/theme/tokens';

interface MemberRowProps {
  member: MemberHit;
  onPress: () => void;
  plain?: boolean;
}

export function MemberRow({ member, onPress, plain }: MemberRowProps) {
  const now = useNow();
  const badges = [
    member.role === 'admin' && <Badge key="admin" label={t`Staff`} tone="accent" />,
    member.banned && <Badge key="banned" label={t`Banned`} tone="danger" />,
    member.muted && <Badge key="muted" label={t`Muted`} tone="warning" />,
    member.adblockFlag && <Badge key="flag" label={t`Ad blocker`} tone="warning" />,
    !member.active && <Badge key="gone" label={t`Deactivated`} tone="neutral" />,
  ].filter(Boolean);
  return (
    <CardRow
      plain={plain}
      leading={<Initial name={member.username} size={plain ? 40 : 48} />}
      title={member.username}
      subtitle={matchLine(member)}
      meta={presenceLine(member, now)}
      trailing={badges.length > 0 && <View style={styles.badges}>{badges}</View>}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ badges: { alignItems: 'flex-end', gap: space.xs } });
