/** The live totals of Planogram and POP. A `compliancePct` is null until there is an answer. */
import { countWhere } from './collections';
import { calculateVisitScores } from './scoring';
import { findEntry, hasPhoto } from './visitDocument';

export function summarizePlanogram(visitDocument) {
  return {
    answeredCount: visitDocument.planogramAnswers.length,
    expectedCount: visitDocument.configSnapshot.planogramItems.length,
    compliancePct: calculateVisitScores(visitDocument).planogramCompliancePct,
  };
}

export function summarizePop(visitDocument) {
  const answeredCount = countWhere(
    visitDocument.popAnswers,
    answer => answer.correct !== null,
  );
  return {
    answeredCount,
    expectedCount: visitDocument.configSnapshot.popMaterials.length,
    compliancePct:
      answeredCount === 0
        ? null
        : calculateVisitScores(visitDocument).popCompliancePct,
  };
}

/** Returns the first POP material that lacks an answer or its photo, or undefined. */
export function findOpenMaterial(visitDocument) {
  return visitDocument.configSnapshot.popMaterials.find(
    ({ id }) =>
      (findEntry(visitDocument, 'popAnswers', id)?.correct ?? null) === null ||
      !hasPhoto(visitDocument, { ownerId: id }),
  );
}

/** Returns the reference image of the whole planogram when its items have only one, else null. */
export function findSharedImageKey(planogramItems) {
  const imageKeys = new Set(planogramItems.map(item => item.refImageKey));
  imageKeys.delete(null);
  return imageKeys.size === 1 ? [...imageKeys][0] : null;
}
