import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Markup } from '@/components/markup/Markup';
import { AppText } from '@/components/ui/AppText';
import { MoreButton } from '@/components/ui/MoreButton';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { formatDateTime } from '@/lib/format/time';
import { usePostVersions } from '@/lib/forum/use-forum';
import { itemsOf } from '@/lib/query/options';
import { themedStyles } from '@/theme/themed-styles';
import { space } from '@/theme/tokens';

export function VersionsSheet({ postId, onClose }: { postId: string; onClose: () => void }) {
  const styles = useStyles();
  const versions = usePostVersions(postId);
  return (
    <Sheet visible title={t`Versions of this post`} onClose={onClose}>
      <QueryView query={versions} compact>
        {(data) =>
          itemsOf(data).map(({ version, body, format, writtenAt }, index) => {
            const when = formatDateTime(writtenAt);
            return (
              <View key={version} style={styles.version}>
                <AppText variant="meta" tone="muted" bold>
                  {index === 0 ? t`Latest · ${when}` : t`Version ${version} · ${when}`}
                </AppText>
                <Markup body={body} format={format} tree={null} />
              </View>
            );
          })
        }
      </QueryView>
      <MoreButton query={versions} />
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  version: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderColor: palette.border },
}));
