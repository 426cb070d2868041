import type { AccountRecord } from '@rpg/contract/accounts';

/** An account as the website has it now. Its text is unchecked: the mirror judges that. */
export interface SiteAccount extends Omit<AccountRecord, 'password'> {
  /** Changes when the password does. It may hold the hash, so it is never stored or shown. */
  passwordMark: string | null;
}

/** What the website says of accounts that it was asked about. */
export interface Recheck {
  accounts: SiteAccount[];
  /** The ids that it no longer has. */
  missing: string[];
}

export const RECHECK_BATCH = 500;
