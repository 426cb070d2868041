import { t } from '@lingui/core/macro';
import { editConflict, editProblem } from '@rpg/contract/forum-rules';
import type { ForumPost, ThreadPage } from '@rpg/contract/forum-shapes';
import { cleanText } from '@rpg/contract/text';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Markup } from '@/components/markup/Markup';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { useDraft } from '@/lib/drafts/use-draft';
import { useSubmitDraft } from '@/lib/drafts/use-submit-draft';
import { postLink } from '@/lib/forum/places';
import { publishEdit } from '@/lib/forum/writes';
import { useMe } from '@/lib/session/use-me';
import { space } from '@/theme/tokens';

import { PostEditor } from './PostEditor';

export function EditPostForm({ page, post }: { page: ThreadPage; post: ForumPost }) {
  const { board, thread } = page;
  const back = postLink(post);
  // The first change stores the version that it began from.
  const draft = useDraft(`edit/${post.id}`, { body: post.body, version: post.version });
  // The newer version may be this very draft, saved without an answer.
  const isOwnText = [draft.values, draft.unsettled()?.values].some(
    (values) => values && cleanText(values.body) === post.body,
  );
  const version = isOwnText ? post.version : draft.values.version;
  const { submit, sending } = useSubmitDraft(draft, {
    send: ({ body }) => publishEdit(post.id, { body, version }),
    onSent: () => router.dismissTo(back),
  });
  const outdated = version !== post.version && !sending;

  return (
    <PostEditor
      heading={t`Edit post`}
      context={thread.title}
      back={back}
      draft={draft}
      board={board}
      format={post.format}
      refusal={editProblem({ userId: useMe().id, board, thread }, post)?.message}
      submit={{ label: t`Save`, sending, disabled: !draft.dirty || outdated, onPress: submit }}
      note={
        outdated && (
          <Panel style={styles.choice}>
            <Notice tone="warning" message={editConflict().message} />
            <AppText variant="small" bold>{t`It now reads:`}</AppText>
            <Markup body={post.body} format={post.format} tree={post.tree} />
            <PillButton label={t`Use the newer text`} variant="secondary" onPress={draft.discard} />
            <PillButton
              label={t`Keep my text`}
              variant="secondary"
              onPress={() => draft.edit({ version: post.version })}
            />
          </Panel>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ choice: { gap: space.sm } });
