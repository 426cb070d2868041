import { Platform, StyleSheet, View } from 'react-native';

import { useLargeText } from '@/theme/large-text';
import { space } from '@/theme/tokens';

import { AppText } from './AppText';
import type { GlyphName } from './Glyph';
import { IconSquare } from './IconSquare';
import type { LabelledAction } from './PillButton';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';

export interface SheetAction extends LabelledAction {
  icon: GlyphName;
  danger?: boolean;
  disabled?: boolean;
}

// iOS drops a modal that is presented while another is still being dismissed.
const IOS_DISMISS_MS = 120;

export function ActionSheet({
  actions,
  children,
  ...sheet
}: SheetProps & { actions: SheetAction[] }) {
  const large = useLargeText();
  const choose = (action: SheetAction) => {
    sheet.onClose();
    if (Platform.OS === 'ios') setTimeout(action.onPress, IOS_DISMISS_MS);
    else action.onPress();
  };
  return (
    <Sheet {...sheet}>
      {children}
      <View>
        {actions.map((action) => {
          const { label, icon, danger, disabled } = action;
          return (
            <Touchable
              key={label}
              disabled={disabled}
              onPress={() => choose(action)}
              style={styles.action}
            >
              {!large && (
                <IconSquare
                  icon={icon}
                  tone={disabled ? 'neutral' : danger ? 'danger' : 'accent'}
                />
              )}
              <AppText tone={disabled ? 'muted' : danger ? 'danger' : 'text'} style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  label: { flex: 1 },
});
