import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { Wrap } from '@/components/ui/Wrap';
import { pageChoices } from '@/lib/forum/places';
import { space } from '@/theme/tokens';

interface PagerProps {
  page: number;
  pageCount: number;
  onTurn: (page: number) => void;
}

export function Pager({ page, pageCount, onTurn }: PagerProps) {
  const [choosing, setChoosing] = useState(false);
  const jump = (to: number) => {
    setChoosing(false);
    onTurn(to);
  };
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={t`Previous page`}

        disabled={page <= 1}
        onPress={() => onTurn(page - 1)}
      />
      <Touchable onPress={() => setChoosing(true)} style={styles.position}>
        <AppText variant="small" tone="accent" bold center>
          {t`Page ${page} of ${pageCount}`}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t`Next page`}

        disabled={page >= pageCount}
        onPress={() => onTurn(page + 1)}
      />
      <Sheet visible={choosing} title={t`Go to page`} onClose={() => setChoosing(false)}>
        <Wrap>
          {pageChoices(page, pageCount).map((choice) => (
            <Chip
              key={choice}
              label={String(choice)}
              selected={choice === page}
              onPress={() => jump(choice)}
            />
          ))}
        </Wrap>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -space.sm,
    marginBottom: -space.xs,
  },
  position: { flex: 1, justifyContent: 'center' },
});
