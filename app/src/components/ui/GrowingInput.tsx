import { type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { themedStyles, usePalette } from '@/theme/themed-styles';
import { radius, space, TOUCH_SIZE, typeScale } from '@/theme/tokens';

interface GrowingInputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  wrong: boolean;
  onFocusChange?: (focused: boolean) => void;
}

/** A browser's text area grows with its text only when told to. */
export const GROWS_WITH_TEXT = Platform.select<object>({ web: { fieldSizing: 'content' } });

/** The field of a footer that sends text. */
export function GrowingInput({ wrong, onFocusChange, ...input }: GrowingInputProps) {
  const styles = useStyles();
  const { muted } = usePalette();
  const [focused, setFocused] = useState(false);
  const focus = (isFocused: boolean) => {
    setFocused(isFocused);
    onFocusChange?.(isFocused);
  };
  return (
    <TextInput
      {...input}
      aria-invalid={wrong}
      multiline
      numberOfLines={Platform.OS === 'web' ? 1 : undefined}
      placeholderTextColor={muted}
      onFocus={() => focus(true)}
      onBlur={() => focus(false)}
      style={[
        styles.input,
        GROWS_WITH_TEXT,
        focused && styles.focused,
        wrong && styles.wrong,
        input.editable === false && styles.off,
      ]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + space.xxs,
    borderRadius: radius.xl,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.sunken,
    color: palette.text,
    ...typeScale.body,
    // The border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: palette.accent },
  wrong: { borderColor: palette.danger },
  off: { opacity: 0.6 },
}));
