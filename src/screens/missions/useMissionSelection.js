import { addListener } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { isMissionChange } from '../../api/missions';
import { EMPTY_SELECTION, removeMissions } from '../../domain/missionSelection';

/** Returns the selection in the list of `filter`, which each new filter empties, and its setter. */
export function useMissionSelection(filter) {
  const dispatch = useDispatch();
  const [state, setState] = useState({ filter, selection: EMPTY_SELECTION });

  // A mission that its own screen accepts or deletes leaves this list, so it must not stay selected.
  useEffect(
    () =>
      dispatch(
        addListener({
          matcher: isMissionChange,
          effect({ meta, payload }) {
            const { ids } = meta.arg.originalArgs;
            if (ids && payload.changedCount > 0) {
              setState(current => ({
                ...current,
                selection: removeMissions(current.selection, ids),
              }));
            }
          },
        }),
      ),
    [dispatch],
  );

  return [
    state.filter === filter ? state.selection : EMPTY_SELECTION,
    selection => setState({ filter, selection }),
  ];
}
