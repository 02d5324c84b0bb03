import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { zProductInput } from '../../api/generated/schemas';
import {
  EditorField,
  FieldGroup,
  NumberField,
  RecordEditor,
  SectionTitle,
  SegmentedField,
  useRecordEditor,
} from '../../components';
import {
  describeProductDeletion,
  findProductErrors,
  listDistinctTexts,
} from '../../domain/catalog';
import {
  selectAssortment,
  selectGroups,
  selectProducts,
} from '../../store/catalogSelectors';
import { selectOrganization } from '../../store/sessionSlice';
import { SuggestionField } from './components/SuggestionField';

const NEW_PRODUCT = {
  sku: '',
  name: '',
  brand: '',
  category: '',
  isOwnBrand: true,
  suggestedPrice: null,
  priceTolerancePct: 5,
  minStock: 0,
};
const OWNER_OPTIONS = [
  { value: true, label: 'Own brand' },
  { value: false, label: 'Competitor' },
];

function describeDeletion(state, product) {
  const assortments = selectGroups(state).flatMap(group => {
    const items = selectAssortment(state, group.id);
    return items.some(item => item.productId === product.id)
      ? [{ groupName: group.name, productCount: items.length }]
      : [];
  });
  return { name: product.name, message: describeProductDeletion(assortments) };
}

export function ProductEditorScreen() {
  const { currency } = useSelector(selectOrganization);
  const products = useSelector(selectProducts);
  const [brands, categories] = useMemo(
    () =>
      ['brand', 'category'].map(keyName =>
        listDistinctTexts(products, keyName),
      ),
    [products],
  );
  const editor = useRecordEditor({
    table: 'products',
    noun: 'product',
    schema: zProductInput,
    newValues: NEW_PRODUCT,
    findErrors: (values, id) => findProductErrors(values, id, products),
  });

  return (
    <RecordEditor
      editor={editor}
      subtitle={editor.record?.name}
      describeDeletion={describeDeletion}
    >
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
          name="sku"
          label="SKU"
          hint="The code that your sales files use for this product."
          autoCapitalize="characters"
          autoCorrect={false}
          isRequired
        />
        <EditorField
          editor={editor}
          as={SuggestionField}
          name="brand"
          label="Brand"
          suggestions={brands}
        />
        <EditorField
          editor={editor}
          as={SuggestionField}
          name="category"
          label="Category"
          suggestions={categories}
        />
        <EditorField
          editor={editor}
          as={SegmentedField}
          name="isOwnBrand"
          label="Whose product is it?"
          hint="Only own-brand facings count toward your share of shelf."
          options={OWNER_OPTIONS}
        />
      </FieldGroup>
      <SectionTitle title="Price and stock" />
      <FieldGroup>
        <EditorField
          editor={editor}
          as={NumberField}
          kind="price"
          name="suggestedPrice"
          label="Suggested price"
          unit={currency}
          hint="Leave blank to skip this product in price checks."
        />
        <EditorField
          editor={editor}
          as={NumberField}
          kind="decimal"
          name="priceTolerancePct"
          label="Price tolerance"
          unit="%"
          hint="A shelf price that differs by more is out of range."
          isRequired
        />
        <EditorField
          editor={editor}
          as={NumberField}
          kind="count"
          name="minStock"
          label="Minimum stock"
          unit="units"
          hint="Enter 0 to skip this product in stock counts."
          isRequired
        />
      </FieldGroup>
    </RecordEditor>
  );
}
