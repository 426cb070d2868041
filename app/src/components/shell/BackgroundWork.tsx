import { useEffect } from 'react';

import { AdCheck } from '@/components/ads/AdCheck';
import { useAdminSync } from '@/lib/admin/use-admin-sync';
import { useChatSync } from '@/lib/chat/use-chat-sync';
import { useCommunitySync } from '@/lib/community/use-community';
import { warnBeforeUnload } from '@/lib/drafts/unload-warning';
import { useForumSync } from '@/lib/forum/use-forum-sync';
import { useIgnoredSync } from '@/lib/ignores/use-ignored-sync';
import { useInboxSync } from '@/lib/messages/use-inbox-sync';
import { useNotificationReadMarks } from '@/lib/notifications/use-latest';
import { useNotificationDelivery } from '@/lib/notifications/use-notification-delivery';
import { useOfflineReading } from '@/lib/pages/use-offline-reading';
import { useCharacterSync } from '@/lib/characters/use-character-sync';
import { useMeSync } from '@/lib/session/use-me-sync';
import { keepConnected } from '@/lib/socket/connection';
import { useNewVersion } from '@/lib/web-app/use-new-version';

/** All that runs for as long as a member is signed in, whichever screen is open. */
export function BackgroundWork() {
  useMeSync();
  useCommunitySync();
  useNewVersion();
  useCharacterSync();
  useChatSync();
  useForumSync();
  useIgnoredSync();
  useInboxSync();
  useOfflineReading();
  useAdminSync();
  useNotificationDelivery();
  useNotificationReadMarks();
  useEffect(keepConnected, []);
  useEffect(warnBeforeUnload, []);
  return <AdCheck />;
}
