import type { Locale } from '@staulotse/core/schemas/profile';
import { createInstance, type i18n as I18n } from 'i18next';
import * as common from './messages/common';
import * as inbox from './messages/inbox';
import * as overview from './messages/overview';
import * as records from './messages/records';
import * as segments from './messages/segments';
import * as shell from './messages/shell';
import * as statuses from './messages/statuses';
import * as webcams from './messages/webcams';

const MESSAGE_MODULES = { common, inbox, overview, records, segments, shell, statuses, webcams };
type MessageModules = typeof MESSAGE_MODULES;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof MessageModules]: MessageModules[Name]['en'] } };
  }
}

export function createI18n(locale: Locale): I18n {
  const translation = Object.fromEntries(
    Object.entries(MESSAGE_MODULES).map(([name, messages]) => [name, messages[locale]]),
  );
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    resources: { [locale]: { translation } },
    initAsync: false,
    // React escapes the interpolated values.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
