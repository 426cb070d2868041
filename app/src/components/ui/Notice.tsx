import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/theme/large-text';
import { edgeOf, toneColors, type Tone } from '@/theme/palette';
import { usePalette } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import type { LabelledAction } from './PillButton';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: ReactNode;
  tone?: Tone;
  title?: string;
  icon?: GlyphName;
  action?: LabelledAction;
}

const ICONS: Record<Tone, GlyphName> = {
  accent: 'information-circle-outline',
  neutral: 'information-circle-outline',
  danger: 'alert-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
};

export function Notice({ message, tone = 'accent', title, icon, action }: NoticeProps) {
  const { ink, tint } = toneColors(usePalette(), tone);
  const large = useLargeText();
  const inked = { color: ink };
  return (
    <View style={[styles.notice, edgeOf(ink), { backgroundColor: tint }]}>
      {!large && <Glyph name={icon ?? ICONS[tone]} color={ink} />}
      <View style={styles.words}>
        {!!title && (
          <AppText variant="small" bold style={inked}>
            {title}
          </AppText>
        )}
        <AppText
          role={tone === 'danger' ? 'alert' : undefined}
          accessibilityLiveRegion="polite"
          variant="small"
          style={inked}
        >
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="small" bold style={[inked, styles.underlined]}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.md },
  words: { flex: 1 },
  action: { justifyContent: 'center', marginTop: -space.xs, marginBottom: -space.sm },
  underlined: { textDecorationLine: 'underline' },
});
