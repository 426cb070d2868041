import { use, useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  RefreshControl,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoidingView } from '@/lib/keyboard';
import { useToast } from '@/lib/toast';
import { InChrome } from '@/theme/large-text';
import { themedStyles, usePalette } from '@/theme/themed-styles';
import { CARD_OVERLAP, contentColumn, space } from '@/theme/tokens';

import { PageBar } from './page-bar';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { ToastHost } from './ToastHost';

export interface PageFrameProps extends Omit<PageHeaderProps, 'children' | 'lift'> {
  headerExtra?: ReactNode;
  onRefresh?: () => unknown;
  footer?: ReactNode;
}

interface Scroller {
  children: (scrolling: ScrollViewProps) => ReactNode;
}

function usePullToRefresh(onRefresh: PageFrameProps['onRefresh']) {
  const { accent, card } = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = async () => {
    setRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={card}
    />
  );
}

/** What Page and ListPage share: all that is around the scroll view, and the props for it. */
export function PageFrame(props: PageFrameProps & Scroller) {
  const { headerExtra, onRefresh, footer, overlap = true, children, ...header } = props;
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const hasToast = useToast() !== null;
  const bar = use(PageBar);
  // Whatever is lowest keeps clear of the home bar.
  const contentInset = footer || bar ? 0 : bottom;
  const [lift] = useState(() => new Animated.Value(0));
  const scrolling: ScrollViewProps = {
    // Text between the cards would otherwise scroll across the header's blue.
    onScroll: overlap
      ? ({ nativeEvent }) =>
          lift.setValue(-Math.min(Math.max(nativeEvent.contentOffset.y, 0), CARD_OVERLAP))
      : undefined,
    scrollEventThrottle: 16,
    refreshControl: usePullToRefresh(onRefresh),
    keyboardShouldPersistTaps: 'handled',
    // A browser scrolls by keyboard only what can take the focus.
    tabIndex: Platform.OS === 'web' ? 0 : undefined,
    contentContainerStyle: [
      styles.content,
      { paddingTop: overlap ? 0 : space.lg, paddingBottom: space.xl + contentInset },
    ],
  };

  return (
    <KeyboardAvoidingView
      enabled={!!footer || hasToast}
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.page}
    >
      <PageHeader {...header} overlap={overlap} lift={lift}>
        {headerExtra}
      </PageHeader>
      {/* A scroll view would clip its first card's negative margin, so it moves up itself. */}
      <View style={[styles.body, overlap && styles.raised]}>{children(scrolling)}</View>
      <ToastHost style={{ marginBottom: contentInset }} />
      {!!bar && <View style={[styles.footer, !footer && { paddingBottom: bottom }]}>{bar}</View>}
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <View style={styles.footerColumn}>
            <InChrome value>{footer}</InChrome>
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1 },
  raised: { marginTop: -CARD_OVERLAP },
  content: { ...contentColumn, paddingHorizontal: space.lg, gap: space.md },
  footer: {
    backgroundColor: palette.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
  footerColumn: {
    ...contentColumn,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
