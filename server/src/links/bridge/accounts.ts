import { chunks } from '../../core/chunks';
import { SECOND, toIsoOrNull } from '../../core/clock';
import type { BridgeSettings } from '../../core/settings/website';
import { secondFactorObstacle } from '../passwords/one-time-code';
import type {
  AccountSource,
  SignInObstacle,
  SiteAccount,
  SiteGroup,
} from '../website/account-source';
import { LinkFailure } from '../website/failure';
import { WebsiteRefusal } from './client';
import { type BridgeCall, connect } from './connection';
import { MAX_IDS } from './protocol';
import type { BridgeAccount } from './records';

/** The same on every website, so that community.yaml can name it. */
const MODERATORS = { id: 'moderators', title: 'Global moderators', colour: null, hidden: false };
/** Some websites write "for ever" as a time that no date can hold. */
const LAST_TIME = Date.UTC(9999, 0) / SECOND;

const OBSTACLES: Record<string, SignInObstacle> = {
  inactive: 'not_activated',
  banned: 'address_banned',
  second_factor: 'unsupported_second_factor',
};

const isoOf = (seconds: number | null | undefined) =>
  toIsoOrNull(seconds && seconds < LAST_TIME ? seconds * SECOND : null);

export const toSiteAccount = (account: BridgeAccount): SiteAccount => ({
  id: account.id,
  username: account.username,
  role: account.admin ? 'admin' : 'player',
  rank: account.rank,
  groups: account.moderator ? [...account.groups, MODERATORS.id] : account.groups,
  registeredAt: isoOf(account.registeredAt),
  banned: account.ban !== null,
  banReason: account.ban?.reason,
  banUntil: isoOf(account.ban?.until),
  passwordMark: account.passwordMark,
});

const activeAmong = (accounts: BridgeAccount[]): SiteAccount[] =>
  accounts.filter(({ active }) => active).map(toSiteAccount);

export const readGroups = async (call: BridgeCall): Promise<SiteGroup[]> => [
  ...(await call('groups', {})).groups,
  MODERATORS,
];

function obstacleOf(error: unknown): { refusal: SignInObstacle } {
  if (!(error instanceof WebsiteRefusal)) throw error;
  const refusal = OBSTACLES[error.answer.refused];
  if (refusal) return { refusal };
  throw new LinkFailure('website.bridge', `${error.message}.`, "See the website's settings.");
}

export const bridgeSource = (settings: BridgeSettings): AccountSource => ({
  kind: 'bridge',
  setting: 'website.bridge',

  async listAccounts({ signal }, take) {
    const call = connect(settings, signal);
    let after: string | undefined;
    do {
      const page = await call('accounts', { after });
      await take(activeAmong(page.accounts));
      after = page.next ?? undefined;
    } while (after !== undefined);
    return { groups: await readGroups(call) };
  },

  async recheck(ids, { signal }, take) {
    const call = connect(settings, signal);
    const missing = new Set(ids);
    for (const some of chunks(ids, MAX_IDS)) {
      const accounts = activeAmong((await call('accounts', { ids: some })).accounts);
      for (const { id } of accounts) missing.delete(id);
      await take(accounts);
    }
    return { missing: [...missing], groups: await readGroups(call) };
  },

  checkSignIn: ({ username, password, address, code }, _knownIds, { now, signal }) =>
    connect(settings, signal)('signIn', { username, password, address }).then(
      ({ account, secondFactors = [] }) => {
        if (!account) return { refusal: 'bad_credentials' };
        const refusal = account.active
          ? secondFactorObstacle(secondFactors, code, now)
          : 'not_activated';
        return refusal ? { refusal } : { account: toSiteAccount(account) };
      },
      obstacleOf,
    ),
});
