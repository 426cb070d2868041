import { t } from '@lingui/core/macro';
import type { TableCell } from '@rpg/contract/markup/nodes';
import { type ReactNode, useState } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { tableWidths } from '@/lib/markup/table-widths';
import { themedStyles } from '@/theme/themed-styles';
import { radius, space, typeScale } from '@/theme/tokens';

interface TableProps {
  rows: TableCell[][];
  /** The size of its text. */
  percent: number;
  renderCell: (cell: TableCell) => ReactNode;
}

/** Fills the post's width, and scrolls sideways sooner than break a word. */
export function Table({ rows, percent, renderCell }: TableProps) {
  const styles = useStyles();
  const [room, setRoom] = useState(Infinity);
  const em = typeScale.body.fontSize * useWindowDimensions().fontScale;
  const widths = tableWidths(rows, percent).map((ems) => Math.ceil(ems * em) + 2 * space.sm);
  const sumFrom = (column: number) => widths.slice(column).reduce((sum, width) => sum + width, 0);
  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || Infinity)}>
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        style={styles.frame}
        contentContainerStyle={styles.grow}
      >
        <View role="table" style={[styles.grow, { width: sumFrom(0) }]}>
          {rows.map((row, line) => (
            <View key={line} role="row" style={[styles.row, line > 0 && styles.divided]}>
              {row.map((cell, column) => {
                // A short row's last cell takes the rest.
                const width = column === row.length - 1 ? sumFrom(column) : widths[column];
                return (
                  <View
                    key={column}
                    role={cell.header ? 'columnheader' : 'cell'}
                    style={[styles.cell, cell.header && styles.header, { width, flexGrow: width }]}
                  >
                    {renderCell(cell)}
                  </View>
                );
              })}
            </View>
          ))}
        </View>
      </ScrollView>
      {sumFrom(0) > room + space.sm && (
        <View style={styles.hint}>
          <Glyph name="swap-horizontal" size={14} />
          <AppText variant="meta" tone="muted">{t`Scroll sideways for more`}</AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flexGrow: 0, borderWidth: 1, borderColor: palette.border, borderRadius: radius.md },
  hint: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xs },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
  cell: { padding: space.sm },
  header: { backgroundColor: palette.sunken },
}));
