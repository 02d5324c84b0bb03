import { useGetDashboardQuery } from '../../../src/api/reports';
import { needsAttention } from '../../../src/domain/reports';
import {
  Button,
  Card,
  DataTable,
  EmptyState,
  PageHeader,
  QueryState,
} from '../../components';
import { FilterBar } from '../../filter/FilterBar';
import { useReportFilter } from '../../filter/useReportFilter';
import {
  describeVisitCounts,
  KpiOverview,
  KpiSkeleton,
  usePreloadKpiOverview,
} from '../../reports/KpiOverview';
import { STORE_COLUMNS } from '../../reports/summaryColumns';
import { BreakdownCard, usePreloadBreakdown } from './BreakdownCard';

function AttentionCard({ report: { attentionStores, targets } }) {
  const stores = attentionStores.filter(store =>
    needsAttention(store, targets),
  );
  return (
    stores.length > 0 && (
      <Card isFlush title="Stores that need attention">
        <DataTable
          label="Stores that need attention"
          columns={STORE_COLUMNS}
          rows={stores}
        />
      </Card>
    )
  );
}

export function DashboardPage() {
  const { filter } = useReportFilter();
  const query = useGetDashboardQuery(filter);
  usePreloadKpiOverview(filter);
  usePreloadBreakdown();

  return (
    <>
      <PageHeader
        title="Dashboard"
        subtitle={
          query.currentData && describeVisitCounts(query.currentData.current)
        }
      >
        <FilterBar />
      </PageHeader>
      <QueryState query={query} skeleton={<KpiSkeleton />}>
        {report =>
          report.hasSubmittedVisits ? (
            <>
              <KpiOverview report={report} filter={filter} />
              <AttentionCard report={report} />
              {report.current.plannedCount + report.current.unplannedCount >
                0 && <BreakdownCard />}
            </>
          ) : (
            <Card>
              <EmptyState
                icon="chart-line"
                title="No submitted visits yet."
                message="Import your stores and products here, then invite a rep and plan a visit in the phone app."
                action={
                  <Button
                    variant="primary"
                    icon="file-upload-outline"
                    to="/imports?kind=stores"
                  >
                    Import stores
                  </Button>
                }
              />
            </Card>
          )
        }
      </QueryState>
    </>
  );
}
