import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Avatar,
  Button,
  Card,
  Chip,
  ChipRow,
  FlagChips,
  Text,
  Touchable,
  UnplannedChip,
  useOpenVisit,
  VisitNotices,
  VisitStatusChip,
} from '../../../components';
import {
  formatCount,
  formatDistance,
  formatShortDate,
} from '../../../domain/formatting';
import { getStoreDistanceM } from '../../../domain/geofence';
import { isVisitEditable } from '../../../domain/visitStatus';
import { selectToday } from '../../../store/deviceSlice';
import { spacing } from '../../../theme';

const AVATAR_SIZE = 44;

/** A visit with its `store`, and the distance from `position`, which may be null. */
export function VisitCard({ visit, position }) {
  const today = useSelector(selectToday);
  const store = visit.store;
  const openVisit = useOpenVisit();
  const distanceM = getStoreDistanceM(store, position);
  const missionCount = visit.missions.length;

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openVisit(visit)} style={styles.summary}>
        <View style={styles.storeRow}>
          <Avatar name={store.name} size={AVATAR_SIZE} />
          <View style={styles.storeTexts}>
            <Text variant="rowTitle">{store.name}</Text>
            {store.address ? (
              <Text variant="caption" numberOfLines={2}>
                {store.address}
              </Text>
            ) : null}
          </View>
          {distanceM !== null && (
            <Text variant="caption">{formatDistance(distanceM)}</Text>
          )}
        </View>
        <ChipRow style={styles.chips}>
          <VisitStatusChip visit={visit} />
          <UnplannedChip visit={visit} />
          {visit.date !== today && (
            <Chip icon="calendar-outline" label={formatShortDate(visit.date)} />
          )}
          {missionCount > 0 && (
            <Chip icon="target" label={formatCount(missionCount, 'mission')} />
          )}
          <FlagChips flags={visit.flags} />
        </ChipRow>
      </Touchable>
      {isVisitEditable(visit) && (
        <View style={styles.actions}>
          <VisitNotices visit={visit} />
          <Button
            title="Continue visit"
            label={`Continue visit, ${store.name}`}
            variant={visit.date === today ? 'primary' : 'secondary'}
            onPress={() => openVisit(visit)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
  summary: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  storeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  storeTexts: { flex: 1, gap: 1 },
  chips: { marginLeft: AVATAR_SIZE + spacing.md },
  actions: { gap: 10, paddingHorizontal: spacing.lg, paddingBottom: 14 },
});
