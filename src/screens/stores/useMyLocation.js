import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';

const POSITION_TIMEOUT_MS = 15_000;

/**
 * `requestLocation()` leads to `onPosition(position)`. `status` is 'idle', 'locating', 'denied',
 * 'noFix', or 'found' with the found `position`.
 */
export function useMyLocation(onPosition) {
  const { location, permissions } = useServices();
  const [result, setResult] = useState({ status: 'idle' });

  async function requestLocation() {
    setResult({ status: 'locating' });
    if ((await permissions.request('location')) !== 'granted') {
      setResult({ status: 'denied' });
      return;
    }
    const position = await location.getCurrentPosition({
      timeoutMs: POSITION_TIMEOUT_MS,
    });
    setResult({ status: position ? 'found' : 'noFix', position });
    if (position) {
      onPosition(position);
    }
  }

  return { ...result, requestLocation };
}
