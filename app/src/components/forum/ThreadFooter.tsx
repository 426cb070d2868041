import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { WriteLockNote } from '@/components/writing/WriteLockNote';
import { useWriteLock } from '@/lib/writing/use-write-lock';
import { space } from '@/theme/tokens';

import { Pager } from './Pager';

interface ThreadFooterProps {
  /** Unknown while the page of a linked post loads. */
  page: number | undefined;
  pageCount: number;
  onTurn: (page: number) => void;
  onReply: () => void;
}

export function ThreadFooter({ page, pageCount, onTurn, onReply }: ThreadFooterProps) {
  const locked = useWriteLock() !== null;
  const paged = page !== undefined && pageCount > 1;
  return (
    <>
      <WriteLockNote />
      <View style={styles.row}>
        {paged && <Pager page={page} pageCount={pageCount} onTurn={onTurn} />}
        <PillButton
          label={t`Reply`}
          disabled={locked}
          onPress={onReply}
          style={!paged && styles.wide}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  wide: { flex: 1 },
});
