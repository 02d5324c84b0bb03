import { useUrlParams } from './useUrlParams';

const DEFAULT_PAGE_SIZE = 50;
// Keeps the offset within the range that the server accepts.
const MAXIMUM_PAGE_NUMBER = 1_000_000;

/**
 * Keeps a list's sort and page in the URL. Hand the result to `DataTable` or `Pagination`, and its
 * `params`, `{ sort, descending, offset, limit }`, to the query. A `sort` in the URL is ignored
 * unless it is in `sortSchema`, the enum of the route's sort keys.
 */
export function useTableState({
  sortSchema,
  sort: defaultSort,
  descending: isDescendingByDefault = false,
  pageSize = DEFAULT_PAGE_SIZE,
} = {}) {
  const [urlParams, updateParams] = useUrlParams();
  const pageNumber = Number.parseInt(urlParams.page, 10) || 1;
  const pageIndex = Math.max(1, Math.min(pageNumber, MAXIMUM_PAGE_NUMBER)) - 1;
  const urlSort = sortSchema?.safeParse(urlParams.sort).data;

  return {
    pageIndex,
    pageSize,
    params: {
      sort: urlSort ?? defaultSort,
      descending: urlSort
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
