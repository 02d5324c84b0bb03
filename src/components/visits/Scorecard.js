import { StyleSheet, View } from 'react-native';
import { getVisitDurationS } from '../../domain/flags';
import {
  formatCount,
  formatDuration,
  formatPercent,
  formatTime,
} from '../../domain/formatting';
import { countTargets } from '../../domain/scoring';
import { spacing } from '../../theme';
import { Text } from '../base/Text';
import { ProgressRing } from '../charts/ProgressRing';
import { ChipRow } from '../display/ChipRow';
import { PointChange } from '../display/PointChange';
import { Card } from '../layout/Card';
import { FlagChips } from './FlagChips';
import { ScoreBars } from './ScoreBars';

function describeTimes({ checkIn, checkOutAt }) {
  return checkOutAt === null
    ? `Checked in at ${formatTime(checkIn.at)}`
    : `${formatTime(checkIn.at)} to ${formatTime(checkOutAt)} · ${formatDuration(getVisitDurationS(checkIn, checkOutAt))}`;
}

/** A visit's `scores` against the targets in its document, and its overall `previousScore`. */
export function Scorecard({
  visitDocument,
  scores,
  flags,
  previousScore = null,
}) {
  const { scoreTargets } = visitDocument.configSnapshot;
  const { metCount, applicableCount } = countTargets(scores, scoreTargets);
  const { overallScorePct } = scores;

  return (
    <>
      <Card>
        <View style={styles.overview}>
          <ProgressRing
            label="Overall score"
            size={112}
            value={overallScorePct}
            text={formatPercent(overallScorePct)}
            caption="Overall"
          />
          <View style={styles.texts}>
            <Text variant="header">
              {applicableCount === 0
                ? 'No targets apply'
                : `${metCount} of ${formatCount(applicableCount, 'target')} met`}
            </Text>
            <Text variant="caption">{describeTimes(visitDocument)}</Text>
            {overallScorePct !== null && previousScore !== null && (
              <PointChange
                change={overallScorePct - previousScore}
                suffix="on last visit"
              />
            )}
          </View>
        </View>
        {flags.length > 0 && (
          <ChipRow>
            <FlagChips flags={flags} />
          </ChipRow>
        )}
      </Card>
      <ScoreBars scores={scores} targets={scoreTargets} />
    </>
  );
}

const styles = StyleSheet.create({
  overview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  texts: { flex: 1, gap: 6 },
});
