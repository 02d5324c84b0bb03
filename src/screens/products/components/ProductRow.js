import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip, ChipRow, ListRow, Text } from '../../../components';
import {
  formatMoney,
  formatNumber,
  formatProductDetails,
} from '../../../domain/formatting';
import { selectOrganization } from '../../../store/sessionSlice';

export const PRODUCT_SEARCH_LABEL = 'Search by name, SKU or brand';

export const getProductTexts = ({ name, sku, brand, category }) => [
  name,
  sku,
  brand,
  category,
];

/** A product with its price and minimum stock, or with those of `overrides`, an assortment item. */
export function ProductRow({ product, overrides, onPress }) {
  const { currency } = useSelector(selectOrganization);
  const price = overrides?.suggestedPrice ?? product.suggestedPrice;
  const minStock = overrides?.minStock ?? product.minStock;
  const chips = [
    !product.isOwnBrand && { label: 'Competitor' },
    overrides?.suggestedPrice && { tone: 'info', label: 'Group price' },
    overrides &&
      overrides.minStock !== null && { tone: 'info', label: 'Group minimum' },
  ].filter(Boolean);

  return (
    <ListRow
      title={product.name}
      subtitle={formatProductDetails(product)}
      onPress={onPress}
      trailing={
        <View style={styles.figures}>
          {price === null ? (
            <Text variant="caption">No price</Text>
          ) : (
            <Text variant="value">{formatMoney(price, currency)}</Text>
          )}
          {minStock > 0 && (
            <Text variant="caption">Min. {formatNumber(minStock)}</Text>
          )}
        </View>
      }
    >
      {chips.length > 0 && (
        <ChipRow>
          {chips.map(chip => (
            <Chip key={chip.label} {...chip} />
          ))}
        </ChipRow>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
