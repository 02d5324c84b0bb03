import {
  Avatar,
  ChipRow,
  FlagChips,
  ListRow,
  RowGroup,
  VisitStatusChip,
} from '../../../components';
import { getVisitDurationS } from '../../../domain/flags';
import {
  formatDateTime,
  formatDistance,
  formatDuration,
  formatLongDate,
  formatTime,
} from '../../../domain/formatting';
import { formatPhotoPosition } from '../../../domain/photos';

function describeCheckOut({ checkIn, checkOutAt }) {
  return checkOutAt === null
    ? 'No check-out'
    : `Checked out ${formatTime(checkOutAt)} · ${formatDuration(getVisitDurationS(checkIn, checkOutAt))} in store`;
}

function describePosition({ checkIn, configSnapshot }) {
  if (checkIn.lat === null) {
    return {
      title: 'No location at check-in',
      subtitle: 'The phone had no position.',
    };
  }
  const details = [
    checkIn.distanceM !== null &&
      `Store area ${formatDistance(configSnapshot.geofenceM)}`,
    checkIn.accuracyM !== null &&
      `Accurate to ${formatDistance(checkIn.accuracyM)}`,
  ];
  return {
    title:
      checkIn.distanceM === null
        ? 'The store had no coordinates'
        : `${formatDistance(checkIn.distanceM)} from the store`,
    subtitle: [
      details.filter(Boolean).join(' · '),
      formatPhotoPosition(checkIn),
    ]
      .filter(Boolean)
      .join('\n'),
  };
}

/** Who made the visit, when and where. It also shows the flags of a visit without a scorecard. */
export function VisitFacts({ visit }) {
  const { document: visitDocument } = visit;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={visit.repName} size={40} />}
        title={visit.repName}
        subtitle={formatLongDate(visit.date)}
      >
        <ChipRow>
          <VisitStatusChip visit={visit} />
          {!visit.scores && <FlagChips flags={visit.flags} />}
        </ChipRow>
      </ListRow>
      {visitDocument && (
        <ListRow
          icon="clock-outline"
          title={`Checked in ${formatDateTime(visitDocument.checkIn.at)}`}
          subtitle={describeCheckOut(visitDocument)}
        />
      )}
      {visitDocument && (
        <ListRow
          icon="map-marker-outline"
          {...describePosition(visitDocument)}
        />
      )}
    </RowGroup>
  );
}
