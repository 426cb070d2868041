import { WEB_INTEGRITY_META } from '@rpg/contract/session';

export const serverUrl = (): string => window.location.origin;

export const integrityToken = (): string =>
  document.querySelector<HTMLMetaElement>(`meta[name="${WEB_INTEGRITY_META}"]`)?.content ?? '';

export const buildIdentity = (): string | undefined => undefined;
