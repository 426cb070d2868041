import { t } from '@lingui/core/macro';
import type { WriteRestriction } from '@rpg/contract/restrictions';
import { type TextLimit, textLength, textProblem } from '@rpg/contract/text';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import {
  Platform,
  StyleSheet,
  type TextInput,
  type TextInputKeyPressEvent,
  View,
} from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GrowingInput } from '@/components/ui/GrowingInput';
import { IconButton } from '@/components/ui/IconButton';
import { WriteLockNote } from '@/components/writing/WriteLockNote';
import { formatNumber } from '@/lib/format/number';
import { type Outbox, sendComposed } from '@/lib/messaging/outbox';
import { useComposerText, useReplyToId } from '@/lib/messaging/use-outbox';
import { useWriteLock } from '@/lib/writing/use-write-lock';
import { space } from '@/theme/tokens';

export interface Typing {
  text: string;
  /** Replaces the text, and leaves the cursor in the field. */
  replace: (text: string) => void;
}

export interface ComposerProps {
  outbox: Outbox;
  restriction?: WriteRestriction;
  limit: TextLimit;
  placeholder?: string;
  /** A note above the composer says why. */
  disabled?: boolean;
  /** The member may type, but not send yet. A note says why. */
  waiting?: boolean;
  /** The id of the newest message, which is asked for at each send. */
  newestId: () => string | undefined;
  onType?: () => void;
  /** Stands right above the field, and follows what is typed. */
  renderSuggestions?: (typing: Typing) => ReactNode;
}

/** The share of the limit at which the counter appears. */
const NEARLY_FULL = 0.8;
const IS_WEB = Platform.OS === 'web';

function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as Partial<KeyboardEvent>;
  return IS_WEB && key === 'Enter' && !shiftKey && !isComposing;
}

/** For a page's footer, which rides the keyboard. */
export const Composer = memo(function Composer(props: ComposerProps) {
  const { outbox, restriction, limit, placeholder, disabled, waiting, newestId } = props;
  const locked = useWriteLock(restriction) !== null || !!disabled;
  const { text, type } = useComposerText(outbox);
  const submit = () => sendComposed(outbox, newestId());

  const input = useRef<TextInput>(null);
  const replyToId = useReplyToId(outbox);
  const focusedFor = useRef(replyToId);
  useEffect(() => {
    if (replyToId && replyToId !== focusedFor.current) input.current?.focus();
    focusedFor.current = replyToId;
  }, [replyToId]);

  const [replacements, setReplacements] = useState(0);
  useEffect(() => void (replacements > 0 && input.current?.focus()), [replacements]);
  function replace(next: string): void {
    type(next);
    setReplacements(replacements + 1);
  }

  const length = textLength(text);
  const problem = textProblem(text, limit);
  const error = length > 0 ? problem : null;
  const sendable = !locked && !problem && !waiting;

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    if (!isSendKey(event)) return;
    event.preventDefault();
    if (sendable) submit();
  }

  return (
    <>
      <WriteLockNote restriction={restriction} />
      {!locked && props.renderSuggestions?.({ text, replace })}
      <View style={styles.bar}>
        <GrowingInput
          ref={input}
          aria-label={t`Message`}
          editable={!locked}
          placeholder={placeholder ?? t`Write a message`}
          value={text}
          onChangeText={(typed) => {
            type(typed);
            props.onType?.();
          }}
          onKeyPress={sendOnEnter}
          wrong={!!error}
        />
        <IconButton
          icon="arrow-up"
          label={t`Send`}
          variant="filled"
          disabled={!sendable}
          onPress={submit}
        />
      </View>
      {(!!error || length >= limit.max * NEARLY_FULL) && (
        <View style={styles.foot}>
          <AppText role={error ? 'alert' : undefined} variant="meta" tone="danger">
            {error}
          </AppText>
          <AppText variant="meta" tone={length > limit.max ? 'danger' : 'muted'}>
            {`${formatNumber(length)} / ${formatNumber(limit.max)}`}
          </AppText>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -space.xs,
    paddingLeft: space.lg,
  },
});
