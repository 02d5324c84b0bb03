import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { zFormInput } from '../../api/generated/schemas';
import { useRecordEditor } from '../../components';
import { getAudience } from '../../domain/formDefinition';
import { selectRecordsById } from '../../store/recordSelectors';

const NEW_FORM = {
  title: '',
  fields: [],
  published: false,
  groupIds: [],
  storeIds: [],
};
const NO_TARGETS = { groupIds: [], storeIds: [] };

/**
 * The record editor of a form, with its `audience` and its `targets` that are not deleted.
 *
 * A record without targets goes to every store, so the editor holds the chosen audience itself
 * and refuses an empty selection.
 */
export function useFormEditor() {
  const groupsById = useSelector(state =>
    selectRecordsById(state, 'storeGroups'),
  );
  const storesById = useSelector(state => selectRecordsById(state, 'stores'));
  const [chosenAudience, setChosenAudience] = useState(null);
  const previousTargetsRef = useRef(NO_TARGETS);

  const omitDeletedIds = (ids, recordsById) =>
    ids.filter(id => recordsById.get(id)?.deletedAt === null);
  const getTargets = ({ groupIds, storeIds }) => ({
    groupIds: omitDeletedIds(groupIds, groupsById),
    storeIds: omitDeletedIds(storeIds, storesById),
  });

  function findErrors(values) {
    const { groupIds, storeIds } = getTargets(values);
    return {
      fields: values.fields.length === 0 && 'Add at least one field.',
      published:
        (chosenAudience ?? getAudience(values)) === 'selected' &&
        groupIds.length + storeIds.length === 0 &&
        'Choose at least one group or store.',
    };
  }

  const editor = useRecordEditor({
    table: 'forms',
    noun: 'form',
    schema: zFormInput.extend({
      fields: zFormInput.shape.fields.element.array(),
      // The server refuses a deleted group.
      groupIds: zFormInput.shape.groupIds.transform(ids =>
        omitDeletedIds(ids, groupsById),
      ),
    }),
    newValues: NEW_FORM,
    findErrors,
    isSavedWhole: true,
  });
  const values = editor.form.watch();
  const audience = chosenAudience ?? getAudience(values);

  function setPublication(changes) {
    for (const [name, value] of Object.entries(changes)) {
      editor.form.setValue(name, value, { shouldDirty: true });
    }
    editor.form.clearErrors('published');
  }

  function changeAudience(nextAudience) {
    if (audience !== 'all') {
      const { groupIds, storeIds } = values;
      previousTargetsRef.current = { groupIds, storeIds };
    }
    setChosenAudience(nextAudience);
    setPublication({
      published: nextAudience !== 'draft',
      ...(nextAudience === 'all' ? NO_TARGETS : previousTargetsRef.current),
    });
  }

  function changeTargets(targets) {
    setChosenAudience('selected');
    setPublication(targets);
  }

  return {
    ...editor,
    values,
    audience,
    targets: getTargets(values),
    changeAudience,
    changeTargets,
  };
}
