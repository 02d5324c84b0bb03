import { useParams } from 'react-router';
import { useGetStoreReportQuery } from '../../../src/api/reports';
import { useGetVisitPageQuery } from '../../../src/api/review';
import { formatStoreCode } from '../../../src/domain/formatting';
import { PHANTOM_STOCK_ICON } from '../../../src/domain/phantomStock';
import { Button, Notice, PageHeader, QueryState } from '../../components';
import { FilterBar } from '../../filter/FilterBar';
import { useReportFilter } from '../../filter/useReportFilter';
import {
  describeVisitCounts,
  KpiOverview,
  KpiSkeleton,
  usePreloadKpiOverview,
} from '../../reports/KpiOverview';
import { useVisitList } from '../visits/useVisitList';
import { VisitListCard } from '../visits/VisitListCard';

function describeStore({ store, groupName, current }) {
  const { code, address, contactName, contactPhone } = store;
  return [
    formatStoreCode(code),
    groupName,
    address,
    contactName,
    contactPhone,
    describeVisitCounts(current),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function StoreReportPage() {
  const { storeId } = useParams();
  const { filter, getFilteredPath } = useReportFilter();
  const storeSelection = { storeId, groupId: undefined };
  const storeFilter = { ...filter, ...storeSelection };
  const query = useGetStoreReportQuery(storeFilter);
  usePreloadKpiOverview(storeFilter);
  const { csvExport, selection, tableState } = useVisitList(storeId);
  // VisitListCard renders only after the report, but its request need not wait.
  useGetVisitPageQuery({ ...selection, ...tableState.params });
  const storeName = query.data?.store.name;

  return (
    <>
      <PageHeader
        title={storeName ?? 'Store report'}
        subtitle={query.currentData && describeStore(query.currentData)}
        back={{ to: getFilteredPath('/stores'), label: 'Stores' }}
      >
        <FilterBar
          fields={['period', 'rep']}
          csvExport={csvExport && { ...csvExport, name: storeName }}
        >
          <span className="screen-only">
            <Button
              icon="image-multiple-outline"
              to={getFilteredPath('/photos', storeSelection)}
            >
              Photos
            </Button>
          </span>
          <span className="screen-only">
            <Button
              icon={PHANTOM_STOCK_ICON}
              to={getFilteredPath('/phantom-stock', storeSelection)}
            >
              Phantom stock
            </Button>
          </span>
        </FilterBar>
      </PageHeader>
      <QueryState query={query} skeleton={<KpiSkeleton />}>
        {report => (
          <>
            {report.store.deletedAt && (
              <Notice>
                This store was deleted. Its past visits still count.
              </Notice>
            )}
            <KpiOverview report={report} filter={storeFilter} />
            <VisitListCard title="Past visits" storeId={storeId} />
          </>
        )}
      </QueryState>
    </>
  );
}
