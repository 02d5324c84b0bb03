import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useListReportStoresInfiniteQuery } from '../../api/reports';
import { useDebouncedText, useSearch } from '../../components';
import { usePagedItems } from '../../components/reports';
import { selectSortedRecords } from '../../store/recordSelectors';

const getSearchTexts = store => [store.name, store.code];

/**
 * Returns the `stores` that match `params` and the debounced `search`: the server's ranking of
 * those with visits and, after its last page, the phone's records of the others.
 */
export function useRankedStores(params, searchText) {
  const { storeId, groupId } = params;
  const search = useDebouncedText(searchText.trim());
  const query = useListReportStoresInfiniteQuery({ ...params, search });
  const rankedStores = usePagedItems(query);
  const records = useSelector(state =>
    selectSortedRecords(state, 'stores', 'name'),
  );
  const matchingRecords = useSearch(records, getSearchTexts, search);
  const isComplete = query.currentData !== undefined && !query.hasNextPage;

  const stores = useMemo(() => {
    if (!isComplete) {
      return rankedStores;
    }
    const rankedIds = new Set(rankedStores.map(store => store.id));
    const unvisitedStores = matchingRecords.filter(
      store =>
        !rankedIds.has(store.id) &&
        (storeId === null || store.id === storeId) &&
        (groupId === null || store.groupId === groupId),
    );
    return [...rankedStores, ...unvisitedStores];
  }, [isComplete, rankedStores, matchingRecords, storeId, groupId]);

  return { query, stores, search };
}
