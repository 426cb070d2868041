import type { AccountRecord } from '@rpg/contract/accounts';
import type { Credentials } from '@rpg/contract/session';

import type { LinkFailure } from './failure';

/** An account as the website has it now. Its text is unchecked until it is mirrored. */
export interface SiteAccount extends Omit<AccountRecord, 'password'> {
  /** Changes when the password does. It may hold the hash, so it is never stored or shown. */
  passwordMark: string | null;
}

export interface SiteGroup {
  id: string;
  title: string;
  colour: string | null;
  hidden: boolean;
}

/** Why a website turns down a sign-in whose password was right. */
export const SIGN_IN_OBSTACLES = [
  'not_activated',
  'address_banned',
  'code_required',
  'bad_code',
  'unsupported_second_factor',
] as const;

export type SignInObstacle = (typeof SIGN_IN_OBSTACLES)[number];

/** `address` is the member's IP address, and `rank` their place in the queue of sign-ins. */
export type SignInAttempt = Credentials & { address?: string; rank?: number };

export type SignInAnswer =
  { account: SiteAccount } | { refusal: SignInObstacle | 'bad_credentials' | 'unknown_name' };

export interface Reading {
  now: number;
  signal: AbortSignal;
}

type Take = (accounts: SiteAccount[]) => Promise<void>;

export interface ReadResult {
  /** Null where the source does not describe its groups. */
  groups: SiteGroup[] | null;
  /** A fault that did not hold up the other accounts. */
  fault?: LinkFailure;
}

/** A website that owns accounts. Each method rejects with a `LinkFailure` when it cannot answer. */
export interface AccountSource {
  kind: 'sql' | 'hook' | 'bridge';
  /** The setting to name when its accounts are unusable. */
  setting: string;
  /** Hands every active account to `take`, and resolves only after a complete read. */
  listAccounts?(reading: Reading, take: Take): Promise<ReadResult>;
  /** Hands these accounts to `take`, and resolves with the ids that it no longer has. */
  recheck(ids: string[], reading: Reading, take: Take): Promise<ReadResult & { missing: string[] }>;
  /** `knownIds` are the accounts that bore the name when last read, newest claim first. */
  checkSignIn(given: SignInAttempt, knownIds: string[], reading: Reading): Promise<SignInAnswer>;
}

export const RECHECK_BATCH = 500;
