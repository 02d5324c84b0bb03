import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

// Below this window width, the full-size ring makes each line beside it wrap.
const COMPACT_WIDTH = 360;

function describeTimes({ checkIn, checkOutAt }, separator) {
  return checkOutAt === null
    ? `Checked in at ${formatTime(checkIn.at)}`
    : `${formatTime(checkIn.at)} to ${formatTime(checkOutAt)}${separator}${formatDuration(getVisitDurationS(checkIn, checkOutAt))}`;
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
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;

  return (
    <>
      <Card>
        <View style={[styles.overview, isCompact && styles.compact]}>
          <ProgressRing
            label="Overall score"
            size={isCompact ? 88 : 112}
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
            <Text variant="caption">
              {describeTimes(visitDocument, isCompact ? '\n' : ' · ')}
            </Text>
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
  compact: { gap: spacing.sm },
  texts: { flex: 1, gap: 6 },
});
