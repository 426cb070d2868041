import { nameKey } from '@rpg/contract/text';
import { useState } from 'react';

import { newClientKey } from '../drafts/client-key';
import { draftStore } from '../drafts/store';
import { useDraft } from '../drafts/use-draft';

const PREFIX = 'new-message:';

/**
 * A draft belongs to whoever it is addressed to now. The form without a recipient resumes one
 * whose recipient was typed.
 */
function draftNameFor(recipient: string): string {
  const usual = PREFIX + nameKey(recipient);
  const drafts = [...draftStore.get()]
    .filter(([name]) => name.startsWith(PREFIX))
    .map(([name, { values }]) => ({ name, to: String(values.to).trim() }));
  const resumed = drafts.find(({ name, to }) =>
    recipient ? to === recipient : name === usual || name !== PREFIX + nameKey(to),
  );
  return resumed?.name ?? (draftStore.get().has(usual) ? `${usual}/${newClientKey()}` : usual);
}

export function useNewMessageDraft(recipient: string) {
  const [name] = useState(() => draftNameFor(recipient));
  return useDraft(name, { to: recipient, text: '' });
}
