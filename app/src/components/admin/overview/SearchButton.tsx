import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Touchable } from '@/components/ui/Touchable';
import { useCan } from '@/lib/session/use-me';
import { themedStyles } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

/** Looks like the search box that it opens. */
export function SearchButton() {
  const styles = useStyles();
  const withCharacters = useCan('characters');
  const whom = withCharacters ? t`Find a member or character` : t`Find a member`;
  const label = useCan('members') ? whom : t`Find a character`;
  return (
    <Touchable onPress={() => router.push('/panel/search')} style={styles.button}>
      <Glyph name="search-outline" />
      <AppText tone="muted" numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
}));
