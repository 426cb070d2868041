import { Picker } from '@react-native-picker/picker';
import { Platform } from 'react-native';

import { themedStyles, usePalette } from '@/theme/themed-styles';
import { space, typeScale } from '@/theme/tokens';

import { FieldFrame } from './FieldFrame';

interface PickerFieldProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PickerField<Value extends string>(props: PickerFieldProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const palette = usePalette();
  return (
    <FieldFrame label={label}>
      <Picker
        accessibilityLabel={label}
        aria-label={label}
        mode="dropdown"
        selectedValue={value}
        onValueChange={(chosen) => onChange(chosen)}
        dropdownIconColor={palette.muted}
        style={[styles.picker, Platform.OS === 'web' && styles.select]}
        itemStyle={styles.wheel}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </FieldFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  picker: { minHeight: 48, color: palette.text, backgroundColor: palette.sunken },
  select: {
    borderWidth: 0,
    marginHorizontal: space.sm,
    fontFamily: 'System',
    fontSize: typeScale.body.fontSize,
  },
  // iOS draws a wheel, 216 high unless told otherwise.
  wheel: { height: 120, fontSize: typeScale.body.fontSize, color: palette.text },
}));
