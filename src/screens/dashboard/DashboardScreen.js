import { useState } from 'react';
import { useGetDashboardQuery } from '../../api/reports';
import {
  EmptyState,
  FirstSyncGate,
  QueryFallback,
  Screen,
  ScrollBody,
  SyncBanner,
} from '../../components';
import {
  KpiOverview,
  KpiSkeleton,
  PhantomStockRow,
  StaleNotice,
  useQueryRefresh,
  VisitsDoneCard,
} from '../../components/reports';
import { countDoneVisits } from '../../domain/reports';
import { DashboardHeader } from './components/DashboardHeader';
import { SetupChecklist } from './components/SetupChecklist';
import { StoreSection } from './components/StoreSection';
import { VisitSection } from './components/VisitSection';
import { DEFAULT_FILTER, useResolvedFilter } from './filter';

export function DashboardScreen({ navigation }) {
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const [scoreKey, setScoreKey] = useState('overallScorePct');
  const { params, description } = useResolvedFilter(filter);
  const query = useGetDashboardQuery(params);
  const refreshProps = useQueryRefresh(query);
  const report = query.currentData;
  const hasScores = report !== undefined && countDoneVisits(report.current) > 0;

  function renderReport() {
    if (!report) {
      return <QueryFallback query={query} skeleton={<KpiSkeleton />} />;
    }
    if (!report.hasSubmittedVisits) {
      return <SetupChecklist />;
    }
    return (
      <>
        <VisitsDoneCard
          report={report}
          onPress={() => navigation.navigate('VisitList', { filter })}
        />
        {hasScores ? (
          <KpiOverview
            report={report}
            selectedKey={scoreKey}
            onSelect={setScoreKey}
          />
        ) : (
          <EmptyState
            icon="filter-off-outline"
            title="No submitted visits match"
            message={`${description}. Try other dates or fewer filters.`}
            action={
              filter !== DEFAULT_FILTER && {
                title: 'Reset filters',
                variant: 'secondary',
                onPress: () => setFilter(DEFAULT_FILTER),
              }
            }
          />
        )}
        {hasScores && <PhantomStockRow filter={filter} />}
        <StoreSection report={report} filter={filter} />
        <VisitSection report={report} filter={filter} />
      </>
    );
  }

  return (
    <Screen
      header={
        <DashboardHeader
          filter={filter}
          onFilterChange={setFilter}
          isEmpty={query.data?.hasSubmittedVisits === false}
          canExport={hasScores}
        />
      }
    >
      <SyncBanner />
      <StaleNotice query={query} />
      <FirstSyncGate>
        <ScrollBody {...refreshProps}>{renderReport()}</ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}
