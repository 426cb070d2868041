import type { Feature } from './features/access/api';
import { accessRoutes } from './features/access/routes';
import { accountRoutes } from './features/accounts/routes';
import { adminRoutes } from './features/admin/routes';
import { adminListRoutes } from './features/admin-list/routes';
import { adRoutes } from './features/ads/routes';
import { banRoutes } from './features/bans/routes';
import { bridgeRoutes } from './features/bridge/routes';
import { characterRoutes } from './features/characters/routes';
import { chatRoutes } from './features/chat/routes';
import { crashRoutes } from './features/crashes/routes';
import { erasureRoutes } from './features/erasure/routes';
import { feedbackRoutes } from './features/feedback/routes';
import { forumRoutes } from './features/forum/routes';
import { gameLinkRoutes } from './features/game-links/routes';
import { ignoreRoutes } from './features/ignores/routes';
import { liveRoutes } from './features/live/routes';
import { memberRoutes } from './features/members/routes';
import { messageRoutes } from './features/messages/routes';
import { moderationRoutes } from './features/moderation/routes';
import { notificationRoutes } from './features/notifications/routes';
import { pageRoutes } from './features/pages/routes';
import { presenceRoutes } from './features/presence/routes';
import { pushRoutes } from './features/pushes/routes';
import { radioRoutes } from './features/radio/routes';
import { sendRoutes } from './features/sends/routes';
import { statusRoutes } from './features/status/routes';
import { websiteRoutes } from './features/website/routes';

export const FEATURES: Feature[] = [
  accessRoutes,
  accountRoutes,
  presenceRoutes,
  chatRoutes,
  messageRoutes,
  sendRoutes,
  ignoreRoutes,
  forumRoutes,
  memberRoutes,
  statusRoutes,
  radioRoutes,
  pageRoutes,
  adminListRoutes,
  characterRoutes,
  gameLinkRoutes,
  adRoutes,
  notificationRoutes,
  pushRoutes,
  liveRoutes,
  websiteRoutes,
  bridgeRoutes,
  moderationRoutes,
  banRoutes,
  feedbackRoutes,
  crashRoutes,
  erasureRoutes,
  adminRoutes,
];
