import { useId } from 'react';
import { Button, Dialog, Notice, useDiscardGuard } from '../../components';
import styles from './addOns.module.css';

/** A form in a dialog. Closing it asks first while `hasText`. */
export function CreationDialog({
  title,
  submitTitle,
  hasText,
  isSaving,
  error,
  onSubmit,
  onClose,
  children,
}) {
  const formId = useId();
  const { requestClose, confirmation } = useDiscardGuard(hasText, onClose);

  function submitForm(event) {
    event.preventDefault();
    onSubmit();
  }

  // Closing during the request would lose the secret of its reply.
  const closeUnlessSaving = () => !isSaving && requestClose();

  return (
    <>
      <Dialog
        title={title}
        onClose={closeUnlessSaving}
        actions={
          <>
            <Button disabled={isSaving} onClick={requestClose}>
              Cancel
            </Button>
            <Button
              type="submit"
              form={formId}
              variant="primary"
              isBusy={isSaving}
            >
              {submitTitle}
            </Button>
          </>
        }
      >
        <form
          id={formId}
          className={styles.form}
          noValidate
          onSubmit={submitForm}
        >
          {children}
          {error && <Notice tone="danger">{error.message}</Notice>}
        </form>
      </Dialog>
      {confirmation}
    </>
  );
}
