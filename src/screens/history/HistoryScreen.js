import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  CardRow,
  EmptyState,
  FirstSyncGate,
  ListBody,
  PageHeader,
  Screen,
  ScrollBody,
  SearchPill,
  SectionTitle,
  SyncBanner,
  useSearch,
  useSyncRefresh,
} from '../../components';
import { formatCount, formatRelativeDate } from '../../domain/formatting';
import { selectToday } from '../../store/deviceSlice';
import { selectEndedVisits } from '../../store/repVisitSelectors';
import { useFocusedSelector } from '../../store/useFocusedSelector';
import { spacing } from '../../theme';
import { HistoryRow } from './components/HistoryRow';

const getSearchTexts = ({ store }) => [store.name, store.code, store.address];

/** Marks the first and last visit of each date. */
function listRows(visits) {
  const getDate = index => visits[index]?.date;
  return visits.map((visit, index) => ({
    visit,
    isFirst: getDate(index - 1) !== getDate(index),
    isLast: getDate(index + 1) !== getDate(index),
  }));
}

export function HistoryScreen({ navigation }) {
  const today = useSelector(selectToday);
  const visits = useFocusedSelector(selectEndedVisits);
  const refreshProps = useSyncRefresh();
  const [query, setQuery] = useState('');
  const matches = useSearch(visits, getSearchTexts, query);
  const rows = useMemo(() => listRows(matches), [matches]);
  const hasVisits = visits.length > 0;

  const renderRow = ({ item: { visit, isFirst, isLast } }) => (
    <>
      {isFirst && (
        <SectionTitle isInList title={formatRelativeDate(visit.date, today)} />
      )}
      <CardRow isFirst={isFirst} isLast={isLast}>
        <HistoryRow visit={visit} />
      </CardRow>
    </>
  );

  const emptyState = hasVisits ? (
    <EmptyState
      icon="magnify"
      title="No visits match"
      message="Search by a store’s name, code or address."
    />
  ) : (
    <EmptyState
      icon="history"
      title="No finished visits yet"
      message="Visits that you submit or skip are kept here, with their scores."
      action={{
        title: 'Go to route',
        variant: 'secondary',
        onPress: () => navigation.navigate('Route'),
      }}
    />
  );

  return (
    <Screen
      header={
        <PageHeader
          title="History"
          subtitle={hasVisits && formatCount(visits.length, 'visit')}
        />
      }
    >
      <FirstSyncGate>
        <SyncBanner />
        {hasVisits && (
          <SearchPill
            label="Search by store"
            value={query}
            onChange={setQuery}
            style={styles.search}
          />
        )}
        {rows.length === 0 ? (
          <ScrollBody {...refreshProps}>{emptyState}</ScrollBody>
        ) : (
          <ListBody
            data={rows}
            extraData={today}
            keyExtractor={row => row.visit.id}
            renderItem={renderRow}
            contentContainerStyle={styles.list}
            {...refreshProps}
          />
        )}
      </FirstSyncGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    marginHorizontal: spacing.lg,
    marginTop: 14,
    marginBottom: spacing.xs,
  },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
