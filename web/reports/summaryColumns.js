// The columns of the tables whose rows summarize visits: stores, groups and reps.
import { Link } from 'react-router';
import {
  formatNumber,
  formatPercent,
  formatStoreCode,
} from '../../src/domain/formatting';
import { FLAG_LABELS, SCORE_LABELS } from '../../src/domain/labels';
import { isBelowTarget } from '../../src/domain/reports';
import { SCORE_KEYS } from '../../src/domain/scoring';
import { Chip, FlagChips, Icon } from '../components';
import { useReportFilter } from '../filter/useReportFilter';
import { useSession } from '../session/SessionContext';
import styles from './reports.module.css';

// Smaller shortfalls get a quieter mark, so that the worst stand out in a table of many misses.
const LARGE_SHORTFALL_POINTS = 15;
const SHORT_HEADERS = { shareOfShelfPct: 'Share' };

function ScoreCell({ scores, scoreKey }) {
  const target = useSession().organization.scoreTargets[scoreKey];
  const text = formatPercent(scores[scoreKey]);
  if (!isBelowTarget(scores[scoreKey], target)) {
    return (
      <span className={scores[scoreKey] === null ? 'secondary' : undefined}>
        {text}
      </span>
    );
  }
  const isFarBelow = target - scores[scoreKey] >= LARGE_SHORTFALL_POINTS;
  return (
    <span
      className={isFarBelow ? styles.farBelowTarget : styles.belowTarget}
      title={`Below the ${formatPercent(target)} target`}
    >
      <Icon name="alert-outline" size={14} />
      {text}
      <span className="visually-hidden">, below target</span>
    </span>
  );
}

function StoreCell({ store }) {
  const { getFilteredPath } = useReportFilter();
  return (
    <div className={styles.name}>
      <Link to={getFilteredPath(`/stores/${store.id}`)}>{store.name}</Link>
      <p className="secondary">
        {[
          formatStoreCode(store.code),
          store.groupName,
          store.isDeleted && 'Deleted',
        ]
          .filter(Boolean)
          .join(' · ')}
      </p>
    </div>
  );
}

function StoreFlags({ flags }) {
  const [firstFlag, ...otherFlags] = flags;
  const otherLabels = otherFlags
    .map(flag => FLAG_LABELS[flag].label)
    .join(', ');
  return (
    <span className={styles.flags}>
      {firstFlag && <FlagChips flags={[firstFlag]} />}
      {otherLabels && (
        <span role="img" aria-label={otherLabels} title={otherLabels}>
          <Chip tone="warning" label={`+${otherFlags.length}`} />
        </span>
      )}
    </span>
  );
}

export const OVERALL_COLUMN = {
  id: 'overallScorePct',
  header: 'Overall',
  isNumeric: true,
  isSortable: true,
  renderCell: ({ scores }) =>
    scores && <strong>{formatPercent(scores.overallScorePct)}</strong>,
};

export const SUMMARY_COLUMNS = [
  {
    id: 'doneCount',
    header: 'Visits done',
    isNumeric: true,
    isSortable: true,
    renderCell: ({ doneCount, plannedCount }) =>
      `${formatNumber(doneCount)} of ${formatNumber(plannedCount)}`,
  },
  {
    id: 'unplannedCount',
    header: 'Unplanned',
    isNumeric: true,
    isSortable: true,
    isDescendingFirst: true,
    renderCell: ({ unplannedCount }) => (
      <span className={unplannedCount === 0 ? 'secondary' : undefined}>
        {formatNumber(unplannedCount)}
      </span>
    ),
  },
  ...SCORE_KEYS.map(scoreKey => ({
    id: scoreKey,
    header: SHORT_HEADERS[scoreKey] ?? SCORE_LABELS[scoreKey].label,
    isNumeric: true,
    isSortable: true,
    renderCell: ({ scores }) => (
      <ScoreCell scores={scores} scoreKey={scoreKey} />
    ),
  })),
  OVERALL_COLUMN,
];

export const STORE_COLUMNS = [
  {
    id: 'name',
    header: 'Store',
    isSortable: true,
    renderCell: store => <StoreCell store={store} />,
  },
  ...SUMMARY_COLUMNS,
  {
    id: 'flags',
    header: 'Flags',
    renderCell: ({ flags }) => <StoreFlags flags={flags} />,
  },
];
