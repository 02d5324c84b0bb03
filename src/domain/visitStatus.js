/** A started visit stays editable until it is submitted. */
export function isVisitEditable({ status }) {
  return status === 'in_progress' || status === 'completed';
}

export function isVisitDone({ status }) {
  return status === 'submitted' || status === 'synced';
}

/** Returns the progress of a draft that continues from the server's record of `visit`. */
export function createProgress(visit) {
  const { id, storeId, repId, date, status, submissionRevision } = visit;
  return {
    id,
    storeId,
    repId,
    date,
    status,
    submissionRevision,
    skipReason: null,
    skipNote: null,
    ...(visit.isUnplanned && { isUnplanned: true }),
  };
}

/** Returns the status to show: a visit's own, 'rejected', 'missed' or, before check-in, 'unplanned'. */
export function getDisplayStatus(visit, today) {
  if (isVisitEditable(visit) && visit.rejectionNote !== null) {
    return 'rejected';
  }
  if (visit.status === 'planned' && visit.isUnplanned) {
    return 'unplanned';
  }
  if (visit.status === 'planned' && visit.date < today) {
    return 'missed';
  }
  return visit.status;
}
