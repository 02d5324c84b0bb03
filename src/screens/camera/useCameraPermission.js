import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';

function reportFailure(error) {
  console.warn('Reading the camera permission failed.', error);
  return 'denied';
}

/** Asks for the camera at once. `status` is null until the user answers, and follows Settings. */
export function useCameraPermission() {
  const { permissions } = useServices();
  const [status, setStatus] = useState(null);

  const requestPermission = useCallback(
    () => permissions.request('camera').catch(reportFailure).then(setStatus),
    [permissions],
  );

  useEffect(() => {
    requestPermission();
    // Only a grant counts: on Android `check` cannot tell 'blocked' from 'denied', and both
    // systems restart an app that loses a permission.
    const subscription = AppState.addEventListener('change', async appState => {
      if (
        appState === 'active' &&
        (await permissions.check('camera').catch(reportFailure)) === 'granted'
      ) {
        setStatus('granted');
      }
    });
    return () => subscription.remove();
  }, [permissions, requestPermission]);

  return { status, requestPermission };
}
