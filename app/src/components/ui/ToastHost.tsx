import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

import { closeToast, type Toast, useToast } from '@/lib/toast';
import { themedStyles, usePalette } from '@/theme/themed-styles';
import { contentColumn, radius, space, TOUCH_SIZE } from '@/theme/tokens';

import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';
import { useRowsJustMoved } from './use-double-tap-guard';
import { useIsTopLayer } from './use-is-top-layer';
import { useToastTimer } from './use-toast-timer';

const ICONS = { success: 'checkmark-circle', danger: 'alert-circle' } as const;
// A whole push could fill the screen, so its toast has a button that opens it.
const NEWS_LINES = 4;

function ToastCard({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const { onToast } = usePalette();
  const { id, message, tone, retry, undo, news } = toast;
  const justReplaced = useRowsJustMoved([String(id)]);
  const action = retry ?? undo ?? news?.open;
  useToastTimer(toast);
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [id, message]);

  const act = () => {
    closeToast(id);
    action?.();
  };
  return (
    <View role="alert" style={[styles.toast, justReplaced && styles.untouchable]}>
      <Glyph name={tone ? ICONS[tone] : 'information-circle'} color={onToast} />
      <AppText variant="small" chrome numberOfLines={news && NEWS_LINES} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={act} style={styles.button}>
          <AppText variant="small" chrome bold style={styles.action}>
            {retry ? t`Retry` : undo ? t`Undo` : t`View`}
          </AppText>
        </Touchable>
      )}
      <Touchable aria-label={t`Dismiss`} onPress={() => closeToast(id)} style={styles.button}>
        <Glyph name="close" color={onToast} />
      </Touchable>
    </View>
  );
}

interface ToastHostProps {
  inModal?: boolean;
  style?: ViewProps['style'];
}

/** Every page, sheet and dialog has one, and the top one draws. It takes room, and covers nothing. */
export function ToastHost({ inModal = false, style }: ToastHostProps) {
  const styles = useStyles();
  const toast = useToast();
  // News waits for a sheet or a dialog to close, as it would move the buttons under the thumb.
  if (!useIsTopLayer(inModal) || !toast || (inModal && toast.news)) return null;
  return (
    <View style={[styles.room, style]}>
      <ToastCard toast={toast} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  room: { ...contentColumn, paddingHorizontal: space.lg, paddingVertical: space.sm },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.lg,
    backgroundColor: palette.toast,
  },
  untouchable: { pointerEvents: 'none' },
  message: {
    flex: 1,
    paddingHorizontal: space.sm,
    marginVertical: space.lg,
    color: palette.onToast,
  },
  button: { minWidth: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  action: { color: palette.toastAction },
}));
