import { useMemo } from 'react';
import { indexBy } from '../../domain/collections';

/** Returns the items of an infinite query's pages. One that moved between two pages appears once. */
export function usePagedItems({ currentData }) {
  return useMemo(() => {
    const items = currentData?.pages.flatMap(page => page.items) ?? [];
    return [...indexBy(items, 'id').values()];
  }, [currentData]);
}
