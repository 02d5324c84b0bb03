import { lazy, Suspense } from 'react';
import { SCORE_LABELS } from '../../src/domain/labels';
import {
  describeTrend,
  listTrendPoints,
  TREND_INTERVAL_LABELS,
} from '../../src/domain/reports';
import { Button, Card, EmptyState } from '../components';

const CHART_HEIGHT = 236;

function ChartLoadError() {
  return (
    <EmptyState
      icon="chart-line"
      title="Couldn’t load the chart."
      action={<Button onClick={() => window.location.reload()}>Reload</Button>}
    />
  );
}

/** The chart library has its own script, which is missing offline or after a deployment. */
export function loadTrendChart() {
  return import('./TrendChart').then(
    module => ({ default: module.TrendChart }),
    () => ({ default: ChartLoadError }),
  );
}

const TrendChart = lazy(loadTrendChart);

/** The trend of the score `scoreKey` in a KPI `report`, with its target. */
export function TrendCard({ report, scoreKey }) {
  const title = `${SCORE_LABELS[scoreKey].label} trend`;
  const points = listTrendPoints(report.trend, scoreKey);
  return (
    <Card
      title={title}
      actions={
        <span className="secondary">
          {TREND_INTERVAL_LABELS[report.trendInterval]}
        </span>
      }
    >
      {points.length > 0 ? (
        <Suspense fallback={<div aria-busy style={{ height: CHART_HEIGHT }} />}>
          <TrendChart
            title={title}
            points={points}
            target={report.targets[scoreKey] ?? null}
            height={CHART_HEIGHT}
          />
        </Suspense>
      ) : (
        <EmptyState
          icon="chart-line"
          title="No visit in this period has this score."
        />
      )}
      <p className="secondary">{describeTrend(report, scoreKey)}</p>
    </Card>
  );
}
