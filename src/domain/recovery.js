import { isVisitDone } from './visitStatus';

/** The order of the statuses within one revision. A skipped visit can still be started. */
const STATUS_RANKS = {
  planned: 0,
  skipped: 1,
  in_progress: 1,
  completed: 2,
  submitted: 3,
  synced: 4,
};

/**
 * Returns whether the server lacks work that it had once confirmed. Both arguments are visit
 * records with their documents, and `serverVisit` is undefined when the server returned none.
 */
export function isServerBehind(localVisit, serverVisit) {
  if (!serverVisit) {
    return true;
  }
  const revisionDifference =
    localVisit.submissionRevision - serverVisit.submissionRevision;
  const progressDifference =
    revisionDifference ||
    STATUS_RANKS[localVisit.status] - STATUS_RANKS[serverVisit.status];
  // Since the restore, another phone has submitted this revision.
  const hasOtherSubmission =
    revisionDifference === 0 &&
    isVisitDone(localVisit) &&
    JSON.stringify(localVisit.document) !==
      JSON.stringify(serverVisit.document);
  const isNewer =
    progressDifference === 0 &&
    Date.parse(localVisit.updatedAt) > Date.parse(serverVisit.updatedAt);
  return progressDifference > 0 || hasOtherSubmission || isNewer;
}
