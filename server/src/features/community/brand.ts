import { hash } from 'node:crypto';

import type { Services } from '../../core/services';
import { drawIcon, drawRoundedIcon, type Look, MASKABLE } from './icons';
import { readLogo } from './logo';

const ICONS = {
  'icon-192.png': (look: Look) => drawRoundedIcon(look, 192),
  'icon-512.png': (look: Look) => drawRoundedIcon(look, 512),
  'logo.png': (look: Look) => drawRoundedIcon(look, 264),
  'maskable-512.png': (look: Look) => drawIcon(look, 512, MASKABLE),
  'touch-180.png': (look: Look) => drawIcon(look, 180),
};

export type IconName = keyof typeof ICONS;
export const ICON_NAMES = Object.keys(ICONS) as IconName[];

/** The owner's colour and logo as last saved, and the icons made from them. */
export async function watchBrand({ files, settings }: Services) {
  const logos = await files.watchEach(
    () => [settings.current.brand.logo ?? []].flat(),
    (name) => readLogo(files.dir, name),
  );
  const look = (): Look => {
    const [logo] = logos.current.values();
    return { color: settings.current.brand.color, logo };
  };
  const version = (): string => {
    const { color, logo } = look();
    return hash('sha256', `${color} ${logo?.digest}`).slice(0, 12);
  };
  const drawn = new Map<IconName, { version: string; bytes: Promise<Buffer> }>();

  return {
    look,
    version,
    onChange: logos.onChange,
    pathOf: (name: IconName): string => `/brand/${name}?v=${version()}`,
    icon(name: IconName): Promise<Buffer> {
      if (drawn.get(name)?.version !== version())
        drawn.set(name, { version: version(), bytes: ICONS[name](look()) });
      return drawn.get(name)!.bytes;
    },
  };
}

export type Brand = Awaited<ReturnType<typeof watchBrand>>;
