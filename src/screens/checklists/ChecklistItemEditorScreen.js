import { useSelector } from 'react-redux';
import {
  ControlledField,
  EditorField,
  FieldGroup,
  RecordEditor,
  useRecordEditor,
  useReferenceCapture,
} from '../../components';
import { getNextSortIndex } from '../../domain/catalog';
import { selectChecklist } from '../../store/catalogSelectors';
import { selectRecord } from '../../store/recordSelectors';
import { CHECKLIST_KINDS } from './checklistKinds';
import { ReferenceImageField } from './components/ReferenceImageField';

/** Edits an item of the checklist whose `editorName` is the route's name. A new one needs the param `groupId`. */
export function ChecklistItemEditorScreen({ route }) {
  const [table, { title, noun, schema, field, imageHint }] = Object.entries(
    CHECKLIST_KINDS,
  ).find(([, kind]) => kind.editorName === route.name);
  const { groupId } = route.params;
  const sortIndex = useSelector(state =>
    getNextSortIndex(selectChecklist(state, groupId, table)),
  );
  const editor = useRecordEditor({
    table,
    noun,
    schema,
    newValues: { groupId, [field.name]: '', refImageKey: null, sortIndex },
    beforeSave: values => capture.queueImage(values.refImageKey),
  });
  const capture = useReferenceCapture(imageKey =>
    editor.form.setValue('refImageKey', imageKey, { shouldDirty: true }),
  );
  const group = useSelector(state =>
    selectRecord(state, 'storeGroups', editor.form.getValues('groupId')),
  );

  const describeDeletion = (_state, item) => ({
    name: item[field.name],
    message: 'Reps won’t see it on new visits. Past visits keep their answers.',
  });

  return (
    <RecordEditor
      editor={editor}
      subtitle={group?.name}
      describeDeletion={describeDeletion}
    >
      <FieldGroup>
        <EditorField {...field} editor={editor} isRequired />
        <ControlledField
          as={ReferenceImageField}
          control={editor.control}
          name="refImageKey"
          hint={imageHint}
          itemName={editor.record?.[field.name] ?? title}
          onTakePhoto={() => capture.openCamera('Reference image')}
        />
      </FieldGroup>
    </RecordEditor>
  );
}
