import {
  formatCount,
  formatMoney,
  formatNumber,
  formatPercent,
} from '../../../src/domain/formatting';
import { Chip } from '../../components';
import styles from './products.module.css';

function ProductName({ product }) {
  const { name, sku, brand, category, isDeleted } = product;
  return (
    <div className={styles.name}>
      <strong>{name}</strong> {isDeleted && <Chip label="Deleted" />}
      <p className="secondary">
        {[sku, brand, category].filter(Boolean).join(' · ')}
      </p>
    </div>
  );
}

function OutOfRangeCount({ product: { priceCount, outOfRangeCount } }) {
  const text = `${formatNumber(outOfRangeCount)} of ${formatNumber(priceCount)}`;
  if (priceCount === 0) {
    return <span className="secondary">Not checked</span>;
  }
  return outOfRangeCount > 0 ? <Chip tone="warning" label={text} /> : text;
}

const defineFigure = (id, header, renderCell, isDescendingFirst = true) => ({
  id,
  header,
  renderCell,
  isDescendingFirst,
  isNumeric: true,
  isSortable: true,
});

export function listProductColumns(currency) {
  const definePrice = (id, header) =>
    defineFigure(id, header, product => formatMoney(product[id], currency));
  return [
    {
      id: 'name',
      header: 'Product',
      isSortable: true,
      renderCell: product => <ProductName product={product} />,
    },
    defineFigure(
      'availabilityPct',
      'Availability',
      product => <strong>{formatPercent(product.availabilityPct)}</strong>,
      false,
    ),
    defineFigure(
      'unavailableCount',
      'Unavailable',
      ({ unavailableCount, listedCount }) =>
        `${formatNumber(unavailableCount)} of ${formatCount(listedCount, 'visit')}`,
    ),
    definePrice('suggestedPrice', 'Suggested'),
    definePrice('meanPrice', 'Mean price'),
    defineFigure('priceDifferencePct', 'Difference', product =>
      formatPercent(product.priceDifferencePct, { isSigned: true }),
    ),
    definePrice('lowestPrice', 'Lowest'),
    definePrice('highestPrice', 'Highest'),
    defineFigure('outOfRangeCount', 'Out of range', product => (
      <OutOfRangeCount product={product} />
    )),
  ];
}
