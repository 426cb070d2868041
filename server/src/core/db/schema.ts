import type { AccessTables } from './tables/access';
import type { AccountsTables } from './tables/accounts';
import type { AdsTables } from './tables/ads';
import type { BansTables } from './tables/bans';
import type { BridgeTables } from './tables/bridge';
import type { CharactersTables } from './tables/characters';
import type { ChatTables } from './tables/chat';
import type { CrashesTables } from './tables/crashes';
import type { FeedbackTables } from './tables/feedback';
import type { ForumTables } from './tables/forum';
import type { GameLinksTables } from './tables/game-links';
import type { GroupsTables } from './tables/groups';
import type { MessagesTables } from './tables/messages';
import type { ModerationTables } from './tables/moderation';
import type { NotificationsTables } from './tables/notifications';
import type { SearchTables } from './tables/search';
import type { StatusTables } from './tables/status';

export interface Schema
  extends
    AccessTables,
    GroupsTables,
    BansTables,
    AccountsTables,
    AdsTables,
    BridgeTables,
    CharactersTables,
    ChatTables,
    CrashesTables,
    FeedbackTables,
    ForumTables,
    GameLinksTables,
    MessagesTables,
    ModerationTables,
    NotificationsTables,
    SearchTables,
    StatusTables {
  sharedValues: { key: string; value: string };
}
