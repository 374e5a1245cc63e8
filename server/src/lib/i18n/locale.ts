import { localeSchema, type Locale } from '@staulotse/core/schemas/profile';

export const LOCALE_COOKIE_NAME = 'staulotse.locale';

/** Returns the editor's own choice, else the browser's first supported language, else English. */
export function negotiateLocale(
  cookieValue: string | undefined,
  acceptLanguage: string | null,
): Locale {
  const browserLanguages = (acceptLanguage ?? '')
    .split(',')
    .map((languageRange) => languageRange.trim().toLowerCase().split(/[-;]/)[0]);
  const supportedLocales = [cookieValue, ...browserLanguages].flatMap(
    (language) => localeSchema.safeParse(language).data ?? [],
  );
  return supportedLocales[0] ?? 'en';
}
