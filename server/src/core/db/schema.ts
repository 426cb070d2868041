import type { AccountsTables } from './tables/accounts';
import type { AccessTables } from './tables/access';
import type { HubTables } from './tables/hub';
import type { CareTables } from './tables/care';
import type { CharactersTables } from './tables/characters';
import type { AdsTables } from './tables/ads';
import type { ModerationTables } from './tables/moderation';
import type { NotificationsTables } from './tables/notifications';
import type { SearchTables } from './tables/search';
import type { StatusTables } from './tables/status';

export interface Schema
  extends
    AccountsTables,
    AccessTables,
    HubTables,
    CareTables,
    CharactersTables,
    AdsTables,
    ModerationTables,
    NotificationsTables,
    SearchTables,
    StatusTables {
  migrations: { version: number };
  sharedValues: { key: string; value: string };
}
