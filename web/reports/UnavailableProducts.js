import { Link } from 'react-router';
import { useListReportProductsQuery } from '../../src/api/answerReports';
import { formatCount, formatNumber } from '../../src/domain/formatting';
import { calculatePercentage } from '../../src/domain/scoring';
import {
  Card,
  EmptyState,
  ProgressBar,
  QueryState,
  Skeleton,
} from '../components';
import { useReportFilter } from '../filter/useReportFilter';
import styles from './reports.module.css';

const PRODUCT_COUNT = 5;

function ProductBars({ products }) {
  if (products.length === 0) {
    return (
      <EmptyState
        icon="check-decagram-outline"
        title="No product was unavailable."
      />
    );
  }
  return (
    <ol className={styles.bars}>
      {products.map(({ id, name, unavailableCount, listedCount }) => (
        <li key={id}>
          <p>
            <span>{name}</span>
            <span className="secondary">
              {formatNumber(unavailableCount)} of{' '}
              {formatCount(listedCount, 'visit')}
            </span>
          </p>
          <ProgressBar
            percent={calculatePercentage(
              unavailableCount,
              products[0].unavailableCount,
            )}
          />
        </li>
      ))}
    </ol>
  );
}

export function useUnavailableProducts(filter) {
  return useListReportProductsQuery({ ...filter, limit: PRODUCT_COUNT });
}

export function UnavailableProducts({ filter }) {
  const { getFilteredPath } = useReportFilter();
  const query = useUnavailableProducts(filter);
  return (
    <Card
      title="Most often unavailable"
      actions={
        <Link
          className={styles.cardLink}
          to={getFilteredPath('/products', { storeId: filter.storeId })}
        >
          All products
        </Link>
      }
    >
      <QueryState
        query={query}
        skeleton={<Skeleton rowCount={PRODUCT_COUNT} />}
      >
        {({ items }) => (
          <ProductBars
            products={items.filter(product => product.unavailableCount > 0)}
          />
        )}
      </QueryState>
    </Card>
  );
}
