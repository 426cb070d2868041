import { t } from '@lingui/core/macro';
import { shownName } from '@rpg/contract/i18n';
import type { Conversation } from '@rpg/contract/messages';
import { isErased } from '@rpg/contract/user';
import { router } from 'expo-router';

import { Notice } from '@/components/ui/Notice';
import { useMe } from '@/lib/session/use-me';

/** Says who else has a message that belongs to no pair, and how to answer it. */
export function StandaloneNote({ conversation }: { conversation: Conversation }) {
  const { standalone, counterpartId } = conversation;
  const isOwn = counterpartId === useMe().id;
  if (!standalone) return null;
  const { senderName, shared } = standalone;
  const to = standalone.to.map(shownName).join(', ');
  if (!shared) return <Notice tone="neutral" message={t`This message cannot be answered.`} />;

  const answer = {
    label: t`Write to ${senderName} alone`,
    onPress: () => router.push({ pathname: '/conversation/new', params: { to: senderName } }),
  };
  return (
    <Notice
      tone="warning"
      icon="people-outline"
      title={t`Sent to several members`}
      message={
        to ? t`From ${senderName} to ${to}.` : t`From ${senderName}. Its recipients are not shown.`
      }
      action={isOwn || isErased(senderName) ? undefined : answer}
    />
  );
}
