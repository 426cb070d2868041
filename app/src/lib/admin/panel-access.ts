import { readMemberDetails } from '@rpg/contract/admin';
import { listFlaggedMembers, readAdFigures, readMemberLock } from '@rpg/contract/ads';
import { listAudit } from '@rpg/contract/audit';
import { listBansInForce } from '@rpg/contract/bans';
import { readMovers } from '@rpg/contract/characters';
import { listCrashes } from '@rpg/contract/crashes';
import { listFeedback } from '@rpg/contract/feedback';
import type { Requirement } from '@rpg/contract/groups';
import { listPushes, sendPush } from '@rpg/contract/pushes';
import { listReports } from '@rpg/contract/reports';
import { searchCharacters, searchMembers } from '@rpg/contract/search';

/** Each screen under `panel/` needs what its main call needs. */
const SCREENS: Record<string, { access: Requirement }> = {
  'ad-lock/[id]': readMemberLock,
  'ad-locks': listFlaggedMembers,
  ads: readAdFigures,
  audit: listAudit,
  bans: listBansInForce,
  'character/[id]': readMovers,
  crashes: listCrashes,
  feedback: listFeedback,
  'member/[id]': readMemberDetails,
  movers: readMovers,
  push: sendPush,
  pushes: listPushes,
  reports: listReports,
  search: { access: [...searchMembers.access, ...searchCharacters.access] },
};

/** A screen that is not listed opens for any staff. The server still checks its calls. */
export const panelAccess = (screen: string): Requirement => SCREENS[screen]?.access ?? 'staff';
