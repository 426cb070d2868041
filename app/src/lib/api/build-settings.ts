import * as Application from 'expo-application';

export const serverUrl = (): string =>
  (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');

export const integrityToken = (): string => process.env.EXPO_PUBLIC_INTEGRITY_TOKEN ?? '';

/** Left out in development, where the system would report Expo Go's id and version. */
export const buildIdentity = (): string | undefined =>
  __DEV__ ? undefined : `${Application.applicationId}/${Application.nativeApplicationVersion}`;
