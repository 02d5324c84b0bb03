import { useServices } from '../../services/ServicesContext';
import { useConfirm } from '../overlays/ConfirmProvider';

/**
 * Returns a function that asks for the location permission, and resolves to whether it is granted.
 * After a refusal it offers the phone's settings, in a dialog called `title`.
 */
export function useLocationPermission(title) {
  const { permissions } = useServices();
  const confirm = useConfirm();

  return async () => {
    if ((await permissions.request('location')) === 'granted') {
      return true;
    }
    const shouldOpenSettings = await confirm({
      title,
      message:
        'Your location shows that you were at the store. Aislemark records it only at check-in and on photos, never in the background.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) {
      await permissions.openSettings();
    }
    return false;
  };
}
