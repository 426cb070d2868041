import { t } from '@lingui/core/macro';
import type { Board } from '@rpg/contract/forum-shapes';
import type { PostFormat } from '@rpg/contract/markup/post';
import { TEXT_LIMITS, textProblem } from '@rpg/contract/text';
import { type Href, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Markup } from '@/components/markup/Markup';
import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Field } from '@/components/ui/Field';
import { GROWS_WITH_TEXT } from '@/components/ui/GrowingInput';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { WriteLockNote } from '@/components/writing/WriteLockNote';
import type { Draft } from '@/lib/drafts/use-draft';
import { useWriteLock } from '@/lib/writing/use-write-lock';
import { space } from '@/theme/tokens';

import { Toolbar } from './Toolbar';
import { useTools } from './use-tools';

interface PostEditorProps {
  heading: string;
  context?: string;
  back: Href;
  /** A new thread's has a title too. */
  draft: Pick<Draft<{ title?: string; body: string }>, 'values' | 'dirty' | 'edit' | 'discard'>;
  /** Undefined until it is loaded. */
  board: Board | undefined;
  format?: PostFormat;
  /** Why the board or the thread takes no such post. The text can still be copied. */
  refusal?: string;
  /** Above the fields. Without one, the editor ends with a pointer to Contact. */
  note?: ReactNode;
  submit: { label: string; sending: boolean; disabled?: boolean; onPress: () => void };
}

export function PostEditor(props: PostEditorProps) {
  const { draft, format = 'bbcode', refusal, note, submit } = props;
  const { title, body } = draft.values;
  const locked = useWriteLock() !== null;
  const [tab, setTab] = useState<'write' | 'preview'>('write');
  const [checked, setChecked] = useState(false);
  const [discarding, setDiscarding] = useState(false);
  const { ref, input, apply } = useTools(body, (text) => draft.edit({ body: text }));

  const limit = { ...TEXT_LIMITS.post, max: props.board?.maxPostLength ?? TEXT_LIMITS.post.max };
  const titleProblem = title === undefined ? null : textProblem(title, TEXT_LIMITS.threadTitle);
  const bodyProblem = textProblem(body, limit);
  const editable = !locked && !submit.sending;
  const writing = tab === 'write';

  function publish() {
    const valid = !titleProblem && !bodyProblem;
    setChecked(!valid);
    if (valid) submit.onPress();
    else setTab('write');
  }

  function discard() {
    draft.discard();
    setChecked(false);
    setDiscarding(false);
  }

  return (
    <Page
      form
      title={props.heading}
      subtitle={props.context}
      back={props.back}
      action={{
        icon: 'trash-outline',
        label: t`Discard draft`,
        disabled: !draft.dirty || submit.sending,
        onPress: () => setDiscarding(true),
      }}
      footer={
        <>
          {writing && !locked && format === 'bbcode' && (
            <Toolbar tags={props.board?.tags} onUse={(tool) => editable && apply(tool)} />
          )}
          <WriteLockNote />
          {!!refusal && <Notice tone="warning" icon="lock-closed-outline" message={refusal} />}
          <PillButton
            label={submit.label}
            busy={submit.sending}
            disabled={locked || !!refusal || submit.disabled}
            onPress={publish}
          />
        </>
      }
    >
      {note}
      <Panel style={styles.stack}>
        <SegmentedTabs
          inset
          options={[
            { value: 'write', label: t`Write` },
            { value: 'preview', label: t`Preview` },
          ]}
          value={tab}
          onChange={setTab}
        />
        {/* Hidden and not removed, so that the cursor keeps its place. */}
        <View style={[styles.stack, !writing && styles.hidden]}>
          {title !== undefined && (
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
            {...input}
            ref={ref}
            label={t`Your post`}
            value={body}
            limit={limit}
            error={checked ? bodyProblem : null}
            hint={draft.dirty ? t`Your draft is kept if you leave.` : undefined}
            editable={editable}
            autoFocus={!locked && title === undefined}
            multiline
            style={[styles.body, GROWS_WITH_TEXT]}
          />
        </View>
        {!writing && !!title && <AppText variant="heading">{title}</AppText>}
        {!writing &&
          (body.trim() ? (
            <Markup body={body} format={format} tree={null} />
          ) : (
            <AppText tone="muted">{t`There is nothing to preview yet.`}</AppText>
          ))}
      </Panel>
      {note === undefined && (
        <Notice
          icon="bulb-outline"
          message={t`Found a bug, or have an idea? Contact reaches the team sooner than the forum.`}
          action={{ label: t`Open Contact`, onPress: () => router.dismissTo('/contact') }}
        />
      )}
      <ConfirmDialog
        visible={discarding}
        title={t`Discard this draft?`}
        yesLabel={t`Discard`}
        danger
        onYes={discard}
        onNo={() => setDiscarding(false)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  hidden: { display: 'none' },
  body: { minHeight: 200 },
});
