import { useSelector } from 'react-redux';
import { zAssortmentItemInput } from '../../api/generated/schemas';
import {
  EditorField,
  FieldGroup,
  ListRow,
  NumberField,
  RecordEditor,
  RowGroup,
  SectionTitle,
  useRecordEditor,
} from '../../components';
import {
  describeAssortmentRemoval,
  findPriceErrors,
} from '../../domain/catalog';
import {
  formatMoney,
  formatNumber,
  formatProductDetails,
} from '../../domain/formatting';
import { selectAssortment } from '../../store/catalogSelectors';
import { selectRecord } from '../../store/recordSelectors';
import { selectOrganization } from '../../store/sessionSlice';

/** Edits the overrides of an existing or refused assortment item. */
export function AssortmentItemEditorScreen() {
  const { currency } = useSelector(selectOrganization);
  const editor = useRecordEditor({
    table: 'assortmentItems',
    noun: 'assortment item',
    schema: zAssortmentItemInput,
    findErrors: findPriceErrors,
  });
  const { groupId, productId } = editor.form.getValues();
  const group = useSelector(state =>
    selectRecord(state, 'storeGroups', groupId),
  );
  // Undefined when the server refused the product's creation.
  const product = useSelector(state =>
    selectRecord(state, 'products', productId),
  );
  const name = product?.name ?? 'Unsaved product';

  const describeDeletion = state => ({
    title: `Delete “${name}” from this assortment?`,
    message: describeAssortmentRemoval(
      selectAssortment(state, groupId).length - 1,
    ),
  });

  return (
    <RecordEditor
      editor={editor}
      subtitle={group?.name}
      describeDeletion={describeDeletion}
    >
      <RowGroup>
        <ListRow
          icon="package-variant-closed"
          title={name}
          subtitle={product && formatProductDetails(product)}
        />
      </RowGroup>
      <SectionTitle title="In this group’s stores" />
      <FieldGroup>
        <EditorField
          editor={editor}
          as={NumberField}
          kind="price"
          name="suggestedPrice"
          label="Group price"
          unit={currency}
          hint={
            product?.suggestedPrice
              ? `Leave blank to use the product’s price, ${formatMoney(product.suggestedPrice, currency)}.`
              : 'Leave blank to skip this product in price checks.'
          }
        />
        <EditorField
          editor={editor}
          as={NumberField}
          kind="count"
          name="minStock"
          label="Group minimum stock"
          unit="units"
          hint={`Leave blank to use the product’s minimum, ${formatNumber(product?.minStock ?? 0)}. Enter 0 to skip it in stock counts.`}
        />
      </FieldGroup>
    </RecordEditor>
  );
}
