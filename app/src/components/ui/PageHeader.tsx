import { t } from '@lingui/core/macro';
import { router, useNavigation, type Href } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InChrome } from '@/theme/large-text';
import { CARD_OVERLAP, contentColumn, radius, space, TOUCH_SIZE } from '@/theme/tokens';

import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { IconButton, type IconButtonProps } from './IconButton';
import { HeaderCounters, type Counter } from './HeaderCounters';
import { SearchBox, type SearchBoxProps } from './SearchBox';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** Where Back leads when there is no history, as after a tap on a notification. */
  back?: Href;
  /** Neither the drawer button nor Back. */
  bare?: boolean;
  action?: Omit<IconButtonProps, 'variant' | 'size'>;
  /** A short status beside the title. */
  aside?: ReactNode;
  search?: SearchBoxProps;
  counters?: Counter[];
  /** Leaves room at the bottom for a card to reach into. */
  overlap?: boolean;
  /** Moves the blue ground up, to take that room back as the page scrolls. */
  lift?: Animated.Value;
  children?: ReactNode;
}

function DrawerButton() {
  const navigation = useNavigation();
  const open = () => navigation.dispatch({ type: 'OPEN_DRAWER' });
  return <IconButton icon="menu" label={t`Open menu`} variant="onBrand" onPress={open} />;
}

function BackButton({ fallback }: { fallback: Href }) {
  const leave = () => (router.canGoBack() ? router.back() : router.replace(fallback));
  return <IconButton icon="chevron-back" label={t`Back`} variant="onBrand" onPress={leave} />;
}

export const PageHeader = memo(function PageHeader(props: PageHeaderProps) {
  const { title, subtitle, back, bare, action, search, counters, overlap, lift, children } = props;
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + space.md,
    paddingBottom: overlap ? space.md + CARD_OVERLAP : space.lg,
  };
  return (
    <InChrome value>
      <View style={padding}>
        <Animated.View
          style={[StyleSheet.absoluteFill, lift && { transform: [{ translateY: lift }] }]}
        >
          <Gradient style={styles.band} />
        </Animated.View>
        <View style={styles.column}>
          <View style={styles.bar}>
            {!bare && (back ? <BackButton fallback={back} /> : <DrawerButton />)}
            <View style={styles.titles}>
              <AppText role="heading" variant="title" tone="onBrand" numberOfLines={2}>
                {title}
              </AppText>
              {!!subtitle && (
                <AppText variant="meta" tone="onBrand" numberOfLines={2}>
                  {subtitle}
                </AppText>
              )}
            </View>
            {props.aside}
            {action && <IconButton {...action} variant="onBrand" />}
          </View>
          {search && <SearchBox {...search} />}
          {counters && <HeaderCounters counters={counters} />}
          {children}
        </View>
      </View>
    </InChrome>
  );
});

const styles = StyleSheet.create({
  band: { flex: 1, borderBottomLeftRadius: radius.xl, borderBottomRightRadius: radius.xl },
  column: { ...contentColumn, paddingHorizontal: space.lg, gap: space.md },
  bar: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1 },
});
