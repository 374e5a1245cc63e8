import type { ComponentProps, ReactNode } from 'react';
import { mergeClassNames } from './classNames';

export function Card({ className, ...attributes }: ComponentProps<'section'>): ReactNode {
  return (
    <section
      {...attributes}
      className={mergeClassNames(
        'relative flex min-h-0 min-w-0 flex-col overflow-hidden rounded-xl border bg-card',
        className,
      )}
    />
  );
}

export function CardHeader({
  title,
  children,
}: {
  title?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <header className="flex min-h-14 shrink-0 flex-wrap items-center gap-2 border-b px-3 py-2.5">
      {title && <h2 className="grow px-1 text-base font-semibold">{title}</h2>}
      {children}
    </header>
  );
}
