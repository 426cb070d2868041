import { readOwnerFile } from '../core/owner-file';
import { describeIssue, OwnerError } from '../core/refusal';
import { readSecrets } from '../core/secrets';
import { parseSettings, SETTINGS_FILE, versionSchema } from '../core/settings/settings';
import { issueBuildToken } from '../features/access/integrity';

export function tokenFor(dir: string, appVersion: string): { build: string; token: string } {
  const version = versionSchema.safeParse(appVersion);
  if (!version.success) throw new OwnerError(`--app-version: ${describeIssue(version.error)}`);
  const settings = readOwnerFile(dir, SETTINGS_FILE, parseSettings);
  return issueBuildToken(version.data, settings, readSecrets(dir, process.env));
}

export function buildToken(dir: string, { appVersion }: { appVersion: string }): void {
  const { build, token } = tokenFor(dir, appVersion);
  console.error(`To revoke this token, list ${build} under app.revokedBuilds.`);
  console.log(token);
}
