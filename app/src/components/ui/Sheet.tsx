import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/theme/themed-styles';
import { contentColumn, radius, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { InSheet } from './in-sheet';
import { useSheetSlide } from './use-sheet-slide';

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  children?: ReactNode;
}

function SlidingCard({ title, onClose, children }: Omit<SheetProps, 'visible'>) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { translateY, grip } = useSheetSlide(onClose);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.sheet, { marginTop: top + space.xl, transform: [{ translateY }] }]}
    >
      <View {...grip} style={styles.grip}>
        <View style={styles.handle} />
        <View style={styles.bar}>
          <AppText role="heading" variant="title" numberOfLines={2} chrome style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t`Close`} onPress={onClose} />
        </View>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
      >
        <InSheet value>{children}</InSheet>
      </ScrollView>
    </Animated.View>
  );
}

export function Sheet({ visible, ...card }: SheetProps) {
  const styles = useStyles();
  return (
    <Overlay visible={visible} label={card.title} onClose={card.onClose} style={styles.atBottom}>
      <SlidingCard {...card} />
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  atBottom: { justifyContent: 'flex-end' },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: palette.card,
  },
  grip: { userSelect: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.border,
  },
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.lg },
  title: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.md },
}));
