import { useListReportVisitsInfiniteQuery } from '../../api/reports';
import { EmptyState, Header, Screen, Tabs } from '../../components';
import {
  PagedList,
  StaleNotice,
  usePagedItems,
  useQueryRefresh,
  VisitRow,
} from '../../components/reports';
import { useResolvedFilter } from './filter';

const NO_VISITS = {
  icon: 'clipboard-text-clock-outline',
  title: 'No visits match',
  message: 'A visit is listed once its rep checks in or skips it.',
};
const NO_FLAGGED_VISITS = {
  icon: 'flag-checkered',
  tone: 'success',
  title: 'No flagged visits',
  message: 'No submitted visit that matches your filters has a flag.',
};
const NO_UNPLANNED_VISITS = {
  icon: 'map-marker-plus-outline',
  title: 'No unplanned visits',
  message: 'A visit is listed here when a rep starts it without a plan.',
};

const VIEWS = {
  all: { label: 'All', emptyState: NO_VISITS },
  flagged: {
    label: 'Flagged',
    params: { flaggedOnly: true },
    emptyState: NO_FLAGGED_VISITS,
  },
  unplanned: {
    label: 'Unplanned',
    params: { status: 'unplanned' },
    emptyState: NO_UNPLANNED_VISITS,
  },
};

const renderRow = visit => <VisitRow visit={visit} isStoreShown />;

/** The started and skipped visits of the Dashboard's `filter`, narrowed by `view`, a key of VIEWS. */
export function VisitListScreen({ navigation, route }) {
  const { filter, view = 'all' } = route.params;
  const { params, description } = useResolvedFilter(filter);
  const query = useListReportVisitsInfiniteQuery({
    ...params,
    ...VIEWS[view].params,
  });
  const visits = usePagedItems(query);
  const refreshProps = useQueryRefresh(query);
  const count = query.currentData?.pages[0].totalCount;

  return (
    <Screen header={<Header title="Visits" subtitle={description} />}>
      <Tabs
        options={Object.entries(VIEWS).map(([value, { label }]) => ({
          value,
          label,
          count: value === view ? count : undefined,
        }))}
        value={view}
        onChange={value => navigation.setParams({ view: value })}
      />
      <StaleNotice query={query} />
      <PagedList
        key={view}
        query={query}
        items={visits}
        renderRow={renderRow}
        emptyState={<EmptyState {...VIEWS[view].emptyState} />}
        {...refreshProps}
      />
    </Screen>
  );
}
