import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../domain/formatting';
import { SCORE_LABELS } from '../../domain/labels';
import { formatDateRange } from '../../domain/periods';
import { isBelowTarget, listTrendPoints } from '../../domain/reports';
import { spacing } from '../../theme';
import { Text } from '../base/Text';
import { TrendChart } from '../charts/TrendChart';
import { Card } from '../layout/Card';

const INTERVAL_LABELS = { day: 'By visit day', week: 'By week' };
const DEFINITIONS = {
  overallScorePct: 'Overall is the mean of a visit’s scores.',
  scorecardCompliancePct:
    'Scorecard compliance is the share of its targets that a visit meets.',
};

/** The trend of the score `scoreKey` in a KPI `report`, with its target and the previous mean. */
export function TrendCard({ report, scoreKey }) {
  const { trend, trendInterval, targets, current, previous } = report;
  const points = useMemo(
    () => listTrendPoints(trend, scoreKey),
    [trend, scoreKey],
  );
  const title = `${SCORE_LABELS[scoreKey].label} trend`;
  const previousScore = previous.scores[scoreKey];
  const previousRange = formatDateRange({
    from: previous.startDate,
    to: previous.endDate,
  });
  const notes = [
    DEFINITIONS[scoreKey],
    isBelowTarget(current.scores[scoreKey], targets[scoreKey]) &&
      `Below the ${formatPercent(targets[scoreKey])} target.`,
    previousScore === null
      ? `No score to compare with in ${previousRange}.`
      : `Compared with ${formatPercent(previousScore)} in ${previousRange}.`,
  ];
  return (
    <Card>
      <View style={styles.titleRow}>
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
        <Text variant="caption">{INTERVAL_LABELS[trendInterval]}</Text>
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
      <Text variant="small">{notes.filter(Boolean).join(' ')}</Text>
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
