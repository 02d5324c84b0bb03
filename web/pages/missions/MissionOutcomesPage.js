import { useGetMissionOutcomesQuery } from '../../../src/api/missionOutcomes';
import {
  describeNoOutcomes,
  describeRaisingPeriods,
  METHOD_NOTES,
  METHOD_TITLE,
  OUTCOMES_CAVEAT,
  OUTCOMES_TITLE,
} from '../../../src/domain/missionOutcomes';
import {
  Card,
  EmptyState,
  Icon,
  Notice,
  PageHeader,
  QueryState,
} from '../../components';
import { FilterBar } from '../../filter/FilterBar';
import { useReportFilter } from '../../filter/useReportFilter';
import { OutcomeCard } from './OutcomeCard';
import styles from './outcomes.module.css';

function OutcomeReport({ report, isFiltered }) {
  if (report.firstPeriodEnd === null) {
    return (
      <Card>
        <EmptyState {...describeNoOutcomes(isFiltered)} />
      </Card>
    );
  }
  return (
    <>
      <Notice>
        <strong>{OUTCOMES_CAVEAT.title}.</strong> {OUTCOMES_CAVEAT.message}
      </Notice>
      <div className={styles.columns}>
        {report.rules.map(outcome => (
          <OutcomeCard
            key={outcome.rule}
            outcome={outcome}
            minimumCount={report.minimumMissionCount}
          />
        ))}
      </div>
      <Card title={METHOD_TITLE}>
        <ul className={styles.methods}>
          {METHOD_NOTES.map(({ icon, title, text }) => (
            <li key={title} className={styles.method}>
              <Icon name={icon} size={22} />
              <div>
                <h3>{title}</h3>
                <p className="secondary">{text}</p>
              </div>
            </li>
          ))}
        </ul>
      </Card>
    </>
  );
}

export function MissionOutcomesPage() {
  const { filter, getFilteredPath } = useReportFilter();
  const { storeId, groupId } = filter;
  const query = useGetMissionOutcomesQuery({ storeId, groupId });
  return (
    <>
      <PageHeader
        title={OUTCOMES_TITLE}
        subtitle={
          query.currentData && describeRaisingPeriods(query.currentData)
        }
        back={{ to: getFilteredPath('/missions'), label: 'Missions' }}
      >
        <FilterBar fields={['store']} csvExport={null} />
      </PageHeader>
      <QueryState query={query}>
        {report => (
          <OutcomeReport
            report={report}
            isFiltered={Boolean(storeId || groupId)}
          />
        )}
      </QueryState>
    </>
  );
}
