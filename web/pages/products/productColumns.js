import {
  formatMoney,
  formatNumber,
  formatPercent,
  formatProductDetails,
} from '../../../src/domain/formatting';
import { Chip } from '../../components';
import styles from './products.module.css';

function ProductName({ product }) {
  const { name, isDeleted } = product;
  return (
    <div className={styles.name}>
      <strong>{name}</strong> {isDeleted && <Chip label="Deleted" />}
      <p className="secondary">{formatProductDetails(product)}</p>
    </div>
  );
}

function ObservedPrice({
  product: { meanPrice, lowestPrice, highestPrice },
  currency,
}) {
  return (
    <>
      {formatMoney(meanPrice, currency)}
      {lowestPrice !== highestPrice && (
        <p className="secondary">
          {formatMoney(lowestPrice, currency)}–
          {formatMoney(highestPrice, currency)}
        </p>
      )}
    </>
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
        `${formatNumber(unavailableCount)} of ${formatNumber(listedCount)}`,
    ),
    defineFigure('suggestedPrice', 'Suggested', product =>
      formatMoney(product.suggestedPrice, currency),
    ),
    defineFigure('meanPrice', 'Mean price', product => (
      <ObservedPrice product={product} currency={currency} />
    )),
    defineFigure('priceDifferencePct', 'Difference', product =>
      formatPercent(product.priceDifferencePct, { isSigned: true }),
    ),
    defineFigure('outOfRangeCount', 'Out of range', product => (
      <OutOfRangeCount product={product} />
    )),
  ];
}
