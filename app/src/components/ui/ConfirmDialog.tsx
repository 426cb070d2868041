import { t } from '@lingui/core/macro';
import { ScrollView, View } from 'react-native';

import { themedStyles } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { PillButton } from './PillButton';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  onYes: () => void;
  onNo: () => void;
  /** Names the action, so that the button can be read alone. */
  yesLabel: string;
  noLabel?: string;
  danger?: boolean;
  busy?: boolean;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { visible, title, message, onYes, onNo, yesLabel, noLabel = t`Cancel` } = props;
  const styles = useStyles();
  return (
    <Overlay visible={visible} label={title} onClose={onNo} style={styles.centred}>
      <View onAccessibilityEscape={onNo} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.words}>
          <AppText role="heading" variant="title" chrome>
            {title}
          </AppText>
          {!!message && <AppText tone="muted">{message}</AppText>}
        </ScrollView>
        <View style={styles.buttons}>
          <PillButton label={noLabel} variant="secondary" onPress={onNo} style={styles.button} />
          <PillButton
            label={yesLabel}
            variant={props.danger ? 'danger' : 'primary'}
            busy={props.busy}
            onPress={onYes}
            style={styles.button}
          />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  centred: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '80%',
    gap: space.xl,
    padding: space.xl,
    borderRadius: radius.xl,
    backgroundColor: palette.card,
  },
  words: { gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1 },
}));
