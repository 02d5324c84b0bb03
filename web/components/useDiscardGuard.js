import { useState } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { DISCARD_CONFIRMATION } from '../../src/domain/recordForms';
import { ConfirmDialog } from './ConfirmDialog';

/**
 * Asks before closing a dialog, going back or reloading loses typed text. Returns `requestClose`,
 * to use in place of `onClose`, and the `confirmation` element to render beside the dialog.
 */
export function useDiscardGuard(hasChanges, onClose) {
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  // A modal dialog covers every link, so only Back and Forward are the user's navigation.
  const blocker = useBlocker(
    ({ historyAction }) => hasChanges && historyAction === 'POP',
  );
  useBeforeUnload(event => hasChanges && event.preventDefault());
  const isBlocked = blocker.state === 'blocked';

  function discardChanges() {
    if (isBlocked) {
      blocker.proceed();
    }
    onClose();
  }

  function keepEditing() {
    if (isBlocked) {
      blocker.reset();
    }
    setIsCloseRequested(false);
  }

  return {
    requestClose: () => (hasChanges ? setIsCloseRequested(true) : onClose()),
    confirmation: (isCloseRequested || isBlocked) && (
      <ConfirmDialog
        {...DISCARD_CONFIRMATION}
        onConfirm={discardChanges}
        onCancel={keepEditing}
      />
    ),
  };
}
