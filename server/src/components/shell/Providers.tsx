'use client';

import type { Locale } from '@staulotse/core/schemas/profile';
import { useMemo, type CSSProperties, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Toaster } from 'sonner';
import { SWRConfig } from 'swr';
import { QUERY_DEFAULTS } from '@server/lib/browser/queries';
import { createI18n } from '@server/lib/i18n/createI18n';

const TOASTER_STYLE = {
  '--normal-bg': 'var(--color-raised)',
  '--normal-border': 'var(--color-control)',
  '--normal-text': 'var(--color-primary)',
  fontFamily: 'inherit',
} as CSSProperties;

const TOAST_CLASS_NAMES = {
  success: '*:data-icon:text-success',
  warning: '*:data-icon:text-warning',
  error: '*:data-icon:text-danger',
};

export function Providers({
  locale,
  children,
}: {
  locale: Locale;
  children: ReactNode;
}): ReactNode {
  const i18n = useMemo(() => createI18n(locale), [locale]);
  return (
    <I18nextProvider i18n={i18n}>
      <SWRConfig value={QUERY_DEFAULTS}>{children}</SWRConfig>
      <Toaster
        theme="dark"
        style={TOASTER_STYLE}
        containerAriaLabel={i18n.t('shell.notifications')}
        toastOptions={{ classNames: TOAST_CLASS_NAMES }}
      />
    </I18nextProvider>
  );
}
