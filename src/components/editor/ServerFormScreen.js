import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../store/deviceSlice';
import { useExclusiveAction } from '../base/useExclusiveAction';
import { Button } from '../controls/Button';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { Footer } from '../layout/Footer';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';

/**
 * The screen of a `form` from `useSchemaForm` that `onSubmit(values)` sends to the server. It
 * closes when that resolves to true, and its footer shows the form's `root` error.
 */
export function ServerFormScreen({
  header,
  form,
  submitTitle,
  onSubmit,
  children,
}) {
  const isOffline = useSelector(selectIsOffline);
  const navigation = useNavigation();
  const { errors, isDirty, isSubmitting } = form.formState;
  const allowLeave = useDiscardGuard(isDirty);

  async function submitValues(values) {
    // The user can leave while the request is in flight.
    if ((await onSubmit(values)) && navigation.isFocused()) {
      allowLeave();
      navigation.goBack();
    }
  }

  const submitForm = useExclusiveAction(form.handleSubmit(submitValues));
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
