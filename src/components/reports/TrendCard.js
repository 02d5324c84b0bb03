import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCORE_LABELS } from '../../domain/labels';
import {
  describeTrend,
  listTrendPoints,
  TREND_INTERVAL_LABELS,
} from '../../domain/reports';
import { spacing } from '../../theme';
import { Text } from '../base/Text';
import { TrendChart } from '../charts/TrendChart';
import { Card } from '../layout/Card';

/** The trend of the score `scoreKey` in a KPI `report`, with its target and the previous mean. */
export function TrendCard({ report, scoreKey }) {
  const { trend, trendInterval, targets } = report;
  const points = useMemo(
    () => listTrendPoints(trend, scoreKey),
    [trend, scoreKey],
  );
  const title = `${SCORE_LABELS[scoreKey].label} trend`;
  return (
    <Card>
      <View style={styles.titleRow}>
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
        <Text variant="caption">{TREND_INTERVAL_LABELS[trendInterval]}</Text>
      </View>
      {points.length > 0 ? (
        <TrendChart
          key={scoreKey}
          label={title}
          points={points}
          target={targets[scoreKey]}
        />
      ) : (
        <Text color="textSecondary" align="center" style={styles.empty}>
          No visit in this period has this score.
        </Text>
      )}
      <Text variant="small">{describeTrend(report, scoreKey)}</Text>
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
  },
  empty: { paddingVertical: spacing.xl },
});
