import { t } from '@lingui/core/macro';
import { searchKey, TEXT_LIMITS } from '@rpg/contract/text';
import { StyleSheet, View } from 'react-native';

import { CardRow } from '@/components/ui/CardRow';
import { Initial } from '@/components/ui/Initial';
import { useMembersNamed } from '@/lib/forum/use-forum';
import { useFolder } from '@/lib/messages/use-inbox';
import { itemsOf } from '@/lib/query/options';
import { useMe } from '@/lib/session/use-me';
import { space } from '@/theme/tokens';

const MOST = 5;

interface RecipientSuggestionsProps {
  typed: string;
  onPick: (username: string) => void;
}

/** Those whom the member has written with come first, and stand alone until something is typed. */
export function RecipientSuggestions({ typed, onPick }: RecipientSuggestionsProps) {
  const { username: ownName } = useMe();
  const known = itemsOf(useFolder('inbox').data).filter(({ standalone }) => !standalone);
  const found = useMembersNamed(typed.slice(0, TEXT_LIMITS.username.max)).data?.items ?? [];
  const names = new Set([
    ...known.map(({ counterpartName }) => counterpartName),
    ...found.map(({ username }) => username),
  ]);
  const offered = [...names]
    .filter((name) => name !== ownName && searchKey(name).startsWith(searchKey(typed)))
    .slice(0, MOST);
  if (offered.length === 0) return null;
  return (
    <View role="group" aria-label={t`Suggested recipients`} style={styles.rows}>
      {offered.map((name) => (
        <CardRow
          key={name}
          plain
          leading={<Initial name={name} size={32} />}
          title={name}
          titleLines={1}
          onPress={() => onPick(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -space.lg, marginTop: -space.xs },
});
