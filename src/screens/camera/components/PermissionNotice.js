import {
  Button,
  EmptyState,
  Footer,
  Screen,
  ScrollBody,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';

/** Explains a camera permission whose `status` is 'denied', which can be asked again, or 'blocked'. */
export function PermissionNotice({ header, status, onRequest }) {
  const { permissions } = useServices();
  const canRequest = status === 'denied';
  const nextStep = canRequest
    ? 'Allow access to take this photo.'
    : 'Turn it on for Aislemark in Settings.';
  return (
    <Screen
      header={header}
      footer={
        <Footer>
          {canRequest && <Button title="Allow camera" onPress={onRequest} />}
          <Button
            title="Open Settings"
            variant={canRequest ? 'text' : 'primary'}
            onPress={() => permissions.openSettings()}
          />
        </Footer>
      }
    >
      <ScrollBody>
        <EmptyState
          icon="camera-off-outline"
          tone="warning"
          title="Camera access is off"
          message={`Photo tasks can’t be finished without the camera. ${nextStep}`}
        />
      </ScrollBody>
    </Screen>
  );
}
