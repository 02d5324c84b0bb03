import {
  formatNumber,
  formatPercent,
  roundToTenth,
} from '../../src/domain/formatting';
import { SCORE_LABELS } from '../../src/domain/labels';
import { summarizeKpi } from '../../src/domain/reports';
import { SCORE_KEYS } from '../../src/domain/scoring';
import { Icon } from '../components';
import styles from './reports.module.css';

export const TILE_KEYS = [
  'overallScorePct',
  ...SCORE_KEYS,
  'scorecardCompliancePct',
];

function PointChange({ change }) {
  const points = roundToTenth(change);
  if (points === 0) {
    return <span className="secondary">±0</span>;
  }
  return (
    <span className={points > 0 ? styles.rise : styles.fall}>
      <Icon name={points > 0 ? 'arrow-up' : 'arrow-down'} size={13} />
      {formatNumber(Math.abs(points))}
    </span>
  );
}

/** The mean of each score in a KPI `report`, against the previous period. */
export function KpiTiles({ report, selectedKey, onSelect }) {
  return (
    <div className={styles.tiles}>
      {TILE_KEYS.map(scoreKey => {
        const { score, change, isMissed, description } = summarizeKpi(
          report,
          scoreKey,
        );
        return (
          <button
            key={scoreKey}
            type="button"
            className={styles.tile}
            aria-label={description}
            title={description}
            aria-pressed={scoreKey === selectedKey}
            onClick={() => onSelect(scoreKey)}
          >
            <span className={styles.tileLabel}>
              <Icon name={SCORE_LABELS[scoreKey].icon} />
              <span>{SCORE_LABELS[scoreKey].label}</span>
              {isMissed && <Icon name="alert" size={14} />}
            </span>
            <span className={styles.tileFigures}>
              <strong>{formatPercent(score)}</strong>
              {change !== null && <PointChange change={change} />}
            </span>
          </button>
        );
      })}
    </div>
  );
}
