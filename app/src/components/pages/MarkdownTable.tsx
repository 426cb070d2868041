import { createContext, type ReactNode, use } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { columnWidths } from '@/lib/pages/column-widths';
import { space, typeScale } from '@/theme/tokens';

const ColumnWidths = createContext<number[]>([]);

interface NodeProps {
  node: ASTNode;
  children: ReactNode;
}

const textOf = ({ children, content }: ASTNode): string =>
  children.length > 0 ? children.map(textOf).join('') : content;

/** Fills the page's width, and scrolls sideways sooner than break a word. */
export function MarkdownTable({ node, children }: NodeProps) {
  const em = typeScale.small.fontSize * useWindowDimensions().fontScale;
  const rows = node.children.flatMap((section) => section.children);
  const widths = columnWidths(rows.map((row) => row.children.map(textOf))).map(
    (ems) => Math.ceil(ems * em) + 2 * space.sm,
  );
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      contentContainerStyle={styles.grow}
    >
      <View style={[styles.grow, { width: widths.reduce((sum, width) => sum + width, 0) }]}>
        <ColumnWidths value={widths}>{children}</ColumnWidths>
      </View>
    </ScrollView>
  );
}

export function MarkdownCell({ node, children }: NodeProps) {
  const width = use(ColumnWidths)[node.index];
  return <View style={[styles.cell, { width, flexGrow: width }]}>{children}</View>;
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 }, cell: { padding: space.sm } });
