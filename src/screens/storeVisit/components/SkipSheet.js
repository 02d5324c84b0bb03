import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { zSkipReason, zVisitProgress } from '../../../api/generated/schemas';
import {
  BottomSheet,
  Button,
  ControlledField,
  Field,
  SegmentedControl,
  showSaveFailure,
  showToast,
  TextField,
  useExclusiveAction,
  useGuardedClose,
} from '../../../components';
import { SKIP_REASON_LABELS } from '../../../domain/labels';
import { skipVisit } from '../../../store/visitThunks';

const NOTE_MAX_LENGTH = zVisitProgress.shape.skipNote.unwrap().maxLength;

const REASON_OPTIONS = zSkipReason.options.map(value => ({
  value,
  label: SKIP_REASON_LABELS[value],
}));

const skipSchema = z
  .object({
    skipReason: z.enum(zSkipReason.options, 'Choose a reason.'),
    skipNote: z.string().trim(),
  })
  .refine(({ skipReason, skipNote }) => skipReason !== 'other' || skipNote, {
    path: ['skipNote'],
    message: 'Tell your supervisor what happened.',
  });

/** Asks why the rep cannot audit the store, then skips the visit and leaves its screen. */
export function SkipSheet({ visitId, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { control, watch, handleSubmit } = useForm({
    resolver: zodResolver(skipSchema),
    defaultValues: { skipReason: null, skipNote: '' },
  });
  const { field: reason, fieldState } = useController({
    control,
    name: 'skipReason',
    rules: { deps: ['skipNote'] },
  });

  const saveSkip = useExclusiveAction(async ({ skipReason, skipNote }) => {
    try {
      await dispatch(
        skipVisit(visitId, { skipReason, skipNote: skipNote || null }),
      );
      showToast({ title: 'Visit skipped' });
      navigation.goBack();
    } catch (error) {
      showSaveFailure(error);
    }
  });

  const confirmClose = useGuardedClose(
    watch('skipNote').trim() !== '',
    onClose,
  );

  return (
    <BottomSheet
      isOpen
      title="Can’t visit this store?"
      onClose={confirmClose}
      footer={<Button title="Skip visit" onPress={handleSubmit(saveSkip)} />}
    >
      <Field label="Reason" isRequired error={fieldState.error?.message}>
        <SegmentedControl
          label="Reason"
          options={REASON_OPTIONS}
          value={reason.value}
          onChange={reason.onChange}
        />
      </Field>
      <ControlledField
        as={TextField}
        control={control}
        name="skipNote"
        label="Note"
        hint="Your supervisor sees this. You can still check in later."
        isRequired={reason.value === 'other'}
        maxLength={NOTE_MAX_LENGTH}
        multiline
      />
    </BottomSheet>
  );
}
