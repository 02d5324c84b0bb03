import { Link } from 'react-router';
import { formatDate } from '../../../src/domain/formatting';
import { FlagChips } from '../../components';

/** Links to the visit in which a photo was taken. */
export function PhotoOrigin({ visit }) {
  return (
    <>
      <Link to={`/visits/${visit.id}`}>
        {visit.storeName}, {formatDate(visit.date)}
      </Link>
      <div className="secondary">
        {visit.repName} <FlagChips flags={visit.flags} />
      </div>
    </>
  );
}
