import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/theme/themed-styles';
import { contentColumn, radius, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  children?: ReactNode;
}

const SLIDE_DISTANCE = 320;

function SlidingCard({ title, onClose, children }: Omit<SheetProps, 'visible'>) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return () => slide.stop();
  }, [translateY]);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.sheet, { marginTop: top + space.xl, transform: [{ translateY }] }]}
    >
      <View style={styles.handle} />
      <View style={styles.bar}>
        <AppText role="heading" variant="title" numberOfLines={2} chrome style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
      >
        {children}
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
