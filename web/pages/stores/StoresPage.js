import { zSummarySort } from '../../../src/api/generated/schemas';
import { useGetStorePageQuery } from '../../../src/api/review';
import { formatCount } from '../../../src/domain/formatting';
import {
  Card,
  DataTable,
  EmptyState,
  PageHeader,
  QueryState,
  UrlSearchField,
  useTableState,
  useUrlParams,
} from '../../components';
import { FilterBar } from '../../filter/FilterBar';
import { useReportFilter } from '../../filter/useReportFilter';
import { STORE_COLUMNS } from '../../reports/summaryColumns';

export function StoresPage() {
  const { filter } = useReportFilter();
  const [{ search = '' }] = useUrlParams();
  const tableState = useTableState({
    sortSchema: zSummarySort,
    sort: 'overallScorePct',
  });
  const query = useGetStorePageQuery({
    ...filter,
    ...tableState.params,
    search,
    includeUnvisited: true,
  });
  const isFiltered = search || filter.storeId || filter.groupId || filter.repId;

  return (
    <>
      <PageHeader
        title="Stores"
        subtitle={
          query.currentData &&
          formatCount(query.currentData.totalCount, 'store')
        }
      >
        <FilterBar csvExport={{ params: { search } }} />
      </PageHeader>
      <Card isFlush actions={<UrlSearchField label="Search by name or code" />}>
        <QueryState query={query}>
          {({ items, totalCount }) => (
            <DataTable
              label="Stores"
              columns={STORE_COLUMNS}
              rows={items}
              tableState={tableState}
              totalCount={totalCount}
              empty={
                <EmptyState
                  icon="storefront-outline"
                  title={isFiltered ? 'No stores match' : 'No stores yet'}
                  message={
                    isFiltered
                      ? 'Try another search or fewer filters.'
                      : 'Import your store list, or add stores in the phone app.'
                  }
                />
              }
            />
          )}
        </QueryState>
      </Card>
    </>
  );
}
