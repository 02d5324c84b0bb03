import { StyleSheet, View } from 'react-native';
import { formatNumber, formatPercent } from '../../domain/formatting';
import { calculateDonePct, calculatePointChange } from '../../domain/reports';
import { spacing } from '../../theme';
import { Text } from '../base/Text';
import { ProgressBar } from '../charts/ProgressBar';
import { PointChange } from '../display/PointChange';
import { Card } from '../layout/Card';

function CountRow({ title, count, caption }) {
  return (
    <View style={styles.row}>
      <Text variant="rowTitle" style={styles.fill}>
        {title}
      </Text>
      <Text variant="value">{formatNumber(count)}</Text>
      <Text variant="caption">{caption}</Text>
    </View>
  );
}

/** A KPI `report`'s planned and unplanned visits, against the previous period; nothing without any. */
export function VisitsDoneCard({ report: { current, previous }, onPress }) {
  const donePct = calculateDonePct(current);
  const previousDonePct = calculateDonePct(previous);
  const hasPlan = donePct !== null;
  const hasUnplanned = current.unplannedCount > 0;
  if (!hasPlan && !hasUnplanned) {
    return null;
  }
  const details = [
    `${formatPercent(donePct)} done`,
    previousDonePct !== null && `was ${formatPercent(previousDonePct)}`,
    current.skippedCount > 0 && `${formatNumber(current.skippedCount)} skipped`,
  ]
    .filter(Boolean)
    .join(' · ');
  const unplannedCaption = `was ${formatNumber(previous.unplannedCount)}`;
  const labels = [
    hasPlan &&
      `Visits done: ${current.doneCount} of ${current.plannedCount} planned, ${details}`,
    hasUnplanned &&
      `Unplanned visits: ${current.unplannedCount}, ${unplannedCaption}`,
  ];
  return (
    <Card
      label={labels.filter(Boolean).join('. ')}
      onPress={onPress}
      style={styles.card}
    >
      {hasPlan && (
        <>
          <CountRow
            title="Visits done"
            count={current.doneCount}
            caption={`of ${formatNumber(current.plannedCount)} planned`}
          />
          <ProgressBar label="Visits done" value={donePct} />
          <View style={styles.row}>
            <Text variant="caption" style={styles.details}>
              {details}
            </Text>
            <PointChange
              change={calculatePointChange(donePct, previousDonePct)}
            />
          </View>
        </>
      )}
      {hasUnplanned && (
        <CountRow
          title="Unplanned visits"
          count={current.unplannedCount}
          caption={`(${unplannedCaption})`}
        />
      )}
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
