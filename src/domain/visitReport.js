// The wording of a supervisor's visit report, on the phone and in the portal.
import { z } from 'zod';
import { countWhere } from './collections';
import { getVisitDurationS } from './flags';
import {
  formatCount,
  formatDateTime,
  formatDistance,
  formatDuration,
  formatTime,
} from './formatting';
import { SKIP_REASON_LABELS } from './labels';
import { formatPhotoPosition } from './photos';
import { isVisitEditable } from './visitStatus';

const EVENTS = {
  planned: { title: 'Planned', icon: 'calendar-outline' },
  in_progress: { title: 'Check-in received', icon: 'login' },
  completed: { title: 'Check-out received', icon: 'logout' },
  submitted: { title: 'Submitted', icon: 'send-outline' },
  synced: { title: 'Fully uploaded', icon: 'cloud-check-outline' },
  rejected: { title: 'Rejected', icon: 'undo-variant', color: 'danger' },
  skipped: { title: 'Skipped', icon: 'store-off-outline', color: 'warning' },
};
const UNSCORED_EVENT = {
  title: 'Second submission, not scored',
  icon: 'content-copy',
  color: 'warning',
};

export const zRejectionForm = z.object({
  note: z.string().trim().min(1, 'Tell the rep what to correct.'),
});

export function describeRejection({ storeName, repName }) {
  return `The visit to ${storeName} goes back to ${repName} with its answers. Its scores leave your reports until it’s submitted again.`;
}

/** Returns the `title`, `subtitle`, `icon` and `color` of an entry of a visit's history. */
export function describeHistoryEntry({
  status,
  userName,
  createdAt,
  unscoredDocument,
}) {
  return {
    ...(unscoredDocument ? UNSCORED_EVENT : EVENTS[status]),
    subtitle: [formatDateTime(createdAt), userName].filter(Boolean).join(' · '),
  };
}

export function describeCheckOut({ checkIn, checkOutAt }) {
  return checkOutAt === null
    ? 'No check-out'
    : `Checked out ${formatTime(checkOutAt)} · ${formatDuration(getVisitDurationS(checkIn, checkOutAt))} in store`;
}

export function describePosition({ checkIn, configSnapshot }) {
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

/** Returns why a visit has no scores or lacks photos, or null. */
export function getStatusNotice(visit) {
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
