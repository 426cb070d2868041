import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CommunityLogo } from '@/components/community/CommunityLogo';
import { AppText } from '@/components/ui/AppText';
import { ToastHost } from '@/components/ui/ToastHost';
import { useCommunity } from '@/lib/community/use-community';
import { KeyboardAwareScrollView } from '@/lib/keyboard';
import { themedStyles, usePalette } from '@/theme/themed-styles';
import { contentColumn, radius, space } from '@/theme/tokens';

const MARK: number = require('../../../assets/splash.png');
const MARK_SIZE = 88;
// Keeps the field's error and the button above the keyboard.
const ROOM_BELOW_FIELD = 112;

/** Unlike a Page's, this header scrolls away, to leave a small phone room for the keyboard. */
export function WelcomePage({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { gradient } = usePalette();
  const { name, logoPath } = useCommunity();
  return (
    <View style={styles.page}>
      {/* The gradient runs straight down from this strip, so that no seam shows. */}
      <View style={{ height: top, backgroundColor: gradient[0] }} />
      <KeyboardAwareScrollView
        bottomOffset={ROOM_BELOW_FIELD}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <LinearGradient colors={gradient} style={styles.hero}>
          {logoPath ? (
            <CommunityLogo size={MARK_SIZE} />
          ) : (
            <Image source={MARK} accessibilityLabel="" style={styles.mark} contentFit="contain" />
          )}
          <AppText role="heading" variant="display" tone="onBrand" center chrome>
            {name}
          </AppText>
        </LinearGradient>
        <View style={[styles.body, { paddingBottom: bottom + space.xl }]}>{children}</View>
      </KeyboardAwareScrollView>
      <ToastHost style={{ marginBottom: bottom }} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  hero: {
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingTop: 56,
    paddingBottom: 2 * space.xxl,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
    backgroundColor: palette.gradient[0],
  },
  mark: { width: MARK_SIZE, height: MARK_SIZE },
  body: { ...contentColumn, gap: space.md, paddingHorizontal: space.lg, marginTop: -space.xxl },
}));
