import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { BottomSheet, ListRow, Text } from '../../../components';
import { formatCount, formatRelativeDate } from '../../../domain/formatting';
import { selectToday } from '../../../store/deviceSlice';
import { selectUpcomingVisits } from '../../../store/planSelectors';
import {
  selectRecord,
  selectRecordsById,
} from '../../../store/recordSelectors';
import { spacing } from '../../../theme';

function StoreVisits({ storeId, onAssign, onPlan }) {
  const today = useSelector(selectToday);
  const visits = useSelector(state => selectUpcomingVisits(state, storeId));
  const usersById = useSelector(state => selectRecordsById(state, 'users'));
  const storeName = useSelector(
    state => selectRecord(state, 'stores', storeId)?.name ?? 'this store',
  );
  return (
    <>
      <Text color="textSecondary">
        {visits.length > 0
          ? `Choose a planned visit to ${storeName}.`
          : `There is no upcoming visit to ${storeName}.`}
      </Text>
      <View style={styles.rows}>
        {visits.map(({ id, date, repId, missions }, index) => (
          <ListRow
            key={id}
            icon="calendar-check-outline"
            title={formatRelativeDate(date, today)}
            subtitle={[
              usersById.get(repId).displayName,
              index === 0 && 'Next visit',
              missions.length > 0 && formatCount(missions.length, 'mission'),
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => onAssign(id)}
          />
        ))}
        <ListRow icon="plus" title="Plan a visit" onPress={onPlan} />
      </View>
    </>
  );
}

/**
 * Chooses a visit for missions of the store with `storeId`, and calls `onAssign(visitId)`. Without
 * `storeId` the missions are for several stores, and `visitId` is null for each store's next visit.
 */
export function AssignSheet({ title, storeId, onAssign, onClose }) {
  const navigation = useNavigation();

  function assignTo(visitId) {
    onClose();
    onAssign(visitId);
  }

  function planVisit() {
    onClose();
    navigation.navigate('PlanVisits', { storeIds: [storeId] });
  }

  return (
    <BottomSheet isOpen title={title} onClose={onClose}>
      {storeId ? (
        <StoreVisits storeId={storeId} onAssign={assignTo} onPlan={planVisit} />
      ) : (
        <>
          <Text color="textSecondary">
            To choose a particular visit, select missions of one store only.
          </Text>
          <View style={styles.rows}>
            <ListRow
              icon="calendar-arrow-right"
              title="Each store’s next visit"
              subtitle="A mission stays here if its store has no upcoming visit"
              onPress={() => assignTo(null)}
            />
          </View>
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
});
