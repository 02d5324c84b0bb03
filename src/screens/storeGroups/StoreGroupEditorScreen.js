import { useSelector } from 'react-redux';
import { zStoreGroupInput } from '../../api/generated/schemas';
import {
  EditorField,
  FieldGroup,
  RecordEditor,
  useRecordEditor,
} from '../../components';
import { describeGroupDeletion, findGroupErrors } from '../../domain/catalog';
import { countWhere } from '../../domain/collections';
import {
  selectGroupCounts,
  selectGroups,
  selectGroupStores,
} from '../../store/catalogSelectors';
import { selectRecords } from '../../store/recordSelectors';
import { createGroupAssignment } from './createGroupAssignment';

function describeDeletion(state, { id, name }) {
  const formCount = countWhere(
    selectRecords(state, 'forms'),
    form => form.published && form.groupIds.includes(id),
  );
  return {
    name,
    message: describeGroupDeletion({
      ...selectGroupCounts(state, id),
      formCount,
    }),
    // The server ungroups the stores too, but this phone must show that while offline.
    precedingEdits: selectGroupStores(state, id).map(store =>
      createGroupAssignment(store.id, null),
    ),
  };
}

export function StoreGroupEditorScreen({ navigation }) {
  const groups = useSelector(selectGroups);
  const editor = useRecordEditor({
    table: 'storeGroups',
    noun: 'group',
    schema: zStoreGroupInput,
    newValues: { name: '' },
    findErrors: (values, id) => findGroupErrors(values, id, groups),
    onSaved: (groupId, isNew) =>
      isNew
        ? navigation.replace('StoreGroup', { groupId })
        : navigation.goBack(),
    onDeleted: () => navigation.popTo('StoreGroups'),
  });

  return (
    <RecordEditor editor={editor} describeDeletion={describeDeletion}>
      <FieldGroup>
        <EditorField
          editor={editor}
          name="name"
          label="Name"
          hint="A chain or a format, such as Supermarkets."
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={() => editor.saveRecord()}
          isRequired
        />
      </FieldGroup>
    </RecordEditor>
  );
}
