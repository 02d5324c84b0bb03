import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  useGetStoreReportQuery,
  useListReportVisitsInfiniteQuery,
} from '../../api/reports';
import {
  Banner,
  Button,
  EmptyState,
  Footer,
  QueryFallback,
  Screen,
  ScrollBody,
  SectionTitle,
} from '../../components';
import {
  KpiOverview,
  KpiSkeleton,
  PagedList,
  PhantomStockRow,
  StaleNotice,
  useCsvExport,
  usePagedItems,
  usePeriodRange,
  useQueryRefresh,
  VisitRow,
  VisitsDoneCard,
} from '../../components/reports';
import { formatCount } from '../../domain/formatting';
import { DEFAULT_PERIOD, formatDateRange } from '../../domain/periods';
import { countDoneVisits } from '../../domain/reports';
import { selectRecord } from '../../store/recordSelectors';
import { RecentPhotos } from './components/RecentPhotos';
import { StoreHeader } from './components/StoreHeader';

const NO_VISITS = (
  <EmptyState
    icon="clipboard-text-clock-outline"
    title="No visits yet"
    message="Visits to this store appear here once a rep checks in."
  />
);

const renderRow = visit => <VisitRow visit={visit} />;

/** One store's KPIs and export for a period, which starts as `period`, and all of its visits. */
export function StoreReportScreen({ route }) {
  const { storeId, period: initialPeriod = DEFAULT_PERIOD } = route.params;
  const [period, setPeriod] = useState(initialPeriod);
  const [scoreKey, setScoreKey] = useState('overallScorePct');
  const params = { ...usePeriodRange(period), storeId };
  const reportQuery = useGetStoreReportQuery(params);
  const visitsQuery = useListReportVisitsInfiniteQuery({ storeId });
  const visits = usePagedItems(visitsQuery);
  const refreshProps = useQueryRefresh(reportQuery, visitsQuery);
  const record = useSelector(state => selectRecord(state, 'stores', storeId));
  const report = reportQuery.currentData;
  const store = report?.store ?? record;
  const doneCount = report ? countDoneVisits(report.current) : 0;
  const { exportCsv, isExporting } = useCsvExport(params, store?.name);

  const renderSummary = () => (
    <>
      <View style={styles.cards}>
        <VisitsDoneCard report={report} />
        {doneCount > 0 ? (
          <KpiOverview
            report={report}
            selectedKey={scoreKey}
            onSelect={setScoreKey}
          />
        ) : (
          <Banner
            title="No submitted visits in this period"
            message={formatDateRange(params)}
          />
        )}
        {doneCount > 0 && <PhantomStockRow filter={{ period, storeId }} />}
        <RecentPhotos visits={visits} />
      </View>
      <SectionTitle isInList title="Past visits" />
    </>
  );

  return (
    <Screen
      header={
        <StoreHeader store={store} period={period} onPeriodChange={setPeriod} />
      }
      footer={
        doneCount > 0 && (
          <Footer
            hint={`${formatCount(doneCount, 'submitted visit')} · ${formatDateRange(params)}`}
          >
            <Button
              title="Export CSV"
              icon="tray-arrow-up"
              isLoading={isExporting}
              onPress={exportCsv}
            />
          </Footer>
        )
      }
    >
      <StaleNotice query={visitsQuery.isError ? visitsQuery : reportQuery} />
      {report ? (
        <PagedList
          query={visitsQuery}
          items={visits}
          renderRow={renderRow}
          emptyState={NO_VISITS}
          ListHeaderComponent={renderSummary()}
          {...refreshProps}
        />
      ) : (
        <ScrollBody>
          <QueryFallback query={reportQuery} skeleton={<KpiSkeleton />} />
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: 10 } });
