import { Button, EmptyState } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

const REASON = 'Photo tasks can’t be finished without the camera.';

/** Explains a camera permission whose `status` is 'denied', which can be asked again, or 'blocked'. */
export function PermissionNotice({ status, onRequest }) {
  const { permissions } = useServices();
  const settingsAction = {
    title: 'Open Settings',
    onPress: () => permissions.openSettings(),
  };
  const isBlocked = status === 'blocked';
  return (
    <>
      <EmptyState
        icon="camera-off-outline"
        tone="warning"
        title="Camera access is off"
        message={
          isBlocked
            ? `${REASON} Turn it on for Aislemark in Settings.`
            : `${REASON} Allow access to take this photo.`
        }
        action={
          isBlocked
            ? settingsAction
            : { title: 'Allow camera', onPress: onRequest }
        }
      />
      {!isBlocked && <Button {...settingsAction} variant="text" />}
    </>
  );
}
