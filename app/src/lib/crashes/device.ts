import type { Contexts } from '@sentry/browser';
import * as Device from 'expo-device';

export const deviceContexts = (): Contexts => ({
  device: { model: Device.modelName ?? undefined },
  os: { name: Device.osName ?? undefined, version: Device.osVersion ?? undefined },
});
