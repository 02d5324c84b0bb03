import { useState } from 'react';
import { useGetShelfShareQuery } from '../../../src/api/answerReports';
import { formatCount, formatPercent } from '../../../src/domain/formatting';
import { formatCategory } from '../../../src/domain/labels';
import { BarList, Card, QueryState, Skeleton } from '../../components';
import styles from './products.module.css';

const COLLAPSED_BAR_COUNT = 5;

function BarCard({ title, items }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = items.length - COLLAPSED_BAR_COUNT;
  const toggle = hiddenCount > 0 && (
    <button
      type="button"
      className={styles.toggle}
      aria-expanded={isExpanded}
      onClick={() => setIsExpanded(!isExpanded)}
    >
      {isExpanded ? 'Show fewer' : `Show ${hiddenCount} more`}
    </button>
  );
  return (
    <Card title={title} actions={toggle}>
      <BarList
        items={isExpanded ? items : items.slice(0, COLLAPSED_BAR_COUNT)}
      />
    </Card>
  );
}

function createBar(key, name, detail, sharePct) {
  return {
    key,
    label: (
      <>
        {name} <span className="secondary">{detail}</span>
      </>
    ),
    text: formatPercent(sharePct),
    percent: sharePct,
  };
}

const createBrandBar = ({ brand, isOwnBrand, sharePct }) => ({
  ...createBar(
    `${isOwnBrand} ${brand}`,
    brand || 'No brand',
    !isOwnBrand && 'Competitor',
    sharePct,
  ),
  color: isOwnBrand ? undefined : 'var(--color-text-secondary)',
});

const getShareName = ({ category }) =>
  category === undefined ? 'All categories' : formatCategory(category);

function ShareCards({ report }) {
  const [selectedCategory, setSelectedCategory] = useState();
  const shares = [report, ...report.categories];
  const selectedShare =
    shares.find(({ category }) => category === selectedCategory) ?? report;

  return (
    <div className={styles.shares}>
      <BarCard
        title="Own share of shelf by category"
        items={shares.map((share, index) => ({
          ...createBar(
            index,
            getShareName(share),
            formatCount(share.visitCount, 'visit'),
            share.ownSharePct,
          ),
          isSelected: share === selectedShare,
          onSelect: () => setSelectedCategory(share.category),
        }))}
      />
      <BarCard
        title={`Share by brand · ${getShareName(selectedShare)}`}
        items={selectedShare.brands.map(createBrandBar)}
      />
    </div>
  );
}

/** Share of shelf by category, and by brand within the chosen one. Empty without a counted shelf. */
export function ShelfShareCards({ filter }) {
  const query = useGetShelfShareQuery(filter);
  if (query.data?.visitCount === 0 && !query.error) {
    return null;
  }
  return (
    <QueryState
      query={query}
      skeleton={
        <Card>
          <Skeleton />
        </Card>
      }
    >
      {report => <ShareCards report={report} />}
    </QueryState>
  );
}
