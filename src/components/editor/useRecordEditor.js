import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { useSelector } from 'react-redux';
import { pickChangedFields, pickSchemaFields } from '../../domain/recordForms';
import { selectRecord } from '../../store/recordSelectors';
import { selectFailedItems } from '../../store/syncSlice';
import { useExclusiveAction } from '../base/useExclusiveAction';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useConfirm } from '../overlays/ConfirmProvider';
import { showSaveFailure } from '../sync/showSaveFailure';
import { useOverwriteGuard } from './useOverwriteGuard';
import { useSaveEdits } from './useSaveEdits';
import { useSchemaForm } from './useSchemaForm';

const capitalizeText = text => text[0].toUpperCase() + text.slice(1);

/**
 * The state and actions of a screen that edits one record of the synced `table`, for `RecordEditor`.
 * The route's params are `{ id?, refusedData? }`, and `newValues` fill the form of a new record.
 *
 * `noun` names the record in messages. `findErrors(values, id)` is as in `useSchemaForm`.
 * `beforeSave(values)` stores on the phone what the record refers to, before the edit is queued.
 * `isSavedWhole` is for a record whose fields are valid only together, so that no save merges them.
 * `onSaved(id, isNew)` and `onDeleted()` leave the screen, by default back.
 */
export function useRecordEditor({
  table,
  noun,
  schema,
  newValues,
  findErrors,
  beforeSave,
  isSavedWhole = false,
  onSaved,
  onDeleted,
}) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const confirmChanges = useOverwriteGuard(noun);
  const saveEdits = useSaveEdits();
  const { id: paramId, refusedData } = useRoute().params ?? {};
  const [id] = useState(() => paramId ?? uuid.v4());
  const record = useSelector(state => selectRecord(state, table, id));
  const failedItem = useSelector(state =>
    selectFailedItems(state).find(item => item.recordId === id),
  );
  const [openedRecord] = useState(record);
  const isNew = openedRecord === undefined;

  const form = useSchemaForm({
    schema,
    defaultValues: pickSchemaFields(schema, refusedData ?? record ?? newValues),
    findErrors: values => findErrors?.(values, id),
  });
  const allowLeave = useDiscardGuard(form.formState.isDirty);

  function leaveScreen(onLeave = navigation.goBack) {
    allowLeave();
    onLeave();
  }

  async function saveValues(values) {
    // An opened record disappears when the server refuses its queued creation.
    const isSaved = !isNew && record !== undefined;
    const changes =
      isSaved && !isSavedWhole && !refusedData
        ? pickChangedFields(values, openedRecord)
        : values;
    if (isSaved && !(await confirmChanges(changes, openedRecord, record))) {
      return;
    }
    try {
      await beforeSave?.(values);
    } catch (error) {
      showSaveFailure(error);
      return;
    }
    const isUnchanged = Object.keys(changes).length === 0 && !record.deletedAt;
    const toastTitle = `${capitalizeText(noun)} saved`;
    if (
      isUnchanged ||
      (await saveEdits([{ table, id, changes }], toastTitle))
    ) {
      leaveScreen(onSaved && (() => onSaved(id, isNew)));
    }
  }

  async function deleteRecord({
    name,
    title = `Delete “${name}”?`,
    message,
    precedingEdits = [],
  }) {
    const isConfirmed = await confirm({
      title,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    const edits = [...precedingEdits, { table, id, op: 'delete' }];
    if (
      isConfirmed &&
      (await saveEdits(edits, `${capitalizeText(noun)} deleted`))
    ) {
      leaveScreen(onDeleted);
    }
  }

  return {
    id,
    noun,
    isNew,
    form,
    control: form.control,
    /** The saved record, or undefined. */
    record: isNew ? undefined : record,
    refusedData,
    refusalMessage: refusedData ? failedItem?.lastError : undefined,
    saveRecord: useExclusiveAction(form.handleSubmit(saveValues)),
    deleteRecord: useExclusiveAction(deleteRecord),
  };
}
