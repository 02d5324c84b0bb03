import { Banner } from '../../../components';
import { countWhere } from '../../../domain/collections';
import { formatCount } from '../../../domain/formatting';
import { SKIP_REASON_LABELS } from '../../../domain/labels';
import { isVisitEditable } from '../../../domain/visitStatus';

function getNotice(visit) {
  const { status, repName, rejectionNote, photos } = visit;
  if (status === 'skipped') {
    return {
      tone: 'warning',
      icon: 'store-off-outline',
      title: `Skipped: ${SKIP_REASON_LABELS[visit.skipReason]}`,
      message: visit.skipNote,
    };
  }
  if (isVisitEditable(visit) && rejectionNote !== null) {
    return {
      tone: 'danger',
      icon: 'undo-variant',
      title: `Sent back to ${repName}`,
      message: rejectionNote,
    };
  }
  if (status === 'planned' || isVisitEditable(visit)) {
    return {
      icon: 'progress-clock',
      title: 'Not submitted yet',
      message: `Scores appear once ${repName} submits this visit.`,
    };
  }
  const pendingCount = countWhere(photos, ({ state }) => state === 'pending');
  return pendingCount === 0
    ? null
    : {
        icon: 'cloud-upload-outline',
        title: `${formatCount(pendingCount, 'photo')} still to upload`,
        message: 'This report updates when the rep’s phone has synced.',
      };
}

/** Says why a visit has no scores, or lacks photos. */
export function StatusNotice({ visit }) {
  const notice = getNotice(visit);
  return notice && <Banner {...notice} />;
}
