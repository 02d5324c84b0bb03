import { useEffect } from 'react';
import { formatCount, formatNumber } from '../../src/domain/formatting';
import { countDoneVisits } from '../../src/domain/reports';
import { Card, EmptyState, Skeleton, useUrlParams } from '../components';
import { KpiTiles, TILE_KEYS } from './KpiTiles';
import styles from './reports.module.css';
import { loadTrendChart, TrendCard } from './TrendCard';
import {
  UnavailableProducts,
  useUnavailableProducts,
} from './UnavailableProducts';

export function describeVisitCounts({
  doneCount,
  plannedCount,
  skippedCount,
  unplannedCount,
}) {
  return [
    `${formatNumber(doneCount)} of ${formatCount(plannedCount, 'planned visit')} done`,
    skippedCount > 0 && `${formatNumber(skippedCount)} skipped`,
    unplannedCount > 0 && formatCount(unplannedCount, 'unplanned visit'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Loads what KpiOverview needs for `filter` alongside the report, instead of after it. */
export function usePreloadKpiOverview(filter) {
  useUnavailableProducts(filter);
  useEffect(() => {
    loadTrendChart();
  }, []);
}

/** The tiles of a KPI `report` for `filter`, the selected tile's trend, and the missing products. */
export function KpiOverview({ report, filter }) {
  const [{ score, page }, updateParams] = useUrlParams();
  const scoreKey = TILE_KEYS.includes(score) ? score : TILE_KEYS[0];

  if (countDoneVisits(report.current) === 0) {
    return (
      <Card>
        <EmptyState
          icon="filter-off-outline"
          title="No submitted visits match"
          message="Try other dates or fewer filters."
        />
      </Card>
    );
  }
  return (
    <div className={styles.overview}>
      <KpiTiles
        report={report}
        selectedKey={scoreKey}
        onSelect={key => updateParams({ score: key, page }, { replace: true })}
      />
      <div className={styles.charts}>
        <TrendCard report={report} scoreKey={scoreKey} />
        <UnavailableProducts filter={filter} />
      </div>
    </div>
  );
}

export function KpiSkeleton() {
  return (
    <>
      <Card isFlush>
        <Skeleton rowCount={1} rowHeight={44} />
      </Card>
      <Card isFlush>
        <Skeleton rowCount={1} rowHeight={290} />
      </Card>
    </>
  );
}
