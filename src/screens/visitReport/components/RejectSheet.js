import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useRejectVisitMutation } from '../../../api/reports';
import {
  BottomSheet,
  Button,
  ControlledField,
  LongTextField,
  showToast,
  Text,
  useExclusiveAction,
  useGuardedClose,
} from '../../../components';
import { describeRejection, zRejectionForm } from '../../../domain/visitReport';

/** Asks for a note, and sends `visit` back to its rep. A failure keeps the sheet and the note. */
export function RejectSheet({ visit, onClose }) {
  const { id: visitId, submissionRevision, repName } = visit;
  const [rejectVisit, { isLoading }] = useRejectVisitMutation();
  const { control, watch, handleSubmit, setError } = useForm({
    resolver: zodResolver(zRejectionForm),
    defaultValues: { note: '' },
  });

  const sendRejection = useExclusiveAction(async ({ note }) => {
    const { error } = await rejectVisit({ visitId, submissionRevision, note });
    if (error) {
      setError('note', { message: error.message });
    } else {
      showToast({ title: 'Visit rejected', message: `Sent to ${repName}.` });
      onClose();
    }
  });

  const confirmClose = useGuardedClose(watch('note').trim() !== '', onClose);

  return (
    <BottomSheet
      isOpen
      title="Reject this visit?"
      onClose={confirmClose}
      footer={
        <Button
          variant="danger"
          title="Reject and send back"
          isLoading={isLoading}
          onPress={handleSubmit(sendRejection)}
        />
      }
    >
      <Text color="textSecondary">{describeRejection(visit)}</Text>
      <ControlledField
        as={LongTextField}
        control={control}
        name="note"
        label="Note for the rep"
        isRequired
      />
    </BottomSheet>
  );
}
