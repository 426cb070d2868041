import type { Contexts } from '@sentry/browser';

// Not expo-device: what this script shares with the screens' second one joins the first load.
export const deviceContexts = (): Contexts => ({
  device: { model: 'Browser' },
  os: { name: navigator.platform },
});
