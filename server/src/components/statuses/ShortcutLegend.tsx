import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ShortcutLegend(): ReactNode {
  const { t } = useTranslation();
  const shortcuts = [
    ['↑ ↓', t('statuses.shortcuts.move')],
    ['0–9', t('statuses.shortcuts.typeDelay')],
    ['Enter', t('common.edit')],
    ['V', t('statuses.confirm')],
    ['C', t('statuses.clear')],
    ['X', t('statuses.shortcuts.select')],
    ['/', t('common.search')],
  ];
  return (
    <footer className="flex flex-wrap gap-x-4 gap-y-1 border-t px-4 py-2 text-xs text-secondary pointer-coarse:hidden">
      {shortcuts.map(([keys, description]) => (
        <span key={keys} className="flex items-center gap-1.5">
          <kbd className="rounded border bg-raised px-1.5 py-0.5 font-sans text-primary">
            {keys}
          </kbd>
          {description}
        </span>
      ))}
    </footer>
  );
}
