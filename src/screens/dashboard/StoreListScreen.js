import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useListReportStoresInfiniteQuery } from '../../api/reports';
import {
  EmptyState,
  Header,
  Screen,
  SearchPill,
  useDebouncedText,
} from '../../components';
import {
  PagedList,
  StaleNotice,
  usePagedItems,
  useQueryRefresh,
} from '../../components/reports';
import { selectOrganization } from '../../store/sessionSlice';
import { spacing } from '../../theme';
import { StoreRow } from './components/StoreRow';
import { useResolvedFilter } from './filter';

/** Every store of the Dashboard's `filter`, the lowest overall score first. */
export function StoreListScreen({ route }) {
  const { filter } = route.params;
  const { scoreTargets } = useSelector(selectOrganization);
  const { params, description } = useResolvedFilter(filter);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedText(searchText.trim());
  const query = useListReportStoresInfiniteQuery({
    ...params,
    search,
    includeUnvisited: true,
  });
  const stores = usePagedItems(query);
  const refreshProps = useQueryRefresh(query);

  return (
    <Screen header={<Header title="Store reports" subtitle={description} />}>
      <StaleNotice query={query} />
      <SearchPill
        label="Search by name or code"
        value={searchText}
        onChange={setSearchText}
        style={styles.search}
      />
      <PagedList
        key={search}
        query={query}
        items={stores}
        renderRow={store => (
          <StoreRow
            store={store}
            targets={scoreTargets}
            period={filter.period}
          />
        )}
        emptyState={
          <EmptyState
            icon="store-search-outline"
            title="No stores match"
            message="Try another name or code, or change the Dashboard’s filters."
          />
        }
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: 14 },
});
