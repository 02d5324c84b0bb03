import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { RecordListScreen } from '../../components';
import { listDistinctTexts } from '../../domain/catalog';
import { selectProducts } from '../../store/catalogSelectors';
import {
  getProductTexts,
  PRODUCT_SEARCH_LABEL,
  ProductRow,
} from './components/ProductRow';

const FILTERS = [
  {
    keyName: 'category',
    icon: 'view-week-outline',
    title: 'Category',
    allLabel: 'All categories',
  },
  {
    keyName: 'brand',
    icon: 'tag-outline',
    title: 'Brand',
    allLabel: 'All brands',
  },
];

function buildFilters(products) {
  return FILTERS.map(({ keyName, ...filter }) => ({
    ...filter,
    options: [
      ...listDistinctTexts(products, keyName).map(text => ({
        value: text,
        label: text,
      })),
      { value: '', label: `No ${keyName}` },
    ],
    getValue: product => product[keyName],
  }));
}

export function ProductsScreen({ navigation }) {
  const products = useSelector(selectProducts);
  const filters = useMemo(() => buildFilters(products), [products]);

  return (
    <RecordListScreen
      title="Products"
      noun="product"
      records={products}
      searchLabel={PRODUCT_SEARCH_LABEL}
      getTexts={getProductTexts}
      filters={filters}
      renderRow={product => (
        <ProductRow
          product={product}
          onPress={() =>
            navigation.navigate('ProductEditor', { id: product.id })
          }
        />
      )}
      addButton={{
        label: 'Add product',
        onPress: () => navigation.navigate('ProductEditor'),
      }}
      importKind="products"
      emptyState={{
        icon: 'package-variant-closed',
        title: 'No products yet',
        message:
          'Add the products that your reps count and price, or import them all from a CSV or Excel file.',
      }}
    />
  );
}
