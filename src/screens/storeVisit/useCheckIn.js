import { useEffect, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import {
  showSaveFailure,
  showToast,
  useConfirm,
  useLocationPermission,
} from '../../components';
import { getDocumentFlags } from '../../domain/flags';
import { formatDistance } from '../../domain/formatting';
import { createCheckIn } from '../../domain/geofence';
import { FLAG_LABELS } from '../../domain/labels';
import { isSnapshotTooLarge } from '../../domain/requestSize';
import { useServices } from '../../services/ServicesContext';
import { checkIn, selectCurrentSnapshot } from '../../store/visitThunks';

export const POSITION_TIMEOUT_S = 15;

/** Returns the `confirm` options for a check-in that will raise `flags`, or null to ask nothing. */
function createWarning(store, { lat, distanceM, accuracyM }, flags) {
  const flagNames = flags.map(flag => `“${FLAG_LABELS[flag].label}”`);
  const consequence = `If you check in now, the visit is flagged ${flagNames.join(' and ')}.`;
  if (lat === null) {
    return {
      title: 'Your location wasn’t found',
      message: `Check that location is on, or try near a door or window. ${consequence}`,
      confirmLabel: 'Check in without location',
    };
  }
  if (distanceM === null) {
    return null;
  }
  const distance = formatDistance(distanceM);
  const confirmLabel = 'Check in anyway';
  if (flags.includes('location_unverified')) {
    return {
      title: 'Your location isn’t precise enough',
      message: `You’re about ${distance} from the store, give or take ${formatDistance(accuracyM)}. Check that precise location is on. ${consequence}`,
      confirmLabel,
    };
  }
  return flags.includes('outside_geofence')
    ? {
        title: `You’re ${distance} from the store`,
        message: `The area of ${store.name} ends at ${formatDistance(store.geofenceM)}. ${consequence}`,
        confirmLabel,
      }
    : null;
}

/** Returns `{ startCheckIn, cancelCheckIn, isLocating }`. Leaving the screen cancels a check-in. */
export function useCheckIn(visit, store) {
  const dispatch = useDispatch();
  const { getState } = useStore();
  const confirm = useConfirm();
  const { clock, haptics, location } = useServices();
  const requestPermission = useLocationPermission('Allow location to check in');
  const [isLocating, setIsLocating] = useState(false);
  const attemptRef = useRef(null);

  useEffect(() => () => attemptRef.current?.abort(), []);

  async function checkInAt(position, signal) {
    const expectedCheckIn = createCheckIn(store, position, clock.now());
    const flags = getDocumentFlags({
      checkIn: expectedCheckIn,
      checkOutAt: null,
      configSnapshot: { geofenceM: store.geofenceM },
    });
    const warning = createWarning(store, expectedCheckIn, flags);
    if (flags.length > 0) {
      haptics.triggerWarning();
    }
    const isConfirmed =
      !warning || (await confirm({ ...warning, cancelLabel: 'Not now' }));
    if (isConfirmed && !signal.aborted) {
      await dispatch(checkIn(visit.id, position, visit)).catch(showSaveFailure);
    }
  }

  async function runAttempt(signal) {
    if (isSnapshotTooLarge(selectCurrentSnapshot(getState(), visit))) {
      showToast({
        title: 'This visit is too large to upload',
        message:
          'Ask your supervisor to list fewer products or forms for this store.',
        tone: 'danger',
      });
      return;
    }
    if (!(await requestPermission())) {
      return;
    }
    setIsLocating(true);
    const position = await location.getCurrentPosition({
      timeoutMs: POSITION_TIMEOUT_S * 1000,
    });
    if (!signal.aborted) {
      setIsLocating(false);
      await checkInAt(position, signal);
    }
  }

  async function startCheckIn() {
    if (attemptRef.current?.signal.aborted === false) {
      return;
    }
    const attempt = new AbortController();
    attemptRef.current = attempt;
    try {
      await runAttempt(attempt.signal);
    } finally {
      attempt.abort();
    }
  }

  function cancelCheckIn() {
    attemptRef.current.abort();
    setIsLocating(false);
  }

  return { startCheckIn, cancelCheckIn, isLocating };
}
