import { cookies, headers } from 'next/headers';
import type { ReactNode } from 'react';
import { Providers } from '@server/components/shell/Providers';
import { LOCALE_COOKIE_NAME, negotiateLocale } from '@server/lib/i18n/locale';
import './globals.css';

export default async function RootLayout({
  children,
}: {
  children: ReactNode;
}): Promise<ReactNode> {
  const locale = negotiateLocale(
    (await cookies()).get(LOCALE_COOKIE_NAME)?.value,
    (await headers()).get('Accept-Language'),
  );
  return (
    <html lang={locale}>
      <body>
        <Providers locale={locale}>{children}</Providers>
      </body>
    </html>
  );
}
