import { t } from '@lingui/core/macro';
import type { ChatboxRules } from '@rpg/contract/chatboxes';
import { excerpt } from '@rpg/contract/text';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { UserText } from '@/components/ui/UserText';
import { formatMoment } from '@/lib/format/time';
import { themedStyles, usePalette } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

export function PinnedNotice({ notice }: { notice: NonNullable<ChatboxRules['notice']> }) {
  const styles = useStyles();
  const { accent } = usePalette();
  const [open, setOpen] = useState(false);
  const { text, authorName } = notice;
  const when = formatMoment(notice.pinnedAt);
  return (
    <>
      <Touchable
        aria-label={t`Pinned notice: ${text}`}
        onPress={() => setOpen(true)}
        style={styles.bar}
      >
        <Glyph name="pin" color={accent} />
        <AppText variant="small" numberOfLines={2} chrome style={styles.words}>
          {excerpt(text)}
        </AppText>
      </Touchable>
      <Sheet visible={open} title={t`Pinned notice`} onClose={() => setOpen(false)}>
        <UserText text={text} />
        <AppText variant="meta" tone="muted">{t`Pinned by ${authorName} · ${when}`}</AppText>
      </Sheet>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: palette.card,
    boxShadow: palette.cardShadow,
  },
  words: { flex: 1 },
}));
