import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { TONE_CLASS_NAMES, type Tone } from './tones';

interface BadgeProps {
  tone?: Tone;
  icon?: LucideIcon;
  children: ReactNode;
}

export function Badge({ tone = 'neutral', icon: Icon, children }: BadgeProps): ReactNode {
  return (
    <span
      className={`inline-flex h-6 shrink-0 items-center gap-1 rounded-full px-2 text-xs font-medium whitespace-nowrap tabular-nums ${TONE_CLASS_NAMES[tone]}`}
    >
      {Icon && <Icon className="size-3.5" />}
      {children}
    </span>
  );
}
