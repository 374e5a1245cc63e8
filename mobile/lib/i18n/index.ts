import { localeSchema, type Locale } from '@staulotse/core/schemas/profile';
import { getLocales } from 'expo-localization';
import { createInstance, type i18n as I18n, type ResourceLanguage } from 'i18next';
import { subscribeToForeground } from '../lifecycle';
import type { Unsubscribe } from '../services/common';
import { MESSAGE_GROUPS, type Messages } from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

/** Returns the first supported language in the device's order of preference, or English. */
function getDeviceLocale(): Locale {
  const supportedLocales = getLocales().flatMap(
    ({ languageCode }) => localeSchema.safeParse(languageCode).data ?? [],
  );
  return supportedLocales[0] ?? 'en';
}

function collectMessages(locale: Locale): ResourceLanguage {
  const groups = Object.entries(MESSAGE_GROUPS).map(([name, group]) => [name, group[locale]]);
  return { translation: Object.fromEntries(groups) };
}

// Hermes has no Intl.PluralRules. i18next then falls back to one/other, which suits both languages.
export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: getDeviceLocale(),
    resources: { de: collectMessages('de'), en: collectMessages('en') },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** Android does not restart the app when the user changes the system language. */
export function trackDeviceLocale(i18n: I18n): Unsubscribe {
  return subscribeToForeground(() => {
    const locale = getDeviceLocale();
    if (locale !== i18n.language) void i18n.changeLanguage(locale);
  });
}
