import type { Settings } from '../../core/settings/settings';

const originsOf = (...addresses: (string | undefined)[]): string[] =>
  addresses.flatMap((address) => (address ? [new URL(address).origin] : []));

export function contentPolicy({ ads, crashes }: Settings): string {
  const directives = {
    'default-src': ["'self'"],
    // React Native for Web writes its styles into the page.
    'style-src': ["'self'", "'unsafe-inline'"],
    // The pictures in posts are on any host.
    'img-src': ["'self'", 'data:', 'blob:', 'https:', 'http:'],
    'connect-src': ["'self'", ...originsOf(ads.host, crashes.sentryDsn)],
    // A station may redirect its listeners to any host.
    'media-src': ['https:', 'http:'],
    'object-src': ["'none'"],
    'base-uri': ["'none'"],
    'form-action': ["'self'"],
    'frame-ancestors': ["'none'"],
  };
  return Object.entries(directives)
    .map(([name, sources]) => `${name} ${sources.join(' ')}`)
    .join('; ');
}
