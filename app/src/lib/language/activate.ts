import { i18n } from '@rpg/contract/i18n';
import { getLocales } from 'expo-localization';

/** Dates, numbers and plurals follow the language, as it is written in the phone's region. */
export function activateLanguage(code: string, messages = i18n.messages): void {
  const region = getLocales()[0].regionCode ?? '';
  const isRegional = !code.includes('-') && /^([A-Z]{2}|\d{3})$/.test(region);
  i18n.loadAndActivate({
    locale: code,
    locales: [isRegional ? `${code}-${region}` : code],
    messages,
  });
}
