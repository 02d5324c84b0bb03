import { useState } from 'react';
import { useRejectVisitMutation } from '../../../src/api/reports';
import {
  describeRejection,
  zRejectionForm,
} from '../../../src/domain/visitReport';
import {
  Button,
  Dialog,
  showToast,
  TextField,
  useDiscardGuard,
} from '../../components';

/** Asks for a note, and sends `visit` back to its rep. A failure keeps the dialog and the note. */
export function RejectDialog({ visit, onRejected, onClose }) {
  const [rejectVisit, { isLoading }] = useRejectVisitMutation();
  const [note, setNote] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const { requestClose, confirmation } = useDiscardGuard(
    note.trim() !== '',
    onClose,
  );

  async function sendRejection() {
    const form = zRejectionForm.safeParse({ note });
    if (!form.success) {
      setErrorMessage(form.error.issues[0].message);
      return;
    }
    const { id: visitId, submissionRevision } = visit;
    const { error } = await rejectVisit({
      visitId,
      submissionRevision,
      ...form.data,
    });
    if (error) {
      setErrorMessage(error.message);
    } else {
      showToast({
        title: 'Visit rejected',
        message: `Sent to ${visit.repName}.`,
      });
      onRejected();
    }
  }

  function sendOnEnter(event) {
    if (
      event.key === 'Enter' &&
      !event.shiftKey &&
      !event.nativeEvent.isComposing
    ) {
      event.preventDefault();
      if (!isLoading) {
        sendRejection();
      }
    }
  }

  return (
    <>
      <Dialog
        title="Reject this visit?"
        onClose={requestClose}
        actions={
          <>
            <Button onClick={requestClose}>Cancel</Button>
            <Button variant="danger" isBusy={isLoading} onClick={sendRejection}>
              Reject and send back
            </Button>
          </>
        }
      >
        <p>{describeRejection(visit)}</p>
        <TextField
          isMultiline
          data-autofocus
          rows={4}
          label="Note for the rep"
          hint="Enter sends. Shift+Enter starts a new line."
          value={note}
          error={errorMessage}
          onChange={setNote}
          onKeyDown={sendOnEnter}
        />
      </Dialog>
      {confirmation}
    </>
  );
}
