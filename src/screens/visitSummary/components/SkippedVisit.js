import { ListRow, RowGroup } from '../../../components';
import { formatLongDate, formatTime } from '../../../domain/formatting';

/** What is known of a skipped visit. `visitDocument` is null unless the rep had checked in. */
export function SkippedVisit({ visit, store, visitDocument }) {
  return (
    <RowGroup>
      <ListRow
        icon="storefront-outline"
        title={store.name}
        subtitle={store.address}
      />
      <ListRow
        icon="calendar-outline"
        title={formatLongDate(visit.date)}
        subtitle={
          visitDocument
            ? `Checked in at ${formatTime(visitDocument.checkIn.at)}`
            : 'No check-in'
        }
      />
    </RowGroup>
  );
}
