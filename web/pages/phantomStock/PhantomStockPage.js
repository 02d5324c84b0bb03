import {
  getPhantomStockDownload,
  useGetPhantomStockPageQuery,
} from '../../../src/api/phantomStock';
import {
  describeCaseCounts,
  NO_PHANTOM_STOCK,
} from '../../../src/domain/phantomStock';
import {
  Button,
  Card,
  EmptyState,
  PageHeader,
  QueryState,
  useTableState,
} from '../../components';
import { FilterBar } from '../../filter/FilterBar';
import { useReportFilter } from '../../filter/useReportFilter';
import { CasesCard } from './CasesCard';
import styles from './phantomStock.module.css';
import { GroupsCard, TotalsCard } from './SummaryCards';

export function PhantomStockPage() {
  const { filter, getFilteredPath } = useReportFilter();
  const tableState = useTableState();
  const { offset, limit } = tableState.params;
  const query = useGetPhantomStockPageQuery({ ...filter, offset, limit });
  const totals = query.currentData?.totals;

  return (
    <>
      <PageHeader
        title="Phantom stock"
        subtitle={totals && describeCaseCounts(totals)}
      >
        <FilterBar csvExport={getPhantomStockDownload(filter, 'csv')} />
      </PageHeader>
      <QueryState query={query}>
        {report =>
          report.totalCount > 0 ? (
            <>
              <div className={styles.summary}>
                <TotalsCard totals={report.totals} />
                <GroupsCard groups={report.groups} filter={filter} />
              </div>
              <CasesCard report={report} tableState={tableState} />
            </>
          ) : (
            <Card>
              <EmptyState
                {...NO_PHANTOM_STOCK}
                action={
                  <Button to={getFilteredPath('/imports')}>Import sales</Button>
                }
              />
            </Card>
          )
        }
      </QueryState>
    </>
  );
}
