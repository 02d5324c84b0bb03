import uuid from 'react-native-uuid';
import { createUnsavedVisit } from '../../src/domain/unplannedVisits';
import { isVisitEditable } from '../../src/domain/visitStatus';
import { selectStores } from '../../src/store/catalogSelectors';
import { selectToday } from '../../src/store/deviceSlice';
import { selectOwnVisits, selectVisit } from '../../src/store/visitSelectors';
import {
  checkIn,
  checkOut,
  skipVisit,
  submitVisit,
} from '../../src/store/visitThunks';
import { createActor, save } from './actor';
import { createAnswerSteps } from './answers';

const POSITION = { lat: 45.5, lng: -122.6, accuracyM: 8, isMocked: false };
const SKIP_PROBABILITY = 0.1;
const UNPLANNED_PROBABILITY = 0.25;

/** Returns a rep who corrects rejected visits, and starts others while `context.isStartingWork()`. */
export function createRep(context, phone) {
  const { random, ledger, countEvent, isStartingWork } = context;
  const getVisit = ({ id }) => phone.select(selectVisit, id);
  const hasStatus = (visit, status) => () => getVisit(visit)?.status === status;

  function* checkInTo(visit, unsavedVisit) {
    yield* save(
      checkIn(visit.id, POSITION, unsavedVisit),
      hasStatus(visit, 'in_progress'),
    );
    visit.skipNote = null;
    if (ledger.records.get(visit.id)?.isDeleted) {
      countEvent('workOnDeletedVisit');
    }
  }

  /** Returns whether the rep comes back to the visit. */
  function* skip(visit) {
    const skipNote = `Closed ${random.drawInteger(0, 1e6)}`;
    yield* save(
      skipVisit(visit.id, { skipReason: 'closed', skipNote }),
      hasStatus(visit, 'skipped'),
    );
    visit.skipNote = skipNote;
    countEvent('skip');
    if (random.drawBoolean()) {
      return false;
    }
    for (let count = random.drawInteger(0, 6); count > 0; count -= 1) {
      yield;
    }
    countEvent('resumedSkip');
    return true;
  }

  function* checkOutAndSubmit(visit, steps) {
    yield* save(checkOut(visit.id), hasStatus(visit, 'completed'));
    if (random.drawBoolean(0.3)) {
      yield* steps.correctAnswers();
    }
    yield* save(submitVisit(visit.id), () => {
      const current = getVisit(visit);
      return (
        !isVisitEditable(current) ||
        current.submissionRevision > visit.submissionCount
      );
    });
    visit.submissionCount += 1;
  }

  function* auditVisit(visit, unsavedVisit) {
    if (
      !unsavedVisit &&
      random.drawBoolean(SKIP_PROBABILITY) &&
      !(yield* skip(visit))
    ) {
      return;
    }
    yield* checkInTo(visit, unsavedVisit);
    const steps = createAnswerSteps(context, phone, visit);
    yield* steps.countShelf();
    if (random.drawBoolean(SKIP_PROBABILITY)) {
      if (!(yield* skip(visit))) {
        return;
      }
      yield* checkInTo(visit);
    }
    yield* steps.answerOtherTasks();
    yield* checkOutAndSubmit(visit, steps);
  }

  function auditUnplannedVisit() {
    const unsavedVisit = createUnsavedVisit({
      id: uuid.v4(),
      storeId: random.drawItem(phone.select(selectStores)).id,
      repId: phone.user.id,
      date: phone.select(selectToday),
    });
    countEvent('unplannedVisit');
    const visit = ledger.addVisit(unsavedVisit.id, phone.user.id, true);
    return auditVisit(visit, unsavedVisit);
  }

  function* correctVisit(visit) {
    countEvent('rejection');
    const steps = createAnswerSteps(context, phone, visit);
    yield* steps.correctAnswers();
    yield* checkOutAndSubmit(visit, steps);
  }

  return createActor(phone, () => {
    const visits = phone.select(selectOwnVisits);
    const rejectedVisit = visits.find(
      visit => isVisitEditable(visit) && visit.rejectionNote !== null,
    );
    if (rejectedVisit) {
      return correctVisit(ledger.visits.get(rejectedVisit.id));
    }
    const plannedVisit = random.drawItem(
      visits.filter(
        ({ id, status }) => status === 'planned' && !ledger.visits.has(id),
      ),
    );
    if (!plannedVisit || !isStartingWork()) {
      return null;
    }
    return random.drawBoolean(UNPLANNED_PROBABILITY)
      ? auditUnplannedVisit()
      : auditVisit(ledger.addVisit(plannedVisit.id, phone.user.id));
  });
}
