import { useGetDashboardQuery } from '../../../src/api/reports';
import { PageHeader } from '../../components';
import { FilterBar } from '../../filter/FilterBar';
import { useReportFilter } from '../../filter/useReportFilter';

export function DashboardPage() {
  const { filter } = useReportFilter();
  const current = useGetDashboardQuery(filter).currentData?.current;
  return (
    <PageHeader
      title="Dashboard"
      subtitle={
        current &&
        `${current.doneCount} of ${current.plannedCount} planned visits done`
      }
    >
      <FilterBar />
    </PageHeader>
  );
}
