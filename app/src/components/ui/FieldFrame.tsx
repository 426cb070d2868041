import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { themedStyles } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

import { AppText } from './AppText';

interface FieldFrameProps {
  label: string;
  wellStyle?: ViewProps['style'];
  foot?: ReactNode;
  children: ReactNode;
}

/** What Field and PickerField share: the label, and the sunken well under it. */
export function FieldFrame({ label, wellStyle, foot, children }: FieldFrameProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="small" bold>
        {label}
      </AppText>
      <View style={[styles.well, wellStyle]}>{children}</View>
      {foot}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: space.xs + space.xxs },
  well: {
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.sunken,
    overflow: 'hidden',
  },
}));
