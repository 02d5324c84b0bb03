import { StyleSheet, View } from 'react-native';
import { formatNumber, formatPercent } from '../../domain/formatting';
import { calculateDonePct, calculatePointChange } from '../../domain/reports';
import { spacing } from '../../theme';
import { Text } from '../base/Text';
import { ProgressBar } from '../charts/ProgressBar';
import { PointChange } from '../display/PointChange';
import { Card } from '../layout/Card';

/** A KPI `report`'s done and planned visits, against the previous period; nothing without a plan. */
export function VisitsDoneCard({ report: { current, previous }, onPress }) {
  const donePct = calculateDonePct(current);
  const previousDonePct = calculateDonePct(previous);
  const details = [
    `${formatPercent(donePct)} done`,
    previousDonePct !== null && `was ${formatPercent(previousDonePct)}`,
    current.skippedCount > 0 && `${formatNumber(current.skippedCount)} skipped`,
  ]
    .filter(Boolean)
    .join(' · ');
  if (donePct === null) {
    return null;
  }
  return (
    <Card
      label={`Visits done: ${current.doneCount} of ${current.plannedCount} planned, ${details}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.row}>
        <Text variant="rowTitle" style={styles.fill}>
          Visits done
        </Text>
        <Text variant="value">{formatNumber(current.doneCount)}</Text>
        <Text variant="caption">
          of {formatNumber(current.plannedCount)} planned
        </Text>
      </View>
      <ProgressBar label="Visits done" value={donePct} />

      <View style={styles.row}>
        <Text variant="caption" style={styles.details}>
          {details}
        </Text>
        <PointChange change={calculatePointChange(donePct, previousDonePct)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  fill: { flexGrow: 1 },
  details: { flex: 1 },
});
