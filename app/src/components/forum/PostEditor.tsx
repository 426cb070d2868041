import { t } from '@lingui/core/macro';
import { TEXT_LIMITS, textProblem } from '@rpg/contract/text';
import { type Href, router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { WriteLockNote } from '@/components/writing/WriteLockNote';
import { useDraft } from '@/lib/drafts/use-draft';
import { useSubmitDraft } from '@/lib/drafts/use-submit-draft';
import { useWriteLock } from '@/lib/writing/use-write-lock';
import { space } from '@/theme/tokens';

interface PostEditorProps<Result> {
  heading: string;
  context?: string;
  back: Href;
  submitLabel: string;
  draftName: string;
  /** A new thread has a title too. */
  withTitle?: boolean;
  /** The text of the post being edited. */
  original?: string;
  send: (post: { title: string; body: string; clientKey: string }) => Promise<Result>;
  onSent: (result: Result) => void;
}

export function PostEditor<Result>(props: PostEditorProps<Result>) {
  const { heading, context, back, submitLabel, withTitle, original, send, onSent } = props;
  const draft = useDraft(props.draftName, { title: '', body: original ?? '' });
  const { submit, sending } = useSubmitDraft(draft, { send, onSent });
  const locked = useWriteLock() !== null;
  const [checked, setChecked] = useState(false);
  const [discarding, setDiscarding] = useState(false);

  const { title, body } = draft.values;
  const titleProblem = withTitle ? textProblem(title, TEXT_LIMITS.threadTitle) : null;
  const bodyProblem = textProblem(body, TEXT_LIMITS.post);
  const unchanged = original !== undefined && !draft.dirty;
  const editable = !locked && !sending;

  function publish() {
    const valid = !titleProblem && !bodyProblem;
    setChecked(!valid);
    if (valid) void submit();
  }

  function discard() {
    draft.discard();
    setChecked(false);
    setDiscarding(false);
  }

  return (
    <Page
      form
      title={heading}
      subtitle={context}
      back={back}
      action={{
        icon: 'trash-outline',
        label: t`Discard draft`,
        disabled: !draft.dirty || sending,
        onPress: () => setDiscarding(true),
      }}
      footer={
        <>
          <WriteLockNote />
          <PillButton
            label={submitLabel}
            busy={sending}
            disabled={locked || unchanged}
            onPress={publish}
          />
        </>
      }
    >
      <Panel style={styles.fields}>
        {withTitle && (
          <Field
            label={t`Title`}
            value={title}
            onChangeText={(text) => draft.edit({ title: text })}
            limit={TEXT_LIMITS.threadTitle}
            error={checked ? titleProblem : null}
            editable={editable}
            autoFocus={!locked}
          />
        )}
        <Field
          label={t`Your post`}
          value={body}
          onChangeText={(text) => draft.edit({ body: text })}
          limit={TEXT_LIMITS.post}
          error={checked ? bodyProblem : null}
          hint={draft.dirty ? t`Your draft is kept if you leave.` : undefined}
          editable={editable}
          autoFocus={!locked && !withTitle}
          multiline
          style={styles.body}
        />
      </Panel>
      {original === undefined && (
        <Notice
          icon="bulb-outline"
          message={t`Found a bug, or have an idea? Contact reaches the team sooner than the forum.`}
          action={{ label: t`Open Contact`, onPress: () => router.dismissTo('/contact') }}
        />
      )}
      <ConfirmDialog
        visible={discarding}
        title={t`Discard this draft?`}
        danger
        onYes={discard}
        onNo={() => setDiscarding(false)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.md }, body: { minHeight: 220 } });
