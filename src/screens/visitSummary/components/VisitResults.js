import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Scorecard } from '../../../components';
import { calculateVisitScores } from '../../../domain/scoring';
import { selectPreviousVisit } from '../../../store/visitSelectors';

/** A visit's scorecard: the server's scores once it has them, and until then the phone's. */
export function VisitResults({ visit, visitDocument }) {
  const previousScore = useSelector(
    state => selectPreviousVisit(state, visit.id)?.scores?.overallScorePct,
  );
  const scores = useMemo(
    () => visit.scores ?? calculateVisitScores(visitDocument),
    [visit.scores, visitDocument],
  );
  return (
    <Scorecard
      visitDocument={visitDocument}
      scores={scores}
      flags={visit.flags}
      previousScore={previousScore}
    />
  );
}
