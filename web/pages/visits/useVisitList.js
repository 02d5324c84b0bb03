import { zVisitSort } from '../../../src/api/generated/schemas';
import { useTableState, useUrlParams } from '../../components';
import { useReportFilter } from '../../filter/useReportFilter';

/** The views of the list, with the URL parameters that select them. */
export const VISIT_VIEWS = [
  { value: 'all', label: 'All', emptyTitle: 'No visits match' },
  {
    value: 'unreviewed',
    label: 'To review',
    status: 'unreviewed',
    emptyTitle: 'No visits to review',
  },
  {
    value: 'flagged',
    label: 'Flagged',
    flagged: 'true',
    emptyTitle: 'No flagged visits',
  },
  {
    value: 'unplanned',
    label: 'Unplanned',
    status: 'unplanned',
    emptyTitle: 'No unplanned visits',
  },
  {
    value: 'missed',
    label: 'Missed',
    status: 'missed',
    hasNoAnswers: true,
    emptyTitle: 'No missed visits',
  },
  {
    value: 'skipped',
    label: 'Skipped',
    status: 'skipped',
    hasNoAnswers: true,
    emptyTitle: 'No skipped visits',
  },
];

/**
 * Reads the visit list from the URL: flagged first, or with `storeId` that store's, newest first.
 * `selection` is what the server filters and sorts by. A visit's page carries the list in its URL.
 */
export function useVisitList(storeId) {
  const [params, updateParams] = useUrlParams();
  const { filter, getFilteredPath } = useReportFilter();
  const tableState = useTableState({
    sortSchema: zVisitSort,
    sort: storeId ? 'date' : 'flags',
    descending: true,
  });
  const view =
    VISIT_VIEWS.find(
      ({ value }) =>
        value === (params.flagged === 'true' ? 'flagged' : params.status),
    ) ?? VISIT_VIEWS[0];
  const { status, flagged } = view;
  const flaggedOnly = Boolean(flagged);
  const { sort, descending } = tableState.params;
  const storeSelection = storeId && { storeId, groupId: undefined };
  const listParams = {
    ...storeSelection,
    status,
    flagged,
    sort,
    descending,
    page: params.page,
  };

  return {
    view,
    tableState,
    selection: {
      ...filter,
      ...storeSelection,
      status,
      flaggedOnly,
      sort,
      descending,
    },
    csvExport: view.hasNoAnswers
      ? null
      : { params: { ...storeSelection, status, flaggedOnly } },
    listPath: getFilteredPath('/visits', listParams),
    getVisitPath: visitId => getFilteredPath(`/visits/${visitId}`, listParams),
    selectView(value) {
      const selectedView = VISIT_VIEWS.find(option => option.value === value);
      updateParams({
        status: selectedView.status,
        flagged: selectedView.flagged,
      });
    },
  };
}
