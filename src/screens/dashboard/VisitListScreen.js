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

const TABS = [
  { value: false, label: 'All' },
  { value: true, label: 'Flagged' },
];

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

const renderRow = visit => <VisitRow visit={visit} isStoreShown />;

/** The started and skipped visits of the Dashboard's `filter`, or with `flaggedOnly` the flagged. */
export function VisitListScreen({ navigation, route }) {
  const { filter, flaggedOnly = false } = route.params;
  const { params, description } = useResolvedFilter(filter);
  const query = useListReportVisitsInfiniteQuery({ ...params, flaggedOnly });
  const visits = usePagedItems(query);
  const refreshProps = useQueryRefresh(query);
  const count = query.currentData?.pages[0].totalCount;

  return (
    <Screen header={<Header title="Visits" subtitle={description} />}>
      <Tabs
        options={TABS.map(tab =>
          tab.value === flaggedOnly ? { ...tab, count } : tab,
        )}
        value={flaggedOnly}
        onChange={value => navigation.setParams({ flaggedOnly: value })}
      />
      <StaleNotice query={query} />
      <PagedList
        key={flaggedOnly}
        query={query}
        items={visits}
        renderRow={renderRow}
        emptyState={
          <EmptyState {...(flaggedOnly ? NO_FLAGGED_VISITS : NO_VISITS)} />
        }
        {...refreshProps}
      />
    </Screen>
  );
}
