import {
  Area,
  AreaChart,
  CartesianGrid,
  ReferenceLine,
  Tooltip,
  XAxis,
  YAxis,
} from 'recharts';
import { formatPercent, formatShortDate } from '../../src/domain/formatting';
import { listPercentTicks } from '../../src/domain/reports';
import styles from './reports.module.css';

const PRIMARY = 'var(--color-primary)';
const TARGET_COLOR = 'var(--color-success)';
const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--color-text-secondary)', fontSize: 12 },
};
const MAXIMUM_DOT_COUNT = 14;

function PointTooltip({ payload: [entry] }) {
  return (
    <div role="status" className={entry && styles.tooltip}>
      {entry &&
        `${formatShortDate(entry.payload.date)}: ${formatPercent(entry.value)}`}
    </div>
  );
}

export function TrendChart({ title, points, target, height }) {
  const values = points.map(point => point.value);
  const ticks = listPercentTicks(
    target === null ? values : [...values, target],
  );
  return (
    <AreaChart
      responsive
      aria-label={title}
      data={points}
      width="100%"
      height={height}
      margin={{ top: 14, right: 20 }}
    >
      <CartesianGrid vertical={false} stroke="var(--color-divider)" />
      <XAxis
        {...AXIS_PROPS}
        dataKey="date"
        tickFormatter={formatShortDate}
        minTickGap={48}
        tickMargin={6}
      />
      <YAxis
        {...AXIS_PROPS}
        width={44}
        ticks={ticks}
        domain={[ticks[0], ticks.at(-1)]}
        tickFormatter={value => formatPercent(value)}
      />
      <Tooltip
        content={PointTooltip}
        cursor={{ stroke: 'var(--color-border)' }}
        isAnimationActive={false}
      />
      <Area
        dataKey="value"
        stroke={PRIMARY}
        strokeWidth={2.5}
        fill={PRIMARY}
        fillOpacity={0.1}
        dot={points.length <= MAXIMUM_DOT_COUNT && { fillOpacity: 1, r: 2.5 }}
        isAnimationActive={false}
      />
      {target !== null && (
        <ReferenceLine
          y={target}
          stroke={TARGET_COLOR}
          strokeDasharray="4 4"
          label={{
            value: `Target ${formatPercent(target)}`,
            position: 'insideBottomLeft',
            fill: TARGET_COLOR,
            fontSize: 12,
          }}
        />
      )}
    </AreaChart>
  );
}
