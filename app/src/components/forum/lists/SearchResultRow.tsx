import { t } from '@lingui/core/macro';
import { withoutDirectionControls } from '@rpg/contract/bidi';
import type { MarkedText, SearchResult } from '@rpg/contract/forum-search';
import { router } from 'expo-router';
import { Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { formatRelative } from '@/lib/format/time';
import { postLink } from '@/lib/forum/places';
import { themedStyles } from '@/theme/themed-styles';
import { space } from '@/theme/tokens';

function Marked({ pieces }: { pieces: MarkedText }) {
  const styles = useStyles();
  return pieces.map(({ text, match }, index) => (
    <Text key={index} testID={match ? 'match' : undefined} style={match && styles.match}>
      {withoutDirectionControls(text)}
    </Text>
  ));
}

interface SearchResultRowProps {
  result: SearchResult;
  boardTitle: string | undefined;
  now: number;
}

export function SearchResultRow({ result, boardTitle, now }: SearchResultRowProps) {
  const styles = useStyles();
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

const useStyles = themedStyles((palette) => ({
  card: { gap: space.xs },
  match: { fontWeight: '700', color: palette.warning, backgroundColor: palette.warningTint },
}));
