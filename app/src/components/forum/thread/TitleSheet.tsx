import { t } from '@lingui/core/macro';
import type { ForumThread } from '@rpg/contract/forum-shapes';
import { cleanText, TEXT_LIMITS, textProblem } from '@rpg/contract/text';
import { useState } from 'react';

import { Field } from '@/components/ui/Field';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { changeThreadWithUndo } from '@/lib/forum/actions';

export function TitleSheet({ thread, onClose }: { thread: ForumThread; onClose: () => void }) {
  const [title, setTitle] = useState(thread.title);
  const [checked, setChecked] = useState(false);
  const [saving, setSaving] = useState(false);
  const problem = textProblem(title, TEXT_LIMITS.threadTitle);
  const unchanged = cleanText(title) === thread.title;

  async function save(): Promise<void> {
    setChecked(true);
    if (problem || unchanged) return;
    setSaving(true);
    if (await changeThreadWithUndo(thread, { title })) onClose();
    else setSaving(false);
  }

  return (
    <Sheet visible title={t`Change the title`} onClose={onClose}>
      <Field
        label={t`Title`}
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={() => void save()}
        limit={TEXT_LIMITS.threadTitle}
        error={checked ? problem : null}
        editable={!saving}
        autoFocus
      />
      <PillButton label={t`Save`} busy={saving} disabled={unchanged} onPress={() => void save()} />
    </Sheet>
  );
}
