import { plural, t } from '@lingui/core/macro';
import type { ForumPost } from '@rpg/contract/forum-shapes';
import { textProblem } from '@rpg/contract/text';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GrowingInput } from '@/components/ui/GrowingInput';
import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { WriteLockNote } from '@/components/writing/WriteLockNote';
import { useSubmitDraft } from '@/lib/drafts/use-submit-draft';
import { replyLink } from '@/lib/forum/places';
import { countQuotes, replyDelivery, useReplyDraft } from '@/lib/forum/use-reply';
import { useWriteLock } from '@/lib/writing/use-write-lock';
import { space, TOUCH_SIZE } from '@/theme/tokens';

interface QuickReplyProps {
  threadId: string;
  maxLength: number;
  typing: boolean;
  onFocusChange: (typing: boolean) => void;
  onSent: (post: ForumPost) => void;
}

export function QuickReply({
  threadId,
  maxLength,
  typing,
  onFocusChange,
  onSent,
}: QuickReplyProps) {
  const draft = useReplyDraft(threadId);
  const { submit, sending } = useSubmitDraft(draft, {
    ...replyDelivery(threadId),
    onSent(post) {
      Keyboard.dismiss();
      onFocusChange(false);
      onSent(post);
    },
  });
  const locked = useWriteLock() !== null;
  // A draft that was begun elsewhere goes on in the editor, unless the member types here.
  const [typedHere, setTypedHere] = useState(false);
  const openEditor = () => router.push(replyLink(threadId));
  const { body } = draft.values;
  const problem = textProblem(body, { min: 1, max: maxLength });
  const error = body.trim() ? problem : null;
  const quotes = countQuotes(body);

  if (quotes > 0 && !typing && !locked) {
    const label = plural(quotes, { one: 'Reply with # quote', other: 'Reply with # quotes' });
    return <PillButton label={label} icon="chatbox-outline" onPress={openEditor} />;
  }
  return (
    <>
      <WriteLockNote />
      <View style={styles.bar}>
        <GrowingInput
          aria-label={t`Quick reply`}
          placeholder={t`Quick reply`}
          value={body}
          onChangeText={(text) => {
            setTypedHere(true);
            draft.edit({ body: text });
          }}
          onFocusChange={onFocusChange}
          editable={!locked && !sending}
          wrong={!!error}
        />
        {body === '' || locked || !typedHere ? (
          <PillButton
            label={t`Reply`}
            disabled={locked}
            onPress={openEditor}
            style={styles.reply}
          />
        ) : (
          <>
            <IconButton
              icon="expand"
              label={t`Open the editor`}
              variant="tinted"
              disabled={sending}
              onPress={openEditor}
            />
            <IconButton
              icon="arrow-up"
              label={t`Send`}
              variant="filled"
              busy={sending}
              disabled={!!problem}
              onPress={() => void submit()}
            />
          </>
        )}
      </View>
      {!!error && (
        <AppText role="alert" variant="meta" tone="danger">
          {error}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  reply: { minHeight: TOUCH_SIZE },
});
