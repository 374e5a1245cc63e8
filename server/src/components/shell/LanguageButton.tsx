import { Languages } from 'lucide-react';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCALE_COOKIE_NAME } from '@server/lib/i18n/locale';
import { Button } from '../ui/Button';

const LANGUAGE_NAMES = { de: 'Deutsch', en: 'English' };
const COOKIE_MAX_AGE_S = 365 * 24 * 60 * 60;

export function LanguageButton({ className }: { className?: string }): ReactNode {
  const router = useRouter();
  const otherLocale = useTranslation().i18n.language === 'de' ? 'en' : 'de';

  function switchLanguage(): void {
    document.cookie = `${LOCALE_COOKIE_NAME}=${otherLocale}; Path=/; Max-Age=${COOKIE_MAX_AGE_S}; SameSite=Lax`;
    router.refresh();
  }

  return (
    <Button
      variant="ghost"
      icon={Languages}
      lang={otherLocale}
      onClick={switchLanguage}
      className={className}
    >
      {LANGUAGE_NAMES[otherLocale]}
    </Button>
  );
}
