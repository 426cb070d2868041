import { usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { Modal, Pressable, StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoidingView } from '@/lib/keyboard';
import { InChrome } from '@/theme/large-text';
import { themedStyles } from '@/theme/themed-styles';

import { CatcherInOverlay } from './SecondTapCatcher';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  visible: boolean;
  label: string;
  onClose: () => void;
  style: ViewProps['style'];
  children: ReactNode;
}

/** A modal would stay above the next screen, such as one that a notification opens. */
function CloseOnLeaving({ onClose }: Pick<OverlayProps, 'onClose'>) {
  const pathname = usePathname();
  const [openedOn] = useState(pathname);
  useEffect(() => {
    if (pathname !== openedOn) onClose();
  }, [pathname, openedOn, onClose]);
  return null;
}

/** The dimmed layer under a sheet or a dialog. A tap on it, Back and Escape all close it. */
export function Overlay({ visible, label, onClose, style, children }: OverlayProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, style]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
        <ToastHost inModal style={{ marginTop: top }} />
        <InChrome value={false}>{children}</InChrome>
      </KeyboardAvoidingView>
      <CatcherInOverlay />
      <CloseOnLeaving onClose={onClose} />
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  outside: { ...StyleSheet.absoluteFill, outlineWidth: 0, outlineStyle: 'solid' },
}));
