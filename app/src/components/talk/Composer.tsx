import { type TextLimit, textLength, textProblem } from '@rpg/contract/text';
import { useState } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { WriteLockNote } from '@/components/writing/WriteLockNote';
import { useDraft } from '@/lib/drafts/use-draft';
import { useSubmitDraft } from '@/lib/drafts/use-submit-draft';
import { formatNumber } from '@/lib/format/number';
import { useWriteLock } from '@/lib/writing/use-write-lock';
import { themedStyles, usePalette } from '@/theme/themed-styles';
import { radius, space, TOUCH_SIZE, typeScale } from '@/theme/tokens';

interface ComposerProps {
  draftName: string;
  memoryOnly?: boolean;
  limit: TextLimit;
  placeholder?: string;
  /** Makes the call and updates the cache. */
  send: (body: { text: string; clientKey: string }) => Promise<unknown>;
}

const IS_WEB = Platform.OS === 'web';
// A browser's text area grows with its text only when told to.
const GROWING: object = IS_WEB ? { fieldSizing: 'content' } : {};

function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as Partial<KeyboardEvent>;
  return IS_WEB && key === 'Enter' && !shiftKey && !isComposing;
}

/** For a page's footer, which rides the keyboard. */
export function Composer({ draftName, memoryOnly, limit, placeholder, send }: ComposerProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const locked = useWriteLock() !== null;
  const draft = useDraft(draftName, { text: '' }, { memoryOnly });
  const { submit, sending } = useSubmitDraft(draft, { send });

  const { text } = draft.values;
  const length = textLength(text);
  const problem = textProblem(text, limit);
  const error = length > 0 ? problem : null;
  const sendable = !locked && !problem;

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    if (!isSendKey(event)) return;
    event.preventDefault();
    if (sendable) void submit();
  }

  return (
    <>
      <WriteLockNote />
      <View style={styles.bar}>
        <TextInput
          aria-label="Message"
          aria-invalid={!!error}
          multiline
          numberOfLines={IS_WEB ? 1 : undefined}
          editable={!locked}
          placeholder={placeholder ?? 'Write a message'}
          placeholderTextColor={palette.muted}
          value={text}
          onChangeText={(typed) => draft.edit({ text: typed })}
          onKeyPress={sendOnEnter}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            GROWING,
            focused && styles.focused,
            !!error && styles.wrong,
            locked && styles.off,
          ]}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="filled"
          busy={sending}
          disabled={!sendable}
          onPress={submit}
        />
      </View>
      {length > 0 && (
        <View style={styles.foot}>
          <AppText role={error ? 'alert' : undefined} variant="meta" tone="danger" chrome>
            {error}
          </AppText>
          <AppText variant="meta" tone={length > limit.max ? 'danger' : 'muted'} chrome>
            {`${formatNumber(length)} / ${formatNumber(limit.max)}`}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + space.xxs,
    borderRadius: radius.xl,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.sunken,
    color: palette.text,
    ...typeScale.body,
    // The border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: palette.accent },
  wrong: { borderColor: palette.danger },
  off: { opacity: 0.6 },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -space.xs,
    paddingLeft: space.lg,
  },
}));
