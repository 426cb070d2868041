import { t } from '@lingui/core/macro';
import { TextInput, View } from 'react-native';

import { themedStyles, usePalette } from '@/theme/themed-styles';
import { CHROME_FONT_SCALE, radius, space, TOUCH_SIZE, typeScale } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { IconButton } from './IconButton';

export interface SearchBoxProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, ...input }: SearchBoxProps) {
  const styles = useStyles();
  const { muted } = usePalette();
  return (
    <View style={styles.box}>
      <Glyph name="search-outline" />
      <TextInput
        {...input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={CHROME_FONT_SCALE}
        style={styles.input}
      />
      {input.value !== '' && (
        <IconButton icon="close-circle" label={t`Clear`} onPress={() => input.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.sm,
    fontSize: typeScale.body.fontSize,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
