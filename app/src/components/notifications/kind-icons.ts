import type { NotificationKind } from '@rpg/contract/notifications';

import type { GlyphName } from '@/components/ui/Glyph';

export const KIND_ICONS: Record<NotificationKind, GlyphName> = {
  pm: 'mail-outline',
  mention: 'at-outline',
  live: 'videocam-outline',
  forumReply: 'chatbubble-ellipses-outline',
  push: 'megaphone-outline',
  report: 'flag-outline',
  sms: 'phone-portrait-outline',
  payment: 'cash-outline',
  restart: 'refresh-outline',
};
