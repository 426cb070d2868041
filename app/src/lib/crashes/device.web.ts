import type { Contexts } from '@sentry/browser';

// Not expo-device: what this script shares with the screens' second one joins the first load.
export const deviceContexts = (): Contexts => ({
  // eslint-disable-next-line lingui/no-unlocalized-strings -- stored with the report
  device: { model: 'Browser' },
  os: { name: navigator.platform },
});
