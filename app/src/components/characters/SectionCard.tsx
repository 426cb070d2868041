import { plural, t } from '@lingui/core/macro';
import type { Cell, CharacterSection } from '@rpg/contract/character-sections';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { cellText } from '@/lib/characters/labels';
import { useCommunity } from '@/lib/community/use-community';
import { space } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { PillButton } from '../ui/PillButton';
import { SectionTitle } from '../ui/SectionTitle';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 25;

/** A first column of text names the row. The others carry their labels. */
function SectionRow({ columns, row }: Pick<CharacterSection, 'columns'> & { row: Cell[] }) {
  const { currency } = useCommunity();
  const cells = columns.map(({ label, format }, at) => ({
    label,
    text: cellText(row[at] ?? null, format, currency),
  }));
  const title = columns[0]?.format === 'text' && row[0] !== null ? cells[0]?.text : undefined;
  const labelled = cells.slice(title ? 1 : 0);
  return (
    <View style={styles.row}>
      {!!title && <AppText variant="heading">{title}</AppText>}
      {labelled.length > 0 && (
        <View style={styles.cells}>
          {labelled.map(({ label, text }, at) => (
            <View key={at} accessible style={styles.cell}>
              <AppText variant="meta" tone="muted">
                {label}
              </AppText>
              <AppText variant="small">{text}</AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

interface SectionCardProps {
  section: CharacterSection;
  onRetry: () => unknown;
}

export function SectionCard({ section, onRetry }: SectionCardProps) {
  const { title, staffOnly, available, columns, rows, truncated } = section;
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const count = rows.length;
  const note =
    count === 0
      ? t`None`
      : truncated &&
        limit >= count &&
        plural(count, { one: 'Only the first is shown.', other: 'Only the first # are shown.' });
  return (
    <>
      <SectionTitle title={title} />
      {available ? (
        <Panel rows label={title}>
          {staffOnly && (
            <View style={[styles.row, styles.mark]}>
              <Badge label={t`Staff only`} tone="warning" icon="lock-closed-outline" />
            </View>
          )}
          {rows.slice(0, limit).map((row, at) => (
            <SectionRow key={at} columns={columns} row={row} />
          ))}
          {count > limit && (
            <PillButton
              variant="quiet"
              label={t`Show more`}
              onPress={() => setLimit(limit + MORE_SHOWN)}
            />
          )}
          {!!note && (
            <AppText tone="muted" style={styles.row}>
              {note}
            </AppText>
          )}
        </Panel>
      ) : (
        <Notice
          tone="warning"
          message={t`This section is unavailable.`}
          action={{ label: t`Retry`, onPress: () => void onRetry() }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  mark: { alignItems: 'flex-start' },
  cells: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.sm },
  cell: { minWidth: '30%', maxWidth: '100%' },
});
