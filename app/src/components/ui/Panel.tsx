import { Children, isValidElement, use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { withTick } from '@/lib/haptics';
import { themedStyles } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

import { Touchable } from './Touchable';
import { InSheet } from './in-sheet';

interface PanelProps {
  children: ReactNode;
  style?: ViewProps['style'];
  /** The children are rows that bring their own padding, and get hairlines between them. */
  rows?: boolean;
  onPress?: () => void;
  /** A shortcut to something that can also be reached without it. */
  onLongPress?: () => void;
  label?: string;
  testID?: string;
}

/** A card. In a sheet it draws no second card, and its content lines up with the sheet's. */
export function Panel({ children, style, rows, onPress, onLongPress, label, testID }: PanelProps) {
  const styles = useStyles();
  const inSheet = use(InSheet);
  const ground = inSheet ? styles.fullWidth : styles.card;
  const box = { testID, style: [ground, !rows && styles.padded, style] };
  const content = rows
    ? Children.toArray(children).map((row, index) => (
        <View
          key={isValidElement(row) ? row.key : index}
          style={index > 0 && !inSheet && styles.divided}
        >
          {row}
        </View>
      ))
    : children;

  return onPress ? (
    <Touchable
      {...box}
      aria-label={label}
      onPress={() => onPress()}
      onLongPress={onLongPress && withTick(onLongPress)}
    >
      {content}
    </Touchable>
  ) : (
    <View {...box} role={label ? 'group' : undefined} aria-label={label}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { backgroundColor: palette.card, borderRadius: radius.lg, boxShadow: palette.cardShadow },
  fullWidth: { marginHorizontal: -space.lg },
  padded: { padding: space.lg },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.border },
}));
