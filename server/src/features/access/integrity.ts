import { randomBytes } from 'node:crypto';

import { updateRequired } from '@rpg/contract/refusal';
import type { IntegrityClaims } from '@rpg/contract/session';
import { LRUCache } from 'lru-cache';
import SemVer from 'semver/classes/semver.js';
import isOlder from 'semver/functions/lt.js';

import { Refusal } from '../../core/refusal';
import type { Secrets } from '../../core/secrets';
import type { Settings } from '../../core/settings/settings';
import { signToken } from './tokens';

const WEB_APP = 'web';
/** Raised when builds made before a release can no longer read its answers. */
const PROTOCOL = 2;
const parsed = new LRUCache<string, SemVer>({ max: 100, memoMethod: (text) => new SemVer(text) });

type Identity = Pick<IntegrityClaims, 'app' | 'version' | 'build'>;

const issue = (identity: Identity, settings: Settings, secrets: Secrets): string =>
  signToken(secrets.integrityKey, {
    ...identity,
    protocol: PROTOCOL,
    crashKey: secrets.crashKey,
    sentryDsn: settings.crashes.sentryDsn,
  } satisfies IntegrityClaims);

/** `build` is what the owner lists under `app.revokedBuilds` to refuse this token. */
export function issueBuildToken(version: string, settings: Settings, secrets: Secrets) {
  const build = `build-${randomBytes(4).toString('hex')}`;
  return { build, token: issue({ app: settings.app.id, version, build }, settings, secrets) };
}

export const issueWebToken = (version: string, settings: Settings, secrets: Secrets): string =>
  issue({ app: WEB_APP, version, build: `web-${settings.web.tokenGeneration}` }, settings, secrets);

function isAccepted(
  { app, version, build }: Identity,
  reported: unknown,
  settings: Settings,
): boolean {
  if (app === WEB_APP)
    return settings.web.enabled && build === `web-${settings.web.tokenGeneration}`;
  return (
    app === settings.app.id &&
    (reported === undefined || reported === `${app}/${version}`) &&
    !settings.app.revokedBuilds.includes(build) &&
    !isOlder(parsed.memo(version), parsed.memo(settings.app.minVersion))
  );
}

/** `reported` is the application id and version that the phone's system gave the app. */
export function requireAcceptedBuild(
  claims: IntegrityClaims | null,
  reported: unknown,
  settings: Settings,
): void {
  if (claims?.protocol === PROTOCOL && isAccepted(claims, reported, settings)) return;
  throw new Refusal('update_required', updateRequired());
}
