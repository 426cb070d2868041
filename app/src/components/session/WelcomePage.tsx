import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Gradient } from '@/components/ui/Gradient';
import { useCommunity } from '@/lib/community/use-community';
import { KeyboardAwareScrollView } from '@/lib/keyboard';
import { themedStyles } from '@/theme/themed-styles';
import { contentColumn, radius, space } from '@/theme/tokens';

const MARK: number = require('../../../assets/splash.png');
// Keeps the field's error and the button above the keyboard.
const ROOM_BELOW_FIELD = 112;

/** Unlike a Page's, this header scrolls away, to leave a small phone room for the keyboard. */
export function WelcomePage({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { name } = useCommunity();
  return (
    <View style={styles.page}>
      <KeyboardAwareScrollView
        bottomOffset={ROOM_BELOW_FIELD}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <Gradient style={[styles.hero, { paddingTop: top + 56 }]}>
          <Image source={MARK} accessibilityLabel="" style={styles.mark} contentFit="contain" />
          <AppText role="heading" variant="display" tone="onBrand" center chrome>
            {name}
          </AppText>
        </Gradient>
        <View style={[styles.body, { paddingBottom: bottom + space.xl }]}>{children}</View>
      </KeyboardAwareScrollView>
      <View style={[styles.statusBar, { height: top }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  hero: {
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingBottom: 2 * space.xxl,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
  mark: { width: 88, height: 88 },
  body: { ...contentColumn, gap: space.md, paddingHorizontal: space.lg, marginTop: -space.xxl },
  statusBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: palette.gradient[0],
  },
}));
