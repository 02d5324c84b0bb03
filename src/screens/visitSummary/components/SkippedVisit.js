import { ListRow, RowGroup } from '../../../components';
import { formatDateTime, formatLongDate } from '../../../domain/formatting';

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
            ? `Checked in ${formatDateTime(visitDocument.checkIn.at)}`
            : 'No check-in'
        }
      />
    </RowGroup>
  );
}
