/** The actions on missions, and the wording of their lists and results. */

import { formatCount, formatShortDate } from './formatting';
import { MISSION_RULE_LABELS, MISSION_STATUS_LABELS } from './labels';

export const MISSION_ACTIONS = {
  accept: { title: 'Accept', result: 'accepted' },
  assign: { title: 'Assign', result: 'assigned' },
  unassign: { title: 'Unassign', result: 'unassigned' },
  dismiss: { title: 'Delete', result: 'deleted' },
};

/** By open status. */
export const MAIN_MISSION_ACTIONS = {
  suggested: 'accept',
  accepted: 'assign',
  assigned: 'unassign',
};

export const MISSION_RULE_OPTIONS = Object.entries(MISSION_RULE_LABELS).map(
  ([value, { label }]) => ({ value, label }),
);

const EMPTY_LIST_MESSAGES = {
  suggested:
    'Import a sales or stock file to find the shelves that need a rep.',
  accepted: 'Accept suggested missions, then assign them to visits from here.',
  assigned:
    'Missions that you assign to a visit wait here until a rep does them.',
  done: 'Completed missions appear here with the rep’s note and photos.',
  dismissed:
    'A deleted mission is suggested again only by newer sales figures.',
};

export const isOpenStatus = status => status in MAIN_MISSION_ACTIONS;

/**
 * Returns the `icon`, `title` and `message` of an empty list of `status`, and its `nextStep`:
 * 'clearFilters', 'showAccepted', 'importSales' or null. `statusCounts` is undefined while it loads.
 */
export function describeEmptyList(status, statusCounts, isFiltered) {
  const title = `No ${MISSION_STATUS_LABELS[status].label.toLowerCase()} missions`;
  if (isFiltered) {
    return {
      icon: 'magnify',
      title: `${title} match`,
      message: 'Try another tab, or widen your search.',
      nextStep: 'clearFilters',
    };
  }
  if (
    ['suggested', 'assigned'].includes(status) &&
    statusCounts?.accepted > 0
  ) {
    return {
      icon: 'target',
      title,
      message: `${formatCount(statusCounts.accepted, 'accepted mission is', 'accepted missions are')} waiting for a visit.`,
      nextStep: 'showAccepted',
    };
  }
  return {
    icon: 'target',
    title,
    message: EMPTY_LIST_MESSAGES[status],
    nextStep: status === 'suggested' ? 'importSales' : null,
  };
}

/** Returns the confirmation for deleting `count` missions of `status`. */
export function describeDeletion(status, count) {
  return {
    title: `Delete ${formatCount(count, 'mission')}?`,
    message: `${status === 'assigned' ? 'A deleted mission leaves its visit, and' : 'A deleted mission'} is suggested again only by newer sales figures.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}

/** Returns the toast for the `{ data, error }` of `action` on `selectedCount` missions. */
export function describeMissionChange(action, selectedCount, { data, error }) {
  const { title, result } = MISSION_ACTIONS[action];
  if (error) {
    return {
      tone: 'danger',
      title: `Couldn’t ${title.toLowerCase()} ${formatCount(selectedCount, 'mission')}`,
      message: error.message,
    };
  }
  const { changedCount, unchanged } = data;
  const countText =
    changedCount === 0 ? 'No missions' : formatCount(changedCount, 'mission');
  return {
    tone: unchanged.length === 0 ? 'success' : 'warning',
    title: `${countText} ${result}`,
    message: unchanged.map(({ message }) => message).join(' '),
  };
}

/** Words a mission's visit: "Ana Silva, Jan 12". */
export function describeMissionVisit({ repName, date }) {
  return `${repName}, ${formatShortDate(date)}`;
}

/** Returns the line on where a mission stands, as `{ icon, color, text }`, or null. */
export function describeMissionProgress({ status, visit, result }) {
  if (status === 'assigned') {
    return {
      icon: 'calendar-check-outline',
      color: 'primary',
      text: describeMissionVisit(visit),
    };
  }
  if (!result) {
    return null;
  }
  if (!result.done) {
    return {
      icon: 'alert',
      color: 'warning',
      text: `Not done: ${result.note}`,
    };
  }
  const { length: photoCount } = result.photos;
  const details = [
    describeMissionVisit(result.visit),
    photoCount > 0 && formatCount(photoCount, 'photo'),
    result.note,
  ];
  return {
    icon: 'check-circle',
    color: 'success',
    text: details.filter(Boolean).join(' · '),
  };
}
