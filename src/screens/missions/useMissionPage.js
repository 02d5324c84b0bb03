import { useListMissionsQuery } from '../../api/missions';

const PAGE_SIZE = 50;

/** Returns the query of the page that holds the mission at `index` of `filter`'s list, and that mission. */
export function useMissionPage(filter, index) {
  const offset = index - (index % PAGE_SIZE);
  const query = useListMissionsQuery({ ...filter, offset, limit: PAGE_SIZE });
  return { query, mission: query.currentData?.items[index - offset] };
}
