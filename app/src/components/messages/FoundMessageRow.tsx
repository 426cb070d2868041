import { t } from '@lingui/core/macro';
import type { FoundMessage } from '@rpg/contract/messages';
import { router } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { CardRow } from '@/components/ui/CardRow';
import { Marked } from '@/components/ui/Marked';
import { formatMoment } from '@/lib/format/time';
import { useMe } from '@/lib/session/use-me';

import { ConversationFace } from './ConversationFace';

export function FoundMessageRow({ found }: { found: FoundMessage }) {
  const { id, conversationId, counterpartName, shared, senderId, markedText } = found;
  const when = formatMoment(found.createdAt);
  const params = { id: conversationId, message: id };
  return (
    <CardRow
      leading={<ConversationFace name={counterpartName} shared={shared} />}
      title={counterpartName}
      titleLines={1}
      meta={senderId === useMe().id ? t`You · ${when}` : when}
      onPress={() => router.push({ pathname: '/conversation/[id]', params })}
    >
      <AppText variant="small" tone="muted" numberOfLines={3}>
        <Marked pieces={markedText} />
      </AppText>
    </CardRow>
  );
}
