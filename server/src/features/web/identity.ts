import { escapeUTF8 } from 'entities/escape';

import type { Settings } from '../../core/settings/settings';
import type { Brand, IconName } from '../community/brand';
import { brandFill } from '../community/icons';

export const MANIFEST_PATH = '/manifest.webmanifest';

export function manifestOf({ name, language }: Settings, brand: Brand) {
  const fill = brandFill(brand.look());
  const icon = (file: IconName, side: number, purpose = 'any') => ({
    src: brand.pathOf(file),
    sizes: `${side}x${side}`,
    type: 'image/png',
    purpose,
  });
  return {
    id: '/',
    name,
    lang: language,
    start_url: '/',
    scope: '/',
    display: 'standalone',
    theme_color: fill,
    background_color: fill,
    icons: [
      icon('icon-192.png', 192),
      icon('icon-512.png', 512),
      icon('maskable-512.png', 512, 'maskable'),
    ],
  };
}

/** One build serves every community, so the exported page gets its name and icons here. */
export function withIdentity(page: string, { name }: Settings, brand: Brand): string {
  const look = brand.look();
  const title = escapeUTF8(name);
  const tags = [
    `<title>${title}</title>`,
    `<meta name="apple-mobile-web-app-title" content="${title}">`,
    `<link rel="manifest" href="${MANIFEST_PATH}">`,
    `<link rel="apple-touch-icon" href="${brand.pathOf('touch-180.png')}">`,
  ];
  const favicon = look.color || look.logo ? brand.pathOf('icon-192.png') : '/favicon.ico';
  return page
    .replace(/(?<=<meta name="theme-color" content=")[^"]*/, brandFill(look))
    .replace('/favicon.ico', favicon)
    .replace(/<title>.*?<\/title>/, () => tags.join(''));
}
