import { PageHeader, ProgressRing } from '../../../components';
import { formatCount, formatLongDate } from '../../../domain/formatting';

export function RouteHeader({ today, visitCount, doneCount, missionCount }) {
  const counts = [
    visitCount > 0 && formatCount(visitCount, 'visit'),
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
