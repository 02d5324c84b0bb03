import { useSelector } from 'react-redux';
import { zStoreInput } from '../../api/generated/schemas';
import {
  EditorField,
  FieldGroup,
  ListRow,
  RecordEditor,
  RowGroup,
  SectionTitle,
  SelectField,
  useRecordEditor,
} from '../../components';
import { describeStoreDeletion, findStoreErrors } from '../../domain/catalog';
import { countWhere } from '../../domain/collections';
import {
  selectGroupOptions,
  selectGroups,
  selectStores,
} from '../../store/catalogSelectors';
import { selectRecords } from '../../store/recordSelectors';
import { PositionFields } from './components/PositionFields';

const NEW_STORE = {
  code: '',
  name: '',
  address: null,
  contactName: null,
  contactPhone: null,
  lat: null,
  lng: null,
  geofenceM: 150,
  groupId: null,
};

function describeDeletion(state, store) {
  const plannedVisitCount = countWhere(
    selectRecords(state, 'visits'),
    visit => visit.storeId === store.id && visit.status === 'planned',
  );
  return {
    name: store.name,
    message: describeStoreDeletion(plannedVisitCount),
  };
}

export function StoreEditorScreen({ navigation }) {
  const stores = useSelector(selectStores);
  const groups = useSelector(selectGroups);
  const groupOptions = useSelector(selectGroupOptions);
  const editor = useRecordEditor({
    table: 'stores',
    noun: 'store',
    schema: zStoreInput,
    newValues: NEW_STORE,
    findErrors: (values, id) => findStoreErrors(values, id, { stores, groups }),
  });

  return (
    <RecordEditor
      editor={editor}
      subtitle={editor.record?.name}
      describeDeletion={describeDeletion}
    >
      {editor.record && (
        <RowGroup>
          <ListRow
            icon="chart-line"
            title="Store Report"
            subtitle="Past visits, scores and photos"
            onPress={() =>
              navigation.navigate('StoreReport', { storeId: editor.id })
            }
          />
        </RowGroup>
      )}
      <FieldGroup>
        <EditorField
          editor={editor}
          name="name"
          label="Name"
          autoCapitalize="words"
          isRequired
        />
        <EditorField
          editor={editor}
          name="code"
          label="Store code"
          hint="The code that your sales files use for this store."
          autoCapitalize="characters"
          autoCorrect={false}
          isRequired
        />
        <EditorField
          editor={editor}
          name="address"
          label="Address"
          autoCapitalize="words"
        />
        <EditorField
          editor={editor}
          as={SelectField}
          name="groupId"
          label="Group"
          hint="Decides the products, planogram and POP that reps check."
          options={groupOptions}
        />
      </FieldGroup>
      <SectionTitle title="Position" />
      <PositionFields editor={editor} />
      <SectionTitle title="Contact" />
      <FieldGroup>
        <EditorField
          editor={editor}
          name="contactName"
          label="Contact name"
          autoCapitalize="words"
        />
        <EditorField
          editor={editor}
          name="contactPhone"
          label="Contact phone"
          keyboardType="phone-pad"
        />
      </FieldGroup>
    </RecordEditor>
  );
}
