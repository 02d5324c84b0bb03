import { useState } from 'react';
import { useGetMissionOutcomesQuery } from '../../api/missionOutcomes';
import {
  Banner,
  EmptyState,
  Header,
  ListRow,
  QueryFallback,
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
  StorePills,
} from '../../components';
import { StaleNotice, useQueryRefresh } from '../../components/reports';
import {
  describeNoOutcomes,
  describeRaisingPeriods,
  METHOD_NOTES,
  METHOD_TITLE,
  OUTCOMES_CAVEAT,
  OUTCOMES_TITLE,
} from '../../domain/missionOutcomes';
import { OutcomeCard } from './components/OutcomeCard';

function OutcomeReport({ report, isFiltered }) {
  if (report.firstPeriodEnd === null) {
    return <EmptyState {...describeNoOutcomes(isFiltered)} />;
  }
  return (
    <>
      <Banner {...OUTCOMES_CAVEAT} />
      <SectionTitle title={describeRaisingPeriods(report)} />
      {report.rules.map(outcome => (
        <OutcomeCard
          key={outcome.rule}
          outcome={outcome}
          minimumCount={report.minimumMissionCount}
        />
      ))}
      <SectionTitle title={METHOD_TITLE} />
      <RowGroup>
        {METHOD_NOTES.map(({ icon, title, text }) => (
          <ListRow key={title} icon={icon} title={title} subtitle={text} />
        ))}
      </RowGroup>
    </>
  );
}

/** `route.params` is the initial `{ storeId, groupId }`. */
export function MissionOutcomesScreen({ route }) {
  const [filter, setFilter] = useState(route.params);
  const query = useGetMissionOutcomesQuery(filter);
  const refreshProps = useQueryRefresh(query);
  const report = query.currentData;
  return (
    <Screen
      header={
        <Header
          title={OUTCOMES_TITLE}
          pills={<StorePills {...filter} onChange={setFilter} />}
        />
      }
    >
      <StaleNotice query={query} />
      <ScrollBody {...refreshProps}>
        {report ? (
          <OutcomeReport
            report={report}
            isFiltered={Boolean(filter.storeId || filter.groupId)}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
    </Screen>
  );
}
