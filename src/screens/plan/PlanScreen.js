import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  FilterPill,
  FirstSyncGate,
  FloatingAddButton,
  IconButton,
  PageHeader,
  Screen,
  SyncBanner,
} from '../../components';
import { isActiveRep } from '../../domain/planning';
import { selectToday } from '../../store/deviceSlice';
import { selectUsers } from '../../store/planSelectors';
import { DayList } from './components/DayList';
import { VisitActions } from './components/VisitActions';
import { WeekStrip } from './components/WeekStrip';
import { useRepOptions } from './useRepOptions';

/** PlanVisits returns here with the `date` and `repId` of its new visits as params. */
export function PlanScreen({ navigation, route }) {
  const today = useSelector(selectToday);
  const users = useSelector(selectUsers);
  // Null follows today past midnight.
  const [chosenDate, setChosenDate] = useState(null);
  const [filterRepId, setFilterRepId] = useState(undefined);
  const date = chosenDate ?? today;
  const filterReps = useMemo(
    () => users.filter(user => isActiveRep(user) || user.id === filterRepId),
    [users, filterRepId],
  );
  const repOptions = useRepOptions(filterReps, date);
  const [actionTarget, setActionTarget] = useState(null);

  const { params } = route;
  useEffect(() => {
    if (params) {
      setChosenDate(params.date);
      setFilterRepId(repId => (repId === params.repId ? repId : undefined));
    }
  }, [params]);

  const chooseDate = useCallback(
    newDate => setChosenDate(newDate === today ? null : newDate),
    [today],
  );
  const planVisits = repId =>
    navigation.navigate('PlanVisits', { date, repId, isFromPlan: true });

  return (
    <Screen
      header={
        <PageHeader
          title="Plan"
          right={
            <View style={styles.actions}>
              <View style={styles.filter}>
                <FilterPill
                  icon="account-outline"
                  title="Rep"
                  allLabel="All reps"
                  options={repOptions}
                  value={filterRepId}
                  onChange={setFilterRepId}
                />
              </View>
              <IconButton
                icon="file-upload-outline"
                label="Import visits"
                color="onHeader"
                onPress={() =>
                  navigation.navigate('Import', { kind: 'visits' })
                }
              />
            </View>
          }
        >
          <WeekStrip date={date} repId={filterRepId} onChange={chooseDate} />
        </PageHeader>
      }
    >
      <SyncBanner />
      <FirstSyncGate>
        <DayList
          date={date}
          repId={filterRepId}
          onPlan={planVisits}
          onOpenActions={setActionTarget}
        />
        <FloatingAddButton
          label="Add visits"
          onPress={() => planVisits(filterRepId)}
        />
      </FirstSyncGate>
      {actionTarget && (
        <VisitActions
          target={actionTarget}
          onPlan={planVisits}
          onClose={() => setActionTarget(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', maxWidth: '70%' },
  filter: { flexShrink: 1 },
});
