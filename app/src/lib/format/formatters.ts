import { i18n } from '@rpg/contract/i18n';

const { locale: deviceLocale } = new Intl.DateTimeFormat().resolvedOptions();

interface Formatter<Value> {
  format(value: Value): string;
}

/** Making a formatter is slow on Hermes, so each is made once for the language in use. */
function following<Value>(make: (locale?: string) => Formatter<Value>): Formatter<Value> {
  let held: { locale: string; formatter: Formatter<Value> } | undefined;
  return {
    format(value) {
      const [locale = i18n.locale] = [i18n.locales ?? []].flat();
      // Left unnamed, the device's locale brings its own choice of clock with it.
      if (held?.locale !== locale)
        held = { locale, formatter: make(deviceLocale.startsWith(locale) ? undefined : locale) };
      return held.formatter.format(value);
    },
  };
}

export const dateFormat = (options: Intl.DateTimeFormatOptions) =>
  following<Date>((locale) => new Intl.DateTimeFormat(locale, options));

export const numberFormat = (options: Intl.NumberFormatOptions) =>
  following<number>((locale) => new Intl.NumberFormat(locale, options));
