import { useGetVisitPageQuery } from '../../../src/api/review';
import { formatCount } from '../../../src/domain/formatting';
import { Button, PageHeader } from '../../components';
import { FilterBar } from '../../filter/FilterBar';
import { useVisitList } from './useVisitList';
import { VisitListCard } from './VisitListCard';

export function VisitsPage() {
  const { csvExport, selection, tableState, getVisitPath } = useVisitList();
  const page = useGetVisitPageQuery({
    ...selection,
    ...tableState.params,
  }).currentData;
  const firstVisit = page?.items.find(
    visit => visit.scores && !visit.reviewedAt,
  );

  return (
    <>
      <PageHeader
        title="Visits"
        subtitle={page && formatCount(page.totalCount, 'visit')}
      >
        <FilterBar csvExport={csvExport} />
      </PageHeader>
      <VisitListCard
        action={
          firstVisit && (
            <Button icon="play" to={getVisitPath(firstVisit.id)}>
              Start reviewing
            </Button>
          )
        }
      />
    </>
  );
}
