import { Search } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { mergeClassNames } from './classNames';
import { INPUT_CLASS_NAME } from './Field';

interface SearchInputProps extends ComponentProps<'input'> {
  label: string;
  onQueryChange: (query: string) => void;
}

export function SearchInput({
  label,
  onQueryChange,
  className,
  ...attributes
}: SearchInputProps): ReactNode {
  return (
    <div className={mergeClassNames('relative flex grow items-center', className)}>
      <Search className="pointer-events-none absolute left-3 text-secondary" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        onChange={(event) => onQueryChange(event.target.value)}
        className={mergeClassNames(INPUT_CLASS_NAME, 'pl-9')}
        {...attributes}
      />
    </div>
  );
}
