import { createAction } from '@reduxjs/toolkit';

/**
 * Mirrors a read from or a commit to the user's database. Each field of the payload is optional:
 * `records`, `isReset`, `removedVisitIds`, `documents`, `drafts`, `draftProgress`, `queueItems`,
 * `pulledAt`, `profile`.
 */
export const localDataChanged = createAction('localDataChanged');

/** Resets all state that belongs to a user. The payload is `{ isExpired }`. */
export const signedOut = createAction('signedOut');
