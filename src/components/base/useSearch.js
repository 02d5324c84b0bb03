import { useMemo } from 'react';
import { createSearchIndex, searchRecords } from '../../domain/search';

/** Returns the `records` that match `query`; `getTexts` must be stable, such as a module-level function. */
export function useSearch(records, getTexts, query) {
  const index = useMemo(
    () => createSearchIndex(records, getTexts),
    [records, getTexts],
  );
  return useMemo(() => searchRecords(index, query), [index, query]);
}
