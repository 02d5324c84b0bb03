import { useSelector } from 'react-redux';
import { Button, FieldError, Footer } from '../../../components';
import { selectIsOffline } from '../../../store/deviceSlice';

const GONE_CODES = ['upload_expired', 'import_not_found'];

/** The footer of a step that sends a request: its error, and `action` (Button props). */
export function StepFooter({ flow, hint, action, chooseFile }) {
  const isOffline = useSelector(selectIsOffline);
  const { error, isWaiting } = flow;
  return (
    <Footer hint={error ? null : hint}>
      <FieldError message={error?.message} />
      {GONE_CODES.includes(error?.code) ? (
        <Button title="Choose the file again" onPress={chooseFile} />
      ) : (
        <Button {...action} isLoading={isWaiting} isDisabled={isOffline} />
      )}
    </Footer>
  );
}
