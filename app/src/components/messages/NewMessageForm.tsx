import { t } from '@lingui/core/macro';
import { nameKey, TEXT_LIMITS, textProblem } from '@rpg/contract/text';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Page } from '@/components/ui/Page';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { WriteLockNote } from '@/components/writing/WriteLockNote';
import { useSubmitDraft } from '@/lib/drafts/use-submit-draft';
import { useIgnored } from '@/lib/ignores/use-ignored';
import { useNewMessageDraft } from '@/lib/messages/use-new-message-draft';
import { writeTo } from '@/lib/messages/writes';
import { useWriteLock } from '@/lib/writing/use-write-lock';
import { space } from '@/theme/tokens';

import { IgnoredNote } from './RecipientNote';
import { RecipientSuggestions } from './RecipientSuggestions';

/** `recipient` fills the first field, and each recipient has a draft of their own. */
export function NewMessageForm({ recipient }: { recipient: string }) {
  const draft = useNewMessageDraft(recipient);
  const { submit, sending, problem, clearProblem } = useSubmitDraft(draft, {
    send: writeTo,
    onSent: ({ conversationId }) => router.replace(`/conversation/${conversationId}`),
    // The text is checked here first, so each of these is about the recipient.
    inline: ['not_found', 'invalid', 'forbidden'],
  });
  const locked = useWriteLock('sendMessages') !== null;
  const [checked, setChecked] = useState(false);
  // Not tied to the field's focus, which a tap on a suggestion would take away first.
  const [choosing, setChoosing] = useState(!recipient && !draft.values.to);
  const textField = useRef<TextInput>(null);

  const { to, text } = draft.values;
  const toFault = to.trim() ? textProblem(to, TEXT_LIMITS.username) : t`Enter a username.`;
  const textFault = textProblem(text, TEXT_LIMITS.privateMessage);
  const ignored = useIgnored().data?.items.find(({ username }) =>
    // Another member may have the same name in other letter case, which only the server knows.
    problem ? nameKey(username) === nameKey(to) : username === to.trim(),
  );
  const editable = !locked && !sending;

  function send() {
    const valid = !toFault && !textFault;
    setChecked(!valid);
    if (valid) void submit();
  }

  return (
    <Page
      form
      title={t`New message`}
      back="/messages"
      footer={
        <>
          <WriteLockNote restriction="sendMessages" />
          {ignored && <IgnoredNote {...ignored} onStopped={clearProblem} />}
          <PillButton
            label={t`Send`}
            busy={sending}
            disabled={locked || !!ignored}
            onPress={send}
          />
        </>
      }
    >
      <Panel style={styles.fields}>
        <Field
          label={t`Recipient`}
          placeholder={t`Username`}
          value={to}
          onChangeText={(name) => {
            draft.edit({ to: name });
            setChoosing(true);
          }}
          error={(ignored ? null : problem) ?? (checked ? toFault : null)}
          editable={editable}
          autoFocus={!locked && !recipient}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="next"
          onSubmitEditing={() => textField.current?.focus()}
        />
        {choosing && editable && (
          <RecipientSuggestions
            typed={to}
            onPick={(name) => {
              draft.edit({ to: name });
              setChoosing(false);
              textField.current?.focus();
            }}
          />
        )}
        <Field
          ref={textField}
          onFocus={() => setChoosing(false)}
          label={t`Your message`}
          value={text}
          onChangeText={(typed) => draft.edit({ text: typed })}
          limit={TEXT_LIMITS.privateMessage}
          error={checked ? textFault : null}
          hint={draft.dirty ? t`Your draft is kept if you leave.` : undefined}
          editable={editable}
          autoFocus={!locked && !!recipient}
          multiline
          style={styles.text}
        />
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.md }, text: { minHeight: 140 } });
