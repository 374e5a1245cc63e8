import type { ReactNode } from 'react';
import { useIncrementalList } from '@server/lib/browser/useIncrementalList';

interface ScrollListProps<Item> {
  items: readonly Item[];
  /** Returns an `li` element with a key. */
  renderItem: (item: Item) => ReactNode;
}

export function ScrollList<Item>({ items, renderItem }: ScrollListProps<Item>): ReactNode {
  const { renderedItems, sentinelRef } = useIncrementalList(items);
  return (
    <div className="relative min-h-32 flex-1 overflow-y-auto">
      <ul className="*:border-b">{renderedItems.map(renderItem)}</ul>
      <div ref={sentinelRef} />
    </div>
  );
}

interface ListButtonProps {
  isSelected?: boolean;
  onClick: () => void;
  children: ReactNode;
}

export function ListButton({ isSelected, onClick, children }: ListButtonProps): ReactNode {
  return (
    <li>
      <button
        type="button"
        aria-current={isSelected}
        onClick={onClick}
        className="flex w-full items-center gap-3 border-l-2 border-transparent py-3 pr-4 pl-3.5 text-left -outline-offset-2 hover:bg-raised/60 active:bg-raised aria-[current=true]:border-accent aria-[current=true]:bg-raised"
      >
        {children}
      </button>
    </li>
  );
}
