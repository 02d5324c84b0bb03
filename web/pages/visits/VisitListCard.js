import { Link } from 'react-router';
import { useGetVisitPageQuery } from '../../../src/api/review';
import {
  formatDate,
  formatNumber,
  formatStoreCode,
  formatTime,
} from '../../../src/domain/formatting';
import { SKIP_REASON_LABELS } from '../../../src/domain/labels';
import {
  Card,
  Chip,
  DataTable,
  EmptyState,
  FlagChips,
  QueryState,
  SegmentedControl,
  UnplannedChip,
  VisitStatusChip,
} from '../../components';
import { OVERALL_COLUMN } from '../../reports/summaryColumns';
import { useVisitList, VISIT_VIEWS } from './useVisitList';

const renderDate = ({ date, checkInAt }) =>
  [formatDate(date), checkInAt && formatTime(checkInAt)]
    .filter(Boolean)
    .join(', ');

const renderStatus = visit => (
  <>
    {visit.reviewedAt ? (
      <Chip tone="info" icon="check-all" label="Reviewed" />
    ) : (
      <VisitStatusChip visit={visit} />
    )}{' '}
    <UnplannedChip visit={visit} />{' '}
    {visit.status === 'skipped' && (
      <span className="secondary">{SKIP_REASON_LABELS[visit.skipReason]}</span>
    )}
  </>
);

const DATE_COLUMN = {
  id: 'date',
  header: 'Date',
  isSortable: true,
  isDescendingFirst: true,
  renderCell: renderDate,
};
const DETAIL_COLUMNS = [
  {
    id: 'rep',
    header: 'Rep',
    isSortable: true,
    renderCell: visit => visit.repName,
  },
  { id: 'status', header: 'Status', renderCell: renderStatus },
  {
    id: 'photos',
    header: 'Photos',
    isNumeric: true,
    renderCell: visit => formatNumber(visit.photoCount),
  },
  OVERALL_COLUMN,
  {
    id: 'flags',
    header: 'Flags',
    isSortable: true,
    isDescendingFirst: true,
    renderCell: visit => <FlagChips flags={visit.flags} />,
  },
];

function listColumns(isOneStore, getVisitPath) {
  const renderDateLink = visit => (
    <Link to={getVisitPath(visit.id)}>{renderDate(visit)}</Link>
  );
  const renderStore = visit => (
    <>
      <Link to={getVisitPath(visit.id)}>{visit.storeName}</Link>
      <p className="secondary">
        {[formatStoreCode(visit.storeCode), visit.groupName]
          .filter(Boolean)
          .join(' · ')}
      </p>
    </>
  );
  return isOneStore
    ? [{ ...DATE_COLUMN, renderCell: renderDateLink }, ...DETAIL_COLUMNS]
    : [
        {
          id: 'store',
          header: 'Store',
          isSortable: true,
          renderCell: renderStore,
        },
        DATE_COLUMN,
        ...DETAIL_COLUMNS,
      ];
}

/** The visits of the URL's filter, or of the store `storeId`. `action` joins the card's header. */
export function VisitListCard({ title, storeId, action }) {
  const { view, selectView, selection, tableState, getVisitPath } =
    useVisitList(storeId);
  const query = useGetVisitPageQuery({ ...selection, ...tableState.params });

  return (
    <Card
      isFlush
      title={title}
      actions={
        <>
          <SegmentedControl
            label="Show"
            options={VISIT_VIEWS}
            value={view.value}
            onChange={selectView}
          />
          {action}
        </>
      }
    >
      <QueryState query={query}>
        {({ items, totalCount }) => (
          <DataTable
            label="Visits"
            columns={listColumns(Boolean(storeId), getVisitPath)}
            rows={items}
            tableState={tableState}
            totalCount={totalCount}
            empty={
              <EmptyState
                icon="clipboard-check-outline"
                title={view.emptyTitle}
                message="Other dates or fewer filters may show more."
              />
            }
          />
        )}
      </QueryState>
    </Card>
  );
}
