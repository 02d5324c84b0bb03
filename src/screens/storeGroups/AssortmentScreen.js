import { useMemo, useState } from 'react';
import uuid from 'react-native-uuid';
import { useSelector } from 'react-redux';
import { HeaderPill, ListNote, RecordListScreen } from '../../components';
import { describeAssortmentRemoval } from '../../domain/catalog';
import { formatCount, formatProductDetails } from '../../domain/formatting';
import { selectAssortment, selectProducts } from '../../store/catalogSelectors';
import {
  getProductTexts,
  PRODUCT_SEARCH_LABEL,
  ProductRow,
} from '../products/components/ProductRow';
import { BulkSheet } from './components/BulkSheet';
import { withGroup } from './components/withGroup';

const TABLE = 'assortmentItems';

const getItemTexts = item => getProductTexts(item.product);

const createProductOption = (value, product) => ({
  value,
  label: product.name,
  description: formatProductDetails(product),
});

function AddProductsSheet({ group, items, onClose }) {
  const products = useSelector(selectProducts);
  const options = useMemo(() => {
    const listedIds = new Set(items.map(item => item.productId));
    return products
      .filter(product => !listedIds.has(product.id))
      .map(product => createProductOption(product.id, product));
  }, [products, items]);
  return (
    <BulkSheet
      title={`Add products to ${group.name}`}
      emptyTitle={
        products.length > 0
          ? 'All your products are in this assortment'
          : 'Add products under Setup first'
      }
      options={options}
      createEdit={productId => ({
        table: TABLE,
        id: uuid.v4(),
        changes: {
          groupId: group.id,
          productId,
          suggestedPrice: null,
          minStock: null,
        },
      })}
      describeResult={count => `${formatCount(count, 'product')} added`}
      onClose={onClose}
    />
  );
}

function RemoveProductsSheet({ group, items, onClose }) {
  const options = useMemo(
    () => items.map(item => createProductOption(item.id, item.product)),
    [items],
  );
  return (
    <BulkSheet
      title={`Remove products from ${group.name}`}
      options={options}
      createEdit={id => ({ table: TABLE, id, op: 'delete' })}
      describeRemoval={count => ({
        title: `Remove ${formatCount(count, 'product')} from “${group.name}”?`,
        message: describeAssortmentRemoval(items.length - count),
      })}
      describeResult={count => `${formatCount(count, 'product')} removed`}
      onClose={onClose}
    />
  );
}

function Assortment({ navigation, group }) {
  const items = useSelector(state => selectAssortment(state, group.id));
  const [openSheet, setOpenSheet] = useState(null);
  const sheetProps = { group, items, onClose: () => setOpenSheet(null) };

  return (
    <RecordListScreen
      title="Assortment"
      scope={group.name}
      noun="product"
      records={items}
      searchLabel={PRODUCT_SEARCH_LABEL}
      getTexts={getItemTexts}
      note={
        <ListNote>
          Reps check only these products. Tap one to set this group’s price or
          minimum stock.
        </ListNote>
      }
      renderRow={item => (
        <ProductRow
          product={item.product}
          overrides={item}
          onPress={() =>
            navigation.navigate('AssortmentItemEditor', { id: item.id })
          }
        />
      )}
      pills={
        <HeaderPill
          icon="playlist-remove"
          title="Remove products"
          onPress={() => setOpenSheet('remove')}
        />
      }
      addButton={{ label: 'Add products', onPress: () => setOpenSheet('add') }}
      importKind="assortments"
      emptyState={{
        icon: 'package-variant-closed',
        title: 'All products are listed',
        message:
          'This group has no assortment, so reps check every product. Add products to list only those, with this group’s own prices and minimums.',
      }}
    >
      {openSheet === 'add' && <AddProductsSheet {...sheetProps} />}
      {openSheet === 'remove' && <RemoveProductsSheet {...sheetProps} />}
    </RecordListScreen>
  );
}

export const AssortmentScreen = withGroup(Assortment);
