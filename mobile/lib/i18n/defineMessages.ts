import type { Locale } from '@staulotse/core/schemas/profile';

/** Requires the German messages to have exactly the keys of the English ones. */
export function defineMessages<Messages>(translations: {
  en: Messages;
  de: NoInfer<Messages>;
}): Record<Locale, Messages> {
  return translations;
}
