import { Link } from 'react-router';
import { zSummarySort } from '../../../src/api/generated/schemas';
import {
  useGetBreakdownPageQuery,
  useGetStorePageQuery,
} from '../../../src/api/review';
import { formatNumber } from '../../../src/domain/formatting';
import {
  Card,
  DataTable,
  QueryState,
  SegmentedControl,
  useTableState,
  useUrlParams,
} from '../../components';
import { useReportFilter } from '../../filter/useReportFilter';
import { STORE_COLUMNS, SUMMARY_COLUMNS } from '../../reports/summaryColumns';

const PAGE_SIZE = 10;
const BREAKDOWNS = [
  { value: 'group', label: 'By group', header: 'Group', idName: 'groupId' },
  { value: 'rep', label: 'By rep', header: 'Rep', idName: 'repId' },
  { value: 'store', label: 'By store' },
];

const findBreakdown = by =>
  BREAKDOWNS.find(({ value }) => value === by) ?? BREAKDOWNS[0];

function useBreakdownPage(by) {
  const { filter } = useReportFilter();
  const tableState = useTableState({
    sortSchema: zSummarySort,
    sort: 'overallScorePct',
    pageSize: PAGE_SIZE,
  });
  const params = { ...filter, ...tableState.params };
  const isByStore = by === 'store';
  const storeQuery = useGetStorePageQuery(params, { skip: !isByStore });
  const breakdownQuery = useGetBreakdownPageQuery(
    { ...params, by },
    { skip: isByStore },
  );
  return { tableState, query: isByStore ? storeQuery : breakdownQuery };
}

/** Loads BreakdownCard's rows alongside the dashboard, instead of after it. */
export function usePreloadBreakdown() {
  const [{ by }] = useUrlParams();
  useBreakdownPage(findBreakdown(by).value);
}

function BreakdownTable({ breakdown: { value: by, label, header, idName } }) {
  const { getFilteredPath } = useReportFilter();
  const { tableState, query } = useBreakdownPage(by);

  const renderName = ({ id, name }) =>
    id ? (
      <Link to={getFilteredPath('/', { [idName]: id })}>{name}</Link>
    ) : (
      'No group'
    );
  const renderFlaggedCount = ({ flaggedCount }) => formatNumber(flaggedCount);
  const columns =
    by === 'store'
      ? STORE_COLUMNS
      : [
          { id: 'name', header, isSortable: true, renderCell: renderName },
          ...SUMMARY_COLUMNS,
          {
            id: 'flagged',
            header: 'Flagged',
            isNumeric: true,
            renderCell: renderFlaggedCount,
          },
        ];

  return (
    <QueryState query={query}>
      {({ items, totalCount }) => (
        <DataTable
          label={label}
          columns={columns}
          rows={items}
          getRowId={row => row.id ?? 'none'}
          tableState={tableState}
          totalCount={totalCount}
        />
      )}
    </QueryState>
  );
}

export function BreakdownCard() {
  const [{ by }, updateParams] = useUrlParams();
  const breakdown = findBreakdown(by);
  return (
    <Card
      isFlush
      title="Breakdown"
      actions={
        <SegmentedControl
          label="Breakdown"
          options={BREAKDOWNS}
          value={breakdown.value}
          onChange={value => updateParams({ by: value })}
        />
      }
    >
      <BreakdownTable key={breakdown.value} breakdown={breakdown} />
    </Card>
  );
}
