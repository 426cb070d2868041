import { t } from '@lingui/core/macro';
import type { PrivateMessage } from '@rpg/contract/messages';
import { memo } from 'react';
import { View } from 'react-native';

import { Markup } from '@/components/markup/Markup';
import { Bubble } from '@/components/messaging/Bubble';
import { themedStyles } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

interface PrivateBubbleProps {
  message: PrivateMessage;
  own: boolean;
  subject: string | undefined;
  onMenu: (message: PrivateMessage) => void;
}

export const PrivateBubble = memo(function PrivateBubble({
  message,
  own,
  subject,
  onMenu,
}: PrivateBubbleProps) {
  const styles = useStyles();
  const { id, text, tree, createdAt, read } = message;
  return (
    <Bubble
      text={text}
      at={createdAt}
      own={own}
      heading={subject}
      note={own && read ? t`Seen` : undefined}
      onPress={() => onMenu(message)}
    >
      {tree && (
        <View style={own && styles.ground}>
          {/* Rows are recycled, and an opened spoiler must not pass to another message. */}
          <Markup key={id} body={text} format="plain" tree={tree} />
        </View>
      )}
    </Bubble>
  );
});

// Formatted text has its colours chosen for a card.
const useStyles = themedStyles((palette) => ({
  ground: {
    marginVertical: space.xs,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.card,
  },
}));
