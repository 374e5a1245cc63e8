import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { mergeClassNames } from './classNames';

const VARIANT_CLASS_NAMES = {
  primary: 'bg-accent text-background font-semibold hover:bg-accent/85',
  secondary: 'border bg-raised text-primary hover:bg-separator',
  ghost: 'text-secondary hover:bg-separator hover:text-primary',
  danger: 'bg-danger/10 text-danger hover:bg-danger/20',
};
type ButtonVariant = keyof typeof VARIANT_CLASS_NAMES;

export interface ButtonProps extends ComponentProps<'button'> {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isPending?: boolean;
}

export function getButtonClassName(variant: ButtonVariant): string {
  return mergeClassNames(
    'inline-flex h-9 shrink-0 items-center justify-center gap-2 rounded-lg px-3 font-medium whitespace-nowrap',
    'transition-colors active:opacity-75 disabled:pointer-events-none disabled:opacity-45 pointer-coarse:h-11',
    VARIANT_CLASS_NAMES[variant],
  );
}

export function Button(props: ButtonProps): ReactNode {
  const {
    variant = 'secondary',
    icon: Icon,
    isPending,
    className,
    children,
    ...attributes
  } = props;
  return (
    <button
      type="button"
      {...attributes}
      disabled={attributes.disabled || isPending}
      className={mergeClassNames(getButtonClassName(variant), className)}
    >
      {isPending ? <LoaderCircle className="animate-spin" /> : Icon && <Icon />}
      {children}
    </button>
  );
}

export function IconButton({ label, ...props }: ButtonProps & { label: string }): ReactNode {
  return (
    <Button
      variant="ghost"
      aria-label={label}
      title={label}
      {...props}
      className={mergeClassNames('w-9 px-0 pointer-coarse:w-11', props.className)}
    />
  );
}
