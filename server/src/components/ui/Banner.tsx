import { Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { TONE_CLASS_NAMES } from './tones';

interface BannerProps {
  tone: 'accent' | 'warning' | 'danger';
  title?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Banner({ tone, title, action, children }: BannerProps): ReactNode {
  const isInformational = tone === 'accent';
  const Icon = isInformational ? Info : TriangleAlert;
  return (
    <div
      role={isInformational ? 'note' : 'alert'}
      className={`flex shrink-0 flex-wrap items-center justify-end gap-x-3 gap-y-2 rounded-lg px-3 py-2 ${TONE_CLASS_NAMES[tone]}`}
    >
      <div className="flex min-w-0 grow basis-56 gap-2.5">
        <Icon className="mt-0.5" />
        <p className="min-w-0 wrap-break-word text-primary">
          {title && <strong className="font-semibold">{title}. </strong>}
          {children}
        </p>
      </div>
      {action}
    </div>
  );
}
