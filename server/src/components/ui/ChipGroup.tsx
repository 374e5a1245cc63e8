import type { LucideIcon } from 'lucide-react';
import { useId, type ReactNode } from 'react';

interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  count?: number;
}

interface ChipGroupProps<Value> {
  label: string;
  options: ChipOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** Native radio buttons, so that arrow keys select and Enter submits the surrounding form. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  const groupName = useId();
  return (
    <div role="radiogroup" aria-label={label} className="flex flex-wrap gap-1.5">
      {options.map(({ icon: Icon, ...option }) => (
        <label
          key={option.label}
          className="relative flex h-8 items-center gap-1.5 rounded-full bg-raised px-3 text-[13px] font-medium whitespace-nowrap transition-colors hover:bg-separator has-checked:bg-accent has-checked:text-background has-checked:hover:bg-accent pointer-coarse:h-11"
        >
          <input
            type="radio"
            name={groupName}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
            className="absolute inset-0 cursor-pointer appearance-none rounded-full"
          />
          {Icon && <Icon className="size-3.5" />}
          {option.label}
          {option.count !== undefined && (
            <span className="font-bold tabular-nums">{option.count}</span>
          )}
        </label>
      ))}
    </div>
  );
}
