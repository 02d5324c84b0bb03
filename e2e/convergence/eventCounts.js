/** The faults and user actions that a run must contain at least once each. */
const EVENT_KINDS = [
  'droppedRequest',
  'droppedReply',
  'unansweredRequest',
  'delayedRequest',
  'delayedReply',
  'concurrentDuplicate',
  'lateDuplicate',
  'truncatedUpload',
  'truncatedReply',
  'loginPage',
  'crashDuringRequest',
  'crashDuringStorageCall',
  'airplaneMode',
  'signOut',
  'serverKill',
  'databaseDisconnect',
  'rejection',
  'reassignment',
  'visitDeletion',
  'workOnDeletedVisit',
  'catalogEdit',
  'storeDeletion',
  'productDeletion',
  'missionAnswer',
  'unplannedVisit',
  'skip',
  'resumedSkip',
  'retakenPhoto',
];

export function createEventCounts() {
  const counts = Object.fromEntries(EVENT_KINDS.map(kind => [kind, 0]));
  return {
    counts,
    countEvent(kind) {
      counts[kind] += 1;
    },
    listMissingKinds: () => EVENT_KINDS.filter(kind => counts[kind] === 0),
  };
}
