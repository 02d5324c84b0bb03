import { useId, useState } from 'react';
import { Button, Dialog, Notice } from '../../components';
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
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function submitForm(event) {
    event.preventDefault();
    setIsConfirmingClose(false);
    onSubmit();
  }

  // Closing during the request would lose the secret of its reply.
  function requestClose() {
    if (hasText) {
      setIsConfirmingClose(!isSaving);
    } else {
      onClose();
    }
  }

  return (
    <Dialog
      title={title}
      onClose={requestClose}
      actions={
        <>
          <Button disabled={isSaving} onClick={onClose}>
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
        {isConfirmingClose && (
          <Notice
            tone="warning"
            action={<Button onClick={onClose}>Discard</Button>}
          >
            Discard what you typed?
          </Notice>
        )}
      </form>
    </Dialog>
  );
}
