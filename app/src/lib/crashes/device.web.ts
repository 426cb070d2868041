import type { Contexts } from '@sentry/browser';

// Not expo-device: what this script shares with the screens' second one joins the first load.
export const deviceContexts = (): Contexts => ({
  device: { model: 'Browser' },
  // The system and its version in the browser's words, such as "Linux; Android 15".
  os: { name: /\((.+?)\)/.exec(navigator.userAgent)?.[1] },
});
