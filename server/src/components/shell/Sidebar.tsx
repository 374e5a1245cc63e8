import {
  Activity,
  Cctv,
  Inbox,
  LogOut,
  Newspaper,
  Radar,
  Route,
  Timer,
  TriangleAlert,
  type LucideIcon,
} from 'lucide-react';
import Link from 'next/link';
import { usePathname } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { INBOX_PATH, LOGIN_PATH } from '@server/lib/admin/pagePaths';
import { useWorkload } from '@server/lib/browser/queries';
import { requestApi } from '@server/lib/browser/requestApi';
import { formatRequestError } from '@server/lib/i18n/formatting';
import { Button, getButtonClassName } from '../ui/Button';
import { mergeClassNames } from '../ui/classNames';
import { LanguageButton } from './LanguageButton';
import { Logo } from './Logo';

const MAX_DISPLAYED_COUNT = 999;
// Below the `xl` breakpoint the sidebar is narrow, with each label under its icon.
const ITEM_CLASS_NAME =
  'relative h-auto min-h-10 w-full max-xl:flex-col max-xl:gap-1 max-xl:px-0 max-xl:py-2 max-xl:text-[11px] xl:justify-start xl:gap-3 pointer-coarse:h-auto pointer-coarse:min-h-11';

interface NavigationLinkProps {
  href: string;
  icon: LucideIcon;
  label: string;
  /** The number of items on the page that need the editor's attention. */
  count?: number;
}

function NavigationLink({ href, icon: Icon, label, count = 0 }: NavigationLinkProps): ReactNode {
  const isCurrent = usePathname() === href;
  return (
    <Link
      href={href}
      // Prefetching would send two requests for each link while the page loads its data.
      prefetch={false}
      aria-current={isCurrent ? 'page' : undefined}
      className={mergeClassNames(
        getButtonClassName('ghost'),
        ITEM_CLASS_NAME,
        isCurrent && 'bg-raised text-primary',
      )}
    >
      <Icon className={mergeClassNames('size-4.5', isCurrent && 'text-accent')} />
      {label}
      {count > 0 && (
        <span className="min-w-5 rounded-full bg-accent px-1.5 text-center text-[11px]/5 font-bold text-background tabular-nums max-xl:absolute max-xl:top-0.5 max-xl:right-1 xl:ml-auto">
          {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
        </span>
      )}
    </Link>
  );
}

async function signOut(): Promise<void> {
  await requestApi('POST', '/auth/sign-out');
  // The next editor at this computer must not find this editor's drafts.
  sessionStorage.clear();
  location.assign(LOGIN_PATH);
}

export function Sidebar({ editorName }: { editorName: string }): ReactNode {
  const { t } = useTranslation();
  const workload = useWorkload().data;
  return (
    <aside className="flex w-27 shrink-0 flex-col gap-3 overflow-y-auto border-r bg-sidebar p-1.5 xl:w-54 xl:p-3">
      <div className="flex items-center gap-2.5 px-1.5 pt-2.5 pb-1 max-xl:justify-center xl:pt-1.5">
        <Logo size={36} />
        <p className="max-xl:sr-only">
          <strong className="block text-base/5">Staulotse</strong>
          <span className="text-xs text-secondary">{t('shell.productName')}</span>
        </p>
      </div>
      <nav className="flex grow flex-col gap-0.5">
        <NavigationLink
          href={INBOX_PATH}
          icon={Inbox}
          label={t('inbox.title')}
          count={workload?.unreviewedReportCount}
        />
        <NavigationLink
          href="/admin/statuses"
          icon={Timer}
          label={t('statuses.title')}
          count={workload?.expiringStatusCount}
        />
        <NavigationLink href="/admin/news" icon={Newspaper} label={t('records.notices.title')} />
        <NavigationLink
          href="/admin/speed-checks"
          icon={Radar}
          label={t('records.speedChecks.title')}
        />
        <NavigationLink
          href="/admin/hazards"
          icon={TriangleAlert}
          label={t('records.hazards.title')}
        />
        <hr className="m-2" />
        <NavigationLink href="/admin/segments" icon={Route} label={t('segments.title')} />
        <NavigationLink href="/admin/webcams" icon={Cctv} label={t('webcams.title')} />
        <NavigationLink href="/admin/overview" icon={Activity} label={t('overview.title')} />
      </nav>
      <div className="flex flex-col gap-0.5 border-t pt-3">
        <p
          title={editorName}
          className="truncate pb-1 font-semibold max-xl:text-center max-xl:text-[11px] xl:px-3"
        >
          {editorName}
        </p>
        <LanguageButton className={ITEM_CLASS_NAME} />
        <Button
          variant="ghost"
          icon={LogOut}
          onClick={() => signOut().catch((error) => toast.error(formatRequestError(error, t)))}
          className={ITEM_CLASS_NAME}
        >
          {t('shell.signOut')}
        </Button>
      </div>
    </aside>
  );
}
