import { useState } from 'react';
import {
  SelectSheet,
  useConfirm,
  useExclusiveAction,
  useGuardedClose,
  useSaveEdits,
} from '../../../components';

/**
 * Picks many of `options` and saves `createEdit(value)` for each. `describeResult(count)` titles
 * the toast. `describeRemoval(count)`, if given, returns the confirmation's `title` and `message`.
 */
export function BulkSheet({
  title,
  emptyTitle,
  options,
  createEdit,
  describeResult,
  describeRemoval,
  onClose,
}) {
  const confirm = useConfirm();
  const saveEdits = useSaveEdits();
  const [chosenValues, setChosenValues] = useState([]);
  const [isSaving, setIsSaving] = useState(false);

  const applySelection = useExclusiveAction(async () => {
    // A sync may have removed options since they were chosen.
    const optionValues = new Set(options.map(option => option.value));
    const edits = chosenValues
      .filter(value => optionValues.has(value))
      .map(createEdit);
    const isConfirmed =
      !describeRemoval ||
      (await confirm({
        ...describeRemoval(edits.length),
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed) {
      setIsSaving(true);
      const isSaved = await saveEdits(edits, describeResult(edits.length));
      setIsSaving(false);
      if (isSaved) {
        onClose();
      }
    }
  });

  const confirmClose = useGuardedClose(chosenValues.length > 0, onClose);

  return (
    <SelectSheet
      isOpen
      isMultiple
      title={title}
      emptyTitle={emptyTitle}
      options={options}
      value={chosenValues}
      onChange={setChosenValues}
      onClose={confirmClose}
      action={{
        title: describeRemoval ? 'Remove' : 'Add',
        variant: describeRemoval ? 'danger' : 'primary',
        isDisabled: chosenValues.length === 0,
        isLoading: isSaving,
        onPress: applySelection,
      }}
    />
  );
}
