import { useUrlParams } from './useUrlParams';

const DEFAULT_PAGE_SIZE = 50;

/**
 * Keeps a list's sort and page in the URL. Hand the result to `DataTable` or `Pagination`, and its
 * `params`, `{ sort, descending, offset, limit }`, to the query.
 */
export function useTableState({
  sort: defaultSort,
  descending: isDescendingByDefault = false,
  pageSize = DEFAULT_PAGE_SIZE,
} = {}) {
  const [urlParams, updateParams] = useUrlParams();
  const pageIndex = Math.max(0, (Number.parseInt(urlParams.page, 10) || 1) - 1);

  return {
    pageIndex,
    pageSize,
    params: {
      sort: urlParams.sort ?? defaultSort,
      descending: urlParams.sort
        ? urlParams.descending === 'true'
        : isDescendingByDefault,
      offset: pageIndex * pageSize,
      limit: pageSize,
    },
    setSort: (sort, descending) =>
      updateParams({ sort, descending: descending || null }),
    setPageIndex: (index, options) =>
      updateParams({ page: index === 0 ? null : index + 1 }, options),
  };
}
