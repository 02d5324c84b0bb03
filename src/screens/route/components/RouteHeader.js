import { PageHeader, ProgressRing } from '../../../components';
import {
  formatCount,
  formatLongDate,
  formatNumber,
} from '../../../domain/formatting';
import { describePlannedCount } from '../../../domain/planning';

export function RouteHeader({
  today,
  visitCount,
  doneCount,
  unplannedCount,
  missionCount,
}) {
  const counts = [
    describePlannedCount({ visitCount, unplannedCount }),
    unplannedCount > 0 && `${formatNumber(unplannedCount)} unplanned`,
    missionCount > 0 && formatCount(missionCount, 'mission'),
  ];
  return (
    <PageHeader
      overline={formatLongDate(today)}
      title="Today’s route"
      subtitle={counts.filter(Boolean).join(' · ')}
      right={
        visitCount > 0 && (
          <ProgressRing
            isOnHeader
            label="Visits done today"
            size={68}
            value={doneCount}
            max={visitCount}
            text={`${doneCount}/${visitCount}`}
          />
        )
      }
    />
  );
}
