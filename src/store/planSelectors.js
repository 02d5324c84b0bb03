import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from '../domain/collections';
import { compareDates, listWeekDates } from '../domain/dates';
import { countRepLoads, isActiveRep, isVisitPlanned } from '../domain/planning';
import { selectToday } from './deviceSlice';
import { selectRecords, selectSortedRecords } from './recordSelectors';

const selectVisits = state => selectRecords(state, 'visits');

export const selectUsers = state =>
  selectSortedRecords(state, 'users', 'displayName');

export const selectActiveReps = createSelector([selectUsers], users =>
  users.filter(isActiveRep),
);

export const selectVisitsByDate = createSelector([selectVisits], visits =>
  groupBy(visits, 'date'),
);

/** Returns the `weekDates` from the Monday `firstDate`, the reps' `loads` on them, and `visitsByDate`. */
export const selectWeek = createSelector(
  [selectVisitsByDate, (_state, firstDate) => firstDate],
  (visitsByDate, firstDate) => {
    const weekDates = listWeekDates(firstDate);
    return {
      visitsByDate,
      weekDates,
      loads: countRepLoads(visitsByDate, weekDates),
    };
  },
);

/** Returns a store's planned visits of active reps from today on, earliest first. */
export const selectUpcomingVisits = createSelector(
  [selectVisits, selectActiveReps, selectToday, (_state, storeId) => storeId],
  (visits, reps, today, storeId) =>
    visits
      .filter(
        visit =>
          visit.storeId === storeId &&
          isVisitPlanned(visit) &&
          visit.date >= today &&
          reps.some(rep => rep.id === visit.repId),
      )
      .sort((a, b) => compareDates(a.date, b.date)),
);
