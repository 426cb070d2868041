import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToast } from '@/lib/toast';
import { themedStyles, usePalette } from '@/theme/themed-styles';
import { contentColumn, radius, space, TOUCH_SIZE } from '@/theme/tokens';

import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';
import { useIsTopLayer } from './use-is-top-layer';

const ICONS = { success: 'checkmark-circle', danger: 'alert-circle' } as const;
const SHOWN_MS = 4000;
const SHOWN_WITH_RETRY_MS = 10_000;
// A toast without a tone may carry a whole push, which would cover the screen.
const NEWS_LINES = 4;
// Under the header's buttons, where neither the keyboard nor a composer is in the way.
const BELOW_HEADER_BAR = TOUCH_SIZE + space.xl;

/** Each sheet and dialog has a host too, as a modal covers the root's. The top one draws. */
export function ToastHost() {
  const styles = useStyles();
  const { onToast } = usePalette();
  const { top } = useSafeAreaInsets();
  const latest = useToast();
  const toast = useIsTopLayer() ? latest : null;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.retry ? SHOWN_WITH_RETRY_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const retry = () => {
    dismissToast();
    toast.retry?.();
  };
  return (
    <View style={[styles.layer, { top: top + BELOW_HEADER_BAR }]}>
      <View role="alert" style={styles.toast}>
        <Glyph name={toast.tone ? ICONS[toast.tone] : 'information-circle'} color={onToast} />
        <AppText
          variant="small"
          chrome
          numberOfLines={toast.tone ? undefined : NEWS_LINES}
          style={styles.message}
        >
          {toast.message}
        </AppText>
        {toast.retry && (
          <Touchable onPress={retry} style={styles.button}>
            <AppText variant="small" chrome bold style={styles.retry}>
              Retry
            </AppText>
          </Touchable>
        )}
        <Touchable aria-label="Dismiss" onPress={dismissToast} style={styles.button}>
          <Glyph name="close" color={onToast} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'box-none' },
  toast: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.lg,
    backgroundColor: palette.toast,
    boxShadow: palette.buttonShadow,
  },
  message: {
    flex: 1,
    paddingHorizontal: space.sm,
    marginVertical: space.lg,
    color: palette.onToast,
  },
  button: { minWidth: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  retry: { color: palette.toastAction },
}));
