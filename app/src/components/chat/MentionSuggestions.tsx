import { t } from '@lingui/core/macro';
import { isolate } from '@rpg/contract/bidi';
import type { Channel } from '@rpg/contract/chat';
import { suggestMentions, SUGGESTIONS_LISTED } from '@rpg/contract/chatboxes';
import { mentionBefore } from '@rpg/contract/mentions';
import type { Person } from '@rpg/contract/moderation';
import { isStorable, searchKey } from '@rpg/contract/text';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Typing } from '@/components/messaging/Composer';
import { AppText } from '@/components/ui/AppText';
import { Initial } from '@/components/ui/Initial';
import { Touchable } from '@/components/ui/Touchable';
import { cursorAfterEdit, withMention } from '@/lib/chat/typed-mention';
import { callQuery } from '@/lib/query/options';
import { space, TOUCH_SIZE } from '@/theme/tokens';

interface MentionSuggestionsProps extends Typing {
  channel: Channel;
  /** Who wrote last, the latest first. They are offered before others. */
  speakers: () => Person[];
}

export function MentionSuggestions({ channel, speakers, text, replace }: MentionSuggestionsProps) {
  const [typed, setTyped] = useState({ text, cursor: 0 });
  if (typed.text !== text) setTyped({ text, cursor: cursorAfterEdit(typed.text, text) });
  // Once no name begins so, the rest of the sentence asks the server nothing.
  const [unknown, setUnknown] = useState<string>();

  const q = mentionBefore(typed.text, typed.cursor)?.name;
  const asking = q !== undefined && isStorable(q) && !(unknown && q.startsWith(unknown));
  const { data, isPlaceholderData } = useQuery({
    ...callQuery(suggestMentions, { params: { channel }, query: { q } }),
    enabled: asking,
    placeholderData: keepPreviousData,
  });
  if (asking && q && !isPlaceholderData && data?.items.length === 0) setUnknown(q);
  if (q === undefined) return null;

  const matches = [...speakers(), ...(data?.items ?? [])].filter(({ name }) =>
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
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {members.slice(0, SUGGESTIONS_LISTED).map(({ id, name }) => (
        <Touchable
          key={id}
          aria-label={t`Mention ${name}`}
          onPress={() => choose(name)}
          style={styles.row}
        >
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
