import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../store/deviceSlice';
import { useExclusiveAction } from '../base/useExclusiveAction';
import { Button } from '../controls/Button';
import { Footer } from '../layout/Footer';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';

/**
 * The screen of a `form` from `useSchemaForm` that `onSubmit(values)` sends to the server. The
 * footer shows the form's `root` error, and that the button needs a connection.
 */
export function ServerFormScreen({
  header,
  form,
  submitTitle,
  onSubmit,
  children,
}) {
  const isOffline = useSelector(selectIsOffline);
  const submitForm = useExclusiveAction(form.handleSubmit(onSubmit));
  const { errors, isSubmitting } = form.formState;
  const errorHint =
    Object.keys(errors).length > 0 &&
    (errors.root?.message ?? 'Correct the marked fields.');

  return (
    <Screen
      header={header}
      footer={
        <Footer
          hint={
            isOffline ? 'You’re offline. This needs a connection.' : errorHint
          }
          hintColor={isOffline ? 'warning' : 'danger'}
        >
          <Button
            title={submitTitle}
            isLoading={isSubmitting}
            isDisabled={isOffline}
            onPress={() => submitForm()}
          />
        </Footer>
      }
    >
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
