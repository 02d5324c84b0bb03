import { useSelector } from 'react-redux';
import { Banner } from '../../../components';
import {
  formatCount,
  formatNumber,
  formatShortDate,
} from '../../../domain/formatting';
import { selectRecord } from '../../../store/recordSelectors';

const MAXIMUM_LISTED_COUNT = 3;

function describeVisit(state, { storeId, repId, date }) {
  const storeName =
    selectRecord(state, 'stores', storeId)?.name ?? 'This store';
  const repName = selectRecord(state, 'users', repId).displayName;
  return `${storeName} already has a visit on ${formatShortDate(date)} (${repName}).`;
}

/** Names the `existingVisits` that a change would repeat at the same store on the same date. */
export function DuplicateWarning({ existingVisits }) {
  const unlistedCount = existingVisits.length - MAXIMUM_LISTED_COUNT;
  const message = useSelector(state =>
    [
      ...existingVisits
        .slice(0, MAXIMUM_LISTED_COUNT)
        .map(visit => describeVisit(state, visit)),
      ...(unlistedCount > 0
        ? [`And ${formatNumber(unlistedCount)} more.`]
        : []),
    ].join('\n'),
  );
  return (
    <Banner
      tone="warning"
      title={formatCount(existingVisits.length, 'duplicate')}
      message={message}
    />
  );
}
