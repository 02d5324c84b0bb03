/** Builders of valid report replies for tests. */
import uuid from 'react-native-uuid';
import { zVisitScores } from '../../src/api/generated/schemas';
import { buildVisitDocument, SCORE_TARGETS, TODAY } from './records';

const CHECK_OUT_AT = '2027-01-12T09:20:00.000Z';

/** Returns scores that are null, except for those in `overrides`. */
export function buildScores(overrides) {
  const keys = Object.keys(zVisitScores.shape);
  return { ...Object.fromEntries(keys.map(key => [key, null])), ...overrides };
}

/** Returns a synced visit that is valid both as a list item and as a detail. */
export function buildReportVisit(overrides) {
  const visitDocument = buildVisitDocument({}, { checkOutAt: CHECK_OUT_AT });
  return {
    id: uuid.v4(),
    date: TODAY,
    status: 'synced',
    isUnplanned: false,
    submissionRevision: 0,
    storeId: uuid.v4(),
    storeCode: 'S1',
    storeName: 'Northgate Market',
    groupName: null,
    repId: uuid.v4(),
    repName: 'Test Rep',
    checkInAt: visitDocument.checkIn.at,
    checkOutAt: CHECK_OUT_AT,
    submittedAt: CHECK_OUT_AT,
    scores: buildScores(),
    flags: [],
    rejectionNote: null,
    reviewedAt: null,
    reviewerName: null,
    skipReason: null,
    skipNote: null,
    photoCount: 0,
    document: visitDocument,
    photos: [],
    history: [],
    ...overrides,
  };
}

/** Returns a dashboard with one done visit, whose overall score is 80. */
export function buildDashboard(overrides) {
  const summary = {
    startDate: TODAY,
    endDate: TODAY,
    scores: buildScores({ overallScorePct: 80 }),
    plannedCount: 1,
    doneCount: 1,
    skippedCount: 0,
    unplannedCount: 0,
    flaggedCount: 0,
  };
  return {
    current: summary,
    previous: summary,
    targets: SCORE_TARGETS,
    trendInterval: 'day',
    trend: [summary],
    attentionStores: [],
    flaggedVisits: [],
    hasSubmittedVisits: true,
    ...overrides,
  };
}
