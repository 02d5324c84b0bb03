import { useState } from 'react';
import { useNavigate } from 'react-router';
import { useGetVisitReportQuery } from '../../../src/api/reports';
import { useReviewVisitMutation } from '../../../src/api/review';
import { formatNumber } from '../../../src/domain/formatting';
import { isVisitDone } from '../../../src/domain/visitStatus';
import { Button, showToast } from '../../components';
import { RejectDialog } from './RejectDialog';
import { areShortcutsEnabled } from './shortcutSetting';
import { useShortcuts } from './useShortcuts';
import { useVisitQueue } from './useVisitQueue';
import styles from './visit.module.css';

function ShortcutButton({ shortcut, children, ...props }) {
  const activeShortcut = areShortcutsEnabled() ? shortcut : undefined;
  return (
    <Button
      aria-keyshortcuts={activeShortcut}
      disabled={!props.onClick}
      {...props}
    >
      {children}
      {activeShortcut && (
        <kbd aria-hidden className={styles.key}>
          {activeShortcut}
        </kbd>
      )}
    </Button>
  );
}

/** Loads a visit and its thumbnails before it is opened. */
function VisitPrefetch({ visitId }) {
  const { currentData } = useGetVisitReportQuery(visitId);
  return currentData?.photos.map(
    ({ id, urls }) =>
      urls && <img key={id} hidden alt="" src={urls.thumbnailUrl} />,
  );
}

/** Steps through `list`, and reviews or rejects `visit`, which is undefined while it loads. */
export function ReviewControls({ visitId, visit, list }) {
  const navigate = useNavigate();
  const queue = useVisitQueue(visitId, list.selection);
  const { previousId, nextId, position, totalCount } = queue;
  const [reviewVisit, { isLoading: isSaving }] = useReviewVisitMutation();
  // A rejection applies to the revision that was on screen, even if a live update replaces it.
  const [rejectedVisit, setRejectedVisit] = useState(null);

  const openVisit = id => navigate(list.getVisitPath(id), { replace: true });

  function continueReview() {
    setRejectedVisit(null);
    // The user may have opened another page while the request was pending.
    if (!window.location.pathname.endsWith(visitId)) {
      return;
    }
    if (nextId) {
      openVisit(nextId);
    } else if (position) {
      navigate(list.listPath);
    }
  }

  async function saveReview(isReviewed) {
    const { submissionRevision } = visit;
    const { error } = await reviewVisit({
      visitId,
      submissionRevision,
      isReviewed,
    });
    if (error) {
      showToast({
        tone: 'danger',
        title: 'Couldn’t save the review',
        message: error.message,
      });
    } else if (isReviewed) {
      showToast({ title: `${visit.storeName} reviewed` });
      continueReview();
    }
  }

  const isDone = Boolean(visit) && isVisitDone(visit);
  const isReviewed = Boolean(visit?.reviewedAt);
  const enableIf = (condition, handler) => (condition ? handler : undefined);
  const openPrevious = enableIf(previousId, () => openVisit(previousId));
  const openNext = enableIf(nextId, () => openVisit(nextId));
  const canDecide = isDone && !queue.isLoading;
  const markReviewed = enableIf(canDecide, () => saveReview(true));
  const undoReview = enableIf(isReviewed, () => saveReview(false));
  const startRejection = enableIf(canDecide, () => setRejectedVisit(visit));
  useShortcuts(
    isSaving
      ? {}
      : {
          k: openPrevious,
          arrowleft: openPrevious,
          j: openNext,
          arrowright: openNext,
          r: markReviewed,
          u: undoReview,
          x: startRejection,
        },
  );

  return (
    <div className={`${styles.controls} screen-only`}>
      {queue.error && (
        <Button variant="text" icon="refresh" onClick={queue.refetch}>
          Reload the list
        </Button>
      )}
      <span role="status" className="secondary">
        {position && `${formatNumber(position)} of ${formatNumber(totalCount)}`}
      </span>
      <ShortcutButton shortcut="K" onClick={openPrevious}>
        Previous
      </ShortcutButton>
      <ShortcutButton shortcut="J" onClick={openNext}>
        Next
      </ShortcutButton>
      <ShortcutButton shortcut="X" onClick={startRejection}>
        Reject
      </ShortcutButton>
      {isReviewed ? (
        <ShortcutButton shortcut="U" isBusy={isSaving} onClick={undoReview}>
          Undo review
        </ShortcutButton>
      ) : (
        <ShortcutButton
          shortcut="R"
          variant="primary"
          icon="check"
          isBusy={isSaving}
          onClick={markReviewed}
        >
          Mark reviewed
        </ShortcutButton>
      )}
      {nextId && <VisitPrefetch visitId={nextId} />}
      {rejectedVisit && (
        <RejectDialog
          visit={rejectedVisit}
          onRejected={continueReview}
          onClose={() => setRejectedVisit(null)}
        />
      )}
    </div>
  );
}
