import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { atLuminance, DARK_FILL } from '@rpg/contract/color';

import { MINUTE } from '../core/clock';
import { readOwnerFile } from '../core/owner-file';
import { OwnerError } from '../core/refusal';
import { parseSettings, SETTINGS_FILE, settingsSchema } from '../core/settings/settings';
import * as icons from '../features/community/icons';
import { loadSharp } from '../features/community/logo';
import { tokenFor } from './build-token';
import { readLook } from './check-community';

/** app/app.config.ts reads this folder when `.env.local` names it. */
const FOLDER = 'branding';
/** What Android, iOS and a link's scheme all accept. */
const APPLICATION_ID = /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i;
const PLACEHOLDER_ID = settingsSchema.shape.app.parse(undefined).id;

async function drawPictures(look: icons.Look): Promise<Record<string, Buffer>> {
  const sharp = await loadSharp();
  const background = icons.iconGround(look);
  // Android keeps only the outline of these two, and an opaque logo has none.
  const outlined = look.logo?.isOpaque ? {} : look;
  return {
    icon: await icons.drawIcon(look, 1024),
    'adaptive-foreground': await icons.drawEmblem(look, 1024, icons.ADAPTIVE),
    'adaptive-background': await sharp({
      create: { width: 1024, height: 1024, channels: 3, background },
    })
      .png()
      .toBuffer(),
    monochrome: await icons.drawEmblem(outlined, 1024, icons.ADAPTIVE),
    notification: await icons.drawEmblem(outlined, 96, 0.9),
    splash: await (look.logo ? icons.drawRoundedIcon(look, 512) : icons.drawEmblem(look, 512, 1)),
  };
}

function requireOrigin(typed: string): string {
  const url = URL.parse(typed);
  if (url?.protocol === 'https:' && url.href === `${url.origin}/`) return url.origin;
  throw new OwnerError(
    "--url: Write the server's https:// address with no path, such as https://community.example.com.",
  );
}

export async function writePhoneBuild(
  dir: string,
  out: string,
  options: { url: string; appVersion: string },
): Promise<void> {
  const origin = requireOrigin(options.url);
  const { name, app, brand } = readOwnerFile(dir, SETTINGS_FILE, parseSettings);
  if (app.id === PLACEHOLDER_ID || !APPLICATION_ID.test(app.id)) {
    throw new OwnerError(
      `Set app.id in ${SETTINGS_FILE} to an id of your own, in letters, digits and dots, ` +
        'such as com.example.harbour. The stores never let it change.',
    );
  }
  const { build, token } = tokenFor(dir, options.appVersion);
  const look = await readLook(dir, brand);
  const pictures = await drawPictures(look);
  const color = icons.brandFill(look);
  const identity = {
    name,
    id: app.id,
    version: options.appVersion,
    // The stores want a higher one with each upload.
    buildNumber: Math.floor(Date.now() / MINUTE),
    color,
    darkColor: atLuminance(color, DARK_FILL),
  };
  const environment = [
    `RPG_BRANDING=${FOLDER}`,
    `EXPO_PUBLIC_SERVER_URL=${origin}`,
    `EXPO_PUBLIC_INTEGRITY_TOKEN=${token}`,
  ];

  mkdirSync(join(out, FOLDER), { recursive: true });
  for (const [picture, bytes] of Object.entries(pictures))
    writeFileSync(join(out, FOLDER, `${picture}.png`), bytes);
  writeFileSync(join(out, FOLDER, 'identity.json'), `${JSON.stringify(identity, null, 2)}\n`);
  writeFileSync(join(out, '.env.local'), `${environment.join('\n')}\n`);
  console.log(`Wrote .env.local and ${FOLDER}/ in ${out}, for ${name} ${identity.version} (${app.id}).
With both in a checkout's app folder, run there: npx expo prebuild --clean
To revoke this build, list ${build} under app.revokedBuilds.`);
}
