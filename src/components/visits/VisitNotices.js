import { useSelector } from 'react-redux';
import { SKIP_REASON_LABELS } from '../../domain/labels';
import { isVisitEditable } from '../../domain/visitStatus';
import { selectSubmissionError } from '../../store/visitSelectors';
import { Banner } from '../display/Banner';

/** Tells the rep why `visit` was skipped, rejected by a supervisor or refused by the server. */
export function VisitNotices({ visit }) {
  const submissionError = useSelector(state =>
    selectSubmissionError(state, visit.id),
  );
  const isEditable = isVisitEditable(visit);
  return (
    <>
      {visit.status === 'skipped' && (
        <Banner
          tone="warning"
          icon="store-off-outline"
          title={`Skipped: ${SKIP_REASON_LABELS[visit.skipReason]}`}
          message={visit.skipNote}
        />
      )}
      {isEditable && visit.rejectionNote !== null && (
        <Banner
          tone="danger"
          icon="undo-variant"
          title="Your supervisor sent this back"
          message={visit.rejectionNote}
        />
      )}
      {isEditable && submissionError !== null && (
        <Banner
          tone="danger"
          title="This visit wasn’t accepted"
          message={submissionError}
        />
      )}
    </>
  );
}
