import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../domain/formatting';
import { SCORE_LABELS } from '../../domain/labels';
import { summarizeKpi } from '../../domain/reports';
import { spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { PointChange } from '../display/PointChange';
import { Card } from '../layout/Card';

/** The mean of the score `scoreKey` in a KPI `report`, against the previous period. */
export function KpiTile({ report, scoreKey, ...cardProps }) {
  const { label, icon } = SCORE_LABELS[scoreKey];
  const { score, change, isMissed, description } = summarizeKpi(
    report,
    scoreKey,
  );
  return (
    <Card {...cardProps} label={description} style={styles.tile}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={18} color="primary" />
        <Text variant="caption" style={styles.title}>
          {label}
        </Text>
        {isMissed && <Icon name="alert" size={14} color="targetMissed" />}
      </View>
      <View style={styles.figureRow}>
        <Text
          variant="figure"
          color={score === null ? 'textSecondary' : 'text'}
        >
          {formatPercent(score)}
        </Text>
        <PointChange change={change} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
