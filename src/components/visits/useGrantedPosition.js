import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';

const POSITION_TIMEOUT_MS = 10_000;

/**
 * Returns `{ position, status, refreshPosition }`, refreshed whenever the screen gains focus or
 * returns from the background. It never prompts: `position` is null without the location permission
 * or a fix. `status` is 'locating' at first, then 'finished' or, without the permission, 'forbidden'.
 */
export function useGrantedPosition() {
  const { location, permissions } = useServices();
  const [position, setPosition] = useState(null);
  const [status, setStatus] = useState('locating');

  const refreshPosition = useCallback(async () => {
    const isGranted = (await permissions.check('location')) === 'granted';
    setPosition(
      isGranted
        ? await location.getCurrentPosition({ timeoutMs: POSITION_TIMEOUT_MS })
        : null,
    );
    setStatus(isGranted ? 'finished' : 'forbidden');
  }, [location, permissions]);

  useFocusEffect(
    useCallback(() => {
      refreshPosition();
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          refreshPosition();
        }
      });
      return () => subscription.remove();
    }, [refreshPosition]),
  );

  return { position, status, refreshPosition };
}
