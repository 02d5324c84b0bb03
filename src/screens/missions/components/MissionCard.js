import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  Checkbox,
  Chip,
  ChipRow,
  Icon,
  Skeleton,
  Text,
  Touchable,
} from '../../../components';
import { formatMoney } from '../../../domain/formatting';
import { MISSION_RULE_LABELS } from '../../../domain/labels';
import { describeMissionProgress } from '../../../domain/missions';
import { selectOrganization } from '../../../store/sessionSlice';
import { spacing } from '../../../theme';

/** A mission that opens its details. With `onToggle`, it has a checkbox. */
export function MissionCard({ mission, isSelected, onToggle }) {
  const navigation = useNavigation();
  const currency = useSelector(state => selectOrganization(state).currency);
  const { id, title, storeName, salesAtRisk } = mission;
  const progress = describeMissionProgress(mission);
  return (
    <Card style={styles.card}>
      {onToggle && (
        <View style={styles.checkbox}>
          <Checkbox
            isLabelHidden
            label={`${title}, ${storeName}`}
            value={isSelected}
            onChange={onToggle}
          />
        </View>
      )}
      <Touchable
        onPress={() => navigation.navigate('MissionDetail', { missionId: id })}
        style={[styles.content, !onToggle && styles.withoutCheckbox]}
      >
        <View style={styles.heading}>
          <View style={styles.titles}>
            <Text variant="rowTitle">{title}</Text>
            <Text variant="caption">{storeName}</Text>
          </View>
          {salesAtRisk !== null && (
            <View style={styles.risk}>
              <Text variant="value">
                {formatMoney(salesAtRisk, currency, { isRounded: true })}
              </Text>
              <Text variant="caption">at risk</Text>
            </View>
          )}
        </View>
        <ChipRow>
          <Chip {...MISSION_RULE_LABELS[mission.rule]} />
          <Text variant="caption">{mission.reason}</Text>
        </ChipRow>
        {progress && (
          <View style={styles.progress}>
            <Icon name={progress.icon} size={16} color={progress.color} />
            <Text
              variant="caption"
              color={progress.color}
              numberOfLines={2}
              style={styles.titles}
            >
              {progress.text}
            </Text>
          </View>
        )}
      </Touchable>
    </Card>
  );
}

/** Stands in for a mission whose page, `query`, is loading or failed to load. */
export function PendingMissionCard({ query }) {
  return (
    <Card style={styles.pending}>
      {query.isError ? (
        <Button
          variant="text"
          icon="refresh"
          title="This didn’t load. Retry"
          onPress={() => query.refetch()}
        />
      ) : (
        <>
          <Skeleton width="65%" height={14} />
          <Skeleton width="35%" height={10} />
          <Skeleton width="50%" height={20} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  checkbox: { padding: spacing.xs },
  content: {
    flex: 1,
    gap: spacing.sm,
    paddingVertical: 14,
    paddingRight: spacing.lg,
  },
  withoutCheckbox: { paddingLeft: spacing.lg },
  heading: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1, gap: 1 },
  risk: { alignItems: 'flex-end', gap: 1 },
  progress: { flexDirection: 'row', gap: 6 },
  pending: { justifyContent: 'center', minHeight: 98 },
});
