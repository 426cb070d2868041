import { t } from '@lingui/core/macro';
import type { SearchResult } from '@rpg/contract/forum-search';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Marked } from '@/components/ui/Marked';
import { Panel } from '@/components/ui/Panel';
import { formatRelative } from '@/lib/format/time';
import { postLink } from '@/lib/forum/places';
import { space } from '@/theme/tokens';

interface SearchResultRowProps {
  result: SearchResult;
  boardTitle: string | undefined;
  now: number;
}

export function SearchResultRow({ result, boardTitle, now }: SearchResultRowProps) {
  const { authorName } = result;
  const when = formatRelative(result.createdAt, now);
  return (
    <Panel onPress={() => router.push(postLink(result))} style={styles.card}>
      <AppText variant="heading">
        <Marked pieces={result.markedTitle} />
      </AppText>
      <AppText variant="small" tone="muted">
        <Marked pieces={result.markedBody} />
      </AppText>
      <AppText variant="meta" tone="muted">
        {boardTitle ? t`${authorName} in ${boardTitle} · ${when}` : t`${authorName} · ${when}`}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs } });
