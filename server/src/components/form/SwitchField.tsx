import { Switch } from 'radix-ui';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

interface SwitchFieldProps {
  name: string;
  label: string;
  hint: string;
}

export function SwitchField({ name, label, hint }: SwitchFieldProps): ReactNode {
  const { field } = useController({ name });
  return (
    <label className="relative flex cursor-pointer items-center justify-between gap-4">
      <span>
        <span className="block font-medium">{label}</span>
        <span className="block text-xs text-secondary">{hint}</span>
      </span>
      <Switch.Root
        checked={field.value}
        onCheckedChange={field.onChange}
        className="w-10 shrink-0 rounded-full bg-control p-0.5 transition-colors data-[state=checked]:bg-accent"
      >
        <Switch.Thumb className="block size-5 rounded-full bg-white transition-transform data-[state=checked]:translate-x-4" />
      </Switch.Root>
    </label>
  );
}
