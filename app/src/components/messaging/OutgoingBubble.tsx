import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { discard, type Outbox, retry } from '@/lib/messaging/outbox';
import type { Outgoing } from '@/lib/messaging/outgoing';
import { space } from '@/theme/tokens';

import { Bubble } from './Bubble';

interface OutgoingBubbleProps {
  outbox: Outbox;
  message: Outgoing;
  /** A tap now may be the second half of a double tap on the row that stood here. */
  justMoved: boolean;
  quote?: ReactNode;
}

export function OutgoingBubble({ outbox, message, justMoved, quote }: OutgoingBubbleProps) {
  const { text, failed } = message;
  return (
    <>
      <Bubble
        own
        quote={quote}
        text={text.trim()}
        at={null}
        note={failed ? t`Not sent` : t`Sending…`}
      />
      {failed && (
        <View style={[styles.actions, justMoved && styles.inert]}>
          <PillButton variant="quiet" label={t`Discard`} onPress={() => discard(outbox, message)} />
          <PillButton variant="quiet" label={t`Retry`} onPress={() => retry(outbox, message)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.xl,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
  },
  inert: { pointerEvents: 'none' },
});
