import { useListReportProductsQuery } from '../../../src/api/answerReports';
import { zProductSort } from '../../../src/api/generated/schemas';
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
import { useSession } from '../../session/SessionContext';
import { listProductColumns } from './productColumns';
import { ShelfShareCards } from './ShelfShareCards';

function NoProducts({ search }) {
  return search ? (
    <EmptyState
      icon="magnify"
      title="No products match"
      message="Search by name, SKU, brand or category."
    />
  ) : (
    <EmptyState
      icon="package-variant-closed"
      title="No products were audited"
      message="Choose a longer period or more stores. Figures appear once a rep submits a visit."
    />
  );
}

export function ProductsPage() {
  const { currency } = useSession().organization;
  const { filter } = useReportFilter();
  const [{ search = '' }] = useUrlParams();
  const tableState = useTableState({
    sortSchema: zProductSort,
    sort: 'unavailableCount',
    descending: true,
  });
  const query = useListReportProductsQuery({
    ...filter,
    ...tableState.params,
    search,
  });
  const { sort, descending } = tableState.params;

  return (
    <>
      <PageHeader
        title="Products"
        subtitle={
          query.currentData &&
          `${formatCount(query.currentData.totalCount, 'product')} audited`
        }
      >
        <FilterBar
          csvExport={{
            url: '/reports/products.csv',
            name: 'products',
            params: { search, sort, descending },
          }}
        />
      </PageHeader>
      <ShelfShareCards filter={filter} />
      <Card
        isFlush
        title="Availability and prices"
        actions={<UrlSearchField label="Search products" />}
      >
        <QueryState query={query}>
          {({ items, totalCount }) => (
            <DataTable
              label="Products"
              columns={listProductColumns(currency)}
              rows={items}
              tableState={tableState}
              totalCount={totalCount}
              empty={<NoProducts search={search} />}
            />
          )}
        </QueryState>
      </Card>
    </>
  );
}
