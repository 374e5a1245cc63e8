import { useState, type RefCallback } from 'react';

const PAGE_SIZE = 60;

interface IncrementalList<Item> {
  renderedItems: Item[];
  /** For the last child of the scroll container. The list grows when that child comes near. */
  sentinelRef: RefCallback<Element>;
}

/** Renders a long list page by page as the editor scrolls. */
export function useIncrementalList<Item>(items: readonly Item[]): IncrementalList<Item> {
  const [renderedCount, setRenderedCount] = useState(PAGE_SIZE);
  return {
    renderedItems: items.slice(0, renderedCount),
    sentinelRef: (sentinel) => {
      if (!sentinel || renderedCount >= items.length) return;
      const observer = new IntersectionObserver(
        (entries) => {
          if (entries.some((entry) => entry.isIntersecting))
            setRenderedCount(renderedCount + PAGE_SIZE);
        },
        { root: sentinel.parentElement, rootMargin: '400px' },
      );
      observer.observe(sentinel);
      return () => observer.disconnect();
    },
  };
}
