import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Card,
  ChipRow,
  FlagChips,
  PointChange,
  ProgressRing,
  ScoreBars,
  Text,
} from '../../../components';
import { getVisitDurationS } from '../../../domain/flags';
import {
  formatCount,
  formatDuration,
  formatPercent,
  formatTime,
} from '../../../domain/formatting';
import { calculateVisitScores, countTargets } from '../../../domain/scoring';
import { selectPreviousVisit } from '../../../store/visitSelectors';
import { spacing } from '../../../theme';
import { PhotoGrid } from './PhotoGrid';

function describeTimes({ checkIn, checkOutAt }) {
  return checkOutAt === null
    ? `Checked in at ${formatTime(checkIn.at)}`
    : `${formatTime(checkIn.at)} to ${formatTime(checkOutAt)} · ${formatDuration(getVisitDurationS(checkIn, checkOutAt))}`;
}

/** A visit's scorecard: the server's scores once it has them, and until then the phone's. */
export function VisitResults({ visit, visitDocument }) {
  const previousScore = useSelector(
    state =>
      selectPreviousVisit(state, visit.id)?.scores?.overallScorePct ?? null,
  );
  const scores = useMemo(
    () => visit.scores ?? calculateVisitScores(visitDocument),
    [visit.scores, visitDocument],
  );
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
        {visit.flags.length > 0 && (
          <ChipRow>
            <FlagChips flags={visit.flags} />
          </ChipRow>
        )}
      </Card>
      <ScoreBars scores={scores} targets={scoreTargets} />
      <PhotoGrid visitDocument={visitDocument} />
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
