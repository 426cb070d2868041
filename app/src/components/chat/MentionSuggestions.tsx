import { t } from '@lingui/core/macro';
import { isolate } from '@rpg/contract/bidi';
import type { Channel } from '@rpg/contract/chat';
import { SUGGESTIONS_LISTED } from '@rpg/contract/chatboxes';
import { mentionBefore } from '@rpg/contract/mentions';
import type { Person } from '@rpg/contract/moderation';
import { searchKey } from '@rpg/contract/text';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Typing } from '@/components/messaging/Composer';
import { AppText } from '@/components/ui/AppText';
import { Initial } from '@/components/ui/Initial';
import { Touchable } from '@/components/ui/Touchable';
import { cursorAfterEdit, withMention } from '@/lib/chat/typed-mention';
import { useReadersNamed } from '@/lib/chat/use-readers-named';
import { space, TOUCH_SIZE } from '@/theme/tokens';

interface MentionSuggestionsProps extends Typing {
  channel: Channel;
  /** Who wrote last, the latest first. They are offered before others. */
  speakers: () => Person[];
}

export function MentionSuggestions({ channel, speakers, text, replace }: MentionSuggestionsProps) {
  const [typed, setTyped] = useState({ text, cursor: 0 });
  if (typed.text !== text) setTyped({ text, cursor: cursorAfterEdit(typed.text, text) });
  const q = mentionBefore(typed.text, typed.cursor)?.name;
  const readers = useReadersNamed(channel, q);
  if (q === undefined) return null;

  const matches = [...speakers(), ...readers].filter(({ name }) =>
    searchKey(name).startsWith(searchKey(q) + (q.endsWith(' ') ? ' ' : '')),
  );
  const members = [...new Map(matches.map((member) => [member.id, member])).values()];
  if (members.length === 0) return null;

  function choose(name: string): void {
    const completed = withMention(text, typed.cursor, name);
    setTyped({ text: completed, cursor: 0 });
    replace(completed);
  }

  return (
    <ScrollView
      role="group"
      aria-label={t`Members to mention`}
      keyboardShouldPersistTaps="always"
      style={styles.list}
    >
      {members.slice(0, SUGGESTIONS_LISTED).map(({ id, name }) => (
        <Touchable key={id} onPress={() => choose(name)} style={styles.row}>
          <Initial name={name} size={30} />
          <AppText numberOfLines={1} style={styles.name}>
            {isolate(name)}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Half a row shows that there are more.
  list: { maxHeight: TOUCH_SIZE * 3.5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.sm },
  name: { flex: 1 },
});
