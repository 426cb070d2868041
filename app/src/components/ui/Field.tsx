import { t } from '@lingui/core/macro';
import { textLength, type TextLimit } from '@rpg/contract/text';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { formatNumber } from '@/lib/format/number';
import { useLargeText } from '@/theme/large-text';
import { themedStyles, usePalette } from '@/theme/themed-styles';
import { space, typeScale } from '@/theme/tokens';

import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';

interface FieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string | null;
  hint?: string;
  /** Shows a counter. Text over the limit is marked, never cut off. */
  limit?: TextLimit;
  secret?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({ label, error, hint, limit, secret, style, ...input }: FieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const large = useLargeText();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const length = limit ? textLength(input.value) : 0;
  const note = error || hint;

  const foot = (!!note || limit) && (
    <View style={[styles.foot, large && !!note && styles.stacked]}>
      <AppText
        role={error ? 'alert' : undefined}
        accessibilityLiveRegion="polite"
        variant="meta"
        tone={error ? 'danger' : 'muted'}
        style={styles.note}
      >
        {note}
      </AppText>
      {limit && (
        <AppText
          variant="meta"
          tone={length > limit.max ? 'danger' : 'muted'}
          style={styles.counter}
        >
          {`${formatNumber(length)} / ${formatNumber(limit.max)}`}
        </AppText>
      )}
    </View>
  );

  return (
    <FieldFrame
      label={label}
      foot={foot}
      wellStyle={[
        styles.well,
        focused && styles.focused,
        !!error && styles.wrong,
        input.editable === false && styles.off,
      ]}
    >
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={palette.muted}
        secureTextEntry={secret && !revealed}
        {...(secret && { autoCapitalize: 'none', autoCorrect: false })}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.long, style]}
      />
      {secret && (
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={revealed ? t`Hide password` : t`Show password`}
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  well: { flexDirection: 'row', alignItems: 'center' },
  focused: { borderColor: palette.accent },
  wrong: { borderColor: palette.danger },
  off: { opacity: 0.6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: space.md,
    fontSize: typeScale.body.fontSize,
    color: palette.text,
    // The well's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  long: { minHeight: 120, textAlignVertical: 'top' },
  foot: { flexDirection: 'row', gap: space.md },
  stacked: { flexDirection: 'column', gap: 0 },
  note: { flexGrow: 1, flexShrink: 1 },
  counter: { flexShrink: 0, textAlign: 'right' },
}));
