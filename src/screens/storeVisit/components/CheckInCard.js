import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Card,
  ChipRow,
  FlagChips,
  ProgressCount,
  Text,
  UnplannedChip,
  VisitStatusChip,
} from '../../../components';
import { toCalendarDate } from '../../../domain/dates';
import { getVisitDurationS } from '../../../domain/flags';
import {
  formatDistance,
  formatDuration,
  formatShortDate,
  formatTime,
} from '../../../domain/formatting';
import { countRequiredTasks } from '../../../domain/taskResults';
import { useServices } from '../../../services/ServicesContext';
import { selectToday } from '../../../store/deviceSlice';
import { spacing } from '../../../theme';

const CLOCK_INTERVAL_MS = 10_000;

/** Returns the time, which advances while the screen has focus. */
function useCurrentTime() {
  const { clock } = useServices();
  const [time, setTime] = useState(() => clock.now());
  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setTime(clock.now());
      updateTime();
      const timer = setInterval(updateTime, CLOCK_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [clock]),
  );
  return time;
}

function describeDuration(durationS) {
  return `${durationS < 60 ? 'Under 1 min' : formatDuration(durationS)} in store`;
}

export function CheckInCard({ visit, visitDocument, tasks }) {
  const { checkIn, checkOutAt } = visitDocument;
  const today = useSelector(selectToday);
  const currentTime = useCurrentTime();
  const { doneCount, requiredCount } = countRequiredTasks(tasks);
  const checkInDate = toCalendarDate(new Date(checkIn.at));
  const isToday = checkInDate === today;
  const dateText = isToday ? '' : ` ${formatShortDate(checkInDate)}`;
  // A visit that was left open overnight has no meaningful running time.
  const endTime = checkOutAt ?? (isToday ? currentTime : null);
  const details = [
    endTime && describeDuration(getVisitDurationS(checkIn, endTime)),
    checkIn.distanceM !== null &&
      `${formatDistance(checkIn.distanceM)} from the store`,
  ];

  return (
    <Card>
      <View>
        <View style={styles.titleRow}>
          <Text variant="rowTitle">
            Checked in{dateText} at {formatTime(checkIn.at)}
          </Text>
          <VisitStatusChip visit={visit} />
        </View>
        <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
      </View>
      {(visit.isUnplanned || visit.flags.length > 0) && (
        <ChipRow>
          <UnplannedChip visit={visit} />
          <FlagChips flags={visit.flags} />
        </ChipRow>
      )}
      {requiredCount > 0 && (
        <ProgressCount
          label="Required tasks done"
          value={doneCount}
          max={requiredCount}
          suffix="required"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginBottom: 2,
  },
});
