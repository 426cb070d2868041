import { t } from '@lingui/core/macro';
import { postNotFound } from '@rpg/contract/forum-rules';
import type { ThreadPage } from '@rpg/contract/forum-shapes';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { themedStyles } from '@/theme/themed-styles';
import { space } from '@/theme/tokens';

import { WebsiteAwayNote } from '../WebsiteAwayNote';

/** Above the posts. Members learn of a lock where they would reply. */
export function ThreadNotes({ page, missingPost }: { page: ThreadPage; missingPost: boolean }) {
  const { board, thread } = page;
  return (
    <>
      <WebsiteAwayNote board={board} />
      {missingPost && <Notice tone="warning" message={postNotFound().message} />}
      {thread.hidden && (
        <Notice
          tone="danger"
          icon="eye-off-outline"
          message={t`This thread is hidden. Only the board’s moderators see it.`}
        />
      )}
      {thread.locked && board.allows.includes('lock') && (
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          message={t`This thread is locked. Only moderators can reply.`}
        />
      )}
    </>
  );
}

export function UnreadDivider() {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <AppText variant="meta" tone="accent" bold>
        {t`Unread from here`}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.md },
  line: { flex: 1, height: 1, backgroundColor: palette.accent },
}));
