import { useSelector } from 'react-redux';
import {
  ControlledField,
  EditorField,
  FieldGroup,
  ListRow,
  RecordEditor,
  RowGroup,
  SectionTitle,
} from '../../components';
import { isNewVersion } from '../../domain/formDefinition';
import { AudienceFields } from './components/AudienceFields';
import { FieldList } from './components/FieldList';
import { selectVersionText } from './formSelectors';
import { useFormEditor } from './useFormEditor';

const describeDeletion = (_state, form) => ({
  name: form.title,
  message:
    'Reps won’t get it in new visits. Visits that have started keep it, and its answers stay in your reports.',
});

function getSaveTitle({ values, record }) {
  if (values.published) {
    return record?.published ? 'Save form' : 'Publish form';
  }
  return record?.published ? 'Unpublish form' : 'Save draft';
}

export function FormBuilderScreen({ navigation }) {
  const editor = useFormEditor();
  const { id, record, values } = editor;
  const { title, fields } = values;
  const versionText = useSelector(
    state => record && selectVersionText(state, record),
  );
  const previewAction = {
    icon: 'eye-outline',
    label: 'Preview',
    isDisabled: fields.length === 0,
    onPress: () =>
      navigation.navigate('FormPreview', {
        form: { title: title.trim() || 'Untitled form', fields },
      }),
  };

  return (
    <RecordEditor
      editor={editor}
      subtitle={versionText}
      actions={[previewAction]}
      saveTitle={getSaveTitle(editor)}
      saveHint={
        record &&
        isNewVersion(values, record) &&
        'Saving makes a new version. Past answers keep theirs.'
      }
      describeDeletion={describeDeletion}
    >
      <FieldGroup>
        <EditorField editor={editor} name="title" label="Title" isRequired />
      </FieldGroup>
      <SectionTitle title="Fields" />
      <ControlledField as={FieldList} control={editor.control} name="fields" />
      <SectionTitle title="Publishing" />
      <AudienceFields editor={editor} />
      {record && (
        <RowGroup>
          <ListRow
            icon="history"
            title="Versions"
            subtitle="What this form asked before"
            onPress={() =>
              navigation.navigate('FormVersions', {
                formId: id,
                title: record.title,
              })
            }
          />
        </RowGroup>
      )}
    </RecordEditor>
  );
}
