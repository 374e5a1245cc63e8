import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { TONE_CLASS_NAMES, type Tone } from './tones';

export function IconTile({ icon: Icon, tone }: { icon: LucideIcon; tone: Tone }): ReactNode {
  return (
    <span
      className={`grid size-9 shrink-0 place-items-center rounded-lg ${TONE_CLASS_NAMES[tone]}`}
    >
      <Icon className="size-4.5" />
    </span>
  );
}

interface ItemLabelProps {
  badge?: ReactNode;
  title: string;
  subtitle: string;
}

export function ItemLabel({ badge, title, subtitle }: ItemLabelProps): ReactNode {
  return (
    <span className="flex min-w-0 grow items-center gap-3">
      {badge}
      <span className="min-w-0">
        <span className="line-clamp-2 font-medium wrap-anywhere">{title}</span>
        <span className="line-clamp-2 text-xs wrap-anywhere text-secondary">{subtitle}</span>
      </span>
    </span>
  );
}
