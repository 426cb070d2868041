import { t } from '@lingui/core/macro';
import { excerpt } from '@rpg/contract/text';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { themedStyles } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

const FOLDED_LENGTH = 320;

/** Reported text. Its links are not tappable: they are often the very thing reported. */
export function Quote({ text, caption }: { text: string; caption?: string }) {
  const styles = useStyles();
  const [unfolded, setUnfolded] = useState(false);
  const folded = !unfolded && text.length > FOLDED_LENGTH;
  return (
    <View style={styles.quote}>
      {!!caption && (
        <AppText variant="meta" tone="muted" bold>
          {caption}
        </AppText>
      )}
      <AppText selectable>{folded ? excerpt(text, FOLDED_LENGTH) : text}</AppText>
      {folded && (
        <PillButton variant="quiet" label={t`Show all`} onPress={() => setUnfolded(true)} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  quote: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: palette.sunken,
  },
}));
