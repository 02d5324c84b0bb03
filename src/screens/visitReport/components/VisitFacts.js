import {
  Avatar,
  ChipRow,
  FlagChips,
  ListRow,
  RowGroup,
  UnplannedChip,
  VisitStatusChip,
} from '../../../components';
import { formatDateTime, formatLongDate } from '../../../domain/formatting';
import {
  describeCheckOut,
  describePosition,
} from '../../../domain/visitReport';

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
          <UnplannedChip visit={visit} />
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
