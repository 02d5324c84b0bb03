import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Banner,
  CardRow,
  EmptyState,
  ListBody,
  Text,
  useSyncRefresh,
} from '../../../components';
import { countDaysBetween } from '../../../domain/dates';
import { formatRelativeDate } from '../../../domain/formatting';
import {
  HISTORY_DAY_COUNT,
  listDayVisits,
  summarizeVisits,
} from '../../../domain/planning';
import { selectToday } from '../../../store/deviceSlice';
import { selectUsers } from '../../../store/planSelectors';
import { selectRecordsById } from '../../../store/recordSelectors';
import { spacing } from '../../../theme';
import { buildDayRows } from '../dayRows';
import { describeSummary } from '../planTexts';
import { useWeek } from '../useWeek';
import { PlannedVisitRow } from './PlannedVisitRow';
import { RepRow } from './RepRow';

const getRowKey = row => row.key;
const getRowType = row => row.type;

/** The visits on `date` by rep. `onOpenActions` gets the `target` of `VisitActions`. */
export function DayList({ date, repId, onPlan, onOpenActions }) {
  const refreshProps = useSyncRefresh();
  const listRef = useRef(null);
  const today = useSelector(selectToday);
  const users = useSelector(selectUsers);
  const storesById = useSelector(state => selectRecordsById(state, 'stores'));
  const { visitsByDate, weekDates, loads } = useWeek(date);
  const dayIndex = weekDates.indexOf(date);
  const maximumLoad = Math.max(1, ...[...loads.values()].flat());

  const { rows, summary } = useMemo(() => {
    const visits = listDayVisits(visitsByDate, date, repId);
    const reps = users.filter(user => !repId || user.id === repId);
    return {
      rows: buildDayRows({ visits, reps, storesById }),
      summary: summarizeVisits(visits, today),
    };
  }, [visitsByDate, date, repId, users, storesById, today]);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [date, repId]);

  function renderRow({ item: row, index }) {
    const isLast = rows[index + 1]?.type !== 'visit';
    return row.type === 'rep' ? (
      <View style={styles.group}>
        <CardRow isFirst isLast={isLast}>
          <RepRow
            rep={row.rep}
            visits={row.visits}
            today={today}
            load={{ counts: loads.get(row.rep.id), dayIndex, maximumLoad }}
            onPlan={date >= today ? () => onPlan(row.rep.id) : undefined}
            onOpenActions={() => onOpenActions({ repId: row.rep.id, date })}
          />
        </CardRow>
      </View>
    ) : (
      <CardRow isLast={isLast}>
        <PlannedVisitRow
          visit={row.visit}
          store={row.store}
          storeName={row.storeName}
          onOpenActions={() =>
            onOpenActions({ repId: row.visit.repId, date, visitId: row.key })
          }
        />
      </CardRow>
    );
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.heading}>
        <Text role="heading" variant="header">
          {formatRelativeDate(date, today)}
        </Text>
        {rows.length > 0 && (
          <Text variant="caption">{describeSummary(summary)}</Text>
        )}
      </View>
      {countDaysBetween(date, today) > HISTORY_DAY_COUNT && (
        <Banner
          icon="history"
          title="This day may be incomplete"
          message={`Finished visits older than ${HISTORY_DAY_COUNT} days may not be on this phone. The Dashboard has them all.`}
        />
      )}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="calendar-blank-outline"
      title="No visits on this day"
      message={
        date >= today ? 'Tap + to plan some.' : 'Choose another day above.'
      }
    />
  );

  return (
    <ListBody
      ref={listRef}
      hasAddButton
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  group: { paddingTop: 10 },
});
