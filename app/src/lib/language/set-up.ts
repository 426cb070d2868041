import './plural-rules';

import { i18n } from '@rpg/contract/i18n';

const { locale: deviceLocale } = new Intl.DateTimeFormat().resolvedOptions();

// Lingui takes its plural rules from the same list, so only a region of the language may go in it.
if (deviceLocale.startsWith(`${i18n.locale}-`)) i18n.activate(i18n.locale, [deviceLocale]);
